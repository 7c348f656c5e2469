import {createMembership} from '../../src/billing';
import {createEntitlement} from '../../src/billing/entitlement';
import {
  createTestMembership,
  createWeeklyEntitlement,
  DAY_MS,
} from '../support/createTestMembership';

const OFFLINE = {isAirplaneMode: true};
const MEMBER = {storePurchase: 'active', isPurchaseSynced: true};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a fresh install has never been a member', async () => {
  const {membership} = await createTestMembership();
  await membership.refresh();
  expect(membership.getSnapshot()).toEqual({
    status: 'never',
    productId: null,
    expiresAt: null,
  });
});

test('load does not wait on the store', async () => {
  const {membership} = await createTestMembership(
    {billingMode: 'slow'},
    createWeeklyEntitlement(DAY_MS),
  );
  expect(membership.isMember()).toBe(true);
});

test.each([
  ['at expiresAt', 0, 'active', true],
  ['1 ms past expiresAt', 1, 'grace', true],
  ['7 days past expiresAt', 7 * DAY_MS, 'grace', true],
  ['7 days and 1 ms past expiresAt', 7 * DAY_MS + 1, 'expired', false],
])('offline %s', async (_, overdueMs, status, isMember) => {
  const {membership} = await createTestMembership(
    OFFLINE,
    createWeeklyEntitlement(-overdueMs),
  );
  await membership.refresh();
  expect(membership.getSnapshot().status).toBe(status);
  expect(membership.isMember()).toBe(isMember);
});

test('isMember follows the clock without a refresh', async () => {
  const {membership} = await createTestMembership(
    OFFLINE,
    createWeeklyEntitlement(DAY_MS),
  );
  jest.advanceTimersByTime(9 * DAY_MS);
  expect(membership.isMember()).toBe(false);
});

test('a refresh without an answer still tells subscribers of an expiry', async () => {
  const {membership} = await createTestMembership(
    OFFLINE,
    createWeeklyEntitlement(DAY_MS),
  );
  const statuses = [];
  membership.subscribe(() => statuses.push(membership.getSnapshot().status));
  jest.advanceTimersByTime(9 * DAY_MS);
  await membership.refresh();
  expect(statuses).toEqual(['expired']);
});

test('a renewal ends the grace period', async () => {
  const {membership} = await createTestMembership(
    MEMBER,
    createWeeklyEntitlement(-DAY_MS),
  );
  await membership.refresh();
  expect(membership.getSnapshot().status).toBe('active');
});

test('"nothing active" while online ends the cached plan now', async () => {
  const {membership} = await createTestMembership(
    {},
    createWeeklyEntitlement(DAY_MS),
  );
  await membership.refresh();
  expect(membership.getSnapshot()).toEqual({
    status: 'expired',
    productId: 'weekly',
    expiresAt: new Date().toISOString(),
  });
});

test('"nothing active" while offline leaves the cache', async () => {
  const {membership, billing} = await createTestMembership(
    OFFLINE,
    createWeeklyEntitlement(DAY_MS),
  );
  billing.getEntitlement = async () => createEntitlement();
  await membership.refresh();
  expect(membership.isMember()).toBe(true);
});

test('a revocation ends the membership while offline', async () => {
  const {membership, billing} = await createTestMembership(
    OFFLINE,
    createWeeklyEntitlement(DAY_MS),
  );
  billing.getEntitlement = async () => createEntitlement({isRevoked: true});
  await membership.refresh();
  expect(membership.isMember()).toBe(false);
});

test('an unreachable store leaves the cache', async () => {
  const {membership} = await createTestMembership(
    {billingMode: 'unreachable'},
    createWeeklyEntitlement(DAY_MS),
  );
  await membership.refresh();
  expect(membership.isMember()).toBe(true);
});

test('a transaction update applies without a refresh call', async () => {
  const {membership, device} = await createTestMembership(MEMBER);
  await membership.refresh();
  device.updateSettings({storePurchase: 'expired'});
  await jest.runAllTimersAsync();
  expect(membership.getSnapshot().status).toBe('expired');
});

test('an unreadable cache falls back to the store', async () => {
  const {dependencies, entitlementRepository} =
    await createTestMembership(MEMBER);
  entitlementRepository.get = () =>
    Promise.reject(new Error('Disk I/O error.'));
  const membership = createMembership(dependencies);
  await membership.refresh();
  expect(membership.isMember()).toBe(true);
});

test('the snapshot keeps its identity when a refresh changes nothing', async () => {
  const {membership} = await createTestMembership(MEMBER);
  await membership.refresh();
  const snapshot = membership.getSnapshot();
  await membership.refresh();
  expect(membership.getSnapshot()).toBe(snapshot);
});

test('an unsubscribed listener is not called', async () => {
  const {membership} = await createTestMembership(MEMBER);
  const listener = jest.fn();
  const unsubscribe = membership.subscribe(listener);
  unsubscribe();
  await membership.refresh();
  expect(listener).not.toHaveBeenCalled();
});
