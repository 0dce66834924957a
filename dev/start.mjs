/** `npm run dev`: starts the fake services, the server, the preview and Metro. */
import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { prepareDemoAccount } from './sampleData/demoAccount.mjs';
import { DEMO_LOGIN } from './sampleData/demoLogin.mjs';
import { startBackend } from './stack/backend.mjs';
import { Cleanup } from './stack/Cleanup.mjs';
import { createDatabaseIfMissing, getDatabaseUrl } from './stack/postgres.mjs';
import { startDevelopmentPreview } from './stack/preview.mjs';
import { getPackageBinary, probePort, startProcess } from './stack/processes.mjs';
import { buildServer } from './stack/server.mjs';
import { readSettings, ROOT_DIRECTORY, runMain, SetupError } from './stack/settings.mjs';

const SECRET_PATH = path.join(ROOT_DIRECTORY, 'build', 'session-secret');
const DEFAULT_SETTINGS = {
  BIND_ADDRESS: '127.0.0.1:8080',
  METRO_PORT: '8081',
  PREVIEW_PORT: '5173',
  RUST_LOG: 'warn',
};

/** Returns a random secret that is kept on disk, so that sessions survive a restart. */
function loadSessionSecret() {
  if (!existsSync(SECRET_PATH)) {
    mkdirSync(path.dirname(SECRET_PATH), { recursive: true });
    writeFileSync(SECRET_PATH, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(SECRET_PATH, 'utf8');
}

/** The setting called name is a port, or an address that ends in one. */
async function assertPortIsFree(name, value) {
  const port = Number(value.match(/\d+$/));
  if (!port) {
    throw new SetupError(`${name} (${value}) must end in a port number.`);
  }
  await probePort(port).catch(error => {
    const example = `${name}=${value.replace(/\d+$/, String(port + 10))}`;
    throw new SetupError(
      `Port ${port} is not available (${error.code}). Stop the program that uses it, ` +
        `or choose another port in .env:\n  ${example}`,
    );
  });
}

/** A changed password or a rate limit must not keep the rest from starting. */
function describeDemoLogin(apiUrl) {
  return prepareDemoAccount(apiUrl).then(
    () => `${DEMO_LOGIN.email} / ${DEMO_LOGIN.password}`,
    error => `not available, so sign up instead (${error.message})`,
  );
}

/** Returns the processes that must stay alive, by name. */
async function startAll(settings, cleanup) {
  for (const name of ['BIND_ADDRESS', 'PREVIEW_PORT', 'METRO_PORT']) {
    await assertPortIsFree(name, settings[name]);
  }
  const databaseUrl = getDatabaseUrl(settings);
  await createDatabaseIfMissing(databaseUrl);

  console.log('Building the server. The first build takes a few minutes.');
  const { server, controlUrls, activeFakeNames } = await startBackend({
    binary: await buildServer(settings),
    environment: { SESSION_SECRET: loadSessionSecret(), ...settings, DATABASE_URL: databaseUrl },
    cleanup,
  });
  const demoLogin = await describeDemoLogin(server.url);
  const backend = { apiUrl: server.url, controlUrls };
  const preview = await startDevelopmentPreview(backend, Number(settings.PREVIEW_PORT));
  cleanup.add(preview.stop);

  // Metro's banner would push the summary off the screen; its warnings and errors still show.
  const metro = startProcess(
    getPackageBinary('react-native'),
    ['start', '--no-interactive', '--port', settings.METRO_PORT],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  cleanup.add(metro.stop);

  console.log(`
  Voice Do Planner is running.

  Preview     ${preview.url}
  Demo login  ${demoLogin}
  API         ${server.url}
  Metro       http://localhost:${settings.METRO_PORT} (for "npm run ios" and "npm run android")
  Stand-ins   ${activeFakeNames.join(', ') || 'none'}

  Press Ctrl-C to stop.
`);
  return { 'The server': server, Metro: metro };
}

await runMain(async () => {
  const cleanup = new Cleanup();
  const stopRequested = new Promise(resolve => {
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(signal => process.on(signal, () => resolve(null)));
  });
  try {
    const processes = await startAll({ ...DEFAULT_SETTINGS, ...readSettings() }, cleanup);
    const exits = Object.entries(processes).map(([name, { exited }]) =>
      exited.then(status => `${name} exited unexpectedly (${status}).`),
    );
    const failure = await Promise.race([stopRequested, ...exits]);
    if (failure) {
      throw new SetupError(failure);
    }
  } finally {
    await cleanup.run();
  }
});
// Vite leaves proxied sockets open after it closes.
process.exit();
