import { socketClosed, socketConnected, topicChanged } from '../store/connection';
import { computeBackoffDelayMs } from './backoff';
import { combineStops, runWhileSignedIn } from './subscriptions';

/** Keeps a WebSocket open while the app is signed in, online and in the foreground. */
export function startLiveUpdates({ store, api, adapters }) {
  return runWhileSignedIn(store, () => startSessionSocket(store, api, adapters));
}

function startSessionSocket(store, api, { lifecycle, networkStatus }) {
  let closeSocket = null;
  let reconnectTimer = null;
  let failureCount = 0;

  function disconnect() {
    clearTimeout(reconnectTimer);
    closeSocket?.();
    closeSocket = null;
  }

  function reconnect() {
    disconnect();
    if (!lifecycle.isForeground() || !networkStatus.isOnline()) {
      return;
    }
    closeSocket = api.openSocket({
      onReady() {
        failureCount = 0;
        store.dispatch(socketConnected());
      },
      onTopicChange: topic => store.dispatch(topicChanged(topic)),
      onClose() {
        failureCount += 1;
        reconnectTimer = setTimeout(reconnect, computeBackoffDelayMs(failureCount));
        store.dispatch(socketClosed());
      },
    });
  }

  reconnect();
  return combineStops([
    disconnect,
    lifecycle.subscribe(reconnect),
    networkStatus.subscribe(reconnect),
  ]);
}
