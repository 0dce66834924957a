import { refreshUsage } from '../store/usage';
import { createRetryingJob } from './backoff';
import {
  combineStops,
  runWhileSignedIn,
  subscribeToForeground,
  subscribeToReconnect,
  subscribeToTopic,
} from './subscriptions';

/** Keeps the last known usage current. */
export function startUsageRefresh({ store, adapters }) {
  return runWhileSignedIn(store, () => {
    const job = createRetryingJob(() => store.dispatch(refreshUsage()));
    job.requestRun();
    return combineStops([
      job.stop,
      subscribeToTopic(store, 'usage', job.requestRun),
      subscribeToReconnect(store, job.restart),
      subscribeToForeground(adapters.lifecycle, job.restart),
    ]);
  });
}
