import {createError, ignoreError} from '../utils/errors';
import {mapLibraryError} from './libraryErrors';
import {assertSameTag} from './session';
import {NFC_STEP} from './steps';
import {waitMs, waitForReconnection} from './timing';

const TAG_TYPES = {IsoDep: 'iso7816', iso15693: 'iso15693'};
const BUSY_RETRY_COUNT = 6;
const BUSY_RETRY_DELAY_MS = 500;
const READ_ATTEMPT_COUNT = 2;
const MESSAGELESS_CODES = ['cancelled', 'timeout'];

/** Returns the Core NFC side of one NFC session, with the system sheet. */
export function createIosReader({nfcLibrary, session, messages}) {
  const {default: manager, NdefStatus, NfcError, NfcEvents} = nfcLibrary;
  const {callLibrary} = session;
  const getTagInfo = () => callLibrary(() => manager.getTag({readNdef: false}));

  /** iOS stays busy for a moment after the previous sheet has closed. */
  async function requestTag(retryCount = BUSY_RETRY_COUNT) {
    const alertMessage = messages.getStepMessage(NFC_STEP.WAITING);
    try {
      // On iOS, Ndef matches a tag of any family, formatted or not.
      await callLibrary(() =>
        manager.requestTechnology([nfcLibrary.NfcTech.Ndef], {alertMessage}),
      );
    } catch (error) {
      if (error.code !== 'busy' || retryCount === 0) {
        throw error;
      }
      await waitMs(BUSY_RETRY_DELAY_MS);
      await requestTag(retryCount - 1);
    }
  }

  function handleSessionClosed(error) {
    session.exit(
      mapLibraryError(nfcLibrary, error ?? new NfcError.UserCancel()),
    );
  }

  async function showOutcome(failure) {
    if (!failure) {
      await manager.setAlertMessageIOS(messages.successMessage);
    } else if (!MESSAGELESS_CODES.includes(failure.code)) {
      const message = messages.getFailureMessage(failure);
      await manager.invalidateSessionWithErrorIOS(message);
    }
  }

  /** Resolves to `{capacity, isWritable}`, or to null without NDEF. */
  async function getNdefStatus() {
    const {status, capacity} = await callLibrary(() =>
      manager.ndefHandler.getNdefStatus(),
    );
    return status === NdefStatus.NotSupported
      ? null
      : {capacity, isWritable: status === NdefStatus.ReadWrite};
  }

  /**
   * Resolves to the records on the tag, or to null if damaged. Damage has no
   * error of its own: it is a read that fails twice while the tag still responds.
   */
  async function readRecords() {
    for (let attempt = 0; attempt < READ_ATTEMPT_COUNT; attempt++) {
      try {
        const {ndefMessage} = await callLibrary(() =>
          manager.ndefHandler.getNdefMessage(),
        );
        return ndefMessage;
      } catch (error) {
        if (error.cause instanceof NfcError.ZeroLengthMessage) {
          return [];
        }
        if (error.code !== 'lost' || !(await getNdefStatus())) {
          throw error;
        }
      }
    }
    return null;
  }

  return {
    async findTag() {
      await requestTag();
      // Subscribes only now: until here the request itself rejects, and an
      // event could still belong to the previous NFC session.
      await callLibrary(() =>
        manager.setEventListener(NfcEvents.SessionClosed, handleSessionClosed),
      );
      const {tech, id} = await getTagInfo();
      if (!tech) {
        throw createError('lost', 'tag disconnected before getTag');
      }
      return {
        uid: id || null,
        tagType: TAG_TYPES[tech] ?? 'unknown',
        isType2: tech === nfcLibrary.NfcTech.MifareIOS,
        isFormattable: false,
        isLockable: true,
        isBlank: false,
      };
    },

    showStep(step) {
      if (step !== NFC_STEP.WAITING) {
        const message = messages.getStepMessage(step);
        manager.setAlertMessageIOS(message).catch(ignoreError);
      }
    },

    transceive: bytes =>
      callLibrary(() => manager.nfcAHandler.transceive(Array.from(bytes))),

    async reconnect() {
      await waitForReconnection(
        callLibrary(() => manager.restartTechnologyRequestIOS()),
      );
      assertSameTag(session, (await getTagInfo()).id);
    },

    getNdefStatus,
    readRecords,

    writeMessage: bytes =>
      callLibrary(() =>
        manager.ndefHandler.writeNdefMessage(Array.from(bytes)),
      ),

    makeReadOnly: () => callLibrary(() => manager.ndefHandler.makeReadOnly()),

    async release(failure) {
      manager.setEventListener(NfcEvents.SessionClosed, null);
      // Rejects when the system has already closed the sheet.
      await showOutcome(failure).catch(ignoreError);
      await manager.cancelTechnologyRequest();
    },
  };
}
