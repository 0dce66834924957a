import { NativeModules, Platform } from 'react-native';
import { createObservable, subscribeToModuleEvent } from './events';

function readSettings() {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return { ...NativeModules.VoiceDoDevice.getClockSettings(), locale };
}

/**
 * Both adapters answer from one copy of the system settings, because rendering reads them often.
 * @returns {{ clock: import('../adapters/device').Clock, device: import('../adapters/device').Device }}
 */
export function createClockAndDevice() {
  const settings = createObservable(readSettings());

  subscribeToModuleEvent(NativeModules.VoiceDoDevice, 'VoiceDoClockChanged', () =>
    settings.setValue(readSettings()),
  );

  return {
    clock: {
      now: () => Date.now(),
      getTimezone: () => settings.getValue().timezone,
      subscribe: listener => settings.subscribe(() => listener()),
    },
    device: {
      platform: Platform.OS,
      getLocale: () => settings.getValue().locale,
      uses24HourClock: () => settings.getValue().uses24HourClock,
    },
  };
}
