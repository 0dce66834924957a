import { DAY_MS, countDaysBetween, toUtcMidnight } from './dates';

/** The longest gap between two occurrences: one month. */
const MAX_INTERVAL_DAYS = 31;

const padNumber = value => (value < 10 ? `0${value}` : value);

/** Returns the YYYY-MM-DD date of day. toISOString is too slow for years of occurrences. */
function formatDay(day) {
  return `${day.getUTCFullYear()}-${padNumber(day.getUTCMonth() + 1)}-${padNumber(
    day.getUTCDate(),
  )}`;
}

const createScheduleError = habit =>
  new Error(`habit (${habit.id}) has no occurrence within ${MAX_INTERVAL_DAYS} days`);

function getFirstInstant(habit, date) {
  return toUtcMidnight(date > habit.startDate ? date : habit.startDate);
}

/** @param {Date} day Midnight UTC of a calendar date. */
function isScheduledDay({ frequency, weekdays, monthDay }, day) {
  if (frequency === 'weekly') {
    return weekdays.includes(day.getUTCDay() || 7);
  }
  if (frequency === 'monthly') {
    const lastDay = new Date(Date.UTC(day.getUTCFullYear(), day.getUTCMonth() + 1, 0));
    return day.getUTCDate() === Math.min(monthDay, lastDay.getUTCDate());
  }
  return true;
}

/**
 * Returns the dates on which habit occurs, from startDate through endDate, in ascending order.
 * A monthDay that a month lacks falls on that month's last day.
 */
export function listOccurrences(habit, startDate, endDate) {
  const firstInstant = getFirstInstant(habit, startDate);
  const lastInstant = toUtcMidnight(endDate);
  const dates = [];
  for (let instant = firstInstant; instant <= lastInstant; instant += DAY_MS) {
    const day = new Date(instant);
    if (isScheduledDay(habit, day)) {
      dates.push(formatDay(day));
    }
  }
  return dates;
}

export function isOccurrence(habit, date) {
  return listOccurrences(habit, date, date).length > 0;
}

/** Returns the first occurrence of habit on or after date. */
export function getNextOccurrence(habit, date) {
  const day = new Date(getFirstInstant(habit, date));
  for (let dayCount = 0; dayCount <= MAX_INTERVAL_DAYS; dayCount += 1) {
    if (isScheduledDay(habit, day)) {
      return formatDay(day);
    }
    day.setUTCDate(day.getUTCDate() + 1);
  }
  throw createScheduleError(habit);
}

/** Returns the scheduled date nearest to date, the earlier one of a tie, whatever the startDate. */
export function getNearestScheduledDate(habit, date) {
  const instant = toUtcMidnight(date);
  for (let dayCount = 0; dayCount <= MAX_INTERVAL_DAYS; dayCount += 1) {
    for (const direction of [-1, 1]) {
      const day = new Date(instant + direction * dayCount * DAY_MS);
      if (isScheduledDay(habit, day)) {
        return formatDay(day);
      }
    }
  }
  throw createScheduleError(habit);
}

/** Returns `{ today, later }`: the habits that occur today, and the others by next occurrence. */
export function groupHabits(habits, today) {
  const entries = habits
    .map(habit => ({ habit, dayCount: countDaysBetween(today, getNextOccurrence(habit, today)) }))
    .sort((first, second) => first.dayCount - second.dayCount);
  return {
    today: entries.filter(({ dayCount }) => dayCount === 0).map(({ habit }) => habit),
    later: entries.filter(({ dayCount }) => dayCount > 0).map(({ habit }) => habit),
  };
}
