/** The wording of each plan, in the order of the Paywall. */
export const PLANS = {
  yearly: {title: '年度会员', caption: '每年自动续订', period: '年'},
  weekly: {title: '每周会员', caption: '每周自动续订', period: '周'},
};

export const RENEWAL_TERMS = {
  ios: '到期自动续订，可在到期前至少 24 小时在 App Store 取消',
  android: '到期自动续订，可随时在 Google Play 的“订阅”中取消',
};

export const NO_STORE_MESSAGES = {
  ios: '此设备限制了 App 内购买，暂时无法通过 App Store 开通会员。扫描、保存和二维码仍可免费使用。',
  android:
    '此设备无法使用 Google Play，暂时无法开通会员。扫描、保存和二维码仍可免费使用。',
};
