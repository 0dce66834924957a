import { MINUTE_MS } from '../domain/dates';
import { reconcileAlerts } from '../store/alertReconciliation';
import { captureWatchChanged, selectCaptureWatch } from '../store/alerts';
import { selectCaptures, selectUnfinishedCaptures } from '../store/captures';
import { combineStops, subscribeToSelector } from './subscriptions';
import { waitUntil } from './waitUntil';

const NOTIFICATION_DELAY_MS = 2 * MINUTE_MS;

const selectWatchedIds = state => selectCaptureWatch(state)?.captureIds ?? [];

const selectIsWatchSettled = state =>
  !selectUnfinishedCaptures(state).some(({ id }) => selectWatchedIds(state).includes(id));

const selectHasWatchSucceeded = state =>
  selectCaptures(state).every(
    ({ id, status }) => status === 'done' || !selectWatchedIds(state).includes(id),
  );

/**
 * Finishes captures in background time. The OS can suspend the app at any moment, so the watch has
 * its notification scheduled up front, and ends only once the alerts of its captures are set.
 */
export function startCaptureWatch({ store, adapters: { backgroundTask, clock, lifecycle } }) {
  async function finishCaptures() {
    await waitUntil(store, selectIsWatchSettled);
    const watch = selectCaptureWatch(store.getState());
    const hasSucceeded = selectHasWatchSucceeded(store.getState());
    await store.dispatch(reconcileAlerts());
    if (hasSucceeded && selectCaptureWatch(store.getState()) === watch) {
      store.dispatch(captureWatchChanged(null));
      await store.dispatch(reconcileAlerts());
    }
  }

  // A failure leaves the notification scheduled, which is how it reaches the user.
  const finishInBackground = () => backgroundTask.run(() => Promise.allSettled([finishCaptures()]));

  /** Returns whether it added a capture. One that is already watched is not reported twice. */
  function extendWatch() {
    const watchedIds = selectWatchedIds(store.getState());
    const newIds = selectUnfinishedCaptures(store.getState())
      .map(({ id }) => id)
      .filter(id => !watchedIds.includes(id));
    if (newIds.length > 0) {
      const deadline = clock.now() + NOTIFICATION_DELAY_MS;
      store.dispatch(captureWatchChanged({ captureIds: [...watchedIds, ...newIds], deadline }));
    }
    return newIds.length > 0;
  }

  function updateWatch() {
    if (lifecycle.isForeground()) {
      if (selectCaptureWatch(store.getState())) {
        store.dispatch(captureWatchChanged(null));
      }
    } else if (extendWatch()) {
      finishInBackground();
    }
  }

  // The OS can start the app in the background with the watch of an earlier process.
  if (!lifecycle.isForeground() && selectCaptureWatch(store.getState())) {
    finishInBackground();
  }
  updateWatch();
  return combineStops([
    lifecycle.subscribe(updateWatch),
    subscribeToSelector(store, selectUnfinishedCaptures, updateWatch),
  ]);
}
