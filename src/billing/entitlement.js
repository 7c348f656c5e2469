const OFFLINE_GRACE_MS = 7 * 24 * 60 * 60 * 1000;
/** Each is both an `inactiveReason` and a MembershipStatus. */
export const UNSETTLED_STATUSES = ['pending', 'suspended'];

/**
 * @typedef {object} Entitlement Times are ISO 8601.
 * @property {boolean} active
 * @property {?('weekly' | 'yearly')} productId
 * @property {?string} expiresAt The end of the paid period, or of the wait for
 *   an approval that the store does not report.
 * @property {string} checkedAt
 * @property {?('pending' | 'suspended' | 'revoked' | 'unconfirmed')} inactiveReason
 *   `unconfirmed`: the phone's copy lists nothing current, but the store has
 *   not reported an end.
 * @property {number} [storeTimeMs] In a store response: a time that the store's
 *   clock has reached.
 * @property {boolean} [isNew] In a store response: it was bought just now.
 * @property {number} clockOffsetMs In the cache: how far the phone's clock is
 *   ahead of the store's.
 */

/**
 * @typedef {'never' | 'active' | 'grace' | 'expired' | 'pending' | 'suspended'} MembershipStatus
 */

/** Returns an Entitlement checked now; without `fields`, that of a non-member. */
export function createEntitlement(fields) {
  return {
    active: false,
    productId: null,
    expiresAt: null,
    checkedAt: new Date().toISOString(),
    inactiveReason: null,
    clockOffsetMs: 0,
    ...fields,
  };
}

export function getExpiryTimeMs({expiresAt}) {
  return expiresAt ? Date.parse(expiresAt) : 0;
}

/** Whether the store holds an order that is not paid, so that none may be added. */
export function isUnsettled({inactiveReason}) {
  return UNSETTLED_STATUSES.includes(inactiveReason);
}

/** Prefers an active entitlement, then an unsettled one, then the latest end. */
export function selectEntitlement(entitlements) {
  const [selectedEntitlement = createEntitlement()] = [...entitlements].sort(
    (left, right) =>
      right.active - left.active ||
      isUnsettled(right) - isUnsettled(left) ||
      getExpiryTimeMs(right) - getExpiryTimeMs(left),
  );
  return selectedEntitlement;
}

/**
 * @param {Entitlement} entitlement A cached entitlement.
 * @returns {MembershipStatus} Its status at the current time.
 */
export function getStatus(entitlement) {
  const {active, productId, expiresAt, inactiveReason} = entitlement;
  const overdueMs =
    Date.now() - entitlement.clockOffsetMs - getExpiryTimeMs(entitlement);
  if (isUnsettled(entitlement)) {
    return expiresAt && overdueMs > 0 ? 'never' : inactiveReason;
  }
  if (!productId) {
    return 'never';
  }
  if (!active || overdueMs > OFFLINE_GRACE_MS) {
    return 'expired';
  }
  return overdueMs > 0 ? 'grace' : 'active';
}
