import { buildTask, defineScene, expect, getDate, getTimestamp } from '../support/index.mjs';
import {
  acceptDraft,
  buildEvent,
  buildRankedTasks,
  dragAndHoldBlock,
  generateDraft,
  getTimelineItem,
  launchPlanTab,
} from '../support/plan.mjs';

const LONG_TITLE =
  'Write to the building manager about the radiator in the back bedroom, the loose rail on the stairs, and the light in the bicycle shed';

const EVENTS = [
  buildEvent('Team check-in', '10:00', '11:00', 0),
  buildEvent('Lunch', '12:30', '13:00', 0),
  {
    title: 'Recycling day',
    start: getTimestamp('00:00'),
    end: getTimestamp('00:00', 1),
    isAllDay: true,
  },
];

async function launchDay({ api, app, page }, options) {
  await api.patch('/account', { workStart: '09:00', workEnd: '13:00' });
  await api.putRecords('/tasks', [
    ...buildRankedTasks(['Send the invoice', 'Draft the newsletter', 'Sort the photos']),
    buildTask({
      title: 'Stretch',
      dueDate: getDate(0),
      dueTime: '12:00',
      durationMin: 5,
      reminder: 'alarm',
    }),
    buildTask({ title: LONG_TITLE, durationMin: 20 }),
    buildTask({ title: 'Pick up the prescription', dueDate: getDate(0), dueTime: '16:00' }),
  ]);
  await launchPlanTab(app, { dayOffset: 0, events: EVENTS, ...options });
  await expect(page.getByRole('button', { name: 'Working hours' })).toBeVisible();
}

async function launchDraft(fixtures, options) {
  await launchDay(fixtures, options);
  await generateDraft(fixtures.page);
}

async function launchAcceptedPlan(fixtures) {
  await launchDraft(fixtures);
  await acceptDraft(fixtures.page);
  await fixtures.fakes.clock.setNow(getTimestamp('09:43'));
}

async function dragNewsletterBlock(page, hourCount) {
  await dragAndHoldBlock(page, getTimelineItem(page, 'Draft the newsletter'), hourCount);
}

async function openSheet(page, buttonName) {
  await page.getByRole('button', { name: buttonName }).first().click();
  await expect(page.getByRole('dialog').first()).toBeVisible();
}

defineScene('unplanned', fixtures => launchDay(fixtures));

defineScene('draft', fixtures => launchDraft(fixtures));

defineScene('accepted', launchAcceptedPlan);

defineScene('dragging', async fixtures => {
  await launchAcceptedPlan(fixtures);
  await dragNewsletterBlock(fixtures.page, -0.25);
});

defineScene('overlap', async fixtures => {
  await launchAcceptedPlan(fixtures);
  await dragNewsletterBlock(fixtures.page, -0.5);
  await fixtures.page.mouse.up();
  await expect(fixtures.page.getByText('Moved to')).toBeVisible();
});

defineScene('block-actions', async fixtures => {
  await launchAcceptedPlan(fixtures);
  await openSheet(fixtures.page, 'Draft the newsletter');
});

defineScene('did-not-fit', async fixtures => {
  await launchDraft(fixtures);
  await openSheet(fixtures.page, "Didn't fit");
});

defineScene('month', async fixtures => {
  await launchAcceptedPlan(fixtures);
  await openSheet(fixtures.page, 'Pick a day');
});

defineScene('replace', async fixtures => {
  await launchAcceptedPlan(fixtures);
  await fixtures.page.getByRole('button', { name: 'Replan the rest' }).click();
  await openSheet(fixtures.page, 'Accept');
});

defineScene('full-day', fixtures =>
  launchDraft(fixtures, { events: [buildEvent('Workshop', '07:00', '17:00', 0)] }),
);

defineScene('no-tasks-no-permission', async ({ app, page }) => {
  await launchPlanTab(app, { permissions: { calendar: 'denied' } });
  await expect(page.getByText('No tasks to plan')).toBeVisible();
});

defineScene('past-day', fixtures => launchDay(fixtures, { dayOffset: -1 }));

defineScene('calendar-failed', async fixtures => {
  await launchDay(fixtures, { isCalendarFailing: true });
  await fixtures.page.getByRole('button', { name: 'Generate plan' }).click();
  await expect(fixtures.page.getByRole('button', { name: 'Plan without it' })).toBeVisible();
});

defineScene('offline-evening', async fixtures => {
  await launchDay(fixtures, { now: getTimestamp('19:10') });
  await fixtures.fakes.networkStatus.setOnline(false);
  await expect(fixtures.page.getByText('Offline.').last()).toBeVisible();
});

defineScene('feed', async ({ app, page }) => {
  await app.launch({ initialUrl: 'voicedo://settings' });
  await page.getByRole('button', { name: 'Calendar feed' }).click();
  await expect(page.getByRole('button', { name: 'Copy link' })).toBeEnabled();
});
