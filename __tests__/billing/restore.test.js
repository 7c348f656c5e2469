import {
  createTestMembership,
  PLATFORMS,
  WEEKLY_MEMBER,
} from '../support/createTestMembership';

test.each([
  ['ios', 'active', 'restored', 'active'],
  ['ios', 'none', 'none', 'never'],
  ['ios', 'pending', 'none', 'never'],
  ['ios', 'expired', 'expired', 'expired'],
  ['ios', 'suspended', 'expired', 'expired'],
  ['ios', 'refunded', 'expired', 'expired'],
  ['android', 'active', 'restored', 'active'],
  ['android', 'none', 'none', 'never'],
  ['android', 'pending', 'pending', 'pending'],
  ['android', 'expired', 'none', 'never'],
  ['android', 'suspended', 'suspended', 'suspended'],
  ['android', 'refunded', 'none', 'never'],
])(
  'on %s, the store purchase %s gives outcome %s and status %s',
  async (platform, storePurchase, outcome, status) => {
    const {membership} = await createTestMembership({platform, storePurchase});

    expect(await membership.restore()).toBe(outcome);
    expect(membership.getState().status).toBe(status);
  },
);

describe.each(PLATFORMS)('on %s, a restore', platform => {
  test('selects the active purchase that ends last', async () => {
    const {membership} = await createTestMembership({
      platform,
      storePurchase: 'several',
    });

    await membership.restore();

    expect(membership.getState().productId).toBe('yearly');
  });

  test('that finds nothing ends the cached membership', async () => {
    const {membership, device} = await createTestMembership({
      platform,
      ...WEEKLY_MEMBER,
    });
    device.updateSettings({storePurchase: 'none', isPurchaseSynced: false});

    expect(await membership.restore()).toBe('none');
    expect(membership.isMember()).toBe(false);
  });

  test.each([
    {billingMode: 'unreachable'},
    {billingMode: 'noLocalCopy', isAirplaneMode: true},
    {billingMode: 'noLocalCopy', isWifiWithoutInternet: true},
  ])('with %j is unavailable and keeps the membership', async settings => {
    const {membership, device} = await createTestMembership({
      platform,
      ...WEEKLY_MEMBER,
    });
    device.updateSettings(settings);

    expect(await membership.restore()).toBe('unavailable');
    expect(membership.isMember()).toBe(true);
  });

  test('can be retried after a failure', async () => {
    const {membership, device} = await createTestMembership({
      platform,
      storePurchase: 'active',
      billingMode: 'unreachable',
    });
    await membership.restore();
    device.updateSettings({billingMode: 'succeed'});

    expect(await membership.restore()).toBe('restored');
  });
});
