import {createNativeError, createStoreConnection} from './connection';

function serializeTransaction(subscription, storeTimeMs) {
  const {storeProductId, state, periodEndTimeMs} = subscription;
  return {
    storeProductId,
    expiryTimeMs: periodEndTimeMs,
    graceEndTimeMs: 0,
    revocationTimeMs: state === 'refunded' ? storeTimeMs : 0,
    storeTimeMs,
  };
}

/** Returns a stand-in for StoreBillingModule.swift. */
export function createAppStoreModule(device) {
  const connection = createStoreConnection(device);

  /** StoreKit has no transaction for a purchase that awaits approval. */
  function listTransactions() {
    const {subscriptions, storeTimeMs} = connection.readLocalCopy();
    return subscriptions
      .filter(({state}) => state !== 'pending')
      .map(subscription => serializeTransaction(subscription, storeTimeMs));
  }

  async function connect() {
    await connection.waitForResponse();
    connection.assertOnline();
  }

  return {
    async getProducts(storeProductIds) {
      if (device.settings.billingMode === 'noStore') {
        throw createNativeError('billingUnavailable');
      }
      await connect();
      return connection.listProducts(storeProductIds);
    },

    /** Computes `isCurrent` from the phone's clock, which is StoreKit's worst case. */
    async getTransactions() {
      const transactions = listTransactions().map(transaction => ({
        ...transaction,
        isCurrent:
          !transaction.revocationTimeMs &&
          transaction.expiryTimeMs > Date.now(),
      }));
      return device.settings.isPurchaseSynced ? transactions : [];
    },

    async purchase(storeProductId) {
      await connect();
      const {billingMode} = device.settings;
      if (billingMode === 'noStore') {
        throw createNativeError('purchaseNotAllowed');
      }
      if (billingMode === 'expiredTransaction') {
        // StoreKit skips the payment sheet and returns an unfinished renewal.
        device.updateSettings({storePurchase: 'expired'});
      } else {
        connection.showPaymentSheet(storeProductId, 'purchaseNotAllowed');
      }
      return listTransactions();
    },

    async sync() {
      await connect();
      if (device.settings.billingMode === 'cancel') {
        throw createNativeError('userCancelled');
      }
      device.updateSettings({isPurchaseSynced: true});
    },

    addListener: connection.addListener,
  };
}
