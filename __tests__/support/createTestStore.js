import {createStoreModules} from '../../dev/billing.fake';
import {createDevice} from '../../dev/device';
import {createStoreBilling} from '../../src/billing/storeBilling';

export const WEEKLY_ID = 'app.chengqian.nfc.weekly';
export const YEARLY_ID = 'app.chengqian.nfc.yearly';

/** Returns the store adapter of `platform` and the native stand-in under it. */
export function createTestStore(platform, settings) {
  const device = createDevice({platform, ...settings});
  const nativeModule = createStoreModules(device)[platform];
  const billing = createStoreBilling({nativeModule, platform});
  return {billing, device, nativeModule};
}
