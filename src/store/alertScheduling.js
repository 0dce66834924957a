import { ALERT_PROBLEMS } from '../domain/alertProblems';
import { ALERT_VERSION } from './alerts';
import { selectAlertPermission } from './permissions';

const buildScheduledAlert = (alert, osId, isRefused = false) => ({
  ...alert,
  osId,
  version: ALERT_VERSION,
  isRefused,
});

async function scheduleWithFallback(alert, notifier) {
  try {
    return buildScheduledAlert(alert, await notifier.schedule(alert));
  } catch (error) {
    if (alert.kind !== 'alarm') {
      throw error;
    }
    const osId = await notifier.schedule({ ...alert, kind: 'timeSensitive' });
    return buildScheduledAlert(alert, osId, true);
  }
}

/**
 * Schedules alert, as a time-sensitive notification if the OS refuses it as an alarm. Resolves to
 * its ScheduledAlert, or to null if it needs a missing permission, which has its own warning, or if
 * its time came meanwhile and it was shown instead.
 */
export const scheduleAlert =
  alert =>
  async (dispatch, getState, { adapters: { notifier, clock } }) => {
    try {
      return await scheduleWithFallback(alert, notifier);
    } catch (error) {
      const canNotify = selectAlertPermission(getState()).notifications === 'granted';
      if (alert.kind !== 'alarm' && !canNotify) {
        return null;
      }
      if (Date.parse(alert.fireAt) > clock.now()) {
        throw error;
      }
      await notifier.showNotification(alert);
      return null;
    }
  };

/** Resolves to the ScheduledAlert of refusedAlarm as a real alarm, or to null if it is refused again. */
export function retryAlarm(refusedAlarm, notifier) {
  return notifier.schedule(refusedAlarm).then(
    osId => buildScheduledAlert(refusedAlarm, osId),
    () => null,
  );
}

export const buildRefusalNotification = ({ title, url }) => ({
  id: 'alarm-refused',
  title: `No alarm for: ${title}`,
  body: ALERT_PROBLEMS.alarmRefused.message,
  url,
});
