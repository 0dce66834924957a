import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Touchable } from './Touchable';

/**
 * Makes children open the platform's picker: a wheel in a sheet on iOS, a menu on Android.
 * @param {{ label: string, labelsByValue: Record<string, string>, value: string }} props
 */
export function ChoicePicker(props) {
  return Platform.OS === 'ios' ? <WheelPicker {...props} /> : <MenuPicker {...props} />;
}

function renderItems(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => (
    <Picker.Item key={value} value={value} label={label} />
  ));
}

function MenuPicker({ label, labelsByValue, value, onChange, children }) {
  return (
    <View>
      <View aria-hidden>{children}</View>
      <Picker
        accessibilityLabel={label}
        mode="dropdown"
        selectedValue={value}
        onValueChange={selectedValue => onChange(selectedValue)}
        style={styles.menuTarget}
      >
        {renderItems(labelsByValue)}
      </Picker>
    </View>
  );
}

function WheelPicker({ label, labelsByValue, value, onChange, children }) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const [draftValue, setDraftValue] = useState(value);

  function openSheet() {
    setDraftValue(value);
    setIsOpen(true);
  }

  function confirmChoice() {
    setIsOpen(false);
    if (draftValue !== value) {
      onChange(draftValue);
    }
  }

  return (
    <>
      <Touchable aria-label={`${label}, ${labelsByValue[value]}`} onPress={openSheet}>
        {children}
      </Touchable>
      <BottomSheet
        title={label}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        footer={<Button label="Done" onPress={confirmChoice} />}
      >
        <Picker
          accessibilityLabel={label}
          selectedValue={draftValue}
          onValueChange={selectedValue => setDraftValue(selectedValue)}
          itemStyle={{ color: colors.text }}
        >
          {renderItems(labelsByValue)}
        </Picker>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  // Not 0: Android's screen reader skips a fully transparent view.
  menuTarget: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
});
