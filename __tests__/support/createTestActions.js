import {Platform} from 'react-native';
import {createDevice} from '../../dev/device';
import {createStandIns} from '../../dev/standIns';
import {createActions} from '../../src/actions';

/** Returns actions over the stand-ins; the platform defaults to Platform.OS. */
export function createTestActions(settings) {
  const device = createDevice({platform: Platform.OS, ...settings});
  const standIns = createStandIns(device);
  // As on a phone, iOS has no Wi-Fi panel module.
  const wifiPanel = standIns.platform === 'android' ? standIns.wifiPanel : null;
  const libraries = {...standIns, wifiPanel};
  return {actions: createActions(libraries), device, libraries};
}

export const rejectCall = () =>
  Promise.reject(new Error('Native call failed.'));

export const createPendingPromise = () => new Promise(() => {});
