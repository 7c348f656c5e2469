export const APPLICATION_ID = 'app.chengqian.nfc';

/** The billing period of each product ID, as a Day.js unit. */
export const PERIOD_UNITS = {weekly: 'week', yearly: 'year'};

export const PRODUCT_IDS = Object.keys(PERIOD_UNITS);

/** Returns the ID under which both stores list `productId`. */
export function getStoreProductId(productId) {
  return `${APPLICATION_ID}.${productId}`;
}

/** Returns the product ID that the stores list as `storeProductId`, if any. */
export function findProductId(storeProductId) {
  return PRODUCT_IDS.find(id => getStoreProductId(id) === storeProductId);
}

export const STORE_PRODUCT_IDS = PRODUCT_IDS.map(getStoreProductId);
