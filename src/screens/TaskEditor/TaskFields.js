import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { ChoicePicker } from '../../components/ChoicePicker';
import { ReminderNotice } from '../../components/ReminderNotice';
import { REMINDER_LABELS } from '../../components/reminderOptions';
import { RowGroup } from '../../components/RowGroup';
import { ValueRow } from '../../components/ValueRow';
import { formatDuration } from '../../domain/formatters';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { EstimateSheet } from './EstimateSheet';
import { PRIORITY_LABELS } from './priorityOptions';
import { useDueSheets } from './useDueSheets';

/** The rows for every field of task except its text. children are extra rows after the estimate. */
export function TaskFields({ task, onChange, children }) {
  const today = useToday();
  const { formatRelativeDate, formatTime } = useFormatters();
  const { sheets, openDateSheet, openTimeSheet } = useDueSheets(task, onChange);
  const [isEstimateOpen, setIsEstimateOpen] = useState(false);

  return (
    <>
      <RowGroup>
        <ValueRow
          icon={Calendar}
          label="Date"
          value={task.dueDate && formatRelativeDate(task.dueDate, today)}
          onPress={openDateSheet}
        />
        <ValueRow
          icon={Clock}
          label="Time"
          value={task.dueTime && formatTime(task.dueTime)}
          onPress={openTimeSheet}
        />
        <ChoiceRow
          icon={Bell}
          label="Reminder"
          labelsByValue={REMINDER_LABELS}
          value={task.reminder}
          onChange={reminder => onChange({ reminder })}
        />
      </RowGroup>
      <ReminderNotice
        reminder={task.status === 'done' ? 'none' : task.reminder}
        date={task.dueDate}
        time={task.dueTime}
      />
      <RowGroup>
        <ChoiceRow
          icon={Flag}
          label="Priority"
          labelsByValue={PRIORITY_LABELS}
          value={task.priority}
          onChange={priority => onChange({ priority })}
        />
        <ValueRow
          icon={Hourglass}
          label="Estimate"
          value={task.durationMin && formatDuration(task.durationMin)}
          onPress={() => setIsEstimateOpen(true)}
        />
        {children}
      </RowGroup>
      {sheets}
      <EstimateSheet
        isVisible={isEstimateOpen}
        durationMin={task.durationMin}
        onChange={durationMin => onChange({ durationMin })}
        onClose={() => setIsEstimateOpen(false)}
      />
    </>
  );
}

function ChoiceRow({ icon, ...pickerProps }) {
  const { label, labelsByValue, value } = pickerProps;
  return (
    <ChoicePicker {...pickerProps}>
      <ValueRow icon={icon} label={label} value={value === 'none' ? null : labelsByValue[value]} />
    </ChoicePicker>
  );
}
