import {createError} from '../utils/errors';

const TAG_TYPES = {IsoDep: 'iso7816', iso15693: 'iso15693'};
const READ_ATTEMPT_COUNT = 2;

/** Resolves to `{uid, tech}` of the connected tag. */
export async function getIosTagInfo({default: manager}, contact) {
  const {id, tech} = await contact.callLibrary(() =>
    manager.getTag({readNdef: false}),
  );
  if (!tech) {
    throw createError('lost', 'tag disconnected before getTag');
  }
  return {uid: id || null, tech};
}

/** @returns {import('./tagHandle').TagLink} The Core NFC calls on the connected tag. */
export function createIosLink({nfcLibrary, contact, tagInfo, restartPolling}) {
  const {default: manager, NdefStatus, NfcError, NfcTech} = nfcLibrary;
  const {callLibrary, sendWrite} = contact;

  async function getNdefStatus() {
    const {status, capacity} = await callLibrary(() =>
      manager.ndefHandler.getNdefStatus(),
    );
    return status === NdefStatus.NotSupported
      ? null
      : {capacity, isWritable: status === NdefStatus.ReadWrite};
  }

  /** Damage has no error of its own: the read fails twice while the tag still responds. */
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
    uid: tagInfo.uid,
    tagType: TAG_TYPES[tagInfo.tech] ?? 'unknown',
    isType2: tagInfo.tech === NfcTech.MifareIOS,
    isBlank: false,
    isLockable: true,
    canFormat: async () => false,

    transceive: bytes =>
      contact.sendCommand(bytes, () =>
        manager.nfcAHandler.transceive(Array.from(bytes)),
      ),

    reconnect: () =>
      contact.reselectTag(async () => {
        await callLibrary(restartPolling);
        return (await getIosTagInfo(nfcLibrary, contact)).uid;
      }),

    getNdefStatus,
    readRecords,
    writeMessage: bytes =>
      sendWrite(() => manager.ndefHandler.writeNdefMessage(Array.from(bytes))),
    makeReadOnly: () => sendWrite(() => manager.ndefHandler.makeReadOnly()),
  };
}
