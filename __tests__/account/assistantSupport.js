import { addCaptureRoutes } from '../support/captureRoutes';
import { createTestRuntime, flushPromises } from '../support/createTestRuntime';

/** Returns a test runtime in the background, where the App Intent starts it. */
export const createBackgroundApp = options =>
  createTestRuntime({ configureServer: addCaptureRoutes, isForeground: false, ...options });

export async function dictateNote(app, text = 'buy milk') {
  const note = app.assistantQueue.dictate(text);
  await flushPromises();
  return note;
}

/** Advances fake timers past the capture poll, since the WebSocket is closed in the background. */
export async function advancePastPoll() {
  await jest.advanceTimersByTimeAsync(2000);
  await flushPromises();
}
