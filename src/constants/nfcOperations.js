import {NFC_STEP} from '../nfc';
import {PASSWORD_SCOPE_LABELS} from './tagLabels';

/** The wording of each OperationLog `op`. `verb` completes "正在…". */
export const OPERATIONS = {
  read: {label: '扫描', verb: '读取', successTitle: '读取完成'},
  write: {
    label: '写入',
    verb: '写入',
    successTitle: '写入完成',
    unchangedTitle: '标签上已是这些内容',
  },
  erase: {
    label: '擦除',
    verb: '擦除',
    successTitle: '擦除完成',
    unchangedTitle: '标签本来就是空的',
  },
  lock: {
    label: '锁定',
    verb: '锁定',
    successTitle: '已锁定',
    unchangedTitle: '这个标签早已锁定',
  },
  setPwd: {label: '设置密码', verb: '设置密码', successTitle: '密码已设置'},
  removePwd: {
    label: '移除密码',
    verb: '移除密码',
    successTitle: '密码已移除',
    unchangedTitle: '这个标签没有密码',
  },
};

const LOG_RESULT_LABELS = {
  ok: '成功',
  readOnly: '标签只读',
  capacity: '容量不足',
  incompatible: '不兼容',
  lost: '连接中断',
  authFailed: '密码没有通过',
  cancelled: '已取消',
};

// These error codes share a `result` with others.
const LOG_ERROR_LABELS = {
  malformed: '内容已损坏',
  configLocked: '设置已冻结',
  verifyFailed: '核对不一致',
  uidMismatch: '不是同一个标签',
  readerFailed: 'NFC 不可用',
  unexpected: '应用出错',
  timeout: '等待超时',
};

export function getLogLabel({result, errorCode}) {
  return LOG_ERROR_LABELS[errorCode] ?? LOG_RESULT_LABELS[result];
}

function describeExpectedTag({tagName, isUndo}) {
  if (tagName) {
    return `“${tagName}”`;
  }
  return isUndo ? '刚才的标签' : '标签';
}

export function describeStep(job, step) {
  const {label, verb} = OPERATIONS[job.operation];
  if (step === NFC_STEP.STARTING) {
    return {title: '正在启动 NFC', description: '马上就好'};
  }
  if (step === NFC_STEP.WAITING) {
    return (
      job.waitingMessage ?? {
        title: `准备${job.isUndo ? '撤销' : label}`,
        description: `请将手机顶部靠近${describeExpectedTag(job)}`,
      }
    );
  }
  const verbs = {[NFC_STEP.READING]: '读取', [NFC_STEP.VERIFYING]: '核对'};
  return {
    title: `正在${verbs[step] ?? verb}`,
    description: '请保持标签不动，直到手机振动',
  };
}

/** Says what a password removal changed on a tag that had no password. */
function describeCleanup(previousState, {isConfigLocked}) {
  return isConfigLocked && !previousState.isConfigLocked
    ? '它已锁定。橙签冻结了它的设置，别人不能再给它加密码。内容没有改动。'
    : '橙签清除了残留的密码设置，内容没有改动。';
}

/** Returns `{title, description}` for an AttemptState that is done. */
export function describeSuccess({job, result, change}) {
  const {successTitle, unchangedTitle} = OPERATIONS[job.operation];
  if (job.runSeries) {
    return result.message;
  }
  if (job.isUndo) {
    return {title: '已恢复原来的内容', description: '已核对无误。'};
  }
  if (!change && unchangedTitle) {
    return {title: unchangedTitle, description: '标签没有改动。'};
  }
  if (job.operation === 'removePwd' && !change.previousState.passwordScope) {
    const description = describeCleanup(change.previousState, result.tagState);
    return {title: unchangedTitle, description};
  }
  const {usedBytes, writable, passwordScope} = result.tagState;
  const passwordText = `现在${PASSWORD_SCOPE_LABELS[passwordScope]}。橙签不保存密码，请自己记好。`;
  const descriptions = {
    write: `已核对无误，共 ${job.records?.length} 条记录、${usedBytes} 字节。${job.newPassword ? passwordText : ''}`,
    erase: '已核对无误，标签现在是空的。',
    lock: `标签已变为只读，${passwordScope === 'wholeTag' ? '读取仍需要密码' : '内容仍可正常读取'}。`,
    setPwd: passwordText,
    removePwd: writable
      ? '已核对无误，读写都不再需要密码。'
      : '已核对无误，读取不再需要密码。标签仍是只读的。',
  };
  return {title: successTitle, description: descriptions[job.operation]};
}
