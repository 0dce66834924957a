import { selectScheduledAlerts } from '../../src/store/alerts';
import { expireSession, signIn, signOut } from '../../src/store/session';
import { createTask, setTaskDone } from '../../src/store/tasks';
import { createTestRuntime } from '../support/createTestRuntime';
import { holdRoute } from '../support/holdRoute';
import { applyChange, buildAlarmTask, buildReminderHabit } from './alertHelpers';

async function createAppWithAlerts(options) {
  const habits = [buildReminderHabit()];
  const app = await createTestRuntime({ tasks: [buildAlarmTask()], habits, ...options });
  app.notifier.fire(app.notifier.listAlerts()[1].osId);
  return app;
}

/** The pull is held, so the other user's records are still incomplete. */
function signInOtherUser(app) {
  const { user, password } = app.server.addAccount({ user: { email: 'other@example.com' } });
  holdRoute(app.server, 'GET /tasks');
  app.networkStatus.setOnline(true);
  return applyChange(() => app.dispatch(signIn({ email: user.email, password })));
}

const listRemainingAlerts = app => [
  ...app.notifier.listAlerts(),
  ...app.notifier.listNotifications(),
  ...app.select(selectScheduledAlerts),
];

test('signing out offline removes every alert and delivered notification', async () => {
  const app = await createAppWithAlerts({ isOnline: false });

  await applyChange(() => app.dispatch(signOut()));

  expect(listRemainingAlerts(app)).toEqual([]);
});

test('the next user gets no alert or title from one who signed out offline', async () => {
  const app = await createAppWithAlerts({ isOnline: false });
  await app.dispatch(signOut());

  await signInOtherUser(app);

  expect(listRemainingAlerts(app)).toEqual([]);
});

test('the next user gets no alert or title from one whose session expired', async () => {
  const app = await createAppWithAlerts();
  await app.dispatch(expireSession());

  await signInOtherUser(app);

  expect(listRemainingAlerts(app)).toEqual([]);
});

test('signing out while an alarm is being scheduled leaves nothing', async () => {
  const app = await createTestRuntime();
  const { schedule } = app.notifier;
  jest.spyOn(app.notifier, 'schedule').mockImplementationOnce(async alert => {
    await app.dispatch(signOut());
    return schedule(alert);
  });

  await applyChange(() => app.dispatch(createTask(buildAlarmTask())));

  expect(listRemainingAlerts(app)).toEqual([]);
});

test('a launch finishes a sign-out that ended before the alerts were cancelled', async () => {
  const app = await createAppWithAlerts();
  app.runtime.stop();
  await app.dispatch(signOut());

  expect(listRemainingAlerts(await app.relaunch())).toEqual([]);
});

test('an expired session cancels no alert, even after a relaunch', async () => {
  const app = await createTestRuntime({ tasks: [buildAlarmTask()] });
  const alerts = app.notifier.listAlerts();

  await app.dispatch(expireSession());
  await app.relaunch();

  expect(app.notifier.listAlerts()).toEqual(alerts);
});

describe('after a restore that lost records', () => {
  async function relaunchWithCorruptPages(app, sectionNames) {
    const keys = await app.storage.getAllKeys();
    const pageKeys = keys.filter(key => sectionNames.some(name => key.includes(`/${name}/`)));
    await app.storage.setMany(Object.fromEntries(pageKeys.map(key => [key, '[corrupt'])));
    return app.relaunch();
  }

  test.each([[['tasks']], [['tasks', 'alerts']]])('of %j, the alarms stay', async sectionNames => {
    const app = await createTestRuntime({ tasks: [buildAlarmTask()], isOnline: false });

    await relaunchWithCorruptPages(app, sectionNames);

    expect(app.notifier.listAlerts()).toMatchObject([{ title: 'Stretch' }]);
  });

  test('completing a task that is stored still cancels its alarm', async () => {
    const task = buildAlarmTask();
    const habits = [buildReminderHabit({ reminder: 'none' })];
    const firstApp = await createTestRuntime({ tasks: [task], habits, isOnline: false });
    const app = await relaunchWithCorruptPages(firstApp, ['habits']);

    await applyChange(() => app.dispatch(setTaskDone(task.id, true)));

    expect(app.notifier.listAlerts()).toEqual([]);
  });

  test('the next pull leaves one alert per task', async () => {
    const app = await createTestRuntime({ tasks: [buildAlarmTask()], isOnline: false });
    await relaunchWithCorruptPages(app, ['tasks', 'alerts']);

    await applyChange(() => app.networkStatus.setOnline(true));

    expect(app.notifier.listAlerts()).toHaveLength(1);
  });
});
