import { NativeModules } from 'react-native';
import {
  PERMISSIONS,
  check,
  checkNotifications,
  openSettings,
  request,
  requestNotifications,
} from 'react-native-permissions';

/** On iOS the library's "denied" means that the user has not been asked yet. */
const STATUSES_BY_RESULT = {
  blocked: 'denied',
  denied: 'undetermined',
  granted: 'granted',
  limited: 'granted',
  unavailable: 'unavailable',
};

const createHandler = permission => ({
  getStatus: async () => STATUSES_BY_RESULT[await check(permission)],
  request: async () => STATUSES_BY_RESULT[await request(permission)],
});

/** @returns {import('../adapters/device').Permissions} */
export function createPermissions() {
  const handlers = {
    alarms: {
      getStatus: () => NativeModules.VoiceDoAlarms.getAuthorization(),
      request: () => NativeModules.VoiceDoAlarms.requestAuthorization(),
    },
    calendar: createHandler(PERMISSIONS.IOS.CALENDARS),
    microphone: createHandler(PERMISSIONS.IOS.MICROPHONE),
    notifications: {
      getStatus: async () => STATUSES_BY_RESULT[(await checkNotifications()).status],
      request: async () =>
        STATUSES_BY_RESULT[(await requestNotifications(['alert', 'sound'])).status],
    },
  };

  return {
    getStatus: async name => handlers[name]?.getStatus() ?? 'unavailable',
    request: async name => handlers[name]?.request() ?? 'unavailable',
    openSettings: name => openSettings(name === 'notifications' ? 'notifications' : 'application'),
  };
}
