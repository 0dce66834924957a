import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAdapters } from '../../context/RuntimeContext';
import { useOnBackground } from '../../hooks/useOnBackground';
import { LEVEL_BAR_COUNT } from './LevelMeter';

export const MAX_RECORDING_MS = 120_000;

const INITIAL_STATE = { status: 'starting', durationMs: 0, levels: [] };

/**
 * Drives the microphone. `status` is starting, recording, denied or failed. Stop, the time limit,
 * an interruption and leaving the app all end in onRecorded; only `discard` does not.
 */
export function useRecorder(onRecorded) {
  const { fileStore, haptics, keepAwake, permissions, recorder } = useAdapters();
  const [state, setState] = useState(INITIAL_STATE);
  /** Identifies the attempt that may still start or is recording; null otherwise. */
  const attempt = useRef(null);

  async function hasMicrophonePermission() {
    const status = await permissions.getStatus('microphone');
    return (
      (status === 'undetermined' ? await permissions.request('microphone') : status) === 'granted'
    );
  }

  function handleProgress({ level, durationMs }) {
    setState(current => ({
      ...current,
      durationMs,
      levels: [...current.levels, level].slice(-LEVEL_BAR_COUNT),
    }));
    if (durationMs >= MAX_RECORDING_MS) {
      stop();
    }
  }

  async function start() {
    if (attempt.current) {
      return;
    }
    const thisAttempt = { isRecording: false };
    attempt.current = thisAttempt;
    setState(INITIAL_STATE);
    try {
      const isPermitted = await hasMicrophonePermission();
      if (attempt.current !== thisAttempt) {
        return;
      }
      if (!isPermitted) {
        attempt.current = null;
        setState({ ...INITIAL_STATE, status: 'denied' });
        return;
      }
      thisAttempt.isRecording = true;
      keepAwake.setEnabled(true);
      haptics.playTick();
      await recorder.start({ onProgress: handleProgress, onInterrupt: stop });
      setState(current => ({ ...current, status: 'recording' }));
    } catch {
      attempt.current = null;
      keepAwake.setEnabled(false);
      setState({ ...INITIAL_STATE, status: 'failed' });
    }
  }

  /** Ends the attempt, and passes its recording, if it has one, to handleRecording. */
  async function endAttempt(handleRecording) {
    const isRecording = attempt.current?.isRecording;
    attempt.current = null;
    if (!isRecording) {
      return;
    }
    keepAwake.setEnabled(false);
    haptics.playTick();
    try {
      await handleRecording(await recorder.stop());
    } catch {
      setState({ ...INITIAL_STATE, status: 'failed' });
    }
  }

  const stop = () => endAttempt(onRecorded);
  const discard = () => endAttempt(({ fileName }) => fileStore.deleteFile(fileName));

  useOnBackground(() => attempt.current?.isRecording && stop());
  const stopOnUnmount = useEffectEvent(stop);
  useEffect(() => () => stopOnUnmount(), []);

  return { ...state, start, stop, discard };
}
