const ENDPOINTS = {
  tasks: { url: '/tasks' },
  habits: { url: '/habits' },
  habitChecks: { url: '/habit-checks' },
  focusSessions: { url: '/focus-sessions' },
  plans: { url: '/plans' },
};

const OPTIONAL_FIELDS = {
  tasks: ['captureId', 'notes', 'dueDate', 'dueTime', 'durationMin', 'completedAt'],
  habits: ['weekdays', 'monthDay', 'time'],
  habitChecks: [],
  focusSessions: ['endedAt', 'elapsedMin'],
  plans: [],
};

export const COLLECTIONS = Object.keys(ENDPOINTS);

/** Returns a copy of record in which every absent optional field is null. */
export function normalizeRecord(collection, record) {
  const normalized = { ...record };
  for (const field of OPTIONAL_FIELDS[collection]) {
    normalized[field] ??= null;
  }
  return normalized;
}

/** @param {import('./httpClient').Request} sendRequest */
export function createSyncApi(sendRequest) {
  return {
    pullRecords: (collection, cursor) =>
      sendRequest({ url: ENDPOINTS[collection].url, params: { cursor } }),
    pushRecords: (collection, records) =>
      sendRequest({ method: 'PUT', url: ENDPOINTS[collection].url, data: { records } }),
  };
}
