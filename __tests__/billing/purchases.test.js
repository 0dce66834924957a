import {
  purchaseProduct,
  restorePurchase,
  selectIsPro,
  selectPurchaseStatus,
} from '../../src/store/billing';
import { signOut } from '../../src/store/session';
import { createTestRuntime, flushPromises } from '../support/createTestRuntime';
import { holdRoute } from '../support/holdRoute';
import {
  PRODUCT_ID,
  VERIFY_ROUTE,
  answerVerifications,
  refuseVerifications,
} from './verificationRoutes';

const PURCHASE = { store: 'appStore', purchaseToken: 'owned-token' };
const MAX_RETRY_DELAY_MS = 60_000;

const createApp = options =>
  createTestRuntime({ configureServer: answerVerifications, ...options });
const buyProduct = app => app.dispatch(purchaseProduct(PRODUCT_ID));
const countVerifications = app => app.server.listRequests(VERIFY_ROUTE).length;

function reopenApp({ lifecycle }) {
  lifecycle.setForeground(false);
  lifecycle.setForeground(true);
  return flushPromises();
}

async function advancePastRetry() {
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
  await flushPromises();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a purchase resolves once the tier and the usage are refreshed', async () => {
  const app = await createApp();

  expect(await buyProduct(app)).toBe('active');
  expect(app.select(selectIsPro)).toBe(true);
});

test('a purchase is finished only after the server has verified it', async () => {
  const app = await createApp();
  const releaseResponse = holdRoute(app.server, VERIFY_ROUTE);
  buyProduct(app);
  await flushPromises();
  expect(app.billing.finishedPurchases).toEqual([]);

  await releaseResponse();

  expect(app.billing.finishedPurchases).toHaveLength(1);
});

test('a purchase that the server reports as pending is not finished', async () => {
  const app = await createApp();
  answerVerifications(app.server, app.account, 'pending');

  expect(await buyProduct(app)).toBe('pending');
  expect(app.billing.finishedPurchases).toEqual([]);
});

test.each([
  [409, 'purchase_belongs_to_another_account', 'otherAccount'],
  [403, 'sandbox_purchase_not_allowed', 'sandbox'],
  [400, 'invalid_purchase', 'invalid'],
])('a purchase refused with %i %s is not finished', async (status, code, expectedStatus) => {
  const app = await createApp();
  refuseVerifications(app.server, status, code);

  expect(await buyProduct(app)).toBe(expectedStatus);
  expect(app.billing.finishedPurchases).toEqual([]);
});

test('an unverified purchase is retried until the store outage ends', async () => {
  const app = await createApp();
  const endOutage = refuseVerifications(app.server, 503, 'store_unavailable');
  expect(await buyProduct(app)).toBe('unverified');
  await advancePastRetry();

  endOutage();
  await advancePastRetry();

  expect(app.select(selectIsPro)).toBe(true);
});

test('an unverified purchase is verified as soon as the network returns', async () => {
  const app = await createApp();
  const endOutage = refuseVerifications(app.server, 503, 'store_unavailable');
  await buyProduct(app);
  app.networkStatus.setOnline(false);
  await flushPromises();
  endOutage();

  app.networkStatus.setOnline(true);
  await flushPromises();

  expect(app.select(selectIsPro)).toBe(true);
});

test('an unverified purchase is verified at the next launch', async () => {
  const app = await createApp();
  const endOutage = refuseVerifications(app.server, 503, 'store_unavailable');
  await buyProduct(app);
  await flushPromises();
  endOutage();

  const relaunchedApp = await app.relaunch();

  expect(relaunchedApp.select(selectIsPro)).toBe(true);
});

test('finishing a verified purchase is retried after the app store failed', async () => {
  const app = await createApp();
  const releaseResponse = holdRoute(app.server, VERIFY_ROUTE);
  buyProduct(app);
  await flushPromises();
  app.billing.setOutcome('unreachable');
  await releaseResponse();

  app.billing.setOutcome('succeed');
  await advancePastRetry();

  expect(app.billing.finishedPurchases).toHaveLength(1);
});

test('a purchase made while the app was in the background is verified on return', async () => {
  const app = await createApp();
  app.billing.setOwnedPurchase(PURCHASE);

  await reopenApp(app);

  expect(app.select(selectIsPro)).toBe(true);
});

test('an active purchase is not verified again on each return', async () => {
  const app = await createApp();
  await buyProduct(app);

  await reopenApp(app);

  expect(countVerifications(app)).toBe(1);
});

test("another account's purchase is not retried", async () => {
  const app = await createApp();
  refuseVerifications(app.server, 409, 'purchase_belongs_to_another_account');
  await buyProduct(app);

  await advancePastRetry();
  await reopenApp(app);

  expect(countVerifications(app)).toBe(1);
});

test('a purchase that the store did not know yet is verified again on return', async () => {
  const app = await createApp();
  const endRefusal = refuseVerifications(app.server, 400, 'invalid_purchase');
  await buyProduct(app);
  endRefusal();

  await reopenApp(app);

  expect(app.select(selectIsPro)).toBe(true);
});

test('a refund that the app store reports ends Pro', async () => {
  const app = await createApp();
  await buyProduct(app);
  answerVerifications(app.server, app.account, 'inactive');

  app.billing.revokePurchase();
  await flushPromises();

  expect(app.select(selectIsPro)).toBe(false);
});

test('a subscription that the store account already has is verified instead of bought again', async () => {
  const app = await createApp();
  app.billing.setOwnedPurchase(PURCHASE);
  jest.spyOn(app.billing, 'purchase');

  expect(await buyProduct(app)).toBe('active');
  expect(app.billing.purchase).not.toHaveBeenCalled();
});

test.each([
  [409, 'purchase_belongs_to_another_account'],
  [400, 'invalid_purchase'],
  [503, 'store_unavailable'],
])('an owned subscription that gets %i %s prevents a second charge', async (status, code) => {
  const app = await createApp();
  app.billing.setOwnedPurchase(PURCHASE);
  refuseVerifications(app.server, status, code);
  jest.spyOn(app.billing, 'purchase');

  await buyProduct(app);

  expect(app.billing.purchase).not.toHaveBeenCalled();
});

test('an owned subscription that has ended does not prevent a purchase', async () => {
  const app = await createApp();
  app.billing.setOwnedPurchase(PURCHASE);
  answerVerifications(app.server, app.account, 'inactive');
  jest.spyOn(app.billing, 'purchase');

  await buyProduct(app);

  expect(app.billing.purchase).toHaveBeenCalledTimes(1);
});

test('a purchase that finishes after a sign-out leaves no status', async () => {
  const app = await createApp();
  let rejectFinish;
  jest
    .spyOn(app.billing, 'finishPurchase')
    .mockReturnValue(new Promise((_, reject) => (rejectFinish = reject)));
  const result = buyProduct(app);
  await flushPromises();
  await app.dispatch(signOut());

  rejectFinish(new Error('The store is unreachable'));
  await result;

  expect(app.select(selectPurchaseStatus)).toBeNull();
});

test('a restore without a purchase sends no verification', async () => {
  const app = await createApp();

  expect(await app.dispatch(restorePurchase())).toBe('notFound');
  expect(countVerifications(app)).toBe(0);
});

test('a verification that outlives its session leaves no status', async () => {
  const app = await createApp();
  const releaseResponse = holdRoute(app.server, VERIFY_ROUTE);
  buyProduct(app);
  await flushPromises();

  await app.dispatch(signOut());
  await releaseResponse();

  expect(app.select(selectPurchaseStatus)).toBeNull();
});
