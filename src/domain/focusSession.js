import { HOUR_MS, MINUTE_MS } from './dates';

/** The longest wall time of a session, pauses included. */
export const MAX_SESSION_MS = 8 * HOUR_MS;

const toTimestamp = instant => new Date(instant).toISOString();

/** Returns the instant at which session ends automatically. */
export function getDeadline(session) {
  return Date.parse(session.startedAt) + MAX_SESSION_MS;
}

/** Limits instant to the span of session, since device clocks can differ or be set back. */
function clampToSession(session, instant) {
  const endInstant = session.endedAt ? Date.parse(session.endedAt) : getDeadline(session);
  return Math.max(Date.parse(session.startedAt), Math.min(instant, endInstant));
}

/** Returns the length of the finished pauses and of the current one, at instant. */
export function getPausedMs(session, instant) {
  const currentPauseMs = session.pausedAt
    ? Math.max(0, clampToSession(session, instant) - Date.parse(session.pausedAt))
    : 0;
  return session.pausedSec * 1000 + currentPauseMs;
}

/** Returns the wall time minus the paused time, at instant. */
export function getElapsedMs(session, instant) {
  const wallMs = clampToSession(session, instant) - Date.parse(session.startedAt);
  return Math.max(0, wallMs - getPausedMs(session, instant));
}

/** Returns the elapsed time at instant, rounded to the nearest minute. */
export function getElapsedMinutes(session, instant) {
  return session.elapsedMin ?? Math.round(getElapsedMs(session, instant) / MINUTE_MS);
}

export function sumElapsedMinutes(sessions, instant) {
  return sessions.reduce((total, session) => total + getElapsedMinutes(session, instant), 0);
}

export function buildStartFields(taskId, instant) {
  return { taskId, startedAt: toTimestamp(instant), pausedSec: 0 };
}

export function buildPauseChanges(session, instant) {
  return { pausedAt: session.pausedAt ?? toTimestamp(clampToSession(session, instant)) };
}

export function buildResumeChanges(session, instant) {
  return { pausedAt: null, pausedSec: Math.floor(getPausedMs(session, instant) / 1000) };
}

export function buildEndChanges(session, instant) {
  return {
    ...buildResumeChanges(session, instant),
    endedAt: toTimestamp(clampToSession(session, instant)),
    elapsedMin: getElapsedMinutes(session, instant),
  };
}

/**
 * Returns the instant at which the unfinished session had to end, or null if it continues at now.
 * It ends at its deadline, at the start of newerSession, or when its task is completed or deleted.
 * task is undefined until it has synced.
 */
export function findAutomaticEnd(session, { newerSession, task, now }) {
  const instants = [];
  if (now >= getDeadline(session) || task?.deleted) {
    instants.push(now);
  }
  if (newerSession) {
    instants.push(Date.parse(newerSession.startedAt));
  }
  if (task?.completedAt && task.completedAt >= session.startedAt) {
    instants.push(Date.parse(task.completedAt));
  }
  return instants.length > 0 ? clampToSession(session, Math.min(...instants)) : null;
}
