import {Buffer} from 'buffer';
import {createError} from '../utils/errors';
import {concatBytes} from './concatBytes';

/** Type name formats: how to interpret the type field of a record. */
export const TNF = {
  empty: 0,
  wellKnown: 1,
  media: 2,
  absoluteUri: 3,
  external: 4,
  unchanged: 6,
};

const MESSAGE_BEGIN = 0x80;
const MESSAGE_END = 0x40;
const CHUNK = 0x20;
const SHORT_RECORD = 0x10;
const HAS_ID = 0x08;
const TNF_MASK = 0x07;
const MAX_SHORT_PAYLOAD_LENGTH = 0xff;

/** Reads the record or chunk that starts at `startOffset`. */
function readChunk(bytes, startOffset) {
  let offset = startOffset;
  function readBytes(byteCount) {
    if (offset + byteCount > bytes.length) {
      throw createError(
        'malformed',
        `byteCount=${byteCount} at offset=${offset} exceeds messageLength=${bytes.length}`,
      );
    }
    offset += byteCount;
    return bytes.subarray(offset - byteCount, offset);
  }

  const [flags, typeLength] = readBytes(2);
  const payloadLength =
    flags & SHORT_RECORD
      ? readBytes(1)[0]
      : Buffer.from(readBytes(4)).readUInt32BE(0);
  const idLength = flags & HAS_ID ? readBytes(1)[0] : 0;
  const type = readBytes(typeLength);
  const id = readBytes(idLength);
  const payload = readBytes(payloadLength);
  return {flags, tnf: flags & TNF_MASK, type, id, payload, endOffset: offset};
}

function assertChunkOrder({flags, tnf, type}, offset, isContinuation) {
  const isBeginValid = Boolean(flags & MESSAGE_BEGIN) === (offset === 0);
  const isEndValid = !(flags & MESSAGE_END && flags & CHUNK);
  const isTypeValid = isContinuation
    ? tnf === TNF.unchanged && type.length === 0
    : tnf !== TNF.unchanged;
  if (!isBeginValid || !isEndValid || !isTypeValid) {
    throw createError(
      'malformed',
      `Record header flags=0x${flags.toString(16)} is invalid at offset=${offset}`,
    );
  }
}

function joinChunks(chunks) {
  const [{tnf, type, id}] = chunks;
  const payload = concatBytes(chunks.map(chunk => chunk.payload));
  return {tnf, type, id, payload};
}

/**
 * Splits a message into `{tnf, type, id, payload}` records, with chunks joined.
 * Bytes after the last record are padding. Throws `malformed` on broken framing.
 */
export function splitRecords(messageBytes) {
  const bytes = new Uint8Array(messageBytes);
  const rawRecords = [];
  let chunks = [];
  let offset = 0;
  let isComplete = bytes.length === 0;
  while (!isComplete) {
    const chunk = readChunk(bytes, offset);
    assertChunkOrder(chunk, offset, chunks.length > 0);
    chunks.push(chunk);
    if (!(chunk.flags & CHUNK)) {
      rawRecords.push(joinChunks(chunks));
      chunks = [];
    }
    offset = chunk.endOffset;
    isComplete = Boolean(chunk.flags & MESSAGE_END);
  }
  return rawRecords;
}

function encodeRecord({tnf, type, id, payload}, positionFlags) {
  const isShort = payload.length <= MAX_SHORT_PAYLOAD_LENGTH;
  const hasId = id.length > 0;
  const flags =
    positionFlags | (isShort ? SHORT_RECORD : 0) | (hasId ? HAS_ID : 0) | tnf;
  const payloadLength = isShort
    ? [payload.length]
    : [24, 16, 8, 0].map(shift => (payload.length >>> shift) & 0xff);
  const header = [flags, type.length, ...payloadLength];
  if (hasId) {
    header.push(id.length);
  }
  return concatBytes([header, type, id, payload]);
}

/** Returns the shortest message that holds `rawRecords`. */
export function joinRecords(rawRecords) {
  const lastIndex = rawRecords.length - 1;
  return concatBytes(
    rawRecords.map((rawRecord, index) =>
      encodeRecord(
        rawRecord,
        (index === 0 ? MESSAGE_BEGIN : 0) |
          (index === lastIndex ? MESSAGE_END : 0),
      ),
    ),
  );
}
