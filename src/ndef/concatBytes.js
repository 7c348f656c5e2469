/**
 * Joins byte arrays. `Buffer.concat` wraps every part in a new Buffer, which is
 * the slowest step of the `buffer` package.
 */
export function concatBytes(parts) {
  const bytes = new Uint8Array(
    parts.reduce((sum, part) => sum + part.length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
