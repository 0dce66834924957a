export { expect } from '@playwright/test';
export { getDate, getTimestamp } from '../../dev/sampleData/dates.mjs';
export { buildHabit, buildTask } from '../../dev/sampleData/records.mjs';
export { seedSampleWeek } from '../../dev/sampleData/week.mjs';
export { test } from './fixtures.mjs';
export { defineScene } from './scenes.mjs';
