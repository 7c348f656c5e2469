import {createNativeError} from '../../dev/store/connection';
import {WEEKLY_MEMBER} from '../support/createTestMembership';
import {
  createTestStore,
  WEEKLY_ID,
  YEARLY_ID,
} from '../support/createTestStore';

function getEntitlement(purchaseFields) {
  const {billing, nativeModule} = createTestStore('android');
  nativeModule.getPurchases = async () => [
    {isPurchased: true, isAcknowledged: true, ...purchaseFields},
  ];
  return billing.getEntitlement();
}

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

    const {expiresAt} = await getEntitlement({storeProductId, purchaseTimeMs});

    expect(expiresAt).toBe(`${expiryDate}T12:00:00.000Z`);
  },
);

test('an unknown product grants nothing', async () => {
  const {active} = await getEntitlement({storeProductId: 'app.example.other'});

  expect(active).toBe(false);
});

describe.each(['pending', 'suspended'])('a %s purchase', storePurchase => {
  const settings = {...WEEKLY_MEMBER, storePurchase};

  test('is inactive for that reason', async () => {
    const {billing} = createTestStore('android', settings);

    expect(await billing.getEntitlement()).toMatchObject({
      active: false,
      productId: 'weekly',
      inactiveReason: storePurchase,
    });
  });

  test('keeps the other plan from being sold', async () => {
    const {billing, device} = createTestStore('android', settings);

    await billing.purchase('yearly');

    expect(device.events).toEqual([]);
  });
});

test('a product that is already owned is queried again', async () => {
  const {billing, nativeModule} = createTestStore('android', WEEKLY_MEMBER);
  jest.spyOn(nativeModule, 'getPurchases').mockResolvedValueOnce([]);

  expect((await billing.purchase('weekly')).active).toBe(true);
});

describe('acknowledgement', () => {
  function createStore(settings) {
    const {billing, nativeModule} = createTestStore('android', settings);
    const acknowledge = jest.spyOn(nativeModule, 'acknowledge');
    return {billing, nativeModule, acknowledge};
  }

  test('follows a new purchase', async () => {
    const {billing, nativeModule} = createStore();

    await billing.purchase('weekly');

    expect(await nativeModule.getPurchases()).toMatchObject([
      {isAcknowledged: true},
    ]);
  });

  test('is not repeated after it succeeds', async () => {
    const {billing, acknowledge} = createStore(WEEKLY_MEMBER);

    await billing.getEntitlement();
    await billing.getEntitlement();

    expect(acknowledge).toHaveBeenCalledTimes(1);
  });

  test('skips a pending purchase', async () => {
    const {billing, acknowledge} = createStore({storePurchase: 'pending'});

    await billing.getEntitlement();

    expect(acknowledge).not.toHaveBeenCalled();
  });

  test('does not block the membership when it fails', async () => {
    const {billing, acknowledge} = createStore(WEEKLY_MEMBER);
    acknowledge.mockRejectedValue(createNativeError('storeError'));

    expect((await billing.getEntitlement()).active).toBe(true);
  });

  test('is retried by the next query', async () => {
    const {billing, acknowledge} = createStore(WEEKLY_MEMBER);
    acknowledge.mockRejectedValue(createNativeError('storeError'));

    await billing.getEntitlement();
    await billing.getEntitlement();

    expect(acknowledge).toHaveBeenCalledTimes(2);
  });
});

test.each(['getEntitlement', 'purchase'])(
  'without Google Play, %s is unavailable',
  async methodName => {
    const {billing} = createTestStore('android', {billingMode: 'noStore'});

    await expect(billing[methodName]('weekly')).rejects.toMatchObject({
      code: 'unavailable',
    });
  },
);
