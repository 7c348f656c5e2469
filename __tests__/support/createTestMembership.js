import {createBilling} from '../../dev/billing.fake';
import {createDevice} from '../../dev/device';
import {createNetwork} from '../../dev/network.fake';
import {createMembership} from '../../src/billing';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns an active weekly entitlement that ends `remainingMs` from now. */
export function createWeeklyEntitlement(remainingMs) {
  return {
    active: true,
    productId: 'weekly',
    expiresAt: new Date(Date.now() + remainingMs).toISOString(),
    checkedAt: new Date().toISOString(),
  };
}

/** Returns a loaded membership over the stand-ins and an in-memory repository. */
export async function createTestMembership(settings, cachedEntitlement = null) {
  const device = createDevice(settings);
  const billing = createBilling(device);
  let savedEntitlement = cachedEntitlement;
  const entitlementRepository = {
    get: async () => savedEntitlement,
    async save(entitlement) {
      savedEntitlement = entitlement;
    },
  };
  const dependencies = {
    billing,
    network: createNetwork(device),
    entitlementRepository,
  };
  const membership = createMembership(dependencies);
  await membership.load();
  return {membership, device, dependencies, ...dependencies};
}
