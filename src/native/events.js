import { NativeEventEmitter, Platform } from 'react-native';

/** Subscribes to an event of an app-local module. Only iOS modules count their listeners. */
export function subscribeToModuleEvent(nativeModule, eventName, listener) {
  const emitter = new NativeEventEmitter(Platform.OS === 'ios' ? nativeModule : undefined);
  const subscription = emitter.addListener(eventName, listener);
  return () => subscription.remove();
}

/** Returns a value holder whose subscribers hear every `setValue` that changes the value. */
export function createObservable(initialValue) {
  const listeners = new Set();
  let value = initialValue;

  return {
    getValue: () => value,
    setValue(nextValue) {
      if (nextValue !== value) {
        value = nextValue;
        [...listeners].forEach(listener => listener(nextValue));
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
