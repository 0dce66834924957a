import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { appearanceChosen } from '../../src/store/preferences';
import { signOut } from '../../src/store/session';
import { darkTheme, lightTheme } from '../../src/theme/themes';
import { createTestRuntime } from '../support/createTestRuntime';
import { renderApp, renderRuntime } from '../support/renderApp';

const getHeading = name => screen.getByRole('heading', { name });

afterEach(() => useColorScheme.mockReturnValue('light'));

test('the app follows a dark system by default', async () => {
  useColorScheme.mockReturnValue('dark');

  await renderApp();

  expect(getHeading('Tasks')).toHaveStyle({ color: darkTheme.colors.text });
});

test.each([
  ['Dark', 'light', darkTheme],
  ['Light', 'dark', lightTheme],
])('choosing %s overrides a %s system', async (label, systemScheme, expectedTheme) => {
  useColorScheme.mockReturnValue(systemScheme);
  const { user } = await renderApp({ initialUrl: 'voicedo://settings' });

  await user.press(screen.getByRole('radio', { name: label }));

  expect(getHeading('Settings')).toHaveStyle({ color: expectedTheme.colors.text });
});

test('the choice outlasts a sign-out and a restart', async () => {
  const app = await createTestRuntime();
  app.dispatch(appearanceChosen('dark'));
  await app.dispatch(signOut());

  await renderRuntime(await app.relaunch());

  expect(screen.getByLabelText('Password')).toHaveStyle({ color: darkTheme.colors.text });
});
