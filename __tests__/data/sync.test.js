import {
  createRecord,
  receiveRecords,
  selectRecord,
  selectRecords,
  updateRecords,
} from '../../src/store/records';
import { selectHasLoaded, selectSyncError, selectUnsentCount, syncNow } from '../../src/store/sync';
import { buildHabit, buildTask } from '../support/builders';
import { createTestRuntime, flushPromises } from '../support/createTestRuntime';
import { HttpError } from '../support/HttpError';
import { holdRoute } from '../support/holdRoute';
import { listTitles, renameTask } from '../support/tasks';

const MINUTE_MS = 60_000;

test('an empty cache receives all 80 tasks of the server, page by page', async () => {
  const tasks = Array.from({ length: 80 }, () => buildTask());

  const app = await createTestRuntime({
    tasks,
    configureServer: (server, account) => (account.pageSize = 30),
  });

  expect(app.select(selectRecords, 'tasks')).toEqual(tasks);
  expect(app.account.listRecords('tasks')).toEqual(tasks);
});

test('the data counts as loaded only after the first pull', async () => {
  let releasePull;
  const app = await createTestRuntime({
    configureServer: server => (releasePull = holdRoute(server, 'GET /tasks')),
  });
  expect(app.select(selectHasLoaded)).toBe(false);

  await releasePull();

  expect(app.select(selectHasLoaded)).toBe(true);
});

test('an edit made offline survives a restart and reaches the server', async () => {
  const task = buildTask();
  const firstLaunch = await createTestRuntime({ tasks: [task], isOnline: false });
  firstLaunch.dispatch(renameTask(task, 'Buy oat milk'));

  const app = await firstLaunch.relaunch();
  expect(app.select(selectUnsentCount)).toBe(1);
  app.networkStatus.setOnline(true);
  await flushPromises();

  expect(app.account.listRecords('tasks')).toMatchObject([{ title: 'Buy oat milk' }]);
  expect(app.select(selectUnsentCount)).toBe(0);
});

test('an edit made during a push is kept and sent next', async () => {
  const task = buildTask();
  const app = await createTestRuntime({ tasks: [task] });
  const releasePush = holdRoute(app.server, 'PUT /tasks');
  app.dispatch(renameTask(task, 'First'));
  await flushPromises();

  app.dispatch(renameTask(task, 'Second'));
  await releasePush();

  expect(listTitles(app)).toEqual(['Second']);
  expect(app.account.listRecords('tasks')).toMatchObject([{ title: 'Second' }]);
});

test('a pull does not replace an unsent edit', async () => {
  const task = buildTask();
  const app = await createTestRuntime({ tasks: [task] });
  const releasePull = holdRoute(app.server, 'GET /tasks');
  app.account.putRecords('tasks', [{ ...task, title: 'Remote' }]);
  await flushPromises();

  app.dispatch(renameTask(task, 'Local'));
  await releasePull();

  expect(listTitles(app)).toEqual(['Local']);
});

test('a later edit from another device replaces an offline edit', async () => {
  const task = buildTask();
  const app = await createTestRuntime({ tasks: [task], isOnline: false });
  app.dispatch(renameTask(task, 'Earlier'));
  app.clock.advance(MINUTE_MS);
  app.account.putRecords('tasks', [{ ...task, title: 'Later', updatedAt: app.server.getTime() }]);

  app.networkStatus.setOnline(true);
  await flushPromises();

  expect(listTitles(app)).toEqual(['Later']);
});

test('the echo of an edit keeps the identity of the records', async () => {
  const task = buildTask();
  const app = await createTestRuntime({ tasks: [task] });
  app.dispatch(renameTask(task, 'Buy oat milk'));
  const tasksAfterEdit = app.select(selectRecords, 'tasks');

  await app.dispatch(syncNow());

  expect(app.select(selectRecords, 'tasks')).toBe(tasksAfterEdit);
});

test('a clock that is 45 minutes slow stamps edits with the server time, also after a restart', async () => {
  const task = buildTask();
  const firstLaunch = await createTestRuntime({ tasks: [task] });
  const serverTime = firstLaunch.server.getTime();
  firstLaunch.server.getTime = () => serverTime;
  firstLaunch.clock.advance(-45 * MINUTE_MS);
  await flushPromises();
  firstLaunch.networkStatus.setOnline(false);

  const app = await firstLaunch.relaunch();
  app.dispatch(renameTask(task, 'Renamed'));

  expect(app.select(selectRecord, 'tasks', task.id).updatedAt).toBe(serverTime);
});

test('renaming a task that is stamped ahead of the device clock holds', async () => {
  const task = buildTask({ updatedAt: '2027-01-10T15:45:00.000Z' });
  const app = await createTestRuntime({ tasks: [task], now: '2027-01-10T15:00:00Z' });

  app.dispatch(renameTask(task, 'Renamed'));
  await app.dispatch(syncNow());

  expect(app.account.listRecords('tasks')).toMatchObject([{ title: 'Renamed' }]);
});

test('a response that arrives an hour late leaves the clock offset alone', async () => {
  const app = await createTestRuntime();
  const releasePull = holdRoute(app.server, 'GET /tasks');
  app.account.publish('tasks');
  await flushPromises();
  app.clock.advance(60 * MINUTE_MS);
  await releasePull();

  const task = app.dispatch(createRecord('tasks', buildTask()));

  expect(task.updatedAt).toBe(app.server.getTime());
});

test('unsent records go out in batches of at most 500', async () => {
  const tasks = Array.from({ length: 501 }, () => buildTask());
  const app = await createTestRuntime({ tasks });

  app.dispatch(
    updateRecords(
      'tasks',
      tasks.map(({ id }) => ({ id, changes: { deleted: true } })),
    ),
  );
  await flushPromises();

  expect(app.server.listRequests('PUT /tasks').map(({ body }) => body.records.length)).toEqual([
    500, 1,
  ]);
});

test('a failing collection is reported and does not block the others', async () => {
  const app = await createTestRuntime();
  app.server.route('PUT /tasks', () => {
    throw new HttpError(500, 'internal');
  });
  app.dispatch(createRecord('tasks', buildTask()));
  app.dispatch(createRecord('habits', buildHabit()));

  await expect(app.dispatch(syncNow())).rejects.toMatchObject({ status: 500 });

  expect(app.select(selectSyncError)).toMatchObject({ code: 'internal' });
  expect(app.select(selectUnsentCount)).toBe(1);
  expect(app.account.listRecords('habits')).toHaveLength(1);
});

test('a stale record from another endpoint does not replace a newer one', async () => {
  const task = buildTask({ title: 'Newer', updatedAt: '2027-01-09T00:00:00Z' });
  const app = await createTestRuntime({ tasks: [task] });

  app.dispatch(
    receiveRecords('tasks', [{ ...task, title: 'Stale', updatedAt: '2027-01-08T00:00:00Z' }]),
  );

  expect(listTitles(app)).toEqual(['Newer']);
});
