/**
 * @typedef {{ start: number, end: number }} Interval Instants; end is exclusive.
 * @typedef {{ start: string, end: string }} WorkingHours HH:mm times.
 */
import { addDays, toInstant } from './dates';

/** Converts ISO 8601 start and end to an Interval. */
export function parseInterval({ start, end }) {
  return { start: Date.parse(start), end: Date.parse(end) };
}

export function serializeInterval({ start, end }) {
  return { start: new Date(start).toISOString(), end: new Date(end).toISOString() };
}

/** Returns the interval from local midnight to the next, which DST makes 23 or 25 hours long. */
export function getDayInterval(date, timezone) {
  return {
    start: toInstant(date, '00:00', timezone),
    end: toInstant(addDays(date, 1), '00:00', timezone),
  };
}

export function getHoursInterval(date, hours, timezone) {
  return {
    start: toInstant(date, hours.start, timezone),
    end: toInstant(date, hours.end, timezone),
  };
}

export function areOverlapping(first, second) {
  return Math.max(first.start, second.start) < Math.min(first.end, second.end);
}

export function clipInterval({ start, end }, bounds) {
  return { start: Math.max(start, bounds.start), end: Math.min(end, bounds.end) };
}

/** Orders by start, and the longer interval first. */
export function compareIntervals(first, second) {
  return first.start - second.start || second.end - first.end;
}

/** Returns the union of intervals, sorted. */
export function mergeIntervals(intervals) {
  const merged = [];
  for (const { start, end } of [...intervals].sort(compareIntervals)) {
    const last = merged.at(-1);
    if (last && start <= last.end) {
      last.end = Math.max(last.end, end);
    } else {
      merged.push({ start, end });
    }
  }
  return merged;
}
