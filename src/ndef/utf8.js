import {Buffer} from 'buffer';
import {areBytesEqual} from '../utils/bytes';
import {createError} from '../utils/errors';

export function isUtf8(bytes) {
  return areBytesEqual(Buffer.from(Buffer.from(bytes).toString()), bytes);
}

/** Throws `malformed` where a lenient decoder would substitute characters. */
export function decodeUtf8(bytes) {
  if (!isUtf8(bytes)) {
    throw createError(
      'malformed',
      `Field of byteCount=${bytes.length} is not UTF-8`,
    );
  }
  return Buffer.from(bytes).toString();
}

/** Decodes a field that firmware written in C may pad with NUL bytes. */
export function decodePaddedUtf8(bytes) {
  return decodeUtf8(bytes).replace(/\0+$/, '');
}
