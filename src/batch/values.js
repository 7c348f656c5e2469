import {createError} from '../utils/errors';
import {MAX_BATCH_SIZE} from './model';

/**
 * Returns `count` consecutive numbers from `start`, the text as typed. Its
 * length is the minimum width, so '001' pads to three digits.
 */
export function createCounterValues({start, count}) {
  const digits = start.normalize('NFKC').trim();
  const isCountValid =
    Number.isInteger(count) && count >= 1 && count <= MAX_BATCH_SIZE;
  if (!/^\d+$/.test(digits) || !isCountValid) {
    throw createError(
      'invalidCounter',
      `start=${start} must be digits and count=${count} 1 to ${MAX_BATCH_SIZE}`,
    );
  }
  // A serial number can exceed Number.MAX_SAFE_INTEGER.
  return Array.from({length: count}, (_, index) =>
    String(BigInt(digits) + BigInt(index)).padStart(digits.length, '0'),
  );
}

/** Returns the non-blank lines of `text`, and the first repeated one or null. */
export function parseValueList(text) {
  const values = text
    .split(/[\r\n\u2028\u2029]/)
    // trim also removes a BOM.
    .map(line => line.trim())
    .filter(Boolean);
  const seenValues = new Set();
  for (const value of values) {
    if (seenValues.has(value)) {
      return {values, duplicateValue: value};
    }
    seenValues.add(value);
  }
  return {values, duplicateValue: null};
}
