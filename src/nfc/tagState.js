import {decodeMessage, getStoredSize} from '../ndef';
import {splitRecords} from '../ndef/framing';
import {areBytesEqual} from '../utils/bytes';
import {createError} from '../utils/errors';

/** One record of type Empty: how the system's NDEF calls store no content. */
export const EMPTY_RECORD_BYTES = Uint8Array.of(0xd0, 0x00, 0x00);

/** Returns no bytes for a message that is one empty record. */
export function normalizeMessage(messageBytes) {
  return messageBytes && areBytesEqual(messageBytes, EMPTY_RECORD_BYTES)
    ? new Uint8Array(0)
    : messageBytes;
}

/**
 * What was read from a physical tag.
 *
 * @typedef {object} TagState
 * @property {?string} uid Upper-case hexadecimal.
 * @property {string} tagType The specification's chip or family. A variant or clone has that of its NTAG21x.
 * @property {?string} chipName The display name of an identified Type 2 chip.
 * @property {?('damaged'|'unformatted'|'notNdef'|'protected')} problem Why the content is unusable. `protected` is a scheme that the app does not support.
 * @property {?Uint8Array} messageBytes The NDEF message; null if it cannot be read or delimited.
 * @property {number} capacityBytes User memory.
 * @property {number} availableByteCount The most that a write may use.
 * @property {number} usedBytes The message with its TLV header and terminator; 0 if empty.
 * @property {boolean} writable The container and the lock bits allow writing, whatever the password.
 * @property {boolean} locked The lock is complete. With neither this nor `writable`, readable content is partly locked.
 * @property {'raw'|'system'} lockMethod Whether `openType2Tag` or the system's NDEF call locks this tag.
 * @property {boolean} isConfigLocked CFGLCK is set. `locked` does not depend on it.
 * @property {?('wholeTag'|'writesOnly')} passwordScope
 * @property {boolean} isPartlyReadable `wholeTag` as another app set it: the first user pages need no password.
 * @property {boolean} isPasswordSupported The app can set and remove a password on this chip.
 * @property {?Array<{index: number, hex: string, role: string}>} pages Type 2 only: the pages read so far.
 * @property {?number} pageCount Type 2 only.
 */

function isWellFormed(messageBytes) {
  try {
    splitRecords(messageBytes);
    return true;
  } catch (error) {
    if (error.code !== 'malformed') {
      throw error;
    }
    return false;
  }
}

/**
 * @param {Partial<TagState>} fields A field that is not given is unknown.
 *   `problem` defaults to `damaged` unless `messageBytes` is well formed, and
 *   `locked` to `writable === false`.
 * @returns {TagState}
 */
export function createTagState({
  messageBytes: storedBytes = null,
  problem = storedBytes && isWellFormed(storedBytes) ? null : 'damaged',
  writable,
  locked = writable === false,
  ...fields
}) {
  const messageBytes = normalizeMessage(storedBytes);
  return {
    chipName: null,
    lockMethod: 'system',
    capacityBytes: 0,
    availableByteCount: 0,
    passwordScope: null,
    isPartlyReadable: false,
    isPasswordSupported: false,
    isConfigLocked: false,
    pages: null,
    pageCount: null,
    ...fields,
    problem,
    messageBytes,
    usedBytes: messageBytes?.length ? getStoredSize(messageBytes.length) : 0,
    writable: writable === true,
    locked,
  };
}

export function createIncompatibleError(reason, tagState, details) {
  return createError(
    'incompatible',
    `tagType=${tagState.tagType} is incompatible: reason=${reason}`,
    {reason, tagState, ...details},
  );
}

export function createConfigLockedError(uid) {
  return createError('configLocked', `tag uid=${uid} has CFGLCK set`);
}

function createMalformedError(tagState) {
  const message = `tag uid=${tagState.uid} holds no well-formed NDEF message`;
  return createError('malformed', message, {tagState});
}

/** Throws `incompatible`, with `problem` as the reason, unless a write could repair the tag. */
export function assertNdef(tagState) {
  if (tagState.problem && tagState.problem !== 'damaged') {
    throw createIncompatibleError(tagState.problem, tagState);
  }
}

/** Throws `malformed` when the tag's message could not be delimited. */
export function assertIntact(tagState) {
  if (tagState.messageBytes === null) {
    throw createMalformedError(tagState);
  }
}

/** Throws `malformed` or `incompatible`, with `tagState`, unless its content is usable. */
export function assertReadable(tagState) {
  if (tagState.problem === 'damaged') {
    throw createMalformedError(tagState);
  }
  assertNdef(tagState);
}

/** Throws `malformed` or `incompatible` for content that must not become permanent. */
export function assertLockable(tagState) {
  assertReadable(tagState);
  if (decodeMessage(tagState.messageBytes).length === 0) {
    throw createIncompatibleError('blank', tagState);
  }
}

/** Throws `readOnly` or `capacity` unless the tag can take `messageBytes`. */
export function assertWritable(tagState, messageBytes) {
  const {uid, writable, availableByteCount, capacityBytes} = tagState;
  if (!writable) {
    throw createError('readOnly', `tag uid=${uid} is read-only`);
  }
  const requiredByteCount = getStoredSize(messageBytes.length);
  if (requiredByteCount > availableByteCount) {
    throw createError(
      'capacity',
      `requiredByteCount=${requiredByteCount} exceeds availableByteCount=${availableByteCount}`,
      {requiredByteCount, availableByteCount, capacityBytes},
    );
  }
}
