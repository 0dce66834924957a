/** Arranges and drives the Plan tab. */
import { expect } from '@playwright/test';
import { getDate, getTimestamp } from '../../dev/sampleData/dates.mjs';
import { buildTask } from '../../dev/sampleData/records.mjs';

/** The timeline's height of one hour, in points. */
const HOUR_HEIGHT = 88;

export function buildEvent(title, startTime, endTime, dayOffset = 1) {
  return {
    title,
    start: getTimestamp(startTime, dayOffset),
    end: getTimestamp(endTime, dayOffset),
  };
}

/** Returns one-hour tasks that the scheduler ranks in the order of titles, at most three. */
export function buildRankedTasks(titles) {
  const priorities = ['high', 'medium', 'low'];
  return titles.map((title, index) =>
    buildTask({ title, durationMin: 60, priority: priorities[index] }),
  );
}

export function launchPlanTab(app, { dayOffset = 1, ...options } = {}) {
  return app.launch({ initialUrl: `voicedo://plan?date=${getDate(dayOffset)}`, ...options });
}

/** Returns the block or event titled title, at startTime ("9:00") if that is given. */
export function getTimelineItem(page, title, startTime = '\\d+:\\d+') {
  return page.getByRole('button', { name: new RegExp(`^${title}, ${startTime}\\s[AP]M –`) });
}

export async function generateDraft(page) {
  await page.getByRole('button', { name: 'Generate plan' }).click();
  await expect(page.getByText('Draft · not scheduled yet')).toBeVisible();
}

export async function acceptDraft(page) {
  await page.getByRole('button', { name: 'Accept' }).click();
  await expect(page.getByRole('button', { name: 'Replan' })).toBeVisible();
}

async function hoverCenter(item) {
  await item.hover();
  const box = await item.boundingBox();
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Drags from the center of item at once, without a long press. */
export async function swipeItem(page, item, distanceX, distanceY) {
  const { x, y } = await hoverCenter(item);
  // Sent together, so that a busy machine cannot put a long press between them.
  await Promise.all([page.mouse.down(), page.mouse.move(x + distanceX / 4, y + distanceY / 4)]);
  await page.mouse.move(x + distanceX, y + distanceY, { steps: 8 });
  await page.mouse.up();
}

/** Holds block until its haptic tick, drags it down by hourCount, and keeps holding it. */
export async function dragAndHoldBlock(page, block, hourCount) {
  const getTickCount = () => page.evaluate(() => window.phone.adapters.haptics.tickCount);
  const tickCount = await getTickCount();
  const { x, y } = await hoverCenter(block);
  await page.mouse.down();
  await expect.poll(getTickCount).toBeGreaterThan(tickCount);
  await page.mouse.move(x, y + hourCount * HOUR_HEIGHT, { steps: 8 });
}

export async function listAcceptedBlocks(api) {
  const plans = await api.listRecords('/plans');
  return plans.filter(plan => plan.status === 'accepted').flatMap(plan => plan.blocks);
}

export async function fetchFeedText(api) {
  const { url } = await api.get('/feed');
  return (await fetch(url)).text();
}
