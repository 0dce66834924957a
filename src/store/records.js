import { nanoid } from 'nanoid';
import { COLLECTIONS, normalizeRecord } from '../api/sync';
import { removeInvalidCharacters } from '../utils/removeInvalidCharacters';
import { compareStrings } from '../utils/sorting';
import { getEntry } from './buckets';
import { recordsEdited, recordsReceived } from './recordsReducer';
import { createEntrySelector } from './sortedSelector';
import { selectClockOffsetMs } from './syncState';

const compareByCreation = (first, second) => compareStrings(first.createdAt, second.createdAt);

/**
 * Returns a selector of a collection's undeleted records that satisfy isIncluded, sorted by
 * compare (by default oldest first). An edit costs it a binary search rather than a scan, and its
 * array keeps its identity until an included record changes. Both callbacks must be pure.
 */
export function createRecordsSelector(
  collection,
  { isIncluded = () => true, compare = compareByCreation } = {},
) {
  return createEntrySelector(
    collection,
    ({ record }) => !record.deleted && isIncluded(record),
    compare,
  );
}

const RECORDS_SELECTORS = Object.fromEntries(
  COLLECTIONS.map(collection => [collection, createRecordsSelector(collection)]),
);

/** Returns the undeleted records, oldest first. */
export const selectRecords = (state, collection) => RECORDS_SELECTORS[collection](state);

function selectStoredRecord(state, collection, id) {
  return getEntry(state.records[collection].buckets, id)?.record;
}

/** Returns the record, or null if id is absent or unknown or the record is deleted. */
export function selectRecord(state, collection, id) {
  const record = id ? selectStoredRecord(state, collection, id) : null;
  return record && !record.deleted ? record : null;
}

/** Returns the estimated server time, and at least 1 ms after the stamp of previousRecord. */
function computeStamp(state, clock, previousRecord) {
  const minimumMs = previousRecord ? Date.parse(previousRecord.updatedAt) + 1 : 0;
  return new Date(Math.max(clock.now() + selectClockOffsetMs(state), minimumMs)).toISOString();
}

/** Returns fields without the characters that the server refuses in text. */
function cleanFields(fields) {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      typeof value === 'string' ? removeInvalidCharacters(value) : value,
    ]),
  );
}

/** Creates a record and returns it. With the id of a deleted record, it replaces that record. */
export const createRecord =
  (collection, fields) =>
  (dispatch, getState, { adapters }) => {
    const id = fields.id ?? nanoid();
    const previousRecord = selectStoredRecord(getState(), collection, id);
    const updatedAt = computeStamp(getState(), adapters.clock, previousRecord);
    const createdAt = previousRecord?.createdAt ?? updatedAt;
    const record = normalizeRecord(collection, {
      ...cleanFields(fields),
      id,
      createdAt,
      updatedAt,
      deleted: false,
    });
    dispatch(recordsEdited({ collection, records: [record] }));
    return record;
  };

/**
 * Applies each `{ id, changes }`; `changes.deleted` deletes or restores. An id that the server has
 * purged is skipped.
 */
export const updateRecords =
  (collection, updates) =>
  (dispatch, getState, { adapters }) => {
    const recordsById = new Map();
    for (const { id, changes } of updates) {
      const record = recordsById.get(id) ?? selectStoredRecord(getState(), collection, id);
      if (record) {
        const updatedAt = computeStamp(getState(), adapters.clock, record);
        recordsById.set(
          id,
          normalizeRecord(collection, { ...record, ...cleanFields(changes), updatedAt }),
        );
      }
    }
    dispatch(recordsEdited({ collection, records: [...recordsById.values()] }));
  };

/** Stores records that another endpoint returned, unless the local version is unsent or newer. */
export const receiveRecords = (collection, records) =>
  recordsReceived({
    collection,
    records: records.map(record => normalizeRecord(collection, record)),
  });
