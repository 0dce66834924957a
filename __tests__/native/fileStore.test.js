import RNFS from 'react-native-fs';
import { fileStore } from '../../src/native/fileStore';

jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: async path => path === '/documents/recordings/saved.m4a',
  mkdir: jest.fn(),
  readDir: async () => [{ name: 'saved.m4a' }],
  unlink: jest.fn(),
}));

test('an upload part points at the recording', async () => {
  expect(await fileStore.createUploadPart('saved.m4a')).toEqual({
    uri: 'file:///documents/recordings/saved.m4a',
    name: 'saved.m4a',
    type: 'audio/mp4',
  });
});

test('an upload part for a missing recording is an error', async () => {
  await expect(fileStore.createUploadPart('missing.m4a')).rejects.toThrow('missing.m4a');
});

test('only an existing recording is unlinked', async () => {
  await fileStore.deleteFile('missing.m4a');
  await fileStore.deleteFile('saved.m4a');

  expect(RNFS.unlink.mock.calls).toEqual([['/documents/recordings/saved.m4a']]);
});

test('the recordings directory is excluded from backups', async () => {
  await fileStore.listFiles();

  expect(RNFS.mkdir).toHaveBeenCalledWith('/documents/recordings', {
    NSURLIsExcludedFromBackupKey: true,
  });
});
