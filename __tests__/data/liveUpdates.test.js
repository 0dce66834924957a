import { selectIsSessionExpired } from '../../src/store/session';
import { selectIsOnline, syncNow } from '../../src/store/sync';
import { buildTask } from '../support/builders';
import { createTestRuntime, flushPromises } from '../support/createTestRuntime';
import { listTitles, renameTask } from '../support/tasks';

const MAX_BACKOFF_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an announced change pulls only its collection', async () => {
  const app = await createTestRuntime();
  const habitPullCount = app.server.listRequests('GET /habits').length;

  app.account.putRecords('tasks', [buildTask()]);
  await flushPromises();

  expect(listTitles(app)).toEqual(['Buy milk']);
  expect(app.server.listRequests('GET /habits')).toHaveLength(habitPullCount);
});

test('an unreachable server counts as offline', async () => {
  const app = await createTestRuntime();

  app.server.setReachable(false);
  await flushPromises();

  expect(app.select(selectIsOnline)).toBe(false);
});

test('a push with nothing to send does not end the offline state', async () => {
  const app = await createTestRuntime();
  app.server.setReachable(false);
  await flushPromises();

  await app.dispatch(syncNow([]));

  expect(app.select(selectIsOnline)).toBe(false);
});

test('after an outage the app reconnects by itself and exchanges what it missed', async () => {
  const task = buildTask();
  const app = await createTestRuntime({ tasks: [task] });
  app.server.setReachable(false);
  app.dispatch(renameTask(task, 'Local'));
  app.account.putRecords('tasks', [buildTask({ title: 'Remote' })]);
  await jest.advanceTimersByTimeAsync(5 * MAX_BACKOFF_MS);

  app.server.setReachable(true);
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

  expect(app.select(selectIsOnline)).toBe(true);
  expect(app.account.sockets.size).toBe(1);
  expect(listTitles(app)).toEqual(['Local', 'Remote']);
  expect(app.account.listRecords('tasks')).toHaveLength(2);
});

test('changes arrive on a network where the socket never connects', async () => {
  const app = await createTestRuntime({
    configureServer: server => (server.transport.createSocket = () => ({ close() {} })),
  });
  app.account.putRecords('tasks', [buildTask()]);

  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

  expect(listTitles(app)).toEqual(['Buy milk']);
});

test('the close code 4401 ends the session', async () => {
  const app = await createTestRuntime();

  app.account.endSessions();
  await flushPromises();

  expect(app.select(selectIsSessionExpired)).toBe(true);
});

test('the socket closes in the background', async () => {
  const app = await createTestRuntime();

  app.lifecycle.setForeground(false);

  expect(app.account.sockets.size).toBe(0);
});

test('returning to the foreground pulls what changed meanwhile', async () => {
  const app = await createTestRuntime();
  app.lifecycle.setForeground(false);
  app.account.putRecords('tasks', [buildTask()]);

  app.lifecycle.setForeground(true);
  await flushPromises();

  expect(listTitles(app)).toEqual(['Buy milk']);
});

test('an edit that is saved on leaving the app is pushed in a background task', async () => {
  const task = buildTask();
  const app = await createTestRuntime({ tasks: [task] });
  app.lifecycle.setForeground(false);

  app.dispatch(renameTask(task, 'Renamed'));
  expect(app.backgroundTask.activeCount).toBeGreaterThan(0);
  await flushPromises();

  expect(app.account.listRecords('tasks')).toMatchObject([{ title: 'Renamed' }]);
});
