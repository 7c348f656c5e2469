import {isScopeWeaker} from '../nfc/inspection';

/**
 * What the Remedy screen says and offers for one saved tag.
 *
 * @typedef {object} Finding
 * @property {string} icon
 * @property {string} tone
 * @property {string} title
 * @property {string} [advice]
 * @property {Remedy[]} remedies The preferred one first.
 *
 * @typedef {object} Remedy
 * @property {'restore' | 'accept' | 'protect' | 'lock' | 'replace' | 'rescan' | 'close'} action
 * @property {string} label
 * @property {string} [icon]
 */

const RESTORE = {
  action: 'restore',
  label: '恢复为保存的内容',
  icon: 'nfc-variant',
};
const ACCEPT = {action: 'accept', label: '是我改的，以标签为准'};
const PROTECT = {action: 'protect', label: '重新设置密码', icon: 'key-outline'};
const LOCK = {action: 'lock', label: '重新锁定', icon: 'lock-outline'};
const REPLACE = {
  action: 'replace',
  label: '换一张新贴纸',
  icon: 'swap-horizontal',
};
const RESCAN = {action: 'rescan', label: '扫描这个标签', icon: 'nfc-variant'};

const CHANGED = {
  icon: 'file-alert-outline',
  tone: 'error',
  title: '内容和保存时不同',
};
const UNPROTECTED = {
  icon: 'shield-off-outline',
  tone: 'error',
  title: '保护被移除了',
};
const RESTRICTED = {
  icon: 'lock-alert-outline',
  tone: 'error',
  title: '多了密码或被锁定',
};
const UNREADABLE = {
  icon: 'eye-off-outline',
  tone: 'error',
  title: '读不出内容',
};

/** An entry keeps only the result, so a remedy that changes anything needs a new scan. */
const STORED_FINDINGS = {
  changed: {
    ...CHANGED,
    advice: '先扫描一次，看看它现在的内容，再决定要不要恢复。',
    remedies: [RESCAN],
  },
  unprotected: {
    ...UNPROTECTED,
    advice: '先扫描一次，确认内容没有被改过，再重新保护它。',
    remedies: [RESCAN],
  },
  restricted: {
    ...RESTRICTED,
    advice: '先扫描一次，看看它现在的状态。',
    remedies: [RESCAN],
  },
  unreadable: {
    ...UNREADABLE,
    advice: '再扫描一次看看。仍然读不出的话，可以换一张新贴纸。',
    remedies: [RESCAN, REPLACE],
  },
  unfinished: {
    icon: 'progress-alert',
    tone: 'warning',
    title: '上次的操作没做完',
    advice: '它的内容或密码可能只改了一半。先扫描一次，看看它现在的状态。',
    remedies: [RESCAN, REPLACE],
  },
  missing: {
    icon: 'help',
    tone: 'warning',
    title: '巡检时没扫到',
    advice: '它可能掉了、坏了，也可能只是漏扫了。',
    remedies: [REPLACE, {...RESCAN, label: '找到了，扫描核对'}],
  },
};

const INTACT_FINDING = {
  icon: 'check-bold',
  tone: 'success',
  title: '现在一切正常',
  remedies: [{action: 'close', label: '完成'}],
};

function describeChange({snapshot}, savedTag) {
  if (!snapshot.writable) {
    const advice = '标签已被锁定，无法恢复。如果不是你改的，请换一张新贴纸。';
    return {...CHANGED, advice, remedies: [REPLACE, ACCEPT]};
  }
  let advice = '如果不是你改的，请恢复内容，再给它设置密码。';
  if (snapshot.passwordScope) {
    advice = '恢复需要它现在的密码。不知道的话，请换一张新贴纸。';
  } else if (savedTag.passwordScope) {
    advice = '密码也被移除了。如果不是你改的，请恢复内容并设置密码。';
  }
  return {...CHANGED, advice, remedies: [RESTORE, ACCEPT]};
}

function describeLostProtection({snapshot}, savedTag) {
  if (!isScopeWeaker(snapshot, savedTag)) {
    const advice =
      '内容正常，但它不再是锁定的。锁定无法解除，这可能是一张仿制的贴纸。';
    return {...UNPROTECTED, advice, remedies: [LOCK, ACCEPT]};
  }
  if (snapshot.passwordScope) {
    const advice = '内容正常，但读取不再需要密码，任何手机都能读到它。';
    return {...UNPROTECTED, advice, remedies: [PROTECT, ACCEPT]};
  }
  if (!snapshot.writable) {
    const advice = '内容正常。密码没有了，但标签已被锁定，不能再加密码。';
    return {...UNPROTECTED, advice, remedies: [ACCEPT, REPLACE]};
  }
  const advice = '内容正常，但密码没有了，任何人都能改写它。';
  return {...UNPROTECTED, advice, remedies: [PROTECT, ACCEPT]};
}

function describeAddedProtection({snapshot}, savedTag) {
  const texts =
    savedTag.writable && !snapshot.writable
      ? {
          title: '标签被锁定了',
          advice:
            '内容正常，但以后不能再修改。如果不是你锁定的，请换一张新贴纸。',
        }
      : {
          title: '多了密码保护',
          advice:
            '内容正常，但修改需要它现在的密码。不知道的话，请换一张新贴纸。',
        };
  return {...RESTRICTED, ...texts, remedies: [ACCEPT, REPLACE]};
}

function describeUnreadable({snapshot, problem}) {
  if (problem === 'protected') {
    return {
      ...UNREADABLE,
      advice: '读取需要密码。知道密码的话请再扫一次，否则请换一张新贴纸。',
      remedies: [RESCAN, REPLACE],
    };
  }
  return problem === 'damaged' && snapshot.writable && snapshot.uid
    ? {
        ...UNREADABLE,
        advice: '标签上的内容已损坏，重新写入就能修复。',
        remedies: [RESTORE, REPLACE],
      }
    : {
        ...UNREADABLE,
        advice: '橙签无法修复这个标签，请换一张新贴纸。',
        remedies: [REPLACE, RESCAN],
      };
}

const SCANNED_FINDINGS = {
  intact: () => INTACT_FINDING,
  changed: describeChange,
  unprotected: describeLostProtection,
  restricted: describeAddedProtection,
  unreadable: describeUnreadable,
};

/**
 * @param {import('../storage/savedTagRows').SavedTag} savedTag
 * @param {import('../storage/savedTagRows').InspectionResult} result
 * @param {import('../nfc/scan').Scan} [scan] What gave `result`, if it is still known.
 * @returns {Finding}
 */
export function getFinding(savedTag, result, scan) {
  return scan
    ? SCANNED_FINDINGS[result](scan, savedTag)
    : STORED_FINDINGS[result];
}
