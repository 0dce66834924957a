import { buildTask, defineScene, expect, getDate, seedSampleWeek } from '../support/index.mjs';

const LONG_TITLE =
  'Write to the building manager about the radiator in the back bedroom, the loose rail on the stairs, the light in the bicycle shed, and whether the recycling day has really moved to Thursday this year';

async function launchSampleWeek({ api, app, page }) {
  await seedSampleWeek(api);
  await app.launch();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
}

async function openTask({ api, app, page }, fields) {
  const task = buildTask(fields);
  await api.putRecords('/tasks', [task]);
  await app.launch({ initialUrl: `voicedo://tasks/${task.id}` });
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
}

async function openEditorSheet({ api, app, page }, rowName) {
  await openTask({ api, app, page }, { title: 'Fix bike brakes', dueDate: getDate(3) });
  await page.getByRole('button', { name: rowName }).click();
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
}

defineScene('list', launchSampleWeek);

defineScene('empty', async ({ app, page }) => {
  await app.launch();
  await expect(page.getByText('Nothing yet')).toBeVisible();
});

defineScene('first-load', async ({ app, page }) => {
  await page.route('**/api/tasks*', () => {});
  await app.launch();
  await expect(page.getByRole('progressbar', { name: 'Loading tasks' })).toBeVisible();
});

defineScene('all-done', async ({ api, app, page }) => {
  await api.putRecords('/tasks', [buildTask({ title: 'Water the plants' })]);
  await app.launch();
  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: 'Show done tasks' }).click();
});

defineScene('offline', async ({ api, app, fakes, page }) => {
  await api.putRecords('/tasks', [buildTask({ title: LONG_TITLE, dueDate: getDate(-3) })]);
  await launchSampleWeek({ api, app, page });
  await fakes.networkStatus.setOnline(false);
  await expect(page.getByText('Offline.')).toBeVisible();
});

defineScene('search', async ({ api, app, page }) => {
  await launchSampleWeek({ api, app, page });
  await page.getByRole('button', { name: 'Search tasks' }).click();
  await page.getByRole('searchbox').fill('re');
});

defineScene('search-no-results', async ({ api, app, page }) => {
  await launchSampleWeek({ api, app, page });
  await page.getByRole('button', { name: 'Search tasks' }).click();
  await page.getByRole('searchbox').fill('zeppelin');
  await expect(page.getByText('No tasks match.')).toBeVisible();
});

defineScene('editor', ({ api, app, page }) =>
  openTask(
    { api, app, page },
    {
      title: 'Fix bike brakes',
      notes: 'The rear one squeals and the lever pulls all the way to the grip.',
      dueDate: getDate(4),
      dueTime: '10:00',
      reminder: 'notification',
      durationMin: 45,
    },
  ),
);

defineScene('editor-long-title', ({ api, app, page }) =>
  openTask({ api, app, page }, { title: LONG_TITLE }),
);

defineScene('date-sheet', ({ api, app, page }) => openEditorSheet({ api, app, page }, /^Date/));

defineScene('time-sheet', ({ api, app, page }) => openEditorSheet({ api, app, page }, /^Time,/));

defineScene('estimate-sheet', ({ api, app, page }) =>
  openEditorSheet({ api, app, page }, /^Estimate/),
);

defineScene('new-task', async ({ app, page }) => {
  await app.launch();
  await page.getByRole('button', { name: 'New task' }).click();
  await page.getByRole('button', { name: 'Add task' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
});

defineScene('discard-new-task', async ({ app, page }) => {
  await app.launch();
  await page.getByRole('button', { name: 'New task' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Water the plants');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Discard this task?')).toBeVisible();
});

defineScene('sync-failed', async ({ api, app, page }) => {
  await launchSampleWeek({ api, app, page });
  await page.route('**/api/tasks*', route =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: 'Test failure' } }),
  );
  await page.getByRole('checkbox').first().click();
  await expect(page.getByText("Couldn't sync.")).toBeVisible();
});
