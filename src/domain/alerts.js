import { compareStrings, findPrefixLength } from '../utils/sorting';
import { HOUR_MS, MINUTE_MS, addDays, toInstant, toLocalDateTime } from './dates';
import { getNextOccurrence, listOccurrences } from './recurrence';

/**
 * @typedef {import('../adapters/schedule').Alert & {
 *   ownerType: 'task' | 'habit' | 'app', ownerId: string | null }} ExpectedAlert
 * @typedef {{ ownerType: 'task' | 'habit', owner: object, localDateTime: string }} Occurrence
 */

const WINDOW_DAY_COUNT = 14;

/** The slots of the top-up notification and the unfinished-capture notification. */
const RESERVED_ALERT_COUNT = 2;

/** The OS can deliver an inexact alert up to this long after its fireAt. */
export const MAX_DELIVERY_DELAY_MS = HOUR_MS;

const TASK_LIST_URL = 'voicedo://tasks';

const OWNER_CONTENT = {
  task: { body: 'Due now', baseUrl: TASK_LIST_URL },
  habit: { body: 'Time for your habit', baseUrl: 'voicedo://habits' },
};

const TOP_UP_CONTENT = {
  id: 'top-up',
  title: 'Open Voice Do to keep your reminders coming',
  body: "Your next ones aren't set on this phone until you do.",
};

const UNFINISHED_CAPTURE_CONTENT = {
  id: 'unfinished-capture',
  title: "Your note isn't finished",
  body: "Its reminders aren't set yet. Open Voice Do to finish it.",
};

const joinDateTime = ({ date, time }) => `${date}T${time}`;

export const getDueDateTime = task => joinDateTime({ date: task.dueDate, time: task.dueTime });

export const parseLocalDateTime = (localDateTime, timezone) =>
  toInstant(localDateTime.slice(0, 10), localDateTime.slice(11), timezone);

export const getOwnerUrl = (ownerType, ownerId) =>
  `${OWNER_CONTENT[ownerType].baseUrl}/${encodeURIComponent(ownerId)}`;

export const hasTaskReminder = ({ reminder, status, dueDate, dueTime }) =>
  reminder !== 'none' && status === 'open' && dueDate !== null && dueTime !== null;

export const hasHabitReminder = ({ reminder, time }) => reminder !== 'none' && time !== null;

const getAlertId = ({ ownerType, owner, localDateTime }) =>
  `${ownerType}:${owner.id}:${localDateTime}`;

/** Returns up to maxCount occurrences from startDateTime on, without visiting the other tasks. */
function listTaskOccurrences(sortedTasks, startDateTime, maxCount, isUndelivered) {
  const occurrences = [];
  let index = findPrefixLength(sortedTasks, task => getDueDateTime(task) < startDateTime);
  for (; index < sortedTasks.length && occurrences.length < maxCount; index += 1) {
    const owner = sortedTasks[index];
    const occurrence = { ownerType: 'task', owner, localDateTime: getDueDateTime(owner) };
    if (isUndelivered(occurrence)) {
      occurrences.push(occurrence);
    }
  }
  return occurrences;
}

/** Returns the unchecked occurrences from startDate through endDate, and the first one after it. */
function listHabitOccurrences(habit, startDate, endDate, isHabitChecked) {
  return [
    ...listOccurrences(habit, startDate, endDate).filter(date => !isHabitChecked(habit.id, date)),
    getNextOccurrence(habit, addDays(endDate, 1)),
  ].map(date => ({
    ownerType: 'habit',
    owner: habit,
    localDateTime: joinDateTime({ date, time: habit.time }),
  }));
}

const compareOccurrences = (first, second) =>
  compareStrings(first.localDateTime, second.localDateTime);

