import { createSound } from 'react-native-nitro-sound';
import { isMicrophoneSilenced } from '../../src/native/microphone';
import { createRecorder } from '../../src/native/recorder';

jest.mock('react-native-fs', () => ({ DocumentDirectoryPath: '/documents', mkdir: jest.fn() }));
jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));
jest.mock('../../src/native/microphone');
jest.useFakeTimers();

function startRecording() {
  const sound = {
    addRecordBackListener: jest.fn(),
    removeRecordBackListener: jest.fn(),
    setSubscriptionDuration: jest.fn(),
    startRecorder: jest.fn(),
    stopRecorder: jest.fn(),
  };
  createSound.mockReturnValue(sound);
  isMicrophoneSilenced.mockReturnValue(false);
  const listeners = { onProgress: jest.fn(), onInterrupt: jest.fn() };
  const recorder = createRecorder();
  const reportProgress = (currentPosition, currentMetering = -30) =>
    sound.addRecordBackListener.mock.lastCall[0]({ currentPosition, currentMetering });
  return { recorder, sound, ...listeners, reportProgress, started: recorder.start(listeners) };
}

async function waitForRecording() {
  const recording = startRecording();
  await recording.started;
  return recording;
}

test('stop returns the name of the recorded file and its duration', async () => {
  const { recorder, sound, reportProgress } = await waitForRecording();
  reportProgress(4200);

  const { fileName, durationMs } = await recorder.stop();

  expect(sound.startRecorder.mock.lastCall[0]).toBe(`/documents/recordings/${fileName}`);
  expect(durationMs).toBe(4200);
});

test.each([
  [-160, 0],
  [-30, 0.5],
  [3, 1],
])('%d dB is level %d', async (decibels, level) => {
  const { onProgress, reportProgress } = await waitForRecording();

  reportProgress(100, decibels);

  expect(onProgress).toHaveBeenCalledWith({ level, durationMs: 100 });
});

test('progress that ends at 0:40 is an interruption that keeps the 40 s', async () => {
  const { recorder, onInterrupt, reportProgress } = await waitForRecording();
  reportProgress(40_000);

  jest.runOnlyPendingTimers();

  expect(onInterrupt).toHaveBeenCalledTimes(1);
  expect(await recorder.stop()).toMatchObject({ durationMs: 40_000 });
});

test.each([
  ['silence from a silenced microphone interrupts', -160, true, 1],
  ['silence from a working microphone does not interrupt', -160, false, 0],
  ["another app's silenced recording does not interrupt", -70, true, 0],
])('%s', async (_description, decibels, isSilenced, interruptCount) => {
  const { onInterrupt, reportProgress } = await waitForRecording();
  isMicrophoneSilenced.mockReturnValue(isSilenced);

  for (let position = 100; position <= 5000; position += 100) {
    jest.advanceTimersByTime(100);
    reportProgress(position, decibels);
  }

  expect(onInterrupt).toHaveBeenCalledTimes(interruptCount);
});

test('a progress event after stop causes no interruption', async () => {
  const { recorder, onInterrupt, reportProgress } = await waitForRecording();
  await recorder.stop();

  reportProgress(100);
  jest.runOnlyPendingTimers();

  expect(onInterrupt).not.toHaveBeenCalled();
});

test('stop waits for a start that is still pending', async () => {
  const { recorder, sound } = startRecording();

  await recorder.stop();

  expect(sound.stopRecorder.mock.invocationCallOrder[0]).toBeGreaterThan(
    sound.startRecorder.mock.invocationCallOrder[0],
  );
});

test('a tap too short to encode gives an empty recording', async () => {
  const { recorder, sound, reportProgress } = await waitForRecording();
  reportProgress(200);
  sound.stopRecorder.mockRejectedValueOnce(new Error('stop failed'));

  expect(await recorder.stop()).toMatchObject({ durationMs: 0 });
});

test('a failure to finish a longer recording is an error', async () => {
  const { recorder, sound, reportProgress } = await waitForRecording();
  reportProgress(5000);
  sound.stopRecorder.mockRejectedValueOnce(new Error('stop failed'));

  await expect(recorder.stop()).rejects.toThrow('stop failed');
});

test("a failed stop is repeated, which cancels the library's progress timer", async () => {
  const { recorder, sound } = await waitForRecording();
  sound.stopRecorder.mockRejectedValueOnce(new Error('stop failed'));

  await recorder.stop();

  expect(sound.stopRecorder).toHaveBeenCalledTimes(2);
});
