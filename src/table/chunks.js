/* global TextDecoder */
import {waitMs} from '../utils/timers';

const CHUNK_LENGTH = 64 * 1024;

/**
 * Calls `onChunk` with consecutive slices of `data`, a string or bytes. Between
 * them it reports the fraction done and lets the screen render.
 */
export async function processChunks(data, onChunk, onProgress) {
  for (let offset = 0; offset < data.length; offset += CHUNK_LENGTH) {
    if (offset > 0) {
      onProgress?.(offset / data.length);
      await waitMs(0);
    }
    onChunk(data.slice(offset, offset + CHUNK_LENGTH));
  }
}

/** Resolves to the text of `bytes`, without a BOM. Rejects unless it is UTF-8. */
export async function decodeUtf8(bytes, onProgress) {
  const decoder = new TextDecoder('utf-8', {fatal: true});
  const parts = [];
  await processChunks(
    bytes,
    chunk => parts.push(decoder.decode(chunk, {stream: true})),
    onProgress,
  );
  return parts.join('') + decoder.decode();
}
