import { Linking } from 'react-native';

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

/** Returns React Navigation's linking options for voicedo:// URLs from the OS and from notifications. */
export function createLinking(notifier) {
  return {
    prefixes: ['voicedo://'],
    config,
    getInitialURL: async () => (await notifier.getInitialUrl()) ?? Linking.getInitialURL(),
    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      const unsubscribeFromPress = notifier.subscribeToPress(listener);
      return () => {
        subscription.remove();
        unsubscribeFromPress();
      };
    },
  };
}
