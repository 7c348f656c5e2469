import {AppError, createError, ignoreError} from '../utils/errors';
import {raceTimeout} from '../utils/timers';
import {mapLibraryError} from './libraryErrors';

const TYPE2_WRITE_OPCODE = 0xa2;
const RECONNECT_TIMEOUT_MS = 2000;
const EARLY_EXIT_CODES = ['cancelled', 'timeout', 'disabled', 'readerFailed'];

/**
 * How one contact ended. It has either a `result` or an `error`.
 *
 * @typedef {object} Outcome
 * @property {string | null} [uid] Null for a tag without one; absent if no tag was found.
 * @property {boolean} isTagChanged Whether a write was sent to the tag.
 * @property {import('./tagState').TagState} [previousState] The tag before a write, an erase or a password removal.
 * @property {object} [result] What the task resolved to.
 * @property {AppError} [error]
 */

/**
 * One wait for a tag and the commands sent to it. `createContact` documents the methods.
 *
 * @typedef {ReturnType<typeof createContact>} Contact
 */

function classifyError(error, isTagChanged) {
  if (!(error instanceof AppError)) {
    return createError('unexpected', `contact threw ${error}`, {cause: error});
  }
  // After a write, an early exit is reported as `lost`.
  return isTagChanged && EARLY_EXIT_CODES.includes(error.code)
    ? createError('lost', `code=${error.code} after a write`, {cause: error})
    : error;
}

/**
 * Returns a Contact. Once it has ended, it makes no further library call.
 */
export function createContact(nfcLibrary, onStep) {
  let step = null;
  let isEnded = false;
  let isTagChanged = false;
  let rejectExit;
  const exitPromise = new Promise((_, reject) => {
    rejectExit = reject;
  });
  exitPromise.catch(ignoreError);

  const contact = {
    uid: undefined,
    previousState: undefined,

    isTagChanged: () => isTagChanged,

    assertActive() {
      if (isEnded) {
        throw createError('cancelled', `contact ended at step=${step}`);
      }
    },

    /** Ends the contact with `error`, whatever its task does afterwards. */
    exit(error) {
      isEnded = true;
      rejectExit(error);
    },

    setStep(nextStep) {
      contact.assertActive();
      if (nextStep !== step) {
        step = nextStep;
        onStep(step);
      }
    },

    /** Resolves to `libraryCall()`, or rejects with one of the app's codes. */
    async callLibrary(libraryCall) {
      contact.assertActive();
      let response;
      try {
        response = await libraryCall();
      } catch (error) {
        throw mapLibraryError(nfcLibrary, error);
      }
      // A task that was reported as failed must not complete afterwards.
      contact.assertActive();
      return response;
    },

    /** Like `callLibrary`, for a call that changes the tag. */
    sendWrite: libraryCall =>
      contact.callLibrary(() => {
        isTagChanged = true;
        return libraryCall();
      }),

    /** Like `callLibrary`, for a call that transceives the Type 2 command `bytes`. */
    sendCommand: (bytes, libraryCall) =>
      bytes[0] === TYPE2_WRITE_OPCODE
        ? contact.sendWrite(libraryCall)
        : contact.callLibrary(libraryCall),

    /**
     * Runs `selectTag`, which resolves to the UID that it selected. Both systems
     * have no timeout and accept any tag, so a failure ends the contact.
     */
    async reselectTag(selectTag) {
      try {
        const uid = await raceTimeout(selectTag(), RECONNECT_TIMEOUT_MS);
        if (uid !== contact.uid) {
          throw createError('lost', `found uid=${uid}, not uid=${contact.uid}`);
        }
      } catch (error) {
        contact.exit(error);
        throw error;
      }
    },

    /** @returns {Promise<Outcome>} The outcome of `task()`. Never rejects. */
    async run(task) {
      const settlement = await Promise.race([exitPromise, task()]).then(
        result => ({result}),
        error => ({error: classifyError(error, isTagChanged)}),
      );
      isEnded = true;
      const {uid, previousState} = contact;
      return {uid, isTagChanged, previousState, ...settlement};
    },
  };
  return contact;
}
