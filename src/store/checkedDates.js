import { EMPTY_BUCKETS, listEntryChanges } from './buckets';

const isChecked = entry => entry !== undefined && !entry.record.deleted;

function createCheckedDatesSelector() {
  /** `{ dates, sortedDates }` by habit id. sortedDates is null until it is read after a change. */
  const indexesByHabitId = new Map();
  let lastBuckets = EMPTY_BUCKETS;

  function getIndex(habitId) {
    if (!indexesByHabitId.has(habitId)) {
      indexesByHabitId.set(habitId, { dates: new Set(), sortedDates: null });
    }
    return indexesByHabitId.get(habitId);
  }

  function applyChange({ previous, next }) {
    if (isChecked(previous) === isChecked(next)) {
      return;
    }
    const { habitId, date } = (next ?? previous).record;
    const index = getIndex(habitId);
    if (isChecked(next)) {
      index.dates.add(date);
    } else {
      index.dates.delete(date);
    }
    index.sortedDates = null;
  }

  return (state, habitId) => {
    const { buckets } = state.records.habitChecks;
    listEntryChanges(lastBuckets, buckets).forEach(applyChange);
    lastBuckets = buckets;
    const index = getIndex(habitId);
    index.sortedDates ??= [...index.dates].sort();
    return index.sortedDates;
  };
}

/**
 * `(state, habitId)`: returns the habit's checked dates in ascending order. It visits only the
 * checks that changed, and the array keeps its identity until one of this habit's checks changes.
 */
export const selectCheckedDates = createCheckedDatesSelector();
