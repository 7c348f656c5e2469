import {getStoredSize} from '../ndef';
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

/** Returns a complete tag state; a field that is not given is unknown. */
export function createTagState({
  messageBytes: storedBytes = null,
  writable,
  ...fields
}) {
  const messageBytes = normalizeMessage(storedBytes);
  return {
    capacityBytes: 0,
    availableBytes: 0,
    passwordScope: null,
    isPasswordSupported: false,
    isConfigLocked: false,
    pages: null,
    pageCount: null,
    ...fields,
    messageBytes,
    usedBytes: messageBytes?.length ? getStoredSize(messageBytes.length) : 0,
    writable: writable === true,
    locked: writable === false,
  };
}

export function createIncompatibleError(reason, tagState) {
  return createError(
    'incompatible',
    `tagType=${tagState.tagType} is incompatible: reason=${reason}`,
    {reason, tagState},
  );
}

/** Throws `malformed` when the tag's message could not be delimited. */
export function assertIntact(tagState) {
  if (tagState.messageBytes === null) {
    throw createError(
      'malformed',
      `tag uid=${tagState.uid} holds no well-formed NDEF container`,
      {tagState},
    );
  }
}

/** Throws `malformed` for damaged content, which a lock would make permanent. */
export function assertLockable(tagState) {
  assertIntact(tagState);
  splitRecords(tagState.messageBytes);
}

/** Throws `readOnly` or `capacity` unless the tag can take `messageBytes`. */
export function assertWritable(tagState, messageBytes) {
  const {uid, writable, availableBytes, capacityBytes, tagType} = tagState;
  if (!writable) {
    throw createError('readOnly', `tag uid=${uid} is read-only`);
  }
  const requiredBytes = getStoredSize(messageBytes.length);
  if (requiredBytes > availableBytes) {
    throw createError(
      'capacity',
      `requiredBytes=${requiredBytes} exceeds availableBytes=${availableBytes}`,
      {requiredBytes, availableBytes, capacityBytes, tagType},
    );
  }
}
