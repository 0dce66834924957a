import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../src/domain/dates';
import { ASSISTANT_GUIDES } from '../../src/screens/Settings/assistantGuides';
import { IOS_DIRECTORY, readFile } from '../native/support/projectFiles';
import { renderApp, runAndSettle } from '../support/renderApp';

async function openSettings(options) {
  const app = await renderApp(options);
  await app.user.press(await screen.findByRole('tab', { name: 'Settings' }));
  return app;
}

test("offline in a new month, the last month's usage is not shown", async () => {
  const { clock } = await openSettings({ usage: { captures: 20 }, isOnline: false });

  await runAndSettle(() => clock.advance(31 * DAY_MS));

  expect(screen.getByRole('progressbar', { name: 'Captures, 0 of 20' })).toBeVisible();
});

test('the deletion dialog says that a subscription goes on', async () => {
  const { user } = await openSettings();

  await user.press(screen.getByRole('button', { name: 'Delete account' }));

  expect(screen.getByText(/doesn't cancel a subscription/)).toBeOnTheScreen();
});

test('the assistant setup on Android promises no dictation', async () => {
  const { user } = await openSettings({ platform: 'android' });

  await user.press(screen.getByRole('button', { name: 'Voice assistant shortcut' }));

  expect(screen.getByText(/can't take the note for you/)).toBeVisible();
});

test('each Siri phrase of the assistant setup is a phrase of the App Shortcut', () => {
  const intentSource = readFile(`${IOS_DIRECTORY}/Assistant/AddNoteIntent.swift`)
    .replaceAll('\\(.applicationName)', 'Voice Do')
    .toLowerCase();
  const guideText = JSON.stringify(ASSISTANT_GUIDES.ios.sections).toLowerCase();

  const phrases = [...guideText.matchAll(/“(?:siri, )?([^”]*voice do[^”]*)”/g)].map(
    match => match[1],
  );

  expect(phrases).not.toEqual([]);
  expect(phrases.filter(phrase => !intentSource.includes(`"${phrase}"`))).toEqual([]);
});
