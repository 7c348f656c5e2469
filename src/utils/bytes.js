import {Buffer} from 'buffer';

/** Returns `bytes` as upper-case hexadecimal, with `separator` between bytes. */
export function formatHex(bytes, separator = '') {
  const hex = Buffer.from(bytes).toString('hex').toUpperCase();
  return (hex.match(/../g) ?? []).join(separator);
}

export function parseHex(hex) {
  return Uint8Array.from(Buffer.from(hex, 'hex'));
}

export function areBytesEqual(leftBytes, rightBytes) {
  return Buffer.from(leftBytes).equals(Buffer.from(rightBytes));
}
