import {createAppProcess} from '../../dev/appProcess';
import {createAppState} from '../../dev/appState.fake';
import {createBilling} from '../../dev/billing.fake';
import {createDevice} from '../../dev/device';
import {createNetwork} from '../../dev/network.fake';
import {createMembership} from '../../src/billing';

export const PLATFORMS = ['ios', 'android'];

/** The settings of a device on which the weekly plan was bought just now. */
export const WEEKLY_MEMBER = {
  storePurchase: 'active',
  storeProductId: 'weekly',
  isPurchaseSynced: true,
};

/**
 * Returns a refreshed membership over the stand-ins and an in-memory
 * repository. `restartApp` resolves to another one over the same repository.
 */
export async function createTestMembership(settings) {
  const device = createDevice(settings);
  let savedEntitlement = null;
  let appProcess;
  const dependencies = {
    appState: createAppState(),
    billing: createBilling(device),
    network: createNetwork(device),
    entitlementRepository: {
      get: async () => savedEntitlement,
      async save(entitlement) {
        savedEntitlement = entitlement;
      },
    },
  };

  async function restartApp() {
    appProcess?.exit();
    appProcess = createAppProcess(dependencies);
    const membership = createMembership(appProcess.libraries);
    await membership.refresh();
    return membership;
  }

  return {...dependencies, device, restartApp, membership: await restartApp()};
}
