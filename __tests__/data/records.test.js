import fc from 'fast-check';
import { reduceRecords, recordsEdited } from '../../src/store/recordsReducer';
import {
  createRecord,
  createRecordsSelector,
  selectRecord,
  updateRecords,
} from '../../src/store/records';
import { buildTask } from '../support/builders';
import { createTestRuntime } from '../support/createTestRuntime';
import { renameTask } from '../support/tasks';

const isOpen = task => task.status === 'open';
const compareByDuration = (first, second) => first.durationMin - second.durationMin;

test('a new record has null for each absent optional field', async () => {
  const app = await createTestRuntime();

  const task = app.dispatch(
    createRecord('tasks', { title: 'Stretch', priority: 'none', reminder: 'none', status: 'open' }),
  );

  expect(task).toMatchObject({ notes: null, dueDate: null, completedAt: null, deleted: false });
  expect(app.select(selectRecord, 'tasks', task.id)).toBe(task);
});

test('an edit drops NUL and half an emoji, and keeps all other text', async () => {
  const task = buildTask();
  const app = await createTestRuntime({ tasks: [task] });

  app.dispatch(renameTask(task, 'Caf\0é\ude00 😀\ud83d'));

  expect(app.select(selectRecord, 'tasks', task.id).title).toBe('Café 😀');
});

test('a deleted record is hidden until it is restored', async () => {
  const task = buildTask();
  const app = await createTestRuntime({ tasks: [task] });
  const setDeleted = deleted => updateRecords('tasks', [{ id: task.id, changes: { deleted } }]);

  app.dispatch(setDeleted(true));
  expect(app.select(selectRecord, 'tasks', task.id)).toBeNull();
  app.dispatch(setDeleted(false));

  expect(app.select(selectRecord, 'tasks', task.id)).toMatchObject({ title: task.title });
});

test('a selector keeps its result when an excluded record changes', async () => {
  const doneTask = buildTask({ status: 'done' });
  const app = await createTestRuntime({ tasks: [buildTask(), doneTask] });
  const selectOpenTasks = createRecordsSelector('tasks', { isIncluded: isOpen });
  const openTasks = app.select(selectOpenTasks);

  app.dispatch(renameTask(doneTask, 'Renamed'));

  expect(app.select(selectOpenTasks)).toBe(openTasks);
});

test('a selector visits only the edited one of 10,000 records', async () => {
  const tasks = Array.from({ length: 10_000 }, () => buildTask());
  const app = await createTestRuntime({ tasks });
  const isIncluded = jest.fn(isOpen);
  const selectOpenTasks = createRecordsSelector('tasks', { isIncluded });
  app.select(selectOpenTasks);
  isIncluded.mockClear();

  app.dispatch(renameTask(tasks[0], 'Renamed'));
  app.select(selectOpenTasks);

  expect(isIncluded.mock.calls.map(([{ id }]) => id)).toEqual([tasks[0].id, tasks[0].id]);
});

test('a selector equals a full filter and sort after any sequence of edits', () => {
  const taskArbitrary = fc.record({
    id: fc.integer({ min: 1000, max: 1999 }).map(String),
    durationMin: fc.nat(5),
    status: fc.constantFrom('open', 'done'),
    deleted: fc.boolean(),
  });
  const batchArbitrary = fc.oneof(
    fc.array(taskArbitrary, { maxLength: 30 }),
    fc.array(taskArbitrary, { minLength: 1500, maxLength: 1500 }),
  );

  const property = fc.property(fc.array(batchArbitrary, { maxLength: 6 }), batches => {
    const selectTasks = createRecordsSelector('tasks', {
      isIncluded: isOpen,
      compare: compareByDuration,
    });
    const tasksById = new Map();
    let records;
    for (const batch of batches) {
      records = reduceRecords(records, recordsEdited({ collection: 'tasks', records: batch }));
      batch.forEach(task => tasksById.set(task.id, task));
      const expected = [...tasksById.values()]
        .filter(task => isOpen(task) && !task.deleted)
        .sort((first, second) => compareByDuration(first, second) || first.id - second.id);
      expect(selectTasks({ records })).toEqual(expected);
    }
  });

  fc.assert(property, { seed: 1, numRuns: 20 });
});
