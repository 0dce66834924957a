import { NativeModules } from 'react-native';

/** Called after a gap in the signal. A phone's noise gate can cause one too, so Android is asked. */
export function isMicrophoneLost() {
  return NativeModules.VoiceDoDevice.isRecordingSilenced();
}
