import { selectRecords, updateRecords } from '../../src/store/records';

export const renameTask = ({ id }, title) => updateRecords('tasks', [{ id, changes: { title } }]);

export const listTitles = app => app.select(selectRecords, 'tasks').map(task => task.title);
