import {
  MAX_CACHED_RUN_COUNT,
  refreshResearch,
  researchTask,
  selectResearch,
} from '../../src/store/research';
import { signOut } from '../../src/store/session';
import { createTask } from '../../src/store/tasks';
import { selectUsage } from '../../src/store/usage';
import { buildTask, buildUsage } from '../support/builders';
import { createTestRuntime, flushPromises } from '../support/createTestRuntime';
import { holdRoute } from '../support/holdRoute';
import { HttpError } from '../support/HttpError';

const TASK = buildTask({ title: 'Fix bike brakes' });

function buildRun(fields) {
  return {
    getItems: ['Brake pads'],
    cautions: ['Keep the pads off the tire'],
    steps: ['Swap the pads'],
    sources: [{ title: 'Rim brakes', url: 'https://bikes.example' }],
    createdAt: '2027-01-10T15:00:00.000Z',
    ...fields,
  };
}

/** Returns a runtime with TASK, and the `serverRuns` that its server holds by id. */
async function createApp() {
  const app = await createTestRuntime({ tasks: [TASK] });
  const { server, account, clock } = app;
  const serverRuns = new Map();
  server.route('POST /research', ({ body: { id, taskId } }) => {
    if (!account.listRecords('tasks').some(task => task.id === taskId)) {
      throw new HttpError(404, 'not_found');
    }
    serverRuns.set(id, buildRun({ id, taskId, createdAt: new Date(clock.now()).toISOString() }));
    account.usage = buildUsage({ research: serverRuns.size });
    return serverRuns.get(id);
  });
  server.route('GET /research', ({ query }) => ({
    runs: [...serverRuns.values()].filter(run => run.taskId === query.taskId),
  }));
  return { ...app, serverRuns };
}

/** Starts a run that the server finishes, but whose response waits for the returned function. */
async function startHeldRun(app) {
  const releaseResponse = holdRoute(app.server, 'POST /research');
  // The run rejects when a test ends its session.
  Promise.allSettled([app.dispatch(researchTask(TASK.id))]);
  await flushPromises();
  return releaseResponse;
}

async function cacheRuns(app, taskId, runCount) {
  for (let index = 0; index < runCount; index += 1) {
    const id = `${taskId}-${index}`;
    app.serverRuns.set(id, buildRun({ id, taskId }));
  }
  app.clock.advance(1000);
  await app.dispatch(refreshResearch(taskId));
}

const getResearch = (app, taskId = TASK.id) => app.select(selectResearch, taskId);

test('a finished run refreshes the usage without the WebSocket', async () => {
  const app = await createApp();

  await app.dispatch(researchTask(TASK.id));

  expect(app.select(selectUsage).research.used).toBe(1);
});

test('an unsent task is pushed before it is researched', async () => {
  const app = await createApp();
  const task = app.dispatch(createTask({ title: 'Descale the kettle' }));

  await app.dispatch(researchTask(task.id));

  expect(getResearch(app, task.id).runs).toHaveLength(1);
});

test('a second request during a run starts no other', async () => {
  const app = await createApp();

  await Promise.all([app.dispatch(researchTask(TASK.id)), app.dispatch(researchTask(TASK.id))]);

  expect(app.serverRuns.size).toBe(1);
});

test('running again puts the new run first', async () => {
  const app = await createApp();
  await app.dispatch(researchTask(TASK.id));
  app.clock.advance(1000);

  await app.dispatch(researchTask(TASK.id));

  expect(getResearch(app).runs).toEqual([...app.serverRuns.values()].reverse());
});

test('a refused run rejects with its error', async () => {
  const app = await createApp();
  app.server.route('POST /research', () => {
    throw new HttpError(402, 'quota_reached');
  });

  await expect(app.dispatch(researchTask(TASK.id))).rejects.toMatchObject({
    code: 'quota_reached',
  });
});

test.each([
  [402, 'quota_reached'],
  [403, 'consent_required'],
])('a run refused with %i %s leaves no failure on the task', async (status, code) => {
  const app = await createApp();
  app.server.route('POST /research', () => {
    throw new HttpError(status, code);
  });

  await Promise.allSettled([app.dispatch(researchTask(TASK.id))]);

  expect(getResearch(app).request).toBeNull();
});

test('a relaunch during a run sends no request by itself', async () => {
  const app = await createApp();
  await startHeldRun(app);

  const relaunchedApp = await app.relaunch();

  expect(getResearch(relaunchedApp).request.error).not.toBeNull();
  expect(app.server.listRequests('POST /research')).toHaveLength(1);
});

test('a retry after a relaunch is counted once', async () => {
  const app = await createApp();
  const releaseResponse = await startHeldRun(app);
  const relaunchedApp = await app.relaunch();
  await releaseResponse();

  await relaunchedApp.dispatch(researchTask(TASK.id));

  expect(app.serverRuns.size).toBe(1);
});

test('a refresh settles a run whose response was lost', async () => {
  const app = await createApp();
  await startHeldRun(app);
  const relaunchedApp = await app.relaunch();

  await relaunchedApp.dispatch(refreshResearch(TASK.id));

  expect(getResearch(relaunchedApp)).toMatchObject({ request: null, runs: [{ taskId: TASK.id }] });
});

test('a list that predates a run does not remove it', async () => {
  const app = await createApp();
  await cacheRuns(app, TASK.id, 1);
  const releaseList = holdRoute(app.server, 'GET /research');
  app.dispatch(refreshResearch(TASK.id));
  await flushPromises();
  await app.dispatch(researchTask(TASK.id));

  await releaseList();

  expect(getResearch(app).runs).toHaveLength(2);
});

test('a run that finishes after a sign-out is not stored', async () => {
  const app = await createApp();
  const releaseResponse = await startHeldRun(app);

  await app.dispatch(signOut());
  await releaseResponse();

  expect(getResearch(app)).toMatchObject({ request: null, runs: [] });
});

test('a full cache drops the runs of the least recently opened task', async () => {
  const app = await createApp();
  const halfCount = MAX_CACHED_RUN_COUNT / 2;
  await cacheRuns(app, 'reopened', halfCount);
  await cacheRuns(app, 'stale', halfCount);
  await cacheRuns(app, 'reopened', halfCount);

  await cacheRuns(app, 'newest', 1);

  const runCounts = ['stale', 'reopened', 'newest'].map(id => getResearch(app, id).runs.length);
  expect(runCounts).toEqual([0, halfCount, 1]);
});

test('a full cache keeps a run in progress', async () => {
  const app = await createApp();
  await startHeldRun(app);

  await cacheRuns(app, 'other', MAX_CACHED_RUN_COUNT);

  expect(getResearch(app).request).toMatchObject({ error: null });
});
