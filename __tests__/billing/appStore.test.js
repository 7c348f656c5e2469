import {
  createNativeError,
  createTestStore,
  createTransaction,
  YEARLY_ID,
} from '../support/createTestStore';

function getEntitlement(...transactionFields) {
  const transactions = transactionFields.map(createTransaction);
  return createTestStore('ios', transactions).billing.getEntitlement();
}

test('a current transaction is active until its expiry', async () => {
  expect(await getEntitlement({})).toMatchObject({
    active: true,
    expiresAt: '2027-01-15T00:00:00.000Z',
  });
});

test("the store's billing grace period extends the expiry", async () => {
  const graceEnd = '2027-01-21T00:00:00.000Z';
  const {expiresAt} = await getEntitlement({
    graceEndTimeMs: Date.parse(graceEnd),
  });
  expect(expiresAt).toBe(graceEnd);
});

test('a past transaction names its plan but is inactive', async () => {
  expect(await getEntitlement({isCurrent: false})).toMatchObject({
    active: false,
    productId: 'weekly',
  });
});

test('a refunded transaction ends at its revocation', async () => {
  const expiresAt = '2027-01-09T00:00:00.000Z';
  expect(
    await getEntitlement({revocationTimeMs: Date.parse(expiresAt)}),
  ).toMatchObject({active: false, isRevoked: true, expiresAt});
});

test('a current transaction takes precedence over a past one with a later expiry', async () => {
  const pastYearly = {
    storeProductId: YEARLY_ID,
    isCurrent: false,
    expiryTimeMs: Date.parse('2028-01-01T00:00:00Z'),
  };
  expect((await getEntitlement(pastYearly, {})).productId).toBe('weekly');
});

test('a purchase that awaits approval is inactive', async () => {
  const {billing, nativeModule} = createTestStore('ios');
  nativeModule.purchase.mockResolvedValue([]);
  expect((await billing.purchase('weekly')).active).toBe(false);
});

test('getEntitlement never prompts for sign-in', async () => {
  const {billing, nativeModule} = createTestStore('ios');
  await billing.getEntitlement();
  expect(nativeModule.sync).not.toHaveBeenCalled();
});

test('a dismissed sign-in cancels the restore', async () => {
  const {billing, nativeModule} = createTestStore('ios');
  nativeModule.sync.mockRejectedValue(createNativeError('userCancelled'));
  await expect(billing.restore()).rejects.toMatchObject({code: 'cancelled'});
});
