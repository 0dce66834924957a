import {
  buildFormValues,
  buildFormValuesFromTask,
  completeReminderChanges,
  toHabitFields,
} from '../../src/domain/habitForm';
import { parseRecurrencePhrase } from '../../src/domain/recurrencePhrase';
import { buildTask } from '../support/builders';

const TODAY = '2027-01-10';

describe('parseRecurrencePhrase', () => {
  test.each([
    ['Take out the trash every Tuesday', 'Take out the trash', [2]],
    ['EVERY TUESDAY, take out the trash', 'Take out the trash', [2]],
    ['Swim each Mon, Wed and Fri at the lido', 'Swim at the lido', [1, 3, 5]],
    ['Call Zoë every Sunday evening', 'Call Zoë', [7]],
    ['Yoga on Tuesdays and Thursdays', 'Yoga', [2, 4]],
    ['Pack lunch every weekday', 'Pack lunch', [1, 2, 3, 4, 5]],
    ['🚴 on weekends', '🚴', [6, 7]],
    ['Open the shop every Friday to Monday', 'Open the shop', [1, 5, 6, 7]],
    ['Run every day except Sunday', 'Run', [1, 2, 3, 4, 5, 6]],
    ['Review goals every week on Friday', 'Review goals', [5]],
    ['Every Tuesday', 'Every Tuesday', [2]],
  ])('reads the weekdays of "%s"', (text, title, weekdays) => {
    expect(parseRecurrencePhrase(text)).toEqual({ title, frequency: 'weekly', weekdays });
  });

  test.each([
    ['Pay rent on the 1st of every month', 1],
    ['Pay rent on the first of each month', 1],
    ['Pay rent every month on the 15th', 15],
    ['Pay rent on the last day of the month', 31],
  ])('reads the day of the month of "%s"', (text, monthDay) => {
    expect(parseRecurrencePhrase(text)).toEqual({
      title: 'Pay rent',
      frequency: 'monthly',
      monthDay,
    });
  });

  test.each([
    ['Stretch every morning', 'daily'],
    ['Stretch every single day', 'daily'],
    ['Stretch nightly', 'daily'],
    ['Stretch every week', 'weekly'],
    ['Stretch every month', 'monthly'],
    ['Stretch monthly', 'monthly'],
  ])('reads the frequency of "%s"', (text, frequency) => {
    expect(parseRecurrencePhrase(text)).toEqual({ title: 'Stretch', frequency });
  });

  test.each([
    'Buy milk',
    'Send the weekly report',
    'Book the holidays',
    'Watch every sunset',
    "Read every Monday's minutes",
    'Bins every other Tuesday',
    'Bins on alternate Tuesdays',
    'Water the fern every 3 days',
  ])('finds no supported phrase in "%s"', text => {
    expect(parseRecurrencePhrase(text)).toBeNull();
  });
});

test('a task gives its time and reminder, and its due date completes the recurrence', () => {
  const task = buildTask({
    title: 'Pay rent every month',
    dueDate: '2027-01-28',
    dueTime: '18:00',
    reminder: 'alarm',
  });

  expect(toHabitFields(buildFormValuesFromTask(task, TODAY))).toEqual({
    title: 'Pay rent',
    frequency: 'monthly',
    weekdays: null,
    monthDay: 28,
    time: '18:00',
    reminder: 'alarm',
  });
});

test('a new weekly habit defaults to the weekday of today', () => {
  const values = { ...buildFormValues({}, TODAY), title: '  Long\n walk ', frequency: 'weekly' };

  expect(toHabitFields(values)).toMatchObject({
    title: 'Long walk',
    weekdays: [7],
    monthDay: null,
  });
});

describe('completeReminderChanges', () => {
  test('gives a reminder without a time the default time', () => {
    expect(
      completeReminderChanges({ time: null, reminder: 'none' }, { reminder: 'alarm' }),
    ).toEqual({ time: '09:00', reminder: 'alarm' });
  });

  test('keeps a chosen time', () => {
    expect(
      completeReminderChanges({ time: '06:30', reminder: 'none' }, { reminder: 'alarm' }),
    ).toEqual({ reminder: 'alarm' });
  });

  test('removes the reminder with the time', () => {
    expect(completeReminderChanges({ time: '06:30', reminder: 'alarm' }, { time: null })).toEqual({
      time: null,
      reminder: 'none',
    });
  });
});
