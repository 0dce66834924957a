import { NativeModules } from 'react-native';

/** React Native's Share sends only text on Android. */
export function shareJsonFile({ fileName, contents }) {
  return NativeModules.VoiceDoSharing.shareJsonFile(fileName, contents);
}
