import {adjustPhoneClock, DAY_MS, skipTime} from '../support/clock';
import {
  createTestMembership,
  PLATFORMS,
  WEEKLY_MEMBER,
} from '../support/createTestMembership';

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-10T12:00:00Z')}));
afterEach(() => jest.useRealTimers());

async function getStatusAfterRestart({restartApp}) {
  return (await restartApp()).getState().status;
}

async function purchaseWithOffset(platform, productId, offsetDays) {
  const context = await createTestMembership({
    platform,
    clockOffsetMs: offsetDays * DAY_MS,
  });
  await context.membership.purchase(productId);
  await jest.runAllTimersAsync();
  return context;
}

describe.each(PLATFORMS)('on %s', platform => {
  describe.each([-30, 3, 30, 400])('with a clock %i days ahead', offsetDays => {
    test('a purchase is active at once', async () => {
      const {membership} = await purchaseWithOffset(
        platform,
        'weekly',
        offsetDays,
      );

      expect(membership.getState().status).toBe('active');
    });

    test.each([
      ['yearly', 360],
      ['weekly', 20],
    ])('a %s plan is active after %i days', async (productId, dayCount) => {
      const context = await purchaseWithOffset(platform, productId, offsetDays);

      skipTime(dayCount * DAY_MS);

      expect(await getStatusAfterRestart(context)).toBe('active');
    });
  });

  test('a purchase with the clock ahead still ends 7 days after its period', async () => {
    const context = await purchaseWithOffset(platform, 'weekly', 30);
    context.device.updateSettings({billingMode: 'unreachable'});

    skipTime(15 * DAY_MS);

    expect(await getStatusAfterRestart(context)).toBe('expired');
  });

  test('correcting a clock that is ahead does not extend a membership', async () => {
    const context = await purchaseWithOffset(platform, 'weekly', 30);
    adjustPhoneClock(context.device, -30 * DAY_MS);
    await context.restartApp();
    context.device.updateSettings({billingMode: 'unreachable'});

    skipTime(15 * DAY_MS);

    expect(await getStatusAfterRestart(context)).toBe('expired');
  });

  test('a clock set back does not reactivate a membership that the store ended', async () => {
    const context = await createTestMembership({platform, ...WEEKLY_MEMBER});
    context.device.updateSettings({storePurchase: 'expired'});
    await jest.runAllTimersAsync();

    adjustPhoneClock(context.device, -3 * DAY_MS);

    expect(await getStatusAfterRestart(context)).toBe('expired');
  });

  test.each([
    {isAirplaneMode: true},
    {isWifiWithoutInternet: true},
    {billingMode: 'unreachable'},
  ])(
    'with %j, a clock set back does not revive one that ran out',
    async settings => {
      const context = await createTestMembership({platform, ...WEEKLY_MEMBER});
      context.device.updateSettings({billingMode: 'unreachable'});
      skipTime(15 * DAY_MS);
      await context.restartApp();

      context.device.updateSettings({billingMode: 'succeed', ...settings});
      adjustPhoneClock(context.device, -14 * DAY_MS);

      expect(await getStatusAfterRestart(context)).toBe('expired');
    },
  );

  test('an expiry while the app is open is stored when the user leaves it', async () => {
    const context = await createTestMembership({platform, ...WEEKLY_MEMBER});
    context.device.updateSettings({billingMode: 'unreachable'});
    skipTime(15 * DAY_MS);
    context.appState.setState('background');
    await jest.runAllTimersAsync();

    adjustPhoneClock(context.device, -14 * DAY_MS);

    expect(await getStatusAfterRestart(context)).toBe('expired');
  });

  test('a member whose clock was briefly a year ahead is active again online', async () => {
    const context = await createTestMembership({platform, ...WEEKLY_MEMBER});
    context.device.updateSettings({billingMode: 'unreachable'});
    adjustPhoneClock(context.device, 365 * DAY_MS);
    await context.restartApp();

    adjustPhoneClock(context.device, -365 * DAY_MS);
    context.device.updateSettings({billingMode: 'succeed'});

    expect(await getStatusAfterRestart(context)).toBe('active');
  });
});
