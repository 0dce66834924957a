import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { addDays, getLocalNow, toInstant } from '../../../src/domain/dates';
import { createSampleEvents } from '../../sampleData/calendarEvents.mjs';
import { formatClockTime, formatDateTime } from '../formatTime';
import { Form, ItemList, Section, Switch } from './controls';
import { visitSystemApp } from './visitSystemApp';

function buildEvent({ title, date, start, end }, timezone) {
  const toTimestamp = (day, time) => new Date(toInstant(day, time, timezone)).toISOString();
  const isAllDay = !start || !end;
  const [startTime, endTime] = isAllDay ? ['00:00', '00:00'] : [start, end];
  const endDate = endTime > startTime ? date : addDays(date, 1);
  return {
    title,
    isAllDay,
    start: toTimestamp(date, startTime),
    end: toTimestamp(endDate, endTime),
  };
}

function describeEvent(event, state) {
  const { digits, period } = formatClockTime(event.end, state);
  const ending = event.isAllDay ? ', all day' : `–${digits} ${period}`;
  return formatDateTime(event.start, state) + ending;
}

export function CalendarSection({ adapters, state }) {
  const { calendarReader, clock } = adapters;
  const setEvents = events => visitSystemApp(adapters, () => calendarReader.setEvents(events));
  const items = [...state.events]
    .sort((left, right) => Date.parse(left.start) - Date.parse(right.start))
    .map((event, index) => ({
      key: index,
      title: event.title,
      detail: describeEvent(event, state),
      action: {
        label: 'Remove',
        onPress: () => setEvents(state.events.filter(other => other !== event)),
      },
    }));

  return (
    <Section title="Calendar" icon={CalendarDays} hint="An event without times lasts all day.">
      <ItemList items={items} emptyText="The calendar is empty." />
      <Form onSubmit={values => setEvents([...state.events, buildEvent(values, state.timezone)])}>
        <input name="title" aria-label="Event title" placeholder="Title" required />
        <input
          type="date"
          name="date"
          aria-label="Event date"
          defaultValue={getLocalNow(clock).date}
          required
        />
        <input type="time" name="start" aria-label="Event start" defaultValue="15:00" />
        <input type="time" name="end" aria-label="Event end" defaultValue="16:00" />
        <button>Add</button>
      </Form>
      <div className="inline">
        <button onClick={() => setEvents([])}>Remove all</button>
        <button onClick={() => setEvents(createSampleEvents())}>Use sample events</button>
      </div>
      <Switch
        label="Reading fails"
        isOn={state.isCalendarFailing}
        onChange={isFailing => visitSystemApp(adapters, () => calendarReader.setFailing(isFailing))}
      />
    </Section>
  );
}
