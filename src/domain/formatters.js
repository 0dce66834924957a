import { MINUTE_MS, countDaysBetween, toMinuteOfDay, toUtcMidnight } from './dates';

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Returns functions that format YYYY-MM-DD dates and HH:mm times for the device's settings. */
export function createFormatters(locale, uses24HourClock) {
  const createFormat = options => new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  const createDateFormatter = options => {
    const format = createFormat(options);
    return date => format.format(toUtcMidnight(date));
  };
  const createTimeFormatter = options => {
    const format = createFormat({ ...options, hourCycle: uses24HourClock ? 'h23' : 'h12' });
    return time => format.format(toMinuteOfDay(time) * MINUTE_MS);
  };

  const formatTime = createTimeFormatter({ hour: 'numeric', minute: '2-digit' });
  const formatHourOnly = createTimeFormatter({ hour: 'numeric' });
  const formatInYear = createDateFormatter({ weekday: 'short', month: 'short', day: 'numeric' });
  const formatWithYear = createDateFormatter({ month: 'short', day: 'numeric', year: 'numeric' });

  return {
    /** "7:00 PM" or "19:00". */
    formatTime,
    /** Like formatTime, but "7 PM" for a full hour on a 12-hour clock. */
    formatShortTime: time =>
      !uses24HourClock && time.endsWith(':00') ? formatHourOnly(time) : formatTime(time),
    /** "Tomorrow", "Fri, Mar 12", or "Mar 12, 2028" outside the year of today. */
    formatRelativeDate: (date, today) =>
      RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ??
      (date.slice(0, 4) === today.slice(0, 4) ? formatInYear(date) : formatWithYear(date)),
    /** "Tuesday, March 9". */
    formatLongDate: createDateFormatter({ weekday: 'long', month: 'long', day: 'numeric' }),
    /** "April 1". */
    formatMonthDay: createDateFormatter({ month: 'long', day: 'numeric' }),
    /** "March 2027". */
    formatMonthYear: createDateFormatter({ month: 'long', year: 'numeric' }),
    /** "Tuesday". */
    formatLongWeekday: createDateFormatter({ weekday: 'long' }),
    /** "Tue". */
    formatShortWeekday: createDateFormatter({ weekday: 'short' }),
    /** "T". */
    formatNarrowWeekday: createDateFormatter({ weekday: 'narrow' }),
  };
}

/** "45 min", "1 h" or "1 h 30 min". */
export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "0:14", "24:16" or "1:02:03". */
export function formatTimer(totalSeconds) {
  const padNumber = value => String(value).padStart(2, '0');
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padNumber(Math.floor(totalSeconds) % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "1 task" or "3 tasks". */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
