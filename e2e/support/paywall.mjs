import { expect } from '@playwright/test';
import { openSettings } from './account.mjs';

export const VERIFY_URL = '**/api/billing/verify';

export const getPaywall = page => page.getByRole('dialog', { name: 'Voice Do Pro' }).last();

export const pressContinue = page => page.getByRole('button', { name: 'Continue' }).click();

/** Launches an account that has no captures left, and presses the mic. */
export async function openCapturePaywall({ addUsage, app, page }, launchOptions) {
  await addUsage({ capture: 20 });
  await app.launch(launchOptions);
  await openSettings(page);
  await expect(page.getByText('20 of 20')).toBeVisible();
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await page.getByRole('button', { name: 'Record a voice memo' }).click();
  await expect(getPaywall(page)).toBeVisible();
}

/** Resolves to an active purchase that the fake store holds for account. */
export function createStorePurchase(services, account) {
  return services.store.post('/purchases', {
    store: 'appStore',
    productId: 'app.voicedo.planner.pro.yearly',
    billingAccountId: account.user.billingAccountId,
  });
}
