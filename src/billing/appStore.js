import dayjs from 'dayjs';
import {
  createEntitlement,
  getExpiryTimeMs,
  selectEntitlement,
} from './entitlement';
import {findProductId, STORE_PRODUCT_IDS} from './products';

// Apple drops an unanswered Ask to Buy request then, and reports no refusal.
const APPROVAL_TIMEOUT_HOURS = 24;

/** A time that does not apply is 0 in `transaction`. */
function convertTransaction(transaction) {
  const {expiryTimeMs, graceEndTimeMs, revocationTimeMs, storeTimeMs} =
    transaction;
  const endTimeMs = revocationTimeMs || Math.max(expiryTimeMs, graceEndTimeMs);
  const fields = {
    productId: findProductId(transaction.storeProductId),
    expiresAt: new Date(endTimeMs).toISOString(),
    storeTimeMs,
  };
  if (revocationTimeMs) {
    return createEntitlement({...fields, inactiveReason: 'revoked'});
  }
  if (storeTimeMs >= endTimeMs) {
    return createEntitlement(fields);
  }
  return transaction.isCurrent
    ? createEntitlement({...fields, active: true})
    : createEntitlement({...fields, inactiveReason: 'unconfirmed'});
}

function convertTransactions(transactions) {
  return transactions
    .filter(({storeProductId}) => findProductId(storeProductId))
    .map(convertTransaction);
}

/** @returns {import('./storeBilling').Store} Over StoreBillingModule.swift. */
export function createAppStore(nativeModule) {
  async function queryEntitlements() {
    return convertTransactions(
      await nativeModule.getTransactions(STORE_PRODUCT_IDS),
    );
  }

  return {
    refusalCode: 'purchaseNotAllowed',

    async queryEntitlement() {
      const entitlements = await queryEntitlements();
      // StoreKit's copy can be empty without internet, which iOS cannot detect.
      return entitlements.length > 0
        ? selectEntitlement(entitlements)
        : createEntitlement({inactiveReason: 'unconfirmed'});
    },

    async restoreEntitlements() {
      await nativeModule.sync();
      return queryEntitlements();
    },

    async purchaseProduct(storeProductId, previousEntitlement) {
      const [transaction] = await nativeModule.purchase(storeProductId);
      if (!transaction) {
        return createEntitlement({
          productId: findProductId(storeProductId),
          expiresAt: dayjs().add(APPROVAL_TIMEOUT_HOURS, 'hour').toISOString(),
          inactiveReason: 'pending',
        });
      }
      // StoreKit can report success with a transaction of an earlier period.
      // The phone's clock cannot tell, because it may be wrong.
      const isNew =
        transaction.expiryTimeMs > getExpiryTimeMs(previousEntitlement);
      return {...convertTransaction({...transaction, isCurrent: isNew}), isNew};
    },
  };
}
