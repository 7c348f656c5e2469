/* global TextDecoder */
import {processInChunks} from '../utils/chunks';

const CHUNK_LENGTH = 64 * 1024;

/** As `processInChunks`, calling `onSlice` with consecutive slices of a string or bytes. */
export function processSlices(data, onSlice, onProgress) {
  return processInChunks(
    {itemCount: data.length, chunkSize: CHUNK_LENGTH, onProgress},
    (startIndex, endIndex) => onSlice(data.slice(startIndex, endIndex)),
  );
}

/** Resolves to the text of `bytes`, without a BOM. Rejects unless it is UTF-8. */
export async function decodeUtf8InChunks(bytes, onProgress) {
  const decoder = new TextDecoder('utf-8', {fatal: true});
  const parts = [];
  await processSlices(
    bytes,
    chunk => parts.push(decoder.decode(chunk, {stream: true})),
    onProgress,
  );
  return parts.join('') + decoder.decode();
}
