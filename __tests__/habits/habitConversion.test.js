import { convertTaskToHabit, undoTaskConversion } from '../../src/store/habitConversion';
import { applyChange, buildAlarmTask } from '../alerts/alertHelpers';
import { createTestRuntime, flushPromises } from '../support/createTestRuntime';

const task = buildAlarmTask();

async function convertTask(habitFields, options) {
  const app = await createTestRuntime({ tasks: [task] });
  const fields = { title: 'Stretch', frequency: 'daily', time: '15:00', reminder: 'alarm' };
  const conversion = app.dispatch(convertTaskToHabit(task, { ...fields, ...habitFields }, options));
  await flushPromises();
  return { ...app, conversion };
}

const listOwnerTypesAtDueTime = notifier =>
  notifier
    .listAlerts()
    .filter(({ localDateTime }) => localDateTime === '2027-01-10T15:00')
    .map(({ ownerType }) => ownerType);

test('a kept task does not ring together with its habit', async () => {
  const { notifier } = await convertTask({}, { shouldDeleteTask: false });

  expect(listOwnerTypesAtDueTime(notifier)).toEqual(['habit']);
});

test.each([
  ['another time', { time: '16:00' }],
  ['another day', { frequency: 'weekly', weekdays: [1] }],
  ['no reminder', { reminder: 'none' }],
])('a kept task keeps its alarm if its habit has %s', async (_, habitFields) => {
  const { notifier } = await convertTask(habitFields, { shouldDeleteTask: false });

  expect(listOwnerTypesAtDueTime(notifier)).toEqual(['task']);
});

test.each([true, false])(
  'undoing a conversion with shouldDeleteTask %p leaves only the alarm of the task',
  async shouldDeleteTask => {
    const app = await convertTask({}, { shouldDeleteTask });

    await applyChange(() => app.dispatch(undoTaskConversion(app.conversion)));

    expect(app.notifier.listAlerts()).toMatchObject([{ ownerId: task.id }]);
  },
);
