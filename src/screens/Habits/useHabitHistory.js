import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { computeHabitHistory } from '../../domain/habitHistory';
import { selectCheckedDates } from '../../store/checkedDates';

/** Returns the result of computeHabitHistory, with the habit's checkedDates. */
export function useHabitHistory(habit, today) {
  const checkedDates = useSelector(state => selectCheckedDates(state, habit.id));
  return useMemo(
    () => ({ ...computeHabitHistory(habit, checkedDates, today), checkedDates }),
    [habit, checkedDates, today],
  );
}
