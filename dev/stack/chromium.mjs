import { existsSync } from 'node:fs';
import { findExecutable } from './processes.mjs';
import { readSettings, SetupError } from './settings.mjs';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns Playwright's launch options for the system's Chromium. */
export function getChromiumOptions() {
  const executablePath =
    readSettings().CHROMIUM_PATH ??
    findExecutable(...EXECUTABLE_NAMES) ??
    MACOS_PATHS.find(existsSync);
  if (!executablePath) {
    throw new SetupError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH in .env.');
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
