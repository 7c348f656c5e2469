import {createNativeError} from '../../dev/store/connection';
import {PLATFORMS, WEEKLY_MEMBER} from '../support/createTestMembership';
import {createTestStore} from '../support/createTestStore';

describe.each(PLATFORMS)('on %s', platform => {
  test("products come weekly first, with the store's prices", async () => {
    const {billing, nativeModule} = createTestStore(platform);
    const {getProducts} = nativeModule;
    nativeModule.getProducts = ids => getProducts([...ids].reverse());

    expect(await billing.getProducts()).toEqual([
      {productId: 'weekly', price: '¥8.00'},
      {productId: 'yearly', price: '¥68.00'},
    ]);
  });

  test('a device that cannot buy has no products', async () => {
    const {billing} = createTestStore(platform, {billingMode: 'noStore'});

    expect(await billing.getProducts()).toEqual([]);
  });

  test('a store that lists no product is unavailable', async () => {
    const {billing, nativeModule} = createTestStore(platform);
    nativeModule.getProducts = async () => [];

    await expect(billing.getProducts()).rejects.toMatchObject({
      code: 'unavailable',
    });
  });

  test('a purchase resolves to the entitlement of its plan', async () => {
    const {billing} = createTestStore(platform);

    expect(await billing.purchase('yearly')).toMatchObject({
      active: true,
      productId: 'yearly',
    });
  });

  test('a purchase that awaits approval is inactive', async () => {
    const {billing} = createTestStore(platform, {billingMode: 'pending'});

    expect(await billing.purchase('weekly')).toMatchObject({
      active: false,
      inactiveReason: 'pending',
    });
  });

  test('a subscriber is not sold a second plan', async () => {
    const {billing, device} = createTestStore(platform, WEEKLY_MEMBER);

    expect((await billing.purchase('yearly')).productId).toBe('weekly');
    expect(device.events).toEqual([]);
  });

  test('an unknown native error is unavailable and keeps its cause', async () => {
    const {billing, nativeModule} = createTestStore(platform);
    const cause = createNativeError('ERR_UNEXPECTED');
    nativeModule.purchase = () => Promise.reject(cause);

    await expect(billing.purchase('weekly')).rejects.toMatchObject({
      code: 'unavailable',
      cause,
    });
  });

  test('an account without purchases has an inactive entitlement', async () => {
    const {billing} = createTestStore(platform);

    expect(await billing.getEntitlement()).toMatchObject({
      active: false,
      productId: null,
      expiresAt: null,
      checkedAt: expect.any(String),
    });
  });

  test("restore lists the account's purchases", async () => {
    const {billing} = createTestStore(platform, {storePurchase: 'active'});

    expect(await billing.restore()).toMatchObject([
      {active: true, productId: 'yearly'},
    ]);
  });

  test('a listener receives transaction updates until it is removed', () => {
    const {billing, device} = createTestStore(platform, WEEKLY_MEMBER);
    const listener = jest.fn();
    const subscription = billing.addListener(listener);

    device.updateSettings({storePurchase: 'refunded'});
    subscription.remove();
    device.updateSettings({storePurchase: 'active'});

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
