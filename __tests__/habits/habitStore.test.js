import { selectCheckedDates } from '../../src/store/checkedDates';
import { createHabit, selectSortedHabits, setHabitChecked } from '../../src/store/habits';
import { signOut } from '../../src/store/session';
import { syncNow } from '../../src/store/sync';
import { buildHabit, buildHabitCheck } from '../support/builders';
import { createTestRuntime } from '../support/createTestRuntime';

const habit = buildHabit();
const storedCheck = buildHabitCheck({ habitId: habit.id, date: '2027-01-09' });

const createApp = () => createTestRuntime({ habits: [habit], habitChecks: [storedCheck] });

test('a new habit starts on the local date', async () => {
  const app = await createTestRuntime({ now: Date.parse('2027-01-11T03:00:00Z') });

  const { startDate } = app.dispatch(
    createHabit({ title: 'Read', frequency: 'daily', reminder: 'none' }),
  );

  expect(startDate).toBe('2027-01-10');
});

test('habits sort by time, with untimed ones last', async () => {
  const habits = [null, '21:00', '07:00'].map(time => buildHabit({ time }));
  const app = await createTestRuntime({ habits });

  expect(app.select(selectSortedHabits).map(({ time }) => time)).toEqual(['07:00', '21:00', null]);
});

test('checked dates stay in ascending order', async () => {
  const app = await createApp();

  app.dispatch(setHabitChecked(habit.id, '2027-01-02', true));

  expect(app.select(selectCheckedDates, habit.id)).toEqual(['2027-01-02', '2027-01-09']);
});

test('a date can be unchecked and checked again', async () => {
  const app = await createApp();

  const results = [false, true].map(isChecked => {
    app.dispatch(setHabitChecked(habit.id, storedCheck.date, isChecked));
    return app.select(selectCheckedDates, habit.id);
  });

  expect(results).toEqual([[], [storedCheck.date]]);
});

test('two devices that check the same date store one check', async () => {
  const app = await createTestRuntime({ habits: [habit], isOnline: false });
  app.dispatch(setHabitChecked(habit.id, storedCheck.date, true));
  app.account.putRecords('habitChecks', [storedCheck]);

  app.networkStatus.setOnline(true);
  await app.dispatch(syncNow());

  expect(app.account.listRecords('habitChecks')).toHaveLength(1);
});

test("a check leaves the identity of another habit's dates unchanged", async () => {
  const app = await createApp();
  const dates = app.select(selectCheckedDates, habit.id);

  app.dispatch(setHabitChecked('other-habit', '2027-01-10', true));

  expect(app.select(selectCheckedDates, habit.id)).toBe(dates);
});

test('signing out clears the checked dates', async () => {
  const app = await createApp();
  app.select(selectCheckedDates, habit.id);

  await app.dispatch(signOut());

  expect(app.select(selectCheckedDates, habit.id)).toEqual([]);
});
