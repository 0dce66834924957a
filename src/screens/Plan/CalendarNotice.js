import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { StyleSheet } from 'react-native';
import { Notice } from '../../components/Notice';
import { useAdapters } from '../../context/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { GUTTER } from '../../theme/metrics';

const ACTION_LABELS = { undetermined: 'Allow access', denied: 'Open Settings' };

/** Says why the timeline has no events: a failed read or a missing permission. */
export function CalendarNotice({ calendar: { permission, error, refresh, requestPermission } }) {
  const { permissions } = useAdapters();
  const grant = useAsyncAction(() =>
    permission === 'denied' ? permissions.openSettings('calendar') : requestPermission(),
  );

  if (error) {
    return (
      <Notice
        tone="danger"
        message="Couldn't read your calendar."
        actionLabel="Retry"
        onAction={refresh}
        style={styles.notice}
      />
    );
  }
  if (!permission || permission === 'granted') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={CalendarOff}
      message={
        grant.error
          ? "Plans ignore your calendar. Allow access in your phone's settings."
          : 'Plans ignore your calendar.'
      }
      actionLabel={ACTION_LABELS[permission]}
      onAction={grant.run}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: GUTTER, marginVertical: 4 },
});
