export const PAGE_SIZE = 4;
export const STATIC_LOCK_PAGE = 2;
export const CONTAINER_PAGE = 3;
export const FIRST_USER_PAGE = 4;
export const FIRST_USER_ADDRESS = FIRST_USER_PAGE * PAGE_SIZE;

export function getPageIndex(address) {
  return Math.floor(address / PAGE_SIZE);
}

/** Returns the integers from `start` up to, but not including, `end`. */
export function listRange(start, end) {
  return Array.from({length: end - start}, (_, index) => start + index);
}

/** Returns the addresses of `listRange` that are not in `reservedAddresses`. */
export function listAddresses(startAddress, endAddress, reservedAddresses) {
  return listRange(startAddress, endAddress).filter(
    address => !reservedAddresses.has(address),
  );
}
