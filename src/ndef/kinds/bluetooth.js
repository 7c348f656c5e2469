import {Buffer} from 'buffer';
import {formatHex, parseHex} from '../../utils/bytes';
import {TNF} from '../framing';
import {omitEmptyFields} from '../optionalFields';
import {createRawRecord, hasRecordType} from '../rawRecord';
import {decodePaddedUtf8, isUtf8} from '../utf8';

const OOB_TYPE = {tnf: TNF.media, name: 'application/vnd.bluetooth.ep.oob'};
// The payload is a two-byte length, the address, then length-type-value fields.
const ADDRESS_OFFSET = 2;
const FIELDS_OFFSET = 8;
const SHORTENED_NAME = 0x08;
const COMPLETE_NAME = 0x09;

/** Returns field values by type, up to the first zero length or cut field. */
function parseFields(payload) {
  const fields = new Map();
  let offset = FIELDS_OFFSET;
  while (payload[offset] > 0 && offset + payload[offset] < payload.length) {
    const endOffset = offset + 1 + payload[offset];
    fields.set(payload[offset + 1], payload.subarray(offset + 2, endOffset));
    offset = endOffset;
  }
  return fields;
}

function decode(rawRecord) {
  const {payload} = rawRecord;
  if (!hasRecordType(rawRecord, OOB_TYPE) || payload.length < FIELDS_OFFSET) {
    return null;
  }
  const address = Array.from(payload.subarray(ADDRESS_OFFSET, FIELDS_OFFSET));
  const fields = parseFields(payload);
  // The address alone identifies the device, so an unreadable name is omitted.
  const nameBytes = [
    fields.get(COMPLETE_NAME),
    fields.get(SHORTENED_NAME),
  ].find(bytes => bytes && isUtf8(bytes));
  return {
    mac: formatHex(address.reverse(), ':'),
    ...omitEmptyFields({deviceName: nameBytes && decodePaddedUtf8(nameBytes)}),
  };
}

function encode({mac, deviceName = ''}) {
  const address = parseHex(mac.replace(/:/g, '')).reverse();
  const name = Buffer.from(deviceName);
  const nameField = deviceName ? [name.length + 1, COMPLETE_NAME, ...name] : [];
  const payload = Buffer.from([0, 0, ...address, ...nameField]);
  payload.writeUInt16LE(payload.length, 0);
  return createRawRecord(OOB_TYPE, payload);
}

export default {decode, encode, getShareText: ({data}) => data.mac};
