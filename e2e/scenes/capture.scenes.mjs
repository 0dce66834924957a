import { recordMemo, startRecording, typeNote } from '../support/capture.mjs';
import { defineScene, expect, seedSampleWeek } from '../support/index.mjs';

const MEMO =
  "Buy milk tomorrow and call the plumber at 7pm, that one's important. Oh, and set an alarm at 3 to stretch.";

async function launchSampleWeek({ api, app }, options) {
  await seedSampleWeek(api);
  await app.launch(options);
}

defineScene('consent', async ({ api, app, page }) => {
  await api.patch('/account', { aiConsent: false });
  await app.launch();
  await page.getByRole('button', { name: 'Record a voice memo' }).click();
  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
});

defineScene('recorder', async ({ api, app, fakes, page }) => {
  await launchSampleWeek({ api, app });
  await startRecording(page);
  for (let step = 0; step < 20; step += 1) {
    await fakes.clock.advance(650);
    await fakes.recorder.reportProgress();
  }
});

defineScene('microphone-denied', async ({ api, app, page }) => {
  await launchSampleWeek({ api, app }, { permissions: { microphone: 'denied' } });
  await page.getByRole('button', { name: 'Record a voice memo' }).click();
  await expect(page.getByText('The microphone is off')).toBeVisible();
});

defineScene('note', async ({ api, app, page }) => {
  await launchSampleWeek({ api, app });
  await page.getByRole('button', { name: 'Type a note' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Book the dentist on Friday at 9');
});

defineScene('strip', async ({ api, app, fakes, page }) => {
  await launchSampleWeek({ api, app });
  await recordMemo(page, fakes, MEMO);
  await expect(page.getByText('3 tasks added')).toBeVisible();
  await fakes.networkStatus.setOnline(false);
  await recordMemo(page, fakes, 'water the plants');
});

defineScene('review', async ({ app, fakes, page }) => {
  await app.launch();
  await recordMemo(page, fakes, MEMO);
  await page.getByText('3 tasks added').click();
  await expect(page.getByRole('button', { name: 'Keep all' })).toBeVisible();
});

defineScene('queued-offline', async ({ app, fakes, page }) => {
  await app.launch();
  await fakes.networkStatus.setOnline(false);
  await typeNote(page, 'Book the dentist on Friday at 9');
  await page.getByText('Queued').click();
  await expect(page.getByText('Waiting for a connection')).toBeVisible();
});

defineScene('silent-memo', async ({ app, fakes, page }) => {
  await app.launch();
  await recordMemo(page, fakes, '');
  await page.getByText('See options').click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

defineScene('quota-reached', async ({ addUsage, app, fakes, page }) => {
  await app.launch();
  await fakes.networkStatus.setOnline(false);
  await typeNote(page, 'Book the dentist on Friday at 9');
  await addUsage({ capture: 20 });
  await fakes.networkStatus.setOnline(true);
  await page.getByText('See options').click();
  await expect(page.getByRole('button', { name: 'Upgrade' })).toBeVisible();
});
