import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen, userEvent } from '@testing-library/react-native';
import { createFakeAdapters } from '../../dev/fakes';
import { RuntimeContext } from '../../src/context/RuntimeContext';
import { DateTimePicker } from '../../src/native/DateTimePicker.android';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('../../src/context/ThemeContext', () => ({
  useTheme: () => require('../../src/theme/themes').lightTheme,
}));

test('on Android, pressing the time opens the system dialog and reports its result', async () => {
  const onChange = jest.fn();
  DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) =>
    onValueChange({}, new Date('2027-01-10T07:05:00+09:00')),
  );
  const adapters = createFakeAdapters({ timezone: 'Asia/Tokyo', uses24HourClock: true });
  await render(
    <RuntimeContext value={{ adapters }}>
      <DateTimePicker mode="time" value="19:00" accessibilityLabel="Time" onChange={onChange} />
    </RuntimeContext>,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Time, 19:00' }));

  expect(onChange).toHaveBeenCalledWith('07:05');
});
