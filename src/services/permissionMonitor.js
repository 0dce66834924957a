import { hasHabitReminder, hasTaskReminder } from '../domain/alerts';
import { requestReminderPermissions } from '../store/permissions';
import { recordsEdited, recordsReceived } from '../store/recordsReducer';
import { createRetryingJob } from './backoff';
import {
  combineStops,
  runWhileSignedIn,
  subscribeToAction,
  subscribeToForeground,
} from './subscriptions';

const REMINDER_PREDICATES = { tasks: hasTaskReminder, habits: hasHabitReminder };

/**
 * Asks for permissions when a reminder is set on this device, by hand or by a capture. Reminders
 * that arrive by sync ask nothing: AlertWarning offers their permissions.
 */
export function startPermissionMonitor({ store, adapters }) {
  return runWhileSignedIn(store, () => startSessionMonitor(store, adapters));
}

function startSessionMonitor(store, { lifecycle }) {
  const pendingReminders = new Set();

  // A system prompt needs the foreground, so a reminder that was set in the background waits.
  const job = createRetryingJob(async () => {
    for (const reminder of pendingReminders) {
      if (lifecycle.isForeground()) {
        await store.dispatch(requestReminderPermissions(reminder));
        pendingReminders.delete(reminder);
      }
    }
  });

  function handleRecords({ collection, records }) {
    records
      .filter(record => !record.deleted && REMINDER_PREDICATES[collection]?.(record))
      .forEach(record => pendingReminders.add(record.reminder));
    job.requestRun();
  }

  return combineStops([
    job.stop,
    subscribeToAction(store, recordsEdited, handleRecords),
    subscribeToAction(store, recordsReceived, handleRecords),
    subscribeToForeground(lifecycle, job.restart),
  ]);
}
