import {formatHex} from '../../src/utils/bytes';
import {listRecords} from './listRecords';

const FAMILIES = {
  type2: {techs: ['NfcA', 'MifareUltralight'], sak: 0x00},
  iso7816: {techs: ['NfcA', 'IsoDep'], sak: 0x20},
  mifareClassic: {techs: ['NfcA', 'MifareClassic'], sak: 0x08},
  iso15693: {techs: ['NfcV']},
};

/** Returns the records of `simulatedTag` with hexadecimal IDs, or null if damaged. */
export function listAndroidRecords(simulatedTag) {
  const records = listRecords(simulatedTag);
  return (
    records && records.map(record => ({...record, id: formatHex(record.id)}))
  );
}

/** Returns what Android records about `simulatedTag` at discovery, and never updates. */
export function createTagInfo(simulatedTag) {
  const {techs, sak} = FAMILIES[simulatedTag.family];
  const records = simulatedTag.hasNdef()
    ? listAndroidRecords(simulatedTag)
    : null;
  return {
    id: simulatedTag.uid ?? '',
    sak,
    techTypes: [
      ...techs,
      ...(simulatedTag.hasNdef() ? ['Ndef'] : []),
      ...(simulatedTag.isFormattable() ? ['NdefFormatable'] : []),
    ].map(tech => `android.nfc.tech.${tech}`),
    ...(simulatedTag.hasNdef() && {
      maxSize: simulatedTag.getCapacity(),
      isWritable: !simulatedTag.isReadOnly(),
      canMakeReadOnly: simulatedTag.family !== 'mifareClassic',
    }),
    ...(records?.length > 0 && {ndefMessage: records}),
  };
}
