import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../context/RuntimeContext';
import { useTheme } from '../context/ThemeContext';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Chip } from './Chip';

/**
 * A sheet for choosing a date or a time. A preset applies at once; the picker applies on Done.
 * With clearLabel, a button calls onChange(null).
 * @param {{ mode: 'date' | 'time', value: string, presets?: { label: string, value: string }[] }} props
 */
export function DateTimeSheet({
  mode,
  title,
  isVisible,
  value,
  presets = [],
  clearLabel,
  minuteInterval,
  onChange,
  onClose,
}) {
  const theme = useTheme();
  const { DateTimePicker } = useAdapters();
  const [draftValue, setDraftValue] = useState(null);
  const shownValue = draftValue ?? value;

  function applyValue(chosenValue) {
    onChange(chosenValue);
    onClose();
  }

  return (
    <BottomSheet
      title={title}
      isVisible={isVisible}
      onClose={onClose}
      onHidden={() => setDraftValue(null)}
      footer={
        <>
          <Button label="Done" onPress={() => applyValue(shownValue)} />
          {clearLabel ? (
            <Button label={clearLabel} variant="mutedLink" onPress={() => applyValue(null)} />
          ) : null}
        </>
      }
    >
      {presets.length > 0 && (
        <View style={styles.presets}>
          {presets.map(preset => (
            <Chip
              key={preset.label}
              label={preset.label}
              onPress={() => applyValue(preset.value)}
            />
          ))}
        </View>
      )}
      <DateTimePicker
        mode={mode}
        value={shownValue}
        onChange={setDraftValue}
        minuteInterval={minuteInterval}
        accessibilityLabel={title}
        theme={theme}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
