import { createFakeAdapters } from '../../dev/fakes';
import { COLLECTIONS } from '../../src/api/sync';
import { createRuntime } from '../../src/runtime';
import { signIn } from '../../src/store/session';
import { FakeServer } from './FakeServer';

const LEGAL_URLS = { terms: 'https://example.com/terms', privacy: 'https://example.com/privacy' };

/** Captured before a test installs fake timers. */
const { setImmediate } = global;

const startedRuntimes = [];

afterEach(() => startedRuntimes.splice(0).forEach(runtime => runtime.stop()));

/** Resolves when the work that waits for no timer is done: FakeServer answers in microtasks. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** Returns a runtime that is not started yet, and stops it after the test. */
export function buildRuntime({ adapters, transport, apiBaseUrl = 'https://api.example.com' }) {
  const runtime = createRuntime({ adapters, apiBaseUrl, legalUrls: LEGAL_URLS, transport });
  startedRuntimes.push(runtime);
  return runtime;
}

async function launchRuntime({ adapters, server, account }) {
  const runtime = buildRuntime({ adapters, transport: server.transport });
  await runtime.start();
  await flushPromises();
  const { store, api } = runtime;
  return {
    ...adapters,
    adapters,
    server,
    account,
    runtime,
    store,
    api,
    dispatch: store.dispatch,
    select: (selector, ...parameters) => selector(store.getState(), ...parameters),
    /** Ends the process and starts a new one on the same device. */
    async relaunch() {
      await flushPromises();
      runtime.stop();
      return launchRuntime({ adapters, server, account });
    },
  };
}

/**
 * Returns a started runtime, signed in to a FakeServer account and synced, with its adapters spread
 * into the result.
 *
 * @param {object} options The account's records by collection (`tasks`, `habits`, ...), `user`
 *   (fields), `usage` (used counts), `isSignedIn`, `configureServer(server, account)`, which runs
 *   before the first request, and the options of createFakeAdapters.
 */
export async function createTestRuntime(options = {}) {
  const { user, usage, isSignedIn = true, isOnline = true, configureServer, ...others } = options;
  const adapterOptions = Object.entries(others).filter(([name]) => !COLLECTIONS.includes(name));
  const adapters = createFakeAdapters(Object.fromEntries(adapterOptions));
  const server = new FakeServer(adapters.clock);
  const account = server.addAccount({ user, usage });
  COLLECTIONS.forEach(collection => account.putRecords(collection, options[collection] ?? []));
  configureServer?.(server, account);

  const app = await launchRuntime({ adapters, server, account });
  if (isSignedIn) {
    await app.dispatch(signIn({ email: account.user.email, password: account.password }));
    await flushPromises();
  }
  adapters.networkStatus.setOnline(isOnline);
  await flushPromises();
  return app;
}
