import { addDays, fromMinuteOfDay, toMinuteOfDay } from './dates';

const DEFAULT_TIME = '09:00';
const LAST_TIME_OF_DAY = '23:59';

/** Returns 09:00, or the next full hour if 09:00 on date has already passed. */
export function getDefaultTime(date, localNow) {
  if (date !== localNow.date || localNow.time < DEFAULT_TIME) {
    return DEFAULT_TIME;
  }
  const nextHour = Math.floor(toMinuteOfDay(localNow.time) / 60) + 1;
  return nextHour < 24 ? fromMinuteOfDay(nextHour * 60) : LAST_TIME_OF_DAY;
}

function getNextDate(time, localNow) {
  return time > localNow.time ? localNow.date : addDays(localNow.date, 1);
}

/**
 * Returns changes, extended so that a time has a date and a reminder has both.
 * Clearing the date or time clears what depends on it.
 */
export function completeScheduleChanges(task, changes, localNow) {
  if (changes.dueDate === null) {
    return { ...changes, dueTime: null, reminder: 'none' };
  }
  if (changes.dueTime === null) {
    return { ...changes, reminder: 'none' };
  }
  const { dueDate, dueTime, reminder } = { ...task, ...changes };
  if (reminder === 'none' && dueTime === null) {
    return changes;
  }
  const time = dueTime ?? getDefaultTime(dueDate, localNow);
  return { ...changes, dueTime: time, dueDate: dueDate ?? getNextDate(time, localNow) };
}
