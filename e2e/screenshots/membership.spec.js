const dayjs = require('dayjs');
const {test} = require('./fixtures');

test('the Paywall', async ({phone, capture}) => {
  await phone.launch({billingMode: 'unreachable'});
  await phone.tap('写入');
  await capture('paywall-unreachable', '无法连接应用商店');
  await phone.setPanel({billingMode: 'slow'});
  await phone.tap('重试');
  await capture('paywall-loading', '橙签会员');
  await capture('paywall', '年度会员');
  await phone.tap(/^订阅/);
  await capture('paywall-slow', '年度会员');
  await phone.expectText('还没有要写入的记录');
});

test('the Paywall without a purchase', async ({phone, capture}) => {
  await phone.launch({platform: 'android', billingMode: 'noStore'});
  await phone.tap('写入');
  await capture('paywall-no-store', '此设备无法使用 Google Play');
  await phone.tap('关闭');
  await phone.setPanel({billingMode: 'pending'});
  await phone.tap('写入');
  await phone.tap('恢复购买');
  await capture('paywall-nothing-to-restore', '没有可恢复的购买');
  await phone.tap(/^订阅/);
  await capture('paywall-pending-android', '正在等待批准');
  await phone.setPanel({storePurchase: 'suspended'});
  await capture('paywall-suspended', '已被 Google Play 暂停');
  await phone.tap('关闭');
  await phone.tap('设置');
  await capture('settings-suspended', '会员已暂停');
});

test('App Store orders that start no membership', async ({phone, capture}) => {
  await phone.launch({billingMode: 'expiredTransaction'});
  await phone.tap('写入');
  await phone.tap(/^订阅/);
  await capture('paywall-incomplete', '会员没有开通');
  await phone.setPanel({billingMode: 'pending'});
  await phone.tap(/^订阅/);
  await capture('paywall-pending', '正在等待批准');
  await phone.runPanelCommand('重启应用');
  await phone.tap('设置');
  await capture('settings-pending', '购买正在等待批准');
});

test('Settings and its pages', async ({phone, capture}) => {
  await phone.launch();
  await phone.tap('设置');
  await capture('settings', '还不是会员');
  await phone.runPanelCommand('成为会员');
  await capture('settings-member', '会员有效');
  await phone.setPanel({storePurchase: 'expired'});
  await capture('settings-expired', '会员已到期');
  await phone.tap('最近操作');
  await capture('log-empty', '还没有操作');
  await phone.tap('返回');
  await phone.tap('关于橙签');
  await capture('about', '没有广告');
  for (const [title, name, text] of [
    ['使用条款', 'terms', '续订与取消'],
    ['隐私政策', 'privacy', '不收集数据'],
    ['开源许可', 'licenses', '橙签使用了以下开源软件'],
  ]) {
    await phone.tap(title);
    await capture(name, text);
    await phone.tap('返回');
  }
  await phone.tap('开源许可');
  await phone.tap(/^@craftzdog/);
  await capture('license-text', 'Permission is hereby granted');
});

test('recent operations', async ({phone, capture}) => {
  await phone.launch();
  await phone.scan('cafe');
  await phone.scan('notNdef');
  await phone.tap('返回');
  await phone.tap('设置');
  await phone.tap('最近操作');
  await capture('log', '不兼容');
});

test('the offline grace period', async ({phone, page, capture}) => {
  await phone.launch({isMember: true});
  await phone.tap('设置');
  await phone.expectText('会员有效');
  await phone.setPanel({isAirplaneMode: true});
  await page.clock.setSystemTime(dayjs().add(1, 'year').add(2, 'day').toDate());
  await phone.runPanelCommand('切到后台再回来');
  await capture('settings-grace', '会员暂时有效');
});
