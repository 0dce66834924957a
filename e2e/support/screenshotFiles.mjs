import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/stack/settings.mjs';

export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build', 'screenshots');
export const COLOR_SCHEMES = ['light', 'dark'];

export function getScreenshotPath(area, sceneName, colorScheme, width) {
  const slug = sceneName.toLowerCase().replace(/[^a-z0-9]+/g, '-');
  return path.join(SCREENSHOT_DIRECTORY, area, `${slug}.${colorScheme}.${width}.png`);
}
