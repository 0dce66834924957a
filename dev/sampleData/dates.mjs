import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

let today = new Date();

/** Sets the YYYY-MM-DD date that dayOffset counts from. The default is the real date at load. */
export function setToday(date) {
  today = parseISO(date);
}

/** Returns the local date dayOffset days from today, as YYYY-MM-DD. */
export function getDate(dayOffset = 0) {
  return format(addDays(today, dayOffset), 'yyyy-MM-dd');
}

/** Returns the ISO 8601 timestamp of a local HH:mm time, dayOffset days from today. */
export function getTimestamp(time, dayOffset = 0) {
  return new Date(`${getDate(dayOffset)}T${time}`).toISOString();
}
