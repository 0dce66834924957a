/* eslint-env jest */

/** The library's own enums around a mock of its native calls. */
export function createNotifyKitMock() {
  const notifee = {
    cancelTriggerNotification: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
    getTriggerNotificationIds: jest.fn(async () => []),
    getTriggerNotifications: jest.fn(async () => []),
    isChannelBlocked: jest.fn(async () => false),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  };
  const { AlarmType, AndroidImportance, EventType, TriggerType } = jest.requireActual(
    'react-native-notify-kit/jest-mock',
  );
  return {
    __esModule: true,
    default: notifee,
    AlarmType,
    AndroidImportance,
    EventType,
    TriggerType,
  };
}

export const NOW = Date.parse('2027-01-10T15:00:00Z');

export function buildAlert(overrides) {
  return {
    id: 'task-1',
    kind: 'notification',
    title: 'Stretch',
    body: '3:00 PM',
    url: 'voicedo://tasks/1',
    fireAt: '2027-01-10T20:00:00.000Z',
    localDateTime: '2027-01-10T15:00',
    ...overrides,
  };
}
