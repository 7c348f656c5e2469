import {waitMs} from './timers';

/**
 * Calls `processChunk(startIndex, endIndex)` over `itemCount` items. After each
 * chunk it reports the finished fraction, and between chunks the UI renders.
 */
export async function processInChunks(
  {itemCount, chunkSize = 500, onProgress},
  processChunk,
) {
  for (let startIndex = 0; startIndex < itemCount; startIndex += chunkSize) {
    const endIndex = Math.min(startIndex + chunkSize, itemCount);
    await processChunk(startIndex, endIndex);
    onProgress?.(endIndex / itemCount);
    if (endIndex < itemCount) {
      await waitMs(0);
    }
  }
}
