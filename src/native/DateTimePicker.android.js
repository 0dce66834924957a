import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useAdapters } from '../context/RuntimeContext';
import { createStyleHook } from '../hooks/createStyleHook';
import { useFormatters } from '../hooks/useFormatters';
import { GUTTER, radii } from '../theme/metrics';
import { convertFromPickerDate, convertToPickerDate } from './pickerValues';

/**
 * Android's pickers exist only as dialogs, so this shows the value and opens one when pressed.
 * @type {import('../adapters/device').DateTimePicker}
 */
export function DateTimePicker({ mode, value, onChange, accessibilityLabel, minuteInterval }) {
  const styles = useStyles();
  const { clock, device } = useAdapters();
  const { formatLongDate, formatTime } = useFormatters();
  const formattedValue = mode === 'date' ? formatLongDate(value) : formatTime(value);

  function openDialog() {
    const timezone = clock.getTimezone();
    DateTimePickerAndroid.open({
      mode,
      value: convertToPickerDate(mode, value, timezone),
      is24Hour: device.uses24HourClock(),
      minuteInterval,
      onValueChange: (_event, date) => onChange(convertFromPickerDate(mode, date, timezone)),
    });
  }

  return (
    <Touchable
      aria-label={`${accessibilityLabel}, ${formattedValue}`}
      onPress={openDialog}
      style={styles.field}
    >
      <Text variant="screenTitle" color="accent" align="center">
        {formattedValue}
      </Text>
      <Text variant="detail" color="textMuted" align="center">
        Tap to change
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: {
    backgroundColor: colors.accentTint,
    borderRadius: radii.card,
    gap: 4,
    paddingHorizontal: GUTTER,
    paddingVertical: 24,
  },
}));
