import { DAYS_PER_WEEK, listWeekDates } from './weeks';

export const DEFAULT_HABIT_TIME = '09:00';

/** The lowest monthDay that some month lacks. */
export const FIRST_CLAMPED_MONTH_DAY = 29;
export const LAST_MONTH_DAY = 31;

export const WORK_WEEKDAYS = [1, 2, 3, 4, 5];
export const WEEKEND_WEEKDAYS = [6, 7];

/** A date for each ISO weekday, Monday first, from which to format the weekday's name. */
export const WEEKDAY_DATES = listWeekDates('2024-01-01');

const WEEKDAY_SET_NAMES = { [WORK_WEEKDAYS]: 'Weekdays', [WEEKEND_WEEKDAYS]: 'Weekends' };
const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd', 21: 'st', 22: 'nd', 23: 'rd', 31: 'st' };

/** Returns weekdays in ascending order, without duplicates. */
export function normalizeWeekdays(weekdays) {
  return [...new Set(weekdays)].sort();
}

function formatWeekdays(weekdays, { formatShortWeekday }) {
  if (weekdays.length === DAYS_PER_WEEK) {
    return 'Every day';
  }
  const names = weekdays.map(weekday => formatShortWeekday(WEEKDAY_DATES[weekday - 1]));
  return WEEKDAY_SET_NAMES[weekdays] ?? (names.length > 1 ? names.join(', ') : `Every ${names[0]}`);
}

function formatRecurrence({ frequency, weekdays, monthDay }, formatters) {
  if (frequency === 'weekly') {
    return formatWeekdays(normalizeWeekdays(weekdays), formatters);
  }
  if (frequency === 'monthly') {
    return `Monthly on the ${monthDay}${ORDINAL_SUFFIXES[monthDay] ?? 'th'}`;
  }
  return 'Every day';
}

/** "Every day", "Tue, Thu, Sat · 6:00 PM" or "Monthly on the 31st · 9:00 AM". */
export function formatSchedule(habit, formatters) {
  const recurrence = formatRecurrence(habit, formatters);
  return habit.time ? `${recurrence} · ${formatters.formatTime(habit.time)}` : recurrence;
}
