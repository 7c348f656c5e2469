import {FUDAN_CHIP} from './chips';
import {PACK_PAGE_OFFSET, PASSWORD_PAGE_OFFSET} from './config';
import {readContainer} from './container';

const FUDAN_MANUFACTURER_HEX = '1D';
const MAX_PAGE_COUNT = 46;

/** Resolves to whether memory ends at PACK or one page later. */
async function hasFudanPageCount({channel, memory}) {
  const {configPage} = FUDAN_CHIP;
  // The READ of CFG0 has included PWD, unless it rolled over.
  if (!memory.getCachedPages().has(configPage + PASSWORD_PAGE_OFFSET)) {
    return false;
  }
  const packPage = configPage + PACK_PAGE_OFFSET;
  const {length: readPageCount} = await channel.read(packPage);
  return (
    readPageCount > 0 &&
    (packPage + readPageCount <= MAX_PAGE_COUNT ||
      (await channel.read(MAX_PAGE_COUNT)).length === 0)
  );
}

/** The pages of a read-protected tag can be counted only after PWD_AUTH. */
async function isReadProtectedCandidate({channel, memory}) {
  const {containerByteCount, problem} = await readContainer(memory);
  return (
    !channel.getAuthenticatedPassword() &&
    (problem === 'protected' ||
      containerByteCount === FUDAN_CHIP.containerByteCount)
  );
}

/**
 * Identifies a Fudan FM11NT021 by reads alone: it has no GET_VERSION, Fudan's
 * manufacturer byte, and 45 or 46 pages where an NTAG203 clone has 42.
 *
 * @param {import('./contact').Type2Contact} contact
 * @returns {Promise<?import('./chips').Chip>} Provisional while the tag refuses its configuration.
 */
export async function identifyFudanChip(contact) {
  const {uid, version, memory} = contact;
  if (version || !uid?.startsWith(FUDAN_MANUFACTURER_HEX)) {
    return null;
  }
  await memory.probeHeader();
  const isFudanChip = (await memory.findPage(FUDAN_CHIP.configPage))
    ? await hasFudanPageCount(contact)
    : await isReadProtectedCandidate(contact);
  return isFudanChip ? FUDAN_CHIP : null;
}
