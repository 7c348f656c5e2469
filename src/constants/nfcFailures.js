import {getCapacityAdvice} from './capacityAdvice';
import {describeIncompatibility} from './incompatibleReasons';
import {describeChange, getReminders} from './tagChanges';

const CONFIG_LOCKED_ADVICE = {
  setPwd: '它的密码永远无法再设置或更换，请换一个标签。',
  removePwd: '它的密码永远无法移除，但输入密码后仍可照常使用。',
};

const AVAILABILITY_FAILURES = {
  unsupported: {
    icon: 'cellphone-nfc-off',
    title: '设备不支持',
    advice: '这部手机没有 NFC，无法读写标签。已保存的标签仍可查看。',
  },
  disabled: {
    icon: 'cellphone-nfc-off',
    title: 'NFC 已关闭',
    advice: '请在系统设置中打开 NFC，再回来继续。',
  },
};

const FAILURES = {
  readOnly: state => ({
    icon: 'lock-outline',
    title: '标签是只读的',
    // After a WRITE, readOnly means that the tag refused the first one.
    advice: state.isTagChanged
      ? '标签拒绝了写入，内容没有改动。它可能被锁定或有其他保护，请换一个标签。'
      : `${describeChange(state)}它已被锁定或部分锁定，橙签无法改写，请换一个标签。`,
  }),
  capacity(state) {
    const {error, job} = state;
    return {
      icon: 'database-alert-outline',
      title: '标签容量不足',
      detail: `需要 ${error.requiredByteCount}，可用 ${error.availableByteCount}（字节）`,
      advice: describeChange(state) + getCapacityAdvice(error, job),
    };
  },
  incompatible(state) {
    const failure = describeIncompatibility(state);
    return {...failure, advice: describeChange(state) + failure.advice};
  },
  malformed: state => ({
    icon: 'file-alert-outline',
    title: '标签内容已损坏',
    advice:
      describeChange(state) +
      (state.error.tagState?.writable === false
        ? '它是只读的，无法修复，请换一个标签。'
        : '请先擦除或重新写入。'),
  }),
  configLocked: state => ({
    icon: 'cog-off-outline',
    title: '标签的设置已被冻结',
    advice:
      describeChange(state) +
      (CONFIG_LOCKED_ADVICE[state.job.operation] ??
        '这次操作要改动已被永久冻结的设置，请换一个标签。'),
  }),
  factoryPassword: state => ({
    icon: 'key-remove',
    title: '不能使用出厂密码',
    advice: `${describeChange(state)}FFFFFFFF 谁都能打开，请换一个密码。`,
  }),
  contentChanged: ({job, error: {savedTag}}) =>
    savedTag
      ? {
          icon: 'bookmark-outline',
          title: '这张贴纸已经保存过',
          advice: `它是“${savedTag.name}”，还没有被改动。覆盖后，“${savedTag.name}”仍留在“已保存”里，但不再和贴纸一致。`,
        }
      : {
          icon: 'file-replace-outline',
          title: job.expectedRecords?.length
            ? '标签上的内容变了'
            : '标签上已有内容',
          advice: '还没有写入。覆盖会替换它现在的内容。',
        },
  sameUid: () => ({
    icon: 'swap-horizontal',
    title: '这是旧的那张贴纸',
    advice: '它没有改动。请把它拿开，再靠近一张新贴纸。',
  }),
  lookupFailed: () => ({
    icon: 'database-alert-outline',
    title: '没能与已保存的标签比对',
    advice: '标签没有改动。请确认手机还有存储空间，然后重试。',
  }),
  lost: state => ({
    icon: 'access-point-off',
    title: '连接中断',
    advice: state.isTagChanged
      ? describeChange(state)
      : '这次没有改动标签。请让标签贴近手机顶部，保持不动后重试。',
  }),
  verifyFailed: state => ({
    icon: 'file-compare',
    title: '核对不一致',
    advice: `读回来的结果和预期不同。${describeChange(state)}如果仍然失败，标签可能已损坏。`,
  }),
  uidMismatch: ({job}) => ({
    icon: 'swap-horizontal',
    title: '不是同一个标签',
    advice: `这个标签没有改动。请换成${job.tagName ? `“${job.tagName}”` : '原来那个标签'}再试。`,
  }),
  passwordRequired: state => ({
    icon: 'key-outline',
    title: '这个标签需要密码',
    advice: `${describeChange(state)}输入密码后，请再靠近它。`,
  }),
  // A phone reports a refused password and a signal drop alike.
  authFailed: state => ({
    icon: 'key-alert-outline',
    title: '密码没有通过',
    advice: `${describeChange(state)}可能是密码错误，也可能是标签刚好没贴稳。有些标签输错多次会永久拒绝密码，请检查密码和格式后再试。`,
  }),
  readerFailed: () => ({
    icon: 'cellphone-remove',
    title: '手机的 NFC 暂时不可用',
    advice:
      '这次没有改动标签。请等几秒再试；如果一直这样，请重启手机后再打开橙签。',
  }),
  unexpected: state => ({
    icon: 'bug-outline',
    title: '橙签出了点问题',
    advice: `${describeChange(state)}这不是标签的问题；如果重试后仍然这样，请重新打开橙签。`,
  }),
  unsupported: () => AVAILABILITY_FAILURES.unsupported,
  disabled: () => AVAILABILITY_FAILURES.disabled,
  answerRequired: () => ({
    icon: 'help-circle-outline',
    title: '这个标签需要你确认',
    advice: '标签内容没有改动。',
  }),
  membershipRequired: () => ({
    icon: 'crown-outline',
    title: '继续需要会员',
    advice: '这个标签没有改动，进度已经保存。没写完的标签仍然可以写完。',
  }),
  storageFailed: () => ({
    icon: 'database-alert-outline',
    title: '没能保存进度',
    advice: '这个标签还不算完成。请确认手机还有存储空间，再用同一个标签重试。',
  }),
};

/** Returns `{icon, title, advice}` for a phone whose NFC is 'unsupported' or 'disabled'. */
export function describeAvailability(availability) {
  return AVAILABILITY_FAILURES[availability];
}

/**
 * What happened, whether the tag changed, and what to do next.
 *
 * @typedef {{icon: string, title: string, detail?: string, advice: string}} Failure
 */

/**
 * @param {import('../nfc/attempt').AttemptState} state With an `error`.
 * @returns {Failure}
 */
export function describeFailure(state) {
  const failure = (FAILURES[state.error.code] ?? FAILURES.unexpected)(state);
  return {
    ...failure,
    advice: [failure.advice, ...getReminders(state)].join('\n'),
  };
}
