import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { useShowToast } from '../context/ToastContext';
import { setTaskDone, setTasksDeleted, updateTask } from '../store/tasks';

/** Task edits that offer Undo in a toast. */
export function useTaskActions() {
  const dispatch = useDispatch();
  const showToast = useShowToast();

  return useMemo(
    () => ({
      completeWithUndo(taskId) {
        dispatch(setTaskDone(taskId, true));
        showToast({ message: 'Task done', onUndo: () => dispatch(setTaskDone(taskId, false)) });
      },

      deleteWithUndo(taskIds) {
        dispatch(setTasksDeleted(taskIds, true));
        showToast({
          message: taskIds.length === 1 ? 'Task deleted' : `${taskIds.length} tasks deleted`,
          onUndo: () => dispatch(setTasksDeleted(taskIds, false)),
        });
      },

      rescheduleWithUndo(task, dueDate, message) {
        dispatch(updateTask(task.id, { dueDate }));
        showToast({
          message,
          onUndo: () => dispatch(updateTask(task.id, { dueDate: task.dueDate })),
        });
      },
    }),
    [dispatch, showToast],
  );
}
