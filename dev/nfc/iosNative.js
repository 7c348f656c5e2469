import {listRecords} from './listRecords';
import {waitForDelay} from './scheduleCallback';

// Core NFC does not detect MIFARE Classic.
const TECHS = {type2: 'mifare', iso7816: 'IsoDep', iso15693: 'iso15693'};
const CONNECTION_LOST = 'NFCError:100';
const USER_CANCEL = 'NFCError:200';
const SESSION_TIMEOUT = 'NFCError:201';
const TERMINATED_UNEXPECTEDLY = 'NFCError:202';
const READER_FAULTS = {
  terminated: TERMINATED_UNEXPECTEDLY,
  busy: 'NFCError:203',
};
const SESSION_LIMIT_MS = 60000;
const CONNECTION_LIMIT_MS = 20000;
// A session that begins sooner than this after the last one never calls back.
const MIN_SESSION_GAP_MS = 1900;
const MAX_DISMISSAL_MS = 1000;

/** Imitates the library's Swift module. A failure rejects with a string. */
export function createIosNative({device, field, emitEvent}) {
  // {message, timers, request, simulatedTag, hasConnected, isClosing, isHung}
  let session = null;
  let closedTime = -Infinity;

  function publishSheet(status) {
    device.updateSettings({
      systemSheet: status && {message: session.message, status},
    });
  }

  async function closeSession(error, status) {
    const closingSession = session;
    session.isClosing = true;
    session.timers.forEach(clearTimeout);
    field.setPolling(null);
    if (session.isHung) {
      await new Promise(() => {});
    }
    if (status) {
      publishSheet(status);
    }
    const {tagDelayMs} = device.settings;
    await waitForDelay(status ? Math.min(tagDelayMs, MAX_DISMISSAL_MS) : 0);
    if (session !== closingSession) {
      return;
    }
    const {request} = session;
    session = null;
    closedTime = performance.now();
    publishSheet(null);
    request?.reject(error);
    emitEvent('NfcManagerSessionClosed', {error});
  }

  function limitSession(durationMs, error) {
    session.timers.push(setTimeout(() => closeSession(error), durationMs));
  }

  function connectTag(simulatedTag) {
    const request = session?.request;
    if (request && !session.isClosing && simulatedTag.family in TECHS) {
      if (!session.hasConnected) {
        limitSession(CONNECTION_LIMIT_MS, TERMINATED_UNEXPECTEDLY);
      }
      Object.assign(session, {simulatedTag, request: null, hasConnected: true});
      field.setPolling(null);
      simulatedTag.activate();
      request.resolve('Ndef');
    }
  }
  field.watchArrivals(connectTag);

  /** Finds a tag that is already in the field at once. */
  function pollForTag() {
    return new Promise((resolve, reject) => {
      Object.assign(session, {simulatedTag: null, request: {resolve, reject}});
      field.setPolling(simulatedTag => simulatedTag.family in TECHS);
      if (field.getPresentTag()) {
        connectTag(field.getPresentTag());
      }
    });
  }

  function assertSession() {
    if (!session) {
      throw 'Not even registered';
    }
  }

  function assertNotClosing() {
    assertSession();
    if (session.isClosing) {
      throw 'Duplicated registration';
    }
  }

  async function sendCommand(execute, options) {
    assertSession();
    if (!session.simulatedTag || session.isClosing) {
      throw 'Not connected';
    }
    const result = await field.sendCommand(
      session.simulatedTag,
      execute,
      options,
    );
    if (!result) {
      throw CONNECTION_LOST;
    }
    return result.response;
  }

  function getNdefStatus(simulatedTag) {
    if (!simulatedTag.hasNdef()) {
      return {status: 1, capacity: 0};
    }
    return {
      status: simulatedTag.isReadOnly() ? 3 : 2,
      capacity: simulatedTag.getCapacity(),
    };
  }

  const methods = {
    isSupported: async () => device.settings.nfcState !== 'absent',

    async start() {
      if (device.settings.nfcState === 'absent') {
        throw 'Not support in this device';
      }
    },

    async requestTechnology(techs, {alertMessage}) {
      if (session) {
        throw 'Duplicated registration';
      }
      const {readerFault} = device.settings;
      const isHung =
        readerFault === 'hung' ||
        performance.now() - closedTime < MIN_SESSION_GAP_MS;
      session = {message: alertMessage, timers: [], isHung};
      if (isHung) {
        return new Promise(() => {});
      }
      if (readerFault in READER_FAULTS) {
        return new Promise((resolve, reject) => {
          session.request = {resolve, reject};
          closeSession(READER_FAULTS[readerFault]);
        });
      }
      limitSession(SESSION_LIMIT_MS, SESSION_TIMEOUT);
      device.recordEvent('systemSheet', {});
      publishSheet('active');
      return pollForTag();
    },

    async restartTechnologyRequest() {
      assertNotClosing();
      if (session.request) {
        throw 'Duplicated registration';
      }
      return pollForTag();
    },

    async getTag() {
      assertSession();
      const {simulatedTag} = session;
      return simulatedTag
        ? {tech: TECHS[simulatedTag.family], id: simulatedTag.uid ?? ''}
        : {};
    },

    async sendMifareCommand(bytes) {
      const response = await sendCommand(
        simulatedTag => simulatedTag.executeCommand(bytes),
        {isWrite: bytes[0] === 0xa2},
      );
      // A NAK looks like a lost tag.
      return response ?? Promise.reject(CONNECTION_LOST);
    },

    queryNdefStatus: () => sendCommand(getNdefStatus),

    async getNdefMessage() {
      const records = await sendCommand(listRecords);
      if (!records?.length) {
        throw records ? 'NFCError:403' : 'NFCError:102';
      }
      return {ndefMessage: records};
    },

    async writeNdefMessage(bytes) {
      if (session?.simulatedTag?.isReadOnly()) {
        throw 'NFCError:400';
      }
      await sendCommand(simulatedTag => simulatedTag.writeMessage(bytes), {
        isWrite: true,
      });
    },

    async makeReadOnly() {
      await sendCommand(simulatedTag => simulatedTag.makeReadOnly(), {
        isWrite: true,
      });
    },

    async setAlertMessage(message) {
      assertSession();
      if (!session.isClosing && !session.isHung) {
        session.message = message;
        publishSheet('active');
      }
    },

    async cancelTechnologyRequest() {
      assertNotClosing();
      await closeSession(USER_CANCEL, session.simulatedTag && 'success');
    },

    async invalidateSessionWithError(message) {
      assertNotClosing();
      session.message = message;
      await closeSession(USER_CANCEL, 'error');
    },
  };

  function cancelSystemSheet() {
    if (session && !session.isClosing) {
      closeSession(USER_CANCEL);
    }
  }

  /** Discards the module's state without a callback, as the end of the process does. */
  function resetModule() {
    session?.timers.forEach(clearTimeout);
    session = null;
    closedTime = -Infinity;
    field.setPolling(null);
    publishSheet(null);
  }

  return {methods, cancelSystemSheet, resetModule};
}
