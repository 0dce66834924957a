import { Appearance } from 'react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createFakeAdapters } from '../../fakes';
import { createSampleEvents } from '../../sampleData/calendarEvents.mjs';
import { controlClient } from '../controlClient';
import { DEVICE_STATE_KEY } from '../savedState.mjs';

const ALERT_POLL_INTERVAL_MS = 1000;

/** Returns fakes whose state survives a reload, as a phone's survives a relaunch of the app. */
export function createPreviewAdapters() {
  const adapters = createFakeAdapters({
    now: Date.now(),
    isClockRunning: true,
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    permissions: {
      microphone: 'undetermined',
      calendar: 'undetermined',
      notifications: 'undetermined',
      alarms: 'undetermined',
    },
    events: createSampleEvents(),
    // null follows the browser.
    colorScheme: null,
    ...JSON.parse(localStorage.getItem(DEVICE_STATE_KEY)),
    isForeground: true,
    isRecording: false,
    // In a browser this is backed by IndexedDB, which has room for a large account.
    storage: createAsyncStorage('voice-do'),
    controlClient,
  });
  const { deviceState, notifier } = adapters;
  // An export can exceed the quota of localStorage, so sharedFile is not saved.
  deviceState.subscribe(() =>
    localStorage.setItem(
      DEVICE_STATE_KEY,
      JSON.stringify({ ...deviceState.get(), sharedFile: null }),
    ),
  );
  Appearance.setColorScheme(deviceState.get().colorScheme);
  deviceState.subscribeToKey('colorScheme', Appearance.setColorScheme);
  setInterval(notifier.fireDueAlerts, ALERT_POLL_INTERVAL_MS);
  return adapters;
}
