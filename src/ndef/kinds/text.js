import {Buffer} from 'buffer';
import {concatBytes} from '../concatBytes';
import {TNF} from '../framing';
import {createRawRecord, hasRecordType} from '../rawRecord';
import {decodeUtf8} from '../utf8';

export const DEFAULT_LANGUAGE = 'zh';

const TEXT_TYPE = {tnf: TNF.wellKnown, name: 'T'};
const UTF16_FLAG = 0x80;
const LANGUAGE_LENGTH_MASK = 0x3f;

/** Returns null for invalid UTF-16. Text without a BOM is big-endian. */
function decodeUtf16(bytes) {
  if (bytes.length % 2 !== 0) {
    return null;
  }
  const buffer = Buffer.from(bytes);
  const isLittleEndian = bytes[0] === 0xff && bytes[1] === 0xfe;
  const text = (isLittleEndian ? buffer : buffer.swap16()).toString('utf16le');
  const hasLoneSurrogate = Buffer.from(text).toString() !== text;
  return hasLoneSurrogate ? null : text.replace(/^\ufeff/, '');
}

function decode(rawRecord) {
  const {payload} = rawRecord;
  const textOffset = 1 + (payload[0] & LANGUAGE_LENGTH_MASK);
  if (!hasRecordType(rawRecord, TEXT_TYPE) || textOffset > payload.length) {
    return null;
  }
  const decodeText = payload[0] & UTF16_FLAG ? decodeUtf16 : decodeUtf8;
  const text = decodeText(payload.subarray(textOffset));
  const lang = decodeUtf8(payload.subarray(1, textOffset));
  return text === null ? null : {text, lang};
}

function encode({text, lang = DEFAULT_LANGUAGE}) {
  const status = Buffer.byteLength(lang);
  return createRawRecord(
    TEXT_TYPE,
    concatBytes([[status], Buffer.from(lang + text)]),
  );
}

export default {decode, encode, getShareText: ({data}) => data.text};
