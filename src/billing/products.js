export const APPLICATION_ID = 'app.chengqian.nfc';

/** The billing period of each product ID, as a Day.js unit. */
export const PERIOD_UNITS = {weekly: 'week', yearly: 'year'};

export const PRODUCT_IDS = Object.keys(PERIOD_UNITS);

/** Returns the ID under which both stores list `productId`. */
export function getStoreProductId(productId) {
  return `${APPLICATION_ID}.${productId}`;
}
