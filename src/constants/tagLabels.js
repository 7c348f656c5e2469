import {getDefaultTagName} from '../storage';
import {formatHex, parseHex} from '../utils/bytes';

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

/** Returns the name of the chip variant of a snapshot, else that of its type. */
export function getChipLabel({chipName, tagType}) {
  return chipName ?? TAG_TYPE_LABELS[tagType];
}

/** Returns a name that tells one tag of a batch from the others, even when cut short. */
export function getBatchTagName(records, value) {
  return `${value} · ${getDefaultTagName(records)}`;
}
