import {act} from '@testing-library/react-native';
import {
  IS_IOS,
  MEMBER,
  advanceTime,
  createPhone,
  getButton,
  launchApp,
  startApp,
  tap,
} from '../../support/app';
import {expectNoButton, expectText} from '../../support/assertions';

const MINUTE_MS = 60 * 1000;
const GRACE_MS = 7 * 24 * 60 * MINUTE_MS;

async function openSettings(settings) {
  const phone = await launchApp(settings);
  await tap('设置');
  return phone;
}

/** Starts the app offline with a cached membership that ended `overdueMs` ago. */
async function launchOverdue(overdueMs) {
  const phone = await createPhone({isAirplaneMode: true});
  const expiresAt = new Date(Date.now() - overdueMs).toISOString();
  await phone.storage.entitlement.save({
    active: true,
    productId: 'weekly',
    expiresAt,
    checkedAt: expiresAt,
  });
  await startApp(phone);
  await tap('知道了');
  return phone;
}

test('a user who never subscribed has no subscription to manage', async () => {
  await openSettings();

  expectText('还不是会员');
  expectNoButton('管理订阅');
});

test('an active membership shows its plan, and its date on iOS only', async () => {
  await openSettings(MEMBER);

  expectText('会员有效');
  expectText(IS_IOS ? /^年度会员 · 本期至 \d{4}年/ : '年度会员');
});

test('an expired membership leads to the Paywall', async () => {
  await openSettings({...MEMBER, storePurchase: 'expired'});

  await tap(/^会员已到期/);

  expect(getButton(/^订阅/)).toBeOnTheScreen();
});

test('the status follows the store while Settings is open', async () => {
  const phone = await openSettings(MEMBER);

  await phone.updateSettings({storePurchase: 'expired'});

  expectText('会员已到期');
});

describe.each([
  ['a minute inside', GRACE_MS - MINUTE_MS, '会员暂时有效', '添加记录'],
  ['a minute beyond', GRACE_MS + MINUTE_MS, '会员已到期', '恢复购买'],
])('offline, %s the 7 days', (_, overdueMs, status, buttonAfterWrite) => {
  test(`Settings shows ${status}`, async () => {
    await launchOverdue(overdueMs);

    await tap('设置');

    expectText(status);
  });

  test(`Write opens the screen with ${buttonAfterWrite}`, async () => {
    await launchOverdue(overdueMs);

    await tap(/^写入/);

    expect(getButton(buttonAfterWrite)).toBeOnTheScreen();
  });
});

test('returning to the foreground online confirms a renewal', async () => {
  const phone = await launchOverdue(MINUTE_MS);
  await tap('设置');
  await phone.updateSettings(MEMBER);
  await phone.updateSettings({isAirplaneMode: false});
  expectText('会员暂时有效');

  act(() => phone.libraries.appState.setState('active'));
  await advanceTime();

  expectText('会员有效');
});

test('Manage subscription opens the store', async () => {
  const phone = await openSettings(MEMBER);

  await tap('管理订阅');

  expect(phone.getEvents('link')).toEqual([
    {
      url: expect.stringContaining(
        IS_IOS ? 'apps.apple.com' : 'play.google.com',
      ),
    },
  ]);
});

test('Manage subscription reports a store that cannot open', async () => {
  await openSettings({...MEMBER, hasUrlHandler: false});

  await tap('管理订阅');

  expectText(/^没能打开应用商店/);
});
