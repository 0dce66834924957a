import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AutosaveInput } from '../../components/AutosaveInput';
import { Checkbox } from '../../components/Checkbox';
import { DeletedTaskScreen } from '../../components/DeletedTaskScreen';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { normalizeNotes } from '../../domain/taskText';
import { useTaskActions } from '../../hooks/useTaskActions';
import { MAX_NOTES_LENGTH, selectTask, setTaskDone, updateTask } from '../../store/tasks';
import { StartFocusButton } from '../Focus/StartFocusButton';
import { TimeSpentRow } from '../Focus/TimeSpentRow';
import { MakeHabitCard } from '../Habits/MakeHabitCard';
import { ResearchCard } from '../Research/ResearchCard';
import { TaskFields } from './TaskFields';
import { TaskTitleInput } from './TaskTitleInput';

export function TaskScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const { deleteWithUndo } = useTaskActions();
  const task = useSelector(state => selectTask(state, route.params.taskId));
  const titleInput = useRef(null);
  const notesInput = useRef(null);

  if (!task) {
    return <DeletedTaskScreen />;
  }

  const changeTask = changes => dispatch(updateTask(task.id, changes));

  function saveDrafts() {
    titleInput.current.saveDraft();
    notesInput.current.saveDraft();
  }

  function deleteTask() {
    navigation.goBack();
    deleteWithUndo([task.id]);
  }

  return (
    <Screen
      header={
        <StackHeader>
          <IconButton icon={Trash2} label="Delete task" color="danger" onPress={deleteTask} />
        </StackHeader>
      }
      footer={task.status === 'open' && <StartFocusButton task={task} />}
    >
      <View style={styles.heading}>
        <Checkbox
          label="Done"
          size={28}
          isChecked={task.status === 'done'}
          onChange={isDone => dispatch(setTaskDone(task.id, isDone))}
        />
        <View style={styles.inputs}>
          <TaskTitleInput ref={titleInput} task={task} variant="sheetTitle" style={styles.input} />
          <AutosaveInput
            ref={notesInput}
            aria-label="Notes"
            placeholder="Add notes"
            color="textMuted"
            maxLength={MAX_NOTES_LENGTH}
            value={task.notes ?? ''}
            onSave={text => changeTask({ notes: normalizeNotes(text) })}
            style={styles.input}
          />
        </View>
      </View>
      <TaskFields task={task} onChange={changeTask}>
        <TimeSpentRow task={task} />
      </TaskFields>
      <ResearchCard task={task} />
      {/* The habit editor copies the task as it opens, which is before the inputs lose focus. */}
      <View onTouchStart={saveDrafts}>
        <MakeHabitCard task={task} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: 4, marginLeft: -4 },
  inputs: { flex: 1 },
  input: { minHeight: 44, paddingVertical: 8 },
});
