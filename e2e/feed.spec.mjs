import ICAL from 'ical.js';
import { buildTask, expect, getDate, test } from './support/index.mjs';

const LONG_TITLES = [
  'Write the report '.repeat(11) + 'today',
  'Überprüfung der Wärmedämmung '.repeat(6) + 'prüfen',
  'Позвонить сантехнику '.repeat(9) + 'завтра',
  '牛乳と卵を買う'.repeat(28),
  'اتصل بالسباك '.repeat(15) + 'غدا',
  'दूध खरीदें '.repeat(17) + 'कल',
  '👩‍👩‍👧‍👦🎉'.repeat(25),
  '\\,;'.repeat(66),
];

/** Generates tomorrow's draft for one task per title. */
async function generateDraft(account, titles) {
  await account.api.putRecords(
    '/tasks',
    titles.map(title => buildTask({ title })),
  );
  return account.api.post('/plans', {
    id: crypto.randomUUID(),
    date: getDate(1),
    windowStart: '09:00',
    windowEnd: '17:00',
    timezone: account.user.timezone,
    requestedAt: new Date().toISOString(),
    busyIntervals: [],
  });
}

async function createAcceptedPlan(account, titles) {
  const draft = await generateDraft(account, titles);
  return account.api.post(`/plans/${draft.id}/accept`, { replace: false });
}

/** Fetches the feed without a session, as a calendar app does, and parses it with ical.js. */
async function fetchCalendar(account) {
  const { url } = await account.api.get('/feed');
  const response = await fetch(url);
  expect(response.status).toBe(200);
  return ICAL.Component.fromString(await response.text());
}

function listEvents(calendar) {
  return calendar.getAllSubcomponents('vevent').map(component => {
    const { summary, startDate, endDate } = new ICAL.Event(component);
    return {
      title: summary,
      start: startDate.toJSDate().toISOString(),
      end: endDate.toJSDate().toISOString(),
    };
  });
}

function listBlocks(plan) {
  return plan.blocks.map(({ title, start, end }) => ({ title, start, end }));
}

test('a feed without accepted blocks is a calendar with no events', async ({ account }) => {
  await generateDraft(account, ['Buy milk']);

  const calendar = await fetchCalendar(account);

  expect(calendar.getFirstPropertyValue('version')).toBe('2.0');
  expect(calendar.getAllSubcomponents().map(({ name }) => name)).toEqual(['vtimezone']);
});

test('events have the exact times and titles of the blocks, in any script', async ({ account }) => {
  const plan = await createAcceptedPlan(account, LONG_TITLES);

  const events = listEvents(await fetchCalendar(account));

  expect(events).toHaveLength(LONG_TITLES.length);
  expect(events).toEqual(listBlocks(plan));
});

test('a title with iCalendar syntax stays one event with the whole title', async ({ account }) => {
  const title = 'Milk, eggs; "C:\\new"\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:Jam';
  await createAcceptedPlan(account, [title]);

  const events = listEvents(await fetchCalendar(account));

  expect(events.map(event => event.title)).toEqual([title]);
});
