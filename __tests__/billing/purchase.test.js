import {createMembership} from '../../src/billing';
import {createEntitlement} from '../../src/billing/entitlement';
import {
  createTestMembership,
  createWeeklyEntitlement,
  DAY_MS,
} from '../support/createTestMembership';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('getProducts', () => {
  test('lists both plans with prices', async () => {
    const {membership} = await createTestMembership();
    expect(await membership.getProducts()).toEqual([
      {productId: 'weekly', price: expect.any(String)},
      {productId: 'yearly', price: expect.any(String)},
    ]);
  });

  test('lists nothing without a store', async () => {
    const {membership} = await createTestMembership({billingMode: 'noStore'});
    expect(await membership.getProducts()).toEqual([]);
  });

  test('rejects when the store is unreachable', async () => {
    const {membership} = await createTestMembership({
      billingMode: 'unreachable',
    });
    await expect(membership.getProducts()).rejects.toMatchObject({
      code: 'unavailable',
    });
  });
});

describe('purchase', () => {
  test('activates the chosen plan', async () => {
    const {membership} = await createTestMembership();
    expect(await membership.purchase('weekly')).toBe('active');
    expect(membership.getSnapshot()).toMatchObject({
      status: 'active',
      productId: 'weekly',
    });
  });

  test('survives a restart', async () => {
    const {membership, dependencies} = await createTestMembership();
    await membership.purchase('yearly');
    const restartedMembership = createMembership(dependencies);
    await restartedMembership.load();
    expect(restartedMembership.isMember()).toBe(true);
  });

  test.each([
    ['cancel', 'cancelled'],
    ['refuse', 'refused'],
    ['unreachable', 'unavailable'],
    ['noStore', 'unavailable'],
    ['pending', 'pending'],
  ])('in mode %s gives %s and no membership', async (billingMode, outcome) => {
    const {membership} = await createTestMembership({billingMode});
    expect(await membership.purchase('weekly')).toBe(outcome);
    expect(membership.isMember()).toBe(false);
  });

  test('completes after a slow answer', async () => {
    const {membership} = await createTestMembership({billingMode: 'slow'});
    const request = membership.purchase('weekly');
    await jest.advanceTimersByTimeAsync(3000);
    expect(await request).toBe('active');
  });

  test('activates when a pending purchase is approved', async () => {
    const {membership, device} = await createTestMembership({
      billingMode: 'pending',
    });
    await membership.purchase('weekly');
    device.updateSettings({storePurchase: 'active'});
    await jest.runAllTimersAsync();
    expect(membership.isMember()).toBe(true);
  });

  test('stays active when the cache write fails', async () => {
    const {membership, entitlementRepository} = await createTestMembership();
    entitlementRepository.save = () => Promise.reject(new Error('Disk full.'));
    expect(await membership.purchase('weekly')).toBe('active');
    expect(membership.isMember()).toBe(true);
  });

  test('is not undone by the late answer to an earlier refresh', async () => {
    const {membership, billing} = await createTestMembership();
    billing.getEntitlement = () =>
      new Promise(resolve => setTimeout(resolve, 1000, createEntitlement()));
    membership.refresh();
    await membership.purchase('weekly');
    await jest.runAllTimersAsync();
    expect(membership.isMember()).toBe(true);
  });
});

describe('restore', () => {
  test('is needed to find an earlier purchase after a reinstall', async () => {
    const {membership} = await createTestMembership({storePurchase: 'active'});
    await membership.refresh();
    expect(membership.isMember()).toBe(false);
    await membership.restore();
    expect(membership.isMember()).toBe(true);
  });

  test.each([
    ['active', 'restored', 'active'],
    ['none', 'none', 'never'],
    ['pending', 'none', 'never'],
    ['expired', 'expired', 'expired'],
  ])(
    'with store purchase %s gives %s',
    async (storePurchase, outcome, status) => {
      const {membership} = await createTestMembership({storePurchase});
      expect(await membership.restore()).toBe(outcome);
      expect(membership.getSnapshot().status).toBe(status);
    },
  );

  test('takes the active purchase that ends last', async () => {
    const {membership} = await createTestMembership({storePurchase: 'several'});
    await membership.restore();
    expect(membership.getSnapshot().productId).toBe('yearly');
  });

  test.each([
    ['cancel', 'cancelled'],
    ['unreachable', 'unavailable'],
  ])(
    'in mode %s gives %s and keeps the membership',
    async (billingMode, outcome) => {
      const {membership} = await createTestMembership(
        {billingMode},
        createWeeklyEntitlement(DAY_MS),
      );
      expect(await membership.restore()).toBe(outcome);
      expect(membership.isMember()).toBe(true);
    },
  );

  test('does not trust an empty answer while offline', async () => {
    const {membership, billing} = await createTestMembership({
      isAirplaneMode: true,
    });
    billing.restore = async () => [];
    expect(await membership.restore()).toBe('unavailable');
  });

  test('can be retried after a failure', async () => {
    const {membership, device} = await createTestMembership({
      storePurchase: 'active',
      isAirplaneMode: true,
    });
    await membership.restore();
    device.updateSettings({isAirplaneMode: false});
    expect(await membership.restore()).toBe('restored');
  });
});

test.each(['purchase', 'restore'])(
  'a double tap on %s sends one request',
  async methodName => {
    const {membership, billing} = await createTestMembership();
    const request = jest.spyOn(billing, methodName);
    await Promise.all([
      membership[methodName]('weekly'),
      membership[methodName]('weekly'),
    ]);
    expect(request).toHaveBeenCalledTimes(1);
  },
);
