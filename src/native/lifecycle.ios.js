import { AppState } from 'react-native';
import { createObservable } from './events';

/** @returns {import('../adapters/device').Lifecycle} */
export function createLifecycle() {
  const isForeground = createObservable(AppState.currentState !== 'background');

  AppState.addEventListener('change', state => {
    // A system dialog, Control Center and the app switcher only make the app inactive.
    if (state !== 'inactive') {
      isForeground.setValue(state === 'active');
    }
  });

  return { isForeground: isForeground.getValue, subscribe: isForeground.subscribe };
}
