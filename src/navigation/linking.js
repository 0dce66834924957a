import { Linking } from 'react-native';
import { combineStops } from '../services/subscriptions';
import { selectIsSignedIn } from '../store/session';

const config = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Tasks: { path: 'tasks', alias: [':captureMode(record|note)'] },
        Plan: 'plan',
        Habits: 'habits',
        Settings: 'settings',
      },
    },
    Task: 'tasks/:taskId',
    Habit: 'habits/:habitId',
  },
};

/**
 * Returns React Navigation's linking options for voicedo:// URLs from the OS and from notifications.
 * Each URL is delivered once. One that arrives while signed out becomes the initial URL of the
 * NavigationContainer that mounts at the next sign-in.
 */
export function createLinking({ store, adapters: { notifier } }) {
  let isLaunchUrlRead = false;
  let deferredUrl = null;

  async function getInitialURL() {
    // Linking keeps returning the launch URL for the life of the process.
    if (!isLaunchUrlRead) {
      isLaunchUrlRead = true;
      deferredUrl = (await notifier.getInitialUrl()) ?? (await Linking.getInitialURL());
    }
    if (!selectIsSignedIn(store.getState())) {
      return null;
    }
    const url = deferredUrl;
    deferredUrl = null;
    return url;
  }

  function subscribe(listener) {
    function handleUrl(url) {
      if (selectIsSignedIn(store.getState())) {
        listener(url);
      } else {
        deferredUrl = url;
      }
    }

    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return combineStops([() => subscription.remove(), notifier.subscribeToPress(handleUrl)]);
  }

  return { prefixes: ['voicedo://'], config, getInitialURL, subscribe };
}
