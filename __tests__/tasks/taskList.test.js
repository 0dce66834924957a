import { fireEvent, screen } from '@testing-library/react-native';
import { selectTask } from '../../src/store/tasks';
import { buildTask } from '../support/builders';
import { getButton, getCheckbox } from '../support/queries';
import { advanceTimers, renderApp, runAndSettle } from '../support/renderApp';

const queryCheckbox = name => screen.queryByRole('checkbox', { name });

function runRowAction(name, actionName) {
  return fireEvent(getButton(name), 'accessibilityAction', { nativeEvent: { actionName } });
}

test('an account without tasks shows the empty state', async () => {
  await renderApp();

  expect(screen.getByText("Nothing yet — say or type what's on your mind.")).toBeOnTheScreen();
});

test('the first load shows skeleton rows instead of the empty state', async () => {
  await renderApp({
    configureServer: server => server.route('GET /tasks', () => new Promise(() => {})),
  });

  expect(screen.getByRole('progressbar', { name: 'Loading tasks' })).toBeOnTheScreen();
});

test('a row speaks its due date, reminder and priority', async () => {
  const fields = { dueDate: '2027-01-09', dueTime: '19:00', reminder: 'alarm', priority: 'high' };
  await renderApp({ tasks: [buildTask({ title: 'Stretch', ...fields })], uses24HourClock: true });

  expect(getButton('Stretch, Overdue, Yesterday, 19:00, Alarm, High priority')).toBeOnTheScreen();
});

test('a date without a time is the same date west of UTC', async () => {
  const tasks = [buildTask({ title: 'Stretch', dueDate: '2027-01-15' })];
  await renderApp({ tasks, timezone: 'America/Denver' });

  expect(getButton('Stretch, Fri, Jan 15')).toBeOnTheScreen();
});

test('a row follows a change to the 24-hour clock', async () => {
  const tasks = [buildTask({ title: 'Stretch', dueDate: '2027-01-10', dueTime: '19:00' })];
  const { clock, deviceState } = await renderApp({ tasks });

  deviceState.update({ uses24HourClock: true });
  await runAndSettle(() => clock.advance(0));

  expect(getButton('Stretch, 19:00')).toBeOnTheScreen();
});

test('a checked task is stored as done at once', async () => {
  const task = buildTask();
  const { user, select } = await renderApp({ tasks: [task] });

  await user.press(getCheckbox(task.title));

  expect(select(selectTask, task.id).status).toBe('done');
});

test('a checked row stays in view before it leaves', async () => {
  const { user } = await renderApp({ tasks: [buildTask({ title: 'Stretch' })] });

  await user.press(getCheckbox('Stretch'));

  expect(getCheckbox('Stretch')).toBeChecked();
  expect(await screen.findByText('All done.')).toBeOnTheScreen();
});

test('Undo reopens a checked task', async () => {
  const task = buildTask();
  const { user, select } = await renderApp({ tasks: [task] });
  await user.press(getCheckbox(task.title));

  await user.press(getButton('Undo'));

  expect(select(selectTask, task.id)).toMatchObject({ status: 'open', completedAt: null });
});

test('done tasks are hidden until their section is expanded', async () => {
  const { user } = await renderApp({ tasks: [buildTask({ title: 'Stretch', status: 'done' })] });
  expect(queryCheckbox('Stretch')).toBeNull();

  await user.press(getButton('Show done tasks'));

  expect(getCheckbox('Stretch')).toBeChecked();
});

test('the Tomorrow action moves a task to tomorrow', async () => {
  await renderApp({ tasks: [buildTask({ title: 'Stretch' })] });

  await runRowAction('Stretch', 'tomorrow');

  expect(getButton('Stretch, Tomorrow')).toBeOnTheScreen();
});

test('Undo restores a deleted task', async () => {
  const { user } = await renderApp({ tasks: [buildTask({ title: 'Stretch' })] });
  await runRowAction('Stretch', 'delete');
  expect(queryCheckbox('Stretch')).toBeNull();

  await user.press(getButton('Undo'));

  expect(getCheckbox('Stretch')).toBeOnTheScreen();
});

test('Undo restores a task whose deletion has reached the server', async () => {
  const task = buildTask({ title: 'Stretch', notes: 'Ten minutes' });
  const { user, account } = await renderApp({ tasks: [task] });
  await runRowAction('Stretch', 'delete');
  await advanceTimers(3000);

  await user.press(getButton('Undo'));

  expect(account.listRecords('tasks')).toMatchObject([{ notes: 'Ten minutes', deleted: false }]);
});

test('search lists only the matching tasks, done ones included', async () => {
  const tasks = [
    buildTask({ title: 'Buy milk' }),
    buildTask({ title: 'Pay Café', status: 'done' }),
  ];
  const { user } = await renderApp({ tasks });
  await user.press(getButton('Search tasks'));

  await user.type(screen.getByLabelText('Search tasks'), 'cafe');

  expect(screen.getAllByRole('checkbox')).toEqual([getCheckbox('Pay Café')]);
});

test('a search without matches says so', async () => {
  const { user } = await renderApp({ tasks: [buildTask()] });
  await user.press(getButton('Search tasks'));

  await user.type(screen.getByLabelText('Search tasks'), 'zzz');

  expect(screen.getByText('No tasks match.')).toBeOnTheScreen();
});

test('the groups roll over at midnight with the app open', async () => {
  await renderApp({
    tasks: [buildTask({ dueDate: '2027-01-11' })],
    now: Date.parse('2027-01-10T23:59:30-05:00'),
    isClockRunning: true,
  });
  expect(screen.getByRole('heading', { name: 'Upcoming' })).toBeOnTheScreen();

  await advanceTimers(31_000);

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('the header says when the phone is offline', async () => {
  await renderApp({ isOnline: false });

  expect(screen.getByText('Offline. Changes are saved on this phone.')).toBeOnTheScreen();
});

test('an edit that the server refuses can be kept as a new task', async () => {
  const task = buildTask({ title: 'Stretch' });
  const { user, account } = await renderApp({ tasks: [task] });
  account.purgeRecord('tasks', task.id);
  await runRowAction('Stretch', 'tomorrow');

  await user.press(await screen.findByRole('button', { name: 'Review' }));
  await user.press(getButton('Keep as a new task'));

  expect(await screen.findByRole('button', { name: 'Stretch, Tomorrow' })).toBeOnTheScreen();
});
