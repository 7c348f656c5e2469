import dayjs from 'dayjs';
import {createError, ignoreError} from '../utils/errors';
import {createEntitlement, selectEntitlement} from './entitlement';
import {getStoreProductId, PERIOD_UNITS, PRODUCT_IDS} from './products';

const STORE_PRODUCT_IDS = PRODUCT_IDS.map(getStoreProductId);

function findProductId(storeProductId) {
  return PRODUCT_IDS.find(id => getStoreProductId(id) === storeProductId);
}

function convertAppStoreTransaction(transaction) {
  // A time that does not apply is 0.
  const {expiryTimeMs, graceEndTimeMs, revocationTimeMs} = transaction;
  const isRevoked = revocationTimeMs > 0;
  const endTimeMs = revocationTimeMs || Math.max(expiryTimeMs, graceEndTimeMs);
  return createEntitlement({
    active: transaction.isCurrent && !isRevoked,
    productId: findProductId(transaction.storeProductId),
    expiresAt: new Date(endTimeMs).toISOString(),
    isRevoked,
  });
}

function convertPlayPurchase({storeProductId, purchaseTimeMs, isSuspended}) {
  const productId = findProductId(storeProductId);
  // Play reports no expiry, and purchaseTimeMs ignores renewals.
  const unit = PERIOD_UNITS[productId];
  const renewalCount = Math.max(0, dayjs().diff(dayjs(purchaseTimeMs), unit));
  const periodEnd = dayjs(purchaseTimeMs).add(renewalCount + 1, unit);
  return createEntitlement({
    active: !isSuspended,
    productId,
    expiresAt: periodEnd.toISOString(),
  });
}

/** Rethrows an error of the native module with a code of the Billing interface. */
function throwBillingError(error, refusalCodes = []) {
  const message = `Store request failed with code ${error.code}: ${error.message}`;
  if (error.code === 'userCancelled') {
    throw createError('cancelled', message);
  }
  const isRefused = refusalCodes.includes(error.code);
  throw createError(isRefused ? 'refused' : 'unavailable', message);
}

/** Returns the Billing interface over the module in modules/store-billing. */
export function createStoreBilling({nativeModule, platform}) {
  function processPlayPurchases(purchases) {
    const paidPurchases = purchases.filter(purchase => purchase.isPurchased);
    // Play refunds an unacknowledged purchase after three days. A failure does
    // not withhold the membership; every later query tries again.
    paidPurchases
      .filter(purchase => !purchase.isAcknowledged)
      .forEach(({token}) => nativeModule.acknowledge(token).catch(ignoreError));
    return paidPurchases.map(convertPlayPurchase);
  }

  function processPurchases(purchases) {
    const knownPurchases = purchases.filter(({storeProductId}) =>
      STORE_PRODUCT_IDS.includes(storeProductId),
    );
    return platform === 'ios'
      ? knownPurchases.map(convertAppStoreTransaction)
      : processPlayPurchases(knownPurchases);
  }

  async function queryEntitlements() {
    const purchases =
      platform === 'ios'
        ? await nativeModule.getTransactions(STORE_PRODUCT_IDS)
        : await nativeModule.getPurchases();
    return processPurchases(purchases);
  }

  async function queryEntitlement() {
    return selectEntitlement(await queryEntitlements());
  }

  async function queryProducts() {
    const products = await nativeModule.getProducts(STORE_PRODUCT_IDS);
    if (products.length === 0) {
      throw createError('productUnavailable', 'The store listed no product.');
    }
    return PRODUCT_IDS.flatMap(productId =>
      products
        .filter(product => findProductId(product.storeProductId) === productId)
        .map(({price}) => ({productId, price})),
    );
  }

  async function purchaseProduct(productId) {
    // Play would bill both plans side by side.
    const currentEntitlement = await queryEntitlement();
    if (currentEntitlement.active) {
      return currentEntitlement;
    }
    try {
      const purchases = await nativeModule.purchase(
        getStoreProductId(productId),
      );
      return selectEntitlement(processPurchases(purchases));
    } catch (error) {
      if (error.code === 'alreadyOwned') {
        return queryEntitlement();
      }
      throw error;
    }
  }

  async function restorePurchases() {
    if (platform === 'ios') {
      await nativeModule.sync();
    }
    return queryEntitlements();
  }

  return {
    getProducts: () =>
      queryProducts().catch(error =>
        error.code === 'billingUnavailable' ? [] : throwBillingError(error),
      ),
    // During a purchase, Play reports a declined payment as billingUnavailable.
    purchase: productId =>
      purchaseProduct(productId).catch(error =>
        throwBillingError(error, ['purchaseNotAllowed', 'billingUnavailable']),
      ),
    restore: () => restorePurchases().catch(throwBillingError),
    getEntitlement: () => queryEntitlement().catch(throwBillingError),
    addListener: listener =>
      nativeModule.addListener('onPurchasesChanged', () => listener()),
  };
}
