import { purchaseStatusChanged, selectIsPurchaseSettled, verifyPurchase } from '../store/billing';
import { createRetryingJob } from './backoff';
import {
  combineStops,
  runWhileSignedIn,
  subscribeToAction,
  subscribeToForeground,
  subscribeToReconnect,
} from './subscriptions';

/**
 * Verifies purchases that completed outside the paywall, and retries each unverified one until the
 * server answers. Google Play refunds a purchase that is not finished within three days.
 */
export function startPurchaseMonitor({ store, adapters }) {
  return runWhileSignedIn(store, () => startSessionMonitor(store, adapters));
}

function startSessionMonitor(store, { billing, lifecycle }) {
  const queuedPurchasesByToken = new Map();

  async function verifyQueuedPurchase(purchase) {
    await store.dispatch(verifyPurchase(purchase));
    queuedPurchasesByToken.delete(purchase.purchaseToken);
  }

  const verificationJob = createRetryingJob(() =>
    Promise.all([...queuedPurchasesByToken.values()].map(verifyQueuedPurchase)),
  );

  function queuePurchase(purchase) {
    queuedPurchasesByToken.set(purchase.purchaseToken, purchase);
    verificationJob.requestRun();
  }

  const entitlementJob = createRetryingJob(async () => {
    const purchase = await billing.currentEntitlement();
    if (purchase && !selectIsPurchaseSettled(store.getState(), purchase)) {
      queuePurchase(purchase);
    }
  });

  function restartJobs() {
    verificationJob.restart();
    entitlementJob.restart();
  }

  entitlementJob.requestRun();
  return combineStops([
    verificationJob.stop,
    entitlementJob.stop,
    billing.subscribeToPurchases(queuePurchase),
    subscribeToAction(
      store,
      purchaseStatusChanged,
      ({ purchase, status }) => status === 'unverified' && queuePurchase(purchase),
    ),
    subscribeToForeground(lifecycle, restartJobs),
    subscribeToReconnect(store, restartJobs),
  ]);
}
