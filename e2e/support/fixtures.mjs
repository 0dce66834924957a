import { test as base, expect } from '@playwright/test';
import pg from 'pg';
import { getDate } from '../../dev/sampleData/dates.mjs';
import { createAccount, createClient, createClientAddressHeader } from '../../dev/stack/client.mjs';
import { createFakesHandle, launchApp, relaunchApp } from './phone.mjs';

/** Errors that Chromium or react-native-web logs, rather than the app. */
const FOREIGN_CONSOLE_ERRORS = [
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  /^BackHandler is not supported on web/,
];

export const test = base.extend({
  /** `{ apiUrl, previewUrl, databaseUrl, controlUrls }` of the stack that all tests share. */
  stack: [({}, use) => use(JSON.parse(process.env.TEST_STACK)), { scope: 'worker' }],

  baseURL: ({ stack }, use) => use(stack.previewUrl),

  extraHTTPHeaders: ({}, use) => use(createClientAddressHeader()),

  /** The test fails if the page throws or logs an error. */
  page: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack || error.message));
    page.on('console', message => {
      const isForeign = FOREIGN_CONSOLE_ERRORS.some(pattern => pattern.test(message.text()));
      if (message.type() === 'error' && !isForeign) {
        errors.push(message.text());
      }
    });
    await use(page);
    expect(errors, 'errors in the page').toEqual([]);
  },

  /** A new account with AI consent: `{ email, password, token, user, api }`. */
  account: async ({ stack }, use) => use(await createAccount(stack.apiUrl)),

  api: ({ account }, use) => use(account.api),

  /** `launch(options)` starts signed in to account, or signed out with `{ account: null }`. */
  app: ({ page, account }, use) =>
    use({
      launch: options => launchApp(page, { account, ...options }),
      relaunch: () => relaunchApp(page),
    }),

  fakes: ({ page }, use) => use(createFakesHandle(page)),

  /** Clients of the control routes of the fake services: `{ store, identity, smtp }`. */
  services: ({ stack }, use) =>
    use(
      Object.fromEntries(
        Object.entries(stack.controlUrls).map(([name, url]) => [name, createClient(url)]),
      ),
    ),

  /** `runSql(text, values)` resolves to the rows. It is for states that the API cannot reach. */
  runSql: async ({ stack }, use) => {
    const pool = new pg.Pool({ connectionString: stack.databaseUrl, max: 1 });
    await use(async (text, values) => (await pool.query(text, values)).rows);
    await pool.end();
  },

  /** `addUsage({ capture: 20, research: 3, plan: 5 })` adds counted runs to account's month. */
  addUsage: ({ account, runSql }, use) =>
    use(async runCounts => {
      for (const [action, runCount] of Object.entries(runCounts)) {
        await runSql(
          `INSERT INTO usage_runs (user_id, action, month, status)
           SELECT $1, $2, date_trunc('month', $3::date), 'counted' FROM generate_series(1, $4)`,
          [account.user.id, action, getDate(), runCount],
        );
      }
    }),
});
