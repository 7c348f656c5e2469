const DEFAULT_FAILURE = {
  icon: 'tag-off-outline',
  title: '标签不兼容',
  advice: '请换一个标签。',
};

/** By the `reason` of an `incompatible` error. Each takes the AttemptState. */
const REASONS = {
  unformatted: () => ({
    icon: 'tag-hidden',
    title: '标签还没有格式化',
    advice: '用安卓手机写入一次内容，就会自动格式化；iPhone 无法为它格式化。',
  }),
  notNdef: () => ({
    advice: '它可能是门禁卡、公交卡或银行卡。请换用 NTAG 等可写入的标签。',
  }),
  protected: () => ({
    icon: 'shield-lock-outline',
    title: '标签受到保护',
    advice: '橙签打不开这种保护。请先用设置它的应用解除，或换一个标签。',
  }),
  blank: () => ({
    icon: 'tag-outline',
    title: '空白标签不能锁定',
    advice: '现在锁定的话，它就永远是空的。请先写入内容。',
  }),
  lockUnsupported: () => ({
    icon: 'lock-off-outline',
    title: '这个标签不能锁定',
    advice: '手机无法锁定这种标签。请换用 NTAG213、NTAG215 或 NTAG216。',
  }),
  lockBitsFrozen: () => ({
    icon: 'lock-off-outline',
    title: '这个标签不能锁定',
    advice: '其他应用冻结了它的锁定设置，已无法完整锁定。请换一个标签。',
  }),
  passwordUnsupported: ({job}) => ({
    icon: 'shield-off-outline',
    title: `无法给这种芯片${job.operation === 'removePwd' ? '移除' : '设置'}密码`,
    advice:
      job.operation === 'removePwd'
        ? '如果它确实有密码，请用设置密码的那个应用来移除。'
        : '请换用 NTAG213、NTAG215、NTAG216 或它们的兼容芯片。',
  }),
  tagLocked: ({error}) => ({
    icon: 'lock-outline',
    title: error.tagState.locked ? '标签已锁定' : '标签已部分锁定',
    advice: error.tagState.locked
      ? '它已经无法改写，也不能再加密码。需要密码的话，请换一个标签。'
      : '它不能再加密码。想防止别人改动，请完成锁定，或换一个标签。',
  }),
  protectionIneffective: () => ({
    icon: 'shield-alert-outline',
    title: '密码没有起作用',
    advice: '这种芯片设了密码仍能被改写。请换一个标签。',
  }),
  readProtectionIneffective: () => ({
    icon: 'shield-half-full',
    title: '这种芯片只能保护写入',
    advice: '设了密码，别人仍能读到内容。请改为“仅写入”，或换一个标签。',
  }),
  customScope: () => ({
    icon: 'shield-half-full',
    title: '它只有一部分受保护，换密码要先选保护范围',
  }),
  noUid: () => ({title: '这个标签没有序列号，批量操作认不出它'}),
};

/** Returns `{icon, title, advice}` for an AttemptState whose error is `incompatible`. */
export function describeIncompatibility(state) {
  return {...DEFAULT_FAILURE, ...REASONS[state.error.reason]?.(state)};
}
