import {createTagInfo, listAndroidRecords} from './androidTagInfo';

const NO_REQUEST = 'no tech request available';
const UNSUPPORTED_API = 'unsupported tag api';
const MULTIPLE_REQUESTS = 'You can only issue one request at a time';
const TAG_LOST = 'android.nfc.TagLostException: Tag was lost.';
const NAK = [0x00];

/** Imitates the library's Java module. A failure rejects with a string. */
export function createAndroidNative({device, field, emitEvent}) {
  let registration = null;
  // {tech, cancel}, from requestTechnology or connect until it is closed.
  let request = null;
  let tagInfo = null;
  let isRediscoveryDue = false;
  let hasReadBlankTag = false;
  let {nfcState} = device.settings;

  device.subscribe(() => {
    if (device.settings.nfcState !== nfcState) {
      nfcState = device.settings.nfcState;
      emitEvent('NfcManagerStateChanged', {
        state: nfcState === 'on' ? 'on' : 'off',
      });
    }
  });

  function connectTech(techs) {
    const {tag, isPresent} = field.getContact();
    tag.activate();
    hasReadBlankTag = false;
    const isListed = tech =>
      tagInfo.techTypes.includes(`android.nfc.tech.${tech}`);
    return (isPresent && techs.find(isListed)) || null;
  }

  function assertRequest() {
    if (!request) {
      throw NO_REQUEST;
    }
  }

  function closeRequest() {
    request?.cancel?.();
    request = null;
  }

  async function sendCommand(
    tech,
    execute,
    {isWrite, lostMessage = TAG_LOST} = {},
  ) {
    assertRequest();
    if (request.tech !== tech) {
      throw UNSUPPORTED_API;
    }
    const result = await field.sendCommand(execute, {isWrite});
    if (!result) {
      throw lostMessage;
    }
    return result.response;
  }

  const methods = {
    isSupported: async () => nfcState !== 'absent',
    isEnabled: async () => nfcState === 'on',
    hasTagEventRegistration: async () => registration !== null,

    async start() {
      if (nfcState === 'absent') {
        throw 'no nfc support';
      }
    },

    async goToNfcSetting() {
      device.recordEvent('nfcSettings', {});
      return true;
    },

    async registerTagEvent(options) {
      registration = options;
    },

    async unregisterTagEvent() {
      registration = null;
      // Polling starts anew, and finds the tag that is still in the field.
      isRediscoveryDue = true;
    },

    async requestTechnology(techs) {
      if (!registration || request) {
        throw request ? MULTIPLE_REQUESTS : 'you should requestTagEvent first';
      }
      return new Promise((resolve, reject) => {
        const pendingRequest = {cancel: () => reject('cancelled')};
        const handleTag = tag => {
          tagInfo = createTagInfo(tag);
          pendingRequest.tech = connectTech(techs);
          resolve(pendingRequest.tech);
        };
        request = pendingRequest;
        if (isRediscoveryDue) {
          isRediscoveryDue = false;
          handleTag(field.getContact().tag);
          return;
        }
        // Reader mode with no flag selects no tag.
        const stopPolling = field.waitForTag(
          () => registration?.readerModeFlags > 0,
          handleTag,
        );
        pendingRequest.cancel = () => {
          stopPolling();
          reject('cancelled');
        };
      });
    },

    cancelTechnologyRequest: async () => closeRequest(),

    async close() {
      assertRequest();
      closeRequest();
    },

    async connect(techs) {
      if (request) {
        throw MULTIPLE_REQUESTS;
      }
      const tech = connectTech(techs);
      if (!tech) {
        throw UNSUPPORTED_API;
      }
      request = {tech};
    },

    async getTag() {
      assertRequest();
      return tagInfo;
    },

    async transceive(bytes) {
      const response = await sendCommand(
        'NfcA',
        tag => tag.executeCommand(bytes),
        {
          isWrite: bytes[0] === 0xa2,
          lostMessage: 'transceive fail',
        },
      );
      return response ?? NAK;
    },

    async queryNdefStatus() {
      assertRequest();
      return {maxSize: tagInfo.maxSize, isWritable: tagInfo.isWritable};
    },

    async getNdefMessage() {
      const records = await sendCommand('Ndef', listAndroidRecords);
      if (!records) {
        throw 'android.nfc.FormatException';
      }
      hasReadBlankTag = records.length === 0;
      return {...tagInfo, ndefMessage: records};
    },

    async writeNdefMessage(bytes) {
      if (hasReadBlankTag || field.getContact().tag.isReadOnly()) {
        throw 'java.io.IOException: Tag is not ndef';
      }
      await sendCommand('Ndef', tag => tag.writeMessage(bytes), {
        isWrite: true,
      });
    },

    makeReadOnly: () =>
      sendCommand('Ndef', tag => tag.makeReadOnly(), {isWrite: true}),

    async formatNdef(bytes) {
      await sendCommand('NdefFormatable', tag => tag.format(bytes), {
        isWrite: true,
      });
    },
  };

  return {methods};
}
