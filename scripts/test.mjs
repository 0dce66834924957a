/** `npm test [-- STEP...]`: runs the named checks, by default all, and lists those that failed. */
import { getChromiumOptions } from '../dev/stack/chromium.mjs';
import { createTemporaryDatabase } from '../dev/stack/postgres.mjs';
import { getPackageBinary, runCommand } from '../dev/stack/processes.mjs';
import { buildServer, runCargo } from '../dev/stack/server.mjs';
import { readSettings, runMain, SetupError } from '../dev/stack/settings.mjs';

const settings = readSettings();

/** Building the tests too selects the crate features of `cargo test`, so both share one build. */
async function runWithServer(name, args) {
  process.env.SERVER_BINARY ??= await buildServer(settings, { cargoArgs: ['--bins', '--tests'] });
  await runCommand(getPackageBinary(name), args);
}

async function runCargoTests() {
  const database = await createTemporaryDatabase(settings);
  await runCargo(['test', '--locked', '--no-fail-fast'], { DATABASE_URL: database.url }).finally(
    database.drop,
  );
}

const STEPS = {
  eslint: () => runCommand('npm', ['run', '--silent', 'lint']),
  prettier: () => runCommand(getPackageBinary('prettier'), ['--check', '.']),
  generated: () => runCommand(process.execPath, ['scripts/generateApi.mjs', '--check']),
  rustfmt: () => runCargo(['fmt', '--check']),
  clippy: () => runCargo(['clippy', '--locked', '--all-targets', '--', '-D', 'warnings']),
  cargo: runCargoTests,
  jest: () => runWithServer('jest', []),
  playwright: async () => {
    // Reports a missing Chromium without the stack trace that Playwright would add.
    getChromiumOptions();
    await runWithServer('playwright', ['test', '--project=flows', '--project=accessibility']);
  },
};

await runMain(async () => {
  const stepNames = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STEPS);
  const unknownName = stepNames.find(name => !Object.hasOwn(STEPS, name));
  if (unknownName) {
    throw new SetupError(`STEP (${unknownName}) must be one of ${Object.keys(STEPS).join(', ')}.`);
  }
  const failures = [];
  for (const name of stepNames) {
    console.log(`\n=== ${name} ===`);
    try {
      await STEPS[name]();
    } catch (error) {
      failures.push(`${name}: ${error.message}`);
    }
  }
  console.log(`\nchecks: ${stepNames.length - failures.length} passed, ${failures.length} failed`);
  if (failures.length > 0) {
    throw new SetupError(failures.join('\n'));
  }
});
