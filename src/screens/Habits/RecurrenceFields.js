import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  FIRST_CLAMPED_MONTH_DAY,
  LAST_MONTH_DAY,
  WEEKDAY_DATES,
  normalizeWeekdays,
} from '../../domain/habitSchedule';
import { DAYS_PER_WEEK } from '../../domain/weeks';
import { useFormatters } from '../../hooks/useFormatters';
import { TOUCH_TARGET } from '../../theme/metrics';
import { DayCircle } from './DayCircle';

const FREQUENCY_LABELS = { daily: 'Daily', weekly: 'Weekly', monthly: 'Monthly' };
const MONTH_DAYS = Array.from({ length: LAST_MONTH_DAY }, (_, index) => index + 1);

function validateWeekdays(weekdays, { frequency }) {
  return frequency !== 'weekly' || weekdays.length > 0 || 'Choose at least one day.';
}

function DayOption({ text, isSelected, ...props }) {
  return (
    <Touchable aria-checked={isSelected} style={styles.option} {...props}>
      <DayCircle variant={isSelected ? 'filled' : 'neutral'} label={text} />
    </Touchable>
  );
}

function WeekdayField({ control }) {
  const { formatNarrowWeekday, formatLongWeekday } = useFormatters();
  const { field, fieldState } = useController({
    control,
    name: 'weekdays',
    rules: { validate: validateWeekdays },
  });

  function toggleWeekday(weekday) {
    const others = field.value.filter(selectedWeekday => selectedWeekday !== weekday);
    field.onChange(
      field.value.includes(weekday) ? others : normalizeWeekdays([...others, weekday]),
    );
  }

  return (
    <>
      <View role="group" aria-label="Days of the week" style={styles.options}>
        {WEEKDAY_DATES.map((date, index) => (
          <DayOption
            key={date}
            role="checkbox"
            aria-label={formatLongWeekday(date)}
            text={formatNarrowWeekday(date)}
            isSelected={field.value.includes(index + 1)}
            onPress={() => toggleWeekday(index + 1)}
          />
        ))}
      </View>
      {fieldState.error && (
        <Text role="alert" variant="detail" color="danger" style={styles.note}>
          {fieldState.error.message}
        </Text>
      )}
    </>
  );
}

function MonthDayField({ control }) {
  const { field } = useController({ control, name: 'monthDay' });
  return (
    <>
      <View role="radiogroup" aria-label="Day of the month" style={styles.options}>
        {MONTH_DAYS.map(monthDay => (
          <DayOption
            key={monthDay}
            role="radio"
            aria-label={`Day ${monthDay}`}
            text={String(monthDay)}
            isSelected={monthDay === field.value}
            onPress={() => field.onChange(monthDay)}
          />
        ))}
      </View>
      {field.value >= FIRST_CLAMPED_MONTH_DAY && (
        <Text variant="detail" color="textMuted" style={styles.note}>
          In shorter months, it falls on the last day.
        </Text>
      )}
    </>
  );
}

/** The frequency of the form, with the weekdays or the day of the month that it needs. */
export function RecurrenceFields({ control }) {
  const { field } = useController({ control, name: 'frequency' });
  return (
    <Card style={styles.card}>
      <SegmentedControl
        label="Repeat"
        labelsByValue={FREQUENCY_LABELS}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value === 'weekly' && <WeekdayField control={control} />}
      {field.value === 'monthly' && <MonthDayField control={control} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 8 },
  options: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    // Rounded down, so that rounding to pixels never wraps the last column.
    width: `${Math.floor(1000 / DAYS_PER_WEEK) / 10}%`,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  note: { paddingHorizontal: 6, paddingBottom: 4 },
});
