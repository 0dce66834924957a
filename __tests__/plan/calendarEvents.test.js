import { listBusyIntervals, listDayEvents } from '../../src/domain/calendarEvents';
import { buildEvent, buildInterval, buildTaskBlock, getTimestamp } from './builders';

const WINDOW = buildInterval('09:00', '17:00');

const listTitles = (events, blocks = []) =>
  listDayEvents(events, blocks, []).map(({ title }) => title);

const listBusyTimes = (events, excludedKeys = []) =>
  listBusyIntervals(listDayEvents(events, [], excludedKeys), WINDOW);

test('an all-day event leaves the window free', () => {
  const birthday = { ...buildEvent('Birthday', '00:00', '23:59'), isAllDay: true };

  expect(listBusyTimes([birthday])).toEqual([]);
});

test('overlapping and adjacent events are merged', () => {
  const events = [
    buildEvent('Review', '10:30', '10:45'),
    buildEvent('Lunch', '11:00', '12:00'),
    buildEvent('Call', '10:00', '11:00'),
  ];

  expect(listBusyTimes(events)).toEqual([buildInterval('10:00', '12:00')]);
});

test('a multi-day event is clipped to the window', () => {
  const trip = {
    ...buildEvent('Trip', '00:00', '11:00'),
    start: getTimestamp('18:00', '2027-01-08'),
  };

  expect(listBusyTimes([trip])).toEqual([buildInterval('09:00', '11:00')]);
});

test('events outside the window or without a duration block nothing', () => {
  const events = [buildEvent('Gym', '08:00', '09:00'), buildEvent('Deadline', '12:00', '12:00')];

  expect(listBusyTimes(events)).toEqual([]);
});

test('an excluded event blocks nothing', () => {
  const events = [buildEvent('Optional talk', '10:00', '11:00')];
  const [{ key }] = listDayEvents(events, [], []);

  expect(listBusyTimes(events, [key])).toEqual([]);
});

test('an event with the title and times of an accepted block is ignored', () => {
  const block = buildTaskBlock('Write', '09:00', '10:00');
  const events = [buildEvent('Write', '09:00', '10:00'), buildEvent('Call', '09:00', '10:00')];

  expect(listTitles(events, [block])).toEqual(['Call']);
});

test("an event with a block's title at another time is kept", () => {
  const block = buildTaskBlock('Write', '09:00', '10:00');

  expect(listTitles([buildEvent('Write', '14:00', '15:00')], [block])).toEqual(['Write']);
});

test.each(['Old title', 'New title'])('the feed event "%s" of a renamed task is ignored', title => {
  const block = { ...buildTaskBlock('New title', '09:00', '10:00'), title: 'Old title' };

  expect(listTitles([buildEvent(title, '09:00', '10:00')], [block])).toEqual([]);
});

test('an event that is in two calendars appears once', () => {
  const event = buildEvent('Call', '09:00', '10:00');

  expect(listTitles([event, { ...event }])).toEqual(['Call']);
});

test('an event without a title is shown as Busy', () => {
  expect(listTitles([buildEvent('', '09:00', '10:00')])).toEqual(['Busy']);
});
