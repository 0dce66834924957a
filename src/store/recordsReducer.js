import { createAction } from '@reduxjs/toolkit';
import { COLLECTIONS } from '../api/sync';
import { EMPTY_BUCKETS, getEntry, setEntries } from './buckets';

/** `{ collection, records }`: records that the user created or changed. */
export const recordsEdited = createAction('records/edited');

/** `{ collection, records }`: records from an endpoint other than the sync endpoints. */
export const recordsReceived = createAction('records/received');

/** `{ collection, records, purgedIds, cursor, hasMore }`: one page of a pull. */
export const pagePulled = createAction('records/pagePulled');

/** `{ collection, sentRecords, records, rejections: [{ record, code }] }`: the result of a push. */
export const batchPushed = createAction('records/batchPushed');

const INITIAL_STATE = Object.fromEntries(
  COLLECTIONS.map(collection => [
    collection,
    { buckets: EMPTY_BUCKETS, cursor: null, hasLoaded: false },
  ]),
);

function isEqualRecord(first, second) {
  return Object.keys(first).every(
    field =>
      first[field] === second[field] ||
      JSON.stringify(first[field]) === JSON.stringify(second[field]),
  );
}

/** Keeps the local object if it is equal, so that an echo of an edit renders nothing. */
function storeServerRecords(buckets, records) {
  const updates = [];
  for (const record of records) {
    const entry = getEntry(buckets, record.id);
    if (!entry || !isEqualRecord(record, entry.record)) {
      updates.push([record.id, { record, isUnsent: false }]);
    } else if (entry.isUnsent) {
      updates.push([record.id, { record: entry.record, isUnsent: false }]);
    }
  }
  return setEntries(buckets, updates);
}

function removeRecords(buckets, ids) {
  const updates = ids.map(id => [id, undefined]);
  return setEntries(buckets, updates);
}

function applyEdits({ buckets }, { records }) {
  const updates = records.map(record => [record.id, { record, isUnsent: true }]);
  return { buckets: setEntries(buckets, updates) };
}

/** Such a response can arrive after a pull of a newer version, which no later pull would repeat. */
function applyReceivedRecords({ buckets }, { records }) {
  const currentRecords = records.filter(({ id, updatedAt }) => {
    const entry = getEntry(buckets, id);
    return (
      !entry || (!entry.isUnsent && Date.parse(updatedAt) >= Date.parse(entry.record.updatedAt))
    );
  });
  return { buckets: storeServerRecords(buckets, currentRecords) };
}

function applyPulledPage({ buckets, hasLoaded }, { records, purgedIds, cursor, hasMore }) {
  const isReplaceable = id => !getEntry(buckets, id)?.isUnsent;
  const replacements = records.filter(({ id }) => isReplaceable(id));
  return {
    buckets: removeRecords(
      storeServerRecords(buckets, replacements),
      purgedIds.filter(isReplaceable),
    ),
    cursor,
    hasLoaded: hasLoaded || !hasMore,
  };
}

function applyPushedBatch({ buckets, cursor }, { sentRecords, records, rejections }) {
  const uneditedIds = new Set(
    sentRecords
      .filter(record => getEntry(buckets, record.id)?.record === record)
      .map(({ id }) => id),
  );
  const winners = records.filter(({ id }) => uneditedIds.has(id));
  const rejectedIds = rejections.map(({ record }) => record.id);
  return {
    buckets: storeServerRecords(removeRecords(buckets, rejectedIds), winners),
    // The server's version of a rejected record lies before the cursor, unless it was purged.
    cursor: rejections.every(({ code }) => code === 'purged') ? cursor : null,
  };
}

const COLLECTION_REDUCERS = {
  [recordsEdited.type]: applyEdits,
  [recordsReceived.type]: applyReceivedRecords,
  [pagePulled.type]: applyPulledPage,
  [batchPushed.type]: applyPushedBatch,
};

/** Reduces the synced collections. It avoids Immer, which would visit and freeze every record. */
export function reduceRecords(state = INITIAL_STATE, { type, payload }) {
  const reduceCollection = COLLECTION_REDUCERS[type];
  if (!reduceCollection) {
    return state;
  }
  const collectionState = state[payload.collection];
  return {
    ...state,
    [payload.collection]: { ...collectionState, ...reduceCollection(collectionState, payload) },
  };
}
