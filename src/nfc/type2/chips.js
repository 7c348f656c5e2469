import {formatHex} from '../../utils/bytes';

export const PAGE_SIZE = 4;
export const STATIC_LOCK_PAGE = 2;
export const CONTAINER_PAGE = 3;
export const FIRST_USER_PAGE = 4;
export const FIRST_USER_ADDRESS = FIRST_USER_PAGE * PAGE_SIZE;

// `dynamicLockBytes` has every lock bit of the chip set: two bytes that lock
// pages, and one that freezes those two.
const NTAG21X_CHIPS = [
  {
    versions: ['0004040201000F03'],
    chipName: 'NTAG213',
    tagType: 'ntag213',
    capacityBytes: 144,
    factoryContainerBytes: 144,
    dynamicLockPage: 0x28,
    dynamicLockBytes: [0xff, 0x0f, 0x3f, 0x00],
    configPage: 0x29,
  },
  {
    versions: ['0004040201001103'],
    chipName: 'NTAG215',
    tagType: 'ntag215',
    capacityBytes: 504,
    factoryContainerBytes: 496,
    dynamicLockPage: 0x82,
    dynamicLockBytes: [0xff, 0x00, 0x0f, 0x00],
    configPage: 0x83,
  },
  {
    versions: ['0004040201001303'],
    chipName: 'NTAG216',
    tagType: 'ntag216',
    capacityBytes: 888,
    factoryContainerBytes: 872,
    dynamicLockPage: 0xe2,
    dynamicLockBytes: [0xff, 0x3f, 0x7f, 0x00],
    configPage: 0xe3,
  },
];

// NTAG210, NTAG212 and Ultralight EV1. Their layout is known, so the app honours
// their passwords and lock bits, but it sets neither with raw commands.
const ULTRALIGHT_CHIPS = [
  {
    versions: ['0004040101000B03', '0004030101000B03', '0004030201000B03'],
    tagType: 'ultralight',
    capacityBytes: 48,
    configPage: 0x10,
  },
  {
    versions: ['0004040101000E03', '0004030101000E03', '0004030201000E03'],
    tagType: 'ultralight',
    capacityBytes: 128,
    dynamicLockPage: 0x24,
    dynamicLockBytes: [0xff, 0x03, 0x1f, 0x00],
    configPage: 0x25,
  },
];

/** The user memory and the factory write limit of each NTAG21x chip. */
export const NTAG_CAPACITIES = NTAG21X_CHIPS.map(chip => ({
  tagType: chip.tagType,
  capacityBytes: chip.capacityBytes,
  availableBytes: chip.factoryContainerBytes,
}));

/** Returns the smallest of NTAG_CAPACITIES that takes `requiredBytes`, if any. */
export function findSmallestChip(requiredBytes) {
  return NTAG_CAPACITIES.find(chip => chip.availableBytes >= requiredBytes);
}

/**
 * Returns the chip whose GET_VERSION response matches in all eight bytes, or
 * null. NTAG I2C and clones share the size byte but not the layout.
 */
export function findChip(versionBytes) {
  const versionHex = formatHex(versionBytes);
  const isMatch = chip => chip.versions.includes(versionHex);
  return [...NTAG21X_CHIPS, ...ULTRALIGHT_CHIPS].find(isMatch) ?? null;
}

export function isNtag21x(chip) {
  return NTAG21X_CHIPS.includes(chip);
}

export function getPageIndex(address) {
  return Math.floor(address / PAGE_SIZE);
}
