import { act, render, userEvent } from '@testing-library/react-native';
import { App } from '../../App';
import { createTestRuntime, flushPromises } from './createTestRuntime';

const TIMER_STEP_MS = 100;

// Animations and list layout run on timers. A real timer would update components outside act.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});

/** Runs action in act, along with the work that it starts and that waits for no timer. */
export function runAndSettle(action) {
  return act(async () => {
    action();
    await flushPromises();
  });
}

/** Advances in steps, because act renders only at its end and a render can start another timer. */
export async function advanceTimers(durationMs) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TIMER_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, TIMER_STEP_MS)));
  }
}

/** Renders the app on the result of createTestRuntime or relaunch, and adds `user` to it. */
export async function renderRuntime(app) {
  await render(<App runtime={app.runtime} />);
  return { ...app, user: userEvent.setup() };
}

/** Renders the whole app. Takes the options of createTestRuntime. */
export async function renderApp(options) {
  return renderRuntime(await createTestRuntime(options));
}
