import { expect, test } from './support/index.mjs';

test.beforeEach(async ({ app }) => {
  await app.launch({ initialUrl: 'voicedo://settings' });
});

const openFeedScreen = page => page.getByRole('button', { name: 'Calendar feed' }).click();

test('Copy link copies the feed URL', async ({ api, fakes, page }) => {
  await openFeedScreen(page);

  await page.getByRole('button', { name: 'Copy link' }).click();

  expect(await fakes.sharing.getCopiedText()).toBe((await api.get('/feed')).url);
});

test('Regenerate link replaces the URL after confirmation', async ({ api, page }) => {
  const { url: previousUrl } = await api.get('/feed');
  await openFeedScreen(page);

  await page.getByRole('button', { name: 'Regenerate link' }).click();
  await page.getByRole('button', { name: 'Regenerate', exact: true }).click();

  await expect(page.getByText('New link ready')).toBeVisible();
  await expect(page.getByText((await api.get('/feed')).url)).toBeVisible();
  expect((await fetch(previousUrl)).status).toBe(404);
});

test('a link that failed to load can be retried', async ({ fakes, page }) => {
  await fakes.networkStatus.setOnline(false);
  await openFeedScreen(page);
  await expect(page.getByRole('alert')).toContainText("Can't reach Voice Do");

  await fakes.networkStatus.setOnline(true);
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('button', { name: 'Copy link' })).toBeEnabled();
});

test('the dialog stays open until Regenerate has an outcome', async ({ page }) => {
  await openFeedScreen(page);
  await page.route('**/api/feed/regenerate', async route => {
    await page.getByRole('button', { name: 'Cancel' }).click();
    await route.abort();
  });

  await page.getByRole('button', { name: 'Regenerate link' }).click();
  await page.getByRole('button', { name: 'Regenerate', exact: true }).click();

  await expect(page.getByRole('alert')).toContainText("Can't reach Voice Do");
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('button', { name: 'Copy link' })).toBeEnabled();
});
