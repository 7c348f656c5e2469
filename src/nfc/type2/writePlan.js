import {areBytesEqual} from '../../utils/bytes';
import {PAGE_SIZE, getPageIndex} from './addresses';
import {NDEF_TLV, TERMINATOR_TLV} from './tlv';

/**
 * @typedef {Map<number, number>} Image The byte to store at each address, from the NDEF TLV's type.
 * @typedef {[number, number[]]} PageWrite A page and its bytes.
 */

/**
 * @param {object} memory
 * @param {Image} image
 * @returns {Promise<Map<number, number[]>>} The new bytes of each page that `image` changes.
 */
export async function diffPages(memory, image) {
  const changedPages = new Map();
  for (const page of new Set([...image.keys()].map(getPageIndex))) {
    const storedBytes = await memory.readPage(page);
    const expectedBytes = storedBytes.map(
      (byte, offset) => image.get(page * PAGE_SIZE + offset) ?? byte,
    );
    if (!areBytesEqual(storedBytes, expectedBytes)) {
      changedPages.set(page, expectedBytes);
    }
  }
  return changedPages;
}

/**
 * The length is zeroed first and written last, so after any prefix of the
 * writes the tag holds the old message, an empty one or the new one.
 *
 * @param {object} memory
 * @param {Image} image
 * @returns {Promise<PageWrite[]>} The writes that store `image`.
 */
export async function planWrites(memory, image) {
  const changedPages = await diffPages(memory, image);
  const [typeAddress, lengthAddress] = image.keys();
  const lengthPage = getPageIndex(lengthAddress);
  const bodyWrites = [...changedPages].filter(([page]) => page !== lengthPage);
  if (bodyWrites.length === 0) {
    return [...changedPages];
  }

  const writes = [];
  const hasNdefType = (await memory.findByte(typeAddress)) === NDEF_TLV;
  if (!hasNdefType && getPageIndex(typeAddress) !== lengthPage) {
    // The header spans two pages, so a terminator hides it until both are set.
    const terminatorImage = new Map([[typeAddress, TERMINATOR_TLV]]);
    writes.push(...(await diffPages(memory, terminatorImage)));
  }
  const finalBytes =
    changedPages.get(lengthPage) ?? (await memory.readPage(lengthPage));
  let interimBytes = await memory.readPage(lengthPage);
  if (!hasNdefType || (await memory.findByte(lengthAddress)) !== 0) {
    interimBytes = [...finalBytes];
    interimBytes[lengthAddress % PAGE_SIZE] = 0;
    writes.push([lengthPage, interimBytes]);
  }
  writes.push(...bodyWrites);
  if (!areBytesEqual(interimBytes, finalBytes)) {
    writes.push([lengthPage, finalBytes]);
  }
  return writes;
}

/**
 * Applied in reverse order, the results pass through the same states as
 * `writes`, so a restoration is as safe to interrupt as the write.
 *
 * @param {object} memory Before the first of `writes`.
 * @param {PageWrite[]} writes
 * @returns {Promise<PageWrite[]>} For each write, the one that undoes it.
 */
export async function planUndoWrites(memory, writes) {
  const writtenPages = new Map();
  const undoWrites = [];
  for (const [page, bytes] of writes) {
    const previousBytes =
      writtenPages.get(page) ?? (await memory.readPage(page));
    undoWrites.push([page, previousBytes]);
    writtenPages.set(page, bytes);
  }
  return undoWrites;
}
