import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createTestRuntime } from '../support/createTestRuntime';
import { renderApp, renderRuntime } from '../support/renderApp';

const KEYBOARD_EVENT = { endCoordinates: { screenY: 400, height: 300 } };

test('the open keyboard hides everything above the form', async () => {
  await renderApp({ isSignedIn: false });

  await act(() => DeviceEventEmitter.emit('keyboardWillShow', KEYBOARD_EVENT));

  expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('a build without a provider or legal URLs offers only the e-mail form', async () => {
  const app = await createTestRuntime({ isSignedIn: false });
  app.platformSignIn.provider = null;
  app.runtime.legalUrls = { terms: '', privacy: '' };

  await renderRuntime(app);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(screen.queryByText(/^Continue with|^or$|^Terms|^Privacy/)).toBeNull();
});

test('sign-in asks the password manager for a saved login', async () => {
  await renderApp({ isSignedIn: false });

  expect(screen.getByLabelText('E-mail')).toHaveProp('textContentType', 'username');
  expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'current-password');
});

test('the reset form asks the OS for the mailed code and a new password', async () => {
  const { user } = await renderApp({ isSignedIn: false });
  await user.paste(screen.getByLabelText('E-mail'), 'name@example.com');
  await user.press(screen.getByRole('button', { name: 'Forgot password' }));

  await user.press(screen.getByRole('button', { name: 'I already have a code' }));

  expect(await screen.findByLabelText('6-digit code')).toHaveProp('autoComplete', 'one-time-code');
  expect(screen.getByLabelText('New password')).toHaveProp('autoComplete', 'new-password');
});
