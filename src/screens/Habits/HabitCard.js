import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import { memo } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { Icon } from '../../components/Icon';
import { REMINDER_LABELS } from '../../components/reminderOptions';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatSchedule } from '../../domain/habitSchedule';
import { isOccurrence } from '../../domain/recurrence';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useFormatters } from '../../hooks/useFormatters';
import { setHabitChecked } from '../../store/habits';
import { TOUCH_TARGET, radii } from '../../theme/metrics';
import { ScheduleLine } from './ScheduleLine';
import { useHabitHistory } from './useHabitHistory';

const RECENT_RESULT_COUNT = 7;

/** One mark for each recent occurrence, the latest on the right. A new habit has empty ones. */
function RecentResults({ results }) {
  const styles = useStyles();
  return (
    <View style={styles.marks}>
      {Array.from({ length: RECENT_RESULT_COUNT }, (_, index) => {
        const result = results.at(index - RECENT_RESULT_COUNT);
        return (
          <View
            key={index}
            style={[styles.mark, result?.isDone && styles.doneMark, !result && styles.unusedMark]}
          />
        );
      })}
    </View>
  );
}

export const HabitCard = memo(function HabitCard({ habit, today }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { results, streak, isCheckedToday, nextDate } = useHabitHistory(habit, today);
  const isDueToday = isOccurrence(habit, today);
  const recentResults = results.slice(-RECENT_RESULT_COUNT);
  const doneCount = recentResults.filter(result => result.isDone).length;
  const nextText = `Next: ${formatters.formatRelativeDate(nextDate, today)}`;

  const accessibleName = [
    habit.title,
    formatSchedule(habit, formatters),
    habit.reminder !== 'none' && REMINDER_LABELS[habit.reminder],
    nextText,
    `Streak: ${streak}`,
    recentResults.length > 0 && `${doneCount} of the last ${recentResults.length} done`,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={accessibleName}
        onPress={() => navigation.navigate('Habit', { habitId: habit.id })}
        style={styles.summary}
      >
        <View style={[styles.titles, isDueToday && styles.titlesBesideCheckbox]}>
          <Text variant="row" numberOfLines={3}>
            {habit.title}
          </Text>
          <ScheduleLine habit={habit} variant="detail" />
        </View>
        <View style={styles.progress}>
          <RecentResults results={recentResults} />
          <View style={styles.status}>
            {streak > 0 && (
              <View style={styles.streak}>
                <Icon icon={Flame} color="warning" size={15} />
                <Text variant="detailStrong" color="warning">
                  {streak}
                </Text>
              </View>
            )}
            <Text variant="detail" color="textMuted" style={styles.nextText}>
              {nextText}
            </Text>
          </View>
        </View>
      </Touchable>
      {isDueToday && (
        <Checkbox
          // A recycled card must not animate from the state of its previous habit.
          key={habit.id}
          label={habit.title}
          size={36}
          isChecked={isCheckedToday}
          onChange={isChecked => dispatch(setHabitChecked(habit.id, today, isChecked))}
          style={styles.checkbox}
        />
      )}
    </Card>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  card: { marginBottom: 12, padding: 0 },
  summary: { gap: 12, padding: 14 },
  titles: { gap: 1 },
  titlesBesideCheckbox: { paddingRight: TOUCH_TARGET },
  checkbox: { position: 'absolute', top: 0, right: 0, padding: 14 },
  progress: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  marks: { flexDirection: 'row', flexGrow: 100, flexBasis: 84, maxWidth: 164, gap: 4 },
  mark: { flex: 1, height: 8, borderRadius: radii.round, backgroundColor: colors.divider },
  doneMark: { backgroundColor: colors.accentGraphic },
  unusedMark: { borderWidth: 1, borderColor: colors.divider, backgroundColor: 'transparent' },
  status: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
  },
  streak: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  nextText: { flexShrink: 1 },
}));
