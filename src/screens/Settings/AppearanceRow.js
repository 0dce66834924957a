import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useDispatch, useSelector } from 'react-redux';
import { ChoicePicker } from '../../components/ChoicePicker';
import { appearanceChosen, selectAppearance } from '../../store/preferences';
import { SettingsRow } from './SettingsRow';

const APPEARANCE_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };

export function AppearanceRow() {
  const dispatch = useDispatch();
  const appearance = useSelector(selectAppearance);

  return (
    <ChoicePicker
      label="Appearance"
      labelsByValue={APPEARANCE_LABELS}
      value={appearance}
      onChange={value => dispatch(appearanceChosen(value))}
    >
      <SettingsRow icon={SunMoon} label="Appearance" value={APPEARANCE_LABELS[appearance]} />
    </ChoicePicker>
  );
}
