import {SLOW_DELAY_MS} from '../../dev/store/connection';
import {createEntitlement} from '../../src/billing/entitlement';
import {waitMs} from '../../src/utils/timers';
import {DAY_MS, skipTime} from '../support/clock';
import {
  createTestMembership,
  PLATFORMS,
  WEEKLY_MEMBER,
} from '../support/createTestMembership';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startPendingPurchase(platform) {
  const context = await createTestMembership({
    platform,
    billingMode: 'pending',
  });
  await context.membership.purchase('yearly');
  return context;
}

describe.each(PLATFORMS)('on %s', platform => {
  describe('a purchase', () => {
    test('activates the chosen plan', async () => {
      const {membership} = await createTestMembership({platform});

      expect(await membership.purchase('weekly')).toBe('active');
      expect(membership.getState()).toMatchObject({
        status: 'active',
        productId: 'weekly',
      });
    });

    test('persists across a restart without the store', async () => {
      const {membership, device, restartApp} = await createTestMembership({
        platform,
      });
      await membership.purchase('yearly');
      device.updateSettings({billingMode: 'unreachable'});

      expect((await restartApp()).isMember()).toBe(true);
    });

    test.each([
      ['cancel', 'cancelled'],
      ['refuse', 'refused'],
      ['unreachable', 'unavailable'],
      ['pending', 'pending'],
    ])(
      'in mode %s gives %s and no membership',
      async (billingMode, outcome) => {
        const {membership} = await createTestMembership({
          platform,
          billingMode,
        });

        expect(await membership.purchase('weekly')).toBe(outcome);
        expect(membership.isMember()).toBe(false);
      },
    );

    test('by a subscriber of the other plan gives restored', async () => {
      const {membership} = await createTestMembership({
        platform,
        ...WEEKLY_MEMBER,
      });

      expect(await membership.purchase('yearly')).toBe('restored');
    });

    test('renews a membership that has expired', async () => {
      const {membership} = await createTestMembership({
        platform,
        ...WEEKLY_MEMBER,
        storePurchase: 'expired',
      });

      expect(await membership.purchase('weekly')).toBe('active');
    });

    test('stays active when the cache write fails', async () => {
      const {membership, entitlementRepository} = await createTestMembership({
        platform,
      });
      entitlementRepository.save = () =>
        Promise.reject(new Error('Disk full.'));

      await membership.purchase('weekly');

      expect(membership.isMember()).toBe(true);
    });

    test('is not undone by the late response to an earlier refresh', async () => {
      const {membership, billing} = await createTestMembership({platform});
      jest
        .spyOn(billing, 'getEntitlement')
        .mockImplementationOnce(() => waitMs(1000).then(createEntitlement));
      membership.refresh();

      await membership.purchase('weekly');
      await jest.runAllTimersAsync();

      expect(membership.isMember()).toBe(true);
    });
  });

  describe('during a slow purchase', () => {
    async function startSlowPurchase() {
      const {membership, device} = await createTestMembership({platform});
      device.updateSettings({billingMode: 'slow'});
      return {membership, request: membership.purchase('yearly')};
    }

    test.each(['purchase', 'restore'])('a %s is busy', async methodName => {
      const {membership} = await startSlowPurchase();

      expect(await membership[methodName]('weekly')).toBe('busy');
    });

    test('the first plan is bought after 3 s', async () => {
      const {membership, request} = await startSlowPurchase();
      membership.purchase('weekly');

      await jest.advanceTimersByTimeAsync(SLOW_DELAY_MS);

      expect(await request).toBe('active');
      expect(membership.getState().productId).toBe('yearly');
    });
  });

  describe('a pending purchase', () => {
    test('activates when it is approved', async () => {
      const {membership, device} = await startPendingPurchase(platform);

      device.updateSettings({storePurchase: 'active'});
      await jest.runAllTimersAsync();

      expect(membership.isMember()).toBe(true);
    });

    test('keeps the other plan from being sold after a restart', async () => {
      const {device, restartApp} = await startPendingPurchase(platform);
      const membership = await restartApp();

      expect(await membership.purchase('weekly')).toBe('pending');
      expect(device.settings.storeProductId).toBe('yearly');
    });

    test('is cleared a day after it was declined', async () => {
      const {device, restartApp} = await startPendingPurchase(platform);

      device.updateSettings({storePurchase: 'none'});
      skipTime(DAY_MS + 1);

      expect((await restartApp()).getState().status).toBe('never');
    });
  });
});

test('on iOS, an ended subscription does not clear a pending purchase', async () => {
  const {device, restartApp} = await startPendingPurchase('ios');

  device.updateSettings({storePurchase: 'expired'});

  expect((await restartApp()).getState().status).toBe('pending');
});

test('on Android, a purchase is pending for as long as Play reports it', async () => {
  const {restartApp} = await startPendingPurchase('android');

  skipTime(3 * DAY_MS);

  expect((await restartApp()).getState().status).toBe('pending');
});

test('on iOS, a purchase that returns an expired transaction is incomplete', async () => {
  const {membership} = await createTestMembership({
    billingMode: 'expiredTransaction',
  });

  expect(await membership.purchase('weekly')).toBe('incomplete');
  expect(membership.isMember()).toBe(false);
});
