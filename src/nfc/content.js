import {areRecordListsEqual, decodeMessage} from '../ndef';
import {
  assertNdef,
  assertWritable,
  createConfigLockedError,
  createIncompatibleError,
} from './tagState';

/**
 * @typedef {object} Protection A password to set.
 * @property {Uint8Array} password
 * @property {'wholeTag' | 'writesOnly'} scope
 */

/** Returns the records of `tagState`; none if its content is unusable. */
export function getRecords({problem, messageBytes}) {
  return problem ? [] : decodeMessage(messageBytes);
}

/** As `getRecords`, but null for damaged content. */
export function getReadableRecords(tagState) {
  return tagState.problem === 'damaged' ? null : getRecords(tagState);
}

/** Whether the tag holds exactly `records`, however its writer framed them. */
export function holdsRecords(tagState, records) {
  return (
    !tagState.problem && areRecordListsEqual(getRecords(tagState), records)
  );
}

/** Throws unless the app can set or remove a password on the tag. */
export function assertPasswordChangeable(tagState) {
  if (!tagState.isPasswordSupported) {
    throw createIncompatibleError('passwordUnsupported', tagState);
  }
  if (tagState.isConfigLocked) {
    throw createConfigLockedError(tagState.uid);
  }
}

/**
 * Throws what a write would throw for this tag, without changing it. A caller
 * that asks or stores something before the write checks this first.
 *
 * @param {import('./tagHandle').TagHandle} tagHandle
 * @param {import('./tagState').TagState} tagState
 * @param {Uint8Array} messageBytes
 */
export async function assertCanWrite(tagHandle, tagState, messageBytes) {
  // The capacity of an unformatted tag is not known yet.
  if (tagState.problem !== 'unformatted' || !(await tagHandle.canFormat())) {
    assertNdef(tagState);
    assertWritable(tagState, messageBytes);
  }
}
