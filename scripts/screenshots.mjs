/** `npm run screenshots [-- FILTER]`: saves the matching scenes and their contact sheets. */
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { SCREEN_SIZES } from '../dev/preview/screenSizes.mjs';
import { getChromiumOptions } from '../dev/stack/chromium.mjs';
import { getPackageBinary, runCommand } from '../dev/stack/processes.mjs';
import { runMain } from '../dev/stack/settings.mjs';
import {
  COLOR_SCHEMES,
  getScreenshotPath,
  SCREENSHOT_DIRECTORY,
} from '../e2e/support/screenshotFiles.mjs';

const SCENES_PER_SHEET = 5;
const SHEET_STYLE = `
  body { margin: 0; font: 700 18px Inter, system-ui; color: #0f172a; }
  main { display: inline-flex; gap: 16px; padding: 16px; background: #cbd5e1; }
  figure { display: grid; gap: 12px; margin: 0; text-align: center; }
  img { border-radius: 32px; }`;

function renderFigure(area, sceneName, width) {
  const images = COLOR_SCHEMES.map(scheme => getScreenshotPath(area, sceneName, scheme, width))
    .filter(existsSync)
    .map(file => `<img src="data:image/png;base64,${readFileSync(file, 'base64')}">`);
  return `<figure><figcaption>${sceneName}</figcaption>${images.join('')}</figure>`;
}

async function saveAreaSheets(page, area) {
  const fileNames = readdirSync(path.join(SCREENSHOT_DIRECTORY, area));
  const sceneNames = [...new Set(fileNames.map(fileName => fileName.split('.')[0]))];
  for (const { width } of Object.values(SCREEN_SIZES)) {
    for (let index = 0; index < sceneNames.length; index += SCENES_PER_SHEET) {
      const figures = sceneNames
        .slice(index, index + SCENES_PER_SHEET)
        .map(sceneName => renderFigure(area, sceneName, width));
      const sheetName = `${area}.${width}.${index / SCENES_PER_SHEET + 1}.png`;
      const sheetPath = path.join(SCREENSHOT_DIRECTORY, sheetName);
      await page.setContent(`<style>${SHEET_STYLE}</style><main>${figures.join('')}</main>`);
      await page.locator('main').screenshot({ path: sheetPath });
      console.log(sheetPath);
    }
  }
}

async function saveContactSheets() {
  if (!existsSync(SCREENSHOT_DIRECTORY)) {
    return;
  }
  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage();
  for (const area of readdirSync(SCREENSHOT_DIRECTORY)) {
    await saveAreaSheets(page, area);
  }
  await browser.close();
}

await runMain(async () => {
  const [filter = '.', ...playwrightArgs] = process.argv.slice(2);
  const args = ['test', '--project=screenshots', `--grep=${filter}`, ...playwrightArgs];
  rmSync(SCREENSHOT_DIRECTORY, { recursive: true, force: true });
  await runCommand(getPackageBinary('playwright'), args).finally(saveContactSheets);
});
