/** Generate and Accept when the server, another device or the network intervenes. */
import { getDate, expect, test } from './support/index.mjs';
import {
  buildRankedTasks,
  generateDraft,
  getTimelineItem,
  launchPlanTab,
  listAcceptedBlocks,
} from './support/plan.mjs';

const TITLE = 'Send the invoice';
const GENERATE_URL = '**/api/plans';
const ACCEPT_URL = '**/api/plans/*/accept';

test.beforeEach(async ({ api, app, page }) => {
  await api.putRecords('/tasks', buildRankedTasks([TITLE]));
  await launchPlanTab(app);
  await page.getByRole('button', { name: 'Generate plan · 5 left' }).waitFor();
});

const pressButton = (page, name) => page.getByRole('button', { name }).click();

/** Keeps the app from learning of another device's plans. */
const blockPlanPulls = page => page.route('**/api/plans?*', route => route.abort());

/** Generates tomorrow's draft from 14:00, as another device would. */
function generateRemoteDraft(api, replacesPlanId) {
  return api.post('/plans', {
    id: crypto.randomUUID(),
    date: getDate(1),
    windowStart: '14:00',
    windowEnd: '17:00',
    timezone: 'America/New_York',
    requestedAt: new Date().toISOString(),
    busyIntervals: [],
    replacesPlanId,
  });
}

async function acceptRemoteDraft(api) {
  const { id } = await generateRemoteDraft(api);
  await api.post(`/plans/${id}/accept`, {});
}

/** Fails the next request to url after the server has carried it out. */
async function dropResponse(page, url) {
  await page.route(url, route => route.fetch().then(() => route.abort()), { times: 1 });
}

test('a 402 opens the paywall although the last known usage had runs left', async ({
  addUsage,
  page,
}) => {
  await addUsage({ plan: 5 });

  await pressButton(page, 'Generate plan');

  await expect(page.getByRole('button', { name: 'Restore purchases' })).toBeVisible();
});

test('a 403 asks for consent and then generates the draft', async ({ account, page, runSql }) => {
  await runSql('UPDATE users SET ai_consent_at = NULL WHERE id = $1', [account.user.id]);
  await pressButton(page, 'Generate plan');

  await pressButton(page, 'Accept');

  await expect(getTimelineItem(page, TITLE, '9:00')).toBeVisible();
});

test('a plan that another device accepted is replaced only after confirmation', async ({
  api,
  page,
}) => {
  await generateDraft(page);
  const [draft] = await api.listRecords('/plans');
  await blockPlanPulls(page);
  await acceptRemoteDraft(api);

  await pressButton(page, 'Accept');
  await pressButton(page, 'Replace plan');

  await expect.poll(() => listAcceptedBlocks(api)).toEqual(draft.blocks);
});

test('the confirmation closes when another device regenerates its draft', async ({ api, page }) => {
  await acceptRemoteDraft(api);
  await pressButton(page, 'Replan');
  await pressButton(page, 'Accept');
  await page.getByRole('button', { name: 'Replace plan' }).waitFor();
  const draft = (await api.listRecords('/plans')).find(({ status }) => status === 'draft');

  await generateRemoteDraft(api, draft.id);

  await expect(page.getByRole('button', { name: 'Replace plan' })).toBeHidden();
});

test('accepting a draft that another device replaced says so', async ({ api, page }) => {
  await generateDraft(page);
  const [draft] = await api.listRecords('/plans');
  await page.route(ACCEPT_URL, async route => {
    await generateRemoteDraft(api, draft.id);
    await route.continue();
  });

  await pressButton(page, 'Accept');

  await expect(page.getByText('discarded or replaced on another device')).toBeVisible();
});

test('a lost answer to Generate leaves no error once the draft has synced', async ({ page }) => {
  await dropResponse(page, GENERATE_URL);

  await generateDraft(page);

  await expect(page.getByRole('button', { name: 'Accept' })).toBeEnabled();
  await expect(page.getByText('needs a connection')).toBeHidden();
});

test('a lost answer to Accept leaves no error once the plan has synced', async ({ page }) => {
  await generateDraft(page);
  await dropResponse(page, ACCEPT_URL);

  await Promise.all([page.waitForEvent('requestfailed'), pressButton(page, 'Accept')]);

  await expect(page.getByRole('button', { name: 'Replan' })).toBeVisible();
  await expect(page.getByText('needs a connection')).toBeHidden();
});

test('a failure is not shown on a day that was selected in the meantime', async ({ page }) => {
  await page.route(GENERATE_URL, async route => {
    await page.getByRole('button', { name: 'Today', exact: true }).click();
    await route.abort();
  });

  await Promise.all([page.waitForEvent('requestfailed'), pressButton(page, 'Generate plan')]);

  await expect(page.getByRole('button', { name: 'Generate plan' })).toBeEnabled();
  await expect(page.getByText('needs a connection')).toBeHidden();
});
