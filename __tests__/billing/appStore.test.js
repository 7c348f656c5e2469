import {
  createTestStore,
  WEEKLY_ID,
  YEARLY_ID,
} from '../support/createTestStore';

const EXPIRES_AT = '2027-01-15T00:00:00.000Z';
const EXPIRY_TIME_MS = Date.parse(EXPIRES_AT);

function createTransaction(fields) {
  return {
    storeProductId: WEEKLY_ID,
    isCurrent: true,
    expiryTimeMs: EXPIRY_TIME_MS,
    graceEndTimeMs: 0,
    revocationTimeMs: 0,
    storeTimeMs: EXPIRY_TIME_MS - 1,
    ...fields,
  };
}

function createStoreWith(...transactionFields) {
  const store = createTestStore('ios');
  store.nativeModule.getTransactions = async () =>
    transactionFields.map(createTransaction);
  return store;
}

function getEntitlement(...transactionFields) {
  return createStoreWith(...transactionFields).billing.getEntitlement();
}

test('a current transaction is active until its expiry', async () => {
  expect(await getEntitlement({})).toMatchObject({
    active: true,
    expiresAt: EXPIRES_AT,
  });
});

test("the store's billing grace period extends the expiry", async () => {
  const expiresAt = '2027-01-21T00:00:00.000Z';

  expect(
    await getEntitlement({
      graceEndTimeMs: Date.parse(expiresAt),
      storeTimeMs: EXPIRY_TIME_MS + 1,
    }),
  ).toMatchObject({active: true, expiresAt});
});

test.each([true, false])(
  'a transaction signed at its expiry has ended, with isCurrent=%s',
  async isCurrent => {
    expect(
      await getEntitlement({isCurrent, storeTimeMs: EXPIRY_TIME_MS}),
    ).toMatchObject({active: false, productId: 'weekly', inactiveReason: null});
  },
);

test('a past transaction signed before its expiry is unconfirmed', async () => {
  expect(await getEntitlement({isCurrent: false})).toMatchObject({
    active: false,
    inactiveReason: 'unconfirmed',
  });
});

test('a refunded transaction ends at its revocation', async () => {
  const expiresAt = '2027-01-09T00:00:00.000Z';

  expect(
    await getEntitlement({revocationTimeMs: Date.parse(expiresAt)}),
  ).toMatchObject({active: false, inactiveReason: 'revoked', expiresAt});
});

test('a current transaction takes precedence over a past one with a later expiry', async () => {
  const pastYearlyFields = {
    storeProductId: YEARLY_ID,
    isCurrent: false,
    expiryTimeMs: Date.parse('2028-01-01T00:00:00Z'),
  };

  expect((await getEntitlement(pastYearlyFields, {})).productId).toBe('weekly');
});

test('an unknown product grants nothing', async () => {
  const {active} = await getEntitlement({storeProductId: 'app.example.other'});

  expect(active).toBe(false);
});

test('a purchase that returns an already known transaction is inactive', async () => {
  const {billing, nativeModule} = createStoreWith({isCurrent: false});
  nativeModule.purchase = async () => [createTransaction()];

  expect((await billing.purchase('weekly')).active).toBe(false);
});

test('getEntitlement never prompts for sign-in', async () => {
  const {billing, nativeModule} = createTestStore('ios');
  const sync = jest.spyOn(nativeModule, 'sync');

  await billing.getEntitlement();

  expect(sync).not.toHaveBeenCalled();
});

test('a dismissed sign-in cancels the restore', async () => {
  const {billing} = createTestStore('ios', {billingMode: 'cancel'});

  await expect(billing.restore()).rejects.toMatchObject({code: 'cancelled'});
});
