import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

/** Returns the local date dayOffset days from the real date, as YYYY-MM-DD. */
export function getDate(dayOffset = 0) {
  return format(addDays(new Date(), dayOffset), 'yyyy-MM-dd');
}

/** Returns the ISO 8601 timestamp of a local HH:mm time, dayOffset days from the real date. */
export function getTimestamp(time, dayOffset = 0) {
  return new Date(`${getDate(dayOffset)}T${time}`).toISOString();
}
