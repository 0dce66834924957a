import { screen } from '@testing-library/react-native';
import { selectCaptures, selectDraftText } from '../../src/store/captures';
import { addCaptureRoutes } from '../support/captureRoutes';
import { holdRoute } from '../support/holdRoute';
import { getButton, typeInto } from '../support/queries';
import { advanceTimers, renderApp, runAndSettle } from '../support/renderApp';

async function openNote(options) {
  const app = await renderApp({ configureServer: addCaptureRoutes, ...options });
  await app.user.press(getButton('Type a note'));
  return app;
}

async function submitNote({ user }, text) {
  await typeInto('Note', text);
  await user.press(getButton('Add tasks'));
}

test('an unfinished note says that its reminders are not set', async () => {
  await submitNote(await openNote(), 'alarm at 3');

  expect(await screen.findByText(/Reminders in unfinished notes aren't set yet/)).toBeOnTheScreen();
});

test('a blank note is not queued', async () => {
  const app = await openNote();

  await submitNote(app, ' \n ');

  expect(screen.getByRole('alert')).toHaveTextContent('Type a note first.');
  expect(app.select(selectCaptures)).toEqual([]);
});

test('a second tap while the sheet closes is ignored', async () => {
  const app = await openNote();
  const submitButton = getButton('Add tasks');
  await submitNote(app, 'buy milk');

  await app.user.press(submitButton);

  expect(screen.queryByText('Type a note first.')).toBeNull();
});

test('a note is sent without the characters that the server refuses', async () => {
  const app = await openNote();

  await submitNote(app, 'buy\0 milk\ud83e');

  expect(app.server.captures.list()).toMatchObject([{ text: 'buy milk' }]);
});

test('an oversized note names the excess and keeps its text', async () => {
  await submitNote(await openNote(), 'a'.repeat(10_005));

  expect(screen.getByRole('alert')).toHaveTextContent(/Shorten it by 5 characters/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(10_005));
});

test('an unsent note survives a restart', async () => {
  const app = await openNote();
  await typeInto('Note', 'buy mi');
  await screen.unmount();

  expect((await app.relaunch()).select(selectDraftText)).toBe('buy mi');
});

describe('before consent', () => {
  const options = { user: { aiConsentAt: null } };

  test('the consent sheet names the provider', async () => {
    await openNote(options);

    expect(screen.getByText(/go to Example AI, an outside AI service/)).toBeOnTheScreen();
  });

  test('accepting continues to the note', async () => {
    const { user, account } = await openNote(options);

    await user.press(getButton('Accept'));

    expect(await screen.findByLabelText('Note')).toBeOnTheScreen();
    expect(account.user.aiConsentAt).not.toBeNull();
  });

  test('declining returns to the list without a note', async () => {
    const { user } = await openNote(options);

    await user.press(getButton('Decline and add tasks by hand'));

    expect(await screen.findByRole('button', { name: 'New task' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Note')).toBeNull();
  });

  test('a late acceptance does not answer the paywall', async () => {
    const { user, server, recorder } = await openNote({ ...options, usage: { captures: 20 } });
    const releaseResponses = holdRoute(server, 'PATCH /account');
    await user.press(getButton('Accept'));
    await user.press(getButton('Close'));
    await advanceTimers(1000);
    await user.press(getButton('Record a voice memo'));

    await runAndSettle(releaseResponses);
    await advanceTimers(1000);

    expect(recorder.isRecording()).toBe(false);
  });

  test('accepting offline explains the failure', async () => {
    const { user } = await openNote({ ...options, isOnline: false });

    await user.press(getButton('Accept'));

    expect(screen.getByRole('alert')).toHaveTextContent(/Check your connection/);
  });
});
