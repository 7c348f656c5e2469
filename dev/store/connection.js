import dayjs from 'dayjs';
import {
  findProductId,
  getStoreProductId,
  PERIOD_UNITS,
} from '../../src/billing/products';
import {waitMs} from '../../src/utils/timers';

export const SLOW_DELAY_MS = 3000;

const PRICES = {weekly: '¥8.00', yearly: '¥68.00'};

/** Returns an error as Expo delivers one from a native module. */
export function createNativeError(code) {
  return Object.assign(new Error(`Store request failed: ${code}`), {code});
}

/** Returns the `[productId, state]` pairs of the store account. */
function listAccountStates({storePurchase, storeProductId}) {
  if (storePurchase === 'several') {
    return [
      ['weekly', 'active'],
      ['yearly', 'active'],
    ];
  }
  return storePurchase === 'none' ? [] : [[storeProductId, storePurchase]];
}

/**
 * Returns a subscription that entered `state` at `changeTimeMs`, as the store
 * has it at `storeTimeMs`. An active one renews itself.
 */
function createSubscription([productId, state], changeTimeMs, storeTimeMs) {
  const unit = PERIOD_UNITS[productId];
  const hasEnded = ['expired', 'suspended'].includes(state);
  const start = dayjs(changeTimeMs).subtract(hasEnded ? 1 : 0, unit);
  const renewalCount =
    state === 'active' ? Math.max(0, dayjs(storeTimeMs).diff(start, unit)) : 0;
  return {
    storeProductId: getStoreProductId(productId),
    state,
    startTimeMs: start.valueOf(),
    periodStartTimeMs: start.add(renewalCount, unit).valueOf(),
    periodEndTimeMs: start.add(renewalCount + 1, unit).valueOf(),
  };
}

/**
 * Returns what both store stand-ins share: the account on the store's server,
 * and the phone's copy of it, which is updated only while the phone is online.
 * docs/membership.md lists the settings.
 */
export function createStoreConnection(device) {
  const listeners = new Set();
  const getStoreTimeMs = () => Date.now() - device.settings.clockOffsetMs;
  const getAccountKey = () => String(listAccountStates(device.settings));
  const isOnline = () =>
    !device.settings.isAirplaneMode && !device.settings.isWifiWithoutInternet;
  let accountKey = getAccountKey();
  let changeTimeMs = getStoreTimeMs();
  let localCopy = fetchAccount();

  function fetchAccount() {
    const storeTimeMs = getStoreTimeMs();
    const subscriptions = listAccountStates(device.settings).map(entry =>
      createSubscription(entry, changeTimeMs, storeTimeMs),
    );
    return {subscriptions, storeTimeMs};
  }

  function assertAvailable() {
    if (device.settings.billingMode === 'unreachable') {
      throw createNativeError('storeError');
    }
  }

  device.subscribe(() => {
    if (accountKey !== getAccountKey()) {
      accountKey = getAccountKey();
      changeTimeMs = getStoreTimeMs();
      if (isOnline() && device.settings.isPurchaseSynced) {
        listeners.forEach(listener => listener({}));
      }
    }
  });

  return {
    async waitForResponse() {
      if (device.settings.billingMode === 'slow') {
        await waitMs(SLOW_DELAY_MS);
      }
      assertAvailable();
    },

    assertOnline() {
      if (!isOnline()) {
        throw createNativeError('storeError');
      }
    },

    /** Returns `{subscriptions, storeTimeMs}` as of the last time online. */
    readLocalCopy() {
      assertAvailable();
      if (isOnline()) {
        localCopy = fetchAccount();
      } else if (device.settings.billingMode === 'noLocalCopy') {
        return {...localCopy, subscriptions: []};
      }
      return localCopy;
    },

    listProducts: storeProductIds =>
      storeProductIds.map(storeProductId => ({
        storeProductId,
        price: PRICES[findProductId(storeProductId)],
      })),

    /** Imitates the payment sheet. `refusalCode` is the store's for a refusal. */
    showPaymentSheet(storeProductId, refusalCode) {
      const {billingMode} = device.settings;
      const productId = findProductId(storeProductId);
      device.recordEvent('payment', {productId});
      if (billingMode === 'cancel') {
        throw createNativeError('userCancelled');
      }
      if (billingMode === 'refuse') {
        throw createNativeError(refusalCode);
      }
      device.updateSettings({
        storePurchase: billingMode === 'pending' ? 'pending' : 'active',
        storeProductId: productId,
        isPurchaseSynced: true,
      });
    },

    addListener(eventName, listener) {
      if (eventName === 'onPurchasesChanged') {
        listeners.add(listener);
      }
      return {remove: () => listeners.delete(listener)};
    },
  };
}
