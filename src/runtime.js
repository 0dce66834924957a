import { createApi } from './api/createApi';
import { startAccountMonitor } from './services/accountMonitor';
import { startAlertScheduler } from './services/alertScheduler';
import { startAssistantImport } from './services/assistantImport';
import { startAudioCleanup } from './services/audioCleanup';
import { startAutosave } from './services/autosave';
import { createRetryingJob } from './services/backoff';
import { startCaptureQueue } from './services/captureQueue';
import { startCaptureWatch } from './services/captureWatch';
import { startFocusMonitor } from './services/focusMonitor';
import { startLiveUpdates } from './services/liveUpdates';
import { startNetworkMonitor } from './services/networkMonitor';
import { startPermissionMonitor } from './services/permissionMonitor';
import { createPersistence } from './services/persistence/createPersistence';
import { startPurchaseMonitor } from './services/purchaseMonitor';
import { createSerialQueue } from './services/serialQueue';
import { combineStops } from './services/subscriptions';
import { startSyncScheduler } from './services/syncScheduler';
import { startUsageRefresh } from './services/usageRefresh';
import { createStore } from './store/createStore';
import { expireSession } from './store/session';
import { restoreState } from './store/storage';

/** Each takes `{ store, api, adapters }` and returns the function that stops it. */
const SERVICES = [
  startAutosave,
  startNetworkMonitor,
  startPermissionMonitor,
  startSyncScheduler,
  startLiveUpdates,
  startAccountMonitor,
  startUsageRefresh,
  startCaptureQueue,
  startAudioCleanup,
  startAssistantImport,
  startAlertScheduler,
  startCaptureWatch,
  startFocusMonitor,
  startPurchaseMonitor,
];

/**
 * Builds everything below the screens.
 *
 * @param {object} options
 * @param {import('./adapters').Adapters} options.adapters
 * @param {string} options.apiBaseUrl An absolute URL without a trailing slash.
 * @param {{ terms: string, privacy: string }} options.legalUrls
 * @param {import('./api/createApi').Transport} [options.transport]
 */
export function createRuntime({ adapters, apiBaseUrl, legalUrls, transport }) {
  const api = createApi({
    apiBaseUrl,
    transport,
    networkStatus: adapters.networkStatus,
    onUnauthorized: () => store.dispatch(expireSession()),
  });
  const store = createStore({
    api,
    adapters,
    persistence: createPersistence(adapters.storage),
    syncQueue: createSerialQueue(),
    alertQueue: createSerialQueue(),
  });
  let restoreJob = null;
  let startup = null;
  let stopServices = null;
  let isStopped = false;

  /** Retries a failed read, since starting with an empty state would overwrite unsent edits. */
  function restoreWithRetries() {
    return new Promise(resolve => {
      restoreJob = createRetryingJob(() => store.dispatch(restoreState()).then(resolve));
      restoreJob.requestRun();
    });
  }

  function startServices() {
    if (!isStopped) {
      stopServices = combineStops(
        SERVICES.map(startService => startService({ store, api, adapters })),
      );
    }
  }

  /** Restores the stored state and the session, then starts the services. Runs once. */
  function start() {
    startup ??= restoreWithRetries().then(startServices);
    return startup;
  }

  /** Stops the services and cancels the requests in progress, for good. */
  function stop() {
    isStopped = true;
    restoreJob?.stop();
    stopServices?.();
    stopServices = null;
    api.setToken(null);
  }

  return { store, api, adapters, legalUrls, start, stop };
}
