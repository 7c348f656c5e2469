import {createError, ignoreError} from '../utils/errors';
import {mapLibraryError} from './libraryErrors';
import {NFC_STEP} from './steps';

const EARLY_EXIT_CODES = ['cancelled', 'timeout', 'disabled'];

/** Returns the state of one NFC session. Once closed, it calls no library. */
export function createSession(nfcLibrary, onStep) {
  let step = null;
  let isClosed = false;
  let isTagChanged = false;
  let rejectExit;
  const exitPromise = new Promise((_, reject) => {
    rejectExit = reject;
  });
  exitPromise.catch(ignoreError);

  function assertOpen() {
    if (isClosed) {
      throw createError('cancelled', `NFC session closed at step=${step}`);
    }
  }

  const session = {
    uid: null,
    /** Rejects with the error of the first `exit`. */
    exitPromise,

    close() {
      isClosed = true;
    },

    exit(error) {
      session.close();
      rejectExit(error);
    },

    setStep(nextStep) {
      assertOpen();
      if (nextStep !== step) {
        step = nextStep;
        onStep(step);
        // `onStep` may have aborted the NFC session before the first WRITE.
        assertOpen();
        isTagChanged ||= step === NFC_STEP.WRITING;
      }
    },

    /** Resolves to `libraryCall()`, or rejects with one of the app's codes. */
    async callLibrary(libraryCall) {
      assertOpen();
      let response;
      try {
        response = await libraryCall();
      } catch (error) {
        throw mapLibraryError(nfcLibrary, error);
      }
      // An operation that was reported as failed must not complete afterwards.
      assertOpen();
      return response;
    },

    /** Returns the rejection for `error`. No exit is quiet after a WRITE. */
    createFailure(error) {
      const failure =
        isTagChanged && EARLY_EXIT_CODES.includes(error.code)
          ? createError('lost', `code=${error.code} after a WRITE`, {
              cause: error,
            })
          : error;
      return Object.assign(failure, {uid: session.uid, isTagChanged});
    },
  };
  return session;
}

/** Throws `lost` when a reconnection found no tag or another one. */
export function assertSameTag(session, uid) {
  if (uid !== session.uid) {
    throw createError('lost', `found uid=${uid}, not uid=${session.uid}`);
  }
}
