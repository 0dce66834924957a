import { expect } from '@playwright/test';

export async function startRecording(page) {
  await page.getByRole('button', { name: 'Record a voice memo' }).click();
  await expect(page.getByText('Recording', { exact: true })).toBeVisible();
}

export async function recordMemo(page, fakes, words) {
  await fakes.recorder.setWords(words);
  await startRecording(page);
  await fakes.clock.advance(4000);
  await page.getByRole('button', { name: 'Stop and save' }).click();
  await expect(page.getByRole('timer')).toBeHidden();
}

export async function typeNote(page, text) {
  await page.getByRole('button', { name: 'Type a note' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(text);
  await page.getByRole('button', { name: 'Add tasks' }).click();
  await expect(page.getByRole('textbox', { name: 'Note' })).toBeHidden();
}
