import {
  buildHabit,
  buildTask,
  defineScene,
  expect,
  getDate,
  seedSampleWeek,
} from '../support/index.mjs';

const LONG_TITLE =
  'Practise the slow movement of the sonata with the metronome, first each hand alone and then both together, and write down which bars still need work before the lesson with the teacher at the weekend';

async function openSampleHabits({ api, app, page }) {
  await seedSampleWeek(api);
  await app.launch({ initialUrl: 'voicedo://habits' });
  await page.getByRole('checkbox', { name: 'Morning stretch' }).click();
}

async function openNewHabit({ app, page }, frequency) {
  await app.launch({ initialUrl: 'voicedo://habits' });
  await page.getByRole('button', { name: 'New habit' }).click();
  await page.getByRole('radio', { name: frequency }).click();
}

defineScene('list', openSampleHabits);

defineScene('empty', async ({ app, page }) => {
  await app.launch({ initialUrl: 'voicedo://habits' });
  await expect(page.getByText('No habits yet.')).toBeVisible();
});

defineScene('first-load', async ({ app, page }) => {
  await page.route('**/api/habits*', () => {});
  await app.launch({ initialUrl: 'voicedo://habits' });
  await expect(page.getByRole('progressbar', { name: 'Loading habits' })).toBeVisible();
});

defineScene('offline-long-title', async ({ api, app, fakes, page }) => {
  const schedule = { frequency: 'weekly', weekdays: [1, 2, 3, 5, 6, 7], time: '06:30' };
  await api.putRecords('/habits', [
    buildHabit({ title: LONG_TITLE, reminder: 'alarm', ...schedule }),
  ]);
  await openSampleHabits({ api, app, page });
  await fakes.networkStatus.setOnline(false);
  await expect(page.getByText('Offline.')).toBeVisible();
});

defineScene('month-view', async ({ api, app, page }) => {
  await openSampleHabits({ api, app, page });
  await page.getByRole('button', { name: /^Read 20 pages/ }).click();
  await expect(page.getByRole('button', { name: 'Next month' })).toBeVisible();
});

defineScene('deleted', async ({ app, page }) => {
  await app.launch({ initialUrl: 'voicedo://habits/unknown' });
  await expect(page.getByText('This habit was deleted.')).toBeVisible();
});

defineScene('editor-errors', async ({ app, page }) => {
  await openNewHabit({ app, page }, 'Weekly');
  await page.getByRole('checkbox', { checked: true }).click();
  await page.getByRole('button', { name: 'Add habit' }).click();
  await expect(page.getByRole('alert')).toHaveCount(2);
});

defineScene('editor-monthly', async ({ app, page }) => {
  await openNewHabit({ app, page }, 'Monthly');
  await page.getByRole('textbox', { name: 'Title' }).fill('Pay the rent');
  await page.getByRole('radio', { name: 'Day 31' }).click();
});

defineScene('task-conversion', async ({ api, app, page }) => {
  const task = buildTask({
    title: 'Swim every Tuesday and Thursday',
    dueDate: getDate(2),
    dueTime: '07:30',
    reminder: 'notification',
  });
  await api.putRecords('/tasks', [task]);
  await app.launch({ initialUrl: `voicedo://tasks/${task.id}` });
  await page.getByRole('button', { name: /^Make it a habit/ }).click();
  await expect(page.getByRole('button', { name: 'Add habit' })).toBeVisible();
});
