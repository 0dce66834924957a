import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { REMINDER_ICONS } from '../../components/reminderOptions';
import { Text } from '../../components/Text';
import { formatSchedule } from '../../domain/habitSchedule';
import { useFormatters } from '../../hooks/useFormatters';

/** The recurrence and time of habit, followed by the icon of its reminder. */
export function ScheduleLine({ habit, variant }) {
  const formatters = useFormatters();
  return (
    <View style={styles.line}>
      <Text variant={variant} color="textMuted" style={styles.text}>
        {formatSchedule(habit, formatters)}
      </Text>
      {habit.reminder !== 'none' && (
        <Icon icon={REMINDER_ICONS[habit.reminder]} color="textMuted" size={14} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
