import {createStoreBilling} from '../src/billing/storeBilling';
import {createAppStoreModule} from './store/appStoreModule';
import {createPlayStoreModule} from './store/playStoreModule';

/** Returns the stand-in for modules/store-billing of each platform. */
export function createStoreModules(device) {
  return {
    ios: createAppStoreModule(device),
    android: createPlayStoreModule(device),
  };
}

/**
 * Returns the Billing interface: the app's own adapter over the stand-in of the
 * device's platform, which the preview can change. Its state is in memory, and
 * `billingMode` makes it succeed, cancel, refuse, be slow or be unreachable.
 */
export function createBilling(device) {
  const nativeModules = createStoreModules(device);

  const delegateMethod = methodName => parameter => {
    const {platform} = device.settings;
    const nativeModule = nativeModules[platform];
    return createStoreBilling({nativeModule, platform})[methodName](parameter);
  };

  return {
    getProducts: delegateMethod('getProducts'),
    purchase: delegateMethod('purchase'),
    restore: delegateMethod('restore'),
    getEntitlement: delegateMethod('getEntitlement'),
    addListener: delegateMethod('addListener'),
  };
}
