import { createAccount } from '../dev/stack/client.mjs';
import { openSettings } from './support/account.mjs';
import { expect, test } from './support/index.mjs';
import {
  VERIFY_URL,
  createStorePurchase,
  getPaywall,
  openCapturePaywall,
  pressContinue,
} from './support/paywall.mjs';

const getTier = async api => (await api.get('/account')).tier;
const getRecorder = page => page.getByText('Recording', { exact: true });
const pressRestore = scope => scope.getByRole('button', { name: 'Restore purchases' }).click();

test.describe('with no captures left', () => {
  test.beforeEach(({ addUsage, app, page }) => openCapturePaywall({ addUsage, app, page }));

  test('acceptance 4: the mic opens the paywall and creates no capture', async ({
    account,
    fakes,
    page,
    runSql,
  }) => {
    await expect(getPaywall(page)).toContainText("You've used this month's 20 captures");

    await page.getByRole('button', { name: 'Not now' }).click();

    await expect(getPaywall(page)).toBeHidden();
    expect(await fakes.recorder.isRecording()).toBe(false);
    expect(await runSql('SELECT id FROM captures WHERE user_id = $1', [account.user.id])).toEqual(
      [],
    );
  });

  test('a purchase returns to the recorder as Pro', async ({ api, page }) => {
    await pressContinue(page);

    await expect(getRecorder(page)).toBeVisible();
    expect(await getTier(api)).toBe('pro');
  });

  test('the chosen product is the one purchased', async ({ fakes, page }) => {
    await page.getByRole('radio', { name: 'Monthly, $4.99 a month' }).click();

    await pressContinue(page);

    await expect(getRecorder(page)).toBeVisible();
    expect((await fakes.billing.currentEntitlement()).productId).toMatch(/monthly$/);
  });

  test('a cancelled purchase leaves the paywall as it was', async ({ api, fakes, page }) => {
    await fakes.billing.setOutcome('cancel');
    await expect(page.getByRole('radio', { name: 'Save 33%' })).toBeChecked();
    const textBefore = await getPaywall(page).textContent();

    await pressContinue(page);

    expect(await getTier(api)).toBe('free');
    await expect(getPaywall(page)).toHaveText(textBefore);
  });

  test('a failed purchase is explained and keeps the free tier', async ({ api, fakes, page }) => {
    await fakes.billing.setOutcome('fail');

    await pressContinue(page);

    await expect(page.getByRole('alert')).toContainText("The purchase didn't go through");
    expect(await getTier(api)).toBe('free');
  });

  test('a pending purchase opens the recorder once it is approved', async ({ fakes, page }) => {
    await fakes.billing.setOutcome('pending');
    await pressContinue(page);
    await expect(getPaywall(page)).toContainText('waiting for approval');

    await fakes.billing.approvePendingPurchase();

    await expect(getRecorder(page)).toBeVisible();
  });

  test('a purchase made while the server is unreachable completes later', async ({ page }) => {
    await page.route(VERIFY_URL, route => route.abort());
    await pressContinue(page);
    await expect(getPaywall(page)).toContainText("we couldn't confirm it yet");
    await expect(page.getByRole('button', { name: 'Continue' })).toBeHidden();

    await page.unroute(VERIFY_URL);

    await expect(getRecorder(page)).toBeVisible();
  });

  test('a restored purchase returns to the recorder', async ({
    account,
    fakes,
    page,
    services,
  }) => {
    await fakes.billing.setOwnedPurchase(await createStorePurchase(services, account));

    await pressRestore(getPaywall(page));

    await expect(getRecorder(page)).toBeVisible();
  });

  test("another account's purchase is explained", async ({ api, fakes, page, services, stack }) => {
    const otherAccount = await createAccount(stack.apiUrl);
    await fakes.billing.setOwnedPurchase(await createStorePurchase(services, otherAccount));

    await pressRestore(getPaywall(page));

    await expect(getPaywall(page)).toContainText('belongs to another Voice Do account');
    expect(await getTier(api)).toBe('free');
  });

  test("a restore moves a deleted account's purchase to this one", async ({
    fakes,
    page,
    services,
    stack,
  }) => {
    const deletedAccount = await createAccount(stack.apiUrl);
    const purchase = await createStorePurchase(services, deletedAccount);
    await deletedAccount.api.post('/billing/verify', purchase);
    await deletedAccount.api.delete('/account');
    await fakes.billing.setOwnedPurchase(purchase);

    await pressRestore(getPaywall(page));

    await expect(getRecorder(page)).toBeVisible();
  });

  test('the terms open in the browser', async ({ fakes, page }) => {
    await getPaywall(page).getByRole('link', { name: 'Terms' }).click();

    expect(await fakes.sharing.getOpenedUrl()).toMatch(/\/terms$/);
  });
});

test('an unreachable store is explained, and can be retried', async ({
  addUsage,
  app,
  fakes,
  page,
}) => {
  await openCapturePaywall({ addUsage, app, page }, { purchaseOutcome: 'unreachable' });
  await expect(page.getByRole('alert')).toContainText("Can't reach the App Store");
  await fakes.billing.setOutcome('succeed');

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('radio')).toHaveCount(2);
});

test('Settings shows the three quotas and their reset date', async ({ addUsage, app, page }) => {
  await addUsage({ capture: 12, plan: 2, research: 1 });
  await app.launch();

  await openSettings(page);

  for (const name of ['Captures, 12 of 20', 'Day plans, 2 of 5', 'Research, 1 of 3']) {
    await expect(page.getByRole('progressbar', { name })).toBeVisible();
  }
  await expect(page.getByText(/^Resets \w+ 1$/)).toBeVisible();
});

test('a restore in Settings says when there is no subscription', async ({ app, page }) => {
  await app.launch();
  await openSettings(page);

  await pressRestore(page);

  await expect(page.getByText('No subscription was found')).toBeVisible();
});

test('after an upgrade on Android, Settings links to Google Play', async ({ app, fakes, page }) => {
  await app.launch({ platform: 'android' });
  await openSettings(page);
  await page.getByRole('button', { name: 'Upgrade to Pro' }).click();
  await pressContinue(page);

  await page.getByRole('link', { name: 'Manage subscription' }).click();

  expect(await fakes.sharing.getOpenedUrl()).toMatch(/^https:\/\/play\.google\.com\//);
});
