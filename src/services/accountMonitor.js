import { refreshAccount, selectUser, updateAccount } from '../store/session';
import { createRetryingJob } from './backoff';
import {
  combineStops,
  runWhileSignedIn,
  subscribeToForeground,
  subscribeToReconnect,
  subscribeToTopic,
} from './subscriptions';

/** Keeps the stored account current, and its time zone equal to the device's. */
export function startAccountMonitor({ store, adapters }) {
  return runWhileSignedIn(store, () => startSessionMonitor(store, adapters));
}

function startSessionMonitor(store, { clock, lifecycle }) {
  // Not set by the account topic: two devices in different zones would answer each other forever.
  let isTimezoneCheckDue = true;

  const job = createRetryingJob(async () => {
    await store.dispatch(refreshAccount());
    const timezone = clock.getTimezone();
    if (isTimezoneCheckDue && selectUser(store.getState()).timezone !== timezone) {
      await store.dispatch(updateAccount({ timezone }));
    }
    isTimezoneCheckDue = timezone !== clock.getTimezone();
  });

  function checkTimezone() {
    isTimezoneCheckDue = true;
    job.restart();
  }

  job.requestRun();
  return combineStops([
    job.stop,
    clock.subscribe(checkTimezone),
    subscribeToForeground(lifecycle, checkTimezone),
    subscribeToReconnect(store, job.restart),
    subscribeToTopic(store, 'account', job.requestRun),
  ]);
}
