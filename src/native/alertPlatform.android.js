import { NativeModules } from 'react-native';
import notifee, { AndroidImportance } from 'react-native-notify-kit';
import { REMINDERS_CHANNEL_ID } from './channelIds';
import { createTrigger } from './createTrigger';

/** AlarmManager throws at 500 alarms, and libraries may hold a few. */
export const MAX_ALERT_COUNT = 450;

const NOTIFICATION_OPTIONS = {
  channelId: REMINDERS_CHANNEL_ID,
  pressAction: { id: 'default', launchActivity: 'default' },
  showTimestamp: true,
  smallIcon: 'ic_notification',
};

/** The library parses a title and a body as HTML on Android. */
function escapeHtml(text) {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

function rescheduleNotification({ notification: { id, title, body, data }, trigger }) {
  return notifee.createTriggerNotification(
    { id, title, body, data, android: NOTIFICATION_OPTIONS },
    createTrigger(Number(trigger.timestamp)),
  );
}

async function rescheduleNotifications(clock) {
  const entries = await notifee.getTriggerNotifications();
  const futureEntries = entries.filter(({ trigger }) => Number(trigger.timestamp) > clock.now());
  await Promise.all(futureEntries.map(rescheduleNotification));
}

/** A force stop clears AlarmManager but not the stored alerts, so each launch sets them again. */
export async function prepareAlerts(clock) {
  await notifee.createChannel({
    id: REMINDERS_CHANNEL_ID,
    name: 'Reminders',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await NativeModules.VoiceDoAlarms.rescheduleAlarms();
  await rescheduleNotifications(clock);
}

/** Resolves to the id that the native module knows the alarm by. */
export async function scheduleAlarm({ id, title, localDateTime }) {
  await NativeModules.VoiceDoAlarms.scheduleAlarm(id, title, localDateTime);
  return id;
}

export function buildNotification({ id, title, body, url }) {
  return {
    id,
    title: escapeHtml(title),
    body: escapeHtml(body),
    data: { url },
    android: NOTIFICATION_OPTIONS,
  };
}
