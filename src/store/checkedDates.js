import { EMPTY_BUCKETS, listEntryChanges } from './buckets';

const NO_DATES = [];

const isChecked = entry => entry !== undefined && !entry.record.deleted;

/** Updates datesByHabitId in place, replacing the array of each habit whose checks changed. */
function applyCheckChanges(datesByHabitId, changes) {
  const changedSets = new Map();
  for (const { previous, next } of changes) {
    if (isChecked(previous) === isChecked(next)) {
      continue;
    }
    const { habitId, date } = (next ?? previous).record;
    if (!changedSets.has(habitId)) {
      changedSets.set(habitId, new Set(datesByHabitId.get(habitId)));
    }
    if (isChecked(next)) {
      changedSets.get(habitId).add(date);
    } else {
      changedSets.get(habitId).delete(date);
    }
  }
  changedSets.forEach((dates, habitId) => datesByHabitId.set(habitId, [...dates].sort()));
}

function createCheckedDatesSelector() {
  const datesByHabitId = new Map();
  let lastBuckets = EMPTY_BUCKETS;

  return (state, habitId) => {
    const { buckets } = state.records.habitChecks;
    applyCheckChanges(datesByHabitId, listEntryChanges(lastBuckets, buckets));
    lastBuckets = buckets;
    return datesByHabitId.get(habitId) ?? NO_DATES;
  };
}

/**
 * `(state, habitId)`: returns the habit's checked dates in ascending order. It visits only the
 * checks that changed, and the array keeps its identity until one of this habit's checks changes.
 */
export const selectCheckedDates = createCheckedDatesSelector();
