import { AppRegistry, NativeModules } from 'react-native';

const WORK_TASK_KEY = 'VoiceDoBackgroundWork';

/** Started by TimezoneChangeReceiver.kt. It only keeps the process alive for the alert scheduler. */
const TIMEZONE_TASK_KEY = 'VoiceDoTimezoneChange';
const TIMEZONE_TASK_DURATION_MS = 15_000;

/**
 * Android gives JavaScript background time for as long as a headless task's promise is pending.
 * @returns {import('../adapters/device').BackgroundTask}
 */
export function createBackgroundTask() {
  const unassignedWork = new Set();

  /** Work is assigned once, so one that never settles does not prolong every later headless task. */
  function waitForUnassignedWork() {
    const assignedWork = [...unassignedWork];
    unassignedWork.clear();
    return Promise.allSettled(assignedWork);
  }

  AppRegistry.registerHeadlessTask(WORK_TASK_KEY, () => waitForUnassignedWork);
  AppRegistry.registerHeadlessTask(
    TIMEZONE_TASK_KEY,
    () => () => new Promise(resolve => setTimeout(resolve, TIMEZONE_TASK_DURATION_MS)),
  );

  return {
    async run(work) {
      const workPromise = work();
      unassignedWork.add(workPromise);
      NativeModules.VoiceDoBackgroundTask.startHeadlessTask(WORK_TASK_KEY).catch(error =>
        console.warn('Android refused background time; work continues without it', error),
      );
      try {
        await workPromise;
      } finally {
        unassignedWork.delete(workPromise);
      }
    },
  };
}
