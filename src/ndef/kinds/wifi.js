import {Buffer} from 'buffer';
import {concatBytes} from '../concatBytes';
import {TNF} from '../framing';
import {omitEmptyFields} from '../optionalFields';
import {createRawRecord, hasRecordType} from '../rawRecord';
import {decodePaddedUtf8} from '../utf8';

export const MAX_SSID_BYTES = 32;

const WSC_TYPE = {tnf: TNF.media, name: 'application/vnd.wfa.wsc'};
const ATTRIBUTE = {
  authentication: 0x1003,
  credential: 0x100e,
  encryption: 0x100f,
  macAddress: 0x1020,
  networkIndex: 0x1026,
  networkKey: 0x1027,
  ssid: 0x1045,
};
const AUTHENTICATION = {unset: 0, open: 0x01, wpa: 0x02, wpa2: 0x20, sae: 0x40};
const ENCRYPTION = {none: 0x01, wep: 0x02, aes: 0x08};
const ATTRIBUTE_HEADER_LENGTH = 4;
const ANY_MAC_ADDRESS = Buffer.alloc(6, 0xff);
const QR_AUTH_NAMES = {open: 'nopass', wpa2: 'WPA', wpa3: 'SAE'};

/** Returns the first value of each attribute by ID, or null if one is cut. */
function parseAttributes(bytes) {
  const readUint16 = index => (bytes[index] << 8) | bytes[index + 1];
  const attributes = new Map();
  let offset = 0;
  while (offset + ATTRIBUTE_HEADER_LENGTH <= bytes.length) {
    const id = readUint16(offset);
    const valueOffset = offset + ATTRIBUTE_HEADER_LENGTH;
    offset = valueOffset + readUint16(offset + 2);
    if (offset > bytes.length) {
      return null;
    }
    if (!attributes.has(id)) {
      attributes.set(id, bytes.subarray(valueOffset, offset));
    }
  }
  return attributes;
}

function readFlags(bytes = []) {
  return bytes.reduce((flags, byte) => (flags << 8) | byte, 0);
}

/** Returns null for WEP and enterprise networks, which `auth` cannot express. */
function getAuth(credential, hasPassword) {
  const authentication = readFlags(credential.get(ATTRIBUTE.authentication));
  const encryption = readFlags(credential.get(ATTRIBUTE.encryption));
  if (authentication & (AUTHENTICATION.wpa | AUTHENTICATION.wpa2)) {
    return 'wpa2';
  }
  if (authentication & AUTHENTICATION.sae) {
    return 'wpa3';
  }
  if (encryption & ENCRYPTION.wep) {
    return null;
  }
  if (authentication === AUTHENTICATION.unset) {
    return hasPassword ? 'wpa2' : 'open';
  }
  // WEP uses open authentication too, and some writers omit the encryption.
  const isUnencrypted = !hasPassword || encryption === ENCRYPTION.none;
  return authentication === AUTHENTICATION.open && isUnencrypted
    ? 'open'
    : null;
}

function decode(rawRecord) {
  if (!hasRecordType(rawRecord, WSC_TYPE)) {
    return null;
  }
  const credentialBytes = parseAttributes(rawRecord.payload)?.get(
    ATTRIBUTE.credential,
  );
  const credential = credentialBytes && parseAttributes(credentialBytes);
  if (!credential) {
    return null;
  }
  const ssid = decodePaddedUtf8(credential.get(ATTRIBUTE.ssid) ?? []);
  const key = decodePaddedUtf8(credential.get(ATTRIBUTE.networkKey) ?? []);
  const auth = getAuth(credential, key !== '');
  if (!auth || !ssid || Buffer.byteLength(ssid) > MAX_SSID_BYTES) {
    return null;
  }
  const password = auth === 'open' ? '' : key;
  return {ssid, auth, ...omitEmptyFields({password}), hidden: false};
}

function encodeUint16(value) {
  return [value >> 8, value & 0xff];
}

function encodeAttribute(id, value) {
  return concatBytes([encodeUint16(id), encodeUint16(value.length), value]);
}

// WSC has no hidden flag, and phones know no WPA3 value, so WPA3 becomes WPA2.
function encode({ssid, auth, password = ''}) {
  const isOpen = auth === 'open';
  const authentication = isOpen ? AUTHENTICATION.open : AUTHENTICATION.wpa2;
  const encryption = isOpen ? ENCRYPTION.none : ENCRYPTION.aes;
  const credential = concatBytes([
    encodeAttribute(ATTRIBUTE.networkIndex, [1]),
    encodeAttribute(ATTRIBUTE.ssid, Buffer.from(ssid)),
    encodeAttribute(ATTRIBUTE.authentication, encodeUint16(authentication)),
    encodeAttribute(ATTRIBUTE.encryption, encodeUint16(encryption)),
    encodeAttribute(ATTRIBUTE.networkKey, Buffer.from(isOpen ? '' : password)),
    encodeAttribute(ATTRIBUTE.macAddress, ANY_MAC_ADDRESS),
  ]);
  return createRawRecord(
    WSC_TYPE,
    encodeAttribute(ATTRIBUTE.credential, credential),
  );
}

function escapeQrValue(value) {
  return value.replace(/[\\;,:"]/g, '\\$&');
}

function getShareText({data: {ssid, auth, password = '', hidden}}) {
  const fields = [
    `S:${escapeQrValue(ssid)}`,
    `T:${QR_AUTH_NAMES[auth]}`,
    auth !== 'open' && `P:${escapeQrValue(password)}`,
    hidden && 'H:true',
  ];
  return `WIFI:${fields.filter(Boolean).join(';')};;`;
}

function getAppOnlyData(data, storedData) {
  const isWpa3 = data.auth === 'wpa2' && storedData.auth === 'wpa3';
  return {
    auth: isWpa3 ? 'wpa3' : data.auth,
    hidden: storedData.hidden === true,
  };
}

export default {decode, encode, getShareText, getAppOnlyData};
