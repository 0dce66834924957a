import { useState } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../context/RuntimeContext';
import { useTheme } from '../context/ThemeContext';
import { createStyleHook } from '../hooks/createStyleHook';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useFormatters } from '../hooks/useFormatters';
import { radii } from '../theme/metrics';
import { describeError } from '../utils/describeError';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Notice } from './Notice';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BOUND_LABELS = { start: 'Start', end: 'End' };

/**
 * A sheet for choosing the HH:mm times start and end. Done calls onChange({ start, end }), which may
 * be asynchronous: the sheet closes when it resolves, and shows the error when it rejects.
 */
export function WorkingHoursSheet({ isVisible, start, end, onChange, onClose }) {
  const styles = useStyles();
  const theme = useTheme();
  const { DateTimePicker } = useAdapters();
  const [activeBound, setActiveBound] = useState('start');
  const [changes, setChanges] = useState({});
  const hours = { start, end, ...changes };
  const isValid = hours.end > hours.start;

  const save = useAsyncAction(async () => {
    if (hours.start !== start || hours.end !== end) {
      await onChange(hours);
    }
    onClose();
  });

  function resetSheet() {
    setActiveBound('start');
    setChanges({});
    save.clearError();
  }

  return (
    <BottomSheet
      title="Working hours"
      isVisible={isVisible}
      onClose={onClose}
      onHidden={resetSheet}
      footer={
        <View style={styles.footer}>
          {save.error && <Notice tone="danger" message={describeError(save.error)} />}
          <Button label="Done" disabled={!isValid} isLoading={save.isRunning} onPress={save.run} />
        </View>
      }
    >
      {/* The error replaces this line, since an added one would move the picker during a drag. */}
      <Text aria-live="polite" color={isValid ? 'textMuted' : 'danger'}>
        {isValid ? 'Day plans fit between these times.' : 'Pick an end time after the start time.'}
      </Text>
      <View role="tablist" style={styles.tabs}>
        {Object.entries(BOUND_LABELS).map(([bound, label]) => (
          <BoundTab
            key={bound}
            label={label}
            time={hours[bound]}
            isSelected={bound === activeBound}
            onPress={() => setActiveBound(bound)}
          />
        ))}
      </View>
      <DateTimePicker
        key={activeBound}
        mode="time"
        value={hours[activeBound]}
        onChange={time => setChanges({ ...changes, [activeBound]: time })}
        minuteInterval={5}
        accessibilityLabel={`${BOUND_LABELS[activeBound]} time`}
        theme={theme}
      />
    </BottomSheet>
  );
}

function BoundTab({ label, time, isSelected, onPress }) {
  const styles = useStyles();
  const { formatTime } = useFormatters();
  return (
    <Touchable
      role="tab"
      aria-label={`${label}, ${formatTime(time)}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Text variant="label" color={isSelected ? 'accent' : 'textMuted'}>
        {label}
      </Text>
      <Text variant="section" color={isSelected ? 'accent' : 'text'}>
        {formatTime(time)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  footer: { gap: 10 },
  tabs: { flexDirection: 'row', gap: 10 },
  tab: {
    flex: 1,
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 2,
    borderColor: colors.inset,
    borderRadius: radii.button,
    backgroundColor: colors.inset,
  },
  selectedTab: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
