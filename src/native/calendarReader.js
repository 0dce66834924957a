import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';
import { DAY_MS, addDays, toInstant, toLocalDateTime } from '../domain/dates';

const formatTimestamp = instant => new Date(instant).toISOString();

/**
 * Returns the local midnights that bound an all-day event. Android stores its dates as UTC
 * midnights, and iOS as local times from 00:00:00 to 23:59:59.
 */
function getAllDayBounds(start, end, timezone) {
  const storedTimezone = Platform.OS === 'android' ? 'UTC' : timezone;
  const firstDate = toLocalDateTime(start, storedTimezone).date;
  const lastDate = toLocalDateTime(Math.max(start, end - 1), storedTimezone).date;
  return [firstDate, addDays(lastDate, 1)].map(date => toInstant(date, '00:00', timezone));
}

function convertEvent({ title, startDate, endDate, allDay }, timezone) {
  const storedBounds = [Date.parse(startDate), Date.parse(endDate)];
  const bounds = allDay ? getAllDayBounds(...storedBounds, timezone) : storedBounds;
  const [start, end] = bounds.map(formatTimestamp);
  return { title, start, end, isAllDay: allDay };
}

/** @returns {import('../adapters/schedule').CalendarReader} */
export function createCalendarReader(clock) {
  return {
    async listEvents(range) {
      const rangeStart = Date.parse(range.start);
      const rangeEnd = Date.parse(range.end);
      // The extra days catch all-day events whose UTC midnights lie outside the local range.
      const storedEvents = await CalendarEvents.fetchAllEvents(
        formatTimestamp(rangeStart - DAY_MS),
        formatTimestamp(rangeEnd + DAY_MS),
      );
      return storedEvents
        .map(event => convertEvent(event, clock.getTimezone()))
        .filter(event => Date.parse(event.start) < rangeEnd && Date.parse(event.end) > rangeStart);
    },
  };
}
