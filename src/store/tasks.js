import { zNotes, zTitle } from '../api/generated/schemas';
import { getLocalNow } from '../domain/dates';
import { compareTasks } from '../domain/taskOrder';
import { completeScheduleChanges } from '../domain/taskSchedule';
import { splitTaskText } from '../domain/taskText';
import { createRecord, createRecordsSelector, selectRecord, updateRecords } from './records';

export const MAX_TITLE_LENGTH = zTitle.maxLength;
export const MAX_NOTES_LENGTH = zNotes.maxLength;

export const TASK_DEFAULTS = {
  dueDate: null,
  dueTime: null,
  durationMin: null,
  priority: 'none',
  reminder: 'none',
};

export const selectTask = (state, taskId) => selectRecord(state, 'tasks', taskId);

export const selectSortedTasks = createRecordsSelector('tasks', { compare: compareTasks });

export const createTask = fields =>
  createRecord('tasks', { ...TASK_DEFAULTS, status: 'open', ...fields });

export const copyTask = task => createTask({ ...task, id: null, captureId: null });

export const createTaskFromText = text => createTask(splitTaskText(text, MAX_TITLE_LENGTH));

/** Applies changes, along with the date, time and reminder changes that they imply. */
export const updateTask =
  (taskId, changes) =>
  (dispatch, getState, { adapters }) => {
    // An editor saves its text as it closes, which can follow the task's deletion.
    const task = selectTask(getState(), taskId);
    const allChanges = task
      ? completeScheduleChanges(task, changes, getLocalNow(adapters.clock))
      : changes;
    dispatch(updateRecords('tasks', [{ id: taskId, changes: allChanges }]));
  };

export const setTaskDone =
  (taskId, isDone) =>
  (dispatch, getState, { adapters }) => {
    const changes = isDone
      ? { status: 'done', completedAt: new Date(adapters.clock.now()).toISOString() }
      : { status: 'open', completedAt: null };
    dispatch(updateRecords('tasks', [{ id: taskId, changes }]));
  };

export const setTasksDeleted = (taskIds, deleted) =>
  updateRecords(
    'tasks',
    taskIds.map(id => ({ id, changes: { deleted } })),
  );
