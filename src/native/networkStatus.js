import NetInfo from '@react-native-community/netinfo';
import { createObservable } from './events';

/** @returns {import('../adapters/device').NetworkStatus} */
export function createNetworkStatus() {
  const isOnline = createObservable(true);

  // NetInfo would otherwise poll a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => isOnline.setValue(isConnected !== false));

  return { isOnline: isOnline.getValue, subscribe: isOnline.subscribe };
}
