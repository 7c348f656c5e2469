import {
  CONTAINER_PAGE,
  FIRST_USER_PAGE,
  PAGE_SIZE,
  STATIC_LOCK_PAGE,
  getPageIndex,
} from './chips';

const WRITE_ACCESS_MASK = 0x0f;
const MAX_PAGE_INDEX = 0xff;

/** Resolves to 16 bits in which bit N locks page N, from page 3 upward. */
async function readStaticLockBits(memory) {
  const [, , lowByte, highByte] = await memory.readPage(STATIC_LOCK_PAGE);
  return (highByte << 8) | lowByte;
}

async function hasDynamicLockBit({chip, memory, isConfigWithheld}, layout) {
  if (chip) {
    if (!chip.dynamicLockPage || isConfigWithheld) {
      return false;
    }
    const [lowByte, highByte] = await memory.readPage(chip.dynamicLockPage);
    const [lowMask, highMask] = chip.dynamicLockBytes;
    return Boolean(lowByte & lowMask || highByte & highMask);
  }
  for (const address of layout.lockAddresses) {
    const page = getPageIndex(address);
    const bytes = page <= MAX_PAGE_INDEX ? await memory.findPage(page) : null;
    if (bytes?.[address % PAGE_SIZE]) {
      return true;
    }
  }
  return false;
}

/**
 * Resolves to whether the capability container and the lock bits leave every
 * user page writable. One locked page would stop a write halfway.
 */
export async function isWritable(tag, layout) {
  const [, , , access] = await tag.memory.readPage(CONTAINER_PAGE);
  return (
    (access & WRITE_ACCESS_MASK) === 0 &&
    (await readStaticLockBits(tag.memory)) >> FIRST_USER_PAGE === 0 &&
    !(await hasDynamicLockBit(tag, layout))
  );
}

/**
 * Resolves to the `[page, bytes]` writes that an NTAG21x still needs to be
 * locked. The static lock bytes come last, as they freeze the container.
 */
export async function listPendingLockWrites({chip, memory}) {
  const [magic, version, size] = await memory.readPage(CONTAINER_PAGE);
  const isContainerFrozen =
    (await readStaticLockBits(memory)) & (1 << CONTAINER_PAGE);
  const lockWrites = [
    ...(isContainerFrozen
      ? []
      : [[CONTAINER_PAGE, [magic, version, size, WRITE_ACCESS_MASK]]]),
    [chip.dynamicLockPage, chip.dynamicLockBytes],
    [STATIC_LOCK_PAGE, [0x00, 0x00, 0xff, 0xff]],
  ];
  const pendingWrites = [];
  for (const [page, bytes] of lockWrites) {
    const storedBytes = await memory.readPage(page);
    if (bytes.some((byte, index) => byte & ~storedBytes[index])) {
      pendingWrites.push([page, bytes]);
    }
  }
  return pendingWrites;
}
