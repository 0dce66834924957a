import notifee from 'react-native-notify-kit';
import { createNotifier } from '../../src/native/notifier';
import { mockNativeModule } from './support/nativeModules';
import { NOW, buildAlert } from './support/notifyKit';

jest.mock('react-native-notify-kit', () => require('./support/notifyKit').createNotifyKitMock());
jest.mock('../../src/native/alertPlatform', () =>
  require('../../src/native/alertPlatform.android'),
);

function createAndroidNotifier() {
  const alarms = mockNativeModule('VoiceDoAlarms', {
    listAlarmIds: async () => [],
    rescheduleAlarms: jest.fn(),
    scheduleAlarm: jest.fn(),
  });
  return { alarms, notifier: createNotifier({ clock: { now: () => NOW } }) };
}

afterEach(() => jest.clearAllMocks());

test('an alarm is stored with its local time', async () => {
  const { alarms, notifier } = createAndroidNotifier();

  await notifier.schedule(buildAlert({ kind: 'alarm' }));

  expect(alarms.scheduleAlarm).toHaveBeenCalledWith('task-1', 'Stretch', '2027-01-10T15:00');
});

test('markup in a title stays text', async () => {
  const { notifier } = createAndroidNotifier();

  await notifier.showNotification(buildAlert({ title: 'Fix <b> & <i>' }));

  expect(notifee.displayNotification.mock.lastCall[0].title).toBe('Fix &lt;b&gt; &amp; &lt;i&gt;');
});

test('each launch sets the alarms again, once', async () => {
  const { alarms, notifier } = createAndroidNotifier();

  await Promise.all([notifier.listOsIds(), notifier.listOsIds()]);

  expect(alarms.rescheduleAlarms).toHaveBeenCalledTimes(1);
});

test('each launch sets the future notifications again', async () => {
  notifee.getTriggerNotifications.mockResolvedValueOnce([
    { notification: { id: 'past' }, trigger: { timestamp: NOW - 1 } },
    { notification: { id: 'future' }, trigger: { timestamp: NOW + 1 } },
  ]);

  await createAndroidNotifier().notifier.listOsIds();

  expect(notifee.createTriggerNotification.mock.calls).toMatchObject([
    [{ id: 'future' }, { timestamp: NOW + 1 }],
  ]);
});

test('a failed preparation runs again on the next call', async () => {
  const { alarms, notifier } = createAndroidNotifier();
  alarms.rescheduleAlarms.mockRejectedValueOnce(new Error('AlarmManager failed'));
  await expect(notifier.listOsIds()).rejects.toThrow('AlarmManager failed');

  expect(await notifier.listOsIds()).toEqual([]);
});
