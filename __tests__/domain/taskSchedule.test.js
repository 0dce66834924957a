import { completeScheduleChanges } from '../../src/domain/taskSchedule';
import { buildTask } from '../support/builders';

const TODAY = '2027-01-10';
const TOMORROW = '2027-01-11';

function applyChanges(fields, changes, time = '10:20') {
  const task = buildTask(fields);
  return { ...task, ...completeScheduleChanges(task, changes, { date: TODAY, time }) };
}

test.each([
  ['no date, before 09:00', null, '07:00', TODAY, '09:00'],
  ['no date, after 09:00', null, '10:20', TOMORROW, '09:00'],
  ['a later date', TOMORROW, '10:20', TOMORROW, '09:00'],
  ['today, after 09:00', TODAY, '10:20', TODAY, '11:00'],
  ['today, in its last hour', TODAY, '23:10', TODAY, '23:59'],
])('a reminder on a task with %s gets a time ahead', (_name, date, time, dueDate, dueTime) => {
  expect(applyChanges({ dueDate: date }, { reminder: 'alarm' }, time)).toMatchObject({
    dueDate,
    dueTime,
  });
});

test.each([
  ['19:00', TODAY],
  ['08:00', TOMORROW],
])('the time %s on an undated task sets the date %s', (dueTime, dueDate) => {
  expect(applyChanges({}, { dueTime })).toMatchObject({ dueDate, dueTime });
});

test('a date alone sets no time', () => {
  expect(applyChanges({}, { dueDate: TOMORROW }).dueTime).toBeNull();
});

describe('a task with an alarm', () => {
  const fields = { dueDate: TOMORROW, dueTime: '08:00', reminder: 'alarm' };

  test('loses its time and reminder with its date', () => {
    expect(applyChanges(fields, { dueDate: null })).toMatchObject({
      dueTime: null,
      reminder: 'none',
    });
  });

  test('loses its reminder with its time', () => {
    expect(applyChanges(fields, { dueTime: null })).toMatchObject({
      dueDate: TOMORROW,
      reminder: 'none',
    });
  });
});
