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
import {expectNoText, expectText} from '../../support/assertions';

const UNREACHABLE = '无法连接应用商店，请检查网络后重试';

async function openScreen(homeButton, settings) {
  const phone = await launchApp(settings);
  await tap(homeButton);
  return phone;
}

describe.each([
  ['the Paywall', /^写入/],
  ['Settings', '设置'],
])('from %s', (_, homeButton) => {
  test.each([
    ['an active purchase', {storePurchase: 'active'}, '会员已恢复'],
    ['no purchase', {}, '没有可恢复的购买'],
    [
      'an expired purchase',
      {storePurchase: 'expired'},
      // Play omits a subscription that has ended.
      IS_IOS ? /^之前购买的会员已到期/ : '没有可恢复的购买',
    ],
    ['an unreachable store', {billingMode: 'unreachable'}, UNREACHABLE],
  ])('reports %s', async (_outcome, settings, message) => {
    await openScreen(homeButton, settings);

    await tap('恢复购买');

    expectText(message);
  });

  // Only the App Store asks for a sign-in.
  if (IS_IOS) {
    test('a cancelled sign-in shows no message', async () => {
      await openScreen(homeButton, {
        billingMode: 'cancel',
        storePurchase: 'active',
      });

      await tap('恢复购买');

      expectNoText(/已恢复|没有可恢复|无法连接/);
      expect(getButton('恢复购买')).toBeEnabled();
    });
  }

  test('shows progress until the store responds', async () => {
    const phone = await openScreen(homeButton);
    await phone.updateSettings({billingMode: 'slow'});

    await tap('恢复购买');

    expect(screen.getByLabelText('正在处理')).toBeOnTheScreen();
    expect(getButton(/恢复/)).toBeDisabled();
    await advanceTime(SLOW_DELAY_MS);
    expect(getButton('恢复购买')).toBeEnabled();
  });

  test('a double tap sends one request', async () => {
    const phone = await openScreen(homeButton);
    const restore = jest.spyOn(phone.libraries.billing, 'restore');

    await doubleTap('恢复购买');

    expect(restore).toHaveBeenCalledTimes(1);
  });
});

test('a restore on the Paywall continues to the composer', async () => {
  await openScreen(/^写入/, {storePurchase: 'active'});

  await tap('恢复购买');

  expect(getButton('添加记录')).toBeOnTheScreen();
});

test('of several purchases the active one that ends last is selected', async () => {
  await openScreen('设置', {storePurchase: 'several'});

  await tap('恢复购买');

  expectText(/^年度会员/);
});

test('an unreachable store leaves the membership untouched', async () => {
  const phone = await openScreen('设置', MEMBER);
  await phone.updateSettings({billingMode: 'unreachable'});

  await tap('恢复购买');

  [UNREACHABLE, '会员有效'].forEach(expectText);
});
