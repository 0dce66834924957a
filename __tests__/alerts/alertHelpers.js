import { captureQueued } from '../../src/store/captures';
import { createTask } from '../../src/store/tasks';
import { buildHabit, buildTask } from '../support/builders';
import { flushPromises } from '../support/createTestRuntime';

/** Returns a task with an alarm at 15:00 on the test clock's date. */
export const buildAlarmTask = fields =>
  buildTask({
    title: 'Stretch',
    dueDate: '2027-01-10',
    dueTime: '15:00',
    reminder: 'alarm',
    ...fields,
  });

export const buildReminderHabit = fields =>
  buildHabit({ title: 'Run', time: '08:00', reminder: 'notification', ...fields });

/** Returns the pending alerts of tasks and habits, soonest first. */
export const listOwnerAlerts = notifier =>
  notifier.listAlerts().filter(alert => alert.ownerType !== 'app');

export const findAlert = (notifier, alertId) =>
  notifier.listAlerts().find(alert => alert.id === alertId);

/** Runs change, and waits for the services to react. */
export async function applyChange(change) {
  await change();
  await flushPromises();
}

export const addTask = (app, fields) =>
  applyChange(() => app.dispatch(createTask(buildAlarmTask(fields))));

export const queueNote = (app, id = 'capture-1') =>
  applyChange(() =>
    app.dispatch(
      captureQueued({
        id,
        text: 'set an alarm to stretch',
        capturedAt: new Date(app.clock.now()).toISOString(),
        timezone: app.clock.getTimezone(),
      }),
    ),
  );
