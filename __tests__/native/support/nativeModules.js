import { DeviceEventEmitter, NativeModules } from 'react-native';

/** Installs methods as an app-local module, with the listener counting that iOS modules have. */
export function mockNativeModule(moduleName, methods = {}) {
  NativeModules[moduleName] = { addListener() {}, removeListeners() {}, ...methods };
  return NativeModules[moduleName];
}

/** Emits a native event and waits for the promises that its listeners started. */
export async function emitNativeEvent(eventName, payload) {
  DeviceEventEmitter.emit(eventName, payload);
  await new Promise(setImmediate);
}
