import { getTimestamp } from './dates.mjs';

const DAY_COUNT = 14;
const DAILY_EVENTS = [
  [
    ['Team meeting', '10:00', '11:00'],
    ['Lunch', '12:30', '13:15'],
  ],
  [['Project review', '14:00', '15:00']],
  [
    ['Dentist', '09:00', '09:45'],
    ['Lunch', '12:30', '13:15'],
  ],
];

/** Returns two weeks of events from today, for FakeCalendar. */
export function createSampleEvents() {
  return Array.from({ length: DAY_COUNT }, (_, dayOffset) =>
    DAILY_EVENTS[dayOffset % DAILY_EVENTS.length].map(([title, start, end]) => ({
      title,
      start: getTimestamp(start, dayOffset),
      end: getTimestamp(end, dayOffset),
    })),
  ).flat();
}
