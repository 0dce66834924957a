import { buildTask, expect, getDate, getTimestamp, test } from './support/index.mjs';
import {
  acceptDraft,
  buildEvent,
  buildRankedTasks,
  fetchFeedText,
  generateDraft,
  getTimelineItem,
  launchPlanTab,
  listAcceptedBlocks,
} from './support/plan.mjs';

const TITLES = ['Send the invoice', 'Draft the newsletter', 'Sort the photos'];
const MEETING = buildEvent('Team check-in', '10:00', '11:00');

test.beforeEach(async ({ api }) => {
  await api.patch('/account', { workStart: '09:00', workEnd: '12:00' });
  await api.putRecords('/tasks', buildRankedTasks(TITLES));
});

test('acceptance 6: a draft works around the calendar and schedules nothing', async ({
  api,
  app,
  page,
}) => {
  await launchPlanTab(app, { events: [MEETING] });

  await generateDraft(page);

  await expect(getTimelineItem(page, TITLES[0], '9:00')).toBeVisible();
  await expect(getTimelineItem(page, MEETING.title, '10:00')).toBeVisible();
  await expect(getTimelineItem(page, TITLES[1], '11:00')).toBeVisible();
  await expect(page.getByRole('button', { name: "Didn't fit" })).toHaveAccessibleName(
    `Didn't fit: ${TITLES[2]}, Needs 1 h free`,
  );
  expect(await listAcceptedBlocks(api)).toEqual([]);
  expect(await fetchFeedText(api)).not.toContain('BEGIN:VEVENT');
});

test('acceptance 8: accepting a plan leaves the calendar unchanged', async ({
  api,
  app,
  fakes,
  page,
}) => {
  await launchPlanTab(app, { events: [MEETING] });

  await generateDraft(page);
  await acceptDraft(page);

  expect(await listAcceptedBlocks(api)).toHaveLength(2);
  expect(await fakes.calendarReader.getEvents()).toEqual([{ ...MEETING, isAllDay: false }]);
});

test('a tapped event is planned over', async ({ app, page }) => {
  await launchPlanTab(app, { events: [MEETING] });

  await getTimelineItem(page, MEETING.title).click();
  await generateDraft(page);

  await expect(getTimelineItem(page, TITLES[1], '10:00')).toBeVisible();
});

test("a draft uses the day's own hours and leaves the default alone", async ({
  api,
  app,
  page,
}) => {
  await launchPlanTab(app);
  await page.getByRole('button', { name: 'Working hours' }).click();
  await page.getByRole('radio', { name: '30 minutes' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await generateDraft(page);

  await expect(getTimelineItem(page, TITLES[0], '9:30')).toBeVisible();
  expect(await api.get('/account')).toMatchObject({ workStart: '09:00' });
});

test('an identical draft is not counted, and says so', async ({ app, page }) => {
  await launchPlanTab(app);
  await generateDraft(page);

  await page.getByRole('button', { name: 'Regenerate · 4 left' }).click();

  await expect(page.getByText("same plan as before, so it wasn't counted")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Regenerate · 4 left' })).toBeVisible();
});

test('a full day gives a draft that cannot be accepted', async ({ app, page }) => {
  await launchPlanTab(app, { events: [buildEvent('Workshop', '08:00', '13:00')] });

  await generateDraft(page);

  await expect(page.getByText("Nothing fits, so this draft wasn't counted")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Accept' })).toBeHidden();
});

test('Discard returns to the day without a plan', async ({ app, page }) => {
  await launchPlanTab(app);
  await generateDraft(page);

  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('button', { name: 'Generate plan · 4 left' })).toBeVisible();
  await expect(getTimelineItem(page, TITLES[0])).toBeHidden();
});

test('"Replan the rest" keeps started blocks and replaces after confirmation', async ({
  api,
  app,
  fakes,
  page,
}) => {
  await launchPlanTab(app, { dayOffset: 0 });
  await generateDraft(page);
  await acceptDraft(page);
  await api.putRecords('/tasks', [
    buildTask({ title: 'Call the bank', dueDate: getDate(0), durationMin: 60 }),
  ]);
  await fakes.clock.setNow(getTimestamp('09:20'));

  await page.getByRole('button', { name: 'Replan the rest' }).click();
  await page.getByRole('button', { name: 'Accept' }).click();
  await page.getByRole('button', { name: 'Replace plan' }).click();

  await expect
    .poll(async () => (await listAcceptedBlocks(api)).map(block => block.title))
    .toEqual([TITLES[0], 'Call the bank', TITLES[1]]);
});

test('generating at the quota opens the paywall and makes no draft', async ({
  addUsage,
  api,
  app,
  page,
}) => {
  await addUsage({ plan: 5 });
  await launchPlanTab(app);

  await page.getByRole('button', { name: 'Generate plan · 0 left' }).click();

  await expect(page.getByRole('dialog')).toBeVisible();
  expect(await api.listRecords('/plans')).toEqual([]);
});

test('generating offline explains itself, and Retry works once online', async ({
  app,
  fakes,
  page,
}) => {
  await launchPlanTab(app);
  await page.getByRole('button', { name: 'Generate plan' }).waitFor();
  await fakes.networkStatus.setOnline(false);
  await page.getByRole('button', { name: 'Generate plan' }).click();
  await expect(page.getByRole('alert')).toContainText('needs a connection');

  await fakes.networkStatus.setOnline(true);
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getTimelineItem(page, TITLES[0], '9:00')).toBeVisible();
});

test('the first Generate asks for the calendar and plans around it', async ({ app, page }) => {
  await launchPlanTab(app, { events: [MEETING], permissions: { calendar: 'undetermined' } });

  await generateDraft(page);

  await expect(getTimelineItem(page, TITLES[1], '11:00')).toBeVisible();
  await expect(page.getByText('Plans ignore your calendar.')).toBeHidden();
});

test('without the permission, a banner says that plans ignore the calendar', async ({
  app,
  page,
}) => {
  await launchPlanTab(app, { events: [MEETING], permissions: { calendar: 'denied' } });

  await generateDraft(page);

  await expect(page.getByText('Plans ignore your calendar.')).toBeVisible();
  await expect(getTimelineItem(page, TITLES[1], '10:00')).toBeVisible();
});

test('a failed calendar read stops Generate until the user goes on without it', async ({
  app,
  page,
}) => {
  await launchPlanTab(app, { isCalendarFailing: true });
  await page.getByRole('button', { name: 'Generate plan' }).click();
  await expect(page.getByText("Your calendar couldn't be read")).toBeVisible();

  await page.getByRole('button', { name: 'Plan without it' }).click();

  await expect(getTimelineItem(page, TITLES[0], '9:00')).toBeVisible();
});

test('the selected day is kept across a visit to another tab', async ({ app, page }) => {
  await launchPlanTab(app);
  await generateDraft(page);

  await page.getByRole('tab', { name: 'Tasks' }).click();
  await page.getByRole('tab', { name: 'Plan' }).click();

  await expect(getTimelineItem(page, TITLES[0], '9:00')).toBeInViewport();
});
