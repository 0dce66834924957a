import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';
import { createCalendarReader } from '../../src/native/calendarReader';
import { addDays, toInstant } from '../../src/domain/dates';

jest.mock('react-native-calendar-events', () => ({ fetchAllEvents: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

/** Returns a function that lists one local day from a calendar that holds storedEvents. */
function createDayReader({ platform, timezone, storedEvents }) {
  jest.replaceProperty(Platform, 'OS', platform);
  CalendarEvents.fetchAllEvents.mockImplementation(async (start, end) =>
    storedEvents.filter(event => event.startDate < end && event.endDate > start),
  );
  const reader = createCalendarReader({ getTimezone: () => timezone });
  const getMidnight = date => new Date(toInstant(date, '00:00', timezone)).toISOString();
  return date =>
    reader.listEvents({ start: getMidnight(date), end: getMidnight(addDays(date, 1)) });
}

const buildAllDayEvent = (startDate, endDate) => ({
  title: 'Birthday',
  startDate,
  endDate,
  allDay: true,
});

describe.each([
  ['android', buildAllDayEvent('2027-01-15T00:00:00.000Z', '2027-01-16T00:00:00.000Z')],
  ['ios', buildAllDayEvent('2027-01-14T15:00:00Z', '2027-01-15T14:59:59Z')],
])('in Tokyo on %s', (platform, birthday) => {
  const run = {
    title: 'Run',
    startDate: '2027-01-14T22:00:00Z',
    endDate: '2027-01-14T23:00:00Z',
    allDay: false,
  };
  const calendar = { platform, timezone: 'Asia/Tokyo', storedEvents: [birthday, run] };

  test('an all-day event and one at 07:00 are both on their date', async () => {
    expect(await createDayReader(calendar)('2027-01-15')).toEqual([
      {
        title: 'Birthday',
        start: '2027-01-14T15:00:00.000Z',
        end: '2027-01-15T15:00:00.000Z',
        isAllDay: true,
      },
      {
        title: 'Run',
        start: '2027-01-14T22:00:00.000Z',
        end: '2027-01-14T23:00:00.000Z',
        isAllDay: false,
      },
    ]);
  });

  test.each(['2027-01-14', '2027-01-16'])('neither is on %s', async date => {
    expect(await createDayReader(calendar)(date)).toEqual([]);
  });
});

test('a two-day Android event west of UTC runs between local midnights, across DST', async () => {
  const listDay = createDayReader({
    platform: 'android',
    timezone: 'America/New_York',
    storedEvents: [buildAllDayEvent('2027-03-13T00:00:00.000Z', '2027-03-15T00:00:00.000Z')],
  });

  expect(await listDay('2027-03-14')).toMatchObject([
    { start: '2027-03-13T05:00:00.000Z', end: '2027-03-15T04:00:00.000Z' },
  ]);
});

test('a failed read is an error, never an empty calendar', async () => {
  const listDay = createDayReader({ platform: 'ios', timezone: 'UTC', storedEvents: [] });
  CalendarEvents.fetchAllEvents.mockRejectedValue(new Error('unauthorized to access calendar'));

  await expect(listDay('2027-01-15')).rejects.toThrow('unauthorized');
});
