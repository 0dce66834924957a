import { getButton, getField, requestResetCode, submitNewPassword } from './support/account.mjs';
import { expect, test } from './support/index.mjs';

const NEW_PASSWORD = 'a brand new password';
const SAFE_AREA_TOP = 47;

/** Waits until email has received messageCount messages, and returns the code of the latest. */
async function waitForCode(smtp, email, messageCount = 1) {
  const listMessages = () => smtp.get(`/messages?to=${encodeURIComponent(email)}`);
  await expect.poll(listMessages).toHaveLength(messageCount);
  const [latestMessage] = await listMessages();
  return latestMessage.text.match(/\b\d{6}\b/)[0];
}

test.beforeEach(async ({ account, app, page }) => {
  await app.launch({ account: null });
  await requestResetCode(page, account.email);
});

test('the mailed code sets a password that signs in', async ({ account, page, services }) => {
  const code = await waitForCode(services.smtp, account.email);

  await submitNewPassword(page, { code, password: NEW_PASSWORD });
  await getField(page, 'Password').fill(NEW_PASSWORD);
  await getButton(page, 'Sign in').click();

  await expect(page.getByRole('tab', { name: 'Tasks' })).toBeVisible();
});

test('a wrong code is refused and keeps the new password', async ({ account, page, services }) => {
  const code = await waitForCode(services.smtp, account.email);
  const wrongCode = code === '000000' ? '000001' : '000000';

  await submitNewPassword(page, { code: wrongCode, password: NEW_PASSWORD });

  await expect(page.getByRole('alert')).toContainText('That code is wrong or has expired');
  await expect(getField(page, 'New password')).toHaveValue(NEW_PASSWORD);
});

test('"Send a new code" mails a code that works', async ({ account, page, services }) => {
  await waitForCode(services.smtp, account.email);

  await getButton(page, 'Send a new code').click();
  const code = await waitForCode(services.smtp, account.email, 2);
  await submitNewPassword(page, { code, password: NEW_PASSWORD });

  await expect(page.getByText('Password changed.')).toBeVisible();
});

test('a code still works after the app was closed', async ({ account, app, page, services }) => {
  const code = await waitForCode(services.smtp, account.email);
  await app.relaunch();

  await getButton(page, 'Forgot password').click();
  await getField(page, 'E-mail').fill(account.email);
  await getButton(page, 'I already have a code').click();
  await submitNewPassword(page, { code, password: NEW_PASSWORD });

  await expect(page.getByText('Password changed.')).toBeVisible();
});

test('the back button is below the safe area', async ({ page }) => {
  const { y } = await getButton(page, 'Back').boundingBox();

  expect(y).toBeGreaterThanOrEqual(SAFE_AREA_TOP);
});
