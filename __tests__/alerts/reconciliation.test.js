import { createFakeAdapters } from '../../dev/fakes';
import { MINUTE_MS } from '../../src/domain/dates';
import { reconcileAlerts } from '../../src/store/alertReconciliation';
import { alertsScheduled, selectScheduledAlerts } from '../../src/store/alerts';
import { saveState } from '../../src/store/storage';
import { createTask, setTaskDone } from '../../src/store/tasks';
import { buildTask } from '../support/builders';
import { buildRuntime, createTestRuntime } from '../support/createTestRuntime';
import { addTask, applyChange, buildAlarmTask, buildReminderHabit } from './alertHelpers';

test.each([
  ['reconciling', app => app.dispatch(reconcileAlerts())],
  ['relaunching', app => app.relaunch()],
])('%s with nothing changed schedules and cancels nothing', async (_, act) => {
  const habits = [buildReminderHabit()];
  const app = await createTestRuntime({ tasks: [buildAlarmTask()], habits });
  const spies = ['schedule', 'cancel'].map(name => jest.spyOn(app.notifier, name));

  await applyChange(() => act(app));

  expect(spies.flatMap(spy => spy.mock.calls)).toEqual([]);
});

test('checking off a task without a reminder starts no reconciliation', async () => {
  const task = buildTask();
  const app = await createTestRuntime({ tasks: [task, buildAlarmTask()] });
  const listOsIds = jest.spyOn(app.notifier, 'listOsIds');

  await applyChange(() => app.dispatch(setTaskDone(task.id, true)));

  expect(listOsIds).not.toHaveBeenCalled();
});

test('two reconciliations at once schedule an alarm once', async () => {
  const app = await createTestRuntime();
  app.dispatch(createTask(buildAlarmTask()));

  await Promise.all([app.dispatch(reconcileAlerts()), app.dispatch(reconcileAlerts())]);

  expect(app.notifier.listAlerts()).toHaveLength(1);
});

test('reconcileAlerts resolves with the records on disk', async () => {
  const app = await createTestRuntime();
  app.runtime.stop();
  app.dispatch(createTask(buildAlarmTask()));

  await app.dispatch(reconcileAlerts());

  const [{ osId }] = app.notifier.listAlerts();
  expect((await app.relaunch()).select(selectScheduledAlerts)).toMatchObject([{ osId }]);
});

test('an alert with an earlier version is scheduled again at launch', async () => {
  const app = await createTestRuntime({ tasks: [buildAlarmTask()] });
  const [scheduledAlert] = app.select(selectScheduledAlerts);
  app.dispatch(alertsScheduled([{ ...scheduledAlert, version: scheduledAlert.version - 1 }]));

  await app.relaunch();

  expect(app.notifier.listAlerts()).toEqual([
    expect.not.objectContaining({ osId: scheduledAlert.osId }),
  ]);
});

test('an alert that the OS dropped is scheduled again on foreground', async () => {
  const app = await createTestRuntime({ tasks: [buildAlarmTask()], isForeground: false });
  await app.notifier.cancel(app.notifier.listAlerts()[0].osId);

  await applyChange(() => app.lifecycle.setForeground(true));

  expect(app.notifier.listAlerts()).toHaveLength(1);
});

test('leaving the app during a reconciliation holds background time for it', async () => {
  const app = await createTestRuntime();
  jest.spyOn(app.notifier, 'schedule').mockReturnValueOnce(new Promise(() => {}));
  await addTask(app);

  await applyChange(() => app.lifecycle.setForeground(false));

  expect(app.backgroundTask.activeCount).toBe(1);
});

test('a crash between scheduling and saving leaves no duplicate', async () => {
  const app = await createTestRuntime();
  app.runtime.stop();
  app.dispatch(createTask(buildAlarmTask()));
  await app.dispatch(saveState());
  app.storage.setWriteError(new Error('The process ended'));
  await expect(app.dispatch(reconcileAlerts())).rejects.toMatchObject({ code: 'storage' });
  app.storage.setWriteError(null);

  await app.relaunch();

  expect(app.notifier.listAlerts()).toHaveLength(1);
});

test('reconciling before the restore cancels nothing', async () => {
  const adapters = createFakeAdapters({ pendingAlerts: [{ osId: 'alarm:0' }] });
  const { store } = buildRuntime({ adapters });

  await expect(store.dispatch(reconcileAlerts())).rejects.toThrow('before the state is restored');

  expect(adapters.notifier.listAlerts()).toHaveLength(1);
});

describe('an alert whose time has come', () => {
  async function createDelayedAlert() {
    const task = buildAlarmTask({ reminder: 'notification', dueTime: '10:05' });
    const app = await createTestRuntime({ tasks: [task], platform: 'android' });
    await applyChange(() => app.clock.advance(10 * MINUTE_MS));
    return { ...app, task };
  }

  test('is left for the OS to deliver', async () => {
    const { notifier } = await createDelayedAlert();

    expect(notifier.listAlerts()).toHaveLength(1);
  });

  test('is cancelled if its task is completed first', async () => {
    const app = await createDelayedAlert();

    await applyChange(() => app.dispatch(setTaskDone(app.task.id, true)));

    expect(app.notifier.listAlerts()).toEqual([]);
  });

  test('is shown at once if that happens while it is being scheduled', async () => {
    const app = await createTestRuntime();
    const { schedule } = app.notifier;
    jest.spyOn(app.notifier, 'schedule').mockImplementationOnce(alert => {
      app.clock.setNow(alert.fireAt);
      return schedule(alert);
    });

    await addTask(app, { dueTime: '10:01' });

    expect(app.notifier.listNotifications()).toMatchObject([{ title: 'Stretch' }]);
  });
});
