import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { NativeModules } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { assistantQueue } from './assistantQueue';
import { createBackgroundTask } from './backgroundTask';
import { billing } from './billing';
import { createCalendarReader } from './calendarReader';
import { createClockAndDevice } from './clock';
import { DateTimePicker } from './DateTimePicker';
import { fileStore } from './fileStore';
import { createLifecycle } from './lifecycle';
import { createNetworkStatus } from './networkStatus';
import { createNotifier } from './notifier';
import { createPermissions } from './permissions';
import { createPlatformSignIn } from './platformSignIn';
import { createRecorder } from './recorder';
import { sharing } from './sharing';
import { tokenStore } from './tokenStore';

/** @returns {import('../adapters').Adapters} */
export function createNativeAdapters({ googleWebClientId }) {
  const { clock, device } = createClockAndDevice();
  const permissions = createPermissions();

  return {
    assistantQueue,
    backgroundTask: createBackgroundTask(),
    billing,
    calendarReader: createCalendarReader(clock),
    clock,
    DateTimePicker,
    device,
    fileStore,
    haptics: { playTick: () => trigger('impactLight') },
    keepAwake: { setEnabled: isEnabled => NativeModules.VoiceDoDevice.setKeepAwake(isEnabled) },
    lifecycle: createLifecycle(),
    networkStatus: createNetworkStatus(),
    notifier: createNotifier({ clock, permissions }),
    permissions,
    platformSignIn: createPlatformSignIn({ googleWebClientId }),
    recorder: createRecorder(),
    sharing,
    storage: createAsyncStorage('voice-do'),
    tokenStore,
  };
}
