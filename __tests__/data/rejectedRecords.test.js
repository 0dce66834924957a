import { createRecord, updateRecords } from '../../src/store/records';
import {
  dismissRejectedRecord,
  selectRejectedRecords,
  selectUnsentCount,
  syncNow,
} from '../../src/store/sync';
import { buildTask } from '../support/builders';
import { createTestRuntime } from '../support/createTestRuntime';
import { HttpError } from '../support/HttpError';
import { listTitles, renameTask } from '../support/tasks';

async function createRuntimeWithRejectedEdit() {
  const task = buildTask({ title: 'Stored' });
  const app = await createTestRuntime({ tasks: [task] });
  app.account.rejectionCodes.set(task.id, 'invalid_field');
  app.dispatch(renameTask(task, 'Refused'));
  await app.dispatch(syncNow([]));
  return { app, task };
}

async function createRuntimeAfterPurge() {
  const task = buildTask({ title: 'Deleted elsewhere' });
  const app = await createTestRuntime({ tasks: [task], isOnline: false });
  app.account.purgeRecord('tasks', task.id);
  return { app, task };
}

function reconnect(app) {
  app.networkStatus.setOnline(true);
  return app.dispatch(syncNow());
}

test('a rejected edit reverts to the version of the server', async () => {
  const { app } = await createRuntimeWithRejectedEdit();

  expect(listTitles(app)).toEqual(['Stored']);
  expect(app.select(selectUnsentCount)).toBe(0);
});

test('the text of a rejected edit is kept across restarts until it is dismissed', async () => {
  const { app: firstLaunch, task } = await createRuntimeWithRejectedEdit();

  const secondLaunch = await firstLaunch.relaunch();
  expect(secondLaunch.select(selectRejectedRecords)).toMatchObject([
    { collection: 'tasks', code: 'invalid_field', record: { title: 'Refused' } },
  ]);
  secondLaunch.dispatch(dismissRejectedRecord(task.id));
  const thirdLaunch = await secondLaunch.relaunch();

  expect(thirdLaunch.select(selectRejectedRecords)).toEqual([]);
});

test('a record that makes the server refuse the whole body does not block the others', async () => {
  const app = await createTestRuntime({ isOnline: false });
  app.server.route('PUT /tasks', ({ body, callNext }) => {
    if (body.records.some(({ title }) => title === 'Malformed')) {
      throw new HttpError(400, 'invalid_body');
    }
    return callNext();
  });
  for (const title of ['First', 'Malformed', 'Third']) {
    app.dispatch(createRecord('tasks', buildTask({ title })));
  }

  await reconnect(app);

  expect(listTitles(app).sort()).toEqual(['First', 'Third']);
  expect(app.select(selectRejectedRecords)).toMatchObject([{ record: { title: 'Malformed' } }]);
});

test('a device that returns after the purge drops the purged task and keeps its new one', async () => {
  const { app } = await createRuntimeAfterPurge();
  app.dispatch(createRecord('tasks', buildTask({ title: 'Added offline' })));

  await reconnect(app);

  expect(listTitles(app)).toEqual(['Added offline']);
  expect(app.account.listRecords('tasks')).toMatchObject([{ title: 'Added offline' }]);
});

test('an edit of a purged task does not revive it, and is reported', async () => {
  const { app, task } = await createRuntimeAfterPurge();
  app.dispatch(renameTask(task, 'Edited offline'));

  await reconnect(app);

  expect(listTitles(app)).toEqual([]);
  expect(app.select(selectRejectedRecords)).toMatchObject([
    { record: { title: 'Edited offline' } },
  ]);
});

test('deleting a purged task reports nothing', async () => {
  const { app, task } = await createRuntimeAfterPurge();
  app.dispatch(updateRecords('tasks', [{ id: task.id, changes: { deleted: true } }]));

  await reconnect(app);

  expect(app.select(selectRejectedRecords)).toEqual([]);
  expect(app.select(selectUnsentCount)).toBe(0);
});
