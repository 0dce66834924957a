/** Arranges and drives the Plan tab. */
import { expect } from '@playwright/test';
import { getDate, getTimestamp } from '../../dev/sampleData/dates.mjs';
import { buildTask } from '../../dev/sampleData/records.mjs';

/** The timeline's height of one hour, in points. */
export const HOUR_HEIGHT = 88;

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

/** Presses the mouse on the center of item, and returns a function that moves it from there. */
export async function pressItem(page, item) {
  await item.hover();
  const box = await item.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.down();
  return (distanceX, distanceY) => page.mouse.move(x + distanceX, y + distanceY, { steps: 8 });
}

/** Like pressItem, but holds until the haptic tick of the lifted block. */
export async function liftBlock(page, block) {
  const getTickCount = () => page.evaluate(() => window.phone.adapters.haptics.tickCount);
  const tickCount = await getTickCount();
  const movePointer = await pressItem(page, block);
  await expect.poll(getTickCount).toBeGreaterThan(tickCount);
  return movePointer;
}

export async function listAcceptedBlocks(api) {
  const plans = await api.listRecords('/plans');
  return plans.filter(plan => plan.status === 'accepted').flatMap(plan => plan.blocks);
}

export async function fetchFeedText(api) {
  const { url } = await api.get('/feed');
  return (await fetch(url)).text();
}
