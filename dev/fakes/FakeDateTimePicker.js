import { View } from 'react-native';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeTimePicker } from './FakeTimePicker';

/** @param {import('../../src/adapters/device').DateTimePickerProps} props */
export function FakeDateTimePicker({ mode, accessibilityLabel, ...pickerProps }) {
  const Picker = mode === 'date' ? FakeDatePicker : FakeTimePicker;
  return (
    <View role="group" aria-label={accessibilityLabel}>
      <Picker {...pickerProps} />
    </View>
  );
}
