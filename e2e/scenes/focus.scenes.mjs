import { MINUTE_MS, launchFocusSession, pauseFocusSession } from '../support/focus.mjs';
import { defineScene, expect } from '../support/index.mjs';

async function runSession({ api, app, fakes, page }, durationMin) {
  await launchFocusSession({ api, app, page });
  await pauseFocusSession({ fakes, page }, 2);
  await fakes.clock.advance(durationMin * MINUTE_MS);
}

defineScene('running', ({ api, app, fakes, page }) => runSession({ api, app, fakes, page }, 24));

defineScene('paused-over-estimate', async ({ api, app, fakes, page }) => {
  await runSession({ api, app, fakes, page }, 72);
  await page.getByRole('button', { name: 'Pause', exact: true }).click();
});

defineScene('finished', async ({ api, app, fakes, page }) => {
  await runSession({ api, app, fakes, page }, 48);
  await page.getByRole('button', { name: 'Finish' }).click();
});

defineScene('bar', async ({ api, app, fakes, page }) => {
  await runSession({ api, app, fakes, page }, 24);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Pause focus' })).toBeVisible();
});

defineScene('session-list', async ({ api, app, fakes, page }) => {
  await runSession({ api, app, fakes, page }, 9 * 60);
  await page.getByRole('button', { name: 'Not yet' }).click();
  await page.getByRole('button', { name: /^Time spent/ }).click();
  await expect(page.getByRole('button', { name: /^Delete the session/ })).toBeVisible();
});
