import {
  createNativeError,
  createPlayPurchase,
  createTestStore,
  WEEKLY_ID,
  YEARLY_ID,
} from '../support/createTestStore';

const createStoreWith = fields =>
  createTestStore('android', [createPlayPurchase(fields)]);

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-10T12:00:00Z')}));
afterEach(() => jest.useRealTimers());

test.each([
  ['a new weekly plan', WEEKLY_ID, '2027-01-10', '2027-01-17'],
  ['a renewed weekly plan', WEEKLY_ID, '2026-12-16', '2027-01-13'],
  ['a renewed yearly plan', YEARLY_ID, '2025-01-20', '2027-01-20'],
  [
    'a purchase ahead of the device clock',
    WEEKLY_ID,
    '2027-01-20',
    '2027-01-27',
  ],
])(
  '%s expires at the end of its current period',
  async (_, storeProductId, purchaseDate, expiryDate) => {
    const purchaseTimeMs = Date.parse(`${purchaseDate}T12:00:00Z`);
    const {billing} = createStoreWith({storeProductId, purchaseTimeMs});
    const {expiresAt} = await billing.getEntitlement();
    expect(expiresAt).toBe(`${expiryDate}T12:00:00.000Z`);
  },
);

test('a suspended subscription is inactive', async () => {
  const {billing} = createStoreWith({isSuspended: true});
  expect((await billing.getEntitlement()).active).toBe(false);
});

test('a pending purchase grants nothing', async () => {
  const {billing} = createStoreWith({isPurchased: false});
  expect(await billing.getEntitlement()).toMatchObject({
    active: false,
    productId: null,
  });
});

test('a product that is already owned is queried again', async () => {
  const {billing, nativeModule} = createStoreWith();
  nativeModule.getPurchases.mockResolvedValueOnce([]);
  nativeModule.purchase.mockRejectedValue(createNativeError('alreadyOwned'));
  expect((await billing.purchase('weekly')).active).toBe(true);
});

describe('acknowledgement', () => {
  test('follows a new purchase', async () => {
    const {billing, nativeModule} = createTestStore('android');
    nativeModule.purchase.mockResolvedValue([
      createPlayPurchase({isAcknowledged: false}),
    ]);
    await billing.purchase('weekly');
    expect(nativeModule.acknowledge).toHaveBeenCalledWith('token-1');
  });

  test.each([
    ['acknowledged', {isAcknowledged: true}],
    ['pending', {isAcknowledged: false, isPurchased: false}],
  ])('skips a purchase that is %s', async (_, fields) => {
    const {billing, nativeModule} = createStoreWith(fields);
    await billing.getEntitlement();
    expect(nativeModule.acknowledge).not.toHaveBeenCalled();
  });

  test('does not withhold the membership when it fails', async () => {
    const {billing, nativeModule} = createStoreWith({isAcknowledged: false});
    nativeModule.acknowledge.mockRejectedValue(createNativeError('storeError'));
    expect((await billing.getEntitlement()).active).toBe(true);
  });

  test('is retried by the next query', async () => {
    const {billing, nativeModule} = createStoreWith({isAcknowledged: false});
    nativeModule.acknowledge.mockRejectedValue(createNativeError('storeError'));
    await billing.getEntitlement();
    await billing.getEntitlement();
    expect(nativeModule.acknowledge).toHaveBeenCalledTimes(2);
  });
});

describe('without Google Play', () => {
  const error = createNativeError('billingUnavailable');

  test('there are no products', async () => {
    const {billing, nativeModule} = createTestStore('android');
    nativeModule.getProducts.mockRejectedValue(error);
    expect(await billing.getProducts()).toEqual([]);
  });

  test('the entitlement is unknown rather than inactive', async () => {
    const {billing, nativeModule} = createTestStore('android');
    nativeModule.getPurchases.mockRejectedValue(error);
    await expect(billing.getEntitlement()).rejects.toMatchObject({
      code: 'unavailable',
    });
  });
});
