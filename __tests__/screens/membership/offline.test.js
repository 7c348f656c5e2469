import {getButton, tap} from '../../support/app';
import {expectText} from '../../support/assertions';
import {DAY_MS, adjustPhoneClock, skipTime} from '../../support/clock';
import {WEEKLY_MEMBER} from '../../support/createTestMembership';
import {
  openPaywall,
  openSettings,
  restartInSettings,
  returnToForeground,
} from '../../support/membership';

const MINUTE_MS = 60 * 1000;
const WEEK_MS = 7 * DAY_MS;

/** Opens Settings `overdueMs` after the expiry, without internet since the purchase. */
async function openSettingsAfterExpiry(overdueMs) {
  const phone = await openSettings(WEEKLY_MEMBER);
  await phone.updateSettings({
    isWifiWithoutInternet: true,
    billingMode: 'noLocalCopy',
  });
  skipTime(WEEK_MS + overdueMs);
  await returnToForeground(phone);
  return phone;
}

describe.each([
  ['a minute inside', WEEK_MS - MINUTE_MS, '会员暂时有效', '添加记录'],
  ['a minute beyond', WEEK_MS + MINUTE_MS, '会员已到期', '恢复购买'],
])(
  'on Wi-Fi without internet, %s the 7 days',
  (_, overdueMs, status, buttonAfterWrite) => {
    test(`Settings shows ${status}`, async () => {
      await openSettingsAfterExpiry(overdueMs);

      expectText(status);
    });

    test(`Write opens the screen with ${buttonAfterWrite}`, async () => {
      await openSettingsAfterExpiry(overdueMs);
      await tap('返回');

      await tap(/^写入/);

      expect(getButton(buttonAfterWrite)).toBeOnTheScreen();
    });
  },
);

test('returning to the foreground online confirms a renewal', async () => {
  const phone = await openSettingsAfterExpiry(MINUTE_MS);
  await phone.updateSettings({isWifiWithoutInternet: false});
  expectText('会员暂时有效');

  await returnToForeground(phone);

  expectText('会员有效');
});

test('a purchase on a phone whose clock is 30 days ahead persists across a restart', async () => {
  const phone = await openPaywall({clockOffsetMs: 30 * DAY_MS});
  await tap(/^每周会员/, 'radio');
  await tap(/^订阅/);

  await restartInSettings(phone);

  expectText('会员有效');
});

test('setting the clock back and restarting does not reactivate a membership', async () => {
  const phone = await openSettingsAfterExpiry(2 * WEEK_MS);

  adjustPhoneClock(phone.device, -20 * DAY_MS);
  await restartInSettings(phone);

  expectText('会员已到期');
});
