import { Share } from 'react-native';
import RNFS from 'react-native-fs';

export async function shareJsonFile({ fileName, contents }) {
  const path = `${RNFS.CachesDirectoryPath}/${fileName}`;
  await RNFS.writeFile(path, contents, 'utf8');
  try {
    await Share.share({ url: `file://${path}` });
  } finally {
    await RNFS.unlink(path);
  }
}
