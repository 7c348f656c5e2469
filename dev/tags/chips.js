// `pagesPerLockBit` is the number of pages that one dynamic lock bit covers.
export const CHIPS = {
  ntag213: {
    versionHex: '0004040201000F03',
    pageCount: 45,
    containerSize: 0x12,
    controlTlv: [0x01, 0x03, 0xa0, 0x0c, 0x34],
    dynamicLockPage: 0x28,
    pagesPerLockBit: 2,
    configPage: 0x29,
  },
  ntag215: {
    versionHex: '0004040201001103',
    pageCount: 135,
    containerSize: 0x3e,
    dynamicLockPage: 0x82,
    pagesPerLockBit: 16,
    configPage: 0x83,
  },
  ntag216: {
    versionHex: '0004040201001303',
    pageCount: 231,
    containerSize: 0x6d,
    dynamicLockPage: 0xe2,
    pagesPerLockBit: 16,
    configPage: 0xe3,
  },
  ultralightEv1: {
    versionHex: '0004030101000B03',
    pageCount: 20,
    containerSize: 0x06,
    configPage: 0x10,
  },
  ultralight: {pageCount: 16, containerSize: 0x06},
  // An NTAG213 look-alike without GET_VERSION and FAST_READ.
  clone: {
    pageCount: 42,
    containerSize: 0x12,
    controlTlv: [0x01, 0x03, 0xa0, 0x0c, 0x34],
    dynamicLockPage: 0x28,
    pagesPerLockBit: 2,
  },
};
