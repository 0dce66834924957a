import Smartphone from 'lucide-react-native/icons/smartphone';
import { Section, Select, Switch } from './controls';

export function DeviceSection({ adapters, state, display, onDisplayChange, onRelaunch }) {
  const { deviceState, lifecycle, networkStatus } = adapters;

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
        isOn={display.colorScheme === 'dark'}
        onChange={isDark => onDisplayChange({ colorScheme: isDark ? 'dark' : 'light' })}
      />
      <Switch
        label="Small screen"
        isOn={display.size === 'small'}
        onChange={isSmall => onDisplayChange({ size: isSmall ? 'small' : 'regular' })}
      />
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
