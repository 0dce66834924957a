import {
  FakeBackgroundTask,
  FakeDevice,
  FakeHaptics,
  FakeKeepAwake,
  FakeLifecycle,
  FakeNetworkStatus,
  FakeSharing,
  FakeTokenStore,
} from './deviceFakes';
import { DeviceState } from './DeviceState';
import { FakeAssistantQueue } from './FakeAssistantQueue';
import { FakeBilling } from './FakeBilling';
import { FakeCalendar } from './FakeCalendar';
import { FakeClock } from './FakeClock';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeFileStore } from './FakeFileStore';
import { FakeNotifier } from './FakeNotifier';
import { FakePermissions } from './FakePermissions';
import { FakePlatformSignIn } from './FakePlatformSignIn';
import { FakeRecorder } from './FakeRecorder';
import { FakeStorage } from './FakeStorage';

const DEFAULT_STATE = {
  platform: 'ios',
  locale: 'en-US',
  uses24HourClock: false,
  timezone: 'America/New_York',
  /** A running clock follows Date.now(), and therefore Jest's fake timers. */
  isClockRunning: false,
  isForeground: true,
  isOnline: true,
  token: null,
  /** Statuses by name. A permission that is not listed is granted. */
  permissions: {},
  promptAnswer: 'granted',
  events: [],
  isCalendarFailing: false,
  pendingAlerts: [],
  scheduleCount: 0,
  isNotifierRefusing: false,
  notifications: [],
  ringingAlarm: null,
  initialUrl: null,
  recordings: [],
  isRecording: false,
  spokenWords: null,
  sampleIndex: 0,
  assistantNotes: [],
  assistantReplies: [],
  purchaseOutcome: 'succeed',
  pendingOrder: null,
  ownedPurchase: null,
  signInOutcome: 'succeed',
  deviceAccountId: 'device-account',
  sharedFile: null,
  copiedText: null,
  openedUrl: null,
};

/** For tests without the fake store and identity services. No server accepts its tokens. */
const UNVERIFIABLE_CONTROL_CLIENT = {
  createPurchase: async ({ store, productId }) => ({ store, purchaseToken: `token-${productId}` }),
  createCredential: async ({ provider, subject }) => ({
    provider,
    identityToken: `token-${subject}`,
  }),
};

/**
 * Returns a fake of every adapter, and the deviceState that they share. Options other than those
 * named override keys of DEFAULT_STATE.
 *
 * @returns {import('../../src/adapters').Adapters & { deviceState: DeviceState }}
 */
export function createFakeAdapters({
  now = '2027-01-10T10:00:00-05:00',
  storage = new FakeStorage(),
  controlClient = UNVERIFIABLE_CONTROL_CLIENT,
  ...stateOverrides
} = {}) {
  const deviceState = new DeviceState({
    ...DEFAULT_STATE,
    clockTime: new Date(now).getTime(),
    clockSetAt: Date.now(),
    ...stateOverrides,
  });
  const clock = new FakeClock(deviceState);
  const fileStore = new FakeFileStore(deviceState);
  const permissions = new FakePermissions(deviceState);
  return {
    assistantQueue: new FakeAssistantQueue(deviceState, clock),
    backgroundTask: new FakeBackgroundTask(),
    billing: new FakeBilling(deviceState, controlClient),
    calendarReader: new FakeCalendar(deviceState, permissions),
    clock,
    DateTimePicker: FakeDateTimePicker,
    device: new FakeDevice(deviceState),
    deviceState,
    fileStore,
    haptics: new FakeHaptics(),
    keepAwake: new FakeKeepAwake(),
    lifecycle: new FakeLifecycle(deviceState),
    networkStatus: new FakeNetworkStatus(deviceState),
    notifier: new FakeNotifier(deviceState, clock, permissions),
    permissions,
    platformSignIn: new FakePlatformSignIn(deviceState, controlClient),
    recorder: new FakeRecorder(deviceState, clock, fileStore),
    sharing: new FakeSharing(deviceState),
    storage,
    tokenStore: new FakeTokenStore(deviceState),
  };
}
