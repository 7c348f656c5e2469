const CHUNK_SIZE = 200;

/**
 * Calls `processChunk(startIndex, endIndex)` over `itemCount` items. After each
 * chunk it reports the finished fraction and lets the UI render.
 */
export async function processInChunks(itemCount, onProgress, processChunk) {
  for (let startIndex = 0; startIndex < itemCount; startIndex += CHUNK_SIZE) {
    const endIndex = Math.min(startIndex + CHUNK_SIZE, itemCount);
    await processChunk(startIndex, endIndex);
    onProgress?.(endIndex / itemCount);
    await new Promise(resolve => setTimeout(resolve, 0));
  }
}
