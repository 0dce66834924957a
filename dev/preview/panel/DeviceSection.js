import { useColorScheme } from 'react-native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Section, Select, Switch } from './controls';

export function DeviceSection({ adapters, state, isScreenSmall, onScreenSmallChange, onRelaunch }) {
  const { deviceState, lifecycle, networkStatus } = adapters;
  const browserColorScheme = useColorScheme();

  function relaunchWith(changes) {
    deviceState.update(changes);
    onRelaunch();
  }

  return (
    <Section title="Phone" icon={Smartphone}>
      <Switch label="Network" isOn={state.isOnline} onChange={networkStatus.setOnline} />
      <Switch
        label="App in the foreground"
        isOn={state.isForeground}
        onChange={lifecycle.setForeground}
      />
      <Switch
        label="Dark mode"
        isOn={(state.colorScheme ?? browserColorScheme) === 'dark'}
        onChange={isDark => deviceState.update({ colorScheme: isDark ? 'dark' : 'light' })}
      />
      <Switch label="Small screen" isOn={isScreenSmall} onChange={onScreenSmallChange} />
      <Switch
        label="24-hour time"
        isOn={state.uses24HourClock}
        onChange={uses24HourClock => relaunchWith({ uses24HourClock })}
      />
      <Select
        label="Platform"
        options={{ ios: 'iOS', android: 'Android' }}
        value={state.platform}
        onChange={platform => relaunchWith({ platform, ownedPurchase: null })}
      />
      <button onClick={onRelaunch}>Quit and reopen the app</button>
    </Section>
  );
}
