import {APPLICATION_ID, getStoreProductId} from '../billing/products';

const APP_STORE_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_STORE_URL = 'https://play.google.com/store/account/subscriptions';

function getSubscriptionUrl(platform, productId) {
  if (platform === 'ios') {
    return APP_STORE_URL;
  }
  return productId
    ? `${PLAY_STORE_URL}?sku=${getStoreProductId(productId)}&package=${APPLICATION_ID}`
    : PLAY_STORE_URL;
}

export async function openAppSettings({linking}) {
  await linking.openSettings();
  return 'opened';
}

/** Opens the store's page for `productId`, or its list when that is null. */
export async function openSubscriptionSettings({platform, linking}, productId) {
  await linking.openURL(getSubscriptionUrl(platform, productId));
  return 'opened';
}
