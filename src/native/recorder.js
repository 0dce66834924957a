import { nanoid } from 'nanoid';
import { createSound } from 'react-native-nitro-sound';
import { createRecordingsDirectory, getRecordingPath } from './fileStore';
import { isMicrophoneSilenced } from './microphone';

const PROGRESS_INTERVAL_SECONDS = 0.1;
const SIGNAL_TIMEOUT_MS = 1500;
const NO_SIGNAL_DECIBELS = -160;
const METER_FLOOR_DECIBELS = -60;
const MIN_ENCODABLE_DURATION_MS = 1000;

/** Mono AAC at 22.05 kHz and 64 kbit/s, about 1 MB for 120 s. */
const AUDIO_SETTINGS = { AudioQuality: 'low' };

function convertDecibelsToLevel(decibels) {
  return Math.min(1, Math.max(0, 1 - decibels / METER_FLOOR_DECIBELS));
}

/**
 * The library reports no interruption: iOS stops its progress events and Android records silence.
 * Both are detected as a gap in the signal.
 */
function createRecordingSession({ onProgress, onInterrupt }) {
  const sound = createSound();
  const fileName = `${nanoid()}.m4a`;
  let durationMs = 0;
  let isListening = false;
  let signalTimer;

  function restartSignalTimer() {
    clearTimeout(signalTimer);
    signalTimer = setTimeout(onInterrupt, SIGNAL_TIMEOUT_MS);
  }

  function handleProgress({ currentPosition, currentMetering }) {
    durationMs = currentPosition;
    // A noise gate or a headset that is still connecting also gives NO_SIGNAL_DECIBELS.
    if (currentMetering > NO_SIGNAL_DECIBELS || !isMicrophoneSilenced()) {
      restartSignalTimer();
    }
    onProgress({ level: convertDecibelsToLevel(currentMetering), durationMs });
  }

  async function startRecording() {
    await createRecordingsDirectory();
    sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
    await sound.startRecorder(getRecordingPath(fileName), AUDIO_SETTINGS, true);
    isListening = true;
    // An event that was queued before stopRecording can still arrive after it.
    sound.addRecordBackListener(progress => isListening && handleProgress(progress));
    restartSignalTimer();
  }

  async function stopRecording() {
    isListening = false;
    sound.removeRecordBackListener();
    clearTimeout(signalTimer);
    try {
      await sound.stopRecorder();
    } catch (error) {
      // A failed stop leaves the library's progress timer running, and a second stop cancels it.
      await sound.stopRecorder();
      // Android's MediaRecorder throws when it is stopped before it has encoded any audio.
      if (durationMs >= MIN_ENCODABLE_DURATION_MS) {
        throw error;
      }
      return { fileName, durationMs: 0 };
    }
    return { fileName, durationMs };
  }

  return { startRecording, stopRecording };
}

/** @returns {import('../adapters/capture').Recorder} */
export function createRecorder() {
  let session;
  let startPromise;

  return {
    start(listeners) {
      session = createRecordingSession(listeners);
      startPromise = session.startRecording();
      return startPromise;
    },
    stop() {
      return startPromise.then(session.stopRecording);
    },
  };
}
