import { prepareDemoAccount } from '../dev/sampleData/demoAccount.mjs';
import { DEMO_LOGIN } from '../dev/sampleData/demoLogin.mjs';
import { createSpokenAudio } from '../dev/spokenAudio.mjs';
import { createClient } from '../dev/stack/client.mjs';
import { buildTask, expect, getDate, test } from './support/index.mjs';

/** Opens the panel and returns the frame of the phone beside it. */
async function openPreview(page) {
  await page.setViewportSize({ width: 1440, height: 900 });
  await page.goto('/');
  await page.getByRole('switch', { name: 'Network' }).waitFor();
  return page.mainFrame().childFrames()[0];
}

/** Returns the HTTP status that the app's transport gets from the server, or 0 if it fails. */
function requestHealthStatus(phone) {
  return phone.evaluate(
    () =>
      new Promise(resolve => {
        const request = new XMLHttpRequest();
        request.onloadend = () => resolve(request.status);
        request.open('GET', `${location.origin}/api/health`);
        request.send();
      }),
  );
}

function openSocket(phone) {
  return phone.evaluate(
    () =>
      new Promise(resolve => {
        const socket = new WebSocket(`ws://${location.host}/api/ws`);
        socket.onopen = socket.onerror = event => resolve(event.type);
      }),
  );
}

test('the phone reaches the server over HTTP and WebSocket', async ({ page }) => {
  const phone = await openPreview(page);

  expect([await requestHealthStatus(phone), await openSocket(phone)]).toEqual([200, 'open']);
});

test('switching the network off fails HTTP and WebSocket connections', async ({ page }) => {
  const phone = await openPreview(page);

  await page.getByRole('switch', { name: 'Network' }).uncheck();

  expect([await requestHealthStatus(phone), await openSocket(phone)]).toEqual([0, 'error']);
});

test("the phone's state survives a reload", async ({ page }) => {
  await openPreview(page);
  await page.getByLabel('Microphone').selectOption('Denied');

  await page.reload();

  await expect(page.getByLabel('Microphone')).toHaveValue('denied');
});

test('an alarm fired from the panel shows only a Stop button', async ({ account, api, page }) => {
  const alarm = { title: 'Stretch', dueDate: getDate(1), dueTime: '15:00', reminder: 'alarm' };
  await api.putRecords('/tasks', [buildTask(alarm)]);
  const phone = await openPreview(page);
  await page.getByRole('combobox', { name: /^Alarms/ }).selectOption('Allowed');
  const { email, password } = account;
  await phone.evaluate(login => window.phone.signIn(login), { email, password });

  await page.getByRole('button', { name: 'Fire Stretch' }).click();

  await expect(phone.getByRole('alertdialog').getByRole('button')).toHaveText(['Stop']);
});

test('pressing a notification opens the screen that its URL names', async ({
  app,
  fakes,
  page,
}) => {
  await app.launch();
  await fakes.notifier.showNotification({
    id: 'n',
    title: 'Run',
    body: '',
    url: 'voicedo://habits',
  });

  await page.getByRole('button', { name: 'Notification: Run' }).click();

  await expect(page.getByRole('tab', { name: 'Habits', selected: true })).toBeVisible();
});

test('a fake recording is audio that a real decoder accepts', async ({ page }) => {
  const bytes = [...createSpokenAudio('buy milk', 4000)];

  const durationSec = await page.evaluate(async values => {
    const context = new OfflineAudioContext(1, 1, 8000);
    return (await context.decodeAudioData(Uint8Array.from(values).buffer)).duration;
  }, bytes);

  expect(durationSec).toBeCloseTo(4, 0);
});

test('a second start leaves the demo account as it is', async ({ stack }) => {
  await prepareDemoAccount(stack.apiUrl);
  const credentials = { ...DEMO_LOGIN, timezone: 'UTC' };
  const { token } = await createClient(stack.apiUrl).post('/auth/login', credentials);
  const api = createClient(stack.apiUrl, token);
  const tasks = await api.listRecords('/tasks');

  await prepareDemoAccount(stack.apiUrl);

  expect(tasks).not.toEqual([]);
  expect(await api.listRecords('/tasks')).toEqual(tasks);
});

test('the server verifies a purchase from the fake store', async ({ account, app, fakes }) => {
  await app.launch();
  const [product] = await fakes.billing.getProducts();

  const { purchase } = await fakes.billing.purchase(product.id, account.user.billingAccountId);

  expect(await account.api.post('/billing/verify', purchase)).toMatchObject({ tier: 'pro' });
});

test('the server accepts a credential from the fake platform sign-in', async ({
  api,
  app,
  fakes,
}) => {
  await app.launch({ account: null });

  const { credential } = await fakes.platformSignIn.signIn();

  const { user } = await api.post('/auth/platform', { ...credential, timezone: 'UTC' });
  expect(user.authProvider).toBe('platform');
});
