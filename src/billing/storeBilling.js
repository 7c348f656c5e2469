import {createError} from '../utils/errors';
import {createAppStore} from './appStore';
import {isUnsettled} from './entitlement';
import {createPlayStore} from './playStore';
import {getStoreProductId, PRODUCT_IDS, STORE_PRODUCT_IDS} from './products';

/** @typedef {import('./entitlement').Entitlement} Entitlement */

/**
 * @typedef {object} Billing Errors have the code `cancelled`, `refused` or
 *   `unavailable`.
 * @property {() => Promise<{productId: string, price: string}[]>} getProducts
 *   Empty on a device that cannot buy.
 * @property {(productId: string) => Promise<Entitlement>} purchase
 * @property {() => Promise<Entitlement[]>} restore
 * @property {() => Promise<Entitlement>} getEntitlement
 * @property {(listener: () => void) => {remove: () => void}} addListener
 */

/**
 * @typedef {object} Store What differs between the App Store and Google Play.
 * @property {string} refusalCode The native error code of a refused payment.
 * @property {() => Promise<Entitlement>} queryEntitlement
 * @property {() => Promise<Entitlement[]>} restoreEntitlements
 * @property {(storeProductId: string, previousEntitlement: Entitlement) => Promise<Entitlement>} purchaseProduct
 */

/** Rethrows an error of the native module with a code of the Billing interface. */
function throwBillingError(cause, refusalCode = null) {
  const message = `Store request failed: code=${cause.code}`;
  if (cause.code === 'userCancelled') {
    throw createError('cancelled', message, {cause});
  }
  const isRefused = cause.code === refusalCode;
  throw createError(isRefused ? 'refused' : 'unavailable', message, {cause});
}

/** @returns {Billing} Over the native module in modules/store-billing. */
export function createStoreBilling({nativeModule, platform}) {
  const store =
    platform === 'ios'
      ? createAppStore(nativeModule)
      : createPlayStore(nativeModule);

  async function queryProducts() {
    const products = await nativeModule.getProducts(STORE_PRODUCT_IDS);
    if (products.length === 0) {
      throw createError('productUnavailable', 'The store listed no product.');
    }
    return PRODUCT_IDS.flatMap(productId =>
      products
        .filter(
          product => product.storeProductId === getStoreProductId(productId),
        )
        .map(({price}) => ({productId, price})),
    );
  }

  function getEntitlement() {
    return store.queryEntitlement().catch(throwBillingError);
  }

  return {
    getEntitlement,

    getProducts: () =>
      queryProducts().catch(error =>
        error.code === 'billingUnavailable' ? [] : throwBillingError(error),
      ),

    async purchase(productId) {
      const entitlement = await getEntitlement();
      // Play would bill both plans side by side.
      if (entitlement.active || isUnsettled(entitlement)) {
        return entitlement;
      }
      return store
        .purchaseProduct(getStoreProductId(productId), entitlement)
        .catch(error => throwBillingError(error, store.refusalCode));
    },

    restore: () => store.restoreEntitlements().catch(throwBillingError),

    addListener: listener =>
      nativeModule.addListener('onPurchasesChanged', () => listener()),
  };
}
