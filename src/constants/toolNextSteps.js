import {hasUnfinishedChange} from '../nfc/attempt';
import {getRetries} from '../nfc/retries';

/**
 * What a tool offers after a tag has refused it. Each has button props, and one of:
 * - `operation`: the Warning of another tool, for the same tag
 * - `action`: 'openComposer', 'protectWritesOnly' or 'retryOtherTag'
 */
const STEPS = {
  write: {label: '去写入内容', action: 'openComposer'},
  writesOnly: {label: '改为仅写入', action: 'protectWritesOnly'},
  otherTag: {label: '换个标签重试', action: 'retryOtherTag'},
  erase: {label: '擦除标签', operation: 'erase'},
  finishLock: {label: '完成锁定', operation: 'lock'},
  lock: {label: '改用锁定', operation: 'lock', variant: 'neutral'},
  setPassword: {label: '改用密码保护', operation: 'setPwd'},
};

const offerLock = ({writable, usedBytes, problem}) =>
  writable && usedBytes > 0 && !problem && STEPS.lock;

/** By operation, then by the error's `reason` or `code`. Each takes the TagState and the platform. */
const REMEDIES = {
  lock: {
    blank: ({writable}) => writable && STEPS.write,
    unformatted: (tagState, platform) => platform === 'android' && STEPS.write,
    malformed: ({writable}) => writable && STEPS.erase,
    lockBitsFrozen: tagState =>
      tagState.writable &&
      tagState.isPasswordSupported &&
      !tagState.isConfigLocked &&
      STEPS.setPassword,
  },
  setPwd: {
    unformatted: (tagState, platform) => platform === 'android' && STEPS.write,
    tagLocked: ({locked}) => !locked && STEPS.finishLock,
    readProtectionIneffective: () => STEPS.writesOnly,
    protectionIneffective: offerLock,
    passwordUnsupported: offerLock,
  },
};

/** A lock gets no such step, because each tag needs its own confirmations. */
function canRetryOtherTag({job, error}) {
  return (
    job.operation === 'setPwd' &&
    job.expectedUid === undefined &&
    ['incompatible', 'configLocked'].includes(error.code)
  );
}

/**
 * @param {import('../nfc/attempt').AttemptState} state A tool's attempt that has failed.
 * @param {'ios' | 'android'} platform
 * @returns {object[]} The preferred step first. None if the attempt has a retry of its own.
 */
export function listNextSteps(state, platform) {
  if (getRetries(state).length > 0 || hasUnfinishedChange(state)) {
    return [];
  }
  const {code, reason, tagState} = state.error;
  const getRemedy = REMEDIES[state.job.operation]?.[reason ?? code];
  const remedy = getRemedy?.(tagState, platform);
  const otherTag = canRetryOtherTag(state) && STEPS.otherTag;
  // An irreversible alternative is never the preferred step.
  const steps = remedy === STEPS.lock ? [otherTag, remedy] : [remedy, otherTag];
  return steps.filter(Boolean);
}
