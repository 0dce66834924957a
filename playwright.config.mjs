import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';
import { SCREEN_SIZES } from './dev/preview/screenSizes.mjs';
import { setToday } from './dev/sampleData/dates.mjs';
import { getChromiumOptions } from './dev/stack/chromium.mjs';

// The tests, the browser and the fake clock share one time zone, whatever the machine's is.
process.env.TZ = 'America/New_York';

// Workers inherit one date for the whole run. It is the date in an hour, so that the server's
// real clock does not pass it during a run that starts shortly before midnight.
process.env.TEST_DATE ??= format(addHours(new Date(), 1), 'yyyy-MM-dd');
setToday(process.env.TEST_DATE);

// Reduced motion stops looping animations, which would make each capture differ.
const SCENE_PROJECT = {
  testMatch: '*.scenes.mjs',
  use: { contextOptions: { reducedMotion: 'reduce' } },
};

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.mjs',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: Math.max(1, Math.floor(availableParallelism() / 2)),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: getChromiumOptions(),
    locale: 'en-US',
    screenshot: 'only-on-failure',
    timezoneId: process.env.TZ,
    viewport: SCREEN_SIZES.regular,
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.mjs' },
    { name: 'accessibility', ...SCENE_PROJECT },
    { name: 'screenshots', ...SCENE_PROJECT },
  ],
});
