import { defineScene, expect } from '../support/index.mjs';
import {
  addResearchTask,
  failNextResearch,
  interceptResearch,
  openResearch,
  runResearch,
  startResearch,
} from '../support/research.mjs';

function defineResearchScene(name, arrange) {
  defineScene(name, async fixtures => {
    await addResearchTask(fixtures.api);
    await fixtures.app.launch();
    await arrange(fixtures);
  });
}

const researchAgain = page => page.getByRole('button', { name: 'Research again' }).click();

defineResearchScene('start', async ({ page }) => {
  await openResearch(page);
  await expect(page.getByRole('button', { name: 'Start research' })).toBeVisible();
});

defineResearchScene('running', async ({ page }) => {
  await openResearch(page);
  await interceptResearch(page, startResearch);
});

defineResearchScene('result', ({ page }) => runResearch(page));

defineResearchScene('sources', async ({ page }) => {
  await runResearch(page);
  await page.getByText('Uses 1 of the 2 free runs').scrollIntoViewIfNeeded();
});

defineResearchScene('failed', async ({ page }) => {
  await failNextResearch(page, 422, 'no_sources');
  await openResearch(page);
  await startResearch(page);
  await expect(page.getByRole('alert')).toBeVisible();
});

defineResearchScene('failed-again', async ({ page }) => {
  await runResearch(page);
  await failNextResearch(page, 502, 'ai_unavailable');
  await researchAgain(page);
  await expect(page.getByRole('alert')).toBeVisible();
});

defineResearchScene('earlier-runs-offline', async ({ fakes, page }) => {
  await runResearch(page);
  await researchAgain(page);
  await expect(page.getByText('1 left', { exact: true })).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(2);
  await fakes.networkStatus.setOnline(false);
  await expect(page.getByText('New research needs a connection')).toBeVisible();
});
