import {createActions} from './actions';
import {createMembership} from './billing';
import {createNfc} from './nfc';
import {openStorage} from './storage';
import {createSettings} from './storage/settings';

/**
 * Builds the app's services on `libraries`, the modules that only a phone has.
 * It reads local data only and never waits on the store.
 */
export async function createServices(libraries) {
  const {platform, appState, billing, network, settingsStore} = libraries;
  const storage = await openStorage(libraries);
  const membership = createMembership({
    billing,
    network,
    entitlementRepository: storage.entitlement,
  });
  await membership.load();
  return {
    platform,
    appState,
    storage,
    membership,
    settings: createSettings(settingsStore),
    nfc: createNfc(libraries),
    actions: createActions(libraries),
  };
}
