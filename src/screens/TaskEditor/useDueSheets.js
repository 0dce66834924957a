import { useState } from 'react';
import { DateTimeSheet } from '../../components/DateTimeSheet';
import { useAdapters } from '../../context/RuntimeContext';
import { addDays, getLocalNow, getWeekStart } from '../../domain/dates';
import { getDefaultTime } from '../../domain/taskSchedule';
import { useFormatters } from '../../hooks/useFormatters';

const TIME_PRESETS = ['09:00', '12:00', '14:00', '18:00'];

/** Returns the sheets that edit the due date and time of task, and the functions that open them. */
export function useDueSheets(task, onChange) {
  const { clock } = useAdapters();
  const { formatShortTime } = useFormatters();
  const [openMode, setOpenMode] = useState(null);
  const localNow = getLocalNow(clock);
  const closeSheet = () => setOpenMode(null);

  const sheets = (
    <>
      <DateTimeSheet
        mode="date"
        title="Due date"
        isVisible={openMode === 'date'}
        value={task.dueDate ?? localNow.date}
        presets={[
          { label: 'Today', value: localNow.date },
          { label: 'Tomorrow', value: addDays(localNow.date, 1) },
          { label: 'Next week', value: addDays(getWeekStart(localNow.date), 7) },
        ]}
        clearLabel={task.dueDate && 'Remove date'}
        onChange={dueDate => onChange({ dueDate })}
        onClose={closeSheet}
      />
      <DateTimeSheet
        mode="time"
        title="Due time"
        isVisible={openMode === 'time'}
        value={task.dueTime ?? getDefaultTime(task.dueDate ?? localNow.date, localNow)}
        presets={TIME_PRESETS.map(time => ({ label: formatShortTime(time), value: time }))}
        clearLabel={task.dueTime && 'Remove time'}
        onChange={dueTime => onChange({ dueTime })}
        onClose={closeSheet}
      />
    </>
  );

  return {
    sheets,
    openDateSheet: () => setOpenMode('date'),
    openTimeSheet: () => setOpenMode('time'),
  };
}
