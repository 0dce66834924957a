import { DAY_MS } from '../domain/dates';
import { advanceCapture } from '../store/captureProtocol';
import {
  dismissCapture,
  isCaptureUnfinished,
  selectAllCaptures,
  selectCaptures,
} from '../store/captures';
import { createRetryingJob } from './backoff';
import {
  combineStops,
  runWhileSignedIn,
  subscribeToForeground,
  subscribeToReconnect,
  subscribeToSelector,
  subscribeToTopic,
} from './subscriptions';

/** The WebSocket announces a result at once; polling covers a socket that is down. */
const POLL_INTERVAL_MS = 2000;
const REVIEW_LIFETIME_MS = DAY_MS;

/** Uploads queued captures, fetches their results, and deletes dismissed ones. */
export function startCaptureQueue({ store, adapters }) {
  return runWhileSignedIn(store, () => startSessionQueue(store, adapters));
}

/** Each capture has its own job, so a slow upload or a backoff delays no other capture. */
function startCaptureJob(store, captureId) {
  const job = createRetryingJob(() => store.dispatch(advanceCapture(captureId)));
  const intervalId = setInterval(job.requestRun, POLL_INTERVAL_MS);
  return { ...job, stop: combineStops([job.stop, () => clearInterval(intervalId)]) };
}

function startSessionQueue(store, { clock, lifecycle }) {
  const jobsByCaptureId = new Map();

  function updateJobs(captures) {
    const activeCaptures = captures
      .filter(capture => capture.isDismissed || isCaptureUnfinished(capture))
      .reverse();
    for (const [captureId, job] of jobsByCaptureId) {
      if (!activeCaptures.some(capture => capture.id === captureId)) {
        job.stop();
        jobsByCaptureId.delete(captureId);
      }
    }
    const dueIds = activeCaptures
      .filter(capture => capture.isDismissed || !jobsByCaptureId.has(capture.id))
      .map(capture => capture.id);
    // A run can dispatch, which calls updateJobs again, so every job is registered first.
    dueIds
      .filter(captureId => !jobsByCaptureId.has(captureId))
      .forEach(captureId => jobsByCaptureId.set(captureId, startCaptureJob(store, captureId)));
    dueIds.forEach(captureId => jobsByCaptureId.get(captureId).requestRun());
  }

  function dismissExpiredReviews() {
    const isExpired = ({ status, capturedAt }) =>
      status === 'done' && clock.now() - Date.parse(capturedAt) > REVIEW_LIFETIME_MS;
    selectCaptures(store.getState())
      .filter(isExpired)
      .forEach(capture => store.dispatch(dismissCapture(capture.id)));
  }

  const restartJobs = () => jobsByCaptureId.forEach(job => job.restart());

  const stop = combineStops([
    subscribeToSelector(store, selectAllCaptures, updateJobs),
    subscribeToTopic(store, 'captures', () => jobsByCaptureId.forEach(job => job.requestRun())),
    subscribeToReconnect(store, restartJobs),
    subscribeToForeground(lifecycle, restartJobs),
    subscribeToForeground(lifecycle, dismissExpiredReviews),
    () => updateJobs([]),
  ]);
  updateJobs(selectAllCaptures(store.getState()));
  dismissExpiredReviews();
  return stop;
}
