import { buildHabit, buildTask, expect, getDate, getTimestamp, test } from './support/index.mjs';

const HABITS_URL = 'voicedo://habits';
const JANUARY_10 = '2027-01-10T13:00:00Z';

const getButton = (page, name) => page.getByRole('button', { name });
const getTitleInput = page => page.getByRole('textbox', { name: 'Title' });

async function fillNewHabit({ app, page }, { frequency, ...launchOptions }) {
  await app.launch({ initialUrl: HABITS_URL, ...launchOptions });
  await getButton(page, 'New habit').click();
  await getTitleInput(page).fill('Pay the rent');
  await page.getByRole('radio', { name: frequency }).click();
}

async function openStoredHabit({ api, app, page }) {
  await api.putRecords('/habits', [buildHabit({ title: 'Stretch', startDate: '2027-01-10' })]);
  await app.launch({ initialUrl: HABITS_URL, now: JANUARY_10 });
  await getButton(page, /^Stretch/).click();
}

test('acceptance 9: a monthly habit on the 31st falls on the last day of February', async ({
  app,
  page,
}) => {
  await fillNewHabit({ app, page }, { frequency: 'Monthly', now: JANUARY_10 });
  await page.getByRole('radio', { name: 'Day 31' }).click();
  await getButton(page, 'Add habit').click();

  await getButton(page, /^Pay the rent, Monthly on the 31st/).click();
  await getButton(page, 'Next month').click();

  await expect(page.getByRole('checkbox', { name: /February.*Scheduled/ })).toHaveAccessibleName(
    'Sunday, February 28, Scheduled',
  );
});

test('a weekly habit without a weekday is refused and keeps its title', async ({ app, page }) => {
  await fillNewHabit({ app, page }, { frequency: 'Weekly' });
  await page.getByRole('checkbox', { checked: true }).click();

  await getButton(page, 'Add habit').click();

  await expect(page.getByRole('alert')).toHaveText('Choose at least one day.');
  await expect(getTitleInput(page)).toHaveValue('Pay the rent');
});

test('a habit saves as daily after its weekdays were refused', async ({ api, app, page }) => {
  await fillNewHabit({ app, page }, { frequency: 'Weekly' });
  await page.getByRole('checkbox', { checked: true }).click();
  await getButton(page, 'Add habit').click();

  await page.getByRole('radio', { name: 'Daily' }).click();
  await getButton(page, 'Add habit').click();

  await expect.poll(() => api.listRecords('/habits')).toMatchObject([{ frequency: 'daily' }]);
});

test('choosing a reminder shows the default time', async ({ app, page }) => {
  await fillNewHabit({ app, page }, { frequency: 'Daily' });

  await page.getByRole('combobox', { name: 'Reminder' }).selectOption('alarm');

  await expect(getButton(page, /^Time, 9:00\sAM/)).toBeVisible();
});

test('leaving the editor with typed text asks first', async ({ app, page }) => {
  await fillNewHabit({ app, page }, { frequency: 'Daily' });

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await expect(getTitleInput(page)).toHaveValue('Pay the rent');
});

test('at midnight a habit is due again and keeps its streak', async ({ api, app, fakes, page }) => {
  await api.putRecords('/habits', [buildHabit({ title: 'Stretch' })]);
  await app.launch({ initialUrl: HABITS_URL, now: getTimestamp('23:55') });
  await page.getByRole('checkbox', { name: 'Stretch' }).click();
  await expect(page.getByText('1 of 1 done today')).toBeVisible();

  await fakes.clock.advance(10 * 60_000);

  await expect(page.getByRole('checkbox', { name: 'Stretch' })).not.toBeChecked();
  await expect(getButton(page, /Next: Today, Streak: 1/)).toBeVisible();
  await expect.poll(() => api.listRecords('/habit-checks')).toMatchObject([{ date: getDate() }]);
});

test('a past day can be checked and unchecked in the month view', async ({ api, app, page }) => {
  await openStoredHabit({ api, app, page });
  const yesterday = page.getByRole('checkbox', { name: /January 9\b/ });

  await yesterday.click();
  await expect(page.getByRole('group', { name: 'Streak: 1', exact: true })).toBeVisible();
  await yesterday.click();

  await expect(page.getByRole('group', { name: 'Streak: 0', exact: true })).toBeVisible();
});

test('an edit shows on the habit after saving', async ({ api, app, page }) => {
  await openStoredHabit({ api, app, page });
  await getButton(page, 'Edit habit').click();

  await getTitleInput(page).fill('Stretch twice');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Stretch twice' })).toBeVisible();
});

test('Undo restores a deleted habit with its checks', async ({ api, app, page }) => {
  await openStoredHabit({ api, app, page });
  await getButton(page, 'Mark today done').click();
  await getButton(page, 'Delete habit').click();
  await expect(page.getByText('No habits yet.')).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(page.getByRole('checkbox', { name: 'Stretch' })).toBeChecked();
});

test.describe('Make it a habit', () => {
  async function convertTask({ api, app, page }, fields) {
    const task = buildTask({ title: 'Swim every Tuesday', ...fields });
    await api.putRecords('/tasks', [task]);
    await app.launch({ initialUrl: `voicedo://tasks/${task.id}` });
    await getButton(page, /^Make it a habit/).click();
    await getButton(page, 'Add habit').click();
    await expect(getButton(page, /^Swim, Every Tue/)).toBeVisible();
  }

  test('replaces the task, until Undo', async ({ api, app, page }) => {
    await convertTask({ api, app, page });
    await expect(page.getByText('Habit added, task deleted')).toBeVisible();

    await getButton(page, 'Undo').click();

    await expect(page.getByText('No habits yet.')).toBeVisible();
    await page.getByRole('tab', { name: 'Tasks' }).click();
    await expect(page.getByRole('checkbox', { name: 'Swim every Tuesday' })).toBeVisible();
  });

  test('keeps a task that has notes', async ({ api, app, page }) => {
    await convertTask({ api, app, page }, { notes: 'Locker 12' });

    await page.getByRole('tab', { name: 'Tasks' }).click();

    await expect(page.getByRole('checkbox', { name: 'Swim every Tuesday' })).toBeVisible();
  });
});
