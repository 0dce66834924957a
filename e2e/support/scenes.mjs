import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { SCREEN_SIZES } from '../../dev/preview/screenSizes.mjs';
import { test } from './fixtures.mjs';
import { COLOR_SCHEMES, getScreenshotPath } from './screenshotFiles.mjs';

/** Exceeds the app's longest animation. JavaScript drives them, so the page cannot be asked. */
const ANIMATION_SETTLE_MS = 400;

/** Labels, roles and contrast. axe's other rules concern documents, not a phone's views. */
const AXE_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-roles',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'role-img-alt',
  'select-name',
];

async function applyColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
}

async function saveScreenshots(page, area, sceneName) {
  for (const size of Object.values(SCREEN_SIZES)) {
    await page.setViewportSize(size);
    for (const colorScheme of COLOR_SCHEMES) {
      await applyColorScheme(page, colorScheme);
      await page.screenshot({ path: getScreenshotPath(area, sceneName, colorScheme, size.width) });
    }
  }
}

/** ChoicePicker lays a transparent menu over a visible row, and only that row's text is read. */
function isInvisibleMenuText(ruleId, node) {
  return ruleId === 'color-contrast' && node.html.startsWith('<select');
}

async function expectAccessible(page) {
  for (const colorScheme of COLOR_SCHEMES) {
    await applyColorScheme(page, colorScheme);
    const axe = new AxeBuilder({ page }).setLegacyMode().withRules(AXE_RULES);
    const { violations } = await axe.analyze();
    const failures = violations.flatMap(({ id, nodes }) =>
      nodes
        .filter(node => !isInvisibleMenuText(id, node))
        .map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
    expect(failures, `axe violations in the ${colorScheme} theme`).toEqual([]);
  }
}

/**
 * Declares a state of the app, which the screenshots project saves and the accessibility project
 * scans. arrange receives the fixtures and resolves once the state is on screen.
 */
export function defineScene(name, arrange) {
  test(
    name,
    async ({ account, api, app, fakes, page, runSql, services, addUsage, stack }, testInfo) => {
      await arrange({ account, api, app, fakes, page, runSql, services, addUsage, stack });
      if (testInfo.project.name === 'screenshots') {
        await saveScreenshots(page, path.basename(testInfo.titlePath[0], '.scenes.mjs'), name);
      } else {
        await expectAccessible(page);
      }
    },
  );
}
