import notifee, { EventType } from 'react-native-notify-kit';

/**
 * Delivers the URL of a pressed notification. JavaScript can be running with no view, so a press
 * that nothing listens to is kept for getInitialUrl.
 */
export function observeNotificationPresses() {
  const listeners = new Set();
  let pendingUrl = null;
  let isLaunchNotificationRead = false;

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      const { url } = detail.notification.data;
      pendingUrl = listeners.size === 0 ? url : null;
      listeners.forEach(listener => listener(url));
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async getInitialUrl() {
      // After the launch, the library would return a press that was already delivered.
      const launch = isLaunchNotificationRead ? null : await notifee.getInitialNotification();
      const url = pendingUrl ?? launch?.notification.data.url ?? null;
      isLaunchNotificationRead = true;
      pendingUrl = null;
      return url;
    },
    subscribeToPress(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
