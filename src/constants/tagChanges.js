// What a failed attempt has done to its tag, in the user's words.
import {hasUnfinishedChange, isInterruption} from '../nfc/attempt';
import {OPERATIONS} from './nfcOperations';

const INEFFECTIVE_PASSWORD_REASONS = [
  'protectionIneffective',
  'readProtectionIneffective',
];

const INTERRUPTED_ADVICE = {
  write: '标签内容可能不完整，请重新写入。',
  erase: '旧内容可能还没清除干净，请重新擦除。',
  lock: '锁定可能只完成了一部分，请用同一个标签重试。',
  setPwd:
    '新密码可能已经生效；也可能仍是旧密码，或没有密码。请用同一个标签重试。',
  removePwd: '密码可能还没有完全移除，请用同一个标签重试。',
};

const INTERRUPTED_UNDO_ADVICE = '原来的内容还没有恢复，标签内容可能不完整。';

function describeRestoration({error, job}) {
  if (job.operation === 'setPwd') {
    return '标签已恢复原样。';
  }
  // A write that also sets a password restores only the previous protection.
  return INEFFECTIVE_PASSWORD_REASONS.includes(error.reason)
    ? '内容已写入，但新密码没有设上。'
    : '已恢复原来的内容。';
}

/** Says what the last contact did to the tag. */
export function describeChange(state) {
  const {error, isTagChanged, job} = state;
  if (!isTagChanged) {
    return state.change ? '这次没有改动标签。' : '标签内容没有改动。';
  }
  if (isInterruption(state)) {
    return job.isUndo
      ? INTERRUPTED_UNDO_ADVICE
      : INTERRUPTED_ADVICE[job.operation];
  }
  if (error.isRestored) {
    return describeRestoration(state);
  }
  // Android learns a tag's capacity only by formatting it.
  return error.code === 'capacity'
    ? '标签已格式化，但还没有写入内容。'
    : '标签已被改动，但操作没有完成。';
}

/** Returns the lines that recall an earlier contact's unfinished change. */
export function getReminders(state) {
  if (!hasUnfinishedChange(state)) {
    return [];
  }
  const {operation, isUndo} = state.job;
  const reminder = isUndo
    ? INTERRUPTED_UNDO_ADVICE
    : `之前那次${OPERATIONS[operation].label}没有完成：${INTERRUPTED_ADVICE[operation]}`;
  return [
    !isInterruption(state) && reminder,
    state.change.uid === null &&
      '这个标签没有序列号，橙签认不出它。请关闭后重新操作。',
  ].filter(Boolean);
}
