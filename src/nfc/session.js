import {createError, ignoreError} from '../utils/errors';
import {createAndroidReader} from './androidReader';
import {createContact} from './contact';
import {createIosReader} from './iosReader';
import {NFC_STEP} from './steps';
import {createTagHandle} from './tagHandle';

const CONTACT_TIMEOUT_MS = 60000;
// The next tag of a series may be in another room.
const SERIES_TIMEOUT_MS = 300000;

/**
 * @typedef {object} ContactOptions
 * @property {string | null} [expectedUid] Another tag gets no command and gives `uidMismatch`.
 * @property {string | null} [skippedUid] This tag is ignored until it has left the field.
 * @property {(step: string) => void} [onStep]
 * @property {(step: string) => string} getStepMessage The text of the iOS system sheet.
 *
 * @typedef {object} Session
 * @property {(task: Function, options: ContactOptions) => Promise<import('./contact').Outcome>} runContact
 *   Waits for a tag and runs `task(tagHandle)`. Never rejects.
 * @property {(sheetResult?: {message: string, isFailure: boolean}) => void} close
 *   Releases the reader. iOS shows `sheetResult` as its sheet closes.
 */

/**
 * Calls `onExit(error, {canWait})` on each outside event that ends a session.
 * Returns the unsubscribe function.
 */
function watchExits({appState, watchAvailability, signal}, onExit) {
  const exit = (code, message) => onExit(createError(code, message));
  const handleAbort = () =>
    onExit(createError('cancelled', 'signal was aborted'), {canWait: true});
  const handleAppState = state => {
    // The iOS system sheet itself makes the app 'inactive'.
    if (state === 'background') {
      exit('cancelled', `app entered state=${state}`);
    }
  };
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
    subscription.remove();
    unwatchAvailability();
    signal?.removeEventListener('abort', handleAbort);
  };
}

/**
 * Returns `openSession({signal, isSeries, isSingleRead})`, which gives a Session.
 * A series processes several tags in turn. A single read reserves no time for a
 * write. A new session waits for the previous one's release.
 */
export function createSessionOpener(services) {
  const {nfcLibrary, platform, getAvailability} = services;
  const createReader =
    platform === 'ios' ? createIosReader : createAndroidReader;
  const reader = createReader(nfcLibrary);
  let latestRelease = Promise.resolve();
  let openSessionCount = 0;

  return function openSession({signal, isSeries, isSingleRead} = {}) {
    const previousRelease = latestRelease;
    let resolveRelease;
    latestRelease = new Promise(resolve => {
      resolveRelease = resolve;
    });
    let exitError = null;
    let contact = null;

    /** With `canWait`, a contact that has begun to change its tag finishes first. */
    function exit(error, {canWait = false} = {}) {
      exitError ??= error;
      if (!canWait || !contact?.isTagChanged()) {
        contact?.exit(exitError);
      }
    }
    const unwatchExits = watchExits({...services, signal}, exit);
    if (openSessionCount++ > 0) {
      exit(createError('cancelled', 'another NFC session is open'));
    }

    async function findTagHandle(activeContact, {expectedUid, skippedUid}) {
      const availability = await activeContact.callLibrary(getAvailability);
      if (availability !== 'available') {
        throw createError(availability, `NFC has availability=${availability}`);
      }
      await previousRelease;
      const link = await reader.findTag(activeContact, {
        isSeries,
        isSingleRead,
        skippedUid,
        onSystemClose: exit,
      });
      activeContact.uid = link.uid;
      if (expectedUid !== undefined && link.uid !== expectedUid) {
        const message = `uid=${link.uid} is not expectedUid=${expectedUid}`;
        throw createError('uidMismatch', message);
      }
      activeContact.setStep(NFC_STEP.READING);
      return createTagHandle(activeContact, link);
    }

    async function runContact(task, options) {
      const activeContact = createContact(nfcLibrary, step => {
        reader.showMessage(options.getStepMessage(step));
        options.onStep?.(step);
      });
      contact = activeContact;
      if (exitError) {
        activeContact.exit(exitError);
      }

      let timer;
      function restartTimer(timeoutMs) {
        clearTimeout(timer);
        const message = `contact exceeded timeoutMs=${timeoutMs}`;
        timer = setTimeout(
          () => exit(createError('timeout', message)),
          timeoutMs,
        );
      }
      restartTimer(isSeries ? SERIES_TIMEOUT_MS : CONTACT_TIMEOUT_MS);
      const outcome = await activeContact.run(async () => {
        const tagHandle = await findTagHandle(activeContact, options);
        // A tag that arrives late still gets the time to finish.
        restartTimer(CONTACT_TIMEOUT_MS);
        return task(tagHandle);
      });
      clearTimeout(timer);
      return outcome;
    }

    function close(sheetResult) {
      openSessionCount--;
      unwatchExits();
      previousRelease
        .then(() => reader.release(sheetResult))
        .catch(ignoreError)
        .then(resolveRelease);
    }

    return {runContact, close};
  };
}
