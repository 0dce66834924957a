import { buildTask, expect, getDate, test } from './support/index.mjs';

async function addTask(page, title) {
  await page.getByRole('button', { name: 'New task' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('button', { name: 'Add task' }).click();
  await expect(page.getByRole('checkbox', { name: title })).toBeVisible();
}

async function swipeRow(page, title, distance) {
  const box = await page.getByRole('button', { name: title }).boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + distance, y, { steps: 10 });
  await page.mouse.up();
}

test('acceptance 5: a task added by hand saves at the capture quota', async ({
  addUsage,
  api,
  app,
  page,
}) => {
  await addUsage({ capture: 20 });
  await app.launch();

  await addTask(page, 'Water the plants');

  await expect.poll(() => api.listRecords('/tasks')).toMatchObject([{ title: 'Water the plants' }]);
});

test('an offline edit survives a restart and reaches the server', async ({
  api,
  app,
  fakes,
  page,
}) => {
  await app.launch();
  await fakes.networkStatus.setOnline(false);
  await addTask(page, 'Water the plants');
  await app.relaunch();
  await expect(page.getByRole('checkbox', { name: 'Water the plants' })).toBeVisible();

  await fakes.networkStatus.setOnline(true);

  await expect.poll(() => api.listRecords('/tasks')).toMatchObject([{ title: 'Water the plants' }]);
});

test('a task from another device appears without a refresh', async ({ api, app, page }) => {
  await app.launch();
  await expect(page.getByText('Nothing yet')).toBeVisible();

  await api.putRecords('/tasks', [buildTask({ title: 'Water the plants' })]);

  await expect(page.getByRole('checkbox', { name: 'Water the plants' })).toBeVisible();
});

test('a swipe to the right moves a task to tomorrow', async ({ api, app, page }) => {
  await api.putRecords('/tasks', [buildTask({ title: 'Stretch', dueDate: getDate(0) })]);
  await app.launch();

  await swipeRow(page, 'Stretch', 150);

  await expect(page.getByRole('button', { name: 'Stretch, Tomorrow' })).toBeVisible();
});

test('a swipe to the left deletes a task', async ({ api, app, page }) => {
  await api.putRecords('/tasks', [buildTask({ title: 'Stretch' })]);
  await app.launch();

  await swipeRow(page, 'Stretch', -150);

  await expect(page.getByText('Task deleted')).toBeVisible();
  await expect.poll(() => api.listRecords('/tasks')).toEqual([]);
});

test('scrolling reaches the last of 450 tasks', async ({ api, app, page }) => {
  const tasks = Array.from({ length: 449 }, () =>
    buildTask({ title: 'Dated', dueDate: getDate(0) }),
  );
  await api.putRecords('/tasks', [...tasks, buildTask({ title: 'Last task' })]);
  await app.launch();
  await page.getByRole('checkbox').nth(3).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(page.getByRole('checkbox', { name: 'Last task' })).toBeInViewport({
      timeout: 300,
    });
  }).toPass({ intervals: [0] });
});

test('a search shows its first result however far the list was scrolled', async ({
  api,
  app,
  page,
}) => {
  const tasks = Array.from({ length: 60 }, () => buildTask({ title: 'Call later' }));
  await api.putRecords('/tasks', [
    buildTask({ title: 'Call first', dueDate: getDate(0) }),
    ...tasks,
  ]);
  await app.launch();
  await page.getByRole('button', { name: 'Search tasks' }).click();
  await page.getByRole('checkbox').nth(3).hover();
  await page.mouse.wheel(0, 1500);
  await expect(page.getByRole('checkbox', { name: 'Call first' })).not.toBeInViewport();

  await page.getByRole('searchbox').fill('call');

  await expect(page.getByRole('checkbox', { name: 'Call first' })).toBeInViewport();
});
