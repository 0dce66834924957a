import {
  dismissCapture,
  queueCapture,
  retryCapture,
  selectCaptures,
} from '../../src/store/captures';
import { signOut } from '../../src/store/session';
import { selectSortedTasks } from '../../src/store/tasks';
import { addCaptureRoutes } from '../support/captureRoutes';
import { createTestRuntime, flushPromises } from '../support/createTestRuntime';
import { HttpError } from '../support/HttpError';

const createApp = options => createTestRuntime({ configureServer: addCaptureRoutes, ...options });
const getCapture = app => app.select(selectCaptures)[0];

function queueNote(app) {
  app.dispatch(queueCapture({ text: 'buy milk' }));
  return flushPromises();
}

async function queueMemo(app) {
  const { fileName } = await app.fileStore.addRecording({ words: 'buy milk', durationMs: 3000 });
  app.dispatch(queueCapture({ audio: { fileName, durationSec: 3 } }));
  return flushPromises();
}

function refuseUploads(server, status, code) {
  return server.route('POST /captures', () => {
    throw new HttpError(status, code);
  });
}

async function advanceTimers(durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  await flushPromises();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a finished capture brings its tasks', async () => {
  const app = await createApp();
  await queueNote(app);

  app.server.captures.finish([{ title: 'Buy milk' }]);
  await flushPromises();

  expect(getCapture(app).status).toBe('done');
  expect(app.select(selectSortedTasks)).toMatchObject([{ title: 'Buy milk' }]);
});

test('a result arrives by polling when the socket announces nothing', async () => {
  const app = await createApp();
  await queueNote(app);
  app.account.sockets.clear();

  app.server.captures.finish([{ title: 'Buy milk' }]);
  await advanceTimers(2000);

  expect(getCapture(app).status).toBe('done');
});

test('an offline capture survives a restart and is sent with its original time and zone', async () => {
  const firstLaunch = await createApp({ isOnline: false });
  await queueNote(firstLaunch);
  const app = await firstLaunch.relaunch();
  app.clock.advance(86_400_000);
  app.clock.setTimezone('Asia/Tokyo');

  app.networkStatus.setOnline(true);
  await flushPromises();

  expect(app.server.listRequests('POST /captures')[0].body).toMatchObject({
    capturedAt: '2027-01-10T15:00:00.000Z',
    timezone: 'America/New_York',
  });
});

test('a 5xx leaves the capture queued and backs off', async () => {
  const app = await createApp();
  refuseUploads(app.server, 500, 'internal_error');
  await queueNote(app);

  await advanceTimers(60_000);

  expect(getCapture(app).status).toBe('queued');
  expect(app.server.listRequests('POST /captures').length).toBeLessThanOrEqual(8);
});

test('an upload whose response is lost is repeated under the same id', async () => {
  const app = await createApp();
  const removeRoute = app.server.route('POST /captures', ({ callNext }) => {
    callNext();
    throw new HttpError(504, 'timeout');
  });
  await queueNote(app);
  removeRoute();

  await advanceTimers(1000);

  expect(app.server.listRequests('POST /captures')).toHaveLength(2);
  expect(app.server.captures.list()).toHaveLength(1);
});

test.each([
  [402, 'quota_reached'],
  [403, 'consent_required'],
])('a %i fails the capture and keeps its audio', async (status, code) => {
  const app = await createApp();
  refuseUploads(app.server, status, code);

  await queueMemo(app);

  expect(getCapture(app)).toMatchObject({ status: 'failed', error: code });
  expect(await app.fileStore.listFiles()).toHaveLength(1);
});

test('nothing is uploaded without consent', async () => {
  const app = await createApp({ user: { aiConsentAt: null } });

  await queueNote(app);

  expect(app.server.listRequests('POST /captures')).toEqual([]);
});

test('audio is kept until the transcript exists', async () => {
  const app = await createApp();
  await queueMemo(app);
  expect(await app.fileStore.listFiles()).toHaveLength(1);

  app.server.captures.finish([{ title: 'Buy milk' }], { text: 'buy milk' });
  await flushPromises();

  expect(await app.fileStore.listFiles()).toEqual([]);
});

test('a retry sends the transcript instead of the audio', async () => {
  const app = await createApp();
  await queueMemo(app);
  app.server.captures.fail('ai_unavailable', { text: 'buy milk' });
  await flushPromises();

  app.dispatch(retryCapture(getCapture(app).id));
  await flushPromises();

  expect(app.server.listRequests('POST /captures').at(-1).body.text).toBe('buy milk');
});

test('a memo whose file is gone fails with a reason', async () => {
  const app = await createApp();

  app.dispatch(queueCapture({ audio: { fileName: 'missing.m4a', durationSec: 3 } }));
  await flushPromises();

  expect(getCapture(app)).toMatchObject({ status: 'failed', error: 'audio_unreadable' });
});

test('a dismissed capture is deleted from the server', async () => {
  const app = await createApp();
  await queueNote(app);

  app.dispatch(dismissCapture(getCapture(app).id));
  await flushPromises();

  expect(app.server.captures.list()).toEqual([]);
});

test('an unreviewed capture leaves the strip after a day', async () => {
  const app = await createApp();
  await queueNote(app);
  app.server.captures.finish([{ title: 'Buy milk' }]);
  await flushPromises();
  app.clock.advance(25 * 3_600_000);

  expect((await app.relaunch()).select(selectCaptures)).toEqual([]);
});

test('the audio of a queued memo survives a restart', async () => {
  const app = await createApp({ isOnline: false });
  await queueMemo(app);

  await app.relaunch();

  expect(await app.fileStore.listFiles()).toHaveLength(1);
});

test('signing out deletes the audio of queued memos', async () => {
  const app = await createApp({ isOnline: false });
  await queueMemo(app);

  await app.dispatch(signOut());
  await flushPromises();

  expect(await app.fileStore.listFiles()).toEqual([]);
});
