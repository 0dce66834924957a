import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useFormatters } from '../../hooks/useFormatters';
import { selectPlannedDates } from '../../store/plans';
import { TOUCH_TARGET, radii } from '../../theme/metrics';

const MAX_FONT_SCALE = 1.4;

/** A day of the week strip or the month grid. A dot marks an accepted plan. */
export function DayButton({ date, today, isSelected, hasWeekday = false, onSelect }) {
  const styles = useStyles();
  const { formatLongDate, formatNarrowWeekday } = useFormatters();
  const isPlanned = useSelector(state => selectPlannedDates(state).has(date));
  const highlightColor = (isSelected && 'onAccent') || (date === today && 'accent');
  const label = [formatLongDate(date), date === today && 'today', isPlanned && 'planned'];

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
      style={[styles.button, isSelected && styles.selectedButton]}
    >
      {hasWeekday && (
        <Text
          variant="detail"
          color={highlightColor || 'textMuted'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.weekday}
        >
          {formatNarrowWeekday(date)}
        </Text>
      )}
      <Text
        variant="section"
        color={highlightColor || (date < today ? 'textMuted' : 'text')}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {Number(date.slice(-2))}
      </Text>
      {isPlanned && <View style={[styles.dot, isSelected && styles.selectedDot]} />}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    width: '100%',
    maxWidth: 48,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 8,
    borderRadius: radii.button,
  },
  selectedButton: { backgroundColor: colors.accent },
  weekday: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  dot: {
    position: 'absolute',
    bottom: 4,
    width: 4,
    height: 4,
    borderRadius: radii.round,
    backgroundColor: colors.accentGraphic,
  },
  selectedDot: { backgroundColor: colors.onAccent },
}));
