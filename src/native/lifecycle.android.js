import { NativeModules } from 'react-native';
import { createObservable, subscribeToModuleEvent } from './events';

/** @returns {import('../adapters/device').Lifecycle} */
export function createLifecycle() {
  const isForeground = createObservable(NativeModules.VoiceDoLifecycle.isForeground());

  subscribeToModuleEvent(NativeModules.VoiceDoLifecycle, 'VoiceDoLifecycleChanged', () =>
    isForeground.setValue(NativeModules.VoiceDoLifecycle.isForeground()),
  );

  return { isForeground: isForeground.getValue, subscribe: isForeground.subscribe };
}
