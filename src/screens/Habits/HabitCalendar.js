import { View } from 'react-native';
import { Card } from '../../components/Card';
import { MonthCalendar } from '../../components/MonthCalendar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { isOccurrence } from '../../domain/recurrence';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useFormatters } from '../../hooks/useFormatters';
import { TOUCH_TARGET, radii } from '../../theme/metrics';
import { DayCircle } from './DayCircle';

const DONE = { variant: 'filled', label: 'Done' };
const SCHEDULED = { variant: 'tinted', label: 'Scheduled' };
const MISSED = { variant: 'outlined', label: 'Missed' };

function getDayStatus(date, { habit, history, today }) {
  if (history.checkedDates.includes(date)) {
    return DONE;
  }
  if (date < today && history.results.some(result => result.date === date && !result.isDone)) {
    return MISSED;
  }
  return isOccurrence(habit, date) ? SCHEDULED : null;
}

/** The month view of a habit. Today and every past day can be checked and unchecked. */
export function HabitCalendar({ habit, history, today, onCheck }) {
  const styles = useStyles();
  const { formatLongDate } = useFormatters();

  function renderDay(date) {
    const status = getDayStatus(date, { habit, history, today });
    const isFuture = date > today;
    const Day = isFuture ? View : Touchable;
    const names = [formatLongDate(date), date === today && 'Today', status?.label];
    return (
      <Day
        accessible
        role="checkbox"
        aria-label={names.filter(Boolean).join(', ')}
        aria-checked={status === DONE}
        aria-disabled={isFuture}
        onPress={isFuture ? undefined : () => onCheck(date, status !== DONE)}
        style={styles.day}
      >
        <DayCircle variant={status?.variant ?? 'plain'} label={String(Number(date.slice(8)))} />
        {date === today && <View style={styles.todayMark} />}
      </Day>
    );
  }

  return (
    <Card style={styles.card}>
      <MonthCalendar initialDate={today} renderDay={renderDay} />
      <View aria-hidden style={styles.legend}>
        {[DONE, SCHEDULED, MISSED].map(({ variant, label }) => (
          <View key={label} style={styles.legendItem}>
            <DayCircle variant={variant} size={14} />
            <Text variant="detail" color="textMuted">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { gap: 10, paddingHorizontal: 10 },
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: TOUCH_TARGET,
  },
  todayMark: {
    position: 'absolute',
    bottom: -2,
    width: 5,
    height: 5,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 16 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
