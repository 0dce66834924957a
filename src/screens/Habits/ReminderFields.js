import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { ChoicePicker } from '../../components/ChoicePicker';
import { DateTimeSheet } from '../../components/DateTimeSheet';
import { ReminderNotice } from '../../components/ReminderNotice';
import { REMINDER_LABELS } from '../../components/reminderOptions';
import { RowGroup } from '../../components/RowGroup';
import { ValueRow } from '../../components/ValueRow';
import { DEFAULT_HABIT_TIME } from '../../domain/habitSchedule';
import { useFormatters } from '../../hooks/useFormatters';

const TIME_PRESETS = ['07:00', '12:00', '18:00', '21:00'];

/** The time and reminder rows of the habit editor. */
export function ReminderFields({ time, reminder, onChange }) {
  const { formatTime, formatShortTime } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <RowGroup>
        <ValueRow
          icon={Clock}
          label="Time"
          value={time && formatTime(time)}
          onPress={() => setIsSheetOpen(true)}
        />
        <ChoicePicker
          label="Reminder"
          value={reminder}
          labelsByValue={REMINDER_LABELS}
          onChange={value => onChange({ reminder: value })}
        >
          <ValueRow
            icon={Bell}
            label="Reminder"
            value={reminder === 'none' ? null : REMINDER_LABELS[reminder]}
          />
        </ChoicePicker>
      </RowGroup>
      <ReminderNotice reminder={reminder} time={time} />
      <DateTimeSheet
        mode="time"
        title="Time"
        isVisible={isSheetOpen}
        value={time ?? DEFAULT_HABIT_TIME}
        presets={TIME_PRESETS.map(value => ({ label: formatShortTime(value), value }))}
        clearLabel={time && (reminder === 'none' ? 'Remove time' : 'Remove time and reminder')}
        onChange={value => onChange({ time: value })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
