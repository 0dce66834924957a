import { selectCaptures } from '../store/captures';
import { userDataCleared } from '../store/rootActions';
import { createRetryingJob } from './backoff';
import { combineStops, subscribeToAction } from './subscriptions';

/** Deletes the audio files that no capture needs, at launch and when the user's data is cleared. */
export function startAudioCleanup({ store, adapters: { fileStore } }) {
  const job = createRetryingJob(async () => {
    const fileNames = await fileStore.listFiles();
    const neededFileNames = selectCaptures(store.getState())
      .filter(capture => capture.text === null)
      .map(capture => capture.audio.fileName);
    const unusedFileNames = fileNames.filter(fileName => !neededFileNames.includes(fileName));
    await Promise.all(unusedFileNames.map(fileName => fileStore.deleteFile(fileName)));
  });

  job.requestRun();
  return combineStops([job.stop, subscribeToAction(store, userDataCleared, job.requestRun)]);
}
