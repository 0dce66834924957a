/** The subscription status endpoint of the App Store Server API. */
import { generateKeyPair, SignJWT } from 'jose';
import { BUNDLE_ID, generateClientKey } from './clientKey.mjs';
import { getBearerToken, HttpError } from './jsonService.mjs';

const ISSUER_ID = 'fake-issuer';

/** A pending purchase has no transaction yet, so the App Store does not know it. */
const STATUS_CODES = { active: 1, expired: 2, refunded: 5 };

export async function createAppStoreApi(findPurchase) {
  const clientKey = await generateClientKey('ES256', 401);
  const { privateKey } = await generateKeyPair('ES256');

  function signTransaction(purchase) {
    const expiresDate = Date.parse(purchase.expiresAt);
    const transactionInfo = new SignJWT({
      bundleId: BUNDLE_ID,
      environment: 'Production',
      originalTransactionId: purchase.purchaseToken,
      productId: purchase.productId,
      appAccountToken: purchase.billingAccountId,
      expiresDate,
      revocationDate: purchase.status === 'refunded' ? expiresDate : undefined,
    });
    return transactionInfo.setProtectedHeader({ alg: 'ES256' }).sign(privateKey);
  }

  async function getStatuses(request, params) {
    const expectedClaims = { issuer: ISSUER_ID, audience: 'appstoreconnect-v1' };
    await clientKey.verifyJwt(getBearerToken(request), expectedClaims);
    const purchase = findPurchase(params.transactionId);
    if (purchase?.store !== 'appStore' || purchase.status === 'pending') {
      throw new HttpError(404, { errorCode: 4040010, errorMessage: 'Transaction id not found.' });
    }
    const lastTransactions = [
      {
        originalTransactionId: purchase.purchaseToken,
        status: STATUS_CODES[purchase.status],
        signedTransactionInfo: await signTransaction(purchase),
      },
    ];
    return {
      body: { environment: 'Production', bundleId: BUNDLE_ID, data: [{ lastTransactions }] },
    };
  }

  return {
    signTransaction,
    routes: { 'GET /inApps/v1/subscriptions/:transactionId': getStatuses },
    buildEnvironment: baseUrl => ({
      APP_STORE_PRIVATE_KEY: clientKey.privateKeyPem,
      APP_STORE_KEY_ID: 'fake-key',
      APP_STORE_ISSUER_ID: ISSUER_ID,
      APP_STORE_BASE_URL: baseUrl,
      APP_STORE_SANDBOX_BASE_URL: baseUrl,
    }),
  };
}
