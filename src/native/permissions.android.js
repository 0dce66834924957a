import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import notifee from 'react-native-notify-kit';
import {
  PERMISSIONS,
  canScheduleExactAlarms,
  canUseFullScreenIntent,
  check,
  checkNotifications,
  openSettings,
  request,
  requestNotifications,
} from 'react-native-permissions';
import { ALARMS_CHANNEL_ID, REMINDERS_CHANNEL_ID } from './channelIds';

const SETTINGS_PAGES = {
  exactAlarms: 'alarms',
  fullScreen: 'fullscreen',
  notifications: 'notifications',
};

/** Android does not say whether the user was ever asked, so a refusal is stored under name. */
function createPromptHandler(name, checkResult, requestResult) {
  const refusals = createAsyncStorage('permission-refusals');
  return {
    async getStatus() {
      if ((await checkResult()) === 'granted') {
        return 'granted';
      }
      return (await refusals.getItem(name)) ? 'denied' : 'undetermined';
    },
    async request() {
      if ((await requestResult()) === 'granted') {
        await refusals.removeItem(name);
        return 'granted';
      }
      await refusals.setItem(name, 'true');
      return 'denied';
    },
  };
}

function createRuntimeHandler(permission) {
  return createPromptHandler(
    permission,
    () => check(permission),
    () => request(permission),
  );
}

/** Turning off one of the app's channels silences its alerts as surely as denying the permission. */
function createNotificationsHandler() {
  const handler = createPromptHandler(
    'notifications',
    async () => (await checkNotifications()).status,
    async () => (await requestNotifications()).status,
  );
  async function applyChannelState(status) {
    const channelIds = [ALARMS_CHANNEL_ID, REMINDERS_CHANNEL_ID];
    const blockedFlags = await Promise.all(channelIds.map(id => notifee.isChannelBlocked(id)));
    return blockedFlags.includes(true) ? 'denied' : status;
  }
  return {
    getStatus: () => handler.getStatus().then(applyChannelState),
    request: () => handler.request().then(applyChannelState),
  };
}

/** A special permission has no prompt, only a switch in the system settings. */
function createSwitchHandler(isAllowed) {
  const getStatus = async () => ((await isAllowed()) ? 'granted' : 'denied');
  return { getStatus, request: getStatus };
}

/** @returns {import('../adapters/device').Permissions} */
export function createPermissions() {
  const handlers = {
    calendar: createRuntimeHandler(PERMISSIONS.ANDROID.READ_CALENDAR),
    exactAlarms: createSwitchHandler(canScheduleExactAlarms),
    fullScreen: createSwitchHandler(canUseFullScreenIntent),
    microphone: createRuntimeHandler(PERMISSIONS.ANDROID.RECORD_AUDIO),
    notifications: createNotificationsHandler(),
  };

  return {
    getStatus: async name => handlers[name]?.getStatus() ?? 'unavailable',
    request: async name => handlers[name]?.request() ?? 'unavailable',
    openSettings: name => openSettings(SETTINGS_PAGES[name] ?? 'application'),
  };
}
