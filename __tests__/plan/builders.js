import { toInstant } from '../../src/domain/dates';
import { getDayInterval } from '../../src/domain/intervals';
import { buildTask } from '../support/builders';

export const TIMEZONE = 'America/New_York';
export const DATE = '2027-01-10';
export const DAY = getDayInterval(DATE, TIMEZONE);

export const getInstant = (time, date = DATE) => toInstant(date, time, TIMEZONE);

export const getTimestamp = (time, date) => new Date(getInstant(time, date)).toISOString();

export function buildInterval(startTime, endTime) {
  return { start: getInstant(startTime), end: getInstant(endTime) };
}

export function buildTimestamps(startTime, endTime) {
  return { start: getTimestamp(startTime), end: getTimestamp(endTime) };
}

export function buildEvent(title, startTime, endTime) {
  return { title, isAllDay: false, ...buildTimestamps(startTime, endTime) };
}

export function buildBlock(task, startTime, endTime) {
  return {
    id: `block-${task.id}`,
    taskId: task.id,
    title: task.title,
    ...buildTimestamps(startTime, endTime),
  };
}

export function buildTaskBlock(title, startTime, endTime) {
  const task = buildTask({ title });
  return { ...buildBlock(task, startTime, endTime), task };
}
