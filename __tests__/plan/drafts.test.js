import { acceptDraft, discardDrafts, generateDraft } from '../../src/store/drafts';
import { moveBlock, removeBlock, restoreBlock, selectDayPlans } from '../../src/store/plans';
import { createTask, selectTask } from '../../src/store/tasks';
import { HttpError } from '../support/HttpError';
import { buildPlan, buildTask } from '../support/builders';
import { createTestRuntime } from '../support/createTestRuntime';
import {
  DATE,
  buildBlock,
  buildEvent,
  buildTimestamps,
  getInstant,
  getTimestamp,
} from './builders';

const REQUEST = { date: DATE, hours: { start: '09:00', end: '17:00' } };
const TASK = buildTask({ title: 'Write', dueDate: DATE, dueTime: '11:00' });
const BLOCK = buildBlock(TASK, '11:00', '12:00');
const ACCEPTED_PLAN = buildPlan({
  status: 'accepted',
  acceptedAt: getTimestamp('08:00'),
  blocks: [BLOCK],
});

async function createPlanRuntime(options) {
  const app = await createTestRuntime(options);
  app.server.route('POST /plans', ({ body }) => buildPlan({ id: body.id }));
  return {
    ...app,
    listRequestBodies: () => app.server.listRequests('POST /plans').map(({ body }) => body),
    getDayPlans: () => app.select(selectDayPlans, DATE, DATE),
  };
}

async function failGeneration({ dispatch, server }) {
  const removeRoute = server.route('POST /plans', () => {
    throw new HttpError(504, 'timeout');
  });
  await expect(dispatch(generateDraft(REQUEST))).rejects.toThrow();
  removeRoute();
}

test('a request holds the times of events and not their titles', async () => {
  const app = await createPlanRuntime({ events: [buildEvent('Therapy', '14:00', '15:00')] });

  await app.dispatch(generateDraft(REQUEST));

  const [body] = app.listRequestBodies();
  expect(body.busyIntervals).toEqual([buildTimestamps('14:00', '15:00')]);
  expect(JSON.stringify(body)).not.toContain('Therapy');
});

test('unsent tasks reach the server before the request', async () => {
  const { account, dispatch, server } = await createPlanRuntime();
  let titlesAtRequest;
  server.route('POST /plans', ({ callNext }) => {
    titlesAtRequest = account.listRecords('tasks').map(({ title }) => title);
    return callNext();
  });
  dispatch(createTask({ title: 'Just typed' }));

  await dispatch(generateDraft(REQUEST));

  expect(titlesAtRequest).toEqual(['Just typed']);
});

test('a failed calendar read is an error and sends no request', async () => {
  const app = await createPlanRuntime();
  app.calendarReader.setFailing(true);

  await expect(app.dispatch(generateDraft(REQUEST))).rejects.toMatchObject({ code: 'calendar' });

  expect(app.listRequestBodies()).toEqual([]);
});

test('a replan names the accepted plan and ignores its feed events', async () => {
  const events = [buildEvent(TASK.title, '11:00', '12:00')];
  const app = await createPlanRuntime({ tasks: [TASK], plans: [ACCEPTED_PLAN], events });

  await app.dispatch(generateDraft(REQUEST));

  expect(app.listRequestBodies()).toMatchObject([
    { replacesPlanId: ACCEPTED_PLAN.id, busyIntervals: [] },
  ]);
});

test('a retry after a failure reuses the id, so it cannot count twice', async () => {
  const app = await createPlanRuntime();
  await failGeneration(app);

  await app.dispatch(generateDraft(REQUEST));

  const [first, second] = app.listRequestBodies();
  expect(second.id).toBe(first.id);
});

test('a retry with other hours gets a new id', async () => {
  const app = await createPlanRuntime();
  await failGeneration(app);

  await app.dispatch(generateDraft({ date: DATE, hours: { start: '09:00', end: '12:00' } }));

  const [first, second] = app.listRequestBodies();
  expect(second.id).not.toBe(first.id);
});

test('Discard discards every draft of the date, offline too', async () => {
  const app = await createPlanRuntime({ plans: [buildPlan(), buildPlan()] });
  app.networkStatus.setOnline(false);

  app.dispatch(discardDrafts(DATE));

  expect(app.getDayPlans().draft).toBeNull();
});

test('accepting a draft that another device discarded rejects and removes it', async () => {
  const draft = buildPlan();
  const app = await createPlanRuntime({ plans: [draft] });
  app.server.route('POST /plans/:id/accept', () => {
    app.account.putRecords('plans', [
      { ...draft, status: 'discarded', updatedAt: getTimestamp('10:00') },
    ]);
    throw new HttpError(409, 'plan_discarded');
  });

  await expect(app.dispatch(acceptDraft(draft.id, { replace: false }))).rejects.toThrow();

  expect(app.getDayPlans().draft).toBeNull();
});

test("moving a block keeps its duration and its task's due time", async () => {
  const app = await createPlanRuntime({ tasks: [TASK], plans: [ACCEPTED_PLAN] });

  app.dispatch(moveBlock(ACCEPTED_PLAN.id, BLOCK.id, getInstant('15:30')));

  expect(app.getDayPlans().accepted.blocks).toMatchObject([buildTimestamps('15:30', '16:30')]);
  expect(app.select(selectTask, TASK.id).dueTime).toBe('11:00');
});

test('restoring a removed block keeps an edit made in between', async () => {
  const otherBlock = buildBlock(buildTask(), '13:00', '14:00');
  const plan = { ...ACCEPTED_PLAN, blocks: [BLOCK, otherBlock] };
  const app = await createPlanRuntime({ plans: [plan] });
  app.dispatch(removeBlock(plan.id, BLOCK.id));
  app.dispatch(moveBlock(plan.id, otherBlock.id, getInstant('15:00')));

  app.dispatch(restoreBlock(plan.id, BLOCK));

  expect(app.getDayPlans().accepted.blocks).toMatchObject([
    BLOCK,
    buildTimestamps('15:00', '16:00'),
  ]);
});
