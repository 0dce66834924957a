import { render, userEvent } from '@testing-library/react-native';
import { App } from '../../App';
import { createTestRuntime } from './createTestRuntime';

/** Renders the app on the result of createTestRuntime or relaunch, and adds `user` to it. */
export async function renderRuntime(app) {
  await render(<App runtime={app.runtime} />);
  return { ...app, user: userEvent.setup() };
}

/** Renders the whole app. Takes the options of createTestRuntime. */
export async function renderApp(options) {
  return renderRuntime(await createTestRuntime(options));
}
