import { selectSignOutWarning } from '../../src/screens/Settings/signOutWarning';
import { draftTextChanged, queueCapture } from '../../src/store/captures';
import { createTask } from '../../src/store/tasks';
import { addCaptureRoutes } from '../support/captureRoutes';
import { createTestRuntime, flushPromises } from '../support/createTestRuntime';

async function createAppWithCapture() {
  const app = await createTestRuntime({ configureServer: addCaptureRoutes });
  app.dispatch(queueCapture({ text: 'buy milk' }));
  await flushPromises();
  return app;
}

test('a finished capture needs no warning', async () => {
  const app = await createAppWithCapture();

  app.server.captures.finish([{ title: 'Buy milk' }]);
  await flushPromises();

  expect(app.select(selectSignOutWarning)).toBeNull();
});

test('the warning counts unsent edits and queued captures', async () => {
  const app = await createTestRuntime({ isOnline: false });

  app.dispatch(createTask({ title: 'Buy milk' }));
  app.dispatch(createTask({ title: 'Buy eggs' }));
  app.dispatch(queueCapture({ text: 'call the plumber' }));

  expect(app.select(selectSignOutWarning)).toContain('2 unsent changes and 1 unfinished note');
});

test('a failed capture counts as unfinished', async () => {
  const app = await createAppWithCapture();

  app.server.captures.fail('ai_unavailable');
  await flushPromises();

  expect(app.select(selectSignOutWarning)).toContain('1 unfinished note');
});

test('the draft of a note counts as unfinished', async () => {
  const app = await createTestRuntime();

  app.dispatch(draftTextChanged('call the'));

  expect(app.select(selectSignOutWarning)).toContain('1 unfinished note');
});
