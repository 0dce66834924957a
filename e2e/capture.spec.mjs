import { expect, getDate, test } from './support/index.mjs';
import { recordMemo, typeNote } from './support/capture.mjs';

test('acceptance 1: one voice memo becomes two dated tasks', async ({ api, app, fakes, page }) => {
  await app.launch();

  await recordMemo(page, fakes, 'buy milk tomorrow and call the plumber at 7pm');

  await expect(page.getByRole('button', { name: 'Buy milk, Tomorrow' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Call the plumber, 7:00\sPM$/ })).toBeVisible();
  expect(await api.listRecords('/tasks')).toMatchObject([
    { title: 'Buy milk', dueDate: getDate(1) },
    { title: 'Call the plumber', dueDate: getDate(0), dueTime: '19:00' },
  ]);
});

test('acceptance 3: three memos in a row all finish', async ({ app, fakes, page }) => {
  const { promise: uploadGate, resolve: releaseUploads } = createDeferred();
  await app.launch();
  await page.route('**/api/captures', route => uploadGate.then(() => route.continue()));

  for (const words of ['water the plants', 'book the dentist', 'return the drill']) {
    await recordMemo(page, fakes, words);
  }
  await expect(page.getByRole('button', { name: /^Voice memo .* Queued$/ })).toHaveCount(3);
  releaseUploads();

  await expect(page.getByRole('button', { name: '1 task added, Review' })).toHaveCount(3);
});

test('acceptance 12: an offline note waits for the network', async ({ app, fakes, page }) => {
  await app.launch();
  await fakes.networkStatus.setOnline(false);
  await typeNote(page, 'water the plants');
  await expect(page.getByRole('button', { name: 'water the plants, Queued' })).toBeVisible();

  await fakes.networkStatus.setOnline(true);

  await expect(page.getByRole('checkbox', { name: 'Water the plants' })).toBeVisible();
});

test('holding the mic records until it is released', async ({ app, fakes, page }) => {
  await app.launch();
  await fakes.recorder.setWords('water the plants');
  await page.getByRole('button', { name: 'Record a voice memo' }).hover();
  await page.mouse.down();
  await expect(page.getByText("Let go when you're done.")).toBeVisible();
  await fakes.clock.advance(3000);

  await page.mouse.up();

  await expect(page.getByRole('checkbox', { name: 'Water the plants' })).toBeVisible();
});

test('a silent memo fails with a reason and is not counted', async ({ api, app, fakes, page }) => {
  await app.launch();

  await recordMemo(page, fakes, '');

  await expect(page.getByRole('button', { name: 'No speech heard, See options' })).toBeVisible();
  expect((await api.get('/usage')).captures.used).toBe(0);
});

test('an edit in the review reaches the server', async ({ api, app, page }) => {
  await app.launch();
  await typeNote(page, 'water the plants');
  await page.getByRole('button', { name: '1 task added, Review' }).click();

  await page.getByRole('combobox', { name: 'Priority' }).selectOption('high');
  await page.getByRole('button', { name: 'Keep all' }).click();

  await expect.poll(() => api.listRecords('/tasks')).toMatchObject([{ priority: 'high' }]);
});

test('a link from another app opens a filled-in note without sending it', async ({ app, page }) => {
  await app.launch({ initialUrl: 'voicedo://note?text=pay%20the%20caf%C3%A9%20%26%20tip' });

  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('pay the café & tip');
});

test('the launcher link starts recording', async ({ app, page }) => {
  await app.launch({ initialUrl: 'voicedo://record' });

  await expect(page.getByText('Recording', { exact: true })).toBeVisible();
});

function createDeferred() {
  let resolve;
  const promise = new Promise(resolvePromise => (resolve = resolvePromise));
  return { promise, resolve };
}
