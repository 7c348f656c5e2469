import {ignoreError} from '../utils/errors';
import {raceTimeout} from '../utils/timers';
import {createAndroidLink} from './androidLink';
import {NFC_STEP} from './steps';

const MAX_CANCEL_COUNT = 5;
const RELEASE_TIMEOUT_MS = 4000;

/** Sends every tag to this app, without a sound, while it is in the foreground. */
export function registerReaderMode({default: manager, NfcAdapter}) {
  return manager.registerTagEvent({
    isReaderModeEnabled: true,
    readerModeFlags:
      NfcAdapter.FLAG_READER_NFC_A |
      NfcAdapter.FLAG_READER_NFC_B |
      NfcAdapter.FLAG_READER_NFC_F |
      NfcAdapter.FLAG_READER_NFC_V |
      NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS,
  });
}

/** Returns the Android reader. The app draws its own sheet, so it shows no message. */
export function createAndroidReader(nfcLibrary) {
  const {default: manager, NfcTech} = nfcLibrary;
  const technologies = [NfcTech.NfcA, NfcTech.Ndef, NfcTech.NdefFormatable];
  let pendingRequest = null;
  // Android records a tag's NDEF state at discovery, and a system call outdates it.
  let isTagInfoOutdated = false;

  const getTagInfo = contact => contact.callLibrary(() => manager.getTag());

  async function cancelRequest() {
    await manager.cancelTechnologyRequest();
    // The library makes another native call before it places a request, so a
    // cancel can arrive before the request and has to be repeated.
    for (let count = 1; pendingRequest && count < MAX_CANCEL_COUNT; count++) {
      await manager.cancelTechnologyRequest();
    }
  }

  /** A request ignores a tag that is already in the field; `connect` finds it. */
  async function findPresentTag(contact) {
    await contact.callLibrary(cancelRequest);
    try {
      await contact.callLibrary(() => manager.connect(technologies));
    } catch (error) {
      if (error.code === 'lost') {
        return null;
      }
      throw error;
    }
    return getTagInfo(contact);
  }

  /** Resolves to the info of the next tag that enters the field. */
  async function waitForDiscovery(contact) {
    await contact.callLibrary(cancelRequest);
    const technology = await contact.callLibrary(() => {
      pendingRequest = manager.requestTechnology(technologies);
      return pendingRequest.finally(() => {
        pendingRequest = null;
      });
    });
    isTagInfoOutdated = false;
    const tagInfo = await getTagInfo(contact);
    // A request that failed to connect would take the next tag without a callback.
    return technology ? tagInfo : ((await findPresentTag(contact)) ?? tagInfo);
  }

  /** Restarts polling, which discovers the tag in the field again. */
  async function rediscoverTag(contact) {
    await contact.callLibrary(() =>
      Promise.all([
        manager.unregisterTagEvent(),
        registerReaderMode(nfcLibrary),
      ]),
    );
    return waitForDiscovery(contact);
  }

  async function findTagInfo(contact, skippedUid) {
    const tagInfo = await findPresentTag(contact);
    if (!tagInfo || (tagInfo.id || null) === skippedUid) {
      return waitForDiscovery(contact);
    }
    return isTagInfoOutdated ? rediscoverTag(contact) : tagInfo;
  }

  return {
    /** @returns {Promise<import('./tagHandle').TagLink>} */
    async findTag(contact, {skippedUid}) {
      contact.setStep(NFC_STEP.WAITING);
      return createAndroidLink({
        nfcLibrary,
        contact,
        tagInfo: await findTagInfo(contact, skippedUid),
        rediscoverTag: () => rediscoverTag(contact),
        markTagInfoOutdated() {
          isTagInfoOutdated = true;
        },
      });
    },
    showMessage() {},
    release: () =>
      raceTimeout(cancelRequest().catch(ignoreError), RELEASE_TIMEOUT_MS),
  };
}
