import { openSettings } from '../support/account.mjs';
import { defineScene, expect } from '../support/index.mjs';
import {
  VERIFY_URL,
  createStorePurchase,
  getPaywall,
  openCapturePaywall,
  pressContinue,
} from '../support/paywall.mjs';

defineScene('quota-reached', async fixtures => {
  await openCapturePaywall(fixtures);
  await expect(fixtures.page.getByRole('radio')).toHaveCount(2);
});

defineScene('purchase-failed', async ({ app, page }) => {
  await app.launch({ purchaseOutcome: 'fail' });
  await openSettings(page);
  await page.getByRole('button', { name: 'Upgrade to Pro' }).click();
  await pressContinue(page);
  await expect(page.getByRole('alert')).toBeVisible();
});

defineScene('unverified', async ({ addUsage, app, page }) => {
  await page.route(VERIFY_URL, route => route.abort());
  await openCapturePaywall({ addUsage, app, page });
  await pressContinue(page);
  await expect(getPaywall(page)).toContainText("we couldn't confirm it yet");
});

defineScene('store-unreachable', async fixtures => {
  await openCapturePaywall(fixtures, { purchaseOutcome: 'unreachable' });
  await expect(fixtures.page.getByRole('alert')).toBeVisible();
});

defineScene('usage', async ({ addUsage, app, page }) => {
  await addUsage({ capture: 12, plan: 2, research: 3 });
  await app.launch();
  await openSettings(page);
  await expect(page.getByText('12 of 20')).toBeVisible();
});

defineScene('pro', async ({ account, addUsage, app, page, services }) => {
  await addUsage({ capture: 46, plan: 9, research: 4 });
  await app.launch({ ownedPurchase: await createStorePurchase(services, account) });
  await openSettings(page);
  await expect(page.getByRole('link', { name: 'Manage subscription' })).toBeVisible();
});
