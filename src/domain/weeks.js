import { addDays, getWeekStart } from './dates';

export const DAYS_PER_WEEK = 7;

/** Returns the dates from Monday to Sunday of the week that contains date. */
export function listWeekDates(date) {
  const monday = getWeekStart(date);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(monday, index));
}
