/** Stand-ins for what the OS draws over the app. */
import { useEffect, useState } from 'react';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTheme } from '../../../src/context/ThemeContext';
import { formatClockTime } from '../formatTime';
import { useDeviceState, useDeviceTime } from '../useDeviceState';

const BANNER_DURATION_MS = 8000;

function SystemBars({ adapters, state, isOverDark }) {
  const { digits } = formatClockTime(useDeviceTime(adapters), state);
  const icons = state.isOnline ? [Signal, Wifi, BatteryFull] : [Plane, BatteryFull];
  return (
    <div aria-hidden className={isOverDark ? 'system-bars over-dark' : 'system-bars'}>
      <div className="status-bar" data-time={digits}>
        {icons.map((Icon, index) => (
          <Icon key={index} color="currentColor" size={Icon === BatteryFull ? 22 : 17} />
        ))}
      </div>
      <div className="home-indicator" />
    </div>
  );
}

function AlarmScreen({ alarm, state, onStop }) {
  const { digits, period } = formatClockTime(alarm.fireAt, state);
  return (
    <div role="alertdialog" aria-label="Alarm" className="system-screen alarm">
      <div className="alarm-rings">
        <AlarmClock color="currentColor" size={52} />
      </div>
      <p className="alarm-time">
        {digits}
        <small>{period}</small>
      </p>
      <p className="alarm-title">{alarm.title}</p>
      <button onClick={onStop}>Stop</button>
    </div>
  );
}

function SystemLauncher({ onOpen }) {
  return (
    <div className="system-screen home">
      <button aria-label="Open Voice Do" className="app-icon" onClick={onOpen}>
        <AudioLines color="currentColor" size={38} />
      </button>
      <p>Voice Do is in the background.</p>
    </div>
  );
}

function NotificationBanner({ notification, onPress }) {
  return (
    <button aria-label={`Notification: ${notification.title}`} className="banner" onClick={onPress}>
      <span className="app-icon">
        <AudioLines color="currentColor" size={22} />
      </span>
      <span className="banner-text">
        <strong>{notification.title}</strong>
        {notification.body}
      </span>
      <small>now</small>
    </button>
  );
}

/** Returns the notification that was delivered within the last BANNER_DURATION_MS, if any. */
function useBannerNotification(notifications) {
  const [shownNotifications, setShownNotifications] = useState(notifications);
  useEffect(() => {
    const timer = setTimeout(() => setShownNotifications(notifications), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notifications]);
  return notifications.findLast(notification => !shownNotifications.includes(notification));
}

export function SystemUi({ adapters }) {
  const { lifecycle, notifier } = adapters;
  const { isDark } = useTheme();
  const state = useDeviceState(adapters);
  const notification = useBannerNotification(state.notifications);
  const { isForeground, ringingAlarm } = state;
  return (
    <>
      {!isForeground && <SystemLauncher onOpen={() => lifecycle.setForeground(true)} />}
      {ringingAlarm && (
        <AlarmScreen alarm={ringingAlarm} state={state} onStop={notifier.stopAlarm} />
      )}
      {notification && (
        <NotificationBanner
          notification={notification}
          onPress={() => notifier.press(notification.url)}
        />
      )}
      <SystemBars
        adapters={adapters}
        state={state}
        isOverDark={isDark || !isForeground || Boolean(ringingAlarm)}
      />
    </>
  );
}
