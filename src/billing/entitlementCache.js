import {ignoreError} from '../utils/errors';
import {createEntitlement, getStatus} from './entitlement';
import {
  isTermination,
  isReactivation,
  mergeStoreResponse,
} from './storeResponses';

/**
 * Returns the effective entitlement, held in memory and copied to
 * `repository`. `onChange` is called after each change.
 */
export function createEntitlementCache({
  billing,
  network,
  repository,
  onChange,
}) {
  let entitlement = createEntitlement();
  let loadRequest;
  let lastSequenceNumber = 0;
  let appliedSequenceNumber = 0;

  async function readRepository() {
    // An unreadable cache counts as empty; the store's response replaces it.
    entitlement = (await repository.get().catch(ignoreError)) ?? entitlement;
    onChange();
  }

  const load = () => (loadRequest ??= readRepository());

  async function setEntitlement(newEntitlement) {
    entitlement = newEntitlement;
    onChange();
    // A failed write must not undo a purchase; the next refresh writes again.
    await repository.save(newEntitlement).catch(ignoreError);
  }

  async function isOnline() {
    return (await network.getNetworkStateAsync()).isInternetReachable;
  }

  /** Both stores respond from the phone's copy, which is outdated offline. */
  async function isResponseCurrent(response) {
    if (isReactivation(entitlement, response)) {
      // iOS counts any Wi-Fi as online, but lists no products without internet.
      const products = await billing.getProducts().catch(() => []);
      return products.length > 0 && isOnline();
    }
    return !isTermination(response) || isOnline();
  }

  return {
    load,
    get: () => entitlement,

    /** Returns a number that orders a response among the others. */
    takeSequenceNumber: () => ++lastSequenceNumber,

    /**
     * Applies `response`, unless one with a higher `sequenceNumber` was applied.
     * Resolves to false if it cannot be trusted while the phone is offline.
     */
    async applyStoreResponse(response, sequenceNumber) {
      await load();
      if (!(await isResponseCurrent(response))) {
        return false;
      }
      if (sequenceNumber > appliedSequenceNumber) {
        appliedSequenceNumber = sequenceNumber;
        await setEntitlement(mergeStoreResponse(entitlement, response));
      }
      return true;
    },

    /** Stores an expiry by the clock, so that setting it back does not undo it. */
    async recordExpiry() {
      await load();
      if (entitlement.active && getStatus(entitlement) === 'expired') {
        await setEntitlement({...entitlement, active: false});
      }
    },
  };
}
