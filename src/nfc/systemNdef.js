import {joinRecords, splitRecords} from '../ndef/framing';
import {areBytesEqual} from '../utils/bytes';
import {createError} from '../utils/errors';
import {NFC_STEP} from './steps';
import {
  EMPTY_RECORD_BYTES,
  assertLockable,
  assertNdef,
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

/**
 * Locks a tag through the system's NDEF call.
 *
 * @param {import('./contact').Contact} contact
 * @param {import('./tagHandle').TagLink} link
 * @param {import('./tagState').TagState} tagState The tag before the lock.
 * @param {() => Promise<import('./tagState').TagState>} readBack
 */
export async function lockWithSystem(contact, link, tagState, readBack) {
  assertNdef(tagState);
  if (tagState.locked) {
    return {...tagState, isChanged: false};
  }
  assertLockable(tagState);
  // The system's NDEF calls cannot authenticate.
  if (!link.isLockable || tagState.passwordScope) {
    throw createIncompatibleError('lockUnsupported', tagState);
  }
  contact.setStep(NFC_STEP.WRITING);
  await link.makeReadOnly();
  contact.setStep(NFC_STEP.VERIFYING);
  const lockedState = await readBack();
  if (!lockedState.locked) {
    throw createError('verifyFailed', `tag uid=${link.uid} is not locked`);
  }
  return {...lockedState, isChanged: true};
}

/**
 * Returns the operations of `openType2Tag` over the system's NDEF calls.
 *
 * @param {import('./contact').Contact} contact
 * @param {import('./tagHandle').TagLink} link
 */
export function createSystemNdefOperations(contact, link) {
  const {uid, tagType} = link;
  let {isBlank} = link;
  let cachedState = null;

  async function readState({isBeforeWrite = false} = {}) {
    const status = await link.getNdefStatus();
    if (!status) {
      const problem = (await link.canFormat()) ? 'unformatted' : 'notNdef';
      return createTagState({uid, tagType, problem});
    }
    // On Android a live read of a blank tag can make the next write fail.
    const records = isBlank && isBeforeWrite ? [] : await link.readRecords();
    return createTagState({
      uid,
      tagType,
      capacityBytes: status.capacity,
      availableByteCount: status.capacity,
      writable: status.isWritable,
      messageBytes: records && joinRecords(records.map(convertRecord)),
    });
  }

  async function inspect(options) {
    cachedState ??= await readState(options);
    return cachedState;
  }

  async function write(messageBytes) {
    const tagState = await inspect({isBeforeWrite: true});
    assertNdef(tagState);
    assertWritable(tagState, messageBytes);
    // The system returns records, so the comparison is of their shortest form.
    const expectedBytes = normalizeMessage(
      joinRecords(splitRecords(messageBytes)),
    );
    const hasExpectedMessage = ({messageBytes: storedBytes}) =>
      storedBytes !== null && areBytesEqual(storedBytes, expectedBytes);
    // A tag that Android reports as blank may be damaged, so it is written.
    if (!isBlank && hasExpectedMessage(tagState)) {
      return {...tagState, isChanged: false};
    }

    contact.setStep(NFC_STEP.WRITING);
    await link.writeMessage(
      messageBytes.length > 0 ? messageBytes : EMPTY_RECORD_BYTES,
    );
    isBlank = false;
    contact.setStep(NFC_STEP.VERIFYING);
    cachedState = await readState();
    if (!hasExpectedMessage(cachedState)) {
      throw createError('verifyFailed', `read-back of uid=${uid} differs`);
    }
    return {...cachedState, isChanged: true};
  }

  async function refusePassword() {
    throw createIncompatibleError('passwordUnsupported', await inspect());
  }

  return {
    inspect,
    async authenticate() {},
    write,
    setPassword: refusePassword,
    removePassword: refusePassword,
    clearCache() {
      cachedState = null;
    },
  };
}
