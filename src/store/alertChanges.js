import { canRingAlarms } from '../domain/alertProblems';
import {
  MAX_DELIVERY_DELAY_MS,
  computeAlerts,
  getDueDateTime,
  hasHabitReminder,
  hasTaskReminder,
} from '../domain/alerts';
import { compareStrings } from '../utils/sorting';
import { ALERT_VERSION, selectCaptureWatch, selectScheduledAlerts } from './alerts';
import { getEntry } from './buckets';
import { selectIsHabitChecked } from './habits';
import { selectAlertPermission } from './permissions';
import { createRecordsSelector } from './records';

const COLLECTIONS_BY_OWNER_TYPE = { task: 'tasks', habit: 'habits' };
const COMPARED_FIELDS = ['kind', 'title', 'body', 'fireAt'];

export const selectReminderTasks = createRecordsSelector('tasks', {
  isIncluded: hasTaskReminder,
  compare: (first, second) => compareStrings(getDueDateTime(first), getDueDateTime(second)),
});

export const selectReminderHabits = createRecordsSelector('habits', {
  isIncluded: hasHabitReminder,
});

/** Returns false before the first pull, and after a restore that lost records until the next one. */
export const selectHasAllOwners = ({ records }) =>
  records.tasks.hasLoaded && records.habits.hasLoaded;

function selectIsOwnerStored(state, { ownerType, ownerId }) {
  const collection = COLLECTIONS_BY_OWNER_TYPE[ownerType];
  return !collection || getEntry(state.records[collection].buckets, ownerId) !== undefined;
}

/** While records are missing, an alert without a stored owner may still be a real one. */
function selectProtectedOsIds(state, osIds) {
  if (selectHasAllOwners(state)) {
    return [];
  }
  const ownedOsIds = new Set(
    selectScheduledAlerts(state)
      .filter(scheduledAlert => selectIsOwnerStored(state, scheduledAlert))
      .map(({ osId }) => osId),
  );
  return osIds.filter(osId => !ownedOsIds.has(osId));
}

function isDelayed({ fireAt }, now) {
  const delayMs = now - Date.parse(fireAt);
  return delayMs >= 0 && delayMs < MAX_DELIVERY_DELAY_MS;
}

function isUpToDate(scheduledAlert, expectedAlert) {
  return (
    scheduledAlert.version === ALERT_VERSION &&
    COMPARED_FIELDS.every(field => scheduledAlert[field] === expectedAlert[field])
  );
}

/**
 * Compares the expected alerts with the ScheduledAlert records and with osIds, which the OS holds.
 * An alert that changed is both stale and missing. missingAlerts is soonest first, and includes the
 * record of each refused alarm, so that the soonest alarms get any slots that the OS has free.
 */
export function selectAlertChanges(state, { osIds, maxAlertCount, now, timezone }) {
  const pendingOsIds = new Set(osIds);
  const protectedOsIds = selectProtectedOsIds(state, osIds);
  const scheduledAlerts = selectScheduledAlerts(state);
  const pendingAlerts = scheduledAlerts.filter(({ osId }) => pendingOsIds.has(osId));
  const pendingAlertsById = new Map(pendingAlerts.map(alert => [alert.id, alert]));
  const expectedAlerts = computeAlerts({
    sortedTasks: selectReminderTasks(state),
    habits: selectReminderHabits(state),
    isHabitChecked: (habitId, date) => selectIsHabitChecked(state, habitId, date),
    captureDeadline: selectCaptureWatch(state)?.deadline ?? null,
    delayedAlertIds: new Set(
      pendingAlerts.filter(alert => isDelayed(alert, now)).map(({ id }) => id),
    ),
    canRingAlarms: canRingAlarms(selectAlertPermission(state)),
    maxAlertCount: maxAlertCount - protectedOsIds.length,
    now,
    timezone,
  });

  const keptOsIds = new Set(protectedOsIds);
  const missingAlerts = [];
  for (const expectedAlert of expectedAlerts) {
    const pendingAlert = pendingAlertsById.get(expectedAlert.id);
    // A delayed alert cannot be scheduled again, so it is kept even if it is out of date.
    if (Date.parse(expectedAlert.fireAt) <= now) {
      keptOsIds.add(pendingAlert.osId);
    } else if (pendingAlert && isUpToDate(pendingAlert, expectedAlert)) {
      keptOsIds.add(pendingAlert.osId);
      if (pendingAlert.isRefused) {
        missingAlerts.push(pendingAlert);
      }
    } else {
      missingAlerts.push(expectedAlert);
    }
  }

  return {
    expectedAlerts,
    missingAlerts,
    staleAlerts: scheduledAlerts.filter(({ osId }) => !keptOsIds.has(osId)),
    staleOsIds: osIds.filter(osId => !keptOsIds.has(osId)),
  };
}
