import {DAY_MS, skipTime} from '../support/clock';
import {
  createTestMembership,
  PLATFORMS,
  WEEKLY_MEMBER,
} from '../support/createTestMembership';

const WEEK_MS = 7 * DAY_MS;
const NO_LOCAL_COPY = {billingMode: 'noLocalCopy'};

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-10T12:00:00Z')}));
afterEach(() => jest.useRealTimers());

/** Resolves to a weekly member whose device then gets `laterSettings`. */
async function createMember(platform, laterSettings) {
  const context = await createTestMembership({platform, ...WEEKLY_MEMBER});
  context.device.updateSettings(laterSettings);
  await jest.runAllTimersAsync();
  return context;
}

describe.each([
  ['ios', {isAirplaneMode: true}],
  ['ios', {isWifiWithoutInternet: true}],
  ['ios', {isWifiWithoutInternet: true, ...NO_LOCAL_COPY}],
  ['ios', {billingMode: 'unreachable'}],
  ['android', {isAirplaneMode: true, ...NO_LOCAL_COPY}],
  ['android', {isWifiWithoutInternet: true, ...NO_LOCAL_COPY}],
  ['android', {billingMode: 'unreachable'}],
])('on %s with %j', (platform, settings) => {
  test.each([
    ['at expiresAt', 0, 'active', true],
    ['1 ms past expiresAt', 1, 'grace', true],
    ['7 days past expiresAt', WEEK_MS, 'grace', true],
    ['7 days and 1 ms past expiresAt', WEEK_MS + 1, 'expired', false],
  ])('%s', async (_, overdueMs, status, isMember) => {
    const {restartApp} = await createMember(platform, settings);

    skipTime(WEEK_MS + overdueMs);

    expect((await restartApp()).getState()).toMatchObject({
      status,
      isMember,
    });
  });
});

describe.each(PLATFORMS)('on %s', platform => {
  test('a fresh install has never been a member', async () => {
    const {membership} = await createTestMembership({platform});

    expect(membership.getState()).toMatchObject({
      status: 'never',
      productId: null,
      expiresAt: null,
    });
  });

  test('a renewal ends the grace period', async () => {
    const {membership} = await createMember(platform);
    skipTime(WEEK_MS + DAY_MS);

    await membership.refresh();

    expect(membership.getState().status).toBe('active');
  });

  test.each(['expired', 'refunded'])(
    'an update to %s ends the plan at once',
    async storePurchase => {
      const {membership} = await createMember(platform, {storePurchase});

      expect(membership.getState()).toMatchObject({
        status: 'expired',
        productId: 'weekly',
        expiresAt: new Date().toISOString(),
      });
    },
  );
});

describe("on iOS, offline, StoreKit's copy", () => {
  /** Lets StoreKit update its copy while the app is closed, then goes offline. */
  async function updateLocalCopy({billing, device}) {
    await billing.getEntitlement();
    device.updateSettings({isAirplaneMode: true});
  }

  test('of a refund ends the membership', async () => {
    const context = await createMember('ios', {isAirplaneMode: true});
    context.device.updateSettings({storePurchase: 'refunded'});
    context.device.updateSettings({isAirplaneMode: false});
    await updateLocalCopy(context);

    expect((await context.restartApp()).isMember()).toBe(false);
  });

  test('of a renewal moves the 7 days to the end of that period', async () => {
    const context = await createMember('ios');
    skipTime(WEEK_MS);
    await updateLocalCopy(context);

    skipTime(WEEK_MS + DAY_MS);

    expect((await context.restartApp()).getState().status).toBe('grace');
  });
});

test('isMember follows the clock without a refresh', async () => {
  const {membership} = await createMember('ios');

  skipTime(15 * DAY_MS);

  expect(membership.isMember()).toBe(false);
});

test('a refresh without a response still notifies listeners of the grace period', async () => {
  const {membership} = await createMember('ios', {billingMode: 'unreachable'});
  const statuses = [];
  membership.subscribe(() => statuses.push(membership.getState().status));
  skipTime(WEEK_MS + DAY_MS);

  await membership.refresh();

  expect(statuses).toEqual(['grace']);
});

test('an unreadable cache falls back to the store', async () => {
  const {entitlementRepository, restartApp} = await createMember('ios');
  entitlementRepository.get = () => Promise.reject(new Error('I/O error.'));

  expect((await restartApp()).isMember()).toBe(true);
});

test('the state keeps its identity when a refresh changes nothing', async () => {
  const {membership} = await createMember('ios');
  const state = membership.getState();

  await membership.refresh();

  expect(membership.getState()).toBe(state);
});

test('an unsubscribed listener is not called', async () => {
  const {membership} = await createMember('ios');
  const listener = jest.fn();
  const unsubscribe = membership.subscribe(listener);

  unsubscribe();
  await membership.refresh();

  expect(listener).not.toHaveBeenCalled();
});
