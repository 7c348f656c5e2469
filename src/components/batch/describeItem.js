import {MODE_LABELS} from '../../batch/messages';
import {ITEM_STATUS, getItemName} from '../../batch/model';
import {
  RECORD_KINDS,
  getMainRecord,
  getRecordSummary,
} from '../../constants/recordKinds';
import {formatUid} from '../../constants/tagLabels';

const PROBLEM_LABELS = {
  capacity: '标签装不下',
  readOnly: '标签是只读的',
  incompatible: '标签不兼容',
  configLocked: '标签的设置已被冻结',
  answerRequired: '内容被改过',
  passwordRequired: '需要密码',
  authFailed: '密码没有通过',
};

const UNREADABLE_LABELS = {
  protected: '有密码，读不出内容',
  damaged: '内容已损坏',
};

/** Returns the content of `records` on one line. */
export function summarizeRecords(records) {
  return records.length > 0 ? records.map(getRecordSummary).join('；') : '空白';
}

function describeChange({snapshot}) {
  if (!snapshot) {
    return '内容被改过';
  }
  const record = getMainRecord(snapshot.records);
  return record
    ? `内容被改成了另一个${RECORD_KINDS[record.kind].label}`
    : '内容被清空了';
}

function describeUnreadable({tagProblem}) {
  return UNREADABLE_LABELS[tagProblem] ?? '读不出内容';
}

/** The icon, colour and caption of each inspection result other than `intact`. */
const FINDINGS = {
  changed: {
    icon: 'file-alert-outline',
    color: 'error',
    describe: describeChange,
  },
  unprotected: {
    icon: 'shield-off-outline',
    color: 'error',
    describe: () => '内容正常，但保护被移除了',
  },
  restricted: {
    icon: 'lock-alert-outline',
    color: 'error',
    describe: ({snapshot}) =>
      snapshot?.writable === false
        ? '内容正常，但被锁定了'
        : '内容正常，但多了密码保护',
  },
  unreadable: {
    icon: 'eye-off-outline',
    color: 'error',
    describe: describeUnreadable,
  },
  unfinished: {
    icon: 'progress-alert',
    color: 'warning',
    describe: () => '上次的操作没做完',
  },
  missing: {
    icon: 'help',
    color: 'warning',
    describe: () => '没扫到，可以换一张新贴纸',
  },
  unknown: {
    icon: 'tag-off-outline',
    color: 'slate',
    describe: item =>
      item.tagProblem
        ? describeUnreadable(item)
        : summarizeRecords(item.snapshot.records),
  },
};

/** Returns the ListRow props of an item whose `result` is one of FINDINGS. */
export function describeFinding(item) {
  const {icon, color, describe} = FINDINGS[item.result];
  const title = item.result === 'unknown' ? item.name || '陌生标签' : item.name;
  return {icon, color, title, caption: describe(item)};
}

function describeDoneItem({mode, options}, item) {
  const hasSeveralPasswords = options.passwordVersion > 0;
  return [
    ['write', 'update'].includes(mode)
      ? '已核对无误'
      : MODE_LABELS[mode].doneLabel,
    hasSeveralPasswords && `第 ${item.passwordVersion + 1} 个密码`,
    mode === 'register' && formatUid(item.uid),
  ]
    .filter(Boolean)
    .join(' · ');
}

function describeStartedItem({options}, {isNewPasswordExpected}) {
  const isPasswordUncertain =
    options.passwordAction === 'set' && isNewPasswordExpected;
  return isPasswordUncertain
    ? '没写完，可能还没有密码，请重新靠近那张贴纸'
    : '没写完，请重新靠近那张贴纸';
}

/** Returns the ListRow props of `item`. */
export function describeItem(batch, item, {isActive}) {
  if (item.result in FINDINGS) {
    return describeFinding(item);
  }
  const title = getItemName(item);
  const problemLabel = PROBLEM_LABELS[item.problem];
  switch (item.status) {
    case ITEM_STATUS.DONE:
      return {
        icon: 'check',
        color: 'success',
        title,
        caption: describeDoneItem(batch, item),
      };
    case ITEM_STATUS.STARTED:
      return isActive
        ? {icon: 'nfc-variant', color: 'primary', title, caption: '正在处理'}
        : {
            icon: 'alert-outline',
            color: 'warning',
            title,
            caption: describeStartedItem(batch, item),
          };
    case ITEM_STATUS.SKIPPED:
      return {
        icon: 'debug-step-over',
        color: 'slate',
        title,
        caption: problemLabel ? `已跳过：${problemLabel}` : '已跳过',
      };
    default:
      return {
        icon: 'circle-outline',
        color: 'slate',
        title,
        caption:
          batch.mode === 'write'
            ? (problemLabel ?? summarizeRecords(item.records))
            : item.note,
      };
  }
}
