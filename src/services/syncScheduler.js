import { COLLECTIONS } from '../api/sync';
import { socketClosed, socketConnected } from '../store/connection';
import { recordsEdited } from '../store/recordsReducer';
import { selectUnsentCount, syncNow } from '../store/sync';
import { createRetryingJob } from './backoff';
import {
  combineStops,
  runWhileSignedIn,
  subscribeToAction,
  subscribeToTopic,
} from './subscriptions';

/** Pushes after each edit, and pulls whenever the server may hold a change. */
export function startSyncScheduler({ store, adapters }) {
  return runWhileSignedIn(store, () => startSessionSync(store, adapters));
}

function startSessionSync(store, { backgroundTask, clock, lifecycle, networkStatus }) {
  const staleCollections = new Set();
  const markStale = collections => collections.forEach(name => staleCollections.add(name));

  const job = createRetryingJob(async () => {
    const pulledCollections = [...staleCollections];
    staleCollections.clear();
    await store.dispatch(syncNow(pulledCollections)).catch(error => {
      markStale(COLLECTIONS);
      throw error;
    });
  });

  function requestPull(collections) {
    markStale(collections);
    job.requestRun();
  }

  function restartSync() {
    markStale(COLLECTIONS);
    job.restart();
  }

  /** A failure is already in the state, and the edits stay queued for the next foreground. */
  function pushBeforeSuspension() {
    if (selectUnsentCount(store.getState()) > 0) {
      backgroundTask.run(() => Promise.allSettled([store.dispatch(syncNow([]))]));
    }
  }

  function pushEdits() {
    if (lifecycle.isForeground()) {
      job.requestRun();
    } else {
      pushBeforeSuspension();
    }
  }

  restartSync();
  return combineStops([
    job.stop,
    subscribeToAction(store, recordsEdited, pushEdits),
    subscribeToAction(store, socketConnected, restartSync),
    // This pull detects an unreachable server, and polls on networks that block WebSockets.
    subscribeToAction(store, socketClosed, () => requestPull(COLLECTIONS)),
    // The response measures the offset of the changed clock.
    clock.subscribe(restartSync),
    networkStatus.subscribe(isOnline => isOnline && restartSync()),
    lifecycle.subscribe(isForeground => (isForeground ? restartSync() : pushBeforeSuspension())),
    ...COLLECTIONS.map(name => subscribeToTopic(store, name, () => requestPull([name]))),
  ]);
}
