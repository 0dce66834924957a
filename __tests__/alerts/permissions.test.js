import { ALERT_PROBLEMS, listPermissionProblems } from '../../src/domain/alertProblems';
import { selectAlertProblem } from '../../src/store/alerts';
import { createHabit } from '../../src/store/habits';
import {
  enablePermission,
  exactAlarmPromptClosed,
  selectIsExactAlarmPromptVisible,
} from '../../src/store/permissions';
import { addCaptureRoutes } from '../support/captureRoutes';
import { createTestRuntime } from '../support/createTestRuntime';
import {
  addTask,
  applyChange,
  buildAlarmTask,
  buildReminderHabit,
  queueNote,
} from './alertHelpers';

const UNASKED = { notifications: 'undetermined', alarms: 'undetermined' };
const NO_EXACT_ALARMS = { platform: 'android', permissions: { exactAlarms: 'denied' } };

describe('asking', () => {
  test.each([
    ['none', []],
    ['notification', ['notifications']],
    ['alarm', ['alarms', 'notifications']],
  ])('a task with reminder %s asks for %j', async (reminder, expectedNames) => {
    const app = await createTestRuntime({ permissions: UNASKED });

    await addTask(app, { reminder });

    expect(app.permissions.requestedNames).toEqual(expectedNames);
  });

  test('a habit with a reminder asks', async () => {
    const app = await createTestRuntime({ permissions: UNASKED });

    await applyChange(() => app.dispatch(createHabit(buildReminderHabit())));

    expect(app.permissions.requestedNames).toEqual(['notifications']);
  });

  test('a captured alarm asks, and is then scheduled as an alarm', async () => {
    const app = await createTestRuntime({
      permissions: UNASKED,
      configureServer: addCaptureRoutes,
    });
    await queueNote(app);

    await applyChange(() => app.server.captures.finish([buildAlarmTask()]));

    expect(app.notifier.listAlerts()).toMatchObject([{ kind: 'alarm' }]);
  });

  test('a reminder that is set in the background asks on foreground', async () => {
    const app = await createTestRuntime({ permissions: UNASKED, isForeground: false });
    await addTask(app, { reminder: 'notification' });
    const backgroundNames = [...app.permissions.requestedNames];

    await applyChange(() => app.lifecycle.setForeground(true));

    expect([backgroundNames, app.permissions.requestedNames]).toEqual([[], ['notifications']]);
  });

  test('a refused permission is not asked for again', async () => {
    const app = await createTestRuntime({ permissions: UNASKED, promptAnswer: 'denied' });

    await addTask(app, { reminder: 'notification' });
    await addTask(app, { reminder: 'notification' });

    expect(app.permissions.requestedNames).toEqual(['notifications']);
  });

  test('a new phone that syncs reminders warns, and asks nothing at launch', async () => {
    const firstApp = await createTestRuntime({ permissions: UNASKED, tasks: [buildAlarmTask()] });

    const app = await firstApp.relaunch();

    expect(app.permissions.requestedNames).toEqual([]);
    expect(app.select(selectAlertProblem)).toBe(ALERT_PROBLEMS.notificationsOff);
  });

  test('the exact-alarm prompt appears for the first alarm only', async () => {
    const app = await createTestRuntime(NO_EXACT_ALARMS);
    await addTask(app);
    const wasVisible = app.select(selectIsExactAlarmPromptVisible);
    app.dispatch(exactAlarmPromptClosed());

    await addTask(app);

    expect([wasVisible, app.select(selectIsExactAlarmPromptVisible)]).toEqual([true, false]);
  });

  test.each([
    ['undetermined', 'requestedNames'],
    ['denied', 'openedSettingsNames'],
  ])('enabling a permission that is %s adds it to %s', async (status, listName) => {
    const app = await createTestRuntime({ permissions: { notifications: status } });

    await app.dispatch(enablePermission('notifications'));

    expect(app.permissions[listName]).toEqual(['notifications']);
  });
});

describe('a missing permission', () => {
  test.each([
    ['iOS before 26', { permissions: { alarms: 'unavailable' } }],
    ['iOS with alarms denied', { permissions: { alarms: 'denied' } }],
    ['Android without exact alarms', NO_EXACT_ALARMS],
  ])('makes an alarm a time-sensitive notification on %s', async (_, options) => {
    const { notifier } = await createTestRuntime({ tasks: [buildAlarmTask()], ...options });

    expect(notifier.listAlerts()).toMatchObject([{ kind: 'timeSensitive' }]);
  });

  test('that is granted in the settings restores the alarm and ends the warning', async () => {
    const tasks = [buildAlarmTask()];
    const app = await createTestRuntime({ tasks, isForeground: false, ...NO_EXACT_ALARMS });
    app.permissions.setStatus('exactAlarms', 'granted');

    await applyChange(() => app.lifecycle.setForeground(true));

    expect(app.notifier.listAlerts()).toMatchObject([{ kind: 'alarm' }]);
    expect(app.select(selectAlertProblem)).toBeNull();
  });

  test('is no problem without an upcoming reminder', async () => {
    const app = await createTestRuntime({ permissions: { notifications: 'denied' } });

    expect(app.select(selectAlertProblem)).toBeNull();
  });

  const IOS = { notifications: 'granted', alarms: 'granted' };
  const ANDROID = { notifications: 'granted', exactAlarms: 'granted', fullScreen: 'granted' };

  test.each([
    ['alarm', IOS, []],
    ['alarm', ANDROID, []],
    ['alarm', { ...IOS, alarms: 'denied' }, ['alarmsOff']],
    ['alarm', { ...IOS, alarms: 'unavailable' }, ['alarmsUnsupported']],
    ['alarm', { ...IOS, notifications: 'denied' }, ['notificationsOffBesideAlarms']],
    ['alarm', { ...ANDROID, notifications: 'denied' }, ['notificationsOff']],
    ['alarm', { ...ANDROID, exactAlarms: 'denied' }, ['exactAlarmsOffForAlarm']],
    ['alarm', { ...ANDROID, fullScreen: 'denied' }, ['fullScreenOff']],
    [
      'alarm',
      { notifications: 'denied', alarms: 'denied' },
      ['notificationsOff', 'alarmsOffWithoutFallback'],
    ],
    [
      'alarm',
      { ...ANDROID, notifications: 'denied', exactAlarms: 'denied' },
      ['notificationsOff', 'exactAlarmsOffWithoutFallback'],
    ],
    ['notification', { ...IOS, alarms: 'denied' }, []],
    ['notification', { ...IOS, notifications: 'undetermined' }, ['notificationsOff']],
    ['notification', { ...ANDROID, exactAlarms: 'denied' }, ['exactAlarmsOff']],
  ])('gives reminder %s under %j the problems %j', (reminder, statuses, expectedNames) => {
    const permission = { alarms: 'unavailable', exactAlarms: 'unavailable', ...statuses };

    expect(listPermissionProblems(reminder, permission)).toEqual(
      expectedNames.map(name => ALERT_PROBLEMS[name]),
    );
  });
});
