import {Buffer} from 'buffer';
import {formatHex, parseHex} from '../../utils/bytes';
import {concatBytes} from '../concatBytes';
import {TNF} from '../framing';
import {omitEmptyFields} from '../optionalFields';
import {containsPlaceholder} from '../placeholder';
import {createRawRecord, hasRecordType} from '../rawRecord';
import {findValue, replaceEntry} from '../typedEntries';
import {decodePaddedUtf8, isUtf8} from '../utf8';

// A classic payload is a two-byte length, the address, then length-type-value
// entries. A Low Energy payload has only entries, one of which is the address.
const CLASSIC_TYPE = {tnf: TNF.media, name: 'application/vnd.bluetooth.ep.oob'};
const LOW_ENERGY_TYPE = {
  tnf: TNF.media,
  name: 'application/vnd.bluetooth.le.oob',
};
const ADDRESS_OFFSET = 2;
const ADDRESS_LENGTH = 6;
const CLASSIC_HEADER_LENGTH = ADDRESS_OFFSET + ADDRESS_LENGTH;
const ENTRY_TYPE = {shortenedName: 0x08, completeName: 0x09, address: 0x1b};
// The address in a draft's payload until a batch fills the placeholder.
const TEMPLATE_MAC = '00:00:00:00:00:00';

/** Reads entries up to the first zero length or truncated entry. */
function parseEntries(bytes) {
  const entries = [];
  let offset = 0;
  while (bytes[offset] > 0 && offset + bytes[offset] < bytes.length) {
    const endOffset = offset + 1 + bytes[offset];
    const value = bytes.subarray(offset + 2, endOffset);
    entries.push({type: bytes[offset + 1], value});
    offset = endOffset;
  }
  return {entries, remainder: bytes.subarray(offset)};
}

function encodeEntries(entries, remainder) {
  const parts = entries.flatMap(({type, value}) => [
    [value.length + 1, type],
    value,
  ]);
  return concatBytes([...parts, remainder]);
}

/** `address` is little-endian; in Low Energy its type follows as a seventh byte. */
function parsePayload(rawRecord) {
  const {payload} = rawRecord;
  if (hasRecordType(rawRecord, LOW_ENERGY_TYPE)) {
    const {entries, remainder} = parseEntries(payload);
    const address = findValue(entries, ENTRY_TYPE.address);
    return {isLowEnergy: true, address, entries, remainder};
  }
  return {
    address: payload.subarray(ADDRESS_OFFSET, CLASSIC_HEADER_LENGTH),
    ...parseEntries(payload.subarray(CLASSIC_HEADER_LENGTH)),
  };
}

function encodePayload({isLowEnergy, address, entries, remainder}) {
  if (isLowEnergy) {
    const newEntries = replaceEntry(entries, ENTRY_TYPE.address, address);
    return encodeEntries(newEntries, remainder);
  }
  const body = concatBytes([address, encodeEntries(entries, remainder)]);
  const length = ADDRESS_OFFSET + body.length;
  return concatBytes([[length & 0xff, length >> 8], body]);
}

function decode(rawRecord) {
  if (
    ![CLASSIC_TYPE, LOW_ENERGY_TYPE].some(type =>
      hasRecordType(rawRecord, type),
    )
  ) {
    return null;
  }
  const {isLowEnergy, address = [], entries} = parsePayload(rawRecord);
  if (address.length < ADDRESS_LENGTH) {
    return null;
  }
  // The address alone identifies the device, so an unreadable name is omitted.
  const nameBytes = [ENTRY_TYPE.completeName, ENTRY_TYPE.shortenedName]
    .map(type => findValue(entries, type))
    .find(bytes => bytes && isUtf8(bytes));
  return {
    mac: formatHex(Array.from(address).slice(0, ADDRESS_LENGTH).reverse(), ':'),
    ...omitEmptyFields({
      deviceName: nameBytes && decodePaddedUtf8(nameBytes),
      isLowEnergy,
    }),
  };
}

function replaceAddress(address, mac) {
  const literalMac = containsPlaceholder(mac) ? TEMPLATE_MAC : mac;
  return concatBytes([
    parseHex(literalMac.replace(/:/g, '')).reverse(),
    address.subarray(ADDRESS_LENGTH),
  ]);
}

function replaceName(entries, deviceName) {
  return replaceEntry(
    replaceEntry(entries, ENTRY_TYPE.shortenedName, null),
    ENTRY_TYPE.completeName,
    deviceName ? Buffer.from(deviceName) : null,
  );
}

function update(rawRecord, changes) {
  const parts = parsePayload(rawRecord);
  if ('mac' in changes) {
    parts.address = replaceAddress(parts.address, changes.mac);
  }
  if ('deviceName' in changes) {
    parts.entries = replaceName(parts.entries, changes.deviceName);
  }
  return {payload: encodePayload(parts)};
}

function encode(data) {
  const emptyRecord = createRawRecord(CLASSIC_TYPE, new Uint8Array(0));
  return {...emptyRecord, ...update(emptyRecord, data)};
}

function getAppOnlyData(data, {mac}) {
  return data.mac === TEMPLATE_MAC && containsPlaceholder(mac) ? {mac} : {};
}

export default {
  decode,
  encode,
  update,
  getShareText: ({data}) => data.mac,
  getAppOnlyData,
};
