import {ignoreError} from '../utils/errors';
import {createListeners} from '../utils/listeners';
import {registerReaderMode} from './androidReader';

/** Starts the library, and reports whether the phone can read tags now. */
export function createAvailability({nfcLibrary, platform, appState}) {
  const manager = nfcLibrary.default;
  const listeners = createListeners();
  let startPromise = null;

  async function startLibrary() {
    await manager.start();
    if (platform === 'android') {
      await registerReaderMode(nfcLibrary);
    }
  }

  async function getAvailability() {
    if (!(await manager.isSupported())) {
      return 'unsupported';
    }
    startPromise ??= startLibrary().catch(error => {
      startPromise = null;
      throw error;
    });
    await startPromise;
    return (await manager.isEnabled()) ? 'available' : 'disabled';
  }

  function refreshAvailability() {
    if (platform === 'android') {
      // Reader mode ends when the activity is destroyed or NFC is switched off.
      startPromise = null;
    }
    // Android rejects without an activity; the next foreground event repeats it.
    getAvailability().then(listeners.notify, ignoreError);
  }

  manager.setEventListener(
    nfcLibrary.NfcEvents.StateChanged,
    refreshAvailability,
  );
  appState.addEventListener('change', state => {
    if (state === 'active') {
      refreshAvailability();
    }
  });
  // Registers now, or Android would hand a tag to another app until first use.
  getAvailability().catch(ignoreError);

  return {getAvailability, watchAvailability: listeners.subscribe};
}
