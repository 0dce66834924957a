import * as schemas from './generated/schemas';

/** A full page of 2,000 records must fit on a slow mobile link. */
const SYNC_TIMEOUT_MS = 60_000;

function defineEndpoint(url, recordSchema, pageSchema, pushResultSchema) {
  const optionalFields = Object.entries(recordSchema.shape)
    .filter(([, fieldSchema]) => fieldSchema.safeParse(undefined).success)
    .map(([field]) => field);
  return { url, optionalFields, pageSchema, pushResultSchema };
}

const ENDPOINTS = {
  tasks: defineEndpoint('/tasks', schemas.zTask, schemas.zPageTask, schemas.zPushResultTask),
  habits: defineEndpoint('/habits', schemas.zHabit, schemas.zPageHabit, schemas.zPushResultHabit),
  habitChecks: defineEndpoint(
    '/habit-checks',
    schemas.zHabitCheck,
    schemas.zPageHabitCheck,
    schemas.zPushResultHabitCheck,
  ),
  focusSessions: defineEndpoint(
    '/focus-sessions',
    schemas.zFocusSession,
    schemas.zPageFocusSession,
    schemas.zPushResultFocusSession,
  ),
  plans: defineEndpoint('/plans', schemas.zPlan, schemas.zPagePlan, schemas.zPushResultPlan),
};

export const COLLECTIONS = Object.keys(ENDPOINTS);

/** Returns a copy of record in which every absent optional field is null. */
export function normalizeRecord(collection, record) {
  const normalized = { ...record };
  for (const field of ENDPOINTS[collection].optionalFields) {
    normalized[field] ??= null;
  }
  return normalized;
}

/** @param {import('./httpClient').Request} sendRequest */
export function createSyncApi(sendRequest) {
  return {
    pullRecords(collection, cursor) {
      const { url, pageSchema } = ENDPOINTS[collection];
      return sendRequest({ url, params: { cursor }, schema: pageSchema, timeout: SYNC_TIMEOUT_MS });
    },
    pushRecords(collection, records) {
      const { url, pushResultSchema } = ENDPOINTS[collection];
      return sendRequest({
        method: 'PUT',
        url,
        data: { records },
        schema: pushResultSchema,
        timeout: SYNC_TIMEOUT_MS,
      });
    },
  };
}
