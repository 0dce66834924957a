import SystemPicker from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../context/RuntimeContext';
import { convertFromPickerDate, convertToPickerDate } from './pickerValues';

/** @type {import('../adapters/device').DateTimePicker} */
export function DateTimePicker({
  mode,
  value,
  onChange,
  accessibilityLabel,
  theme,
  minuteInterval,
}) {
  const timezone = useAdapters().clock.getTimezone();

  return (
    <SystemPicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={convertToPickerDate(mode, value, timezone)}
      onValueChange={(_event, date) => onChange(convertFromPickerDate(mode, date, timezone))}
      minuteInterval={minuteInterval}
      accessibilityLabel={accessibilityLabel}
      accentColor={theme.colors.accent}
      themeVariant={theme.isDark ? 'dark' : 'light'}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
