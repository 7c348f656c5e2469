import {formatHex} from '../../utils/bytes';
import {
  CONTAINER_PAGE,
  PAGE_SIZE,
  STATIC_LOCK_PAGE,
  getPageIndex,
} from './addresses';
import {PACK_PAGE_OFFSET, PASSWORD_PAGE_OFFSET} from './config';
import {listLockAddresses} from './tlv';

// PWD and PACK read as zeros on NXP's chips, and are never shown on a clone.
const PASSWORD_PAGE_HEX = '00000000';

function getHeaderRole(page) {
  if (page < STATIC_LOCK_PAGE) {
    return 'uid';
  }
  return page === CONTAINER_PAGE ? 'capabilityContainer' : 'staticLock';
}

function getUserRole(page, layout) {
  const address = page * PAGE_SIZE;
  if (
    address + PAGE_SIZE <= layout.prefixEndAddress ||
    layout.reservedAddresses.has(address)
  ) {
    return 'control';
  }
  if (layout.messageBytes === null) {
    return 'other';
  }
  // The byte at messageEndAddress is the terminator.
  return address <= layout.messageEndAddress ? 'message' : 'free';
}

function getRole(page, {chip, layout, userEndPage}) {
  if (page <= CONTAINER_PAGE) {
    return getHeaderRole(page);
  }
  const lockPages = chip
    ? [chip.dynamicLockPage]
    : (layout?.lockAreas.flatMap(listLockAddresses).map(getPageIndex) ?? []);
  if (lockPages.includes(page)) {
    return 'dynamicLock';
  }
  if (chip && page >= chip.configPage) {
    return 'config';
  }
  return layout && page < userEndPage ? getUserRole(page, layout) : 'other';
}

/**
 * @param {import('./contact').Type2Contact} contact
 * @param {import('./tlv').Layout} [layout]
 * @param {number} userEndAddress
 * @returns {object} The `pages` and `pageCount` of a TagState.
 */
export function createPageMap({chip, memory}, layout, userEndAddress) {
  const userEndPage = getPageIndex(userEndAddress);
  const cachedPages = memory.getCachedPages();
  const readPages = [...cachedPages]
    .sort(([leftIndex], [rightIndex]) => leftIndex - rightIndex)
    .map(([index, bytes]) => ({
      index,
      hex: formatHex(bytes),
      role: getRole(index, {chip, layout, userEndPage}),
    }));
  if (!chip) {
    // READ returns four pages, which can run past the memory that is known.
    const pages = readPages.filter(
      ({index, role}) => index < userEndPage || role === 'dynamicLock',
    );
    const pageCount = Math.max(userEndPage, (pages.at(-1)?.index ?? 0) + 1);
    return {pages, pageCount};
  }
  const passwordOffsets = cachedPages.has(chip.configPage)
    ? [PASSWORD_PAGE_OFFSET, PACK_PAGE_OFFSET]
    : [];
  const passwordPages = passwordOffsets.map(offset => ({
    index: chip.configPage + offset,
    hex: PASSWORD_PAGE_HEX,
    role: 'password',
  }));
  return {
    pages: [
      ...readPages.filter(
        ({index}) => index < chip.configPage + PASSWORD_PAGE_OFFSET,
      ),
      ...passwordPages,
    ],
    pageCount: chip.configPage + PACK_PAGE_OFFSET + 1,
  };
}
