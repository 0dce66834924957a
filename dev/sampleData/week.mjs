/** A realistic week of tasks, habits and focus sessions around the real date. */
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { getDate, getTimestamp } from './dates.mjs';
import { buildFocusSession, buildHabit, buildHabitCheck, buildTask } from './records.mjs';

const HISTORY_DAY_COUNT = 28;

/** day is the due date's offset from today; focusMin and focusTime describe a past focus session. */
const OPEN_TASKS = [
  { title: 'Return the library books', day: -1, durationMin: 20 },
  { title: 'Send the quarterly report', day: 0, priority: 'high', durationMin: 90, focusMin: 35 },
  { title: 'Pick up the prescription', day: 0, dueTime: '16:00', reminder: 'notification' },
  { title: 'Take the bread out of the oven', day: 0, dueTime: '18:30', reminder: 'alarm' },
  { title: 'Book the train tickets', day: 1, priority: 'medium', durationMin: 20 },
  { title: 'Put the recycling out', day: 2, dueTime: '07:30', reminder: 'notification' },
  {
    title: 'Fix bike brakes',
    notes: 'The rear one squeals and the lever pulls all the way to the grip.',
    day: 3,
    dueTime: '10:00',
    durationMin: 45,
    focusMin: 8,
    focusTime: '17:30',
  },
  { title: 'Renew the car insurance', day: 5, priority: 'high', durationMin: 30 },
  { title: 'Sort the holiday photos', priority: 'low', durationMin: 60 },
  { title: 'Find a pottery class', durationMin: 30 },
];

const DONE_TASKS = [
  { title: 'Pay the electricity bill', day: -1 },
  { title: 'Draft the project outline', day: -2, durationMin: 60, focusMin: 52 },
  { title: 'Order printer ink', day: -4 },
];

/** streakDayCount is how many days before today have every occurrence checked. */
const HABITS = [
  { title: 'Morning stretch', time: '07:15', reminder: 'notification', streakDayCount: 12 },
  { title: 'Read 20 pages', time: '21:30', streakDayCount: 4 },
  {
    title: 'Go for a run',
    frequency: 'weekly',
    weekdays: [1, 3, 6],
    time: '18:00',
    streakDayCount: 21,
  },
  { title: 'Review the budget', frequency: 'monthly', monthDay: 31, streakDayCount: 0 },
];

function buildTaskRecords({ day, focusMin, focusTime, ...fields }) {
  const isDone = fields.status === 'done';
  const task = buildTask({
    ...fields,
    dueDate: day === undefined ? null : getDate(day),
    completedAt: isDone ? getTimestamp('17:00', day) : null,
  });
  const startedAt = getTimestamp(focusTime ?? '09:00', isDone ? day : -1);
  const sessions = focusMin
    ? [buildFocusSession({ taskId: task.id, startedAt, elapsedMin: focusMin })]
    : [];
  return { task, sessions };
}

function buildHabitRecords({ streakDayCount, ...fields }) {
  const habit = buildHabit({
    ...fields,
    startDate: getDate(streakDayCount ? -HISTORY_DAY_COUNT : 0),
  });
  const checks = Array.from({ length: streakDayCount }, (_, index) => getDate(-1 - index))
    .filter(date => !habit.weekdays || habit.weekdays.includes(getISODay(parseISO(date))))
    .map(date => buildHabitCheck({ habitId: habit.id, date }));
  return { habit, checks };
}

/** Writes the week to the account of api, a client from dev/stack/client.mjs. */
export async function seedSampleWeek(api) {
  const tasks = [...OPEN_TASKS, ...DONE_TASKS.map(task => ({ ...task, status: 'done' }))].map(
    buildTaskRecords,
  );
  const habits = HABITS.map(buildHabitRecords);
  await api.putRecords(
    '/tasks',
    tasks.map(({ task }) => task),
  );
  await api.putRecords(
    '/focus-sessions',
    tasks.flatMap(({ sessions }) => sessions),
  );
  await api.putRecords(
    '/habits',
    habits.map(({ habit }) => habit),
  );
  await api.putRecords(
    '/habit-checks',
    habits.flatMap(({ checks }) => checks),
  );
}
