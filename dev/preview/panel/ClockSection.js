import Clock from 'lucide-react-native/icons/clock';
import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '../../../src/domain/dates';
import { formatDateTime } from '../formatTime';
import { useDeviceTime } from '../useDeviceState';
import { Form, Section, Select } from './controls';

const STEPS = { '+1 min': MINUTE_MS, '+10 min': 10 * MINUTE_MS, '+1 h': HOUR_MS, '+1 day': DAY_MS };
const TIMEZONES = ['America/Los_Angeles', 'America/New_York', 'Europe/Lisbon', 'Asia/Tokyo'];

export function ClockSection({ adapters, state }) {
  const { clock } = adapters;
  const time = useDeviceTime(adapters);
  const timezones = [
    Intl.DateTimeFormat().resolvedOptions().timeZone,
    state.timezone,
    ...TIMEZONES,
  ];
  return (
    <Section title="Clock" icon={Clock} hint="The phone's only. The server keeps real time.">
      <p className="clock">{formatDateTime(time, state)}</p>
      <div className="inline">
        {Object.entries(STEPS).map(([label, durationMs]) => (
          <button key={label} onClick={() => clock.advance(durationMs)}>
            {label}
          </button>
        ))}
        <button onClick={() => clock.setNow(Date.now())}>Now</button>
      </div>
      <Form
        onSubmit={({ dateTime }) => clock.setNow(toInstant(...dateTime.split('T'), state.timezone))}
      >
        <input type="datetime-local" name="dateTime" aria-label="Date and time" required />
        <button>Set</button>
      </Form>
      <Select
        label="Time zone"
        options={Object.fromEntries(timezones.map(name => [name, name.replace('_', ' ')]))}
        value={state.timezone}
        onChange={clock.setTimezone}
      />
    </Section>
  );
}
