import { typeNote } from './support/capture.mjs';
import { buildHabit, buildTask, expect, getDate, getTimestamp, test } from './support/index.mjs';

const buildReminderTask = fields =>
  buildTask({ title: 'Call the plumber', dueDate: getDate(0), dueTime: '15:00', ...fields });

const listScheduledAlerts = page =>
  page.evaluate(() => Object.values(window.phone.runtime.store.getState().alerts.byId));

async function fireFirstAlert(fakes) {
  await expect.poll(() => fakes.notifier.listAlerts()).not.toEqual([]);
  const [{ fireAt }] = await fakes.notifier.listAlerts();
  await fakes.clock.setNow(fireAt);
}

test('acceptance 2: a typed alarm request sets one alarm, which rings with only Stop', async ({
  api,
  app,
  fakes,
  page,
}) => {
  await app.launch();

  await typeNote(page, 'set an alarm at 3pm to stretch');

  await expect(page.getByRole('checkbox', { name: 'Stretch' })).toBeVisible();
  const tasks = await api.listRecords('/tasks');
  expect(tasks).toMatchObject([{ title: 'Stretch', reminder: 'alarm', dueTime: '15:00' }]);
  const fireAt = new Date(getTimestamp('15:00')).toISOString();
  await expect
    .poll(() => listScheduledAlerts(page))
    .toMatchObject([{ ownerType: 'task', ownerId: tasks[0].id, kind: 'alarm', fireAt }]);

  await fireFirstAlert(fakes);

  const alarm = page.getByRole('alertdialog', { name: 'Alarm' });
  await expect(alarm).toContainText('Stretch');
  await expect(alarm.getByRole('button')).toHaveText(['Stop']);
});

test('pressing a notification opens its task', async ({ api, app, fakes, page }) => {
  await api.putRecords('/tasks', [buildReminderTask({ reminder: 'notification' })]);
  await app.launch();
  await fireFirstAlert(fakes);

  await page.getByRole('button', { name: 'Notification: Call the plumber' }).click();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Call the plumber');
});

test('pressing a notification opens its habit', async ({ api, app, fakes, page }) => {
  const habit = buildHabit({ title: 'Run', time: '18:00', reminder: 'notification' });
  await api.putRecords('/habits', [habit]);
  await app.launch();
  await fireFirstAlert(fakes);

  await page.getByRole('button', { name: 'Notification: Run' }).click();

  await expect(page).toHaveURL(new RegExp(`/habits/${habit.id}$`));
  await expect(page.getByRole('heading', { name: 'Run' })).toBeVisible();
});

test('saving an alarm on Android without exact alarms warns, with a settings link', async ({
  app,
  page,
}) => {
  await app.launch({ platform: 'android', permissions: { exactAlarms: 'denied' } });
  await page.getByRole('button', { name: 'New task' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Stretch');
  await page.getByRole('combobox', { name: 'Reminder' }).selectOption('alarm');
  await expect(page.getByText("so alarms can't ring")).toBeVisible();

  await page.getByRole('button', { name: 'Add task' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Open Settings' }).click();

  await expect
    .poll(() => page.evaluate(() => window.phone.adapters.permissions.openedSettingsNames))
    .toEqual(['exactAlarms']);
});

test('a new phone offers the permission that its synced reminders need', async ({
  api,
  app,
  page,
}) => {
  await api.putRecords('/tasks', [buildReminderTask({ reminder: 'notification' })]);
  await app.launch({ permissions: { notifications: 'undetermined' } });
  await expect(page.getByText('Notifications are off')).toBeVisible();

  await page.getByRole('button', { name: 'Allow' }).click();

  await expect(page.getByText('Notifications are off')).toBeHidden();
});

test('the editor warns once the time of a reminder has passed', async ({
  api,
  app,
  fakes,
  page,
}) => {
  const task = buildReminderTask({ reminder: 'notification' });
  await api.putRecords('/tasks', [task]);
  await app.launch({ initialUrl: `voicedo://tasks/${task.id}` });
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
  await expect(page.getByText('This time has passed')).toBeHidden();

  await fakes.clock.setNow(getTimestamp('15:01'));

  await expect(page.getByText('This time has passed')).toBeVisible();
});
