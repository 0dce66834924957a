import { screen } from '@testing-library/react-native';
import { buildTask } from '../support/builders';
import { createTestRuntime } from '../support/createTestRuntime';
import { getButton, getCheckbox } from '../support/queries';
import { renderRuntime } from '../support/renderApp';

const RENDER_ERROR = new Error('The locale cannot be read');

async function renderCrashedApp(options) {
  const app = await createTestRuntime(options);
  const getLocale = jest.spyOn(app.device, 'getLocale').mockImplementation(() => {
    throw RENDER_ERROR;
  });
  const renderedApp = await renderRuntime(app);
  getLocale.mockRestore();
  return renderedApp;
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => console.error.mockRestore());

test('a render error shows the crash screen', async () => {
  await renderCrashedApp();

  expect(screen.getByText('Voice Do hit a problem.')).toBeOnTheScreen();
});

test('Restart shows the tasks again', async () => {
  const { user } = await renderCrashedApp({ tasks: [buildTask({ title: 'Stretch' })] });

  await user.press(getButton('Restart'));

  expect(getCheckbox('Stretch')).toBeOnTheScreen();
});

test('Restart does not repeat the launch link', async () => {
  const { user, recorder } = await renderCrashedApp({ initialUrl: 'voicedo://record' });

  await user.press(getButton('Restart'));

  expect(recorder.isRecording()).toBe(false);
});
