import { computeHabitHistory } from '../../src/domain/habitHistory';
import { buildHabit } from '../support/builders';

/** A Sunday. */
const TODAY = '2027-01-10';

function computeHistory(checkedDays, habitFields) {
  const checkedDates = checkedDays.map(day => `2027-01-${String(day).padStart(2, '0')}`);
  return computeHabitHistory(buildHabit(habitFields), checkedDates, TODAY);
}

test('an unchecked occurrence today keeps the streak and is next', () => {
  expect(computeHistory([8, 9])).toMatchObject({ streak: 2, nextDate: TODAY });
});

test('a check today extends the streak and moves the next occurrence', () => {
  expect(computeHistory([8, 9, 10])).toMatchObject({ streak: 3, nextDate: '2027-01-11' });
});

test('a missed occurrence ends the streak and leaves the best one', () => {
  expect(computeHistory([2, 3, 4, 8])).toMatchObject({ streak: 0, bestStreak: 3 });
});

test('days without an occurrence do not end the streak', () => {
  expect(computeHistory([1, 4, 8], { frequency: 'weekly', weekdays: [1, 5] }).streak).toBe(3);
});

test('late checks count once, for the nearest occurrence', () => {
  expect(computeHistory([5, 6], { frequency: 'weekly', weekdays: [1, 5] }).results).toEqual([
    { date: '2027-01-01', isDone: false },
    { date: '2027-01-04', isDone: true },
    { date: '2027-01-08', isDone: false },
  ]);
});

test('an early check counts for the occurrence after it', () => {
  const fields = { frequency: 'monthly', monthDay: 8 };

  expect(computeHistory([6], fields).results).toEqual([{ date: '2027-01-08', isDone: true }]);
});

test('an early check leaves the occurrence of today open', () => {
  const fields = { frequency: 'monthly', monthDay: 10 };

  expect(computeHistory([9], fields).results).toEqual([{ date: TODAY, isDone: false }]);
});

test.each([
  ['Saturday to Friday', [2, 9], { weekdays: [5], startDate: '2027-01-02' }],
  ['Friday to Saturday', [1, 8], { weekdays: [6], startDate: '2027-01-01' }],
])('moving a weekly habit from %s keeps its streak', (_, checkedDays, fields) => {
  expect(computeHistory(checkedDays, { frequency: 'weekly', ...fields }).streak).toBe(2);
});

test('checks before the start date count', () => {
  expect(computeHistory([8, 9], { startDate: TODAY }).streak).toBe(2);
});

test('a check from a time zone that is already in tomorrow does not count for today', () => {
  expect(computeHistory([11])).toMatchObject({ streak: 0, isCheckedToday: false });
});

test('a habit on day 31 that is checked on February 28 is next on March 31, then April 30', () => {
  const habit = buildHabit({ frequency: 'monthly', monthDay: 31 });
  const checkedDates = ['2027-02-28', '2027-03-31'];

  const nextDates = checkedDates.map(
    (today, index) => computeHabitHistory(habit, checkedDates.slice(0, index + 1), today).nextDate,
  );

  expect(nextDates).toEqual(['2027-03-31', '2027-04-30']);
});
