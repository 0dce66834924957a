import { nanoid } from 'nanoid';
import { NativeModules } from 'react-native';

/** @returns {import('../adapters/device').BackgroundTask} */
export function createBackgroundTask() {
  return {
    async run(work) {
      const taskId = nanoid();
      NativeModules.VoiceDoBackgroundTask.beginTask(taskId);
      try {
        await work();
      } finally {
        NativeModules.VoiceDoBackgroundTask.endTask(taskId);
      }
    },
  };
}
