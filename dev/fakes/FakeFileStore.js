import { createSpokenAudio } from '../spokenAudio.mjs';

/** @implements {import('../../src/adapters/capture').FileStore} */
export class FakeFileStore {
  #state;

  constructor(state) {
    this.#state = state;
  }

  createUploadPart = async fileName => {
    const recording = this.#state.get().recordings.find(file => file.fileName === fileName);
    if (!recording) {
      throw new Error(`File ${fileName} does not exist`);
    }
    const bytes = createSpokenAudio(recording.words, recording.durationMs);
    return new File([bytes], fileName, { type: 'audio/mp4' });
  };

  deleteFile = async fileName =>
    this.#state.removeWhere('recordings', file => file.fileName === fileName);

  listFiles = async () => this.#state.get().recordings.map(file => file.fileName);

  /** Stores a recording of words and returns it as Recorder.stop() does. */
  addRecording = ({ words, durationMs }) => {
    const fileName = `${crypto.randomUUID()}.m4a`;
    this.#state.append('recordings', { fileName, words, durationMs });
    return { fileName, durationMs };
  };
}
