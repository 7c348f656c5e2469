import {Buffer} from 'buffer';
import {decodeText, findCharset, hasReplacementCharacter} from '../charset';
import {concatBytes} from '../concatBytes';
import {TNF} from '../framing';
import {createRawRecord, getTypeName, hasRecordType} from '../rawRecord';
import {isUtf8} from '../utf8';

export const DEFAULT_LANGUAGE = 'zh';

const TEXT_TYPE = {tnf: TNF.wellKnown, name: 'T'};
const PLAIN_TEXT_TYPE = {tnf: TNF.media, name: 'text/plain'};
const UTF16_FLAG = 0x80;
const LANGUAGE_LENGTH_MASK = 0x3f;

/** Text without a BOM is big-endian. */
function getUtf16Charset(bytes) {
  return bytes[0] === 0xff && bytes[1] === 0xfe ? 'utf-16le' : 'utf-16be';
}

/** Returns null for bytes that are invalid in `charset`, which defaults to UTF-8. */
function decodeValidText(bytes, charset) {
  if (!charset) {
    return isUtf8(bytes) ? Buffer.from(bytes).toString() : null;
  }
  const isUtf16 = charset.toLowerCase() === 'utf-16';
  const text = decodeText(bytes, isUtf16 ? getUtf16Charset(bytes) : charset);
  return hasReplacementCharacter(text) ? null : text;
}

function getTextOffset(payload) {
  return 1 + (payload[0] & LANGUAGE_LENGTH_MASK);
}

/** Returns `{text, lang}` for a valid Text record, else null. */
export function decodeTextRecord(rawRecord) {
  const {payload} = rawRecord;
  const textOffset = getTextOffset(payload);
  if (!hasRecordType(rawRecord, TEXT_TYPE) || textOffset > payload.length) {
    return null;
  }
  const charset = payload[0] & UTF16_FLAG ? 'utf-16' : undefined;
  const text = decodeValidText(payload.subarray(textOffset), charset);
  const lang = Buffer.from(payload.subarray(1, textOffset)).toString();
  return text === null ? null : {text, lang};
}

function decode(rawRecord) {
  if (!hasRecordType(rawRecord, PLAIN_TEXT_TYPE)) {
    return decodeTextRecord(rawRecord);
  }
  const charset = findCharset(getTypeName(rawRecord.type));
  const text = decodeValidText(rawRecord.payload, charset);
  return text === null ? null : {text, lang: ''};
}

function encodePayload(languageBytes, text) {
  return concatBytes([
    [languageBytes.length],
    languageBytes,
    Buffer.from(text),
  ]);
}

function encode({text, lang = DEFAULT_LANGUAGE}) {
  return createRawRecord(TEXT_TYPE, encodePayload(Buffer.from(lang), text));
}

// Edited text is UTF-8, whatever the record held before.
function update(rawRecord, {text}) {
  const {type, payload} = rawRecord;
  if (hasRecordType(rawRecord, TEXT_TYPE)) {
    const languageBytes = payload.subarray(1, getTextOffset(payload));
    return {payload: encodePayload(languageBytes, text)};
  }
  const typeName = getTypeName(type).replace(/(charset="?)[\w-]+/i, '$1utf-8');
  return {type: Buffer.from(typeName, 'latin1'), payload: Buffer.from(text)};
}

export default {decode, encode, update, getShareText: ({data}) => data.text};
