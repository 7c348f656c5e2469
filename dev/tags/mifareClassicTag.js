import {formatHex, parseHex} from '../../src/utils/bytes';
import {createNdefTag} from './ndefTag';

const SECTOR_COUNT = 16;
const BLOCK_SIZE = 16;
const FACTORY_KEY_HEX = 'FFFFFFFFFFFF';
// Key A reads as zeros. The access bits and key B follow it.
const TRAILER_HEX = '000000000000FF078069FFFFFFFFFFFF';

/**
 * Returns a MIFARE Classic 1K card without NDEF, which Android lists as
 * formattable whatever it holds. `sectors` maps a sector index to its
 * `{keyHex, dataHex}`; the others are in their factory state.
 */
export function createMifareClassicTag({uid, sectors = {}}) {
  let authenticatedSectorIndex = null;
  return {
    ...createNdefTag({
      family: 'mifareClassic',
      uid,
      capacity: 716,
      ndefState: 'formattable',
    }),
    sectorCount: SECTOR_COUNT,

    authenticateSector(sectorIndex, key) {
      const {keyHex = FACTORY_KEY_HEX} = sectors[sectorIndex] ?? {};
      const isAccepted = formatHex(key) === keyHex;
      authenticatedSectorIndex = isAccepted ? sectorIndex : null;
      return isAccepted;
    },

    /** Returns the four blocks of an authenticated sector, or null. */
    readSector(sectorIndex) {
      if (sectorIndex !== authenticatedSectorIndex) {
        return null;
      }
      const bytes = new Uint8Array(4 * BLOCK_SIZE);
      if (sectorIndex === 0) {
        bytes.set(parseHex(`${uid}00080400`));
      }
      bytes.set(parseHex(sectors[sectorIndex]?.dataHex ?? ''), BLOCK_SIZE);
      bytes.set(parseHex(TRAILER_HEX), 3 * BLOCK_SIZE);
      return [...bytes];
    },
  };
}
