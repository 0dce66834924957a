import SunMoon from 'lucide-react-native/icons/sun-moon';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SegmentedControl } from '../../components/SegmentedControl';
import { appearanceChosen, selectAppearance } from '../../store/preferences';
import { SettingsRow } from './SettingsRow';

const APPEARANCE_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };

export function AppearanceRow() {
  const dispatch = useDispatch();
  const appearance = useSelector(selectAppearance);

  return (
    <>
      <SettingsRow icon={SunMoon} label="Appearance" hasChevron={false} />
      <View style={styles.choices}>
        <SegmentedControl
          label="Appearance"
          labelsByValue={APPEARANCE_LABELS}
          value={appearance}
          onChange={value => dispatch(appearanceChosen(value))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  choices: { paddingHorizontal: 14, paddingBottom: 14 },
});
