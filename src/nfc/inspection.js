import {areRecordListsEqual} from '../ndef';

/**
 * Returns the password scope that the tag of `savedTag` should have, or null. A
 * write that finds the password gone may leave the entry only its inspection
 * result; it then gets the scope that keeps the tag readable.
 */
export function getExpectedScope({passwordScope, locked, inspectionResult}) {
  const isScopeLost = inspectionResult === 'unprotected' && !locked;
  return passwordScope ?? (isScopeLost ? 'writesOnly' : null);
}

/** Whether the tag of `snapshot` lacks the password that `savedTag` should have. */
export function isPasswordMissing(snapshot, savedTag) {
  return Boolean(getExpectedScope(savedTag)) && !snapshot.passwordScope;
}

/**
 * @param {import('./scan').Scan} scan
 * @param {import('../storage/savedTagRows').SavedTag} savedTag
 * @returns {'intact' | 'changed' | 'unprotected' | 'unreadable'}
 */
export function getInspectionResult({snapshot, problem}, savedTag) {
  if (problem) {
    return 'unreadable';
  }
  if (!areRecordListsEqual(snapshot.records, savedTag.records)) {
    return 'changed';
  }
  const isLockMissing = savedTag.locked && snapshot.writable;
  return isLockMissing || isPasswordMissing(snapshot, savedTag)
    ? 'unprotected'
    : 'intact';
}

/** Whether the last inspection of `savedTag` found a problem. */
export function hasInspectionProblem({inspectionResult}) {
  return Boolean(inspectionResult) && inspectionResult !== 'intact';
}
