import {createTagInfo, listAndroidRecords} from './androidTagInfo';

const NO_REQUEST = 'no tech request available';
const UNSUPPORTED_API = 'unsupported tag api';
const MULTIPLE_REQUESTS = 'You can only issue one request at a time';
const TAG_LOST = 'android.nfc.TagLostException: Tag was lost.';
const NAK = [0x00];
const REDISCOVERY_DELAY_MS = 100;

/** Imitates the library's Java module. A failure rejects with a string. */
export function createAndroidNative({device, field, emitEvent}) {
  let registration = null;
  // {techs, tech}, from requestTechnology or connect until it is closed. While
  // it waits for a discovery it is {techs, resolve, reject}.
  let request = null;
  // The tag discovered last, and what the system recorded about it then.
  let discoveredTag = null;
  let tagInfo = null;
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

  // Reader mode with no flag selects no tag.
  const isReaderModeOn = () => registration?.readerModeFlags > 0;

  function connectTech(techs) {
    if (!discoveredTag || discoveredTag !== field.getPresentTag()) {
      return null;
    }
    discoveredTag.activate();
    hasReadBlankTag = false;
    const isListed = tech =>
      tagInfo.techTypes.includes(`android.nfc.tech.${tech}`);
    return techs.find(isListed) ?? null;
  }

  /** Only a discovery resolves a request: a tag that is already there does not. */
  function discoverTag(simulatedTag) {
    if (!isReaderModeOn()) {
      return;
    }
    discoveredTag = simulatedTag;
    tagInfo = createTagInfo(simulatedTag);
    // A request that failed to connect takes the next tag, without a callback.
    if (request && !request.tech) {
      const {techs, resolve} = request;
      field.setPolling(null);
      request = {techs, tech: connectTech(techs)};
      resolve?.(request.tech);
    }
  }
  field.watchArrivals(discoverTag);

  function assertRequest() {
    if (!request) {
      throw NO_REQUEST;
    }
  }

  function closeRequest() {
    field.setPolling(null);
    request?.reject?.('cancelled');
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
    const result = await field.sendCommand(discoveredTag, execute, {isWrite});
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
      const isPollingRestarted = registration === null;
      registration = options;
      // New polling discovers a tag that is still in the field, a moment later.
      if (isPollingRestarted && field.getPresentTag()) {
        setTimeout(() => {
          if (field.getPresentTag()) {
            discoverTag(field.getPresentTag());
          }
        }, REDISCOVERY_DELAY_MS);
      }
    },

    async unregisterTagEvent() {
      registration = null;
    },

    async requestTechnology(techs) {
      if (!registration || request) {
        throw request ? MULTIPLE_REQUESTS : 'you should requestTagEvent first';
      }
      return new Promise((resolve, reject) => {
        request = {techs, resolve, reject};
        field.setPolling(isReaderModeOn);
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
        throw discoveredTag ? UNSUPPORTED_API : 'no reference available';
      }
      request = {techs, tech};
    },

    async getTag() {
      assertRequest();
      return tagInfo;
    },

    async transceive(bytes) {
      const response = await sendCommand(
        'NfcA',
        simulatedTag => simulatedTag.executeCommand(bytes),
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
      if (hasReadBlankTag || discoveredTag.isReadOnly()) {
        throw 'java.io.IOException: Tag is not ndef';
      }
      await sendCommand(
        'Ndef',
        simulatedTag => simulatedTag.writeMessage(bytes),
        {
          isWrite: true,
        },
      );
    },

    makeReadOnly: () =>
      sendCommand('Ndef', simulatedTag => simulatedTag.makeReadOnly(), {
        isWrite: true,
      }),

    async formatNdef(bytes) {
      await sendCommand(
        'NdefFormatable',
        simulatedTag => simulatedTag.format(bytes),
        {
          isWrite: true,
        },
      );
    },

    async mifareClassicGetSectorCount() {
      assertRequest();
      return discoveredTag.sectorCount;
    },

    async mifareClassicAuthenticateA(sectorIndex, key) {
      const isAccepted = await sendCommand(
        'MifareClassic',
        simulatedTag => simulatedTag.authenticateSector(sectorIndex, key),
        {lostMessage: 'mifareClassicAuthenticate fail: TAG_LOST'},
      );
      return (
        isAccepted ||
        Promise.reject('mifareClassicAuthenticate fail: AUTH_FAIL')
      );
    },

    async mifareClassicReadSector(sectorIndex) {
      const bytes = await sendCommand(
        'MifareClassic',
        simulatedTag => simulatedTag.readSector(sectorIndex),
        {lostMessage: 'mifareClassicReadSector fail: TAG_LOST'},
      );
      return (
        bytes ??
        Promise.reject('mifareClassicReadSector fail: java.io.IOException')
      );
    },
  };

  return {methods};
}
