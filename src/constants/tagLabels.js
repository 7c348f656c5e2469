import {MAX_NAME_LENGTH} from '../storage';
import {formatHex, parseHex} from '../utils/bytes';
import {getRecordTitle} from './recordKinds';

export const TAG_TYPE_LABELS = {
  ntag213: 'NTAG213',
  ntag215: 'NTAG215',
  ntag216: 'NTAG216',
  ultralight: 'Ultralight',
  mifareClassic: 'MIFARE Classic',
  iso15693: 'ISO 15693',
  iso7816: 'ISO 7816',
  unknown: '未知型号',
};

export const PASSWORD_SCOPE_LABELS = {
  wholeTag: '读写需密码',
  writesOnly: '写入需密码',
};

export function formatUid(uid) {
  return formatHex(parseHex(uid), ':');
}

export function getDefaultTagName({records}) {
  const record = records.find(({kind}) => kind !== 'unknown') ?? records[0];
  return record ? getRecordTitle(record, MAX_NAME_LENGTH) : '空白标签';
}

/** Returns a name that tells one tag of a batch from the others, even when cut short. */
export function getBatchTagName(records, value) {
  return `${value} · ${getDefaultTagName({records})}`;
}
