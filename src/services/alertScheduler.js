import { MINUTE_MS } from '../domain/dates';
import {
  selectHasAllOwners,
  selectReminderHabits,
  selectReminderTasks,
} from '../store/alertChanges';
import { reconcileAlerts } from '../store/alertReconciliation';
import { selectCaptureWatch } from '../store/alerts';
import { selectUncheckedCaptures } from '../store/missedReminders';
import { selectAlertPermission } from '../store/permissions';
import { userDataCleared } from '../store/rootActions';
import { createRetryingJob } from './backoff';
import { combineStops, subscribeToAction, subscribeToSelector } from './subscriptions';

/** While the app stays open, this refills the slots of the alerts that have fired. */
const TOP_UP_INTERVAL_MS = MINUTE_MS;

/** An edit of a task without a reminder changes none of these. */
const INPUT_SELECTORS = [
  selectReminderTasks,
  selectReminderHabits,
  state => state.records.habitChecks.buckets,
  selectHasAllOwners,
  selectAlertPermission,
  selectCaptureWatch,
  state => selectUncheckedCaptures(state).length,
];

/** Reconciles the alerts at launch and whenever one of their inputs changes, signed in or not. */
export function startAlertScheduler({ store, adapters: { backgroundTask, clock, lifecycle } }) {
  const reconcile = () => store.dispatch(reconcileAlerts());
  const job = createRetryingJob(() =>
    lifecycle.isForeground() ? reconcile() : backgroundTask.run(reconcile),
  );
  const intervalId = setInterval(job.requestRun, TOP_UP_INTERVAL_MS);

  // A run that began in the foreground has no background time, so this one waits behind it. Its
  // failure is stored in the state, and the job's next run retries.
  const finishInBackground = () => backgroundTask.run(() => Promise.allSettled([reconcile()]));

  job.requestRun();
  return combineStops([
    job.stop,
    () => clearInterval(intervalId),
    clock.subscribe(job.restart),
    lifecycle.subscribe(isForeground => (isForeground ? job.restart() : finishInBackground())),
    subscribeToAction(store, userDataCleared, job.restart),
    ...INPUT_SELECTORS.map(selector => subscribeToSelector(store, selector, job.restart)),
  ]);
}
