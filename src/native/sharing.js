import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import { shareJsonFile } from './shareJsonFile';

/** @type {import('../adapters/device').Sharing} */
export const sharing = {
  shareJsonFile,
  copyText: text => Clipboard.setString(text),
  openUrl: url => Linking.openURL(url),
};
