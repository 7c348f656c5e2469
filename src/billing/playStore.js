import dayjs from 'dayjs';
import {ignoreError} from '../utils/errors';
import {createEntitlement, selectEntitlement} from './entitlement';
import {findProductId, PERIOD_UNITS} from './products';

/** Play reports no expiry, and `purchaseTimeMs` ignores renewals. */
function estimatePeriodEnd(productId, purchaseTimeMs) {
  const unit = PERIOD_UNITS[productId];
  const renewalCount = Math.max(0, dayjs().diff(dayjs(purchaseTimeMs), unit));
  return dayjs(purchaseTimeMs).add(renewalCount + 1, unit);
}

function convertPurchase(purchase) {
  const productId = findProductId(purchase.storeProductId);
  if (purchase.isSuspended) {
    return createEntitlement({productId, inactiveReason: 'suspended'});
  }
  if (!purchase.isPurchased) {
    return createEntitlement({productId, inactiveReason: 'pending'});
  }
  return createEntitlement({
    active: true,
    productId,
    expiresAt: estimatePeriodEnd(
      productId,
      purchase.purchaseTimeMs,
    ).toISOString(),
    // The estimate is on the phone's clock.
    storeTimeMs: Date.now(),
  });
}

/** @returns {import('./storeBilling').Store} Over StoreBillingModule.kt. */
export function createPlayStore(nativeModule) {
  function processPurchases(purchases) {
    const knownPurchases = purchases.filter(({storeProductId}) =>
      findProductId(storeProductId),
    );
    // Play refunds an unacknowledged purchase after three days. A failure does
    // not delay the membership; every later query tries again.
    knownPurchases
      .filter(({isPurchased, isAcknowledged}) => isPurchased && !isAcknowledged)
      .forEach(({token}) => nativeModule.acknowledge(token).catch(ignoreError));
    return knownPurchases.map(convertPurchase);
  }

  async function queryEntitlements() {
    return processPurchases(await nativeModule.getPurchases());
  }

  /** A Play Store app that cannot list suspended subscriptions omits them. */
  async function queryOwnedEntitlement(productId) {
    const entitlement = selectEntitlement(await queryEntitlements());
    return entitlement.productId
      ? entitlement
      : createEntitlement({productId, inactiveReason: 'suspended'});
  }

  return {
    // During a purchase, this is Play's code for a declined payment.
    refusalCode: 'billingUnavailable',

    queryEntitlement: async () => selectEntitlement(await queryEntitlements()),

    restoreEntitlements: queryEntitlements,

    async purchaseProduct(storeProductId) {
      try {
        const purchases = await nativeModule.purchase(storeProductId);
        return selectEntitlement(processPurchases(purchases));
      } catch (error) {
        if (error.code === 'alreadyOwned') {
          return queryOwnedEntitlement(findProductId(storeProductId));
        }
        throw error;
      }
    },
  };
}
