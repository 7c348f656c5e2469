import {getRecords} from './content';

/**
 * The JSON form of a tag that screens show and storage saves.
 *
 * @typedef {object} Snapshot
 * @property {string | null} uid
 * @property {string} tagType
 * @property {string | null} chipName
 * @property {number} capacityBytes
 * @property {number} usedBytes
 * @property {boolean} writable
 * @property {boolean} locked
 * @property {'wholeTag' | 'writesOnly' | null} passwordScope
 * @property {import('../ndef').TagRecord[]} records
 *
 * @typedef {object} Scan A snapshot with what only a fresh read knows.
 * @property {Snapshot} snapshot
 * @property {import('./tagState').TagState['problem']} [problem]
 * @property {number} [availableByteCount]
 * @property {boolean} [isPasswordSupported]
 * @property {'raw' | 'system'} [lockMethod]
 * @property {boolean} [isConfigLocked]
 * @property {object[] | null} [pages]
 * @property {number | null} [pageCount]
 */

/**
 * @param {import('./tagState').TagState} tagState
 * @param {import('../ndef').TagRecord[]} [records] Records that were just written, which also hold what the tag cannot.
 * @returns {Snapshot}
 */
export function createSnapshot(tagState, records = getRecords(tagState)) {
  const {uid, tagType, chipName, capacityBytes, usedBytes} = tagState;
  const {writable, locked, passwordScope} = tagState;
  return {
    uid,
    tagType,
    chipName,
    capacityBytes,
    usedBytes,
    writable,
    locked,
    passwordScope,
    records,
  };
}

/** @returns {Scan} */
export function createScan(tagState) {
  const {problem, availableByteCount, isPasswordSupported} = tagState;
  const {lockMethod, isConfigLocked, pages, pageCount} = tagState;
  return {
    snapshot: createSnapshot(tagState),
    problem,
    availableByteCount,
    isPasswordSupported,
    lockMethod,
    isConfigLocked,
    pages,
    pageCount,
  };
}
