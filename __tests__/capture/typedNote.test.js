import { fireEvent, screen } from '@testing-library/react-native';
import { selectCaptures, selectDraftText } from '../../src/store/captures';
import { addCaptureRoutes } from '../support/captureRoutes';
import { renderApp } from '../support/renderApp';

const getButton = name => screen.getByRole('button', { name });

async function openNote(options) {
  const app = await renderApp({ configureServer: addCaptureRoutes, ...options });
  await app.user.press(getButton('Type a note'));
  return app;
}

async function submitNote({ user }, text) {
  await fireEvent.changeText(screen.getByLabelText('Note'), text);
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

test('an oversized note names the excess and keeps its text', async () => {
  await submitNote(await openNote(), 'a'.repeat(10_005));

  expect(screen.getByRole('alert')).toHaveTextContent(/Shorten it by 5 characters/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(10_005));
});

test('an unsent note survives a restart', async () => {
  const app = await openNote();
  await fireEvent.changeText(screen.getByLabelText('Note'), 'buy mi');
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

  test('accepting offline explains the failure', async () => {
    const { user } = await openNote({ ...options, isOnline: false });

    await user.press(getButton('Accept'));

    expect(screen.getByRole('alert')).toHaveTextContent(/Check your connection/);
  });
});
