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

export const LOG_RESULT_LABELS = {
  ok: '成功',
  readOnly: '标签只读',
  capacity: '容量不足',
  incompatible: '不兼容',
  lost: '连接中断',
  authFailed: '密码错误',
  cancelled: '已取消',
};

export function describeStep(job, step) {
  const {label, verb} = OPERATIONS[job.operation];
  if (step === NFC_STEP.WAITING) {
    return {
      title: job.waitingTitle ?? `准备${job.isUndo ? '撤销' : label}`,
      description: `请将手机顶部靠近${job.isUndo ? '刚才的' : ''}标签`,
    };
  }
  const verbs = {[NFC_STEP.READING]: '读取', [NFC_STEP.VERIFYING]: '校验'};
  return {
    title: `正在${verbs[step] ?? verb}`,
    description: '请保持标签不动，直到手机振动',
  };
}

export function describeSuccess(job, tagState) {
  const {successTitle, unchangedTitle} = OPERATIONS[job.operation];
  if (job.isUndo) {
    return {title: '已恢复原来的内容', description: '已回读校验，内容一致。'};
  }
  if (!tagState.isChanged && unchangedTitle) {
    return {title: unchangedTitle, description: '标签没有改动。'};
  }
  const descriptions = {
    write: `已回读校验，共 ${job.records?.length} 条记录、${tagState.usedBytes} 字节。`,
    erase: '已回读确认，标签现在是空的。',
    lock: '标签已变为只读，内容仍可正常读取。',
    setPwd: `现在${PASSWORD_SCOPE_LABELS[tagState.passwordScope]}。橙签不保存密码，请自己记好。`,
    removePwd: '已回读确认，读写都不再需要密码。',
  };
  return {title: successTitle, description: descriptions[job.operation]};
}
