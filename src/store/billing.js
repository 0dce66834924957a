import { createSlice } from '@reduxjs/toolkit';
import { refreshAccount, selectIsSignedIn, selectUser } from './session';
import { refreshUsage, selectUsage } from './usage';

/**
 * The server's answer about a purchase (`active`, `pending`, `inactive`), its reason for refusing
 * one (`otherAccount`, `sandbox`, `invalid`), or `unverified` while a retry is due.
 *
 * @typedef {'active' | 'pending' | 'inactive' | 'otherAccount' | 'sandbox' | 'invalid' | 'unverified'} PurchaseStatus
 */

const STATUSES_BY_REFUSAL_CODE = {
  purchase_belongs_to_another_account: 'otherAccount',
  sandbox_purchase_not_allowed: 'sandbox',
  invalid_purchase: 'invalid',
};

/** The latest purchase and its status. It is not persisted: the app store remembers purchases. */
export const billingSlice = createSlice({
  name: 'billing',
  initialState: { purchase: null, status: null },
  reducers: {
    purchaseStatusChanged: (state, { payload: { purchase, status } }) => ({ purchase, status }),
  },
});

export const { purchaseStatusChanged } = billingSlice.actions;

/** @returns {PurchaseStatus | null} */
export const selectPurchaseStatus = state => state.billing.status;

/** Returns true only once both the account and the usage have been refreshed after an upgrade. */
export const selectIsPro = state =>
  selectUser(state)?.tier === 'pro' && selectUsage(state)?.tier !== 'free';

/** Returns whether verifying purchase again would give the answer that is already known. */
export function selectIsPurchaseSettled(state, { purchaseToken }) {
  const { purchase, status } = state.billing;
  if (purchase?.purchaseToken !== purchaseToken) {
    return false;
  }
  return status === 'active' ? selectIsPro(state) : ['otherAccount', 'sandbox'].includes(status);
}

/**
 * Verifies purchase with the server, and only then finishes it and refreshes the tier and usage.
 * Resolves to its PurchaseStatus, and rejects if it is still `unverified`.
 */
export const verifyPurchase =
  purchase =>
  async (dispatch, getState, { api, adapters }) => {
    const userId = selectUser(getState())?.id;

    // The app store can answer after a sign-out, and the status must not reach the next account.
    function storeStatus(status) {
      if (selectIsSignedIn(getState()) && selectUser(getState()).id === userId) {
        dispatch(purchaseStatusChanged({ purchase, status }));
      }
    }

    try {
      const { status } = await api.verifyPurchase(purchase);
      if (status !== 'pending') {
        await Promise.all([
          dispatch(refreshAccount()),
          dispatch(refreshUsage()),
          adapters.billing.finishPurchase(purchase),
        ]);
      }
      storeStatus(status);
      return status;
    } catch (error) {
      const refusalStatus = STATUSES_BY_REFUSAL_CODE[error.code];
      storeStatus(refusalStatus ?? 'unverified');
      if (!refusalStatus) {
        throw error;
      }
      return refusalStatus;
    }
  };

/** Like verifyPurchase, but resolves to `unverified`: the purchase monitor takes over the retries. */
const submitPurchase = purchase => dispatch =>
  dispatch(verifyPurchase(purchase)).catch(() => 'unverified');

export const retryVerification = () => (dispatch, getState) =>
  dispatch(submitPurchase(getState().billing.purchase));

/**
 * Resolves to a PurchaseStatus or `cancelled`, and rejects if the app store fails.
 * A store account that has a subscription is not charged again: Google Play would bill both
 * products, and the App Store would switch the subscription that another account may own.
 */
export const purchaseProduct =
  productId =>
  async (dispatch, getState, { adapters }) => {
    const { billingAccountId } = selectUser(getState());
    const ownedPurchase = await adapters.billing.currentEntitlement();
    const ownedStatus = ownedPurchase ? await dispatch(submitPurchase(ownedPurchase)) : 'inactive';
    if (ownedStatus !== 'inactive') {
      return ownedStatus;
    }
    const { status, purchase } = await adapters.billing.purchase(productId, billingAccountId);
    if (status === 'purchased') {
      return dispatch(submitPurchase(purchase));
    }
    if (status === 'pending') {
      dispatch(purchaseStatusChanged({ purchase: null, status }));
    }
    return status;
  };

/** Resolves to a PurchaseStatus or `notFound`, and rejects if the app store fails. */
export const restorePurchase =
  () =>
  async (dispatch, getState, { adapters }) => {
    const purchase = await adapters.billing.restore();
    return purchase ? dispatch(submitPurchase(purchase)) : 'notFound';
  };
