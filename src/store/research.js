import { createSlice } from '@reduxjs/toolkit';
import { nanoid } from 'nanoid';
import { serializeError } from '../api/ApiError';
import { stateRestored } from './rootActions';
import { saveState } from './storage';
import { syncNow } from './sync';
import { refreshUsage } from './usage';

/**
 * @typedef {object} TaskResearch
 * @property {object[]} runs Finished runs, newest first.
 * @property {{ id: string, error: object | null } | null} request The run that has no result yet.
 *   It is in progress while error is null. A retry reuses its id, so the server counts it once.
 * @property {number} usedAt Orders the cache for eviction.
 */

export const MAX_CACHED_RUN_COUNT = 200;

/** The paywall or the consent sheet explains these. A stored failure would outlast its cause. */
const ACCESS_REFUSAL_STATUSES = [402, 403];

const NO_RESEARCH = { runs: [], request: null, usedAt: 0 };

const INTERRUPTED_ERROR = serializeError({
  code: 'interrupted',
  message: 'The app was closed during the request',
});

/** Returns whether the TaskResearch has a request in progress. */
export const isResearchRunning = ({ request }) => request !== null && request.error === null;

function touchEntry(state, taskId, now) {
  state.byId[taskId] = { ...(state.byId[taskId] ?? NO_RESEARCH), usedAt: now };
  return state.byId[taskId];
}

/** Drops the least recently used tasks, other than keptTaskId and those with a run in progress. */
function evictEntries(state, keptTaskId) {
  const entries = Object.entries(state.byId).sort(
    ([, first], [, second]) => second.usedAt - first.usedAt,
  );
  let runCount = 0;
  for (const [taskId, entry] of entries) {
    runCount += Math.max(entry.runs.length, 1);
    if (runCount > MAX_CACHED_RUN_COUNT && taskId !== keptTaskId && !isResearchRunning(entry)) {
      delete state.byId[taskId];
    }
  }
}

export const researchSlice = createSlice({
  name: 'research',
  /** byId holds a TaskResearch by task id. */
  initialState: { byId: {} },
  reducers: {
    requestStarted(state, { payload: { taskId, id, now } }) {
      touchEntry(state, taskId, now).request = { id, error: null };
      evictEntries(state, taskId);
    },
    requestFailed(state, { payload: { taskId, id, error } }) {
      const request = state.byId[taskId]?.request;
      if (request?.id === id) {
        request.error = error;
      }
    },
    researchRequestCleared(state, { payload: taskId }) {
      state.byId[taskId].request = null;
    },
    // Runs never change, and a list may be older than the last run received, so they are merged.
    runsReceived(state, { payload: { taskId, runs, now } }) {
      const entry = touchEntry(state, taskId, now);
      const runsById = new Map([...runs, ...entry.runs].map(run => [run.id, run]));
      entry.runs = [...runsById.values()].sort(
        (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
      );
      if (runsById.has(entry.request?.id)) {
        entry.request = null;
      }
      evictEntries(state, taskId);
    },
  },
  extraReducers: builder =>
    builder.addCase(stateRestored, state => {
      for (const { request } of Object.values(state.byId).filter(isResearchRunning)) {
        request.error = INTERRUPTED_ERROR;
      }
    }),
});

const { requestStarted, requestFailed, runsReceived } = researchSlice.actions;

export const { researchRequestCleared } = researchSlice.actions;

/** @returns {TaskResearch} */
export const selectResearch = (state, taskId) => state.research.byId[taskId] ?? NO_RESEARCH;

/** Fetches the finished runs of a task, which costs no quota and settles an interrupted request. */
export const refreshResearch =
  taskId =>
  async (dispatch, getState, { api, adapters }) => {
    const { runs } = await api.listResearchRuns(taskId).catch(error => {
      // The server does not know a task that is still unsent.
      if (error.code === 'not_found') {
        return { runs: [] };
      }
      throw error;
    });
    if (runs.length > 0) {
      dispatch(runsReceived({ taskId, runs, now: adapters.clock.now() }));
    }
  };

/** Runs research, unless the task has a run in progress. Rejects if the run fails. */
export const researchTask =
  taskId =>
  async (dispatch, getState, { api, adapters: { clock } }) => {
    const research = selectResearch(getState(), taskId);
    if (isResearchRunning(research)) {
      return;
    }
    const id = research.request?.id ?? nanoid();
    dispatch(requestStarted({ taskId, id, now: clock.now() }));
    try {
      // Saved first, so that a retry after the app was closed has the same id.
      await dispatch(saveState());
      await dispatch(syncNow([]));
      const run = await api.createResearchRun({ id, taskId });
      dispatch(runsReceived({ taskId, runs: [run], now: clock.now() }));
    } catch (error) {
      dispatch(
        ACCESS_REFUSAL_STATUSES.includes(error.status)
          ? researchRequestCleared(taskId)
          : requestFailed({ taskId, id, error: serializeError(error) }),
      );
      throw error;
    } finally {
      // If this fails, the usage service refreshes the count when the connection is back.
      await Promise.allSettled([dispatch(refreshUsage())]);
    }
  };
