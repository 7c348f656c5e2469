import {getKnownScope} from '../nfc/inspection';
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

/** The wording and look of each InspectionResult, and of a report's unknown tag. */
export const INSPECTION_LABELS = {
  intact: {label: '正常', icon: 'check', tone: 'success'},
  changed: {label: '内容被改', icon: 'alert-outline', tone: 'error'},
  unprotected: {label: '保护被移除', icon: 'shield-off-outline', tone: 'error'},
  restricted: {label: '多了保护', icon: 'lock-alert-outline', tone: 'error'},
  unreadable: {label: '读不出', icon: 'file-alert-outline', tone: 'error'},
  unfinished: {label: '操作没做完', icon: 'progress-alert', tone: 'warning'},
  missing: {label: '没扫到', icon: 'help', tone: 'warning'},
  unknown: {label: '陌生标签', icon: 'tag-off-outline', tone: 'warning'},
};

/** Returns StatusChip props for the lock of a snapshot, or null without one. */
export function getLockChip({writable, locked}) {
  const label = locked ? '已锁定' : '部分锁定';
  return writable ? null : {label, icon: 'lock-outline', tone: 'warning'};
}

/** Returns StatusChip props for the password of a snapshot, or null without one. */
export function getPasswordChip(snapshot) {
  const label = PASSWORD_SCOPE_LABELS[getKnownScope(snapshot)];
  return label ? {label, icon: 'key-outline', tone: 'primary'} : null;
}

/** Returns StatusChip props for each protection that a snapshot has. */
export function getProtectionChips(snapshot) {
  return [getLockChip(snapshot), getPasswordChip(snapshot)].filter(Boolean);
}

export function formatUid(uid) {
  return formatHex(parseHex(uid), ':');
}

/** Returns the name of the chip variant of a snapshot, else that of its type. */
export function getChipLabel({chipName, tagType}) {
  return chipName ?? TAG_TYPE_LABELS[tagType];
}
