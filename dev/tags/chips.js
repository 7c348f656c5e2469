/**
 * @typedef {object} SimulatedChip
 * @property {string} [versionHex] Without it, the chip refuses GET_VERSION.
 * @property {number} pageCount
 * @property {number} containerSize The factory container's size byte.
 * @property {number[]} [controlTlv] The factory Lock Control TLV.
 * @property {number} [dynamicLockPage]
 * @property {number} [pagesPerLockBit] The pages that one dynamic lock bit covers.
 * @property {number} [configPage] CFG0.
 * @property {boolean} [hasFastRead]
 * @property {boolean} [isPackReadable]
 * @property {boolean} [isConfigDeferred] AUTH0, PROT and PWD apply from the next selection.
 * @property {boolean} [isAuth0Ignored] Stores AUTH0, but protects nothing.
 * @property {boolean} [isProtIgnored] Stores PROT, but allows every read.
 */

const LAYOUT_213 = {
  pageCount: 45,
  containerSize: 0x12,
  controlTlv: [0x01, 0x03, 0xa0, 0x0c, 0x34],
  dynamicLockPage: 0x28,
  pagesPerLockBit: 2,
  configPage: 0x29,
};
const LAYOUT_215 = {
  pageCount: 135,
  containerSize: 0x3e,
  dynamicLockPage: 0x82,
  pagesPerLockBit: 16,
  configPage: 0x83,
};
const LAYOUT_216 = {
  pageCount: 231,
  containerSize: 0x6d,
  dynamicLockPage: 0xe2,
  pagesPerLockBit: 16,
  configPage: 0xe3,
};
const LAYOUT_210 = {pageCount: 20, containerSize: 0x06, configPage: 0x10};
const LAYOUT_212 = {
  pageCount: 41,
  containerSize: 0x10,
  controlTlv: [0x01, 0x03, 0x90, 0x0a, 0x34],
  dynamicLockPage: 0x24,
  pagesPerLockBit: 2,
  configPage: 0x25,
};

function defineChip(layout, versionHex, differences) {
  return {...layout, versionHex, hasFastRead: true, ...differences};
}

/** @type {Record<string, SimulatedChip>} */
export const CHIPS = {
  ntag213: defineChip(LAYOUT_213, '0004040201000F03'),
  ntag215: defineChip(LAYOUT_215, '0004040201001103'),
  ntag216: defineChip(LAYOUT_216, '0004040201001303'),
  ntag213f: defineChip(LAYOUT_213, '0004040401000F03'),
  ntag216f: defineChip(LAYOUT_216, '0004040401001303'),
  ntag213c: defineChip(LAYOUT_213, '0004040201010F03'),
  ntag213tt: defineChip(LAYOUT_213, '0004040203000F03', {pageCount: 46}),
  feiju213: defineChip(LAYOUT_213, '0053040201000F03'),
  feiju215: defineChip(LAYOUT_215, '0005340201001103'),
  // Its UID starts with 1D.
  fudan: {...LAYOUT_213, isPackReadable: true, isConfigDeferred: true},
  ntag210: defineChip(LAYOUT_210, '0004040101000B03'),
  ntag212: defineChip(LAYOUT_212, '0004040101000E03'),
  ultralightEv1: defineChip(LAYOUT_210, '0004030101000B03'),
  ultralight: {pageCount: 16, containerSize: 0x06},
  // An NTAG203 clone, without configuration pages.
  clone: {...LAYOUT_213, pageCount: 42, configPage: undefined},
  // These two have an NTAG21x's configuration under a version that no list has.
  unknown213: defineChip(LAYOUT_213, '00AA070201000F03'),
  unknown215: defineChip(LAYOUT_215, '00AA070201001103'),
};
