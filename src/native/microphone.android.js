import { NativeModules } from 'react-native';

/** Android keeps recording, in silence, while a call or another app has the microphone. */
export function isMicrophoneSilenced() {
  return NativeModules.VoiceDoDevice.isRecordingSilenced();
}
