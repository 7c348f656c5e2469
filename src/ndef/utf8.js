import {Buffer} from 'buffer';
import {areBytesEqual} from '../utils/bytes';
import {createError} from '../utils/errors';
import {hasReplacementCharacter} from './charset';

/** Returns whether the decoder produced `text` without replacing any byte. */
function isLossless(text, bytes) {
  return (
    !hasReplacementCharacter(text) || areBytesEqual(Buffer.from(text), bytes)
  );
}

export function isUtf8(bytes) {
  return isLossless(Buffer.from(bytes).toString(), bytes);
}

/** Throws `malformed` where a lenient decoder would substitute characters. */
export function decodeUtf8(bytes) {
  const text = Buffer.from(bytes).toString();
  if (!isLossless(text, bytes)) {
    throw createError(
      'malformed',
      `Field of byteCount=${bytes.length} is not UTF-8`,
    );
  }
  return text;
}

/** Removes the trailing NUL bytes with which firmware written in C pads a field. */
export function removePadding(bytes) {
  let length = bytes.length;
  while (bytes[length - 1] === 0) {
    length--;
  }
  return bytes.subarray(0, length);
}

export function decodePaddedUtf8(bytes) {
  return decodeUtf8(removePadding(bytes));
}
