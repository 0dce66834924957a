import { MAX_SESSION_MS, getDeadline } from '../domain/focusSession';
import {
  endExpiredSessions,
  selectActiveSession,
  selectActiveTask,
  selectUnfinishedSessions,
} from '../store/focus';
import {
  combineStops,
  runWhileSignedIn,
  subscribeToForeground,
  subscribeToSelector,
} from './subscriptions';

/** Ends a focus session at its deadline, when a newer one syncs, or when its task is closed. */
export function startFocusMonitor({ store, adapters }) {
  return runWhileSignedIn(store, () => monitorSessions(store, adapters));
}

function monitorSessions(store, { clock, lifecycle }) {
  let timeoutId;

  function checkSessions() {
    store.dispatch(endExpiredSessions());
    clearTimeout(timeoutId);
    const session = selectActiveSession(store.getState());
    if (session) {
      // A clock that was set back could otherwise overflow the delay of setTimeout.
      const delayMs = Math.min(getDeadline(session) - clock.now(), MAX_SESSION_MS);
      timeoutId = setTimeout(checkSessions, delayMs);
    }
  }

  checkSessions();
  return combineStops([
    subscribeToSelector(store, selectUnfinishedSessions, checkSessions),
    subscribeToSelector(store, selectActiveTask, checkSessions),
    subscribeToForeground(lifecycle, checkSessions),
    clock.subscribe(checkSessions),
    () => clearTimeout(timeoutId),
  ]);
}
