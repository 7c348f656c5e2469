// Wi-Fi Simple Configuration: attributes with a 2-byte type and a 2-byte length.
import {Buffer} from 'buffer';
import {concatBytes} from './concatBytes';
import {findValue} from './typedEntries';
import {removePadding} from './utf8';

export const ATTRIBUTE = {
  authentication: 0x1003,
  credential: 0x100e,
  encryption: 0x100f,
  macAddress: 0x1020,
  networkIndex: 0x1026,
  networkKey: 0x1027,
  ssid: 0x1045,
};
const AUTHENTICATION = {
  open: 0x01,
  wpa: 0x02,
  sharedKey: 0x04,
  wpaEnterprise: 0x08,
  wpa2Enterprise: 0x10,
  wpa2: 0x20,
  sae: 0x40,
};
const ENCRYPTION = {none: 0x01, wep: 0x02, aes: 0x08};
const ATTRIBUTE_HEADER_LENGTH = 4;

/** Reads attributes up to the first truncated one. */
export function parseAttributes(bytes) {
  const readUint16 = index => (bytes[index] << 8) | bytes[index + 1];
  const entries = [];
  let offset = 0;
  while (
    offset + ATTRIBUTE_HEADER_LENGTH + readUint16(offset + 2) <=
    bytes.length
  ) {
    const valueOffset = offset + ATTRIBUTE_HEADER_LENGTH;
    const endOffset = valueOffset + readUint16(offset + 2);
    const value = bytes.subarray(valueOffset, endOffset);
    entries.push({type: readUint16(offset), value});
    offset = endOffset;
  }
  return {entries, remainder: bytes.subarray(offset)};
}

function encodeUint16(value) {
  return [value >> 8, value & 0xff];
}

export function encodeAttributes(entries, remainder = []) {
  const parts = entries.flatMap(({type, value}) => [
    encodeUint16(type),
    encodeUint16(value.length),
    value,
  ]);
  return concatBytes([...parts, remainder]);
}

function readFlags(credential, type) {
  const bytes = findValue(credential, type) ?? [];
  return bytes.reduce((flags, byte) => (flags << 8) | byte, 0);
}

/** WSC declares no character set, so bytes that are not UTF-8 become U+FFFD. */
export function readText(credential, type) {
  const bytes = findValue(credential, type);
  return bytes ? Buffer.from(removePadding(bytes)).toString() : '';
}

export function readAuth(credential) {
  const authentication = readFlags(credential, ATTRIBUTE.authentication);
  const encryption = readFlags(credential, ATTRIBUTE.encryption);
  const hasKey = readText(credential, ATTRIBUTE.networkKey) !== '';
  if (authentication & (AUTHENTICATION.wpa | AUTHENTICATION.wpa2)) {
    return 'wpa2';
  }
  if (authentication & AUTHENTICATION.sae) {
    return 'wpa3';
  }
  if (
    authentication &
    (AUTHENTICATION.wpaEnterprise | AUTHENTICATION.wpa2Enterprise)
  ) {
    return 'enterprise';
  }
  if (
    authentication & AUTHENTICATION.sharedKey ||
    encryption & ENCRYPTION.wep
  ) {
    return 'wep';
  }
  // Some writers leave the authentication unset.
  return hasKey && authentication !== AUTHENTICATION.open ? 'wpa2' : 'open';
}

// Phones know no WPA3 value, so WPA3 is written as WPA2.
export function createSecurityEntries(auth) {
  const isOpen = auth === 'open';
  const authentication = isOpen ? AUTHENTICATION.open : AUTHENTICATION.wpa2;
  const encryption = isOpen ? ENCRYPTION.none : ENCRYPTION.aes;
  return [
    {type: ATTRIBUTE.authentication, value: encodeUint16(authentication)},
    {type: ATTRIBUTE.encryption, value: encodeUint16(encryption)},
  ];
}
