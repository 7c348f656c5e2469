import {decodeMessage, encodeMessage} from '../ndef';
import {areBytesEqual} from '../utils/bytes';
import {createError} from '../utils/errors';
import {assertNdef, assertWritable, createIncompatibleError} from './tagState';

/**
 * @typedef {object} Protection A password to set.
 * @property {Uint8Array} password
 * @property {'wholeTag' | 'writesOnly'} scope
 */

/** Returns the records of `tagState`; none if its content is unusable. */
export function getRecords({problem, messageBytes}) {
  return problem ? [] : decodeMessage(messageBytes);
}

/** Whether the tag holds exactly `records`, however its writer framed them. */
export function holdsRecords(tagState, records) {
  return (
    !tagState.problem &&
    areBytesEqual(encodeMessage(getRecords(tagState)), encodeMessage(records))
  );
}

/** Throws unless the app can set or remove a password on the tag. */
export function assertPasswordChangeable(tagState) {
  if (!tagState.isPasswordSupported) {
    throw createIncompatibleError('passwordUnsupported', tagState);
  }
  if (tagState.isConfigLocked) {
    throw createError('configLocked', `tag uid=${tagState.uid} has CFGLCK set`);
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
