import { useEffect, useState } from 'react';
import { useAdapters } from '../context/RuntimeContext';
import { MINUTE_MS, getLocalNow } from '../domain/dates';

/**
 * Returns readValue(clock), read again at every multiple of intervalMs, on foreground, and when
 * the system time or time zone changes. readValue must have a stable identity.
 */
function useClockValue(readValue, intervalMs) {
  const { clock, lifecycle } = useAdapters();
  const [value, setValue] = useState(() => readValue(clock));

  useEffect(() => {
    let timeoutId;
    const refreshValue = () => {
      clearTimeout(timeoutId);
      setValue(readValue(clock));
      timeoutId = setTimeout(refreshValue, intervalMs - (clock.now() % intervalMs));
    };
    const unsubscribers = [clock.subscribe(refreshValue), lifecycle.subscribe(refreshValue)];
    refreshValue();
    return () => {
      clearTimeout(timeoutId);
      unsubscribers.forEach(unsubscribe => unsubscribe());
    };
  }, [clock, lifecycle, readValue, intervalMs]);

  return value;
}

const readInstant = clock => clock.now();
const readDate = clock => getLocalNow(clock).date;

/** Returns the current instant, updated every intervalMs. */
export function useNow(intervalMs = MINUTE_MS) {
  return useClockValue(readInstant, intervalMs);
}

/** Returns the local date, updated at midnight. */
export function useToday() {
  return useClockValue(readDate, MINUTE_MS);
}
