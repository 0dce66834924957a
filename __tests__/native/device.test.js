import NetInfo from '@react-native-community/netinfo';
import { AppRegistry, AppState } from 'react-native';
import { createBackgroundTask as createAndroidTask } from '../../src/native/backgroundTask.android';
import { createBackgroundTask as createIosTask } from '../../src/native/backgroundTask.ios';
import { createClockAndDevice } from '../../src/native/clock';
import { createLifecycle } from '../../src/native/lifecycle.ios';
import { createNetworkStatus } from '../../src/native/networkStatus';
import { convertFromPickerDate, convertToPickerDate } from '../../src/native/pickerValues';
import { emitNativeEvent, mockNativeModule } from './support/nativeModules';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

test('the clock has the new time zone when its subscribers are called', async () => {
  const observedTimezones = [];
  let timezone = 'America/New_York';
  mockNativeModule('VoiceDoDevice', { getClockSettings: () => ({ timezone }) });
  const { clock } = createClockAndDevice();
  clock.subscribe(() => observedTimezones.push(clock.getTimezone()));

  timezone = 'Europe/Lisbon';
  await emitNativeEvent('VoiceDoClockChanged');

  expect(observedTimezones).toEqual(['Europe/Lisbon']);
});

test('a system dialog on iOS is not a lifecycle change', () => {
  const listener = jest.fn();
  createLifecycle().subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(state => emitState(state));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('an unknown connection state counts as online', () => {
  const listener = jest.fn();
  createNetworkStatus().subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  [null, false, true, true].forEach(isConnected => emitState({ isConnected }));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('iOS background time ends when the work fails', async () => {
  const { beginTask, endTask } = mockNativeModule('VoiceDoBackgroundTask', {
    beginTask: jest.fn(),
    endTask: jest.fn(),
  });

  await expect(
    createIosTask().run(() => Promise.reject(new Error('upload failed'))),
  ).rejects.toThrow('upload failed');

  expect(endTask).toHaveBeenCalledWith(beginTask.mock.lastCall[0]);
});

/** Returns the promises of the headless tasks that the native module has started. */
function mockHeadlessTasks() {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReset();
  const headlessTasks = [];
  mockNativeModule('VoiceDoBackgroundTask', {
    async startHeadlessTask(taskKey) {
      const [, provideTask] = registerTask.mock.calls.find(([key]) => key === taskKey);
      headlessTasks.push(provideTask()());
    },
  });
  return headlessTasks;
}

test('the Android headless task lasts until the work ends', async () => {
  const headlessTasks = mockHeadlessTasks();

  createAndroidTask().run(() => new Promise(setImmediate).then(() => 'uploaded'));

  expect(await headlessTasks[0]).toEqual([{ status: 'fulfilled', value: 'uploaded' }]);
});

test('work that never ends does not prolong a later Android headless task', async () => {
  const headlessTasks = mockHeadlessTasks();
  const backgroundTask = createAndroidTask();
  backgroundTask.run(() => new Promise(() => {}));

  backgroundTask.run(async () => 'synced');

  expect(await headlessTasks[1]).toEqual([{ status: 'fulfilled', value: 'synced' }]);
});

test.each([
  ['date', '2027-03-14'],
  ['date', '2027-12-31'],
  ['time', '00:00'],
  ['time', '02:30'],
  ['time', '23:59'],
])('the %s %s round-trips through the system picker', (mode, value) => {
  const pickerDate = convertToPickerDate(mode, value, 'Pacific/Auckland');

  expect(convertFromPickerDate(mode, pickerDate, 'Pacific/Auckland')).toBe(value);
});

test("the system picker gets the instant of a time in the clock's time zone", () => {
  expect(convertToPickerDate('time', '19:00', 'Asia/Tokyo').getUTCHours()).toBe(10);
});
