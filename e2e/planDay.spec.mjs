/** What the Plan tab shows for a day, apart from generating and editing its plan. */
import { buildTask, expect, getDate, getTimestamp, test } from './support/index.mjs';
import {
  acceptDraft,
  buildRankedTasks,
  generateDraft,
  getTimelineItem,
  launchPlanTab,
  listAcceptedBlocks,
  swipeItem,
} from './support/plan.mjs';

const buildNumberedTasks = count =>
  Array.from({ length: count }, (_, index) => buildTask({ title: `Task ${index}` }));

test('the first load shows a skeleton rather than an empty day', async ({ app, page }) => {
  await page.route('**/api/plans*', () => {});

  await launchPlanTab(app);

  await expect(page.getByLabel('Loading plans')).toBeVisible();
  await expect(page.getByText('No tasks to plan')).toBeHidden();
});

test('a first load without a network says when the plans will appear', async ({ app, page }) => {
  await page.route('**/api/plans*', route => route.abort());

  await launchPlanTab(app, { isOnline: false });

  await expect(page.getByText("Your plans aren't on this phone yet.")).toBeVisible();
});

test('the day on which DST ends keeps events in the two 1 AM hours apart', async ({
  app,
  page,
}) => {
  const events = [
    { title: 'Before', start: '2026-11-01T01:00:00-04:00', end: '2026-11-01T01:30:00-04:00' },
    { title: 'After', start: '2026-11-01T01:00:00-05:00', end: '2026-11-01T01:30:00-05:00' },
  ];

  await app.launch({ initialUrl: 'voicedo://plan?date=2026-11-01', events });

  const firstBox = await getTimelineItem(page, 'Before', '1:00').boundingBox();
  const secondBox = await getTimelineItem(page, 'After', '1:00').boundingBox();
  expect(secondBox.y).toBeGreaterThan(firstBox.y + firstBox.height);
  await expect(page.getByText(/^1\sAM$/)).toHaveCount(2);
});

test('a block whose sheet is open at midnight moves within its own day', async ({
  api,
  app,
  fakes,
  page,
}) => {
  await api.putRecords('/tasks', buildRankedTasks(['Send the invoice']));
  await app.launch({ initialUrl: 'voicedo://plan' });
  await generateDraft(page);
  await acceptDraft(page);
  await getTimelineItem(page, 'Send the invoice').click();
  await page.getByRole('button', { name: 'Move', exact: true }).click();

  await fakes.clock.setNow(getTimestamp('00:01', 1));
  await page.getByRole('radio', { name: '30 minutes' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect
    .poll(() => listAcceptedBlocks(api))
    .toMatchObject([{ start: getTimestamp('09:30') }]);
});

test('a long draft has its blocks below the fold too', async ({ api, app, page }) => {
  await api.putRecords('/tasks', buildNumberedTasks(16));
  await launchPlanTab(app);

  await generateDraft(page);

  await expect(getTimelineItem(page, 'Task \\d+')).toHaveCount(16);
});

test('"Show more" extends a long "Didn\'t fit" list', async ({ api, app, page }) => {
  await api.patch('/account', { workStart: '09:00', workEnd: '09:30' });
  await api.putRecords('/tasks', buildNumberedTasks(21));
  await launchPlanTab(app);
  await generateDraft(page);
  await page.getByRole('button', { name: "Didn't fit" }).click();

  await page.getByRole('button', { name: 'Show more' }).click();

  await expect(page.getByRole('button', { name: /^Task \d+, Needs/ })).toHaveCount(20);
  await expect(page.getByRole('button', { name: 'Show more' })).toBeHidden();
});

test('the month picker selects a day', async ({ app, page }) => {
  await launchPlanTab(app, { dayOffset: 0 });
  await page.getByRole('button', { name: 'Pick a day' }).click();

  await page.getByRole('button', { name: 'Previous month' }).click();
  await page
    .getByRole('button', { name: /^\w+, \w+ 15$/ })
    .last()
    .click();

  await expect(page.getByText('This day has passed')).toBeVisible();
});

test('a swipe on the week strip selects the same weekday of the next week', async ({
  api,
  app,
  page,
}) => {
  await api.putRecords('/tasks', [buildTask({ title: 'Vote', dueDate: getDate(7) })]);
  await launchPlanTab(app, { dayOffset: 0 });

  await swipeItem(page, page.getByRole('button', { name: ', today' }), -70, 0);

  await expect(page.getByText('1 task to fit in')).toBeVisible();
});

test('a link with an invalid date opens today', async ({ app, page }) => {
  await app.launch({ initialUrl: 'voicedo://plan?date=0001-01-01' });

  await expect(page.getByRole('button', { name: ', today' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
});
