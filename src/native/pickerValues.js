import { fromMinuteOfDay } from '../domain/dates';

/** A time needs some date. No time zone has a DST change on this one. */
const TIME_REFERENCE_DATE = '2025-01-15';

/** Converts YYYY-MM-DD or HH:mm to the local Date that the system picker shows. */
export function convertToPickerDate(mode, value) {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `${TIME_REFERENCE_DATE}T${value}:00`);
}

export function convertFromPickerDate(mode, date) {
  if (mode === 'time') {
    return fromMinuteOfDay(date.getHours() * 60 + date.getMinutes());
  }
  const utcMidnight = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
  return new Date(utcMidnight).toISOString().slice(0, 10);
}
