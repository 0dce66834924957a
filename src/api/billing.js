import { zEntitlement } from './generated/schemas';

export function createBillingApi(sendRequest) {
  return {
    /** @param {import('../adapters/account').Purchase} purchase */
    verifyPurchase: purchase =>
      sendRequest({ method: 'POST', url: '/billing/verify', data: purchase, schema: zEntitlement }),
  };
}
