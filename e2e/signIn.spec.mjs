import {
  getButton,
  getField,
  getTask,
  openSettings,
  signOut,
  submitSignIn,
  submitSignUp,
} from './support/account.mjs';
import { buildTask, expect, test } from './support/index.mjs';

const getTasksHeading = page => page.getByRole('heading', { name: 'Tasks', exact: true });

test.describe('with an e-mail address', () => {
  test.beforeEach(({ app }) => app.launch({ account: null }));

  test('a new account turns a typed note into tasks', async ({ page }) => {
    const email = `${crypto.randomUUID()}@example.com`;
    await submitSignUp(page, { email, password: 'correct horse' });

    await getButton(page, 'Type a note').click();
    await getButton(page, 'Accept').click();
    await getField(page, 'Note').fill('buy milk tomorrow and call the plumber at 7pm');
    await getButton(page, 'Add tasks').click();

    await expect(page.getByRole('button', { name: 'Buy milk, Tomorrow' })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Call the plumber, 7:00/ })).toBeVisible();
  });

  test('sign-in ignores the case of the address and spaces around it', async ({
    account,
    api,
    page,
  }) => {
    await api.putRecords('/tasks', [buildTask({ title: 'Buy milk' })]);

    await submitSignIn(page, { ...account, email: ` ${account.email.toUpperCase()} ` });

    await expect(getTask(page, 'Buy milk')).toBeVisible();
  });

  test('a wrong password is refused in plain words', async ({ account, page }) => {
    await submitSignIn(page, { ...account, password: 'not the password' });

    await expect(page.getByRole('alert')).toContainText("That e-mail and password don't match");
  });

  test('sign-up with a taken address leads to sign-in with the same values', async ({
    account,
    page,
  }) => {
    await submitSignUp(page, account);

    await getButton(page, 'Sign in instead').click();
    await getButton(page, 'Sign in').click();

    await expect(getTasksHeading(page)).toBeVisible();
  });

  test('an unreachable server keeps the form for Retry', async ({ account, fakes, page }) => {
    await fakes.networkStatus.setOnline(false);
    await submitSignIn(page, account);
    await expect(page.getByRole('alert')).toContainText("Can't reach Voice Do");

    await fakes.networkStatus.setOnline(true);
    await getButton(page, 'Retry').click();

    await expect(getTasksHeading(page)).toBeVisible();
  });

  test('the keyboard alone completes the form', async ({ account, page }) => {
    await getField(page, 'E-mail').fill(account.email);

    await page.keyboard.press('Enter');
    await expect(getField(page, 'Password')).toBeFocused();
    await page.keyboard.insertText(account.password);
    await page.keyboard.press('Enter');

    await expect(getTasksHeading(page)).toBeVisible();
  });

  test('"Show password" reveals the password', async ({ page }) => {
    await expect(getField(page, 'Password')).toHaveAttribute('type', 'password');

    await getButton(page, 'Show password').click();

    await expect(getField(page, 'Password')).not.toHaveAttribute('type', 'password');
  });
});

test('an expired session asks only for the password', async ({ account, app, page, runSql }) => {
  await app.launch();
  await runSql('DELETE FROM sessions WHERE user_id = $1', [account.user.id]);

  await app.relaunch();
  await getField(page, 'Password').fill(account.password);
  await getButton(page, 'Sign in').click();

  await expect(getTasksHeading(page)).toBeVisible();
});

test('signing in after a sign-out opens Tasks', async ({ account, app, page }) => {
  await app.launch();
  await signOut(page);

  await submitSignIn(page, account);

  await expect(getTasksHeading(page)).toBeVisible();
});

for (const [platform, providerName] of [
  ['ios', 'Apple'],
  ['android', 'Google'],
]) {
  test(`${providerName} sign-in creates an account`, async ({ app, page }) => {
    await app.launch({ account: null, platform });

    await getButton(page, `Continue with ${providerName}`).click();

    await openSettings(page);
    await expect(page.getByText('Signed in with a device account')).toBeVisible();
  });
}

test('a failed platform sign-in says what to check', async ({ app, page }) => {
  await app.launch({ account: null, signInOutcome: 'deviceAccount' });

  await getButton(page, 'Continue with Apple').click();

  await expect(page.getByRole('alert')).toHaveText(
    'Check that this phone is signed in to your Apple Account and online, then try again.',
  );
});

test('a cancelled platform sign-in leaves no message', async ({ app, fakes, page }) => {
  await app.launch({ account: null, signInOutcome: 'network' });
  await getButton(page, 'Continue with Apple').click();
  await expect(page.getByRole('alert')).toBeVisible();

  await fakes.platformSignIn.setOutcome('cancel');
  await getButton(page, 'Continue with Apple').click();

  await expect(page.getByText('or', { exact: true })).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});
