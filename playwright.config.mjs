import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { SCREEN_SIZES } from './dev/preview/screenSizes.mjs';
import { getChromiumOptions } from './dev/stack/chromium.mjs';

// The tests, the browser and the fake clock share one time zone, whatever the machine's is.
process.env.TZ = 'America/New_York';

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
