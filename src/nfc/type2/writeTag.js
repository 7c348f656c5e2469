import {areBytesEqual} from '../../utils/bytes';
import {createError} from '../../utils/errors';
import {assertNdef, assertWritable, createIncompatibleError} from '../tagState';
import {getPageIndex} from './addresses';
import {assertConfigUnlocked, writeMirror} from './config';
import {authenticate} from './contact';
import {inspectTag} from './inspectTag';
import {encodeMessageTlv} from './tlv';
import {findWriteArea} from './writeArea';
import {diffPages, planUndoWrites, planWrites} from './writePlan';

/** Throws unless the tag's configuration lets this caller write user memory. */
async function authorizeWrite(contact, {config, userEndAddress}, password) {
  if (config?.mirror) {
    assertConfigUnlocked(contact, config);
  }
  const isPasswordRequired =
    config?.isProtected &&
    (config.auth0 < getPageIndex(userEndAddress) || config.mirror);
  if (isPasswordRequired) {
    await authenticate(contact, password);
  }
}

/** Resolves to the number of `writes` before the first that the tag refuses. */
async function sendWrites(memory, writes) {
  for (const [index, [page, bytes]] of writes.entries()) {
    if (!(await memory.writePage(page, bytes))) {
      return index;
    }
  }
  return writes.length;
}

/**
 * Reads back the whole TLV and every written page. The other pages of `image`
 * were already found to be zero in this contact.
 */
async function isImageStored(memory, image, tlvSize) {
  const tlvAddresses = [...image.keys()].slice(0, tlvSize);
  tlvAddresses.map(getPageIndex).forEach(memory.evictPage);
  return (await diffPages(memory, image)).size === 0;
}

/** Resolves to whether every page of `undoWrites` reads back as it was before. */
async function restorePages(memory, undoWrites) {
  const isStored = async ([page, bytes]) =>
    areBytesEqual(await memory.readPage(page), bytes);
  const reversedWrites = [...undoWrites].reverse();
  for (const write of reversedWrites) {
    if (!(await isStored(write))) {
      await memory.writePage(...write);
    }
  }
  // A page's last entry holds its original bytes.
  for (const originalPage of new Map(reversedWrites)) {
    if (!(await isStored(originalPage))) {
      return false;
    }
  }
  return true;
}

/**
 * Stores `messageBytes`, zeroes the old bytes after it and reads it back. If
 * that fails with the tag still present, the old content is restored, and the
 * error's `isRestored` says whether it read back.
 *
 * @param {import('./contact').Type2Contact} contact
 * @param {Uint8Array} messageBytes Empty to erase.
 * @param {Uint8Array} [password]
 */
export async function writeTag(contact, messageBytes, password) {
  const {uid, chip, memory} = contact;
  const inspection = await inspectTag(contact);
  const {tagState, config} = inspection;
  assertNdef(tagState);
  const area = await findWriteArea(contact, inspection, messageBytes);
  assertWritable(
    {...tagState, availableByteCount: area.availableByteCount},
    messageBytes,
  );
  await authorizeWrite(contact, inspection, password);

  if (config?.mirror) {
    // The mirror would corrupt the new message, and hides the stored bytes.
    await writeMirror(contact, null);
  }
  const tlvBytes = encodeMessageTlv(messageBytes);
  const image = new Map(
    area.addresses.map((address, index) => [address, tlvBytes[index] ?? 0]),
  );
  const writes = await planWrites(memory, image);
  if (writes.length === 0) {
    return;
  }
  const undoWrites = await planUndoWrites(memory, writes);
  const acceptedCount = await sendWrites(memory, writes);
  const isRefused = acceptedCount < writes.length;

  contact.onVerify();
  if (!isRefused && (await isImageStored(memory, image, tlvBytes.length))) {
    return;
  }
  // The last write may have been applied although its ACK never arrived.
  const sentCount = acceptedCount + 1;
  const isRestored = await restorePages(memory, undoWrites.slice(0, sentCount));
  if (config?.mirror) {
    await writeMirror(contact, config.mirror);
  }
  if (isRefused && !chip) {
    throw createIncompatibleError('protected', tagState, {isRestored});
  }
  const message = `tag uid=${uid} did not store the message: isRefused=${isRefused}`;
  throw createError('verifyFailed', message, {isRestored});
}
