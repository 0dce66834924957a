import fc from 'fast-check';
import { HOUR_MS, addDays, getLocalNow, toInstant } from '../../src/domain/dates';
import { isOccurrence } from '../../src/domain/recurrence';
import { alertsScheduled, selectScheduledAlerts, ALERT_VERSION } from '../../src/store/alerts';
import { selectIsHabitChecked, setHabitChecked } from '../../src/store/habits';
import { createRecord, selectRecords, updateRecords } from '../../src/store/records';
import { saveState } from '../../src/store/storage';
import { createTestRuntime, flushPromises } from '../support/createTestRuntime';
import { buildAlarmTask, buildReminderHabit, listOwnerAlerts } from './alertHelpers';

const SEED = 20270110;
const RUN_COUNT = 40;
const TIMEOUT_MS = 120_000;
const MAX_ALERT_COUNT = 24;
const WINDOW_DAY_COUNT = 14;

/** DST starts in New York two days later, and in Lisbon two weeks after that. */
const START_TIME = '2027-03-12T10:00:00-05:00';

const getDate = (app, dayOffset) => addDays(getLocalNow(app.clock).date, dayOffset);

function buildRecord(app, { collection, index, dayOffset, time, isDone, frequency, ...fields }) {
  const id = `${collection}-${index}`;
  const updatedAt = new Date(app.clock.now()).toISOString();
  return collection === 'tasks'
    ? buildAlarmTask({
        ...fields,
        id,
        updatedAt,
        dueDate: getDate(app, dayOffset),
        dueTime: time,
        status: isDone ? 'done' : 'open',
      })
    : buildReminderHabit({
        ...fields,
        id,
        updatedAt,
        time,
        frequency,
        weekdays: [1, 7],
        monthDay: 31,
      });
}

const recordArbitrary = fc.record({
  collection: fc.constantFrom('tasks', 'habits'),
  index: fc.nat(3),
  dayOffset: fc.constantFrom(-1, 0, 1, 2, 13, 14, 20),
  time: fc.constantFrom('02:30', '08:00', '10:30', '23:59'),
  isDone: fc.constantFrom(false, false, true),
  frequency: fc.constantFrom('daily', 'weekly', 'monthly'),
  title: fc.constantFrom('Run', 'Read'),
  reminder: fc.constantFrom('alarm', 'notification', 'none'),
});

/** Each step is `[arbitrary, run]`. A step that restarts the app returns the new one. */
const STEPS = {
  edit: [
    recordArbitrary,
    (app, input) => app.dispatch(createRecord(input.collection, buildRecord(app, input))),
  ],
  editOnOtherDevice: [
    recordArbitrary,
    (app, input) => app.account.putRecords(input.collection, [buildRecord(app, input)]),
  ],
  remove: [
    recordArbitrary,
    (app, { collection, index }) =>
      app.dispatch(
        updateRecords(collection, [{ id: `${collection}-${index}`, changes: { deleted: true } }]),
      ),
  ],
  checkHabit: [
    fc.tuple(fc.nat(3), fc.boolean()),
    (app, [index, isChecked]) =>
      app.dispatch(setHabitChecked(`habits-${index}`, getDate(app, 0), isChecked)),
  ],
  setOnline: [fc.boolean(), (app, isOnline) => app.networkStatus.setOnline(isOnline)],
  setTimezone: [
    fc.constantFrom('America/New_York', 'Europe/Lisbon', 'Asia/Kolkata', 'Pacific/Honolulu'),
    (app, timezone) => app.clock.setTimezone(timezone),
  ],
  advanceClock: [
    fc.integer({ min: 1, max: 100 }),
    async (app, hourCount) => {
      await flushPromises();
      app.clock.advance(hourCount * HOUR_MS);
      app.notifier.fireDueAlerts();
    },
  ],
  relaunch: [fc.constant(null), app => app.relaunch()],
  upgradeApp: [
    fc.constant(null),
    async app => {
      await flushPromises();
      const scheduledAlerts = app.select(selectScheduledAlerts);
      app.dispatch(alertsScheduled(scheduledAlerts.map(alert => ({ ...alert, version: 0 }))));
      return app.relaunch();
    },
  ],
  crashAfterEdit: [
    recordArbitrary,
    async (app, input) => {
      await app.dispatch(saveState());
      app.storage.setWriteError(new Error('The process ended'));
      // Another record, since an edit that is lost with the process may keep its osId.
      app.dispatch(createRecord(input.collection, buildRecord(app, { ...input, index: 'new' })));
      await flushPromises();
      app.runtime.stop();
      app.storage.setWriteError(null);
      return app.relaunch();
    },
  ],
};

