import {listRecords, scheduleCallback} from './field';

const TECHS = {type2: 'mifare', iso7816: 'IsoDep', iso15693: 'iso15693'};
const CONNECTION_LOST = 'NFCError:100';
const USER_CANCEL = 'NFCError:200';

/** Imitates the library's Swift module. A failure rejects with a string. */
export function createIosNative({device, field, emitEvent}) {
  // {message, request, tag, isClosing, cancelPolling}, while the sheet is up.
  let session = null;

  function publishSheet(status) {
    device.updateSettings({
      systemSheet: status && {message: session.message, status},
    });
  }

  async function closeSession(status) {
    session.isClosing = true;
    session.cancelPolling();
    if (status) {
      publishSheet(status);
      await new Promise(resolve =>
        scheduleCallback(device.settings.tagDelayMs, resolve),
      );
    }
    const {request} = session;
    session = null;
    publishSheet(null);
    request?.reject(USER_CANCEL);
    emitEvent('NfcManagerSessionClosed', {error: USER_CANCEL});
  }

  function assertSession(isClosingAllowed = true) {
    if (!session) {
      throw 'Not even registered';
    }
    if (session.isClosing && !isClosingAllowed) {
      throw 'Duplicated registration';
    }
  }

  async function sendCommand(execute, options) {
    assertSession();
    if (!session.tag || session.isClosing) {
      throw 'Not connected';
    }
    const result = await field.sendCommand(execute, options);
    if (!result) {
      throw CONNECTION_LOST;
    }
    return result.response;
  }

  function getNdefStatus(tag) {
    if (!tag.hasNdef()) {
      return {status: 1, capacity: 0};
    }
    return {status: tag.isReadOnly() ? 3 : 2, capacity: tag.getCapacity()};
  }

  const methods = {
    isSupported: async () => device.settings.nfcState !== 'absent',

    async start() {
      if (device.settings.nfcState === 'absent') {
        throw 'Not support in this device';
      }
    },

    async requestTechnology([tech], {alertMessage}) {
      if (session) {
        throw 'Duplicated registration';
      }
      return new Promise((resolve, reject) => {
        session = {message: alertMessage, request: {reject}};
        // Core NFC does not detect MIFARE Classic.
        session.cancelPolling = field.waitForTag(
          tag => tag.family in TECHS,
          tag => {
            if (session && !session.isClosing) {
              Object.assign(session, {tag, request: null});
              resolve(tech);
            }
          },
        );
        publishSheet('active');
      });
    },

    async restartTechnologyRequest() {
      assertSession(false);
      if (field.getContact().isPresent) {
        session.tag.activate();
        return 'Ndef';
      }
      session.tag = null;
      // A phone polls on without end. Without delays the wait is skipped too.
      if (device.settings.tagDelayMs === 0) {
        throw CONNECTION_LOST;
      }
      return new Promise((_, reject) => {
        session.request = {reject};
      });
    },

    async getTag() {
      assertSession();
      const {tag} = session;
      return tag ? {tech: TECHS[tag.family], id: tag.uid ?? ''} : {};
    },

    async sendMifareCommand(bytes) {
      const response = await sendCommand(tag => tag.executeCommand(bytes), {
        isWrite: bytes[0] === 0xa2,
      });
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
      if (session?.tag?.isReadOnly()) {
        throw 'NFCError:400';
      }
      await sendCommand(tag => tag.writeMessage(bytes), {isWrite: true});
    },

    async makeReadOnly() {
      await sendCommand(tag => tag.makeReadOnly(), {isWrite: true});
    },

    async setAlertMessage(message) {
      assertSession();
      if (!session.isClosing) {
        session.message = message;
        publishSheet('active');
      }
    },

    async cancelTechnologyRequest() {
      assertSession(false);
      await closeSession(session.tag ? 'success' : null);
    },

    async invalidateSessionWithError(message) {
      assertSession(false);
      session.message = message;
      await closeSession('error');
    },
  };

  function cancelSystemSheet() {
    if (session && !session.isClosing) {
      closeSession(null);
    }
  }

  return {methods, cancelSystemSheet};
}
