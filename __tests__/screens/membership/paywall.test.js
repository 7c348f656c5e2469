import {screen} from '@testing-library/react-native';
import {SLOW_DELAY_MS} from '../../../dev/store/connection';
import {
  IS_IOS,
  MEMBER,
  advanceTime,
  doubleTap,
  getButton,
  launchApp,
  tap,
} from '../../support/app';
import {
  expectNoButton,
  expectNoText,
  expectText,
} from '../../support/assertions';
import {getPlan, listPayments, openPaywall} from '../../support/membership';

const UNREACHABLE = '无法连接应用商店，请检查网络后重试。';

function expectComposer() {
  expect(getButton('添加记录')).toBeOnTheScreen();
}

test('a member skips the Paywall', async () => {
  await openPaywall(MEMBER);

  expectComposer();
});

test('Subscribe is disabled while the plans load', async () => {
  await openPaywall({billingMode: 'slow'});

  expect(screen.getByLabelText('正在加载')).toBeOnTheScreen();
  expect(getButton(/^订阅/)).toBeDisabled();
});

test('shows both plans with the prices of the store, yearly selected', async () => {
  await openPaywall();

  expect(getPlan(/^年度会员，¥68\.00/)).toBeChecked();
  expect(getPlan(/^每周会员，¥8\.00/)).not.toBeChecked();
});

test('states the renewal terms of this store', async () => {
  await openPaywall();

  expectText(
    IS_IOS ? /^到期自动续订.*App Store/ : /^到期自动续订.*Google Play/,
  );
});

test.each([
  ['使用条款', '续订与取消'],
  ['隐私政策', '不收集数据'],
])('links to %s', async (label, heading) => {
  await openPaywall();

  await tap(label);

  expectText(heading);
});

test('buys the selected plan', async () => {
  const phone = await openPaywall();
  await tap(/^每周会员/, 'radio');

  await tap(/^订阅/);

  expect(listPayments(phone)).toEqual(['weekly']);
});

test('a purchase continues to the composer', async () => {
  await openPaywall();

  await tap(/^订阅/);

  expectText('会员已开通');
  expectComposer();
});

test('a double tap buys once', async () => {
  const phone = await openPaywall();

  await doubleTap(/^订阅/);

  expect(listPayments(phone)).toHaveLength(1);
});

test('a slow purchase shows progress and disables the buttons until it ends', async () => {
  const phone = await openPaywall();
  await phone.updateSettings({billingMode: 'slow'});

  await tap(/^订阅/);

  expect(screen.getByLabelText('正在处理')).toBeOnTheScreen();
  [/^订阅/, '恢复购买', '先编辑内容'].forEach(name =>
    expect(getButton(name)).toBeDisabled(),
  );
  expect(getPlan(/^每周会员/)).toBeDisabled();
  await advanceTime(SLOW_DELAY_MS);
  expectComposer();
});

test('a slow purchase completes after the Paywall was closed', async () => {
  const phone = await openPaywall();
  await phone.updateSettings({billingMode: 'slow'});
  await tap(/^订阅/);

  await tap('关闭');
  await advanceTime(SLOW_DELAY_MS);
  await tap('设置');

  expectText('会员有效');
});

test.each(['cancel', 'refuse'])(
  'a purchase that ends in %s returns without feedback',
  async billingMode => {
    await openPaywall({billingMode});

    await tap(/^订阅/);

    expect(getButton(/^订阅/)).toBeEnabled();
    expectNoText(/无法|等待批准|已开通/);
  },
);

test('an unreachable store offers a retry that loads the plans', async () => {
  const phone = await openPaywall({billingMode: 'unreachable'});
  expectText(UNREACHABLE);
  await phone.updateSettings({billingMode: 'succeed'});

  await tap('重试');

  expect(getPlan(/^年度会员/)).toBeOnTheScreen();
  expectNoText(UNREACHABLE);
});

test('a purchase that cannot reach the store can be repeated', async () => {
  const phone = await openPaywall();
  await phone.updateSettings({isAirplaneMode: true});

  await tap(/^订阅/);

  expectText(UNREACHABLE);
  expect(getButton(/^订阅/)).toBeEnabled();
});

test('without a store it shows no price and no Subscribe button', async () => {
  await openPaywall({billingMode: 'noStore'});

  expectText(IS_IOS ? /无法通过 App Store 开通/ : /无法使用 Google Play/);
  expectNoText(/¥/);
  expectNoButton(/^订阅/);
});

test('先编辑内容 opens the composer without a purchase', async () => {
  await openPaywall();

  await tap('先编辑内容');

  expectComposer();
});

test('warns before a purchase on a phone without NFC', async () => {
  await launchApp({nfcState: 'absent'});
  await tap('设置');

  await tap(/^还不是会员/);

  expectText('这部手机没有 NFC，无法使用会员功能。');
});
