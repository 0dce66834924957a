import { getButton, getField, getTask, openSettings, signOut } from './support/account.mjs';
import { typeNote } from './support/capture.mjs';
import { buildTask, expect, getDate, test } from './support/index.mjs';

const TASK_TITLE = 'Collect the passport';

async function launchWithAlarm({ api, app, fakes }) {
  await api.putRecords('/tasks', [
    buildTask({ title: TASK_TITLE, dueDate: getDate(1), dueTime: '09:00', reminder: 'alarm' }),
  ]);
  await app.launch();
  await expect.poll(() => fakes.notifier.listAlerts()).toHaveLength(1);
}

async function expectDeviceCleared(fakes, account) {
  const readStorage = async () =>
    JSON.stringify(await fakes.storage.getMany(await fakes.storage.getAllKeys()));

  await expect.poll(() => fakes.notifier.listAlerts()).toEqual([]);
  await expect.poll(() => fakes.tokenStore.getToken()).toBeNull();
  await expect.poll(readStorage).not.toMatch(new RegExp(`${TASK_TITLE}|${account.email}`));
}

test('working hours are saved to the account', async ({ api, app, page }) => {
  await app.launch();
  await openSettings(page, 'Working hours');

  await page.getByRole('radio', { name: "8 o'clock" }).click();
  await page.getByRole('tab', { name: 'End' }).click();
  await page.getByRole('radio', { name: "6 o'clock" }).click();
  await getButton(page, 'Done').click();

  await expect(page.getByText(/^8\sAM – 6\sPM$/)).toBeVisible();
  expect(await api.get('/account')).toMatchObject({ workStart: '08:00', workEnd: '18:00' });
});

test('working hours that end before they start cannot be saved', async ({ app, page }) => {
  await app.launch();
  await openSettings(page, 'Working hours');

  await page.getByRole('radio', { name: 'PM' }).click();

  await expect(getButton(page, 'Done')).toBeDisabled();
});

test('working hours that fail to save stay in the sheet', async ({ app, page }) => {
  await app.launch({ isOnline: false });
  await openSettings(page, 'Working hours');

  await page.getByRole('radio', { name: "8 o'clock" }).click();
  await getButton(page, 'Done').click();

  await expect(page.getByRole('alert')).toContainText("Can't reach Voice Do");
  await expect(page.getByRole('tab', { name: /^Start, 8:00/ })).toBeVisible();
});

test('choosing Dark overrides the light system theme', async ({ app, page }) => {
  await app.launch();
  await openSettings(page);

  await page.getByRole('radio', { name: 'Dark' }).click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(248, 250, 252)',
  );
});

test('the privacy policy opens in the browser', async ({ app, fakes, page }) => {
  await app.launch();
  await openSettings(page);

  await page.getByRole('link', { name: 'Privacy policy' }).click();

  expect(await fakes.sharing.getOpenedUrl()).toBe('https://voicedo.example/privacy');
});

test('revoking consent stops a pending capture and keeps it on the phone', async ({
  api,
  app,
  page,
}) => {
  await app.launch();
  await page.route('**/api/captures', route => route.abort());
  await typeNote(page, 'water the plants');

  await openSettings(page, 'AI features');
  await getButton(page, 'Turn off AI features').click();
  await expect(page.getByRole('heading', { name: 'AI features are off' })).toBeVisible();
  await page.unroute('**/api/captures');
  await app.relaunch();
  await page.getByRole('button', { name: 'AI features are off' }).click();

  await expect(page.getByText('water the plants').last()).toBeVisible();
  expect(await api.get('/account/export')).toMatchObject({ captures: [], tasks: [] });
});

test('granting consent in Settings enables captures', async ({ api, app, page }) => {
  await api.patch('/account', { aiConsent: false });
  await app.launch();

  await openSettings(page, 'AI features');
  await getButton(page, 'Accept and turn on').click();
  await expect(page.getByRole('heading', { name: 'AI features are on' })).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await typeNote(page, 'water the plants');

  await expect(getTask(page, 'Water the plants')).toBeVisible();
});

test('export shares the account as JSON', async ({ account, api, app, fakes, page }) => {
  await api.putRecords('/tasks', [buildTask({ title: TASK_TITLE })]);
  await app.launch();

  await openSettings(page, 'Export my data');

  await expect.poll(() => fakes.sharing.getSharedFile()).toBeTruthy();
  expect(JSON.parse((await fakes.sharing.getSharedFile()).contents)).toMatchObject({
    user: { email: account.email },
    tasks: [{ title: TASK_TITLE }],
  });
});

test('sign-out warns about an unfinished capture', async ({ app, page }) => {
  await app.launch({ isOnline: false });
  await typeNote(page, 'water the plants');

  await openSettings(page, 'Sign out');

  await expect(page.getByRole('dialog')).toContainText('You have 1 unfinished note');
});

test('sign-out clears the phone', async ({ account, api, app, fakes, page }) => {
  await launchWithAlarm({ api, app, fakes });

  await signOut(page);

  await expect(getField(page, 'E-mail')).toBeEmpty();
  await expectDeviceCleared(fakes, account);
});

test.describe('deleting the account', () => {
  async function deleteAccount(page) {
    await openSettings(page, 'Delete account');
    await getButton(page, 'Delete everything').click();
  }

  test('clears the phone', async ({ account, api, app, fakes, page }) => {
    await launchWithAlarm({ api, app, fakes });

    await deleteAccount(page);

    await expect(getField(page, 'E-mail')).toBeEmpty();
    await expectDeviceCleared(fakes, account);
  });

  test('makes the feed a 404', async ({ api, app, page }) => {
    const { url } = await api.get('/feed');
    await app.launch();

    await deleteAccount(page);

    await expect.poll(async () => (await fetch(url)).status).toBe(404);
  });

  test('offline, shows the failure and keeps the session', async ({ app, fakes, page }) => {
    await app.launch({ isOnline: false });

    await deleteAccount(page);

    await expect(page.getByRole('alert')).toContainText("Can't reach Voice Do");
    expect(await fakes.tokenStore.getToken()).not.toBeNull();
  });
});
