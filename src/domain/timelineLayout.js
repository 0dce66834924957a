import { isBlockingEvent } from './calendarEvents';
import { HOUR_MS, MINUTE_MS, toLocalDateTime } from './dates';
import { areOverlapping, clipInterval, compareIntervals, parseInterval } from './intervals';
import { createTimeScale, getOffsetAt } from './timeScale';

/**
 * A block or an event, positioned. start and end are the instants that it is drawn between.
 *
 * @typedef {object} TimelineItem
 * @property {string} key
 * @property {import('./plans').TaskBlock} [block]
 * @property {import('./calendarEvents').DayEvent} [event]
 * @property {number} start
 * @property {number} end
 * @property {number} top
 * @property {number} height
 * @property {number} columnIndex
 * @property {number} columnCount
 * @property {boolean} [hasOverlap] Whether a block shares time with a block or a blocking event.
 */

function createEventItem(event, day) {
  const { start, end } = clipInterval(event, day);
  // An event without a duration still needs an extent on the scale.
  return { key: event.key, event, start, end: Math.max(end, start + MINUTE_MS) };
}

function createBlockItems(blocks, events) {
  const items = blocks.map(block => ({ key: block.id, block, ...parseInterval(block) }));
  const obstacles = [...items, ...events.filter(isBlockingEvent)];
  return items.map(item => ({
    ...item,
    hasOverlap: obstacles.some(other => other !== item && areOverlapping(item, other)),
  }));
}

/** Splits sortedItems into runs that are connected by overlaps. */
function groupOverlappingItems(sortedItems) {
  const groups = [];
  let groupEnd = -Infinity;
  for (const item of sortedItems) {
    if (item.start >= groupEnd) {
      groups.push([]);
    }
    groups.at(-1).push(item);
    groupEnd = Math.max(groupEnd, item.end);
  }
  return groups;
}

function assignColumns(group) {
  const columnEnds = [];
  const items = group.map(item => {
    const freeIndex = columnEnds.findIndex(end => end <= item.start);
    const columnIndex = freeIndex === -1 ? columnEnds.length : freeIndex;
    columnEnds[columnIndex] = item.end;
    return { ...item, columnIndex };
  });
  return items.map(item => ({ ...item, columnCount: columnEnds.length }));
}

/**
 * Positions blocks and timed events, in order of time.
 * @param {{ hourHeight: number, minHeight: number }} metrics
 * @returns {{ items: TimelineItem[], scale: import('./timeScale').TimeScale }}
 */
export function layOutTimeline({ day, blocks, events }, metrics) {
  const sortedItems = [
    ...events.filter(event => !event.isAllDay).map(event => createEventItem(event, day)),
    ...createBlockItems(blocks, events),
  ].sort(compareIntervals);
  const scale = createTimeScale(day, sortedItems, metrics);
  const items = groupOverlappingItems(sortedItems)
    .flatMap(assignColumns)
    .map(item => {
      const top = getOffsetAt(scale, item.start);
      return { ...item, top, height: getOffsetAt(scale, item.end) - top };
    });
  return { items, scale };
}

/** Returns `{ instant, time }` for each elapsed hour of day, so DST skips or repeats a time. */
export function listHourMarks(day, timezone) {
  const markCount = Math.floor((day.end - day.start) / HOUR_MS) + 1;
  return Array.from({ length: markCount }, (_, index) => {
    const instant = day.start + index * HOUR_MS;
    return { instant, time: toLocalDateTime(instant, timezone).time };
  });
}

/**
 * Returns the instant to scroll to: the first block or the start of window. Once that has passed
 * today, it is the last hour mark that lies at least half an hour before now.
 */
export function findScrollAnchor({ day, window, blocks }, now) {
  const starts = blocks.map(block => Date.parse(block.start));
  const firstStart = starts.length > 0 ? Math.min(...starts) : window.start;
  const isToday = now >= day.start && now < day.end;
  const recentMark = day.start + Math.floor((now - day.start) / HOUR_MS - 0.5) * HOUR_MS;
  return isToday ? Math.max(firstStart, recentMark) : firstStart;
}
