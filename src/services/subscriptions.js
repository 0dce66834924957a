import { addListener } from '@reduxjs/toolkit';
import { socketConnected, topicChanged } from '../store/connection';
import { selectIsSignedIn } from '../store/session';
import { selectIsOnline } from '../store/sync';

/** Returns one function that calls each of stopFunctions. */
export function combineStops(stopFunctions) {
  return () => stopFunctions.forEach(stop => stop());
}

/** Calls listener with the payload after each action of actionCreator has been reduced. */
export function subscribeToAction(store, actionCreator, listener) {
  return store.dispatch(addListener({ actionCreator, effect: action => listener(action.payload) }));
}

/** Calls listener with the new and the previous value whenever the result of selector changes. */
export function subscribeToSelector(store, selector, listener) {
  let lastValue = selector(store.getState());
  return store.subscribe(() => {
    const previousValue = lastValue;
    lastValue = selector(store.getState());
    if (lastValue !== previousValue) {
      listener(lastValue, previousValue);
    }
  });
}

/**
 * Calls listener when the server can be asked again and changes may have been missed: the network
 * or the server is back, or the WebSocket has connected.
 */
export function subscribeToReconnect(store, listener) {
  return combineStops([
    subscribeToAction(store, socketConnected, () => listener()),
    subscribeToSelector(store, selectIsOnline, isOnline => isOnline && listener()),
  ]);
}

/** Calls listener when the server announces a change of topic. */
export function subscribeToTopic(store, topic, listener) {
  return subscribeToAction(
    store,
    topicChanged,
    changedTopic => changedTopic === topic && listener(),
  );
}

/** Calls listener each time that the app returns to the foreground. */
export function subscribeToForeground(lifecycle, listener) {
  return lifecycle.subscribe(isForeground => isForeground && listener());
}

/** Runs a service during each session. startService returns the function that stops it. */
export function runWhileSignedIn(store, startService) {
  let stopService = null;

  function setIsRunning(isRunning) {
    stopService?.();
    stopService = isRunning ? startService() : null;
  }

  const unsubscribe = subscribeToSelector(store, selectIsSignedIn, setIsRunning);
  setIsRunning(selectIsSignedIn(store.getState()));
  return combineStops([unsubscribe, () => setIsRunning(false)]);
}
