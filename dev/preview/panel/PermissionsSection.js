import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { PLATFORM_PERMISSIONS } from '../../fakes/FakePermissions';
import { Section, Select } from './controls';
import { visitSystemApp } from './visitSystemApp';

const PERMISSION_LABELS = {
  microphone: 'Microphone',
  calendar: 'Calendar access',
  notifications: 'Notifications',
  alarms: 'Alarms',
  exactAlarms: 'Exact alarms',
  fullScreen: 'Full-screen alerts',
};

const STATUS_LABELS = {
  undetermined: 'Not asked yet',
  granted: 'Allowed',
  denied: 'Denied',
  unavailable: 'Not on this OS',
};

export function PermissionsSection({ adapters, state }) {
  const { permissions } = adapters;
  return (
    <Section title="Permissions" icon={ShieldCheck} hint="These stand in for the system settings.">
      {PLATFORM_PERMISSIONS[state.platform].map(name => (
        <Select
          key={name}
          label={PERMISSION_LABELS[name]}
          options={STATUS_LABELS}
          value={state.permissions[name] ?? 'granted'}
          onChange={status => visitSystemApp(adapters, () => permissions.setStatus(name, status))}
        />
      ))}
      <Select
        label="Answer prompts"
        options={{ granted: 'Allow', denied: 'Deny' }}
        value={state.promptAnswer}
        onChange={permissions.setPromptAnswer}
      />
    </Section>
  );
}
