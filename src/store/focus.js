import { createSelector } from '@reduxjs/toolkit';
import {
  buildEndChanges,
  buildPauseChanges,
  buildResumeChanges,
  buildStartFields,
  findAutomaticEnd,
} from '../domain/focusSession';
import { compareStrings } from '../utils/sorting';
import { getEntry } from './buckets';
import {
  createRecord,
  createRecordsSelector,
  selectRecord,
  selectRecords,
  updateRecords,
} from './records';
import { recordsEdited } from './recordsReducer';

/** Returns the running and paused sessions, oldest first. Only a sync can make it more than one. */
export const selectUnfinishedSessions = createRecordsSelector('focusSessions', {
  isIncluded: session => session.endedAt === null,
  compare: (first, second) => compareStrings(first.startedAt, second.startedAt),
});

export const selectFocusSession = (state, sessionId) =>
  selectRecord(state, 'focusSessions', sessionId);

/** `(state, taskId)`: returns the task's sessions, oldest first. */
export const selectTaskSessions = createSelector(
  [state => selectRecords(state, 'focusSessions'), (state, taskId) => taskId],
  (sessions, taskId) => sessions.filter(session => session.taskId === taskId),
);

/** Returns the running or paused session, or null. */
export const selectActiveSession = state => selectUnfinishedSessions(state).at(-1) ?? null;

/** Returns the task of session even if it is deleted, or undefined if it has not synced. */
export const selectSessionTask = (state, session) =>
  getEntry(state.records.tasks.buckets, session.taskId)?.record;

export function selectActiveTask(state) {
  const session = selectActiveSession(state);
  return session ? selectSessionTask(state, session) : undefined;
}

const updateSession = (id, changes) => updateRecords('focusSessions', [{ id, changes }]);

const updateActiveSession =
  buildChanges =>
  (dispatch, getState, { adapters }) => {
    const session = selectActiveSession(getState());
    if (session) {
      dispatch(updateSession(session.id, buildChanges(session, adapters.clock.now())));
    }
  };

export const pauseFocus = () => updateActiveSession(buildPauseChanges);
export const resumeFocus = () => updateActiveSession(buildResumeChanges);
export const finishFocus = () => updateActiveSession(buildEndChanges);

export const setSessionDeleted = (sessionId, deleted) => updateSession(sessionId, { deleted });

/**
 * Starts a session on taskId unless one is active on it, and returns `{ session, previousSession }`.
 * previousSession is the session on another task that this finished, as it was before, or null.
 */
export const startFocus =
  taskId =>
  (dispatch, getState, { adapters }) => {
    const activeSession = selectActiveSession(getState());
    if (activeSession?.taskId === taskId) {
      return { session: activeSession, previousSession: null };
    }
    dispatch(finishFocus());
    const fields = buildStartFields(taskId, adapters.clock.now());
    const session = dispatch(createRecord('focusSessions', fields));
    return { session, previousSession: activeSession };
  };

/** Reverts a startFocus that finished another session. It takes the result of startFocus. */
export const undoFocusSwitch = ({ session, previousSession }) =>
  updateRecords('focusSessions', [
    { id: session.id, changes: { deleted: true } },
    { id: previousSession.id, changes: previousSession },
  ]);

/**
 * Ends each session that must not continue. The edit is stamped 1 ms after the version that it is
 * based on, so it loses to a Pause or Finish that this device has not pulled yet.
 */
export const endExpiredSessions =
  () =>
  (dispatch, getState, { adapters }) => {
    const sessions = selectUnfinishedSessions(getState());
    const records = sessions.flatMap((session, index) => {
      const endInstant = findAutomaticEnd(session, {
        newerSession: sessions[index + 1],
        task: selectSessionTask(getState(), session),
        now: adapters.clock.now(),
      });
      if (endInstant === null) {
        return [];
      }
      const updatedAt = new Date(Date.parse(session.updatedAt) + 1).toISOString();
      return { ...session, ...buildEndChanges(session, endInstant), updatedAt };
    });
    if (records.length > 0) {
      dispatch(recordsEdited({ collection: 'focusSessions', records }));
    }
  };
