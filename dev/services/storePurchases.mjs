/** The purchases that the fake App Store and the fake Play Store share. */
import { randomUUID } from 'node:crypto';

const DAY_MS = 24 * 60 * 60 * 1000;
const TOKEN_PREFIX = 'fake-';
const PERIOD_DAYS = {
  'app.voicedo.planner.pro.monthly': 30,
  'app.voicedo.planner.pro.yearly': 365,
};

export const PRODUCT_IDS = Object.keys(PERIOD_DAYS);

function computeExpiry(productId, status) {
  const dayCount = status === 'active' ? PERIOD_DAYS[productId] : 0;
  return new Date(Date.now() + dayCount * DAY_MS).toISOString();
}

/**
 * A token encodes its purchase, so purchases survive a restart. Only statuses are held in memory,
 * and every purchase is active again after a restart.
 */
export function createPurchaseLedger() {
  const statusByToken = new Map();

  return {
    createToken({ store, productId, billingAccountId }) {
      const fields = [store, productId, billingAccountId, randomUUID()].join(' ');
      return TOKEN_PREFIX + Buffer.from(fields).toString('base64url');
    },

    /** Returns undefined for a token that createToken did not produce. */
    findPurchase(purchaseToken) {
      const fields = Buffer.from(purchaseToken.slice(TOKEN_PREFIX.length), 'base64url').toString();
      const [store, productId, billingAccountId] = fields.split(' ');
      if (!PRODUCT_IDS.includes(productId)) {
        return undefined;
      }
      const status = statusByToken.get(purchaseToken) ?? 'active';
      return {
        store,
        purchaseToken,
        environment: store === 'appStore' ? 'production' : undefined,
        productId,
        billingAccountId,
        status,
        expiresAt: computeExpiry(productId, status),
      };
    },

    setStatus(purchaseToken, status) {
      statusByToken.set(purchaseToken, status);
    },
  };
}
