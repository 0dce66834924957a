import { areOverlapping, clipInterval, mergeIntervals, parseInterval } from './intervals';

/**
 * A calendar event with instants. Its key is made of its times and title, so it stays in memory.
 * @typedef {{ key: string, title: string, start: number, end: number, isAllDay: boolean, isExcluded: boolean }} DayEvent
 */

function getEventKey(timestamps, title) {
  const { start, end } = parseInterval(timestamps);
  return `${start} ${end} ${title.trim()}`;
}

/** A subscribed calendar can lag behind a rename, so a block's original title matches too. */
function listFeedKeys(acceptedBlocks) {
  return acceptedBlocks.flatMap(block =>
    [block.title, block.task.title].map(title => getEventKey(block, title)),
  );
}

/**
 * Returns events without those of our own feed and without copies from a second calendar.
 * @param {import('../adapters/schedule').CalendarEvent[]} events
 * @param {import('./plans').TaskBlock[]} acceptedBlocks
 * @param {string[]} excludedKeys
 * @returns {DayEvent[]}
 */
export function listDayEvents(events, acceptedBlocks, excludedKeys) {
  const feedKeys = new Set(listFeedKeys(acceptedBlocks));
  const eventsByKey = new Map(events.map(event => [getEventKey(event, event.title), event]));
  return [...eventsByKey]
    .filter(([key]) => !feedKeys.has(key))
    .map(([key, event]) => ({
      ...parseInterval(event),
      key,
      title: event.title.trim() || 'Busy',
      isAllDay: event.isAllDay,
      isExcluded: excludedKeys.includes(key),
    }));
}

export function isBlockingEvent(event) {
  return !event.isAllDay && !event.isExcluded;
}

/** Returns the merged times within window that dayEvents block, without their titles. */
export function listBusyIntervals(dayEvents, window) {
  return mergeIntervals(
    dayEvents
      .filter(event => isBlockingEvent(event) && areOverlapping(event, window))
      .map(event => clipInterval(event, window)),
  );
}
