import {formatHex} from '../../src/utils/bytes';
import {listRecords} from './field';

const FAMILIES = {
  type2: {techs: ['NfcA', 'MifareUltralight'], sak: 0x00},
  iso7816: {techs: ['NfcA', 'IsoDep'], sak: 0x20},
  mifareClassic: {techs: ['NfcA', 'MifareClassic'], sak: 0x08},
  iso15693: {techs: ['NfcV']},
};

/** Returns the records of `tag` with hexadecimal IDs, or null if damaged. */
export function listAndroidRecords(tag) {
  const records = listRecords(tag);
  return (
    records && records.map(record => ({...record, id: formatHex(record.id)}))
  );
}

/** Returns what Android records about `tag` at discovery, and never updates. */
export function createTagInfo(tag) {
  const {techs, sak} = FAMILIES[tag.family];
  const records = tag.hasNdef() ? listAndroidRecords(tag) : null;
  return {
    id: tag.uid ?? '',
    sak,
    techTypes: [
      ...techs,
      ...(tag.hasNdef() ? ['Ndef'] : []),
      ...(tag.isFormattable() ? ['NdefFormatable'] : []),
    ].map(tech => `android.nfc.tech.${tech}`),
    ...(tag.hasNdef() && {
      maxSize: tag.getCapacity(),
      isWritable: !tag.isReadOnly(),
      canMakeReadOnly: tag.family !== 'mifareClassic',
    }),
    ...(records?.length > 0 && {ndefMessage: records}),
  };
}
