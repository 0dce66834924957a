import { addDays } from './dates';
import { getNextOccurrence, listOccurrences } from './recurrence';

/**
 * Returns `{ date, isDone }` for each occurrence through today, beginning no later than the first
 * check. A check counts for the latest occurrence on or before its date, so an occurrence can be
 * done late, and moving a habit to another day keeps its streak.
 */
function listResults(habit, checkedDates, today) {
  const startDate = checkedDates[0] < habit.startDate ? checkedDates[0] : habit.startDate;
  const dates = listOccurrences({ ...habit, startDate }, startDate, today);
  const tomorrow = addDays(today, 1);
  let checkIndex = 0;
  return dates.map((date, index) => {
    while (checkedDates[checkIndex] < date) {
      checkIndex += 1;
    }
    return { date, isDone: checkedDates[checkIndex] < (dates[index + 1] ?? tomorrow) };
  });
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
