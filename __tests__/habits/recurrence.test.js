import { createFormatters } from '../../src/domain/formatters';
import { formatSchedule } from '../../src/domain/habitSchedule';
import { getNextOccurrence, groupHabits, listOccurrences } from '../../src/domain/recurrence';
import { buildHabit } from '../support/builders';

const buildMonthlyHabit = monthDay => buildHabit({ frequency: 'monthly', monthDay });
const buildWeeklyHabit = weekdays => buildHabit({ frequency: 'weekly', weekdays });

describe('listOccurrences', () => {
  test('includes both ends, and each day across a DST change once', () => {
    expect(listOccurrences(buildHabit(), '2027-03-13', '2027-03-15')).toEqual([
      '2027-03-13',
      '2027-03-14',
      '2027-03-15',
    ]);
  });

  test('omits dates before the start date of the habit', () => {
    expect(listOccurrences(buildHabit(), '2026-12-01', '2027-01-01')).toEqual(['2027-01-01']);
  });

  test('reads weekdays as ISO numbers', () => {
    expect(listOccurrences(buildWeeklyHabit([7, 1]), '2027-01-04', '2027-01-10')).toEqual([
      '2027-01-04',
      '2027-01-10',
    ]);
  });

  test.each([
    [29, '2027-02', '2027-02-28'],
    [30, '2027-02', '2027-02-28'],
    [31, '2027-02', '2027-02-28'],
    [31, '2028-02', '2028-02-29'],
    [28, '2028-02', '2028-02-28'],
  ])('puts day %i of %s on %s', (monthDay, month, expectedDate) => {
    const dates = listOccurrences(buildMonthlyHabit(monthDay), '2027-01-01', '2028-12-31');

    expect(dates.filter(date => date.startsWith(month))).toEqual([expectedDate]);
  });
});

test('the next occurrence of a habit that starts in the future is its first one', () => {
  expect(getNextOccurrence(buildHabit({ startDate: '2027-06-01' }), '2027-01-10')).toBe(
    '2027-06-01',
  );
});

test('groupHabits keeps the order of today and sorts the rest by next occurrence', () => {
  const [monthly, sunday, monday, daily] = [
    buildMonthlyHabit(9),
    buildWeeklyHabit([7]),
    buildWeeklyHabit([1]),
    buildHabit(),
  ];

  expect(groupHabits([monthly, sunday, monday, daily], '2027-01-10')).toEqual({
    today: [sunday, daily],
    later: [monday, monthly],
  });
});

test.each([
  ['Every day', buildHabit()],
  ['Every day · 18:00', buildHabit({ time: '18:00' })],
  ['Every Tue', buildWeeklyHabit([2, 2])],
  ['Tue, Thu, Sat', buildWeeklyHabit([6, 2, 4])],
  ['Weekdays', buildWeeklyHabit([1, 2, 3, 4, 5])],
  ['Weekends', buildWeeklyHabit([6, 7])],
  ['Every day', buildWeeklyHabit([1, 2, 3, 4, 5, 6, 7])],
  ['Monthly on the 11th', buildMonthlyHabit(11)],
  ['Monthly on the 22nd', buildMonthlyHabit(22)],
])('formatSchedule returns "%s"', (expectedText, habit) => {
  expect(formatSchedule(habit, createFormatters('en-US', true))).toBe(expectedText);
});
