import { toInstant, toLocalDateTime } from '../domain/dates';

/** A time needs some date. No time zone has a DST change on this one. */
const TIME_REFERENCE_DATE = '2025-01-15';

/**
 * Converts YYYY-MM-DD or HH:mm to the Date that the system picker shows in timezone. Date's own
 * local methods are not used, because Hermes keeps the old UTC offset after a time zone change.
 */
export function convertToPickerDate(mode, value, timezone) {
  const [date, time] = mode === 'date' ? [value, '12:00'] : [TIME_REFERENCE_DATE, value];
  return new Date(toInstant(date, time, timezone));
}

export function convertFromPickerDate(mode, pickerDate, timezone) {
  return toLocalDateTime(pickerDate.getTime(), timezone)[mode];
}
