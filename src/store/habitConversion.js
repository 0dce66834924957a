import { isOccurrence } from '../domain/recurrence';
import { createHabit, updateHabit } from './habits';
import { updateRecords } from './records';

const hasSameAlert = (task, habit) =>
  task.reminder === habit.reminder &&
  task.dueTime === habit.time &&
  task.dueDate !== null &&
  isOccurrence(habit, task.dueDate);

/**
 * Creates a habit from fields in place of task, and returns the argument of undoTaskConversion.
 * A task that is kept loses a reminder that the habit repeats, which would otherwise fire twice.
 */
export const convertTaskToHabit =
  (task, fields, { shouldDeleteTask }) =>
  dispatch => {
    const habit = dispatch(createHabit(fields));
    if (shouldDeleteTask) {
      dispatch(updateRecords('tasks', [{ id: task.id, changes: { deleted: true } }]));
    } else if (hasSameAlert(task, habit)) {
      dispatch(updateRecords('tasks', [{ id: task.id, changes: { reminder: 'none' } }]));
    }
    return { habit, task };
  };

export const undoTaskConversion =
  ({ habit, task: { id, reminder } }) =>
  dispatch => {
    dispatch(updateHabit(habit.id, { deleted: true }));
    dispatch(updateRecords('tasks', [{ id, changes: { deleted: false, reminder } }]));
  };
