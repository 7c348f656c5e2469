import {Platform} from 'react-native';
import {
  createNativeError,
  createPlayPurchase,
  createTestStore,
  createTransaction,
} from '../support/createTestStore';

const createPurchase =
  Platform.OS === 'ios' ? createTransaction : createPlayPurchase;

test("products come weekly first, with the store's prices", async () => {
  const {billing} = createTestStore(Platform.OS);
  expect(await billing.getProducts()).toEqual([
    {productId: 'weekly', price: 'HK$8.00'},
    {productId: 'yearly', price: 'HK$78.00'},
  ]);
});

test('a store that lists no product is unavailable', async () => {
  const {billing, nativeModule} = createTestStore(Platform.OS);
  nativeModule.getProducts.mockResolvedValue([]);
  await expect(billing.getProducts()).rejects.toMatchObject({
    code: 'unavailable',
  });
});

test('a purchase resolves to the entitlement of its plan', async () => {
  const {billing} = createTestStore(Platform.OS);
  expect(await billing.purchase('yearly')).toMatchObject({
    active: true,
    productId: 'yearly',
  });
});

test('a subscriber is not sold a second plan', async () => {
  const {billing, nativeModule} = createTestStore(Platform.OS, [
    createPurchase(),
  ]);
  expect((await billing.purchase('yearly')).productId).toBe('weekly');
  expect(nativeModule.purchase).not.toHaveBeenCalled();
});

test.each([
  ['userCancelled', 'cancelled'],
  ['purchaseNotAllowed', 'refused'],
  ['billingUnavailable', 'refused'],
  ['storeError', 'unavailable'],
  ['ERR_UNEXPECTED', 'unavailable'],
])('native error %s in a purchase becomes %s', async (nativeCode, code) => {
  const {billing, nativeModule} = createTestStore(Platform.OS);
  nativeModule.purchase.mockRejectedValue(createNativeError(nativeCode));
  await expect(billing.purchase('weekly')).rejects.toMatchObject({code});
});

test('an account without purchases has an inactive entitlement', async () => {
  const {billing} = createTestStore(Platform.OS);
  expect(await billing.getEntitlement()).toEqual({
    active: false,
    productId: null,
    expiresAt: null,
    checkedAt: expect.any(String),
  });
});

test('an unknown product grants nothing', async () => {
  const {billing} = createTestStore(Platform.OS, [
    createPurchase({storeProductId: 'app.chengqian.nfc.other'}),
  ]);
  expect((await billing.getEntitlement()).active).toBe(false);
});

test("restore lists the account's purchases", async () => {
  const {billing} = createTestStore(Platform.OS, [createPurchase()]);
  expect(await billing.restore()).toMatchObject([
    {active: true, productId: 'weekly'},
  ]);
});

test('a listener receives transaction updates until it unsubscribes', () => {
  const {billing, emitEvent} = createTestStore(Platform.OS);
  const listener = jest.fn();
  const subscription = billing.addListener(listener);
  emitEvent('onPurchasesChanged');
  subscription.remove();
  emitEvent('onPurchasesChanged');
  expect(listener).toHaveBeenCalledTimes(1);
});
