import { addDays } from './dates';
import { getNearestScheduledDate, getNextOccurrence, listOccurrences } from './recurrence';

/**
 * Returns `{ date, isDone }` for each occurrence through today, beginning no later than the first
 * checked one. A check counts for the nearest occurrence, so one can be done early or late, and
 * moving a habit by a few days keeps its streak. Today's needs its own check, like its checkbox.
 */
function listResults(habit, checkedDates, today) {
  const pastChecks = checkedDates.filter(date => date <= today);
  const firstDoneDate = pastChecks[0] && getNearestScheduledDate(habit, pastChecks[0]);
  const startDate = firstDoneDate < habit.startDate ? firstDoneDate : habit.startDate;
  const dates = listOccurrences({ ...habit, startDate }, startDate, today);
  // Most checks lie on an occurrence, and the lookup spares years of them the date arithmetic.
  const dateSet = new Set(dates);
  const doneDates = new Set(
    pastChecks.map(date => (dateSet.has(date) ? date : getNearestScheduledDate(habit, date))),
  );
  return dates.map(date => ({
    date,
    isDone: date === today ? pastChecks.includes(today) : doneDates.has(date),
  }));
}

/**
 * Returns the past results, the streaks and the next unchecked occurrence of habit.
 * An unchecked occurrence on today does not end the streak.
 * @param {string[]} checkedDates In ascending order.
 */
export function computeHabitHistory(habit, checkedDates, today) {
  const results = listResults(habit, checkedDates, today);
  let streak = 0;
  let bestStreak = 0;
  for (const { date, isDone } of results) {
    if (isDone) {
      streak += 1;
      bestStreak = Math.max(bestStreak, streak);
    } else if (date !== today) {
      streak = 0;
    }
  }
  const isCheckedToday = checkedDates.includes(today);
  const nextDate = getNextOccurrence(habit, isCheckedToday ? addDays(today, 1) : today);
  return { results, streak, bestStreak, isCheckedToday, nextDate };
}
