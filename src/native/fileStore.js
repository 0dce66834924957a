import RNFS from 'react-native-fs';

const RECORDINGS_DIRECTORY = `${RNFS.DocumentDirectoryPath}/recordings`;

/** The absolute path changes when iOS updates the app, so only fileName may be stored. */
export function getRecordingPath(fileName) {
  return `${RECORDINGS_DIRECTORY}/${fileName}`;
}

export function createRecordingsDirectory() {
  return RNFS.mkdir(RECORDINGS_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
}

/** @type {import('../adapters/capture').FileStore} */
export const fileStore = {
  async createUploadPart(fileName) {
    const path = getRecordingPath(fileName);
    if (!(await RNFS.exists(path))) {
      throw new Error(`No recording exists with fileName ${fileName}`);
    }
    return { uri: `file://${path}`, name: fileName, type: 'audio/mp4' };
  },
  async deleteFile(fileName) {
    const path = getRecordingPath(fileName);
    if (await RNFS.exists(path)) {
      await RNFS.unlink(path);
    }
  },
  async listFiles() {
    await createRecordingsDirectory();
    const entries = await RNFS.readDir(RECORDINGS_DIRECTORY);
    return entries.map(entry => entry.name);
  },
};
