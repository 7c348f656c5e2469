import '@kayahr/text-encoding/encodings/gb18030';
import '@kayahr/text-encoding/encodings/gbk';
import '@kayahr/text-encoding/encodings/utf-16';
import '@kayahr/text-encoding/encodings/windows-1252';
import {TextDecoder} from '@kayahr/text-encoding/no-encodings';

const REPLACEMENT_CHARACTER = '\ufffd';

/** Returns the `charset` parameter of a media type or vCard property, if any. */
export function findCharset(parameters) {
  return /\bcharset="?([\w-]+)/i.exec(parameters)?.[1];
}

function createDecoder(charset) {
  try {
    return new TextDecoder(charset);
  } catch {
    // The table of `charset` is not bundled. Its ASCII range still decodes.
    return new TextDecoder();
  }
}

/** Decodes `bytes` as `charset`, or as UTF-8. Invalid bytes become U+FFFD. */
export function decodeText(bytes, charset) {
  return createDecoder(charset).decode(bytes);
}

/** Returns whether `value` is a string in which a decoder replaced bytes. */
export function hasReplacementCharacter(value) {
  return typeof value === 'string' && value.includes(REPLACEMENT_CHARACTER);
}
