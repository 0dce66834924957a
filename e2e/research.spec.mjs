import { expect, test } from './support/index.mjs';
import { getPaywall, pressContinue } from './support/paywall.mjs';
import {
  addResearchTask,
  failNextResearch,
  getResearchCard,
  getStepsHeading,
  interceptResearch,
  openResearch,
  runResearch,
  startResearch,
} from './support/research.mjs';

const countUsedRuns = async api => (await api.get('/usage')).research.used;

let task;

test.beforeEach(async ({ api, app }) => {
  task = await addResearchTask(api);
  await app.launch();
});

test('acceptance 10: research gives three sections, a source and 2 left', async ({ page }) => {
  await runResearch(page);

  for (const name of ['What to get', 'Watch out for', 'Steps']) {
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }
  await expect(page.getByRole('link', { name: /guides\.example/ })).toBeVisible();
  await expect(page.getByText('2 left', { exact: true })).toBeVisible();
});

test('a source opens in the browser', async ({ fakes, page }) => {
  await runResearch(page);

  await page.getByRole('link', { name: /guides\.example/ }).click();

  expect(await fakes.sharing.getOpenedUrl()).toMatch(/^https:\/\/guides\.example\//);
});

test('opening the screen spends no run', async ({ api, page }) => {
  await openResearch(page);

  await expect(page.getByText('Uses 1 of the 3 free runs left this month')).toBeVisible();
  expect(await countUsedRuns(api)).toBe(0);
});

test('a user who leaves during a run finds the result on return', async ({ page }) => {
  await openResearch(page);
  const route = await interceptResearch(page, startResearch);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getResearchCard(page)).toHaveText(/Researching/);

  await route.continue();

  await expect(getResearchCard(page)).toHaveText(/4 steps ready · 2 left/);
});

test('a run that finishes after the app was closed appears', async ({ api, app, page }) => {
  await openResearch(page);
  const route = await interceptResearch(page, startResearch);
  const request = route.request().postDataJSON();
  await app.relaunch();
  await openResearch(page);
  await expect(page.getByText('Research was interrupted')).toBeVisible();

  await api.post('/research', request);

  await expect(getStepsHeading(page)).toBeVisible();
  await expect(page.getByText('Research was interrupted')).toBeHidden();
});

test("another device's run reopens offline after a relaunch", async ({ api, app, fakes, page }) => {
  await api.post('/research', { id: 'run-of-another-device', taskId: task.id });
  await openResearch(page);
  await expect(getStepsHeading(page)).toBeVisible();
  await fakes.networkStatus.setOnline(false);

  await app.relaunch();
  await openResearch(page);

  await expect(getStepsHeading(page)).toBeVisible();
});

test('the earlier run reopens free after running again', async ({ api, page }) => {
  await runResearch(page);
  await api.putRecords('/tasks', [
    { ...task, title: 'True the wheel', updatedAt: new Date().toISOString() },
  ]);
  await page.getByRole('button', { name: 'Research again' }).click();
  await expect(page.getByRole('link', { name: /guide: True the wheel/ })).toBeVisible();

  await page.getByRole('radio', { checked: false }).click();

  await expect(page.getByRole('link', { name: /guide: Fix bike brakes/ })).toBeVisible();
  expect(await countUsedRuns(api)).toBe(2);
});

test('a failed run says that it was not counted, and can be retried', async ({ page }) => {
  await failNextResearch(page, 422, 'no_sources');
  await openResearch(page);
  await startResearch(page);
  await expect(page.getByRole('alert')).toHaveText(/found nothing.*wasn't counted/);

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(getStepsHeading(page)).toBeVisible();
});

test('a 402 opens the paywall, and the run continues after a purchase', async ({
  addUsage,
  page,
}) => {
  await openResearch(page);
  await expect(page.getByText('3 left', { exact: true })).toBeVisible();
  const route = await interceptResearch(page, startResearch);
  await addUsage({ research: 3 });
  await route.continue();
  await expect(getPaywall(page)).toContainText("You've used this month's 3 research runs");

  await pressContinue(page);

  await expect(getStepsHeading(page)).toBeVisible();
});

test('a 403 opens the consent sheet, and the run continues after Accept', async ({ api, page }) => {
  await openResearch(page);
  const route = await interceptResearch(page, startResearch);
  await api.patch('/account', { aiConsent: false });
  await route.continue();

  await page.getByRole('button', { name: 'Accept' }).click();

  await expect(getStepsHeading(page)).toBeVisible();
});

test('the screen says when another device deletes its task', async ({ api, page }) => {
  await openResearch(page);

  await api.putRecords('/tasks', [{ ...task, deleted: true, updatedAt: new Date().toISOString() }]);

  await page.getByRole('button', { name: 'Back to tasks' }).click();
  await expect(page.getByRole('tab', { name: 'Tasks' })).toBeVisible();
});
