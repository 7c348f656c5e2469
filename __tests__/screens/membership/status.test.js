import {IS_IOS, MEMBER, getButton, tap} from '../../support/app';
import {expectNoButton, expectText} from '../../support/assertions';
import {openSettings} from '../../support/membership';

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
  const phone = await openSettings(MEMBER);
  await phone.updateSettings({storePurchase: 'expired'});

  await tap(/^会员已到期/);

  expect(getButton(/^订阅/)).toBeOnTheScreen();
});

test('the status follows the store while Settings is open', async () => {
  const phone = await openSettings(MEMBER);

  await phone.updateSettings({storePurchase: 'expired'});

  expectText('会员已到期');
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
