import {createActions} from './actions';
import {createBatchService} from './batch';
import {createMembership} from './billing';
import {createNfc} from './nfc';
import {openStorage} from './storage';
import {createSettings} from './storage/settings';

/**
 * @typedef {object} Services What `useServices` returns.
 * @property {'ios' | 'android'} platform
 * @property {import('react-native').AppState} appState
 * @property {{createHash: Function}} crypto
 * @property {Awaited<ReturnType<typeof openStorage>>} storage
 * @property {ReturnType<typeof createMembership>} membership
 * @property {ReturnType<typeof createBatchService>} batches
 * @property {ReturnType<typeof createSettings>} settings
 * @property {ReturnType<typeof createNfc>} nfc
 * @property {ReturnType<typeof createActions>} actions
 */

/**
 * Builds and starts the app's services, which last as long as the process.
 * It reads local data only and never waits on the store.
 *
 * @param {object} libraries The modules that only a phone has; see index.js.
 * @param {{onProgress: (fraction: number) => void}} options `onProgress`
 *   follows a database migration.
 * @returns {Promise<Services>}
 */
export async function createServices(libraries, {onProgress}) {
  const {platform, appState, billing, network, settingsStore} = libraries;
  const storage = await openStorage(libraries, {onProgress});
  const actions = createActions(libraries);
  const membership = createMembership({
    appState,
    billing,
    network,
    entitlementRepository: storage.entitlement,
  });
  await membership.load();

  actions.deleteExportedFiles();
  membership.refresh();
  appState.addEventListener('change', state => {
    if (state === 'active') {
      actions.deleteExpiredFiles();
    }
  });

  return {
    platform,
    appState,
    crypto: libraries.crypto,
    storage,
    membership,
    batches: createBatchService({storage, membership}),
    settings: createSettings(settingsStore),
    nfc: createNfc(libraries),
    actions,
  };
}
