import { expect, getTimestamp, test } from './support/index.mjs';
import {
  acceptDraft,
  buildEvent,
  buildRankedTasks,
  dragAndHoldBlock,
  fetchFeedText,
  generateDraft,
  getTimelineItem,
  launchPlanTab,
  listAcceptedBlocks,
  swipeItem,
} from './support/plan.mjs';

const [FIRST_TITLE, SECOND_TITLE] = ['Send the invoice', 'Draft the newsletter'];

/** Accepts tomorrow's plan: a block at 09:00, an event at 10:00 and a block at 11:00. */
test.beforeEach(async ({ api, app, page }) => {
  await api.putRecords('/tasks', buildRankedTasks([FIRST_TITLE, SECOND_TITLE]));
  await launchPlanTab(app, { events: [buildEvent('Team check-in', '10:00', '11:00')] });
  await generateDraft(page);
  await acceptDraft(page);
});

async function dragBlock(page, title, hourCount) {
  await dragAndHoldBlock(page, getTimelineItem(page, title), hourCount);
  await page.mouse.up();
}

async function swipeBlock(page, title) {
  await swipeItem(page, getTimelineItem(page, title), -140, 0);
}

const formatFeedTime = time => getTimestamp(time, 1).replace(/[-:]|\.000/g, '');

test('acceptance 7: dragging a block to 11:30 updates its times and the feed', async ({
  api,
  page,
}) => {
  await dragBlock(page, SECOND_TITLE, 0.5);

  await expect(getTimelineItem(page, SECOND_TITLE)).toHaveAccessibleName(/11:30\sAM – 12:30\sPM/);
  await expect.poll(() => fetchFeedText(api)).toContain(`DTSTART:${formatFeedTime('11:30')}`);
  expect(await fetchFeedText(api)).toContain(`DTEND:${formatFeedTime('12:30')}`);
});

test('a dragged block shows the time at which it would start', async ({ page }) => {
  await dragAndHoldBlock(page, getTimelineItem(page, SECOND_TITLE), 0.27);

  await expect(getTimelineItem(page, SECOND_TITLE, '11:15')).toBeVisible();
});

test('a drag does not open the block', async ({ page }) => {
  await dragBlock(page, SECOND_TITLE, 0.5);

  await expect(page.getByText(/Moved to 11:30/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a touch that moves at once, as in a scroll, moves no block', async ({ page }) => {
  await swipeItem(page, getTimelineItem(page, SECOND_TITLE), 0, 100);

  await expect(getTimelineItem(page, SECOND_TITLE, '11:00')).toBeVisible();
});

test('a finger that only rolls during a long press moves no block', async ({ page }) => {
  await dragBlock(page, SECOND_TITLE, 0.08);

  await expect(getTimelineItem(page, SECOND_TITLE, '11:00')).toBeVisible();
});

test('a block held at the edge scrolls to the end of the day', async ({ page }) => {
  await dragAndHoldBlock(page, getTimelineItem(page, SECOND_TITLE), 3.5);

  await expect(getTimelineItem(page, SECOND_TITLE)).toHaveAccessibleName(/11:00\sPM – 12:00\sAM/);
});

test('a block dropped on an event is marked and drawn beside it', async ({ page }) => {
  await dragBlock(page, SECOND_TITLE, -1);

  const block = getTimelineItem(page, SECOND_TITLE, '10:00');
  await expect(block).toHaveAccessibleName(/overlaps/);
  const eventBox = await getTimelineItem(page, 'Team check-in').boundingBox();
  expect((await block.boundingBox()).x).toBeGreaterThanOrEqual(eventBox.x + eventBox.width);
});

test('a block moved offline survives a relaunch and syncs later', async ({
  api,
  app,
  fakes,
  page,
}) => {
  await fakes.networkStatus.setOnline(false);
  await dragBlock(page, SECOND_TITLE, 1);
  await expect(page.getByText(/Moved to 12:00/)).toBeVisible();

  await fakes.lifecycle.setForeground(false);
  await fakes.lifecycle.setForeground(true);
  await app.relaunch();
  await fakes.networkStatus.setOnline(true);

  await expect
    .poll(async () => (await listAcceptedBlocks(api)).at(-1).start)
    .toBe(getTimestamp('12:00', 1));
});

test('a swipe removes a block', async ({ api, page }) => {
  await swipeBlock(page, FIRST_TITLE);

  await expect.poll(() => listAcceptedBlocks(api)).toMatchObject([{ title: SECOND_TITLE }]);
});

test('Undo restores a removed block', async ({ page }) => {
  await swipeBlock(page, FIRST_TITLE);
  await expect(getTimelineItem(page, FIRST_TITLE)).toBeHidden();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getTimelineItem(page, FIRST_TITLE, '9:00')).toBeVisible();
});

test('Move changes the time without a gesture', async ({ page }) => {
  await getTimelineItem(page, SECOND_TITLE).click();
  await page.getByRole('button', { name: 'Move', exact: true }).click();
  await page.getByRole('radio', { name: '30 minutes' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(getTimelineItem(page, SECOND_TITLE, '11:30')).toBeVisible();
});

test("Start focus starts a session on the block's task", async ({ api, page }) => {
  await getTimelineItem(page, FIRST_TITLE).click();
  await page.getByRole('button', { name: 'Start focus' }).click();

  const [{ taskId }] = await listAcceptedBlocks(api);
  await expect.poll(() => api.listRecords('/focus-sessions')).toMatchObject([{ taskId }]);
});

async function updateFirstTask(api, changes) {
  const task = (await api.listRecords('/tasks')).find(({ title }) => title === FIRST_TITLE);
  await api.putRecords('/tasks', [{ ...task, ...changes, updatedAt: new Date().toISOString() }]);
}

test("a block shows its task's current title and status", async ({ api, page }) => {
  const completedAt = new Date().toISOString();
  await updateFirstTask(api, { title: 'Post the invoice', status: 'done', completedAt });

  await expect(getTimelineItem(page, 'Post the invoice')).toHaveAccessibleName(/done$/);
});

test('a block is gone when its task is deleted', async ({ api, page }) => {
  await updateFirstTask(api, { deleted: true });

  await expect(getTimelineItem(page, FIRST_TITLE)).toBeHidden();
});
