import {createNativeError, createStoreConnection} from './connection';

// Play omits a subscription that has expired or was refunded.
const OWNED_STATES = ['active', 'pending', 'suspended'];

/** Returns a stand-in for StoreBillingModule.kt. */
export function createPlayStoreModule(device) {
  const connection = createStoreConnection(device);
  const acknowledgedTokens = new Set();
  let isLaunchQuery = false;

  function serializePurchase({storeProductId, state, startTimeMs}) {
    const token = `${storeProductId}@${startTimeMs}`;
    return {
      storeProductId,
      token,
      purchaseTimeMs: startTimeMs,
      isPurchased: state !== 'pending',
      isAcknowledged: acknowledgedTokens.has(token),
      isSuspended: state === 'suspended',
    };
  }

  function listPurchases() {
    return connection
      .readLocalCopy()
      .subscriptions.filter(({state}) => OWNED_STATES.includes(state))
      .map(serializePurchase);
  }

  async function connect() {
    if (device.settings.billingMode === 'noStore') {
      throw createNativeError('billingUnavailable');
    }
    await connection.waitForResponse();
  }

  return {
    /** Play lists its products offline too. */
    async getProducts(storeProductIds) {
      await connect();
      return connection.listProducts(storeProductIds);
    },

    async getPurchases() {
      // After a reinstall, Play's copy can lack the purchase at launch.
      const isCopyStale = isLaunchQuery && !device.settings.isPurchaseSynced;
      isLaunchQuery = false;
      await connect();
      const purchases = isCopyStale ? [] : listPurchases();
      if (purchases.length > 0) {
        device.updateSettings({isPurchaseSynced: true});
      }
      return device.settings.billingMode === 'oldPlayStore'
        ? purchases.filter(({isSuspended}) => !isSuspended)
        : purchases;
    },

    /** Play sells the other plan side by side, and refuses only the same one. */
    async purchase(storeProductId) {
      connection.assertOnline();
      if (
        listPurchases().some(item => item.storeProductId === storeProductId)
      ) {
        throw createNativeError('alreadyOwned');
      }
      connection.showPaymentSheet(storeProductId, 'billingUnavailable');
      return listPurchases();
    },

    async acknowledge(token) {
      connection.assertOnline();
      acknowledgedTokens.add(token);
    },

    addListener(eventName, listener) {
      isLaunchQuery = true;
      return connection.addListener(eventName, listener);
    },
  };
}
