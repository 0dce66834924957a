import { addDays, countDaysBetween, getWeekStart } from './dates';

export const DAYS_PER_WEEK = 7;

function listSevenDates(firstDate) {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(firstDate, index));
}

/** Returns the dates from Monday to Sunday of the week that contains date. */
export function listWeekDates(date) {
  return listSevenDates(getWeekStart(date));
}

/** Returns the seven dates that contain date, paged from yesterday so that tomorrow is beside today. */
export function listStripDates(date, today) {
  const yesterday = addDays(today, -1);
  const pageIndex = Math.floor(countDaysBetween(yesterday, date) / DAYS_PER_WEEK);
  return listSevenDates(addDays(yesterday, pageIndex * DAYS_PER_WEEK));
}
