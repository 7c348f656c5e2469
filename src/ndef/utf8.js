import {Buffer} from 'buffer';
import {areBytesEqual} from '../utils/bytes';
import {createError} from '../utils/errors';

const REPLACEMENT_CHARACTER = '\ufffd';

/** Returns whether the decoder produced `text` without replacing any byte. */
function isLossless(text, bytes) {
  return (
    !text.includes(REPLACEMENT_CHARACTER) ||
    areBytesEqual(Buffer.from(text), bytes)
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

/** Decodes a field that firmware written in C may pad with NUL bytes. */
export function decodePaddedUtf8(bytes) {
  let length = bytes.length;
  while (bytes[length - 1] === 0) {
    length--;
  }
  return decodeUtf8(bytes.slice(0, length));
}
