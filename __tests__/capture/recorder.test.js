import { fireEvent, screen } from '@testing-library/react-native';
import { selectCaptures } from '../../src/store/captures';
import { expireSession, signOut } from '../../src/store/session';
import { getButton } from '../support/queries';
import { renderApp, runAndSettle } from '../support/renderApp';

const MIC_LABEL = 'Record a voice memo';

const listDurations = app => app.select(selectCaptures).map(({ audio }) => audio.durationSec);

/** The phone is offline, so that saved recordings stay queued. */
async function startRecording(options) {
  const app = await renderApp({ isOnline: false, ...options });
  await app.user.press(getButton(MIC_LABEL));
  return app;
}

async function recordFor(durationMs) {
  const app = await startRecording();
  await runAndSettle(() => {
    app.clock.advance(durationMs);
    app.recorder.reportProgress();
  });
  return app;
}

test('the timer shows the recorded time', async () => {
  await recordFor(14_000);

  expect(screen.getByRole('timer')).toHaveTextContent('0:14');
});

test('Stop queues the recording', async () => {
  const app = await recordFor(14_000);

  await app.user.press(getButton('Stop and save'));

  expect(
    await screen.findByRole('button', { name: 'Voice memo · 0:14, Queued' }),
  ).toBeOnTheScreen();
});

test('releasing a held mic queues the recording', async () => {
  const app = await renderApp({ isOnline: false });
  const micButton = getButton(MIC_LABEL);
  await fireEvent(micButton, 'longPress');
  await runAndSettle(() => app.clock.advance(5000));

  await fireEvent(micButton, 'pressOut');

  expect(listDurations(app)).toEqual([5]);
});

test('the time limit queues the recording', async () => {
  expect(listDurations(await recordFor(120_400))).toEqual([120]);
});

test('an interruption queues what was recorded', async () => {
  const app = await recordFor(40_000);

  await runAndSettle(() => app.recorder.interrupt());

  expect(listDurations(app)).toEqual([40]);
});

test('leaving the app queues what was recorded', async () => {
  const app = await recordFor(9000);

  await runAndSettle(() => app.lifecycle.setForeground(false));

  expect(listDurations(app)).toEqual([9]);
});

test('a session that expires keeps the recording for the next sign-in', async () => {
  const app = await recordFor(9000);

  await runAndSettle(() => app.dispatch(expireSession()));

  expect(listDurations(app)).toEqual([9]);
});

test('signing out leaves no recording for the next user', async () => {
  const app = await recordFor(9000);

  await runAndSettle(() => app.dispatch(signOut()));

  expect(listDurations(app)).toEqual([]);
});

test('a link to a note ends and queues the recording', async () => {
  const app = await recordFor(9000);

  await runAndSettle(() => app.notifier.press('voicedo://note'));

  expect(listDurations(app)).toEqual([9]);
});

test('switching to typing keeps a long recording', async () => {
  const app = await recordFor(30_000);

  await app.user.press(getButton('Type instead'));

  expect(listDurations(app)).toEqual([30]);
});

test.each([
  ['a tap too short for speech', 200, 'Stop and save'],
  ['a discarded recording', 5000, 'Discard recording'],
])('%s leaves no capture and no file', async (_name, durationMs, buttonName) => {
  const app = await recordFor(durationMs);

  await app.user.press(getButton(buttonName));

  expect(listDurations(app)).toEqual([]);
  expect(await app.fileStore.listFiles()).toEqual([]);
});

test('the screen stays awake only while recording', async () => {
  const app = await recordFor(5000);
  expect(app.keepAwake.isEnabled).toBe(true);

  await app.user.press(getButton('Stop and save'));

  expect(app.keepAwake.isEnabled).toBe(false);
});

test('the first recording asks for the microphone', async () => {
  const { permissions } = await startRecording({ permissions: { microphone: 'undetermined' } });

  expect(permissions.requestedNames).toEqual(['microphone']);
});

describe('a denied microphone', () => {
  const options = { permissions: { microphone: 'denied' } };

  test('links to the system settings', async () => {
    const { user, permissions } = await startRecording(options);

    await user.press(getButton('Open Settings'));

    expect(permissions.openedSettingsNames).toEqual(['microphone']);
  });

  test('offers typing', async () => {
    const { user } = await startRecording(options);

    await user.press(getButton('Type a note'));

    expect(screen.getByLabelText('Note')).toBeOnTheScreen();
  });
});

test('a microphone that fails to start is reported', async () => {
  const { recorder, user } = await renderApp();
  recorder.setStartError(new Error('The audio session is in use'));

  await user.press(getButton(MIC_LABEL));

  expect(screen.getByText("The recording didn't work")).toBeOnTheScreen();
});
