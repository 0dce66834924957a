import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAdapters } from '../../context/RuntimeContext';
import { readCalendar } from '../../store/calendar';

const NO_EVENTS = [];

/** Reads the calendar for the interval day, and again on focus and on foreground. */
export function useCalendar(day) {
  const dispatch = useDispatch();
  const { lifecycle, permissions } = useAdapters();
  const [result, setResult] = useState({});
  const latestDay = useRef(day);

  const refresh = useCallback(async () => {
    const readDay = latestDay.current;
    const outcome = await dispatch(readCalendar(readDay)).catch(error => ({ error }));
    if (readDay === latestDay.current) {
      setResult({ ...outcome, day: readDay });
    }
  }, [dispatch]);

  useFocusEffect(
    useCallback(() => {
      latestDay.current = day;
      refresh();
      return lifecycle.subscribe(isForeground => isForeground && refresh());
    }, [day, lifecycle, refresh]),
  );

  /** Shows the system prompt if the user has not answered it yet. */
  async function requestPermission() {
    if ((await permissions.getStatus('calendar')) === 'undetermined') {
      await permissions.request('calendar');
    }
    await refresh();
  }

  const isLoaded = result.day === day;
  return {
    isLoaded,
    events: (isLoaded && result.events) || NO_EVENTS,
    permission: result.permission,
    error: result.error,
    refresh,
    requestPermission,
  };
}
