import {areRecordListsEqual} from '../ndef';

// From the weakest protection to the strongest.
const SCOPE_ORDER = [null, 'writesOnly', 'wholeTag'];

/** Returns the password scope of a snapshot, or the one that an entry's tag is known to have. */
export function getKnownScope({passwordScope, inspectionResult}) {
  return ['unprotected', 'unfinished'].includes(inspectionResult)
    ? null
    : passwordScope;
}

/** Negative when the password of `snapshot` protects less than that of `savedTag`. */
export function compareScopes(snapshot, savedTag) {
  return (
    SCOPE_ORDER.indexOf(snapshot.passwordScope) -
    SCOPE_ORDER.indexOf(savedTag.passwordScope)
  );
}

/** Whether the tag of `snapshot` lacks the password of `savedTag`, or its read protection. */
export function isScopeWeaker(snapshot, savedTag) {
  return compareScopes(snapshot, savedTag) < 0;
}

/**
 * @param {import('./scan').Scan} scan
 * @param {import('../storage/savedTagRows').SavedTag} savedTag
 * @returns {'intact' | 'changed' | 'unprotected' | 'restricted' | 'unreadable'}
 */
export function getInspectionResult({snapshot, problem}, savedTag) {
  if (problem) {
    return 'unreadable';
  }
  if (!areRecordListsEqual(snapshot.records, savedTag.records)) {
    return 'changed';
  }
  const scopeDifference = compareScopes(snapshot, savedTag);
  if (scopeDifference < 0 || (savedTag.locked && snapshot.writable)) {
    return 'unprotected';
  }
  return scopeDifference > 0 || (savedTag.writable && !snapshot.writable)
    ? 'restricted'
    : 'intact';
}

/** Whether the last inspection of `savedTag` found a problem. */
export function hasInspectionProblem({inspectionResult}) {
  return Boolean(inspectionResult) && inspectionResult !== 'intact';
}
