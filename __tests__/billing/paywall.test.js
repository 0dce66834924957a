import { screen } from '@testing-library/react-native';
import { createTestRuntime } from '../support/createTestRuntime';
import { HttpError } from '../support/HttpError';
import { renderRuntime } from '../support/renderApp';
import { VERIFY_ROUTE, answerVerifications } from './verificationRoutes';

const createApp = () =>
  createTestRuntime({ configureServer: answerVerifications, usage: { captures: 20 } });

/** Renders app, and returns the function that presses a button by name. */
async function openPaywall(app) {
  const { user } = await renderRuntime(app);
  const pressButton = async name => user.press(await screen.findByRole('button', { name }));
  await pressButton('Type a note');
  await screen.findByRole('radio', { name: /^Yearly/ });
  return pressButton;
}

test('"Check again" confirms a purchase without a second charge', async () => {
  const app = await createApp();
  const handleVerification = jest
    .fn(({ callNext }) => callNext())
    .mockRejectedValueOnce(new HttpError(503, 'store_unavailable'))
    // The purchase monitor's retry gets no response, so only the button can confirm the purchase.
    .mockReturnValueOnce(new Promise(() => {}));
  app.server.route(VERIFY_ROUTE, handleVerification);
  jest.spyOn(app.billing, 'purchase');
  const pressButton = await openPaywall(app);
  await pressButton('Continue');

  await pressButton('Check again');

  expect(
    await screen.findByText(/^Welcome to Voice Do Pro/, { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(app.billing.purchase).toHaveBeenCalledTimes(1);
});

test('a build without legal URLs shows no links to them', async () => {
  const app = await createApp();
  app.runtime.legalUrls = { terms: '', privacy: '' };

  await openPaywall(app);

  expect(screen.queryAllByRole('link')).toEqual([]);
});
