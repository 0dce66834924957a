import { selectRecords, updateRecords } from '../../src/store/records';
import { selectSessionStatus, signIn } from '../../src/store/session';
import { saveState } from '../../src/store/storage';
import { selectHasLostData, selectSyncError, selectUnsentCount } from '../../src/store/sync';
import { buildTask } from '../support/builders';
import { buildRuntime, createTestRuntime, flushPromises } from '../support/createTestRuntime';
import { listTitles, renameTask } from '../support/tasks';

const MAX_BACKOFF_MS = 60_000;

const buildTasks = (count, fields) => Array.from({ length: count }, () => buildTask(fields));

async function listStoredValues({ storage }) {
  return Object.values(await storage.getMany(await storage.getAllKeys()));
}

afterEach(() => jest.useRealTimers());

test('10,000 tasks are restored from the cache', async () => {
  const tasks = buildTasks(10_000);
  const firstLaunch = await createTestRuntime({ tasks, isOnline: false });

  const app = await firstLaunch.relaunch();

  expect(app.select(selectRecords, 'tasks')).toEqual(tasks);
});

test('an edit among 10,000 tasks writes one value of under 20,000 characters', async () => {
  const tasks = buildTasks(10_000);
  const app = await createTestRuntime({ tasks, isOnline: false });
  const setMany = jest.spyOn(app.storage, 'setMany');

  app.dispatch(renameTask(tasks[5000], 'Renamed'));
  await flushPromises();

  const writtenValues = setMany.mock.calls.flatMap(([entries]) => Object.values(entries));
  expect(writtenValues).toHaveLength(1);
  expect(writtenValues[0].length).toBeLessThan(20_000);
});

test('tasks that grow to the longest notes are split across small values', async () => {
  const tasks = buildTasks(120);
  const firstLaunch = await createTestRuntime({ tasks, isOnline: false });
  const changes = { notes: '😀'.repeat(10_000) };

  firstLaunch.dispatch(
    updateRecords(
      'tasks',
      tasks.map(({ id }) => ({ id, changes })),
    ),
  );
  const app = await firstLaunch.relaunch();

  const lengths = (await listStoredValues(app)).map(value => value.length);
  expect(Math.max(...lengths)).toBeLessThanOrEqual(64_000);
  expect(app.select(selectRecords, 'tasks')).toMatchObject(tasks.map(() => changes));
});

test('a launch without changes writes nothing', async () => {
  const firstLaunch = await createTestRuntime({ tasks: buildTasks(3) });
  const setMany = jest.spyOn(firstLaunch.storage, 'setMany');

  await firstLaunch.relaunch();

  expect(setMany).not.toHaveBeenCalled();
});

test('a failed write is reported, then retried', async () => {
  jest.useFakeTimers();
  const task = buildTask();
  const firstLaunch = await createTestRuntime({ tasks: [task], isOnline: false });
  firstLaunch.storage.setWriteError(new Error('The disk is full'));
  firstLaunch.dispatch(renameTask(task, 'Renamed'));
  await expect(firstLaunch.dispatch(saveState())).rejects.toMatchObject({ code: 'storage' });
  expect(firstLaunch.select(selectSyncError)).toMatchObject({ code: 'storage' });

  firstLaunch.storage.setWriteError(null);
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

  expect(listTitles(await firstLaunch.relaunch())).toEqual(['Renamed']);
});

test('records that could not be stored are pulled again after a restart', async () => {
  const firstLaunch = await createTestRuntime();
  firstLaunch.storage.setWriteError(new Error('The disk is full'));
  firstLaunch.account.putRecords('tasks', [buildTask()]);

  const app = await firstLaunch.relaunch();

  expect(listTitles(app)).toEqual(['Buy milk']);
});

test('a failed read is reported and retried, and loses no unsent edit', async () => {
  jest.useFakeTimers();
  const task = buildTask();
  const firstLaunch = await createTestRuntime({ tasks: [task], isOnline: false });
  firstLaunch.dispatch(renameTask(task, 'Renamed'));
  await flushPromises();
  firstLaunch.runtime.stop();
  jest
    .spyOn(firstLaunch.storage, 'getMany')
    .mockRejectedValueOnce(new Error('The database is locked'));
  const { start, store } = buildRuntime({ adapters: firstLaunch.adapters });

  start();
  await flushPromises();
  expect(selectSessionStatus(store.getState())).toBe('restoring');
  expect(selectSyncError(store.getState())).toMatchObject({ code: 'storage' });
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

  expect(selectUnsentCount(store.getState())).toBe(1);
});

test('the tasks of a corrupt page are pulled again', async () => {
  const firstLaunch = await createTestRuntime({ tasks: buildTasks(120) });
  await firstLaunch.storage.setItem('v1/user/tasks/1', '[["task');

  const app = await firstLaunch.relaunch();

  expect(app.select(selectRecords, 'tasks')).toHaveLength(120);
});

test('corruption stays reported across restarts', async () => {
  const firstLaunch = await createTestRuntime({ tasks: [buildTask()] });
  await firstLaunch.storage.setItem('v1/user/tasks/0', '{}');

  const app = await (await firstLaunch.relaunch()).relaunch();

  expect(app.select(selectHasLostData)).toBe(true);
});

test('a corrupt account keeps the unsent edits for the next sign-in', async () => {
  const task = buildTask();
  const firstLaunch = await createTestRuntime({ tasks: [task], isOnline: false });
  firstLaunch.dispatch(renameTask(task, 'Renamed'));
  await firstLaunch.storage.setItem('v1/user/session', '{"us');
  const app = await firstLaunch.relaunch();
  app.networkStatus.setOnline(true);

  await app.dispatch(signIn({ email: app.account.user.email, password: app.account.password }));
  await flushPromises();

  expect(app.account.listRecords('tasks')).toMatchObject([{ title: 'Renamed' }]);
});

test('the rest of an interrupted wipe is removed, not restored', async () => {
  const firstLaunch = await createTestRuntime({ tasks: [buildTask()] });
  await firstLaunch.storage.removeItem('v1/owner');

  const app = await firstLaunch.relaunch();

  expect(listTitles(app)).toEqual([]);
  expect((await listStoredValues(app)).join()).not.toContain('Buy milk');
});
