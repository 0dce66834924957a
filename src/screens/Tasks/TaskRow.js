import { memo } from 'react';
import { View } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';
import { Checkbox } from '../../components/Checkbox';
import { useAdapters } from '../../context/RuntimeContext';
import { addDays } from '../../domain/dates';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useTaskActions } from '../../hooks/useTaskActions';
import { selectTask, setTaskDone } from '../../store/tasks';
import { MOTION_DURATION_MS, radii } from '../../theme/metrics';
import { SwipeActions } from './SwipeActions';
import { TaskSummary } from './TaskSummary';

const NEW_TASK_AGE_MS = 3000;
const SLIDE_IN = FadeInRight.duration(MOTION_DURATION_MS);

/** Reads its own task from the store, so that an edit renders this row alone. */
export const TaskRow = memo(function TaskRow({ taskId, today, isFirst, isLast, onOpen, onToggle }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { clock } = useAdapters();
  const { completeWithUndo, deleteWithUndo, rescheduleWithUndo } = useTaskActions();
  const task = useSelector(state => selectTask(state, taskId));
  if (!task) {
    return null;
  }

  const isDone = task.status === 'done';
  const isNew = Math.abs(clock.now() - Date.parse(task.createdAt)) < NEW_TASK_AGE_MS;
  // The list reuses rows. A change of component mounts a new view, which then slides in.
  const RowView = isNew ? SlideInView : View;
  const moveToTomorrow = () => rescheduleWithUndo(task, addDays(today, 1), 'Moved to tomorrow');
  const deleteTask = () => deleteWithUndo([task.id]);

  function toggleTask() {
    onToggle(task);
    if (isDone) {
      dispatch(setTaskDone(task.id, false));
    } else {
      completeWithUndo(task.id);
    }
  }

  return (
    <View style={[styles.frame, isFirst && styles.firstFrame, isLast && styles.lastFrame]}>
      <SwipeActions onTomorrow={isDone ? undefined : moveToTomorrow} onDelete={deleteTask}>
        <RowView style={styles.row}>
          {!isFirst && <View style={styles.divider} />}
          <Checkbox
            label={task.title}
            isChecked={isDone}
            onChange={toggleTask}
            style={styles.checkbox}
          />
          <TaskSummary
            task={task}
            today={today}
            onPress={() => onOpen(task.id)}
            accessibilityActions={[
              ...(isDone ? [] : [{ name: 'tomorrow', label: 'Move to tomorrow' }]),
              { name: 'delete', label: 'Delete' },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'delete' ? deleteTask() : moveToTomorrow()
            }
          />
        </RowView>
      </SwipeActions>
    </View>
  );
});

function SlideInView(props) {
  return <Animated.View entering={SLIDE_IN} {...props} />;
}

const CHECKBOX_COLUMN_WIDTH = 50;

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    // Matches the first row's border: FlashList ignores a height difference of 1 point.
    paddingTop: 1,
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  firstFrame: {
    paddingTop: 0,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastFrame: {
    marginBottom: 6,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  row: { flexDirection: 'row', backgroundColor: colors.surface },
  checkbox: { width: CHECKBOX_COLUMN_WIDTH, paddingLeft: 2 },
  divider: {
    position: 'absolute',
    top: 0,
    left: CHECKBOX_COLUMN_WIDTH,
    right: 0,
    height: 1,
    backgroundColor: colors.divider,
  },
}));
