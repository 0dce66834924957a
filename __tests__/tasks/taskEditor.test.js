import { fireEvent, screen } from '@testing-library/react-native';
import { selectSortedTasks, selectTask } from '../../src/store/tasks';
import { buildTask } from '../support/builders';
import { getButton, typeInto } from '../support/queries';
import { renderApp, runAndSettle } from '../support/renderApp';

describe('a new task', () => {
  async function openNewTask(options) {
    const app = await renderApp(options);
    await app.user.press(getButton('New task'));
    return app;
  }

  test('saves without consent, quota or network', async () => {
    const { user } = await openNewTask({
      user: { aiConsentAt: null },
      usage: { captures: 20 },
      isOnline: false,
    });
    await typeInto('Title', '  Water   the plants ');

    await user.press(getButton('Add task'));

    expect(await screen.findByRole('checkbox', { name: 'Water the plants' })).toBeOnTheScreen();
  });

  test('needs a title', async () => {
    const { user, select } = await openNewTask();
    await typeInto('Title', '   ');

    await user.press(getButton('Add task'));

    expect(screen.getByRole('alert')).toHaveTextContent('Give the task a title.');
    expect(select(selectSortedTasks)).toEqual([]);
  });

  test('asks before its text is discarded', async () => {
    const { user } = await openNewTask();
    await typeInto('Title', 'Water the plants');

    await user.press(getButton('Back'));

    expect(screen.getByText('Discard this task?')).toBeOnTheScreen();
  });
});

describe('an existing task', () => {
  async function openTask() {
    const task = buildTask({ title: 'Stretch' });
    const app = await renderApp({ tasks: [task] });
    await app.user.press(getButton('Stretch'));
    return { ...app, getTask: () => app.select(selectTask, task.id) };
  }

  test('saves its title when the user leaves', async () => {
    const { user, getTask } = await openTask();
    await typeInto('Title', 'Stretch my back');

    await user.press(getButton('Back'));

    expect(getTask().title).toBe('Stretch my back');
  });

  test('saves its notes when the app goes to the background', async () => {
    const { lifecycle, getTask } = await openTask();
    await typeInto('Notes', 'Ten minutes');

    await runAndSettle(() => lifecycle.setForeground(false));

    expect(getTask().notes).toBe('Ten minutes');
  });

  test('passes the title that is being typed to the habit editor', async () => {
    const { user } = await openTask();
    await typeInto('Title', 'Stretch my back');
    const habitCard = getButton(/^Make it a habit/);

    await fireEvent(habitCard, 'touchStart');
    await user.press(habitCard);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Stretch my back');
  });

  test('keeps its title when the field is emptied', async () => {
    const { user, getTask } = await openTask();
    await typeInto('Title', ' ');

    await user.press(getButton('Back'));

    expect(getTask().title).toBe('Stretch');
  });

  test('shows the date and time that a reminder fills in', async () => {
    const { user } = await openTask();
    await user.press(getButton('Reminder, None'));
    await fireEvent(screen.getAllByLabelText('Reminder').at(-1), 'valueChange', 'alarm');

    await user.press(getButton('Done'));

    expect(await screen.findByRole('button', { name: 'Date, Tomorrow' })).toBeOnTheScreen();
    expect(getButton(/^Time, 9:00\sAM$/)).toBeOnTheScreen();
  });

  test('takes a date preset at once', async () => {
    const { user, getTask } = await openTask();
    await user.press(getButton('Date, None'));

    await user.press(getButton('Next week'));

    expect(getTask().dueDate).toBe('2027-01-11');
  });

  test('keeps a preset when Done is tapped while the sheet closes', async () => {
    const { user, getTask } = await openTask();
    await user.press(getButton('Date, None'));
    const doneButton = getButton('Done');
    await user.press(getButton('January 20, 2027'));
    await user.press(getButton('Tomorrow'));

    await user.press(doneButton);

    expect(getTask().dueDate).toBe('2027-01-11');
  });

  test.each(['0', '1441', '1.5', 'ten'])('refuses the estimate "%s"', async text => {
    const { user, getTask } = await openTask();
    await user.press(getButton('Estimate, None'));
    await typeInto('Minutes', text);

    await user.press(getButton('Done'));

    expect(screen.getByRole('alert')).toHaveTextContent(/whole minutes/);
    expect(getTask().durationMin).toBeNull();
  });

  test('keeps unsaved text through Delete and Undo', async () => {
    const { user, getTask } = await openTask();
    await typeInto('Notes', 'Ten minutes');
    await user.press(getButton('Delete task'));

    await user.press(getButton('Undo'));

    expect(getTask().notes).toBe('Ten minutes');
  });
});
