import {parseHex} from '../utils/bytes';
import {createError, ignoreError} from '../utils/errors';
import {isFactoryBlank} from './mifareClassic';
import {EMPTY_RECORD_BYTES} from './tagState';

const TYPE2_SAK = 0;
const TAG_TYPES = [
  ['MifareClassic', 'mifareClassic'],
  ['IsoDep', 'iso7816'],
  ['NfcV', 'iso15693'],
];

/** @returns {import('./tagHandle').TagLink} The Android calls on the connected tag. */
export function createAndroidLink({
  nfcLibrary,
  contact,
  tagInfo: discoveredTagInfo,
  rediscoverTag,
  markTagInfoOutdated,
}) {
  const {default: manager, NdefStatus, NfcTech} = nfcLibrary;
  const {callLibrary, sendWrite} = contact;
  let tagInfo = discoveredTagInfo;
  let isMadeReadOnly = false;
  let formatCheck = null;

  const hasTechnology = technology =>
    tagInfo.techTypes.includes(`android.nfc.tech.${technology}`);
  // The library connects the first of these that the tag has.
  const getDefaultTechnology = () =>
    [NfcTech.NfcA, NfcTech.Ndef, NfcTech.NdefFormatable].find(hasTechnology);
  let connectedTechnology = getDefaultTechnology();

  function connect(technology) {
    return contact.reselectTag(async () => {
      await callLibrary(() => manager.close()).catch(ignoreError);
      await callLibrary(() => manager.connect([technology]));
      connectedTechnology = technology;
      // The library connects to the tag discovered last, which may be another.
      return (await callLibrary(() => manager.getTag())).id || null;
    });
  }

  async function selectTechnology(technology) {
    if (connectedTechnology !== technology) {
      await connect(technology);
    }
  }

  async function callTechnology(technology, libraryCall) {
    await selectTechnology(technology);
    return callLibrary(libraryCall);
  }

  async function writeWithSystem(technology, libraryCall) {
    await selectTechnology(technology);
    markTagInfoOutdated();
    return sendWrite(libraryCall);
  }

  /** Resolves to the status as it was at discovery. */
  async function getNdefStatus() {
    if (!hasTechnology(NfcTech.Ndef)) {
      return null;
    }
    const {status, capacity} = await callTechnology(NfcTech.Ndef, () =>
      manager.ndefHandler.getNdefStatus(),
    );
    if (status === NdefStatus.NotSupported) {
      // The library gives this status for every error.
      throw createError('lost', `no NDEF status for uid=${contact.uid}`);
    }
    const isWritable = status === NdefStatus.ReadWrite && !isMadeReadOnly;
    return {capacity, isWritable};
  }

  async function readRecords() {
    try {
      const {ndefMessage} = await callTechnology(NfcTech.Ndef, () =>
        manager.ndefHandler.getNdefMessage(),
      );
      if (ndefMessage.length === 0) {
        // A write can fail after a live read of a blank tag.
        markTagInfoOutdated();
      }
      return ndefMessage.map(record => ({...record, id: parseHex(record.id)}));
    } catch (error) {
      if (error.cause?.message?.includes('FormatException')) {
        return null;
      }
      throw error;
    }
  }

  /** Android calls every MIFARE Classic card formattable, a door card too. */
  async function checkFormattable() {
    if (!hasTechnology(NfcTech.NdefFormatable)) {
      return false;
    }
    return (
      !hasTechnology(NfcTech.MifareClassic) ||
      isFactoryBlank(libraryCall =>
        callTechnology(NfcTech.MifareClassic, () =>
          libraryCall(manager.mifareClassicHandlerAndroid),
        ),
      )
    );
  }

  const isType2 =
    tagInfo.sak === TYPE2_SAK && tagInfo.type !== 'NFC Forum Type 1';

  async function formatTag() {
    await writeWithSystem(NfcTech.NdefFormatable, () =>
      manager.ndefFormatableHandlerAndroid.formatNdef(
        Array.from(EMPTY_RECORD_BYTES),
      ),
    );
    if (isType2) {
      return;
    }
    // Android offers NDEF calls only on a tag that was formatted at discovery.
    await contact.reselectTag(async () => {
      tagInfo = await rediscoverTag();
      connectedTechnology = getDefaultTechnology();
      return tagInfo.id || null;
    });
  }

  const [, tagType = 'unknown'] =
    TAG_TYPES.find(([technology]) => hasTechnology(technology)) ?? [];

  return {
    uid: tagInfo.id || null,
    tagType,
    isType2,
    isBlank: !tagInfo.ndefMessage,
    isLockable: tagInfo.canMakeReadOnly === true,
    canFormat: () => (formatCheck ??= checkFormattable()),
    formatTag,

    async transceive(bytes) {
      await selectTechnology(NfcTech.NfcA);
      return contact.sendCommand(bytes, () =>
        manager.nfcAHandler.transceive(Array.from(bytes)),
      );
    },
    reconnect: () => connect(NfcTech.NfcA),

    getNdefStatus,
    readRecords,
    writeMessage: bytes =>
      writeWithSystem(NfcTech.Ndef, () =>
        manager.ndefHandler.writeNdefMessage(Array.from(bytes)),
      ),
    async makeReadOnly() {
      isMadeReadOnly = await writeWithSystem(NfcTech.Ndef, () =>
        manager.ndefHandler.makeReadOnly(),
      );
    },
  };
}
