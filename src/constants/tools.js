import {
  createEraseJob,
  createLockJob,
  createRemovePasswordJob,
  createSetPasswordJob,
} from '../nfc/jobs';

const NTAG_CHIPS = ['NTAG213', 'NTAG215', 'NTAG216'];
const PASSWORD_CHIPS = [
  ...NTAG_CHIPS,
  'NTAG213F / 213C / 213TT',
  'NTAG216F',
  '飞聚 213 / 215',
  '复旦 FM11NT021',
];
const COMMON_CHIPS = [...NTAG_CHIPS, '飞聚、复旦等兼容芯片', 'Ultralight'];

const createBenefit = text => ({
  icon: 'check-circle-outline',
  color: 'success',
  text,
});
const createRisk = text => ({
  icon: 'close-circle-outline',
  color: 'error',
  text,
});
const createTip = text => ({
  icon: 'lightbulb-on-outline',
  color: 'warning',
  text,
});

// The buttons change sides, so a double tap on the first dialog cancels.
const LOCK_DIALOGS = [
  {
    title: '锁定这个标签？',
    description: '请先确认标签上的内容就是你想永久保留的。',
    buttons: [{label: '取消'}, {label: '锁定', value: true, variant: 'danger'}],
  },
  {
    title: '最后确认',
    description: '锁定不可逆。接下来靠近的标签将永远无法修改。',
    buttons: [
      {label: '永久锁定', value: true, variant: 'danger'},
      {label: '再想想'},
    ],
  },
];

/**
 * Besides its wording, a tool has:
 *
 * @typedef {object} Tool
 * @property {(options: {expectedUid?: ?string, password?: Uint8Array, scope?: string}) => import('../nfc/jobs').Job} createJob
 * @property {string} [acknowledgement] The label of a checkbox that its Warning requires.
 * @property {import('../hooks/useDialog').DialogContent[]} [dialogs] Confirmations that follow the Warning.
 * @property {'new' | 'current'} [passwordForm] The form that follows the Warning and supplies `password`.
 * @property {object} [alternative] A safer tool that its Warning offers, unless it is for one tag.
 */

/** @type {Object<string, Tool>} By OperationLog `op`. */
export const TOOLS = {
  erase: {
    title: '擦除标签',
    caption: '清空内容，之后可以重新写入',
    icon: 'eraser',
    color: 'pink',
    warning: {
      tone: 'warning',
      title: '标签上的内容会被清空',
      description: '想留一份的话，请先扫描并保存',
    },
    points: [
      createBenefit('擦除后可以重新写入'),
      createRisk('关闭完成提示后就无法撤销'),
      createTip('已锁定的标签无法擦除'),
    ],
    supportedTags: [...COMMON_CHIPS, '其他可写入的标签'],
    supportNote: '门禁卡、公交卡等存有其他数据的卡不会被改动。',
    isDestructive: true,
    createJob: createEraseJob,
  },
  lock: {
    title: '锁定标签',
    caption: '永久变为只读，不可逆',
    icon: 'lock-outline',
    color: 'error',
    warning: {
      icon: 'lock-alert-outline',
      tone: 'error',
      title: '此操作不可逆',
      description: '锁定后，任何设备都无法再修改或擦除这个标签',
    },
    points: [
      createBenefit('标签仍可正常读取'),
      createRisk('无法解锁，无法再写入，也不能再加密码'),
    ],
    supportedTags: [...COMMON_CHIPS, '其他可锁定的标签'],
    supportNote: '空白或内容损坏的标签不会被锁定。锁到一半的标签会接着锁完。',
    isDestructive: true,
    acknowledgement: '我已了解锁定后无法恢复',
    dialogs: LOCK_DIALOGS,
    alternative: {
      label: '改用密码保护',
      operation: 'setPwd',
      tip: createTip('只想防止他人改动？密码保护可以随时移除'),
    },
    createJob: createLockJob,
  },
  setPwd: {
    title: '设置密码',
    caption: '防止他人改写，随时可以移除',
    icon: 'shield-key-outline',
    color: 'indigo',
    warning: {
      tone: 'warning',
      title: '忘记密码将无法找回',
      description: '橙签不保存密码，也无法重置它',
    },
    points: [
      createBenefit('可以只保护写入，其他手机照常读取'),
      createRisk('保护整个标签时，其他手机读不出内容'),
      createRisk('没有密码，就无法再修改这个标签'),
      createTip('标签已有密码时，会先请你输入旧密码'),
    ],
    supportedTags: PASSWORD_CHIPS,
    supportNote:
      '设置后会核对保护是否生效，没有生效就恢复原样。已锁定的标签不能再加密码。',
    passwordForm: 'new',
    passwordNotice: '请把密码记在安全的地方。橙签不保存密码，忘记后无法找回。',
    createJob: ({expectedUid, password, scope}) =>
      createSetPasswordJob(password, scope, {expectedUid}),
  },
  removePwd: {
    title: '移除密码',
    caption: '需要标签当前的密码',
    icon: 'shield-off-outline',
    color: 'teal',
    warning: {
      tone: 'warning',
      title: '标签将不再受保护',
      description: '移除后，任何人都能读取和改写这个标签',
    },
    points: [
      createBenefit('标签上的内容保持不变'),
      createRisk('有些标签输错多次会永久拒绝密码'),
      createRisk('已锁定的标签仍然只读，且不能再加密码'),
    ],
    supportedTags: PASSWORD_CHIPS,
    supportNote: '在 NFC Tools 里设置的密码也可以移除。',
    passwordForm: 'current',
    passwordNotice: '橙签只会尝试你输入的这一个密码，也不会保存它。',
    createJob: createRemovePasswordJob,
  },
};
