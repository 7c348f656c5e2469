import {endEntitlement, selectEntitlement} from './entitlement';
import {createEntitlementCache} from './entitlementCache';

const MEMBER_STATUSES = ['active', 'grace'];

/**
 * Returns the observable membership over a Billing implementation. Only
 * getProducts rejects. docs/membership.md lists the outcomes and rules.
 */
export function createMembership({billing, network, entitlementRepository}) {
  const cache = createEntitlementCache(entitlementRepository);
  // An answer is stale when one with a higher sequence number was applied.
  let lastSequenceNumber = 0;
  let appliedSequenceNumber = 0;
  let purchaseRequest = null;
  let restoreRequest = null;

  /** Both stores answer from a local copy that can be empty while offline. */
  async function isConclusive({active, isRevoked}) {
    if (active || isRevoked) {
      return true;
    }
    const {isInternetReachable} = await network.getNetworkStateAsync();
    return isInternetReachable;
  }

  async function applyAnswer(entitlement, sequenceNumber) {
    await cache.load();
    if (sequenceNumber > appliedSequenceNumber) {
      appliedSequenceNumber = sequenceNumber;
      await cache.set(
        entitlement.active
          ? entitlement
          : endEntitlement(entitlement, cache.get()),
      );
    }
  }

  async function refresh() {
    const sequenceNumber = ++lastSequenceNumber;
    // The status may have changed with the clock since the last notification.
    cache.notifyListeners();
    try {
      const entitlement = await billing.getEntitlement();
      if (await isConclusive(entitlement)) {
        await applyAnswer(entitlement, sequenceNumber);
      }
    } catch {
      // The cached entitlement stays valid until the store responds.
    }
  }

  async function requestPurchase(productId) {
    try {
      const entitlement = await billing.purchase(productId);
      if (!entitlement.active) {
        return 'pending';
      }
      await applyAnswer(entitlement, ++lastSequenceNumber);
      return 'active';
    } catch ({code}) {
      return ['cancelled', 'refused'].includes(code) ? code : 'unavailable';
    }
  }

  async function requestRestore() {
    const startSequenceNumber = ++lastSequenceNumber;
    try {
      const entitlement = selectEntitlement(await billing.restore());
      if (entitlement.active) {
        // Takes precedence over refreshes that ran while the sign-in sheet was open.
        await applyAnswer(entitlement, ++lastSequenceNumber);
        return 'restored';
      }
      if (!(await isConclusive(entitlement))) {
        return 'unavailable';
      }
      await applyAnswer(entitlement, startSequenceNumber);
      return entitlement.productId ? 'expired' : 'none';
    } catch ({code}) {
      return code === 'cancelled' ? code : 'unavailable';
    }
  }

  billing.addListener(refresh);

  return {
    load: cache.load,
    refresh,
    getSnapshot: cache.getSnapshot,
    subscribe: cache.subscribe,
    isMember: () => MEMBER_STATUSES.includes(cache.getSnapshot().status),
    getProducts: () => billing.getProducts(),
    purchase(productId) {
      purchaseRequest ??= requestPurchase(productId).finally(() => {
        purchaseRequest = null;
      });
      return purchaseRequest;
    },
    restore() {
      restoreRequest ??= requestRestore().finally(() => {
        restoreRequest = null;
      });
      return restoreRequest;
    },
  };
}
