import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

/** A problem with the machine's set-up, whose message states the fix. */
export class SetupError extends Error {}

/** Returns the variables of .env, overridden by those of the process. */
export function readSettings() {
  const envPath = path.join(ROOT_DIRECTORY, '.env');
  const fileSettings = existsSync(envPath) ? parseEnv(readFileSync(envPath, 'utf8')) : {};
  return { ...fileSettings, ...process.env };
}

/** Runs a command's main function, and prints a SetupError without a stack trace. */
export async function runMain(main) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof SetupError ? `\n${error.message}\n` : error);
    process.exitCode = 1;
  }
}
