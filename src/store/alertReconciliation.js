import { selectAlertChanges } from './alertChanges';
import {
  alertKindsComputed,
  alertsPurged,
  alertsRemoved,
  alertsScheduled,
  capturesChecked,
  reconciliationFinished,
  selectIsPurgeDue,
} from './alerts';
import { buildRefusalNotification, scheduleAlert } from './alertScheduling';
import {
  listSkippedNotifications,
  selectDoneCaptures,
  selectMissedCaptureNotifications,
  selectUncheckedCaptures,
} from './missedReminders';
import { refreshAlertPermission, selectAlertPermission } from './permissions';
import { selectSessionStatus, selectUser } from './session';
import { saveState } from './storage';

/** Runs every step in order, even after one has failed, and then rejects with the first failure. */
async function runAllSteps(steps) {
  const errors = [];
  for (const step of steps) {
    await step().catch(error => errors.push(error));
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}

const cancelAlerts = (osIds, notifier) =>
  runAllSteps(osIds.map(osId => () => notifier.cancel(osId)));

const purgeAlerts =
  () =>
  async (dispatch, getState, { adapters: { notifier } }) => {
    await runAllSteps([
      async () => cancelAlerts(await notifier.listOsIds(), notifier),
      () => notifier.dismissNotifications(),
    ]);
    dispatch(alertsPurged());
  };

/** A sign-out during a run stops it, so that the next user's state gets none of its records. */
const scheduleMissingAlerts =
  missingAlerts =>
  async (dispatch, getState, { adapters }) => {
    const scheduledAlerts = [];
    const scheduleSteps = missingAlerts.map(alert => async () => {
      const scheduledAlert =
        !selectIsPurgeDue(getState()) && (await dispatch(scheduleAlert(alert)));
      if (scheduledAlert) {
        scheduledAlerts.push(scheduledAlert);
      }
    });

    async function storeResults() {
      if (selectIsPurgeDue(getState())) {
        return;
      }
      dispatch(alertsScheduled(scheduledAlerts));
      // In the foreground, the screens report it.
      const refusedAlarm = scheduledAlerts.find(({ isRefused }) => isRefused);
      if (refusedAlarm && !adapters.lifecycle.isForeground()) {
        await adapters.notifier.showNotification(buildRefusalNotification(refusedAlarm));
      }
    }

    await runAllSteps([...scheduleSteps, storeResults]);
  };

/** state and device are those from which the alerts were computed, so no reminder falls between. */
const reportMissedReminders =
  (state, staleAlerts, device) =>
  async (dispatch, getState, { adapters: { notifier } }) => {
    const status = selectAlertPermission(state).notifications;
    if (status === 'granted') {
      const notifications = [
        ...selectMissedCaptureNotifications(state, device),
        ...listSkippedNotifications(staleAlerts, device),
      ];
      await Promise.all(notifications.map(content => notifier.showNotification(content)));
    }
    // Until the user has answered the prompt, the captures wait for a later run.
    if (status !== 'undetermined' && selectUncheckedCaptures(state).length > 0) {
      dispatch(capturesChecked(selectDoneCaptures(state).map(({ id }) => id)));
    }
  };

const applyAlertChanges =
  () =>
  async (dispatch, getState, { adapters: { notifier, clock } }) => {
    const [osIds] = await Promise.all([notifier.listOsIds(), dispatch(refreshAlertPermission())]);
    const state = getState();
    const { maxAlertCount } = notifier;
    const device = { osIds, maxAlertCount, now: clock.now(), timezone: clock.getTimezone() };
    const changes = selectAlertChanges(state, device);

    dispatch(alertKindsComputed(changes.expectedAlerts.map(({ kind }) => kind)));
    // Records go first: after a crash, the next run cancels an alert that has no record.
    dispatch(alertsRemoved(changes.staleAlerts.map(({ id }) => id)));
    await runAllSteps([
      // A replacement can get the osId of the alert that it replaces, so cancelling precedes it.
      () => cancelAlerts(changes.staleOsIds, notifier),
      () => dispatch(scheduleMissingAlerts(changes.missingAlerts)),
      () => dispatch(reportMissedReminders(state, changes.staleAlerts, device)),
    ]);
  };

const updateOs = () => async (dispatch, getState) => {
  if (selectIsPurgeDue(getState()) || !selectUser(getState())) {
    await dispatch(purgeAlerts());
  }
  if (selectUser(getState())) {
    await dispatch(applyAlertChanges());
  }
};

/**
 * Makes the OS hold exactly the expected alerts, and resolves when their records are on disk.
 * If an alert cannot be set, it sets the others and then rejects. Runs never overlap.
 */
export const reconcileAlerts =
  () =>
  async (dispatch, getState, { alertQueue }) => {
    if (selectSessionStatus(getState()) === 'restoring') {
      throw new Error('Alerts cannot be reconciled before the state is restored');
    }
    await alertQueue.enqueue(async () => {
      try {
        await dispatch(updateOs());
      } catch (error) {
        dispatch(reconciliationFinished({ hasFailed: true }));
        throw error;
      }
      dispatch(reconciliationFinished({ hasFailed: false }));
    });
    await dispatch(saveState());
  };
