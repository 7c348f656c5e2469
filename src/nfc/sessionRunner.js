import {createError, ignoreError} from '../utils/errors';
import {createAndroidReader} from './androidReader';
import {createIosReader} from './iosReader';
import {createSession} from './session';
import {NFC_STEP} from './steps';
import {createTag} from './tag';

const SESSION_TIMEOUT_MS = 60000;

/** Returns `runSession`, which is described in docs/tags.md. */
export function createSessionRunner({
  nfcLibrary,
  platform,
  appState,
  getAvailability,
  watchAvailability,
}) {
  const createReader =
    platform === 'ios' ? createIosReader : createAndroidReader;
  let isRunning = false;
  let releasePromise = Promise.resolve();

  /** Exits `session` on every outside event, until the result is called. */
  function watchExits(session, signal) {
    const exit = (code, message) => session.exit(createError(code, message));
    const handleAbort = () => exit('cancelled', 'signal was aborted');
    const handleAppState = state => {
      // The iOS system sheet itself makes the app 'inactive'.
      if (state === 'background') {
        exit('cancelled', `app entered state=${state}`);
      }
    };
    const timer = setTimeout(
      () => exit('timeout', `exceeded timeoutMs=${SESSION_TIMEOUT_MS}`),
      SESSION_TIMEOUT_MS,
    );
    const subscription = appState.addEventListener('change', handleAppState);
    const unwatchAvailability = watchAvailability(availability => {
      if (availability !== 'available') {
        exit(availability, `NFC has availability=${availability}`);
      }
    });
    signal?.addEventListener('abort', handleAbort);
    if (signal?.aborted) {
      handleAbort();
    }
    handleAppState(appState.currentState);

    return () => {
      clearTimeout(timer);
      subscription.remove();
      unwatchAvailability();
      signal?.removeEventListener('abort', handleAbort);
    };
  }

  async function runOperation(operation, {session, reader, expectedUid}) {
    const availability = await session.callLibrary(getAvailability);
    if (availability !== 'available') {
      throw createError(availability, `NFC has availability=${availability}`);
    }
    session.setStep(NFC_STEP.WAITING);
    await releasePromise;
    const foundTag = await reader.findTag();
    session.uid = foundTag.uid;
    if (expectedUid && foundTag.uid !== expectedUid) {
      const message = `uid=${foundTag.uid} is not expectedUid=${expectedUid}`;
      throw createError('uidMismatch', message);
    }
    session.setStep(NFC_STEP.READING);
    return operation(createTag({session, reader, foundTag}));
  }

  return async function runSession(operation, options) {
    const {signal, expectedUid, onStep, messages} = options;
    if (isRunning) {
      const details = {uid: null, isTagChanged: false};
      throw createError('busy', 'another NFC session is running', details);
    }
    isRunning = true;
    const session = createSession(nfcLibrary, step => {
      reader.showStep(step);
      onStep?.(step);
    });
    const reader = createReader({nfcLibrary, session, messages});
    const unwatchExits = watchExits(session, signal);
    let failure = null;
    try {
      return await Promise.race([
        session.exitPromise,
        runOperation(operation, {session, reader, expectedUid}),
      ]);
    } catch (error) {
      failure = session.createFailure(error);
      throw failure;
    } finally {
      session.close();
      unwatchExits();
      // The result does not wait for the release; the next NFC session does.
      releasePromise = releasePromise
        .then(() => reader.release(failure))
        .catch(ignoreError);
      isRunning = false;
    }
  };
}
