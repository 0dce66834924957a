/** The subscription endpoint of the Play Developer API, and Google's OAuth token endpoint. */
import { randomUUID } from 'node:crypto';
import { BUNDLE_ID, generateClientKey } from './clientKey.mjs';
import { getBearerToken, HttpError } from './jsonService.mjs';

const CLIENT_EMAIL = 'fake-service-account@example.com';
const TOKENS_PATH = `/androidpublisher/v3/applications/${BUNDLE_ID}/purchases/subscriptionsv2/tokens`;
const SUBSCRIPTION_STATES = {
  active: 'SUBSCRIPTION_STATE_ACTIVE',
  pending: 'SUBSCRIPTION_STATE_PENDING',
  expired: 'SUBSCRIPTION_STATE_EXPIRED',
  refunded: 'SUBSCRIPTION_STATE_EXPIRED',
};

function createApiError(code, message) {
  return new HttpError(code, { error: { code, message } });
}

export async function createPlayStoreApi(findPurchase) {
  const clientKey = await generateClientKey('RS256', 400);
  const accessToken = randomUUID();

  async function issueAccessToken(request) {
    const form = await request.formData();
    await clientKey.verifyJwt(form.get('assertion'), { issuer: CLIENT_EMAIL });
    return { body: { access_token: accessToken, token_type: 'Bearer', expires_in: 3599 } };
  }

  function getSubscription(request, params) {
    if (getBearerToken(request) !== accessToken) {
      throw createApiError(401, 'Invalid Credentials');
    }
    const purchase = findPurchase(params.purchaseToken);
    if (purchase?.store !== 'playStore') {
      throw createApiError(400, 'Invalid Value');
    }
    const expiryTime = purchase.status === 'pending' ? undefined : purchase.expiresAt;
    const body = {
      kind: 'androidpublisher#subscriptionPurchaseV2',
      subscriptionState: SUBSCRIPTION_STATES[purchase.status],
      lineItems: [{ productId: purchase.productId, expiryTime }],
      externalAccountIdentifiers: { obfuscatedExternalAccountId: purchase.billingAccountId },
    };
    return { body };
  }

  return {
    routes: {
      'POST /token': issueAccessToken,
      [`GET ${TOKENS_PATH}/:purchaseToken`]: getSubscription,
    },
    buildEnvironment: baseUrl => ({
      PLAY_SERVICE_ACCOUNT_KEY: JSON.stringify({
        client_email: CLIENT_EMAIL,
        private_key_id: 'fake-key',
        private_key: clientKey.privateKeyPem,
        token_uri: `${baseUrl}/token`,
      }),
      PLAY_BASE_URL: baseUrl,
    }),
  };
}
