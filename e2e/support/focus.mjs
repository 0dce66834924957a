import { buildTask } from '../../dev/sampleData/records.mjs';

export const MINUTE_MS = 60_000;

/**
 * Launches the app on a new task with a one-hour estimate, starts focus, and returns the task. The
 * clock is stopped, so that the test's own duration adds nothing to the session.
 */
export async function launchFocusSession({ api, app, page }) {
  const task = buildTask({ title: 'Draft the newsletter', durationMin: 60 });
  await api.putRecords('/tasks', [task]);
  await app.launch({ initialUrl: `voicedo://tasks/${task.id}`, isClockRunning: false });
  await page.getByRole('button', { name: 'Start focus' }).click();
  await page.getByRole('timer').waitFor();
  return task;
}

/** Pauses the session on the Focus screen, and resumes it after durationMin. */
export async function pauseFocusSession({ fakes, page }, durationMin) {
  await page.getByRole('button', { name: 'Pause', exact: true }).click();
  await fakes.clock.advance(durationMin * MINUTE_MS);
  await page.getByRole('button', { name: 'Resume', exact: true }).click();
}
