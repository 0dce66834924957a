import {
  getButton,
  openSettings,
  requestResetCode,
  submitNewPassword,
  submitSignUp,
} from '../support/account.mjs';
import { typeNote } from '../support/capture.mjs';
import { defineScene, expect } from '../support/index.mjs';

defineScene('welcome', async ({ app, page }) => {
  await app.launch({ account: null });
  await expect(getButton(page, 'Sign in')).toBeVisible();
});

defineScene('welcome-errors', async ({ app, page }) => {
  await app.launch({ account: null, platform: 'android', signInOutcome: 'deviceAccount' });
  await getButton(page, 'Continue with Google').click();
  await submitSignUp(page, { email: 'name@example', password: 'short' });
  await expect(page.getByRole('alert')).toHaveCount(3);
});

defineScene('welcome-session-expired', async ({ account, app, page, runSql }) => {
  await app.launch();
  await runSql('DELETE FROM sessions WHERE user_id = $1', [account.user.id]);
  await app.relaunch();
  await expect(page.getByText('You were signed out.')).toBeVisible();
});

defineScene('reset-request', async ({ app, page }) => {
  await app.launch({ account: null });
  await getButton(page, 'Forgot password').click();
  await expect(getButton(page, 'Send code')).toBeVisible();
});

defineScene('reset-wrong-code', async ({ account, app, page }) => {
  await app.launch({ account: null });
  await requestResetCode(page, `unknown-${account.email}`);
  await submitNewPassword(page, { code: '123456', password: 'a new password' });
  await expect(page.getByRole('alert')).toBeVisible();
});

defineScene('settings', async ({ addUsage, app, page }) => {
  await addUsage({ capture: 12, plan: 2, research: 1 });
  await app.launch();
  await openSettings(page);
  await expect(page.getByText('Working hours')).toBeVisible();
});

defineScene('settings-export-failed', async ({ app, page }) => {
  await app.launch({ isOnline: false });
  await openSettings(page, 'Export my data');
  await expect(page.getByRole('alert')).toBeVisible();
  await getButton(page, 'Delete account').scrollIntoViewIfNeeded();
});

defineScene('working-hours', async ({ app, page }) => {
  await app.launch();
  await openSettings(page, 'Working hours');
  await page.getByRole('radio', { name: 'PM' }).click();
  await expect(page.getByText('Pick an end time')).toBeVisible();
});

defineScene('sign-out-warning', async ({ app, page }) => {
  await app.launch({ isOnline: false });
  await typeNote(page, 'water the plants');
  await openSettings(page, 'Sign out');
  await expect(getButton(page, 'Sign out anyway')).toBeVisible();
});

defineScene('delete-account', async ({ app, page }) => {
  await app.launch();
  await openSettings(page, 'Delete account');
  await expect(getButton(page, 'Delete everything')).toBeVisible();
});

defineScene('ai-features-on', async ({ app, page }) => {
  await app.launch();
  await openSettings(page, 'AI features');
  await expect(page.getByText('AI features are on')).toBeVisible();
});

defineScene('assistant-ios', async ({ app, page }) => {
  await app.launch({ platform: 'ios' });
  await openSettings(page, 'Voice assistant shortcut');
  await expect(page.getByText('Add tasks with Siri')).toBeVisible();
});

defineScene('assistant-android-without-consent', async ({ api, app, page }) => {
  await api.patch('/account', { aiConsent: false });
  await app.launch({ platform: 'android' });
  await openSettings(page, 'Voice assistant shortcut');
  await expect(getButton(page, 'Turn on')).toBeVisible();
});
