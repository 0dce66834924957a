import { createSelector, createSlice } from '@reduxjs/toolkit';
import { ALERT_PROBLEMS, listPermissionProblems } from '../domain/alertProblems';
import { toInstant } from '../domain/dates';
import { selectAlertPermission } from './permissions';
import { userDataCleared } from './rootActions';

/**
 * An alert that the OS was given.
 *
 * @typedef {import('../domain/alerts').ExpectedAlert & {
 *   osId: string, version: number, isRefused: boolean }} ScheduledAlert
 *   isRefused marks an alarm that the OS refused, and holds as a time-sensitive notification.
 */

/** Increase this when the way in which alerts are scheduled changes: each is then scheduled again. */
export const ALERT_VERSION = 1;

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState: {
    /** @type {Record<string, ScheduledAlert>} */
    byId: {},
    expectsAlarms: false,
    expectsNotifications: false,
    hasFailed: false,
    /** Whether the OS may still hold alerts of a user whose data was cleared. */
    isPurgeDue: false,
    /** @type {{ captureIds: string[], deadline: number } | null} Captures that the user left unfinished. */
    captureWatch: null,
    /** The finished captures that have been checked for missed reminders. */
    checkedCaptureIds: [],
  },
  reducers: {
    alertsScheduled(state, { payload: scheduledAlerts }) {
      for (const scheduledAlert of scheduledAlerts) {
        state.byId[scheduledAlert.id] = scheduledAlert;
      }
    },
    alertsRemoved(state, { payload: alertIds }) {
      for (const alertId of alertIds) {
        delete state.byId[alertId];
      }
    },
    alertsPurged(state) {
      state.isPurgeDue = false;
    },
    alertKindsComputed(state, { payload: kinds }) {
      state.expectsAlarms = kinds.some(kind => kind !== 'notification');
      state.expectsNotifications = kinds.includes('notification');
    },
    reconciliationFinished(state, { payload: { hasFailed } }) {
      state.hasFailed = hasFailed;
    },
    captureWatchChanged(state, { payload: captureWatch }) {
      state.captureWatch = captureWatch;
    },
    capturesChecked(state, { payload: captureIds }) {
      state.checkedCaptureIds = captureIds;
    },
  },
  extraReducers: builder =>
    builder.addCase(userDataCleared, state => {
      state.isPurgeDue = true;
    }),
});

export const {
  alertKindsComputed,
  alertsPurged,
  alertsRemoved,
  alertsScheduled,
  capturesChecked,
  captureWatchChanged,
  reconciliationFinished,
} = alertsSlice.actions;

/** @returns {ScheduledAlert[]} */
export const selectScheduledAlerts = createSelector([state => state.alerts.byId], Object.values);

export const selectIsPurgeDue = state => state.alerts.isPurgeDue;

export const selectCaptureWatch = state => state.alerts.captureWatch;

const selectRefusedAlarms = createSelector([selectScheduledAlerts], scheduledAlerts =>
  scheduledAlerts.filter(scheduledAlert => scheduledAlert.isRefused),
);

/**
 * Returns why a reminder will not work as the user asked. A habit has a time but no date.
 * @returns {import('../domain/alertProblems').AlertProblem[]}
 */
export function selectReminderProblems(state, { reminder, date, time }, clock) {
  if (reminder === 'none') {
    return [];
  }
  const permission = selectAlertPermission(state);
  const hasPassed = date && time && toInstant(date, time, clock.getTimezone()) <= clock.now();
  const isRefused = selectRefusedAlarms(state).some(({ localDateTime }) =>
    localDateTime.endsWith(`${date ?? ''}T${time}`),
  );
  return [
    hasPassed && ALERT_PROBLEMS.timePassed,
    ...listPermissionProblems(reminder, permission),
    reminder === 'alarm' && isRefused && ALERT_PROBLEMS.alarmRefused,
  ].filter(Boolean);
}

/**
 * Returns the main reason why an upcoming reminder will not work as the user asked, or null.
 * @returns {import('../domain/alertProblems').AlertProblem | null}
 */
export function selectAlertProblem(state) {
  const { expectsAlarms, expectsNotifications, hasFailed } = state.alerts;
  const permission = selectAlertPermission(state);
  const problems = [
    ...(expectsAlarms ? listPermissionProblems('alarm', permission) : []),
    ...(expectsNotifications ? listPermissionProblems('notification', permission) : []),
    hasFailed && ALERT_PROBLEMS.schedulingFailed,
    selectRefusedAlarms(state).length > 0 && ALERT_PROBLEMS.alarmRefused,
  ];
  return problems.find(problem => problem && problem.isSevere) ?? null;
}
