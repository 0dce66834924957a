import { createSelector } from '@reduxjs/toolkit';
import { getDueDateTime, getOwnerUrl, hasTaskReminder, parseLocalDateTime } from '../domain/alerts';
import { selectAllCaptures } from './captures';
import { selectTask } from './tasks';

export const selectDoneCaptures = createSelector([selectAllCaptures], captures =>
  captures.filter(capture => capture.status === 'done'),
);

/** Returns the finished captures that have not been checked for missed reminders. */
export const selectUncheckedCaptures = createSelector(
  [selectDoneCaptures, state => state.alerts.checkedCaptureIds],
  (captures, checkedIds) => captures.filter(capture => !checkedIds.includes(capture.id)),
);

function buildMissedNotification(ownerType, ownerId, title, body) {
  return {
    id: `missed:${ownerType}:${ownerId}`,
    title: `Missed: ${title}`,
    body,
    url: getOwnerUrl(ownerType, ownerId),
  };
}

/** Returns a notification for each reminder whose time passed before its capture finished. */
export function selectMissedCaptureNotifications(state, { now, timezone }) {
  const body = 'Its time passed before your note was ready.';
  return selectUncheckedCaptures(state)
    .flatMap(capture => capture.taskIds.map(taskId => selectTask(state, taskId)))
    .filter(task => task && hasTaskReminder(task))
    .filter(task => parseLocalDateTime(getDueDateTime(task), timezone) <= now)
    .map(task => buildMissedNotification('task', task.id, task.title, body));
}

/** Returns a notification for each pending alert that a time zone change moved into the past. */
export function listSkippedNotifications(staleAlerts, { osIds, now, timezone }) {
  const body = 'Its time had already passed in your new time zone.';
  return staleAlerts
    .filter(
      ({ ownerType, osId, fireAt, localDateTime }) =>
        ownerType !== 'app' &&
        Date.parse(fireAt) > now &&
        parseLocalDateTime(localDateTime, timezone) <= now &&
        osIds.includes(osId),
    )
    .map(({ ownerType, ownerId, title }) =>
      buildMissedNotification(ownerType, ownerId, title, body),
    );
}
