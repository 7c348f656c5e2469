import {getButton, launchApp, tap} from '../support/app';
import {expectText} from '../support/assertions';

test('acceptance check 6: Write opens the Paywall for a non-member', async () => {
  await launchApp();

  await tap(/^写入/);

  expectText('橙签会员');
  expect(getButton(/^订阅/)).toBeEnabled();
});

test('acceptance check 11: Restore after a reinstall activates the membership', async () => {
  await launchApp({storePurchase: 'active'});
  await tap('设置');
  expectText('还不是会员');

  await tap('恢复购买');

  expectText('会员有效');
});
