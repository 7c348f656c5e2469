import {createListeners} from '../utils/listeners';
import {
  UNSETTLED_STATUSES,
  getStatus,
  isUnsettled,
  selectEntitlement,
} from './entitlement';
import {createEntitlementCache} from './entitlementCache';

const MEMBER_STATUSES = ['active', 'grace'];

/**
 * @typedef {object} MembershipState
 * @property {import('./entitlement').MembershipStatus} status
 * @property {boolean} isMember
 * @property {?string} productId
 * @property {?string} expiresAt
 * @property {?string} purchasingProductId The plan of a purchase in progress.
 * @property {boolean} isRestoring
 */

/** The outcome of a store request that threw `error`. */
function getFailureOutcome({code}) {
  return ['cancelled', 'refused'].includes(code) ? code : 'unavailable';
}

/**
 * Returns the observable membership over a Billing implementation. Only
 * getProducts rejects. docs/membership.md lists the outcomes and rules.
 */
export function createMembership({
  appState,
  billing,
  network,
  entitlementRepository,
}) {
  const listeners = createListeners();
  const cache = createEntitlementCache({
    billing,
    network,
    repository: entitlementRepository,
    onChange: listeners.notify,
  });
  // The purchase or restore in progress, as its fields of the state.
  let activeRequest = null;
  let state = {};

  /** @returns {MembershipState} The same object until a field changes. */
  function getState() {
    const {productId, expiresAt} = cache.get();
    const status = getStatus(cache.get());
    const fields = {
      status,
      isMember: MEMBER_STATUSES.includes(status),
      productId,
      expiresAt,
      purchasingProductId: null,
      isRestoring: false,
      ...activeRequest,
    };
    if (Object.keys(fields).some(key => fields[key] !== state[key])) {
      state = fields;
    }
    return state;
  }

  async function refresh() {
    const sequenceNumber = cache.takeSequenceNumber();
    await cache.recordExpiry();
    // The status may have changed with the clock since the last notification.
    listeners.notify();
    try {
      const response = await billing.getEntitlement();
      await cache.applyStoreResponse(response, sequenceNumber);
    } catch {
      // The cached entitlement stays valid until the store responds.
    }
  }

  async function requestPurchase(productId) {
    const response = await billing.purchase(productId);
    if (!response.active && !isUnsettled(response)) {
      return 'incomplete';
    }
    // Takes precedence over refreshes that ran while the payment sheet was open.
    if (
      !(await cache.applyStoreResponse(response, cache.takeSequenceNumber()))
    ) {
      return 'unavailable';
    }
    if (!response.active) {
      return response.inactiveReason;
    }
    return response.productId === productId ? 'active' : 'restored';
  }

  async function requestRestore() {
    const startSequenceNumber = cache.takeSequenceNumber();
    const response = selectEntitlement(await billing.restore());
    // Only an active response takes precedence over refreshes that ran meanwhile.
    const sequenceNumber = response.active
      ? cache.takeSequenceNumber()
      : startSequenceNumber;
    if (!(await cache.applyStoreResponse(response, sequenceNumber))) {
      return 'unavailable';
    }
    const {status, isMember} = getState();
    if (isMember) {
      return 'restored';
    }
    if (UNSETTLED_STATUSES.includes(status)) {
      return status;
    }
    return response.productId ? 'expired' : 'none';
  }

  /** Runs one purchase or restore at a time; another one gets 'busy'. */
  async function runRequest(requestFields, sendRequest) {
    if (activeRequest) {
      return 'busy';
    }
    activeRequest = requestFields;
    listeners.notify();
    const outcome = await sendRequest().catch(getFailureOutcome);
    activeRequest = null;
    listeners.notify();
    return outcome;
  }

  billing.addListener(refresh);
  appState.addEventListener('change', appStatus =>
    appStatus === 'active' ? refresh() : cache.recordExpiry(),
  );

  return {
    load: cache.load,
    refresh,
    getState,
    subscribe: listeners.subscribe,
    isMember: () => getState().isMember,
    getProducts: () => billing.getProducts(),
    async purchase(productId) {
      // The App Store does not know the pending plan, so the cache has to.
      const {status, productId: pendingProductId} = getState();
      if (status === 'pending' && productId !== pendingProductId) {
        return 'pending';
      }
      return runRequest({purchasingProductId: productId}, () =>
        requestPurchase(productId),
      );
    },
    restore: () => runRequest({isRestoring: true}, requestRestore),
  };
}
