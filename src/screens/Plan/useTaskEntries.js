import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { joinTasks, selectEntryTasks } from '../../store/plans';

const NO_ENTRIES = [];

/** Joins blocks or unscheduled entries with their tasks. Edits to other tasks render nothing. */
export function useTaskEntries(entries = NO_ENTRIES) {
  const tasks = useSelector(state => selectEntryTasks(state, entries), shallowEqual);
  return useMemo(() => joinTasks(entries, tasks), [entries, tasks]);
}
