import { randomBytes } from 'node:crypto';
import { startAiService } from '../services/ai.mjs';
import { startIdentityService } from '../services/identity.mjs';
import { startSearchService } from '../services/search.mjs';
import { startSmtpService } from '../services/smtp.mjs';
import { startStoreService } from '../services/store.mjs';
import { Cleanup } from './Cleanup.mjs';
import { createTemporaryDatabase } from './postgres.mjs';
import { probePort } from './processes.mjs';
import { buildServer, startServer } from './server.mjs';
import { readSettings } from './settings.mjs';

/** The server gets none of a fake's variables when one of replacedBy selects the real service. */
const FAKE_SERVICES = [
  { name: 'ai', start: startAiService, replacedBy: ['AI_BASE_URL'] },
  { name: 'search', start: startSearchService, replacedBy: ['SEARCH_BASE_URL'] },
  { name: 'smtp', start: startSmtpService, replacedBy: ['SMTP_URL'] },
  {
    name: 'identity',
    start: startIdentityService,
    replacedBy: ['APPLE_SIGN_IN_PRIVATE_KEY', 'GOOGLE_CLIENT_ID'],
  },
  {
    name: 'store',
    start: startStoreService,
    replacedBy: ['APP_STORE_PRIVATE_KEY', 'PLAY_SERVICE_ACCOUNT_KEY'],
  },
];

/** Starts the fake services and the server, whose variables environment overrides. */
export async function startBackend({ binary, environment, cleanup }) {
  const fakeEnvironment = {};
  const controlUrls = {};
  const activeFakeNames = [];
  for (const { name, start, replacedBy } of FAKE_SERVICES) {
    const service = await start();
    cleanup.add(service.stop);
    if (service.controlUrl) {
      controlUrls[name] = service.controlUrl;
    }
    if (!replacedBy.some(variable => environment[variable])) {
      Object.assign(fakeEnvironment, service.environment);
      activeFakeNames.push(name);
    }
  }
  const server = await startServer(binary, { ...fakeEnvironment, ...environment });
  cleanup.add(server.stop);
  return { server, controlUrls, activeFakeNames };
}

/**
 * Starts a backend with a free port and its own database, which stop() drops. It ignores the
 * service settings in .env, so that a test never reaches a real service.
 */
export async function startTestBackend({ isRelease = false, environment = {} } = {}) {
  const settings = readSettings();
  const cleanup = new Cleanup();
  return cleanup.runOnFailure(async () => {
    const binary = await buildServer(settings, { isRelease });
    const database = await createTemporaryDatabase(settings);
    cleanup.add(database.drop);
    const { server, controlUrls } = await startBackend({
      binary,
      cleanup,
      environment: {
        BIND_ADDRESS: `127.0.0.1:${await probePort()}`,
        DATABASE_URL: database.url,
        PGPASSWORD: settings.PGPASSWORD,
        RUST_LOG: settings.RUST_LOG ?? 'error',
        SESSION_SECRET: randomBytes(32).toString('hex'),
        // Lets each test client name its own address, and so have its own rate limits.
        TRUSTED_PROXIES: '127.0.0.1',
        ...environment,
      },
    });
    return {
      apiUrl: server.url,
      serverPid: server.pid,
      databaseUrl: database.url,
      controlUrls,
      stop: cleanup.run,
    };
  });
}
