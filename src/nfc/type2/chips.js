import {formatHex} from '../../utils/bytes';

/**
 * A chip whose memory layout is known.
 *
 * @typedef {object} Chip
 * @property {string} chipName
 * @property {string} tagType
 * @property {number} capacityBytes User memory.
 * @property {number} [dynamicLockPage] Absent with 48 bytes of user memory.
 * @property {number[]} [dynamicLockBytes] Every dynamic lock bit: two bytes that lock pages, and one that freezes those two.
 * @property {number} configPage CFG0, which CFG1, PWD and PACK follow.
 * @property {number} [mirrorModeMask] The bits of CFG0 that enable the mirror. Without them, MIRROR_PAGE alone does.
 * @property {boolean} [isPasswordSupported] The app sets and removes passwords. It uses an existing one on every known chip.
 * @property {boolean} [isClone]
 */

const NTAG21X = {mirrorModeMask: 0xc0, isPasswordSupported: true};
const NTAG213 = {
  ...NTAG21X,
  tagType: 'ntag213',
  capacityBytes: 144,
  containerByteCount: 144,
  dynamicLockPage: 0x28,
  dynamicLockBytes: [0xff, 0x0f, 0x3f, 0x00],
  configPage: 0x29,
};
const NTAG215 = {
  ...NTAG21X,
  tagType: 'ntag215',
  capacityBytes: 504,
  containerByteCount: 496,
  dynamicLockPage: 0x82,
  dynamicLockBytes: [0xff, 0x00, 0x0f, 0x00],
  configPage: 0x83,
};
const NTAG216 = {
  ...NTAG21X,
  tagType: 'ntag216',
  capacityBytes: 888,
  containerByteCount: 872,
  dynamicLockPage: 0xe2,
  dynamicLockBytes: [0xff, 0x3f, 0x7f, 0x00],
  configPage: 0xe3,
};
const NTAG210 = {tagType: 'ultralight', capacityBytes: 48, configPage: 0x10};
const NTAG212 = {
  tagType: 'ultralight',
  capacityBytes: 128,
  dynamicLockPage: 0x24,
  dynamicLockBytes: [0xff, 0x03, 0x1f, 0x00],
  configPage: 0x25,
};

// All eight bytes must match: NTAG I2C shares a size byte but not the layout.
const CHIPS_BY_VERSION = {
  '0004040201000F03': {...NTAG213, chipName: 'NTAG213'},
  '0004040201001103': {...NTAG215, chipName: 'NTAG215'},
  '0004040201001303': {...NTAG216, chipName: 'NTAG216'},
  '0004040401000F03': {...NTAG213, chipName: 'NTAG213F'},
  '0004040401001303': {...NTAG216, chipName: 'NTAG216F'},
  '0004040201010F03': {...NTAG213, chipName: 'NTAG213C'},
  '0004040203000F03': {...NTAG213, chipName: 'NTAG213TT', mirrorModeMask: 0xe0},
  '0053040201000F03': {...NTAG213, chipName: '飞聚 213', isClone: true},
  '0005340201001103': {...NTAG215, chipName: '飞聚 215', isClone: true},
  '0004040101000B03': {...NTAG210, chipName: 'NTAG210'},
  '0004040101000E03': {...NTAG212, chipName: 'NTAG212'},
  '0004030101000B03': {...NTAG210, chipName: 'Ultralight EV1'},
  '0004030201000B03': {...NTAG210, chipName: 'Ultralight EV1'},
  '0004030101000E03': {...NTAG212, chipName: 'Ultralight EV1'},
  '0004030201000E03': {...NTAG212, chipName: 'Ultralight EV1'},
};

/** Has no GET_VERSION; see `identifyFudanChip`. */
export const FUDAN_CHIP = {
  ...NTAG213,
  chipName: '复旦 FM11NT021',
  isClone: true,
};

const VERSION_SIZE_INDEX = 6;
const CAPACITIES_BY_SIZE_BYTE = {
  0x0b: NTAG210.capacityBytes,
  0x0e: NTAG212.capacityBytes,
  0x0f: NTAG213.capacityBytes,
  0x11: NTAG215.capacityBytes,
  0x13: NTAG216.capacityBytes,
};

/** The user memory and the factory write limit of each NTAG21x size. */
export const NTAG_CAPACITIES = [NTAG213, NTAG215, NTAG216].map(chip => ({
  tagType: chip.tagType,
  capacityBytes: chip.capacityBytes,
  availableByteCount: chip.containerByteCount,
}));

/** Returns the most bytes that a write to the tag of a snapshot can take. */
export function getWriteLimit({tagType, capacityBytes}) {
  const chip = NTAG_CAPACITIES.find(candidate => candidate.tagType === tagType);
  return chip?.availableByteCount ?? capacityBytes;
}

/** Returns the smallest of NTAG_CAPACITIES that takes `requiredByteCount`, if any. */
export function findSmallestChip(requiredByteCount) {
  return NTAG_CAPACITIES.find(
    chip => chip.availableByteCount >= requiredByteCount,
  );
}

/**
 * @param {?Uint8Array} version The response to GET_VERSION.
 * @returns {?Chip}
 */
export function findChip(version) {
  return (version && CHIPS_BY_VERSION[formatHex(version)]) ?? null;
}

/**
 * @param {?Uint8Array} version The response to GET_VERSION.
 * @returns {number|undefined} The user memory that its size byte stands for.
 */
export function findVersionCapacity(version) {
  return CAPACITIES_BY_SIZE_BYTE[version?.[VERSION_SIZE_INDEX]];
}
