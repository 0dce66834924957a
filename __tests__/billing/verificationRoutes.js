import { buildUsage } from '../support/builders';
import { HttpError } from '../support/HttpError';

export const VERIFY_ROUTE = 'POST /billing/verify';
export const PRODUCT_ID = 'app.voicedo.planner.pro.yearly';

/** Publishes no topic, so that the tests see only what the app refreshes by itself. */
export function answerVerifications(server, account, status = 'active') {
  server.route(VERIFY_ROUTE, () => {
    const tier = status === 'active' ? 'pro' : 'free';
    account.user = { ...account.user, tier };
    account.usage = buildUsage({ tier });
    return { tier, status, productId: PRODUCT_ID, expiresAt: null };
  });
}

export function refuseVerifications(server, status, code) {
  return server.route(VERIFY_ROUTE, () => {
    throw new HttpError(status, code);
  });
}
