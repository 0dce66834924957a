/** A fake App Store and Play Store, with control routes that create and change purchases. */
import { HttpError, requireOneOf, startJsonService } from './jsonService.mjs';
import { createAppStoreApi } from './storeApple.mjs';
import { createPlayStoreApi } from './storeGoogle.mjs';
import { createPurchaseLedger, PRODUCT_IDS } from './storePurchases.mjs';

const STATUS_BY_ACTION = { complete: 'active', refund: 'refunded', expire: 'expired' };

function createPurchaseRoutes(ledger, appStore) {
  async function getPurchase(purchaseToken) {
    const purchase = ledger.findPurchase(purchaseToken);
    if (!purchase) {
      throw new HttpError(404, { message: `purchaseToken (${purchaseToken}) is unknown` });
    }
    const signedTransaction =
      purchase.store === 'appStore' ? await appStore.signTransaction(purchase) : undefined;
    return { body: { ...purchase, signedTransaction } };
  }

  function changeStatus(purchaseToken, status) {
    ledger.setStatus(purchaseToken, status);
    return getPurchase(purchaseToken);
  }

  return {
    'POST /purchases': async request => {
      const { status = 'active', ...order } = await request.json();
      requireOneOf('store', order.store, ['appStore', 'playStore']);
      requireOneOf('productId', order.productId, PRODUCT_IDS);
      requireOneOf('status', status, ['active', 'pending']);
      if (!order.billingAccountId) {
        throw new HttpError(400, { message: 'billingAccountId is required' });
      }
      return changeStatus(ledger.createToken(order), status);
    },
    'GET /purchases/:purchaseToken': (request, params) => getPurchase(params.purchaseToken),
    'POST /purchases/:purchaseToken/:action': (request, params) => {
      requireOneOf('action', params.action, Object.keys(STATUS_BY_ACTION));
      return changeStatus(params.purchaseToken, STATUS_BY_ACTION[params.action]);
    },
  };
}

export async function startStoreService() {
  const ledger = createPurchaseLedger();
  let isAvailable = true;

  function findPurchase(purchaseToken) {
    if (!isAvailable) {
      throw new HttpError(503, { message: 'The fake store is switched off' });
    }
    return ledger.findPurchase(purchaseToken);
  }

  const appStore = await createAppStoreApi(findPurchase);
  const playStore = await createPlayStoreApi(findPurchase);
  const { baseUrl, stop } = await startJsonService({
    ...appStore.routes,
    ...playStore.routes,
    ...createPurchaseRoutes(ledger, appStore),
    'PUT /availability': async request => {
      const body = await request.json();
      requireOneOf('isAvailable', body.isAvailable, [true, false]);
      isAvailable = body.isAvailable;
      return { body };
    },
  });

  const environment = {
    ...appStore.buildEnvironment(baseUrl),
    ...playStore.buildEnvironment(baseUrl),
  };
  return { environment, controlUrl: baseUrl, stop };
}
