import {
  deleteAccount,
  selectIsSessionExpired,
  selectSessionStatus,
  selectUser,
  signIn,
  signOut,
  signUp,
  updateAccount,
} from '../../src/store/session';
import { selectUnsentCount } from '../../src/store/sync';
import { signInTo } from '../support/accounts';
import { buildTask } from '../support/builders';
import { createTestRuntime, flushPromises } from '../support/createTestRuntime';
import { holdRoute } from '../support/holdRoute';
import { listTitles, renameTask } from '../support/tasks';

function addOtherAccount(app) {
  const account = app.server.addAccount({ user: { email: 'other@example.com' } });
  account.putRecords('tasks', [buildTask({ title: 'Task of the other user' })]);
  return account;
}

async function readStoredText({ storage }) {
  return JSON.stringify(await storage.getMany(await storage.getAllKeys()));
}

async function createExpiredRuntime() {
  const task = buildTask();
  const app = await createTestRuntime({ tasks: [task], isOnline: false });
  app.dispatch(renameTask(task, 'Unsent edit'));
  app.account.endSessions();
  app.networkStatus.setOnline(true);
  await flushPromises();
  return app;
}

test('signing up starts a session in the time zone of the device', async () => {
  const app = await createTestRuntime({ isSignedIn: false, timezone: 'Europe/Lisbon' });

  await app.dispatch(signUp({ email: 'new@example.com', password: 'long enough' }));

  expect(app.select(selectSessionStatus)).toBe('signedIn');
  expect(app.select(selectUser)).toMatchObject({
    email: 'new@example.com',
    timezone: 'Europe/Lisbon',
  });
});

test('a sign-in resolves only after its session is stored', async () => {
  const app = await createTestRuntime({ isSignedIn: false });
  const { setMany } = app.storage;
  app.storage.setMany = entries => flushPromises().then(() => setMany(entries));

  await app.dispatch(signIn({ email: app.account.user.email, password: app.account.password }));

  expect(await readStoredText(app)).toContain(app.account.user.email);
});

test('a wrong password rejects with the code of the server and is no expired session', async () => {
  const app = await createTestRuntime({ isSignedIn: false });

  const attempt = app.dispatch(signIn({ email: app.account.user.email, password: 'wrong' }));

  await expect(attempt).rejects.toMatchObject({ status: 401, code: 'invalid_credentials' });
  expect(app.select(selectIsSessionExpired)).toBe(false);
});

test('a launch without a network restores the session and the tasks', async () => {
  const firstLaunch = await createTestRuntime({ tasks: [buildTask()], isOnline: false });

  const app = await firstLaunch.relaunch();

  expect(app.select(selectSessionStatus)).toBe('signedIn');
  expect(listTitles(app)).toEqual(['Buy milk']);
});

test('a token that outlived an uninstall starts no session', async () => {
  const app = await createTestRuntime({ isSignedIn: false, token: 'left in the keychain' });

  expect(app.select(selectSessionStatus)).toBe('signedOut');
});

test('an expired session keeps the data across a restart', async () => {
  const firstLaunch = await createExpiredRuntime();
  firstLaunch.networkStatus.setOnline(false);

  const app = await firstLaunch.relaunch();

  expect(app.select(selectIsSessionExpired)).toBe(true);
  expect(listTitles(app)).toEqual(['Unsent edit']);
});

test('the same user sends the edits of an expired session at the next sign-in', async () => {
  const app = await createExpiredRuntime();

  await signInTo(app, app.account);

  expect(app.account.listRecords('tasks')).toMatchObject([{ title: 'Unsent edit' }]);
  expect(app.select(selectUnsentCount)).toBe(0);
});

test('another user neither sees nor uploads the data of an expired session', async () => {
  const app = await createExpiredRuntime();
  const otherAccount = addOtherAccount(app);

  await signInTo(app, otherAccount);

  expect(listTitles(app)).toEqual(['Task of the other user']);
  expect(otherAccount.listRecords('tasks')).toHaveLength(1);
  expect(await readStoredText(app)).not.toContain('Unsent edit');
});

test('a late response for the previous account does not reach the next', async () => {
  const app = await createTestRuntime();
  const releaseUpdate = holdRoute(app.server, 'PATCH /account');
  const outcome = app.dispatch(updateAccount({ workStart: '07:00' })).catch(error => error);
  await app.dispatch(signOut());
  await signInTo(app, addOtherAccount(app));

  await releaseUpdate();

  expect(await outcome).toMatchObject({ code: 'cancelled' });
  expect(app.select(selectUser).email).toBe('other@example.com');
});

test('signing out offline clears the device', async () => {
  const app = await createTestRuntime({ tasks: [buildTask()], isOnline: false });

  await app.dispatch(signOut());

  expect(listTitles(app)).toEqual([]);
  expect(await app.tokenStore.getToken()).toBeNull();
  expect(await readStoredText(app)).not.toMatch(/Buy milk|user@example\.com/);
});

test('signing out ends the session on the server', async () => {
  const app = await createTestRuntime();

  await app.dispatch(signOut());

  expect(app.account.tokens.size).toBe(0);
});

test('deleting the account clears the device even if the socket reports the ended session first', async () => {
  const app = await createTestRuntime({ tasks: [buildTask()] });
  const releaseDeletion = holdRoute(app.server, 'DELETE /account');
  const deletion = app.dispatch(deleteAccount());
  await flushPromises();

  await releaseDeletion();
  await deletion;

  expect(app.select(selectUser)).toBeNull();
  expect(listTitles(app)).toEqual([]);
});

test('the time zone of the account follows the device', async () => {
  const app = await createTestRuntime();

  app.clock.setTimezone('Europe/Lisbon');
  await flushPromises();

  expect(app.account.user.timezone).toBe('Europe/Lisbon');
});

test('a time zone set by another device is taken without a reply', async () => {
  const app = await createTestRuntime();

  app.account.updateUser({ timezone: 'Asia/Tokyo' });
  await flushPromises();

  expect(app.select(selectUser).timezone).toBe('Asia/Tokyo');
  expect(app.server.listRequests('PATCH /account')).toEqual([]);
});
