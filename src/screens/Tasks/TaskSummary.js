import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { REMINDER_ICONS, REMINDER_LABELS } from '../../components/reminderOptions';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { formatDuration } from '../../domain/formatters';
import { useFormatters } from '../../hooks/useFormatters';
import { PRIORITY_COLORS, PRIORITY_LABELS } from '../TaskEditor/priorityOptions';

/** The pressable part of a task's row: title, due date and time, reminder and priority. */
export function TaskSummary({ task, today, ...touchableProps }) {
  const { colors } = useTheme();
  const { formatRelativeDate, formatTime } = useFormatters();
  const isDone = task.status === 'done';
  const isOverdue = !isDone && task.dueDate !== null && task.dueDate < today;
  const hasReminder = task.reminder !== 'none';
  const hasPriority = task.priority !== 'none';
  const detailColor = isOverdue ? 'danger' : 'textMuted';

  const details = [
    task.dueDate && task.dueDate !== today && formatRelativeDate(task.dueDate, today),
    task.dueTime && formatTime(task.dueTime),
    task.durationMin && formatDuration(task.durationMin),
  ].filter(Boolean);

  const spokenParts = [
    task.title,
    isOverdue && 'Overdue',
    ...details,
    hasReminder && REMINDER_LABELS[task.reminder],
    hasPriority && `${PRIORITY_LABELS[task.priority]} priority`,
  ].filter(Boolean);

  return (
    <Touchable aria-label={spokenParts.join(', ')} style={styles.summary} {...touchableProps}>
      <View style={styles.texts}>
        <Text
          variant="row"
          color={isDone ? 'textMuted' : 'text'}
          numberOfLines={3}
          style={isDone && styles.doneTitle}
        >
          {task.title}
        </Text>
        {details.length > 0 && (
          <View style={styles.details}>
            <Text variant="detail" color={detailColor} style={styles.detailText}>
              {details.join(' · ')}
            </Text>
            {hasReminder && (
              <Icon icon={REMINDER_ICONS[task.reminder]} color={detailColor} size={14} />
            )}
          </View>
        )}
      </View>
      {hasPriority && !isDone && (
        <View style={[styles.dot, { backgroundColor: colors[PRIORITY_COLORS[task.priority]] }]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingVertical: 9,
    paddingRight: 14,
  },
  texts: { flex: 1, gap: 1 },
  doneTitle: { textDecorationLine: 'line-through' },
  details: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  detailText: { flexShrink: 1 },
  dot: { width: 9, height: 9, borderRadius: 5 },
});
