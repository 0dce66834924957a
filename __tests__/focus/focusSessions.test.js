import { HOUR_MS, MINUTE_MS } from '../../src/domain/dates';
import { getElapsedMs } from '../../src/domain/focusSession';
import {
  finishFocus,
  pauseFocus,
  resumeFocus,
  selectActiveSession,
  selectTaskSessions,
  startFocus,
  undoFocusSwitch,
} from '../../src/store/focus';
import { syncNow } from '../../src/store/sync';
import { setTaskDone, setTasksDeleted } from '../../src/store/tasks';
import { buildFocusSession, buildTask } from '../support/builders';
import { createTestRuntime } from '../support/createTestRuntime';

const task = buildTask();
const otherTask = buildTask();

/** Returns an app whose session on task has run for elapsedMs. */
async function runSession(elapsedMs, options) {
  const app = await createTestRuntime({ tasks: [task, otherTask], ...options });
  app.dispatch(startFocus(task.id));
  await app.dispatch(syncNow());
  app.clock.advance(elapsedMs);
  return app;
}

const getSession = app => app.select(selectTaskSessions, task.id)[0];

afterEach(() => jest.useRealTimers());

describe('recorded time', () => {
  test.each([
    [29_000, 0],
    [30_000, 1],
    [-HOUR_MS, 0],
  ])('a clock change of %i ms records %i min', async (elapsedMs, elapsedMin) => {
    const app = await runSession(elapsedMs);

    app.dispatch(finishFocus());

    expect(getSession(app).elapsedMin).toBe(elapsedMin);
  });

  test('every pause is subtracted, including one that Finish ends', async () => {
    const app = await runSession(5 * MINUTE_MS);

    for (const action of [pauseFocus, resumeFocus, pauseFocus]) {
      app.dispatch(action());
      app.clock.advance(2 * MINUTE_MS);
    }
    app.dispatch(finishFocus());

    expect(getSession(app)).toMatchObject({ elapsedMin: 7, pausedSec: 240, pausedAt: null });
  });

  test('a second Pause keeps the start of the first', async () => {
    const app = await runSession(5 * MINUTE_MS);
    app.dispatch(pauseFocus());
    app.clock.advance(MINUTE_MS);

    app.dispatch(pauseFocus());

    expect(getElapsedMs(getSession(app), app.clock.now())).toBe(5 * MINUTE_MS);
  });

  test('a session paused at 12 minutes is still paused at 12 minutes after a relaunch', async () => {
    const closedApp = await runSession(12 * MINUTE_MS);
    closedApp.dispatch(pauseFocus());
    closedApp.clock.advance(3 * HOUR_MS);

    const app = await closedApp.relaunch();

    const session = app.select(selectActiveSession);
    expect(session.pausedAt).not.toBeNull();
    expect(getElapsedMs(session, app.clock.now())).toBe(12 * MINUTE_MS);
  });
});

describe('one session at a time', () => {
  test('starting the active task again continues its session', async () => {
    const app = await runSession(MINUTE_MS);

    app.dispatch(startFocus(task.id));

    expect(app.select(selectTaskSessions, task.id)).toMatchObject([{ endedAt: null }]);
  });

  test('starting another task finishes the active session', async () => {
    const app = await runSession(20 * MINUTE_MS);

    app.dispatch(startFocus(otherTask.id));

    expect(getSession(app).elapsedMin).toBe(20);
    expect(app.select(selectActiveSession).taskId).toBe(otherTask.id);
  });

  test('undoing a switch continues the first session and deletes the second', async () => {
    const app = await runSession(20 * MINUTE_MS);

    app.dispatch(undoFocusSwitch(app.dispatch(startFocus(otherTask.id))));

    expect(app.select(selectActiveSession)).toMatchObject({ taskId: task.id, elapsedMin: null });
    expect(app.select(selectTaskSessions, otherTask.id)).toEqual([]);
  });

  test('a newer session from another device ends the older one at its start', async () => {
    const app = await runSession(40 * MINUTE_MS);
    const startedAt = new Date(app.clock.now() - 15 * MINUTE_MS).toISOString();
    app.account.putRecords('focusSessions', [
      buildFocusSession({ taskId: otherTask.id, startedAt }),
    ]);

    await app.dispatch(syncNow());
    await app.dispatch(syncNow());

    expect(app.account.listRecords('focusSessions')).toContainEqual(
      expect.objectContaining({ taskId: task.id, endedAt: startedAt, elapsedMin: 25 }),
    );
  });
});

describe('the 8-hour limit', () => {
  test('ends a session while the app is open', async () => {
    jest.useFakeTimers();
    const app = await runSession(0, { isClockRunning: true });
    app.networkStatus.setOnline(false);

    jest.advanceTimersByTime(8 * HOUR_MS);

    expect(getSession(app).elapsedMin).toBe(480);
  });

  test('ends a session at its deadline when the app opens a day later', async () => {
    const closedApp = await runSession(0);
    closedApp.runtime.stop();
    closedApp.clock.advance(24 * HOUR_MS);

    const app = await closedApp.relaunch();

    expect(getSession(app)).toMatchObject({ endedAt: '2027-01-10T23:00:00.000Z', elapsedMin: 480 });
  });

  test('records only the focused time of a session that was left paused', async () => {
    const app = await runSession(12 * MINUTE_MS);
    app.dispatch(pauseFocus());

    app.clock.advance(9 * HOUR_MS);

    expect(getSession(app).elapsedMin).toBe(12);
  });

  test('does not overwrite a Finish from another device that was not pulled yet', async () => {
    const app = await runSession(25 * MINUTE_MS);
    app.networkStatus.setOnline(false);
    const endedAt = new Date(app.clock.now()).toISOString();
    app.account.putRecords('focusSessions', [
      { ...getSession(app), endedAt, updatedAt: endedAt, elapsedMin: 25 },
    ]);
    app.clock.advance(24 * HOUR_MS);

    app.networkStatus.setOnline(true);
    await app.dispatch(syncNow());

    expect(getSession(app).elapsedMin).toBe(25);
  });
});

describe("the session's task", () => {
  test.each([
    ['deleting', setTasksDeleted([task.id], true)],
    ['completing', setTaskDone(task.id, true)],
  ])('%s it ends the session and keeps its time', async (_, action) => {
    const app = await runSession(10 * MINUTE_MS);

    app.dispatch(action);

    expect(getSession(app).elapsedMin).toBe(10);
  });

  test('a session continues while its task has not synced', async () => {
    const session = buildFocusSession({ taskId: 'unsynced-task' });

    const app = await createTestRuntime({ focusSessions: [session] });

    expect(app.select(selectActiveSession)).toEqual(session);
  });
});
