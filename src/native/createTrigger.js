import { AlarmType, TriggerType } from 'react-native-notify-kit';

/** On Android the library falls back to an inexact alarm without the exact-alarm permission. */
export function createTrigger(timestamp) {
  return {
    type: TriggerType.TIMESTAMP,
    timestamp,
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  };
}
