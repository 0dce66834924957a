import axios, { AxiosError } from 'axios';
import WebSocket from 'ws';
import { createFakeAdapters } from '../../dev/fakes';
import { createRecord, selectRecord, selectRecords, updateRecords } from '../../src/store/records';
import { syncNow } from '../../src/store/sync';
import { selectClockOffsetMs } from '../../src/store/syncState';
import { buildTask } from '../support/builders';
import { buildRuntime, flushPromises } from '../support/createTestRuntime';

export const LINK_STATES = ['working', 'offline', 'droppingRequests', 'droppingResponses'];

const sendWithFetch = axios.getAdapter('fetch');

/** The app's runtime on a device with a wrong clock and an unreliable link to a real server. */
export class SimulatedDevice {
  #apiBaseUrl;
  #adapters;
  #clockSkewMs;
  #linkState = 'working';
  #runtime = null;

  constructor(apiBaseUrl, clockSkewMs) {
    this.#apiBaseUrl = apiBaseUrl;
    this.#clockSkewMs = clockSkewMs;
    this.#adapters = createFakeAdapters({ now: Date.now() + clockSkewMs, isClockRunning: true });
  }

  /** Ends the running process, with its requests in flight, and starts a new one. */
  async launch() {
    await flushPromises();
    this.#runtime?.stop();
    this.#runtime = buildRuntime({
      adapters: this.#adapters,
      apiBaseUrl: this.#apiBaseUrl,
      transport: {
        httpAdapter: config => this.#sendRequest(config),
        // Node throws an error event that has no listener; the app reacts to the close event.
        createSocket: url => new WebSocket(url).on('error', () => {}),
      },
    });
    await this.#runtime.start();
  }

  dispatch(action) {
    return this.#runtime.store.dispatch(action);
  }

  select(selector, ...parameters) {
    return selector(this.#runtime.store.getState(), ...parameters);
  }

  setLinkState(linkState) {
    this.#linkState = linkState;
    this.#adapters.networkStatus.setOnline(linkState !== 'offline');
  }

  sync() {
    return this.dispatch(syncNow());
  }

  /** Returns by how much the device's estimate of the server's time is wrong. */
  getClockErrorMs() {
    return Math.abs(this.#clockSkewMs + this.select(selectClockOffsetMs));
  }

  listTasks() {
    return this.select(selectRecords, 'tasks');
  }

  /** Edits the task, or creates it if this device shows none with that id. */
  writeTask(id, { title, deleted }) {
    if (!this.select(selectRecord, 'tasks', id)) {
      this.dispatch(createRecord('tasks', buildTask({ id })));
    }
    this.dispatch(updateRecords('tasks', [{ id, changes: { title, deleted } }]));
  }

  async #sendRequest(config) {
    const linkState = this.#linkState;
    const response = linkState === 'droppingRequests' ? null : await sendWithFetch(config);
    if (linkState !== 'working') {
      throw new AxiosError('Network Error', 'ERR_NETWORK');
    }
    return response;
  }
}
