import dayjs from 'dayjs';
import {createEntitlement, selectEntitlement} from '../src/billing/entitlement';
import {PERIOD_UNITS} from '../src/billing/products';
import {createError} from '../src/utils/errors';

const SLOW_DELAY_MS = 3000;
const PRODUCTS = [
  {productId: 'weekly', price: '¥8.00'},
  {productId: 'yearly', price: '¥68.00'},
];

/** Returns an entitlement that ends `periodCount` periods from today. */
function createPurchase(productId, periodCount) {
  const end = dayjs().startOf('day').add(periodCount, PERIOD_UNITS[productId]);
  return createEntitlement({
    active: periodCount > 0,
    productId,
    expiresAt: end.toISOString(),
  });
}

function listPurchases({storePurchase, storeProductId = 'yearly'}) {
  switch (storePurchase) {
    case 'active':
      return [createPurchase(storeProductId, 1)];
    case 'expired':
      return [createPurchase(storeProductId, -1)];
    case 'several':
      return [
        createPurchase('weekly', 1),
        createPurchase('yearly', 1),
        createPurchase('weekly', -1),
      ];
    default:
      return [];
  }
}

/**
 * Returns a stand-in for the Billing interface. It reads these settings:
 * - billingMode: 'succeed', 'cancel', 'refuse', 'slow', 'unreachable',
 *   'pending' or 'noStore'.
 * - storePurchase: the store account's 'none', 'active', 'expired', 'pending'
 *   or 'several', and storeProductId, its plan.
 * - isPurchaseSynced: whether this install has bought or restored it.
 */
export function createBilling(device) {
  /** Resolves to billingMode once the store answers. */
  async function connect() {
    const {billingMode, isAirplaneMode} = device.settings;
    if (billingMode === 'slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_DELAY_MS));
    }
    if (isAirplaneMode || ['unreachable', 'noStore'].includes(billingMode)) {
      throw createError('unavailable', `No answer in mode ${billingMode}.`);
    }
    return billingMode;
  }

  return {
    async getProducts() {
      if (device.settings.billingMode === 'noStore') {
        return [];
      }
      await connect();
      return PRODUCTS;
    },

    async purchase(productId) {
      const mode = await connect();
      if (mode === 'cancel') {
        throw createError('cancelled', 'The user closed the payment sheet.');
      }
      if (mode === 'refuse') {
        throw createError('refused', 'The store declined the payment.');
      }
      device.updateSettings({
        storePurchase: mode === 'pending' ? 'pending' : 'active',
        storeProductId: productId,
        isPurchaseSynced: true,
      });
      return selectEntitlement(listPurchases(device.settings));
    },

    async restore() {
      if ((await connect()) === 'cancel') {
        throw createError('cancelled', 'The user closed the sign-in sheet.');
      }
      device.updateSettings({isPurchaseSynced: true});
      return listPurchases(device.settings);
    },

    async getEntitlement() {
      await connect();
      const {isPurchaseSynced} = device.settings;
      return selectEntitlement(
        isPurchaseSynced ? listPurchases(device.settings) : [],
      );
    },

    addListener(listener) {
      let previousPurchase = device.settings.storePurchase;
      const remove = device.subscribe(() => {
        const {storePurchase, isPurchaseSynced} = device.settings;
        const isChanged = storePurchase !== previousPurchase;
        previousPurchase = storePurchase;
        if (isChanged && isPurchaseSynced) {
          listener();
        }
      });
      return {remove};
    },
  };
}
