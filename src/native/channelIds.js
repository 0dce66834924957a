/** Android notification channels. AlarmNotifications.kt creates the one for alarms. */
export const ALARMS_CHANNEL_ID = 'alarms';
export const REMINDERS_CHANNEL_ID = 'reminders';
