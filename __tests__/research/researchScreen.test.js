import { screen } from '@testing-library/react-native';
import { buildTask } from '../support/builders';
import { HttpError } from '../support/HttpError';
import { getButton } from '../support/queries';
import { renderApp, runAndSettle } from '../support/renderApp';

/** Starts a run whose 402 response waits for the returned releaseResponse. */
async function startRefusedRun() {
  const { server, user } = await renderApp({
    tasks: [buildTask({ title: 'Fix bike brakes' })],
  });
  let releaseResponse;
  server.route('GET /research', () => ({ runs: [] }));
  server.route('POST /research', async () => {
    await new Promise(resolve => (releaseResponse = resolve));
    throw new HttpError(402, 'quota_reached');
  });
  await user.press(getButton('Fix bike brakes'));
  await user.press(getButton(/^Research,/));
  await user.press(await screen.findByRole('button', { name: 'Start research' }));
  await screen.findByRole('button', { name: 'Researching…' });
  return { user, releaseResponse };
}

test('a 402 opens the paywall on the research screen', async () => {
  const { releaseResponse } = await startRefusedRun();

  await runAndSettle(releaseResponse);

  expect(screen.getByText('Voice Do Pro')).toBeOnTheScreen();
});

test('a 402 opens no paywall after the user has left the screen', async () => {
  const { user, releaseResponse } = await startRefusedRun();
  await user.press(getButton('Back'));

  await runAndSettle(releaseResponse);

  expect(screen.queryByText('Voice Do Pro')).toBeNull();
});