function buildOwnerAlert(occurrence, timezone, canRingAlarms) {
  const { ownerType, owner, localDateTime } = occurrence;
  const alarmKind = canRingAlarms ? 'alarm' : 'timeSensitive';
  return {
    id: getAlertId(occurrence),
    ownerType,
    ownerId: owner.id,
    kind: owner.reminder === 'alarm' ? alarmKind : 'notification',
    title: owner.title,
    body: OWNER_CONTENT[ownerType].body,
    url: getOwnerUrl(ownerType, owner.id),
    fireAt: new Date(parseLocalDateTime(localDateTime, timezone)).toISOString(),
    localDateTime,
  };
}

function buildAppAlert(content, instant, timezone) {
  return {
    ...content,
    ownerType: 'app',
    ownerId: null,
    kind: 'notification',
    url: TASK_LIST_URL,
    fireAt: new Date(instant).toISOString(),
    localDateTime: joinDateTime(toLocalDateTime(instant, timezone)),
  };
}

/** Returns the times at which to ask for a top-up before an occurrence, in order of preference. */
function listTopUpInstants({ localDateTime }, timezone) {
  const dueInstant = parseLocalDateTime(localDateTime, timezone);
  const previousNoon = toInstant(addDays(localDateTime.slice(0, 10), -1), '12:00', timezone);
  return [previousNoon, dueInstant - HOUR_MS, dueInstant - MINUTE_MS];
}

/**
 * Returns the alerts that the OS must hold: the soonest occurrences of the next 14 days, a top-up
 * notification before the first occurrence that is left out, and the unfinished-capture one.
 *
 * @param {object} input
 * @param {object[]} input.sortedTasks The tasks that satisfy hasTaskReminder, soonest first.
 * @param {object[]} input.habits The habits that satisfy hasHabitReminder.
 * @param {(habitId: string, date: string) => boolean} input.isHabitChecked
 * @param {number | null} input.captureDeadline When to report an unfinished capture.
 * @param {Set<string>} input.delayedAlertIds Alerts past their fireAt that the OS has yet to deliver.
 * @param {boolean} input.canRingAlarms
 * @param {number} input.maxAlertCount
 * @param {number} input.now
 * @param {string} input.timezone
 * @returns {ExpectedAlert[]}
 */
export function computeAlerts(input) {
  const { sortedTasks, habits, isHabitChecked, captureDeadline, delayedAlertIds } = input;
  const { canRingAlarms, maxAlertCount, now, timezone } = input;
  const maxCount = Math.max(0, maxAlertCount - RESERVED_ALERT_COUNT);
  const start = toLocalDateTime(now - MAX_DELIVERY_DELAY_MS, timezone);
  const localNow = toLocalDateTime(now, timezone);
  const end = { date: addDays(localNow.date, WINDOW_DAY_COUNT), time: localNow.time };
  const endDateTime = joinDateTime(end);
  const isUndelivered = occurrence =>
    occurrence.localDateTime.slice(0, 10) > localNow.date ||
    parseLocalDateTime(occurrence.localDateTime, timezone) > now ||
    delayedAlertIds.has(getAlertId(occurrence));

  const occurrences = habits
    .flatMap(habit => listHabitOccurrences(habit, start.date, end.date, isHabitChecked))
    .filter(isUndelivered)
    .concat(listTaskOccurrences(sortedTasks, joinDateTime(start), maxCount + 1, isUndelivered))
    .sort(compareOccurrences);
  const alerts = occurrences
    .slice(0, maxCount)
    .filter(occurrence => occurrence.localDateTime <= endDateTime)
    .map(occurrence => buildOwnerAlert(occurrence, timezone, canRingAlarms));

  const firstUnscheduled = occurrences[alerts.length];
  const topUpInstant =
    firstUnscheduled &&
    listTopUpInstants(firstUnscheduled, timezone).find(instant => instant > now);
  if (topUpInstant) {
    alerts.push(buildAppAlert(TOP_UP_CONTENT, topUpInstant, timezone));
  }
  if (
    captureDeadline !== null &&
    (captureDeadline > now || delayedAlertIds.has(UNFINISHED_CAPTURE_CONTENT.id))
  ) {
    alerts.push(buildAppAlert(UNFINISHED_CAPTURE_CONTENT, captureDeadline, timezone));
  }
  return alerts;
}
