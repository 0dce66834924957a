import { saveState } from '../store/storage';
import { createRetryingJob } from './backoff';
import { combineStops } from './subscriptions';

/** Writes each change of the state to storage at once, and retries a failed write. */
export function startAutosave({ store, adapters }) {
  const job = createRetryingJob(() => store.dispatch(saveState()));
  job.requestRun();
  return combineStops([
    job.stop,
    store.subscribe(job.requestRun),
    adapters.lifecycle.subscribe(job.restart),
  ]);
}
