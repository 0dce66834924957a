import { useCallback, useEffect, useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { replaceSortedTask } from '../../domain/taskOrder';
import { selectSortedTasks, selectTask } from '../../store/tasks';

const CHECK_DISPLAY_MS = 550;

/**
 * Returns the sorted tasks, and pinTask, which keeps a task that is about to be checked or
 * unchecked at its current index until its check has been seen. onUnpin runs before it moves.
 */
export function useListedTasks(onUnpin) {
  const store = useStore();
  const sortedTasks = useSelector(selectSortedTasks);
  const [pinnedTasks, setPinnedTasks] = useState([]);

  useEffect(() => {
    if (pinnedTasks.length === 0) {
      return undefined;
    }
    const timeoutId = setTimeout(() => {
      onUnpin();
      setPinnedTasks([]);
    }, CHECK_DISPLAY_MS);
    return () => clearTimeout(timeoutId);
  }, [pinnedTasks, onUnpin]);

  const pinTask = useCallback(task => {
    setPinnedTasks(tasks => (tasks.some(({ id }) => id === task.id) ? tasks : [...tasks, task]));
  }, []);

  const tasks = useMemo(
    () =>
      pinnedTasks.reduce((listedTasks, pinnedTask) => {
        const storedTask = selectTask(store.getState(), pinnedTask.id);
        return storedTask ? replaceSortedTask(listedTasks, storedTask, pinnedTask) : listedTasks;
      }, sortedTasks),
    [sortedTasks, pinnedTasks, store],
  );

  return { tasks, pinTask };
}
