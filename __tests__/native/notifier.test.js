import notifee, { EventType } from 'react-native-notify-kit';
import { createNotifier } from '../../src/native/notifier';
import { mockNativeModule } from './support/nativeModules';
import { NOW, buildAlert } from './support/notifyKit';

jest.mock('react-native-notify-kit', () => require('./support/notifyKit').createNotifyKitMock());

let alarms;
let notifier;

beforeEach(() => {
  jest.clearAllMocks();
  alarms = mockNativeModule('VoiceDoAlarms', {
    cancelAlarm: jest.fn(),
    listAlarmIds: async () => ['UUID-1'],
    scheduleAlarm: jest.fn(async () => 'UUID-1'),
  });
  notifier = createNotifier({ clock: { now: () => NOW } });
});

function emitEvent(type, url) {
  return notifee.onBackgroundEvent.mock.lastCall[0]({
    type,
    detail: { notification: { data: { url } } },
  });
}

test('an alarm goes to AlarmKit at its instant', async () => {
  await notifier.schedule(buildAlert({ kind: 'alarm' }));

  expect(alarms.scheduleAlarm).toHaveBeenCalledWith('Stretch', Date.parse('2027-01-10T20:00:00Z'));
});

test.each([
  ['notification', 'active'],
  ['timeSensitive', 'timeSensitive'],
])('a %s alert has the %s interruption level and a sound', async (kind, interruptionLevel) => {
  await notifier.schedule(buildAlert({ kind }));

  const [notification] = notifee.createTriggerNotification.mock.lastCall;
  expect(notification.ios).toEqual({ interruptionLevel, sound: 'default' });
});

test('listOsIds returns the ids that schedule gave', async () => {
  const alarmOsId = await notifier.schedule(buildAlert({ kind: 'alarm' }));
  const notificationOsId = await notifier.schedule(buildAlert({ id: 'habit:2' }));
  notifee.getTriggerNotificationIds.mockResolvedValueOnce(['habit:2']);

  expect(await notifier.listOsIds()).toEqual([alarmOsId, notificationOsId]);
});

test('cancel reaches the module that holds each alert', async () => {
  await notifier.cancel(await notifier.schedule(buildAlert({ kind: 'alarm' })));
  await notifier.cancel(await notifier.schedule(buildAlert({ id: 'alarm:2' })));

  expect(alarms.cancelAlarm.mock.calls).toEqual([['UUID-1']]);
  expect(notifee.cancelTriggerNotification.mock.calls).toEqual([['alarm:2']]);
});

test('an alarm in the past is refused', async () => {
  const alert = buildAlert({ kind: 'alarm', fireAt: '2027-01-10T14:59:00Z' });

  await expect(notifier.schedule(alert)).rejects.toThrow('must be in the future');
});

test('only a press reaches subscribers', async () => {
  const listener = jest.fn();
  notifier.subscribeToPress(listener);

  await emitEvent(EventType.DELIVERED, 'voicedo://tasks/1');
  await emitEvent(EventType.PRESS, 'voicedo://habits/2');

  expect(listener.mock.calls).toEqual([['voicedo://habits/2']]);
});

test('a press before any view exists becomes the initial URL', async () => {
  await emitEvent(EventType.PRESS, 'voicedo://tasks/1');

  expect(await notifier.getInitialUrl()).toBe('voicedo://tasks/1');
});

test('the launch notification is returned only once', async () => {
  notifee.getInitialNotification.mockResolvedValue({
    notification: { data: { url: 'voicedo://tasks/1' } },
  });

  expect([await notifier.getInitialUrl(), await notifier.getInitialUrl()]).toEqual([
    'voicedo://tasks/1',
    null,
  ]);
});
