import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { selectDraftText } from '../../src/store/captures';
import { expireSession } from '../../src/store/session';
import { signInTo } from '../support/accounts';
import { buildTask } from '../support/builders';
import { getButton } from '../support/queries';
import { advanceTimers, renderApp, runAndSettle } from '../support/renderApp';

const TASK = buildTask({ title: 'Stretch' });
const TASK_URL = `voicedo://tasks/${TASK.id}`;

function openUrl(url) {
  const [, listener] = Linking.addEventListener.mock.calls.at(-1);
  return runAndSettle(() => listener({ url }));
}

const signInAgain = app => runAndSettle(() => signInTo(app, app.account));

test('pressing a notification opens its task', async () => {
  const { notifier } = await renderApp({ tasks: [TASK] });

  await runAndSettle(() => notifier.press(TASK_URL));

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Stretch');
});

test('a launch by a notification opens its task above the list', async () => {
  const { user } = await renderApp({ tasks: [TASK], initialUrl: TASK_URL });

  await user.press(getButton('Back'));

  expect(screen.getByRole('heading', { name: 'Tasks' })).toBeOnTheScreen();
});

test('a launch by a link acts on it', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('voicedo://note?text=buy%20milk');

  await renderApp();

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('buy milk');
});

test('the launch link is not repeated at a later sign-in', async () => {
  const app = await renderApp({ initialUrl: 'voicedo://record' });
  await runAndSettle(() => app.dispatch(expireSession()));

  await signInAgain(app);

  expect(app.recorder.isRecording()).toBe(false);
});

test('a launch link waits for the sign-in', async () => {
  const app = await renderApp({ isSignedIn: false, initialUrl: 'voicedo://note?text=milk' });

  await signInAgain(app);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('milk');
});

test('a notification that is pressed during an expired session opens after the sign-in', async () => {
  const app = await renderApp({ tasks: [TASK] });
  await runAndSettle(() => app.dispatch(expireSession()));
  await runAndSettle(() => app.notifier.press(TASK_URL));

  await signInAgain(app);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Stretch');
});

test('a link to a task that is still loading does not call it deleted', async () => {
  await renderApp({
    initialUrl: TASK_URL,
    configureServer: server => server.route('GET /tasks', () => new Promise(() => {})),
  });

  expect(screen.getByRole('progressbar', { name: 'Loading the task' })).toBeOnTheScreen();
});

test('a link closes the sheet of the screen that it covers', async () => {
  const { user } = await renderApp({ tasks: [TASK] });
  await user.press(getButton('New task'));
  await user.press(getButton('Date, None'));

  await openUrl(TASK_URL);
  await advanceTimers(1000);

  expect(screen.queryByText('Due date', { includeHiddenElements: true })).toBeNull();
});

test('a link that repeats its text parameter gives a draft of text', async () => {
  const { select } = await renderApp();

  await openUrl('voicedo://note?text=milk&text=eggs');

  expect(select(selectDraftText)).toBe('milk\neggs');
});
