import { COLLECTIONS, normalizeRecord } from '../api/sync';
import { compareStrings } from '../utils/sorting';
import { getEntry } from './buckets';
import { batchPushed, pagePulled } from './recordsReducer';
import { createEntrySelector } from './sortedSelector';
import { serverTimeReceived } from './syncState';

const MAX_BATCH_RECORD_COUNT = 500;
const REFUSED_BODY_STATUSES = [400, 413];

const UNSENT_SELECTORS = Object.fromEntries(
  COLLECTIONS.map(collection => [
    collection,
    createEntrySelector(
      collection,
      entry => entry.isUnsent,
      (first, second) => compareStrings(first.updatedAt, second.updatedAt),
    ),
  ]),
);

/** Returns the records that have an unsent edit, oldest edit first. */
export const selectUnsentRecords = (state, collection) => UNSENT_SELECTORS[collection](state);

/** Sends a sync request, measures the clock offset from its response and normalizes its records. */
const exchangeRecords =
  (collection, sendRequest) =>
  async (dispatch, getState, { api, adapters: { clock } }) => {
    const sentAtMs = clock.now();
    const { serverTime, records, ...otherFields } = await sendRequest(api);
    const serverTimeMs = Date.parse(serverTime);
    dispatch(serverTimeReceived({ serverTimeMs, sentAtMs, receivedAtMs: clock.now() }));
    return { ...otherFields, records: records.map(record => normalizeRecord(collection, record)) };
  };

/** A record that was edited after sending is not rejected yet: its new version may be valid. */
const finishBatch =
  (collection, sentRecords, { records, rejected }) =>
  (dispatch, getState) => {
    const { buckets } = getState().records[collection];
    const rejections = rejected
      .map(({ id, code }) => ({ record: getEntry(buckets, id)?.record, code }))
      .filter(({ record }) => sentRecords.includes(record));
    dispatch(batchPushed({ collection, sentRecords, records, rejections }));
  };

/** Halves a batch whose whole body is refused, so that one record never blocks the others. */
const pushBatch = (collection, sentRecords) => async dispatch => {
  try {
    const result = await dispatch(
      exchangeRecords(collection, api => api.pushRecords(collection, sentRecords)),
    );
    dispatch(finishBatch(collection, sentRecords, result));
  } catch (error) {
    if (!REFUSED_BODY_STATUSES.includes(error.status) || error.code === 'invalid_response') {
      throw error;
    }
    if (sentRecords.length === 1) {
      const rejected = [{ id: sentRecords[0].id, code: error.code }];
      dispatch(finishBatch(collection, sentRecords, { records: [], rejected }));
      return;
    }
    const middle = Math.ceil(sentRecords.length / 2);
    await dispatch(pushBatch(collection, sentRecords.slice(0, middle)));
    await dispatch(pushBatch(collection, sentRecords.slice(middle)));
  }
};

export const pushCollection = collection => async (dispatch, getState) => {
  const unsentRecords = selectUnsentRecords(getState(), collection);
  for (let start = 0; start < unsentRecords.length; start += MAX_BATCH_RECORD_COUNT) {
    const batch = unsentRecords.slice(start, start + MAX_BATCH_RECORD_COUNT);
    await dispatch(pushBatch(collection, batch));
  }
};

export const pullCollection = collection => async (dispatch, getState) => {
  let page;
  do {
    const { cursor } = getState().records[collection];
    page = await dispatch(exchangeRecords(collection, api => api.pullRecords(collection, cursor)));
    dispatch(pagePulled({ collection, ...page }));
  } while (page.hasMore);
};
