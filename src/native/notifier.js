import { NativeModules } from 'react-native';
import notifee from 'react-native-notify-kit';
import { MAX_ALERT_COUNT, buildNotification, prepareAlerts, scheduleAlarm } from './alertPlatform';
import { createTrigger } from './createTrigger';
import { observeNotificationPresses } from './notificationPresses';

/** An osId is the id in the alarm module or in the notification library, after one of these. */
const ALARM_PREFIX = 'alarm:';
const NOTIFICATION_PREFIX = 'notification:';

const PERMISSION_NAMES = ['notifications', 'alarms', 'exactAlarms', 'fullScreen'];

async function scheduleAlert(alert, clock) {
  const timestamp = Date.parse(alert.fireAt);
  if (timestamp <= clock.now()) {
    throw new Error(`fireAt (${alert.fireAt}) must be in the future`);
  }
  if (alert.kind === 'alarm') {
    return ALARM_PREFIX + (await scheduleAlarm(alert));
  }
  await notifee.createTriggerNotification(buildNotification(alert), createTrigger(timestamp));
  return NOTIFICATION_PREFIX + alert.id;
}

function cancelAlert(osId) {
  return osId.startsWith(ALARM_PREFIX)
    ? NativeModules.VoiceDoAlarms.cancelAlarm(osId.slice(ALARM_PREFIX.length))
    : notifee.cancelTriggerNotification(osId.slice(NOTIFICATION_PREFIX.length));
}

async function listOsIds() {
  const alarmIds = await NativeModules.VoiceDoAlarms.listAlarmIds();
  const notificationIds = await notifee.getTriggerNotificationIds();
  return [
    ...alarmIds.map(id => ALARM_PREFIX + id),
    ...notificationIds.map(id => NOTIFICATION_PREFIX + id),
  ];
}

async function getAlertPermission(permissions) {
  const entries = PERMISSION_NAMES.map(async name => [name, await permissions.getStatus(name)]);
  return Object.fromEntries(await Promise.all(entries));
}

/** @returns {import('../adapters/schedule').Notifier} */
export function createNotifier({ clock, permissions }) {
  let preparation = null;

  /** Runs prepareAlerts once, before any other call. After a failure, the next call runs it again. */
  function waitUntilPrepared() {
    preparation ??= prepareAlerts(clock).catch(error => {
      preparation = null;
      throw error;
    });
    return preparation;
  }

  return {
    maxAlertCount: MAX_ALERT_COUNT,
    schedule: alert => waitUntilPrepared().then(() => scheduleAlert(alert, clock)),
    cancel: osId => waitUntilPrepared().then(() => cancelAlert(osId)),
    listOsIds: () => waitUntilPrepared().then(listOsIds),
    permission: () => getAlertPermission(permissions),
    async showNotification(notification) {
      await waitUntilPrepared();
      await notifee.displayNotification(buildNotification(notification));
    },
    dismissNotifications: () => notifee.cancelDisplayedNotifications(),
    ...observeNotificationPresses(),
  };
}
