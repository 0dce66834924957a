import { useMemo, useSyncExternalStore } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { useAdapters } from '../../context/RuntimeContext';
import { listDayEvents } from '../../domain/calendarEvents';
import { getDayInterval, getHoursInterval } from '../../domain/intervals';
import { selectChosenHours, selectExcludedEventKeys } from '../../store/planning';
import { selectDayPlans } from '../../store/plans';
import { selectUser } from '../../store/session';
import { useCalendar } from './useCalendar';
import { useTaskEntries } from './useTaskEntries';

/** Returns the hours chosen for date, else those of plan, else the account's default. */
function selectHours(state, date, plan) {
  const user = selectUser(state);
  return (
    selectChosenHours(state, date) ?? {
      start: plan?.windowStart ?? user?.workStart,
      end: plan?.windowEnd ?? user?.workEnd,
    }
  );
}

/** Returns everything that the Plan tab shows for date. `plan` is the draft if there is one. */
export function useDayPlan(date, today) {
  const { clock } = useAdapters();
  const timezone = useSyncExternalStore(clock.subscribe, clock.getTimezone);
  const day = useMemo(() => getDayInterval(date, timezone), [date, timezone]);

  const { accepted, draft } = useSelector(
    state => selectDayPlans(state, date, today),
    shallowEqual,
  );
  const plan = draft ?? accepted;
  const blocks = useTaskEntries(plan?.blocks);
  const acceptedBlocks = useTaskEntries(accepted?.blocks);
  const hours = useSelector(state => selectHours(state, date, plan), shallowEqual);
  const window = useMemo(() => getHoursInterval(date, hours, timezone), [date, hours, timezone]);

  const calendar = useCalendar(day);
  const excludedKeys = useSelector(selectExcludedEventKeys);
  const events = useMemo(
    () => listDayEvents(calendar.events, acceptedBlocks, excludedKeys),
    [calendar.events, acceptedBlocks, excludedKeys],
  );

  return {
    date,
    today,
    timezone,
    day,
    hours,
    window,
    accepted,
    draft,
    plan,
    blocks,
    calendar,
    events,
  };
}
