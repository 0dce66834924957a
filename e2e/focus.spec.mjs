import { MINUTE_MS, launchFocusSession, pauseFocusSession } from './support/focus.mjs';
import { buildTask, expect, test } from './support/index.mjs';

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function returnToTabs(page) {
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
}

test('acceptance 11: 10 minutes with a 2-minute pause record 8 minutes', async ({
  api,
  app,
  fakes,
  page,
}) => {
  await launchFocusSession({ api, app, page });
  await fakes.clock.advance(3 * MINUTE_MS);
  await pauseFocusSession({ fakes, page }, 2);
  await fakes.clock.advance(5 * MINUTE_MS);

  await pressButton(page, 'Finish');
  await pressButton(page, 'Not yet');

  await expect(page.getByRole('button', { name: 'Time spent, 8 min' })).toBeVisible();
  await expect.poll(() => api.listRecords('/focus-sessions')).toMatchObject([{ elapsedMin: 8 }]);
});

test('Finish offers to mark the task done', async ({ api, app, page }) => {
  await launchFocusSession({ api, app, page });

  await pressButton(page, 'Finish');
  await pressButton(page, 'Mark task done');

  await expect(page.getByText('All done.')).toBeVisible();
});

test('a paused session shows its time in the bar after a restart', async ({
  api,
  app,
  fakes,
  page,
}) => {
  await launchFocusSession({ api, app, page });
  await returnToTabs(page);
  await fakes.clock.advance(12 * MINUTE_MS);
  await pressButton(page, 'Pause focus');
  await fakes.clock.advance(90 * MINUTE_MS);

  await app.relaunch();
  await page.getByRole('button', { name: 'Focus paused on Draft the newsletter' }).click();

  await expect(page.getByRole('timer')).toHaveText(/^12:/);
});

test('switching to another task can be undone', async ({ api, app, page }) => {
  await api.putRecords('/tasks', [buildTask({ title: 'Sort the photos' })]);
  await launchFocusSession({ api, app, page });
  await returnToTabs(page);
  await pressButton(page, 'Sort the photos');

  await pressButton(page, 'Switch focus to this task');
  await pressButton(page, 'Undo');

  await expect(page.getByText('of about 1 h')).toBeVisible();
});

test('a task deleted on another device ends its session', async ({ api, app, page }) => {
  const task = await launchFocusSession({ api, app, page });

  await api.putRecords('/tasks', [{ ...task, deleted: true, updatedAt: new Date().toISOString() }]);

  await expect(page.getByText('The task was deleted, so the session ended.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Mark task done' })).toBeHidden();
});

test('a session that was left running ends after 8 hours and can be deleted', async ({
  api,
  app,
  fakes,
  page,
}) => {
  await launchFocusSession({ api, app, page });
  await fakes.clock.advance(11 * 60 * MINUTE_MS);
  await pressButton(page, 'Not yet');

  await pressButton(page, 'Time spent, 8 h');
  await page.getByRole('button', { name: /^Delete the session/ }).click();

  await expect(page.getByRole('button', { name: /^Time spent/ })).toBeHidden();
});
