import {restoreRecord} from '../ndef';
import {parseRecordRow} from './recordRows';
import {getSearchText, getSortKey} from './textKeys';

/**
 * @typedef {'intact' | 'changed' | 'unprotected' | 'restricted' | 'unreadable' | 'missing' | 'unfinished'} InspectionResult
 *   `unfinished` comes from a change that was interrupted, and not from an inspection.
 */

/**
 * An entry of the Saved list: the fields of a snapshot and those below. Dates
 * are ISO 8601 text.
 *
 * @typedef {object} SavedTag
 * @property {string} id
 * @property {string} name
 * @property {boolean} isNameTyped False for a default name, which follows the content.
 * @property {string} note Empty when there is none.
 * @property {?string} groupId
 * @property {?string} groupName
 * @property {?string} uid
 * @property {string} tagType
 * @property {?string} chipName The display name of a chip variant.
 * @property {number} capacityBytes
 * @property {number} usedBytes
 * @property {boolean} writable
 * @property {boolean} locked With `writable` also false, the tag is partly locked.
 * @property {?('wholeTag' | 'writesOnly')} passwordScope The scope that its tag should have; see `getKnownScope`.
 * @property {string} fingerprint
 * @property {string} createdAt
 * @property {string} updatedAt When the content was last saved.
 * @property {?string} inspectedAt
 * @property {?InspectionResult} inspectionResult
 * @property {?string} lastIntactAt When an inspection last found it intact.
 * @property {import('../ndef').TagRecord[]} records
 */

export const INSPECTION_RESULTS = [
  'intact',
  'changed',
  'unprotected',
  'restricted',
  'unreadable',
  'missing',
  'unfinished',
];

/** Returns the saved_tags row that holds `savedTag`. */
export function getTagColumns(savedTag) {
  return {
    id: savedTag.id,
    name: savedTag.name,
    is_name_typed: savedTag.isNameTyped,
    note: savedTag.note,
    group_id: savedTag.groupId,
    uid: savedTag.uid,
    tag_type: savedTag.tagType,
    chip_name: savedTag.chipName,
    capacity_bytes: savedTag.capacityBytes,
    used_bytes: savedTag.usedBytes,
    writable: savedTag.writable,
    locked: savedTag.locked,
    password_scope: savedTag.passwordScope,
    fingerprint: savedTag.fingerprint,
    created_at: savedTag.createdAt,
    updated_at: savedTag.updatedAt,
    inspected_at: savedTag.inspectedAt,
    inspection_result: savedTag.inspectionResult,
    last_intact_at: savedTag.lastIntactAt,
    sort_key: getSortKey(savedTag.name),
    search_text: getSearchText(savedTag),
  };
}

/**
 * Records are decoded from their raw fields on every read, so that a screen never
 * shows one thing while a copy writes another, and shows every field of the
 * current decoder.
 *
 * @returns {SavedTag}
 */
export function parseTagRow(row, recordRows) {
  return {
    id: row.id,
    name: row.name,
    isNameTyped: Boolean(row.is_name_typed),
    note: row.note,
    groupId: row.group_id,
    groupName: row.group_name,
    uid: row.uid,
    tagType: row.tag_type,
    chipName: row.chip_name,
    capacityBytes: row.capacity_bytes,
    usedBytes: row.used_bytes,
    writable: Boolean(row.writable),
    locked: Boolean(row.locked),
    passwordScope: row.password_scope,
    fingerprint: row.fingerprint,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
    inspectedAt: row.inspected_at,
    inspectionResult: row.inspection_result,
    lastIntactAt: row.last_intact_at,
    records: recordRows.map(parseRecordRow).map(restoreRecord),
  };
}
