import { compareStrings, findSortedIndex } from '../utils/sorting';
import { EMPTY_BUCKETS, listEntryChanges } from './buckets';

/** Above this many changes, sorting again is cheaper than moving records one at a time. */
const MAX_INCREMENTAL_CHANGE_COUNT = 200;

function updateSortedRecords(records, { removed, added }, compare) {
  if (removed.length + added.length > MAX_INCREMENTAL_CHANGE_COUNT) {
    const removedSet = new Set(removed);
    return records
      .filter(record => !removedSet.has(record))
      .concat(added)
      .sort(compare);
  }
  const nextRecords = records.slice();
  for (const record of removed) {
    nextRecords.splice(findSortedIndex(nextRecords, record, compare), 1);
  }
  for (const record of added) {
    nextRecords.splice(findSortedIndex(nextRecords, record, compare), 0, record);
  }
  return nextRecords;
}

/**
 * Returns a selector of the sorted records whose entry satisfies isEntryIncluded. It visits only
 * the entries that changed since its last call, and returns the same array if none is included.
 * Both callbacks must depend on their arguments alone.
 */
export function createEntrySelector(collection, isEntryIncluded, compareRecords) {
  const compare = (first, second) =>
    compareRecords(first, second) || compareStrings(first.id, second.id);
  const getIncludedRecord = entry => (entry && isEntryIncluded(entry) ? entry.record : null);
  let lastBuckets = EMPTY_BUCKETS;
  let records = [];

  return state => {
    const { buckets } = state.records[collection];
    const removed = [];
    const added = [];
    for (const change of listEntryChanges(lastBuckets, buckets)) {
      const previousRecord = getIncludedRecord(change.previous);
      const nextRecord = getIncludedRecord(change.next);
      if (previousRecord && previousRecord !== nextRecord) {
        removed.push(previousRecord);
      }
      if (nextRecord && nextRecord !== previousRecord) {
        added.push(nextRecord);
      }
    }
    if (removed.length + added.length > 0) {
      records = updateSortedRecords(records, { removed, added }, compare);
    }
    lastBuckets = buckets;
    return records;
  };
}
