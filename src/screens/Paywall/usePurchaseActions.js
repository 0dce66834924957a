import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAdapters } from '../../context/RuntimeContext';
import { APP_STORES } from '../../domain/subscription';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import {
  purchaseProduct,
  restorePurchase,
  retryVerification,
  selectPurchaseStatus,
} from '../../store/billing';
import { describePurchase, describeStoreFailure } from './purchaseNotices';

/**
 * Runs one of the actions `purchase`, `restore` and `verify` at a time. `runningAction` names the
 * one in progress, and `notice` is the `{ tone, message }` to show, or null.
 */
export function usePurchaseActions() {
  const dispatch = useDispatch();
  const appStore = APP_STORES[useAdapters().device.platform];
  const status = useSelector(selectPurchaseStatus);
  const [{ actionName, result }, setAttempt] = useState({});
  const { run, isRunning, error, clearError } = useAsyncAction(async (name, thunk) => {
    setAttempt({ actionName: name });
    setAttempt({ actionName: name, result: await dispatch(thunk) });
  });

  function clearAttempt() {
    clearError();
    setAttempt({});
  }

  return {
    appStore,
    clearAttempt,
    purchase: productId => run('purchase', purchaseProduct(productId)),
    restore: () => run('restore', restorePurchase()),
    verify: () => run('verify', retryVerification()),
    runningAction: isRunning ? actionName : null,
    isConfirmed: result === 'active',
    isUnverified: status === 'unverified',
    notice: error
      ? describeStoreFailure(actionName, appStore.name)
      : describePurchase(result, status),
  };
}
