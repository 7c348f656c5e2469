import {joinRecords, splitRecords} from '../ndef/framing';
import {areBytesEqual} from '../utils/bytes';
import {createError} from '../utils/errors';
import {NFC_STEP} from './steps';
import {
  EMPTY_RECORD_BYTES,
  assertIntact,
  assertLockable,
  assertWritable,
  createIncompatibleError,
  createTagState,
  normalizeMessage,
} from './tagState';

function convertRecord({tnf, type, id, payload}) {
  return {
    tnf,
    type: Uint8Array.from(type),
    id: Uint8Array.from(id),
    payload: Uint8Array.from(payload),
  };
}

/** Locks any NDEF tag through the system, unless it is read-only already. */
export async function lockWithSystem(context, state, readState) {
  const {session, reader, foundTag} = context;
  if (!state.writable) {
    return {...state, isChanged: false};
  }
  assertLockable(state);
  // The system's NDEF calls cannot authenticate.
  if (!foundTag.isLockable || state.passwordScope) {
    throw createIncompatibleError('lockUnsupported', state);
  }
  session.setStep(NFC_STEP.WRITING);
  await reader.makeReadOnly();
  session.setStep(NFC_STEP.VERIFYING);
  const lockedState = await readState();
  if (!lockedState.locked) {
    throw createError('verifyFailed', `tag uid=${state.uid} is still writable`);
  }
  return {...lockedState, isChanged: true};
}

/** Returns the tag operations over the system's NDEF calls. */
export function createSystemNdefOperations(context) {
  const {session, reader, foundTag} = context;
  const {uid, tagType} = foundTag;
  let {isBlank} = foundTag;

  async function readState(readRecords = reader.readRecords) {
    const status = await reader.getNdefStatus();
    if (!status) {
      const reason = foundTag.isFormattable ? 'unformatted' : 'notNdef';
      throw createIncompatibleError(reason, createTagState({uid, tagType}));
    }
    const records = await readRecords();
    return createTagState({
      uid,
      tagType,
      capacityBytes: status.capacity,
      availableBytes: status.capacity,
      writable: status.isWritable,
      messageBytes: records && joinRecords(records.map(convertRecord)),
    });
  }

  async function write(messageBytes, {onBeforeWrite}) {
    // On Android a live read of a blank tag can make the next write fail.
    const state = await readState(isBlank ? () => [] : undefined);
    assertWritable(state, messageBytes);
    // The system returns records, so the comparison is of their shortest form.
    const expectedBytes = normalizeMessage(
      joinRecords(splitRecords(messageBytes)),
    );
    const hasExpectedMessage = ({messageBytes: storedBytes}) =>
      storedBytes !== null && areBytesEqual(storedBytes, expectedBytes);
    await onBeforeWrite?.(state);
    // A tag that Android reports as blank may be damaged, so it is written.
    if (!isBlank && hasExpectedMessage(state)) {
      return {...state, isChanged: false};
    }

    session.setStep(NFC_STEP.WRITING);
    isBlank = false;
    await reader.writeMessage(
      messageBytes.length > 0 ? messageBytes : EMPTY_RECORD_BYTES,
    );
    session.setStep(NFC_STEP.VERIFYING);
    const writtenState = await readState();
    if (!hasExpectedMessage(writtenState)) {
      throw createError('verifyFailed', `read-back of uid=${uid} differs`);
    }
    return {...writtenState, isChanged: true};
  }

  async function refusePassword() {
    throw createIncompatibleError(
      'passwordUnsupported',
      createTagState({uid, tagType}),
    );
  }

  return {
    async read() {
      const state = await readState();
      assertIntact(state);
      return state;
    },
    write,
    lock: async () => lockWithSystem(context, await readState(), readState),
    setPassword: refusePassword,
    removePassword: refusePassword,
  };
}
