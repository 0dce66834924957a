import { NativeModules } from 'react-native';

/** iOS silently drops pending notifications beyond 64. */
export const MAX_ALERT_COUNT = 64;

/** iOS keeps pending alerts across restarts and needs no channels. */
export async function prepareAlerts() {}

/** Resolves to the UUID that AlarmKit knows the alarm by. */
export function scheduleAlarm({ title, fireAt }) {
  return NativeModules.VoiceDoAlarms.scheduleAlarm(title, Date.parse(fireAt));
}

export function buildNotification({ id, kind, title, body, url }) {
  const interruptionLevel = kind === 'timeSensitive' ? 'timeSensitive' : 'active';
  return { id, title, body, data: { url }, ios: { sound: 'default', interruptionLevel } };
}
