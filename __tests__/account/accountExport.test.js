import { shareAccountExport } from '../../src/store/accountExport';
import { createTask } from '../../src/store/tasks';
import { createTestRuntime } from '../support/createTestRuntime';

const addExportRoute = server =>
  server.route('GET /account/export', ({ account }) => ({ tasks: account.listRecords('tasks') }));

test('the export includes an edit that was not sent yet', async () => {
  const app = await createTestRuntime({ configureServer: addExportRoute });
  app.dispatch(createTask({ title: 'Buy milk' }));

  await app.dispatch(shareAccountExport());

  const { contents } = app.sharing.getSharedFile();
  expect(JSON.parse(contents).tasks).toMatchObject([{ title: 'Buy milk' }]);
});

test('the file name has the local date', async () => {
  const app = await createTestRuntime({
    configureServer: addExportRoute,
    now: '2027-01-10T22:30:00-05:00',
  });

  await app.dispatch(shareAccountExport());

  expect(app.sharing.getSharedFile().fileName).toBe('voice-do-2027-01-10.json');
});