const stepArbitrary = fc.oneof(
  ...Object.entries(STEPS).map(([name, [arbitrary]]) => ({
    weight: name.startsWith('edit') ? 3 : 1,
    arbitrary: fc.record({ name: fc.constant(name), input: arbitrary, isAwaited: fc.boolean() }),
  })),
);

/** An independent model, which tries every record on every day. */
function listExpectedAlerts(app) {
  const localNow = getLocalNow(app.clock);
  const alerts = [];
  for (let dayOffset = 0; dayOffset <= WINDOW_DAY_COUNT; dayOffset += 1) {
    const date = getDate(app, dayOffset);
    const tasks = app
      .select(selectRecords, 'tasks')
      .filter(task => task.status === 'open' && task.dueDate === date);
    const habits = app
      .select(selectRecords, 'habits')
      .filter(habit => isOccurrence(habit, date))
      .filter(habit => !app.select(selectIsHabitChecked, habit.id, date));
    for (const { id, title, reminder, dueTime, time = dueTime } of [...tasks, ...habits]) {
      const instant = toInstant(date, time, app.clock.getTimezone());
      const isInWindow = dayOffset < WINDOW_DAY_COUNT || time <= localNow.time;
      if (reminder !== 'none' && instant > app.clock.now() && isInWindow) {
        alerts.push({
          ownerId: id,
          title,
          kind: reminder,
          fireAt: new Date(instant).toISOString(),
        });
      }
    }
  }
  return alerts;
}

const describeAlerts = alerts =>
  alerts.map(({ fireAt, ownerId, kind, title }) => `${fireAt} ${ownerId} ${kind} ${title}`).sort();

function expectExactAlerts(app) {
  const expectedAlerts = describeAlerts(listExpectedAlerts(app));
  const alerts = describeAlerts(listOwnerAlerts(app.notifier));
  const getFireAt = description => description.split(' ')[0];
  // Either of two alerts at one instant may take the last slot.
  expect(alerts.map(getFireAt)).toEqual(
    expectedAlerts.slice(0, MAX_ALERT_COUNT - 2).map(getFireAt),
  );
  expect(alerts).toEqual(expectedAlerts.filter(description => alerts.includes(description)));

  const listOsIds = list => list.map(({ osId, version = ALERT_VERSION }) => [osId, version]).sort();
  expect(listOsIds(app.select(selectScheduledAlerts))).toEqual(
    listOsIds(app.notifier.listAlerts()),
  );
}

async function runSteps(platform, steps) {
  let app = await createTestRuntime({ platform, now: START_TIME });
  app.notifier.maxAlertCount = MAX_ALERT_COUNT;
  for (const [index, { name, input, isAwaited }] of steps.entries()) {
    const result = await STEPS[name][1](app, input);
    app = result?.runtime ? result : app;
    if (isAwaited || index === steps.length - 1) {
      await flushPromises();
      expectExactAlerts(app);
    }
  }
  app.runtime.stop();
}

test(
  'after any edits, syncs, restarts, zone changes and upgrades the OS holds the expected alerts',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom('ios', 'android'),
        fc.array(stepArbitrary, { minLength: 1, maxLength: 30, size: 'max' }),
        runSteps,
      ),
      { seed: SEED, numRuns: RUN_COUNT },
    ),
  TIMEOUT_MS,
);
