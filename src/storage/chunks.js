import {waitMs} from '../utils/timers';

const CHUNK_SIZE = 250;

/**
 * Calls `processChunk(startIndex, endIndex)` over `itemCount` items. After each
 * chunk it reports the finished fraction, and between chunks the UI renders.
 */
export async function processInChunks(itemCount, onProgress, processChunk) {
  for (let startIndex = 0; startIndex < itemCount; startIndex += CHUNK_SIZE) {
    const endIndex = Math.min(startIndex + CHUNK_SIZE, itemCount);
    await processChunk(startIndex, endIndex);
    onProgress?.(endIndex / itemCount);
    if (endIndex < itemCount) {
      await waitMs(0);
    }
  }
}
