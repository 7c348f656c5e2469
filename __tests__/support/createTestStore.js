import {createStoreBilling} from '../../src/billing/storeBilling';
import {createError} from '../../src/utils/errors';

export const WEEKLY_ID = 'app.chengqian.nfc.weekly';
export const YEARLY_ID = 'app.chengqian.nfc.yearly';

export function createTransaction(fields) {
  return {
    storeProductId: WEEKLY_ID,
    isCurrent: true,
    expiryTimeMs: Date.parse('2027-01-15T00:00:00Z'),
    graceEndTimeMs: 0,
    revocationTimeMs: 0,
    ...fields,
  };
}

export function createPlayPurchase(fields) {
  return {
    storeProductId: WEEKLY_ID,
    token: 'token-1',
    purchaseTimeMs: Date.now(),
    isPurchased: true,
    isAcknowledged: true,
    isSuspended: false,
    ...fields,
  };
}

export function createNativeError(code) {
  return createError(code, 'The native call failed.');
}

/**
 * Returns the adapter over a stand-in for modules/store-billing that has only
 * the functions of `platform` and reports `purchases`.
 */
export function createTestStore(platform, purchases = []) {
  const listeners = new Set();
  const createPurchase =
    platform === 'ios' ? createTransaction : createPlayPurchase;
  const platformFunctions =
    platform === 'ios'
      ? {
          getTransactions: jest.fn(async () => purchases),
          sync: jest.fn(async () => {}),
        }
      : {
          getPurchases: jest.fn(async () => purchases),
          acknowledge: jest.fn(async () => {}),
        };
  const nativeModule = {
    ...platformFunctions,
    getProducts: jest.fn(async () => [
      {storeProductId: YEARLY_ID, price: 'HK$78.00'},
      {storeProductId: WEEKLY_ID, price: 'HK$8.00'},
    ]),
    purchase: jest.fn(async storeProductId => [
      createPurchase({storeProductId}),
    ]),
    addListener(eventName, listener) {
      const entry = {eventName, listener};
      listeners.add(entry);
      return {remove: () => listeners.delete(entry)};
    },
  };
  const emitEvent = eventName =>
    [...listeners]
      .filter(entry => entry.eventName === eventName)
      .forEach(({listener}) => listener({}));
  return {
    billing: createStoreBilling({nativeModule, platform}),
    nativeModule,
    emitEvent,
  };
}
