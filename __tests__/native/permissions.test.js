import notifee from 'react-native-notify-kit';
import { canScheduleExactAlarms, check, openSettings, request } from 'react-native-permissions';
import { createPermissions as createAndroidPermissions } from '../../src/native/permissions.android';
import { createPermissions as createIosPermissions } from '../../src/native/permissions.ios';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-notify-kit', () => require('./support/notifyKit').createNotifyKitMock());
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

describe('on iOS', () => {
  test.each([
    ['denied', 'undetermined'],
    ['blocked', 'denied'],
    ['granted', 'granted'],
  ])('the library result %s is %s', async (result, expectedStatus) => {
    check.mockResolvedValue(result);

    expect(await createIosPermissions().getStatus('microphone')).toBe(expectedStatus);
  });

  test('an Android permission is unavailable', async () => {
    expect(await createIosPermissions().request('exactAlarms')).toBe('unavailable');
  });
});

describe('on Android', () => {
  test('a permission is undetermined until it is refused, also after a relaunch', async () => {
    check.mockResolvedValue('denied');
    request.mockResolvedValue('denied');
    expect(await createAndroidPermissions().getStatus('calendar')).toBe('undetermined');

    await createAndroidPermissions().request('calendar');

    expect(await createAndroidPermissions().getStatus('calendar')).toBe('denied');
  });

  test('an expired one-time grant can be requested again', async () => {
    const permissions = createAndroidPermissions();
    request.mockResolvedValueOnce('denied').mockResolvedValueOnce('granted');
    await permissions.request('microphone');
    await permissions.request('microphone');

    check.mockResolvedValue('denied');

    expect(await permissions.getStatus('microphone')).toBe('undetermined');
  });

  test('a blocked channel counts as denied notifications', async () => {
    notifee.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await createAndroidPermissions().getStatus('notifications')).toBe('denied');
  });

  test('exact alarms are denied while their switch is off', async () => {
    canScheduleExactAlarms.mockResolvedValue(false);

    expect(await createAndroidPermissions().getStatus('exactAlarms')).toBe('denied');
  });

  test.each([
    ['exactAlarms', 'alarms'],
    ['fullScreen', 'fullscreen'],
    ['notifications', 'notifications'],
    ['microphone', 'application'],
  ])('%s opens the %s settings page', async (name, expectedPage) => {
    await createAndroidPermissions().openSettings(name);

    expect(openSettings).toHaveBeenLastCalledWith(expectedPage);
  });
});
