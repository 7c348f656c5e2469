import {
  CONTAINER_PAGE,
  FIRST_USER_ADDRESS,
  STATIC_LOCK_PAGE,
  listRange,
} from './addresses';
import {findVersionCapacity} from './chips';
import {ACCESS_PAGE_OFFSET, CFGLCK_BIT} from './config';
import {listLockAddresses} from './tlv';

const WRITE_ACCESS_MASK = 0x0f;
// Static lock bit N locks page N, from page 3. Bits 0 to 2 each freeze a group.
const STATIC_USER_MASK = 0xfff0;
const STATIC_FREEZE_MASKS = [0x0008, 0x03f0, 0xfc00];
// Each bit of the third dynamic lock byte freezes two lock bits.
const DYNAMIC_FREEZE_MASKS = listRange(0, 8).map(index => 0b11 << (2 * index));
const STATIC_USER_BYTE_COUNT = 48;
const DEFAULT_BYTES_PER_LOCK_BIT = 8;

const joinBytes = ([lowByte, highByte]) => (highByte << 8) | lowByte;

async function readStaticLockBits(memory) {
  return joinBytes((await memory.readPage(STATIC_LOCK_PAGE)).slice(2));
}

/** Returns the lock bits that `freezeBits` keeps from ever changing. */
function getFrozenMask(freezeBits, freezeMasks) {
  return freezeMasks
    .filter((_, index) => freezeBits & (1 << index))
    .reduce((mask, freezeMask) => mask | freezeMask, 0);
}

/** Resolves to whether any and all of an identified chip's dynamic bits are set. */
async function readChipDynamicLock({chip, memory}) {
  if (!chip.dynamicLockPage) {
    return {isAnySet: false, areAllSet: true};
  }
  const mask = joinBytes(chip.dynamicLockBytes);
  const bytes = (await memory.findPage(chip.dynamicLockPage)) ?? [0, 0];
  const bits = joinBytes(bytes) & mask;
  return {isAnySet: bits !== 0, areAllSet: bits === mask};
}

async function hasDeclaredLockBit(memory, layout) {
  for (const address of layout.lockAreas.flatMap(listLockAddresses)) {
    if (await memory.findByte(address)) {
      return true;
    }
  }
  return false;
}

/** Resolves to whether an unidentified chip's dynamic bits cover user memory. */
async function areLockAreasSet({version, memory}, layout, capacityBytes) {
  // Without a Lock Control TLV, the lock bytes follow user memory.
  const defaultArea = {
    address:
      FIRST_USER_ADDRESS + (findVersionCapacity(version) ?? capacityBytes),
    bitCount: Infinity,
    bytesPerBit: DEFAULT_BYTES_PER_LOCK_BIT,
  };
  const areas = layout.lockAreas.length > 0 ? layout.lockAreas : [defaultArea];
  for (const {address, bitCount, bytesPerBit} of areas) {
    const requiredBitCount = Math.min(
      bitCount,
      Math.ceil((capacityBytes - STATIC_USER_BYTE_COUNT) / bytesPerBit),
    );
    for (const bitIndex of listRange(0, requiredBitCount)) {
      const byte = (await memory.findByte(address + (bitIndex >> 3))) ?? 0;
      if (!(byte & (1 << (bitIndex % 8)))) {
        return false;
      }
    }
  }
  return true;
}

/**
 * @param {import('./contact').Type2Contact} contact
 * @param {import('./tlv').Layout} layout
 * @param {number} capacityBytes
 * @returns {Promise<{writable: boolean, locked: boolean}>} `writable` if nothing
 *   forbids a write, as one locked page would stop it halfway. `locked` if the
 *   lock bit of every user page reads back set.
 */
export async function readLockState(contact, layout, capacityBytes) {
  const {chip, memory} = contact;
  const [, , , access] = await memory.readPage(CONTAINER_PAGE);
  const staticBits = (await readStaticLockBits(memory)) & STATIC_USER_MASK;
  const chipLock = chip && (await readChipDynamicLock(contact));
  return {
    writable:
      (access & WRITE_ACCESS_MASK) === 0 &&
      staticBits === 0 &&
      !(chipLock?.isAnySet ?? (await hasDeclaredLockBit(memory, layout))),
    locked:
      staticBits === STATIC_USER_MASK &&
      (chipLock?.areAllSet ??
        (await areLockAreasSet(contact, layout, capacityBytes))),
  };
}

/** Resolves to whether another app has frozen a user page's lock bit while clear. */
export async function hasFrozenClearLockBit({chip, memory}) {
  const staticBits = await readStaticLockBits(memory);
  const staticMask = getFrozenMask(staticBits, STATIC_FREEZE_MASKS);
  if (staticMask & STATIC_USER_MASK & ~staticBits) {
    return true;
  }
  if (!chip.dynamicLockPage) {
    return false;
  }
  const bytes = await memory.readPage(chip.dynamicLockPage);
  const dynamicMask = getFrozenMask(bytes[2], DYNAMIC_FREEZE_MASKS);
  return Boolean(
    dynamicMask & joinBytes(chip.dynamicLockBytes) & ~joinBytes(bytes),
  );
}

/**
 * The static lock bytes come last: they freeze the container, and until they
 * are set an interrupted lock reads as partial.
 *
 * @param {import('./contact').Type2Contact} contact With an identified chip.
 * @param {import('./config').Config} config
 * @returns {Promise<Array<[number, number[]]>>} The `[page, bytes]` writes that the lock still needs.
 */
export async function listPendingLockWrites({chip, memory}, config) {
  const staticBits = await readStaticLockBits(memory);
  const lockWrites = [];
  if (!(staticBits & (1 << CONTAINER_PAGE))) {
    const [magic, version, size] = await memory.readPage(CONTAINER_PAGE);
    lockWrites.push([
      CONTAINER_PAGE,
      [magic, version, size, WRITE_ACCESS_MASK],
    ]);
  }
  if (chip.dynamicLockPage) {
    lockWrites.push([chip.dynamicLockPage, chip.dynamicLockBytes]);
  }
  // CFGLCK would make a password permanent, so it waits for the removal.
  if (!config.isProtected) {
    const accessPage = chip.configPage + ACCESS_PAGE_OFFSET;
    const [access, ...rest] = await memory.readPage(accessPage);
    lockWrites.push([accessPage, [access | CFGLCK_BIT, ...rest]]);
  }
  const settableBits = ~getFrozenMask(staticBits, STATIC_FREEZE_MASKS);
  const staticBytes = [0, 0, settableBits & 0xff, (settableBits >> 8) & 0xff];
  lockWrites.push([STATIC_LOCK_PAGE, staticBytes]);

  const pendingWrites = [];
  for (const [page, bytes] of lockWrites) {
    const storedBytes = await memory.readPage(page);
    if (bytes.some((byte, index) => byte & ~storedBytes[index])) {
      pendingWrites.push([page, bytes]);
    }
  }
  return pendingWrites;
}
