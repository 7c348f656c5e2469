const OFFLINE_GRACE_MS = 7 * 24 * 60 * 60 * 1000;

/** Returns an entitlement checked now; without `fields`, that of a non-member. */
export function createEntitlement(fields) {
  return {
    active: false,
    productId: null,
    expiresAt: null,
    checkedAt: new Date().toISOString(),
    ...fields,
  };
}

/** Returns the active entitlement that ends last, else the last one to end. */
export function selectEntitlement(entitlements) {
  const [bestEntitlement = createEntitlement()] = [...entitlements].sort(
    (left, right) =>
      right.active - left.active ||
      Date.parse(right.expiresAt) - Date.parse(left.expiresAt),
  );
  return bestEntitlement;
}

/**
 * Returns what to cache when the store reports the inactive `entitlement`.
 * Play omits ended subscriptions, so the plan falls back to `cachedEntitlement`.
 */
export function endEntitlement(entitlement, cachedEntitlement) {
  const {productId, expiresAt} = entitlement.productId
    ? entitlement
    : (cachedEntitlement ?? entitlement);
  // A refund ends a subscription before its date.
  const isEndedEarly = Date.parse(expiresAt) > Date.now();
  return createEntitlement({
    productId,
    expiresAt: isEndedEarly ? new Date().toISOString() : expiresAt,
  });
}

/** Returns 'never', 'active', 'grace' or 'expired' for the current time. */
export function getStatus(entitlement) {
  if (!entitlement?.productId) {
    return 'never';
  }
  if (!entitlement.active) {
    return 'expired';
  }
  const overdueMs = Date.now() - Date.parse(entitlement.expiresAt);
  if (overdueMs <= 0) {
    return 'active';
  }
  return overdueMs <= OFFLINE_GRACE_MS ? 'grace' : 'expired';
}
