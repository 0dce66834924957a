import { getLocalNow } from '../domain/dates';
import { compareStrings } from '../utils/sorting';
import { createRecord, createRecordsSelector, selectRecord, updateRecords } from './records';

/** Sorts after every HH:mm time. */
const UNTIMED_SORT_KEY = '24:00';

export const selectHabit = (state, habitId) => selectRecord(state, 'habits', habitId);

/** Returns the habits by time of day, untimed ones last. */
export const selectSortedHabits = createRecordsSelector('habits', {
  compare: (first, second) =>
    compareStrings(first.time ?? UNTIMED_SORT_KEY, second.time ?? UNTIMED_SORT_KEY) ||
    compareStrings(first.createdAt, second.createdAt),
});

/** The id is derived, so two devices that check the same date write the same record. */
const getHabitCheckId = (habitId, date) => `${habitId}_${date}`;

export const selectIsHabitChecked = (state, habitId, date) =>
  selectRecord(state, 'habitChecks', getHabitCheckId(habitId, date)) !== null;

/** Creates a habit that starts today, and returns it. */
export const createHabit =
  fields =>
  (dispatch, getState, { adapters }) =>
    dispatch(createRecord('habits', { ...fields, startDate: getLocalNow(adapters.clock).date }));

export const updateHabit = (habitId, changes) =>
  updateRecords('habits', [{ id: habitId, changes }]);

export function setHabitChecked(habitId, date, isChecked) {
  const id = getHabitCheckId(habitId, date);
  return isChecked
    ? createRecord('habitChecks', { id, habitId, date })
    : updateRecords('habitChecks', [{ id, changes: { deleted: true } }]);
}
