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

/** Replaces the fallback of refusedAlarm with an alarm. Resolves to null if it is refused again. */
async function retryAlarm(refusedAlarm, notifier) {
  const osId = await notifier.schedule(refusedAlarm).catch(() => null);
  if (osId === null) {
    return null;
  }
  await notifier.cancel(refusedAlarm.osId);
  return buildScheduledAlert(refusedAlarm, osId);
}

/**
 * Schedules alert, as a time-sensitive notification if the OS refuses it as an alarm. Resolves to
 * its new ScheduledAlert. There is none if an alarm is refused again, if a notification lacks its
 * permission, which has its own warning, or if the time came meanwhile and alert was shown instead.
 */
export const scheduleAlert =
  alert =>
  async (dispatch, getState, { adapters: { notifier, clock } }) => {
    if (alert.isRefused) {
      return retryAlarm(alert, notifier);
    }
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

export const buildRefusalNotification = ({ title, url }) => ({
  id: 'alarm-refused',
  title: `No alarm for: ${title}`,
  body: ALERT_PROBLEMS.alarmRefused.message,
  url,
});
