import { selectCaptures } from '../../src/store/captures';
import { expireSession, signOut } from '../../src/store/session';
import { signInTo } from '../support/accounts';
import { flushPromises } from '../support/createTestRuntime';
import { advancePastPoll, createBackgroundApp, dictateNote } from './assistantSupport';

const DISK_ERROR = new Error('No space left on device');

const addOtherAccount = app => app.server.addAccount({ user: { email: 'other@example.com' } });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a note is uploaded with the id, time and time zone of its dictation', async () => {
  const app = await createBackgroundApp();

  const note = await dictateNote(app);

  expect(app.server.listRequests('POST /captures')).toMatchObject([{ body: note }]);
});

test('an imported note is deleted', async () => {
  const app = await createBackgroundApp();

  await dictateNote(app);

  expect(await app.assistantQueue.listNotes()).toEqual([]);
});

test('a note that was saved before the launch is imported', async () => {
  const app = await createBackgroundApp();
  app.runtime.stop();
  await dictateNote(app);

  const relaunchedApp = await app.relaunch();

  expect(relaunchedApp.select(selectCaptures)).toMatchObject([{ text: 'buy milk' }]);
});

test('a note is kept while its capture cannot be written to disk', async () => {
  const app = await createBackgroundApp();
  app.storage.setWriteError(DISK_ERROR);

  const note = await dictateNote(app);

  expect(await app.assistantQueue.listNotes()).toEqual([note]);
});

test('a failed import is retried', async () => {
  const app = await createBackgroundApp();
  app.storage.setWriteError(DISK_ERROR);
  await dictateNote(app);

  app.storage.setWriteError(null);
  await advancePastPoll();

  expect(await app.assistantQueue.listNotes()).toEqual([]);
});

test('a note whose deletion failed is not uploaded again after a relaunch', async () => {
  const app = await createBackgroundApp();
  jest.spyOn(app.assistantQueue, 'deleteNote').mockRejectedValueOnce(DISK_ERROR);
  await dictateNote(app);

  const relaunchedApp = await app.relaunch();

  expect(relaunchedApp.select(selectCaptures)).toHaveLength(1);
  expect(app.server.listRequests('POST /captures')).toHaveLength(1);
});

test('NUL is removed from a note', async () => {
  const app = await createBackgroundApp();

  await dictateNote(app, 'buy\0 milk');

  expect(app.server.captures.list()).toMatchObject([{ text: 'buy milk' }]);
});

test('a note from while nobody was signed in is imported at the next sign-in', async () => {
  const app = await createBackgroundApp();
  await app.dispatch(signOut());
  await dictateNote(app);

  await signInTo(app, app.account);

  expect(app.server.captures.list()).toMatchObject([{ text: 'buy milk' }]);
});

test('a note from an expired session is uploaded when the same user signs in', async () => {
  const app = await createBackgroundApp();
  await app.dispatch(expireSession());
  await dictateNote(app);

  await signInTo(app, app.account);

  expect(app.server.captures.list()).toMatchObject([{ text: 'buy milk' }]);
});

test('a note from an expired session does not reach another user', async () => {
  const app = await createBackgroundApp();
  await app.dispatch(expireSession());
  await dictateNote(app);

  await signInTo(app, addOtherAccount(app));

  expect(app.select(selectCaptures)).toEqual([]);
  expect(app.server.captures.list()).toEqual([]);
});

test('a note that was left at sign-out does not reach the next user', async () => {
  const app = await createBackgroundApp();
  jest.spyOn(app.assistantQueue, 'deleteNote').mockRejectedValueOnce(DISK_ERROR);
  await dictateNote(app);

  await app.dispatch(signOut());
  await signInTo(app, addOtherAccount(app));

  expect(app.select(selectCaptures)).toEqual([]);
});

test('a note does not reach the next user when the app is killed during sign-out', async () => {
  const app = await createBackgroundApp();
  const deleteNote = jest
    .spyOn(app.assistantQueue, 'deleteNote')
    .mockReturnValue(new Promise(() => {}));
  await dictateNote(app);
  app.dispatch(signOut());
  await flushPromises();
  deleteNote.mockRestore();
  const relaunchedApp = await app.relaunch();

  await signInTo(relaunchedApp, addOtherAccount(app));

  expect(relaunchedApp.select(selectCaptures)).toEqual([]);
});

test('the session stays while a note cannot be deleted', async () => {
  const app = await createBackgroundApp();
  jest.spyOn(app.assistantQueue, 'deleteNote').mockRejectedValue(DISK_ERROR);
  await dictateNote(app);

  await expect(app.dispatch(signOut())).rejects.toMatchObject({ code: 'storage' });

  await expect(app.api.getAccount()).resolves.toMatchObject({ id: app.account.user.id });
});
