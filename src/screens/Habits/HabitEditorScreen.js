import ListX from 'lucide-react-native/icons/list-x';
import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { Checkbox } from '../../components/Checkbox';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useShowToast } from '../../context/ToastContext';
import { buildFormValues, buildFormValuesFromTask } from '../../domain/habitForm';
import { useToday } from '../../hooks/useClock';
import { convertTaskToHabit, undoTaskConversion } from '../../store/habitConversion';
import { createHabit, selectHabit, updateHabit } from '../../store/habits';
import { selectTask } from '../../store/tasks';
import { HabitForm } from './HabitForm';

/** Edits the habit of params.habitId, converts the task of params.taskId, or adds a habit. */
export function HabitEditorScreen({ navigation, route: { params } }) {
  const dispatch = useDispatch();
  const store = useStore();
  const today = useToday();
  // Read once, so that a deletion on another device does not discard what is being typed.
  const [habit] = useState(() => selectHabit(store.getState(), params?.habitId));
  const [task] = useState(() => selectTask(store.getState(), params?.taskId));

  if (task) {
    return <TaskConversionForm task={task} today={today} navigation={navigation} />;
  }
  const saveHabit = fields =>
    dispatch(habit ? updateHabit(habit.id, { ...fields, deleted: false }) : createHabit(fields));

  return (
    <HabitForm
      title={habit ? 'Edit habit' : 'New habit'}
      submitLabel={habit ? 'Save' : 'Add habit'}
      defaultValues={buildFormValues(habit ?? {}, today)}
      onSave={saveHabit}
      onSaved={() => navigation.goBack()}
    />
  );
}

function TaskConversionForm({ task, today, navigation }) {
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const [shouldDeleteTask, setShouldDeleteTask] = useState(task.status === 'open' && !task.notes);

  function convertTask(fields) {
    const conversion = dispatch(convertTaskToHabit(task, fields, { shouldDeleteTask }));
    showToast({
      message: shouldDeleteTask ? 'Habit added, task deleted' : 'Habit added',
      onUndo: () => dispatch(undoTaskConversion(conversion)),
    });
  }

  return (
    <HabitForm
      title="Make it a habit"
      submitLabel="Add habit"
      defaultValues={buildFormValuesFromTask(task, today)}
      onSave={convertTask}
      onSaved={() => navigation.popTo('Tabs', { screen: 'Habits' })}
    >
      <RowGroup>
        <Row
          icon={ListX}
          label="Delete the task"
          detail={task.notes ? "Its notes don't move to the habit" : 'The habit takes its place'}
          accessory={
            <Checkbox
              label="Delete the task"
              isChecked={shouldDeleteTask}
              onChange={setShouldDeleteTask}
            />
          }
        />
      </RowGroup>
    </HabitForm>
  );
}
