/** Calendar dates are YYYY-MM-DD strings, times are HH:mm strings, and instants are epoch milliseconds. */

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const formatsByTimezone = new Map();
const offsetsByTimezoneAndDay = new Map();

/** Returns the instant of midnight UTC on date. UTC has no DST, so day arithmetic on it is exact. */
export function toUtcMidnight(date) {
  return Date.parse(`${date}T00:00:00Z`);
}

export function addDays(date, dayCount) {
  return new Date(toUtcMidnight(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate, endDate) {
  return (toUtcMidnight(endDate) - toUtcMidnight(startDate)) / DAY_MS;
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date) {
  return new Date(toUtcMidnight(date)).getUTCDay() || 7;
}

/** Returns the Monday of the week that contains date. */
export function getWeekStart(date) {
  return addDays(date, 1 - getIsoWeekday(date));
}

export function toMinuteOfDay(time) {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function fromMinuteOfDay(minuteOfDay) {
  return new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);
}

function getWallClockFormat(timezone) {
  if (!formatsByTimezone.has(timezone)) {
    const format = new Intl.DateTimeFormat('en-US', {
      timeZone: timezone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    formatsByTimezone.set(timezone, format);
  }
  return formatsByTimezone.get(timezone);
}

/** Returns the wall-clock `{ date, time }` of instant in timezone. */
export function toLocalDateTime(instant, timezone) {
  const parts = getWallClockFormat(timezone).formatToParts(instant);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(part => [part.type, part.value]),
  );
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

/** Returns the UTC offset in milliseconds. instant must be a whole minute. */
function getUtcOffset(instant, timezone) {
  const { date, time } = toLocalDateTime(instant, timezone);
  return toUtcMidnight(date) + toMinuteOfDay(time) * MINUTE_MS - instant;
}

function getCachedUtcOffset(utcMidnight, timezone) {
  const key = `${timezone} ${utcMidnight}`;
  if (!offsetsByTimezoneAndDay.has(key)) {
    offsetsByTimezoneAndDay.set(key, getUtcOffset(utcMidnight, timezone));
  }
  return offsetsByTimezoneAndDay.get(key);
}

/**
 * Returns the instant of a wall-clock date and time in timezone.
 * A time that DST repeats gives its first occurrence; one that DST skips gives the next valid minute.
 */
export function toInstant(date, time, timezone) {
  const utcMidnight = toUtcMidnight(date);
  const offsetBefore = getCachedUtcOffset(utcMidnight - DAY_MS, timezone);
  const offsetAfter = getCachedUtcOffset(utcMidnight + 2 * DAY_MS, timezone);
  const requestedWallClock = utcMidnight + toMinuteOfDay(time) * MINUTE_MS;
  if (offsetBefore === offsetAfter) {
    return requestedWallClock - offsetBefore;
  }

  for (let wallClock = requestedWallClock; ; wallClock += MINUTE_MS) {
    for (const offset of [offsetBefore, offsetAfter]) {
      if (getUtcOffset(wallClock - offset, timezone) === offset) {
        return wallClock - offset;
      }
    }
  }
}

/** Returns the current wall-clock `{ date, time }` of clock. */
export function getLocalNow(clock) {
  return toLocalDateTime(clock.now(), clock.getTimezone());
}
