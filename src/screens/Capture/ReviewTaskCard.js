import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChoicePicker } from '../../components/ChoicePicker';
import { IconButton } from '../../components/IconButton';
import { ReminderNotice } from '../../components/ReminderNotice';
import { REMINDER_ICONS, REMINDER_LABELS } from '../../components/reminderOptions';
import { useToday } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { useTaskActions } from '../../hooks/useTaskActions';
import { updateTask } from '../../store/tasks';
import { PRIORITY_LABELS } from '../TaskEditor/priorityOptions';
import { TaskTitleInput } from '../TaskEditor/TaskTitleInput';
import { useDueSheets } from '../TaskEditor/useDueSheets';

export function ReviewTaskCard({ task }) {
  const dispatch = useDispatch();
  const today = useToday();
  const { formatRelativeDate, formatTime } = useFormatters();
  const { deleteWithUndo } = useTaskActions();
  const changeTask = changes => dispatch(updateTask(task.id, changes));
  const { sheets, openDateSheet, openTimeSheet } = useDueSheets(task, changeTask);
  const dateLabel = task.dueDate && formatRelativeDate(task.dueDate, today);
  const timeLabel = task.dueTime && formatTime(task.dueTime);

  return (
    <Card role="group" aria-label={task.title} style={styles.card}>
      <View style={styles.heading}>
        <TaskTitleInput task={task} variant="row" style={styles.title} />
        <IconButton
          icon={X}
          label={`Remove ${task.title}`}
          color="textMuted"
          hasBackground={false}
          onPress={() => deleteWithUndo([task.id])}
        />
      </View>
      <View style={styles.chips}>
        <Chip
          icon={Calendar}
          label={dateLabel ?? 'Date'}
          aria-label={`Date, ${dateLabel ?? 'None'}`}
          isActive={dateLabel !== null}
          onPress={openDateSheet}
        />
        <Chip
          icon={Clock}
          label={timeLabel ?? 'Time'}
          aria-label={`Time, ${timeLabel ?? 'None'}`}
          isActive={timeLabel !== null}
          onPress={openTimeSheet}
        />
        <ChoiceChip
          icon={Flag}
          label="Priority"
          labelsByValue={PRIORITY_LABELS}
          value={task.priority}
          onChange={priority => changeTask({ priority })}
        />
        <ChoiceChip
          icon={REMINDER_ICONS[task.reminder]}
          label="Reminder"
          labelsByValue={REMINDER_LABELS}
          value={task.reminder}
          onChange={reminder => changeTask({ reminder })}
        />
      </View>
      <ReminderNotice
        reminder={task.reminder}
        date={task.dueDate}
        time={task.dueTime}
        style={styles.notice}
      />
      {sheets}
    </Card>
  );
}

function ChoiceChip({ icon, ...pickerProps }) {
  const { labelsByValue, value } = pickerProps;
  const isSet = value !== 'none';
  return (
    <ChoicePicker {...pickerProps}>
      <Chip icon={icon} label={isSet ? labelsByValue[value] : null} isActive={isSet} />
    </ChoicePicker>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 4, paddingRight: 4, paddingBottom: 10 },
  heading: { flexDirection: 'row', alignItems: 'flex-start' },
  title: { flex: 1, minHeight: 44, paddingVertical: 11 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  notice: { marginTop: 6, marginRight: 10, marginBottom: 4 },
});
