import { expect } from '@playwright/test';
import { buildTask } from '../../dev/sampleData/records.mjs';

const RESEARCH_URL = '**/api/research';
const RESEARCH_TASK_TITLE = 'Fix bike brakes';

/** Stores the task that the research tests use, and returns it. */
export async function addResearchTask(api) {
  const task = buildTask({ title: RESEARCH_TASK_TITLE });
  await api.putRecords('/tasks', [task]);
  return task;
}

export const getResearchCard = page => page.getByRole('button', { name: /^Research,/ });

export const getStepsHeading = page => page.getByRole('heading', { name: 'Steps' });

/** Goes from the Tasks tab to the research screen. */
export async function openResearch(page) {
  await page.getByRole('button', { name: RESEARCH_TASK_TITLE, exact: true }).click();
  await getResearchCard(page).click();
}

export const startResearch = page => page.getByRole('button', { name: 'Start research' }).click();

export async function runResearch(page) {
  await openResearch(page);
  await startResearch(page);
  await expect(getStepsHeading(page)).toBeVisible();
}

/** Keeps the app's next research request from the server, and resolves to its Playwright route. */
export async function interceptResearch(page, triggerRequest) {
  let resolveRoute;
  const route = new Promise(resolve => (resolveRoute = resolve));
  await page.route(RESEARCH_URL, resolveRoute, { times: 1 });
  await triggerRequest(page);
  return route;
}

export function failNextResearch(page, status, code) {
  const json = { code, message: 'The test refused the request' };
  return page.route(RESEARCH_URL, route => route.fulfill({ status, json }), { times: 1 });
}
