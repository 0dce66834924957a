import { compareTasks, groupTasks } from '../../src/domain/taskOrder';
import { buildTask } from '../support/builders';

const TODAY = '2027-01-10';

function listGroupTitles(group, taskFields) {
  const sortedTasks = taskFields.map(buildTask).sort(compareTasks);
  return groupTasks(sortedTasks, TODAY)[group].map(task => task.title);
}

test.each([
  ['today', { dueDate: TODAY }],
  ['today', { dueDate: '2027-01-09' }],
  ['upcoming', { dueDate: '2027-01-11' }],
  ['undated', {}],
  ['done', { dueDate: TODAY, status: 'done' }],
])('the %s group holds a task with %j', (group, fields) => {
  expect(listGroupTitles(group, [{ title: 'Task', ...fields }])).toEqual(['Task']);
});

test('a group is ordered by date, time, priority, then age', () => {
  const titles = listGroupTitles('today', [
    { title: 'older', dueDate: TODAY },
    { title: 'newer', dueDate: TODAY },
    { title: 'high', dueDate: TODAY, priority: 'high' },
    { title: 'evening', dueDate: TODAY, dueTime: '19:00' },
    { title: 'morning', dueDate: TODAY, dueTime: '08:00' },
    { title: 'overdue', dueDate: '2027-01-02' },
  ]);

  expect(titles).toEqual(['overdue', 'morning', 'evening', 'high', 'older', 'newer']);
});

test('done tasks are listed newest first', () => {
  const titles = listGroupTitles('done', [
    { title: 'earlier', status: 'done', completedAt: '2027-01-08T10:00:00.000Z' },
    { title: 'later', status: 'done', completedAt: '2027-01-09T10:00:00.000Z' },
  ]);

  expect(titles).toEqual(['later', 'earlier']);
});
