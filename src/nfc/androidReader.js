import {parseHex} from '../utils/bytes';
import {createError, ignoreError} from '../utils/errors';
import {assertSameTag} from './session';
import {EMPTY_RECORD_BYTES} from './tagState';
import {waitForReconnection} from './timing';

const TYPE2_SAK = 0;
const TAG_TYPES = [
  ['MifareClassic', 'mifareClassic'],
  ['IsoDep', 'iso7816'],
  ['NfcV', 'iso15693'],
];

/** Sends every tag to this app, without a sound, while it is in front. */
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

function hasTechnology(tagInfo, technology) {
  return tagInfo.techTypes.includes(`android.nfc.tech.${technology}`);
}

function describeTag(tagInfo) {
  const [, tagType = 'unknown'] =
    TAG_TYPES.find(([technology]) => hasTechnology(tagInfo, technology)) ?? [];
  return {
    uid: tagInfo.id || null,
    tagType,
    isType2: tagInfo.sak === TYPE2_SAK && tagInfo.type !== 'NFC Forum Type 1',
    isFormattable: hasTechnology(tagInfo, 'NdefFormatable'),
    isLockable: tagInfo.canMakeReadOnly === true,
    isBlank: !tagInfo.ndefMessage,
  };
}

/** Returns the Android side of one NFC session. */
export function createAndroidReader({nfcLibrary, session}) {
  const {default: manager, NdefStatus, NfcTech} = nfcLibrary;
  const {callLibrary} = session;
  const technologies = [NfcTech.NfcA, NfcTech.Ndef, NfcTech.NdefFormatable];
  let tagInfo = null;
  let connectedTechnology = null;
  let isRequestPending = false;
  let isMadeReadOnly = false;

  async function requestTag() {
    isRequestPending = true;
    try {
      connectedTechnology = await callLibrary(() =>
        manager.requestTechnology(technologies),
      );
    } finally {
      isRequestPending = false;
    }
    tagInfo = await callLibrary(() => manager.getTag());
  }

  async function connect(technology) {
    connectedTechnology = null;
    // Rejects when an earlier failed connect left nothing to close.
    await callLibrary(() => manager.close()).catch(ignoreError);
    await callLibrary(() => manager.connect([technology]));
    // The library connects to the tag discovered last, which may be another.
    assertSameTag(
      session,
      (await callLibrary(() => manager.getTag())).id || null,
    );
    connectedTechnology = technology;
  }

  async function callTechnology(technology, libraryCall) {
    if (connectedTechnology !== technology) {
      await connect(technology);
    }
    return callLibrary(libraryCall);
  }

  /** A tag's technologies are fixed at discovery, so polling starts again. */
  async function rediscoverTag() {
    await callLibrary(() => manager.cancelTechnologyRequest());
    await callLibrary(() =>
      Promise.all([
        manager.unregisterTagEvent(),
        registerReaderMode(nfcLibrary),
      ]),
    );
    await waitForReconnection(requestTag());
    assertSameTag(session, tagInfo.id || null);
  }

  return {
    async findTag() {
      await requestTag();
      return describeTag(tagInfo);
    },

    // The app draws its own sheet.
    showStep() {},

    transceive: bytes =>
      callTechnology(NfcTech.NfcA, () =>
        manager.nfcAHandler.transceive(Array.from(bytes)),
      ),

    reconnect: () => connect(NfcTech.NfcA),

    /** Resolves to `{capacity, isWritable}` as discovered, or null without NDEF. */
    async getNdefStatus() {
      if (!hasTechnology(tagInfo, NfcTech.Ndef)) {
        return null;
      }
      const {status, capacity} = await callTechnology(NfcTech.Ndef, () =>
        manager.ndefHandler.getNdefStatus(),
      );
      if (status === NdefStatus.NotSupported) {
        // The library gives this status for every error.
        throw createError('lost', `no NDEF status for uid=${session.uid}`);
      }
      const isWritable = status === NdefStatus.ReadWrite && !isMadeReadOnly;
      return {capacity, isWritable};
    },

    /** Resolves to the records on the tag now, or to null if damaged. */
    async readRecords() {
      try {
        const {ndefMessage} = await callTechnology(NfcTech.Ndef, () =>
          manager.ndefHandler.getNdefMessage(),
        );
        return ndefMessage.map(record => ({
          ...record,
          id: parseHex(record.id),
        }));
      } catch (error) {
        if (error.cause?.message?.includes('FormatException')) {
          return null;
        }
        throw error;
      }
    },

    writeMessage: bytes =>
      callTechnology(NfcTech.Ndef, () =>
        manager.ndefHandler.writeNdefMessage(Array.from(bytes)),
      ),

    async makeReadOnly() {
      isMadeReadOnly = await callTechnology(NfcTech.Ndef, () =>
        manager.ndefHandler.makeReadOnly(),
      );
    },

    async formatTag() {
      await callTechnology(NfcTech.NdefFormatable, () =>
        manager.ndefFormatableHandlerAndroid.formatNdef(
          Array.from(EMPTY_RECORD_BYTES),
        ),
      );
      if (!describeTag(tagInfo).isType2) {
        await rediscoverTag();
      }
    },

    async release() {
      // The library makes another native call before it places a request, so a
      // cancel can overtake the request and has to be repeated.
      do {
        await manager.cancelTechnologyRequest();
      } while (isRequestPending);
    },
  };
}
