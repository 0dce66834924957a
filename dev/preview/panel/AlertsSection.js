import Bell from 'lucide-react-native/icons/bell';
import { formatDateTime } from '../formatTime';
import { ItemList, Section } from './controls';

const KIND_LABELS = {
  alarm: 'Alarm',
  notification: 'Notification',
  timeSensitive: 'Time-sensitive',
};

export function AlertsSection({ adapters: { notifier }, state }) {
  const delivered = state.notifications.map(notification => ({
    key: `delivered-${notification.id}`,
    title: notification.title,
    detail: 'Delivered',
    action: { label: 'Open', onPress: () => notifier.press(notification.url) },
  }));
  const pending = notifier.listAlerts().map(alert => ({
    key: alert.osId,
    title: alert.title,
    detail: `${KIND_LABELS[alert.kind]} · ${formatDateTime(alert.fireAt, state)}`,
    action: { label: 'Fire', onPress: () => notifier.fire(alert.osId) },
  }));
  return (
    <Section
      title="Alerts"
      icon={Bell}
      hint={`${pending.length} scheduled. Each fires on time, silently.`}
    >
      <ItemList
        items={[...delivered, ...pending]}
        emptyText="Give a task a reminder to see it here."
      />
    </Section>
  );
}
