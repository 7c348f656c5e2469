import {createError, ignoreError} from '../utils/errors';
import {raceTimeout, waitMs} from '../utils/timers';
import {createIosLink, getIosTagInfo} from './iosLink';
import {mapLibraryError} from './libraryErrors';
import {NFC_STEP} from './steps';

// iOS closes its sheet 60 s after it opens, and 20 s after the first tag connects.
const SHEET_LIMIT_MS = 60000;
const CONNECTION_LIMIT_MS = 20000;
// No tag is accepted later than this before a limit, so that a write can finish.
const WRITE_RESERVE_MS = 5000;
// A sheet that opens sooner after the previous one may never call back.
const SHEET_GAP_MS = 2000;
const RELEASE_TIMEOUT_MS = 4000;
// Polling finds an unmoved tag at once. One that takes longer had left.
const UNMOVED_TAG_POLL_MS = 1000;
const POLL_INTERVAL_MS = 300;

/** Returns the Core NFC reader, which keeps one system sheet open across contacts. */
export function createIosReader(nfcLibrary) {
  const {default: manager, NfcError, NfcEvents, NfcTech} = nfcLibrary;
  // {closingTime, pendingPoll, onSystemClose}, or null while no sheet is open.
  let sheet = null;
  let closedTime = -Infinity;
  let alertMessage = '';

  function markSheetClosed() {
    sheet = null;
    closedTime = performance.now();
  }

  manager.setEventListener(NfcEvents.SessionClosed, error => {
    const onSystemClose = sheet?.onSystemClose;
    markSheetClosed();
    onSystemClose?.(
      mapLibraryError(nfcLibrary, error ?? new NfcError.UserCancel()),
    );
  });

  /** Stores the poll on the sheet. It resolves to its duration in milliseconds. */
  function trackPoll(requestPromise) {
    const polledSheet = sheet;
    const startTime = performance.now();
    polledSheet.pendingPoll = requestPromise.then(() => {
      const now = performance.now();
      polledSheet.pendingPoll = null;
      polledSheet.closingTime = Math.min(
        polledSheet.closingTime,
        now + CONNECTION_LIMIT_MS,
      );
      return now - startTime;
    });
    return polledSheet.pendingPoll;
  }

  function openSheet(onSystemClose) {
    sheet = {closingTime: performance.now() + SHEET_LIMIT_MS, onSystemClose};
    // On iOS, Ndef matches a tag of any family, formatted or not.
    return trackPoll(manager.requestTechnology([NfcTech.Ndef], {alertMessage}));
  }

  /** The library rejects a second poll, so one that is still pending is reused. */
  function restartPolling() {
    return (
      sheet.pendingPoll ?? trackPoll(manager.restartTechnologyRequestIOS())
    );
  }

  async function waitForSheetGap(contact) {
    const remainingMs = closedTime + SHEET_GAP_MS - performance.now();
    if (remainingMs > 0) {
      contact.setStep(NFC_STEP.STARTING);
      await waitMs(remainingMs);
    }
  }

  async function invalidateSheet(sheetResult) {
    if (sheetResult?.isFailure) {
      await manager.invalidateSessionWithErrorIOS(sheetResult.message);
      return;
    }
    if (sheetResult) {
      await manager.setAlertMessageIOS(sheetResult.message);
    }
    await manager.cancelTechnologyRequest();
  }

  async function release(sheetResult) {
    if (sheet) {
      markSheetClosed();
      // It rejects when the system has just closed the sheet.
      const invalidation = invalidateSheet(sheetResult).catch(ignoreError);
      await raceTimeout(invalidation, RELEASE_TIMEOUT_MS);
      markSheetClosed();
    }
  }

  /** Returns how much longer the open sheet accepts a tag. */
  function getRemainingMs({isSingleRead}) {
    const reserveMs = isSingleRead ? 0 : WRITE_RESERVE_MS;
    return sheet.closingTime - reserveMs - performance.now();
  }

  /** Resolves to the poll's duration, or to undefined when no time remains. */
  async function pollForTag(contact, options) {
    if (!sheet) {
      await waitForSheetGap(contact);
    }
    contact.setStep(NFC_STEP.WAITING);
    const poll = sheet ? restartPolling() : openSheet(options.onSystemClose);
    const timeoutMs = getRemainingMs(options);
    return contact.callLibrary(() => raceTimeout(poll, timeoutMs));
  }

  /** @returns {Promise<import('./tagHandle').TagLink>} */
  async function findTag(contact, options) {
    const {isSeries, skippedUid} = options;
    for (;;) {
      contact.assertActive();
      if (sheet && getRemainingMs(options) <= 0) {
        if (!isSeries) {
          throw createError(
            'timeout',
            'no tag before the deadline of the sheet',
          );
        }
        // iOS closes its sheet with a tick, which must not confirm the next tag.
        contact.setStep(NFC_STEP.STARTING);
        await release();
      }
      const pollDurationMs = await pollForTag(contact, options);
      if (pollDurationMs !== undefined) {
        const tagInfo = await getIosTagInfo(nfcLibrary, contact);
        const isUnmoved = pollDurationMs < UNMOVED_TAG_POLL_MS;
        if (tagInfo.uid !== skippedUid || !isUnmoved) {
          return createIosLink({nfcLibrary, contact, tagInfo, restartPolling});
        }
        await waitMs(POLL_INTERVAL_MS);
      }
    }
  }

  function showMessage(message) {
    alertMessage = message;
    if (sheet) {
      manager.setAlertMessageIOS(message).catch(ignoreError);
    }
  }

  return {findTag, showMessage, release};
}
