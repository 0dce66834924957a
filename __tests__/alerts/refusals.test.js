import { ALERT_PROBLEMS } from '../../src/domain/alertProblems';
import { reconcileAlerts } from '../../src/store/alertReconciliation';
import { selectAlertProblem } from '../../src/store/alerts';
import { setTaskDone, updateTask } from '../../src/store/tasks';
import { createTestRuntime } from '../support/createTestRuntime';
import { addTask, applyChange, buildAlarmTask } from './alertHelpers';

describe('a refusal by the OS', () => {
  async function createRefusedAlarm(options) {
    const firstTask = buildAlarmTask({ dueTime: '11:00' });
    const app = await createTestRuntime({ tasks: [firstTask], ...options });
    app.notifier.setMaxAlarmCount(1);
    await addTask(app);
    return { ...app, firstTask };
  }

  test('turns an alarm into a time-sensitive notification', async () => {
    const { notifier } = await createRefusedAlarm();

    expect(notifier.listAlerts().map(({ kind }) => kind)).toEqual(['alarm', 'timeSensitive']);
  });

  test('is reported as a problem', async () => {
    const app = await createRefusedAlarm();

    expect(app.select(selectAlertProblem)).toBe(ALERT_PROBLEMS.alarmRefused);
  });

  test('is reported by a notification in the background', async () => {
    const { notifier } = await createRefusedAlarm({ isForeground: false });

    expect(notifier.listNotifications()).toMatchObject([{ title: 'No alarm for: Stretch' }]);
  });

  test('ends when the OS has room for the alarm', async () => {
    const app = await createRefusedAlarm();

    await applyChange(() => app.dispatch(setTaskDone(app.firstTask.id, true)));

    expect(app.notifier.listAlerts()).toMatchObject([{ kind: 'alarm' }]);
    expect(app.select(selectAlertProblem)).toBeNull();
  });

  test('does not pass to a sooner alarm when that is renamed', async () => {
    const app = await createRefusedAlarm();

    await applyChange(() => app.dispatch(updateTask(app.firstTask.id, { title: 'Yoga' })));

    expect(app.notifier.listAlerts()).toMatchObject([
      { title: 'Yoga', kind: 'alarm' },
      { kind: 'timeSensitive' },
    ]);
  });

  test('of every kind of alert rejects, and is reported as a problem', async () => {
    const app = await createTestRuntime();
    app.notifier.setRefusing(true);
    await addTask(app);

    await expect(app.dispatch(reconcileAlerts())).rejects.toThrow('refused');

    expect(app.select(selectAlertProblem)).toBe(ALERT_PROBLEMS.schedulingFailed);
  });

  test('of a notification that lacks its permission is no failure', async () => {
    const app = await createTestRuntime({ permissions: { notifications: 'denied' } });
    app.notifier.setRefusing(true);
    await addTask(app, { reminder: 'notification' });

    await expect(app.dispatch(reconcileAlerts())).resolves.toBeUndefined();
  });

  test('of an alarm and of its fallback is a failure even without that permission', async () => {
    const app = await createTestRuntime({ permissions: { notifications: 'denied' } });
    app.notifier.setRefusing(true);

    await addTask(app);

    expect(app.select(selectAlertProblem)).toBe(ALERT_PROBLEMS.schedulingFailed);
  });

  test('of one alert does not block the later ones', async () => {
    const app = await createTestRuntime();
    jest.spyOn(app.notifier, 'schedule').mockRejectedValueOnce(new Error('Refused'));
    app.runtime.stop();
    await addTask(app, { reminder: 'notification', dueTime: '11:00' });
    await addTask(app, { title: 'Later' });

    await expect(app.dispatch(reconcileAlerts())).rejects.toThrow('Refused');

    expect(app.notifier.listAlerts()).toMatchObject([{ title: 'Later' }]);
  });
});
