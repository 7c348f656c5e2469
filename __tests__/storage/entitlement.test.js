import {openTestStorage} from '../support/storage';

test('has no entitlement before the first save', async () => {
  const {entitlement} = await openTestStorage();

  expect(await entitlement.get()).toBeNull();
});

test('gives the last saved entitlement after a restart', async () => {
  const {entitlement, sqlite} = await openTestStorage();
  const checkedAt = '2026-01-01T00:00:00.000Z';
  const expiresAt = '2027-01-01T00:00:00.000Z';
  const latest = {
    active: false,
    productId: 'yearly',
    expiresAt,
    checkedAt,
    inactiveReason: 'pending',
    clockOffsetMs: 30 * 24 * 60 * 60 * 1000,
  };
  await entitlement.save({
    active: false,
    productId: null,
    expiresAt: null,
    checkedAt,
  });
  await entitlement.save(latest);

  const reopenedStorage = await openTestStorage(sqlite);

  expect(await reopenedStorage.entitlement.get()).toEqual(latest);
});
