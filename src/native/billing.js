import { NativeModules } from 'react-native';
import { subscribeToModuleEvent } from './events';

const PERIODS_BY_PRODUCT_ID = {
  'app.voicedo.planner.pro.monthly': 'month',
  'app.voicedo.planner.pro.yearly': 'year',
};

async function getProducts() {
  const productIds = Object.keys(PERIODS_BY_PRODUCT_ID);
  const products = await NativeModules.VoiceDoBilling.getProducts(productIds);
  if (products.length === 0) {
    throw new Error(`The store has none of productIds (${productIds.join(', ')})`);
  }
  return products.map(product => ({ ...product, period: PERIODS_BY_PRODUCT_ID[product.id] }));
}

async function getCurrentEntitlement() {
  const purchases = await NativeModules.VoiceDoBilling.listPurchases();
  return purchases[0] ?? null;
}

async function purchaseProduct(productId, billingAccountId) {
  const result = await NativeModules.VoiceDoBilling.purchaseProduct(productId, billingAccountId);
  if (result.status !== 'owned') {
    return result;
  }
  // Play refuses a subscription that its user already has, even one that is still unpaid.
  const purchase = await getCurrentEntitlement();
  return purchase ? { status: 'purchased', purchase } : { status: 'pending' };
}

async function restorePurchase() {
  const purchases = await NativeModules.VoiceDoBilling.restorePurchases();
  return purchases[0] ?? null;
}

/** @type {import('../adapters/account').Billing} */
export const billing = {
  getProducts,
  purchase: purchaseProduct,
  restore: restorePurchase,
  currentEntitlement: getCurrentEntitlement,
  finishPurchase: purchase => NativeModules.VoiceDoBilling.finishPurchase(purchase.purchaseToken),
  subscribeToPurchases: listener =>
    subscribeToModuleEvent(NativeModules.VoiceDoBilling, 'VoiceDoPurchaseUpdated', listener),
};
