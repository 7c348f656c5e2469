// The rules by which a store response changes the cached entitlement. Both
// parameters of each function are an Entitlement of entitlement.js.
import {
  createEntitlement,
  getExpiryTimeMs,
  getStatus,
  isUnsettled,
} from './entitlement';

/** Whether `response` lists nothing active, which an outdated copy also does. */
export function isTermination(response) {
  return !response.active && response.inactiveReason === null;
}

/**
 * Whether `response` is current for the same period that has expired. Either
 * the clock was fast and is now right, or it was set back while offline.
 */
export function isReactivation(cachedEntitlement, response) {
  return (
    response.active &&
    response.expiresAt === cachedEntitlement.expiresAt &&
    getStatus(cachedEntitlement) === 'expired'
  );
}

/** The store's clock has reached `storeTimeMs`, which bounds the offset. */
function getMaxClockOffsetMs({storeTimeMs}) {
  return Math.max(0, Date.now() - storeTimeMs);
}

function grantPeriod(cachedEntitlement, response) {
  return createEntitlement({
    active: true,
    productId: response.productId,
    expiresAt: response.expiresAt,
    clockOffsetMs: Math.min(
      cachedEntitlement.clockOffsetMs,
      getMaxClockOffsetMs(response),
    ),
  });
}

/** Where the phone's clock contradicts the store, the store's time counts. */
function confirmPeriod(cachedEntitlement, response) {
  const entitlement = grantPeriod(cachedEntitlement, response);
  return response.isNew || getStatus(entitlement) === 'expired'
    ? {...entitlement, clockOffsetMs: getMaxClockOffsetMs(response)}
    : entitlement;
}

function endPeriod(cachedEntitlement, response) {
  // Play omits an ended subscription, and a declined request was never one.
  const isCachedPlanKept =
    !response.productId && cachedEntitlement.inactiveReason !== 'pending';
  const endedEntitlement = isCachedPlanKept ? cachedEntitlement : response;
  // A refund ends a subscription before its date.
  const isEndedEarly = getExpiryTimeMs(endedEntitlement) > Date.now();
  return createEntitlement({
    productId: endedEntitlement.productId,
    expiresAt: isEndedEarly ? response.checkedAt : endedEntitlement.expiresAt,
  });
}

/** Returns the entitlement to cache once the store has sent `response`. */
export function mergeStoreResponse(cachedEntitlement, response) {
  if (response.active) {
    return confirmPeriod(cachedEntitlement, response);
  }
  if (isUnsettled(response)) {
    return response;
  }
  // The App Store does not list a pending request, so only `expiresAt` ends it.
  if (
    getStatus(cachedEntitlement) === 'pending' &&
    cachedEntitlement.expiresAt
  ) {
    return cachedEntitlement;
  }
  if (response.inactiveReason === 'unconfirmed') {
    // The phone's copy can hold a renewal from while the app was closed.
    return getExpiryTimeMs(response) > getExpiryTimeMs(cachedEntitlement)
      ? grantPeriod(cachedEntitlement, response)
      : cachedEntitlement;
  }
  return endPeriod(cachedEntitlement, response);
}
