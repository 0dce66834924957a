import { expect } from '@playwright/test';

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

export const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

export async function submitSignIn(page, { email, password }) {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

export async function submitSignUp(page, { email, password }) {
  await page.getByRole('button', { name: 'Create an account' }).click();
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'New password').fill(password);
  await getButton(page, 'Create account').click();
}

export async function requestResetCode(page, email) {
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Forgot password').click();
  await getButton(page, 'Send code').click();
  await expect(getField(page, '6-digit code')).toBeVisible();
}

export async function submitNewPassword(page, { code, password }) {
  await getField(page, '6-digit code').fill(code);
  await getField(page, 'New password').fill(password);
  await getButton(page, 'Change password').click();
}

/** Opens the Settings tab and, if rowName is given, presses that row. */
export async function openSettings(page, rowName) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  if (rowName) {
    await page.getByRole('button', { name: rowName }).click();
  }
}

export const getTask = (page, title) => page.getByRole('checkbox', { name: title });

export async function signOut(page) {
  await openSettings(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(getButton(page, 'Forgot password')).toBeVisible();
}
