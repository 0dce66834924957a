import { useEffect, useState, useSyncExternalStore } from 'react';

const CLOCK_INTERVAL_MS = 1000;

export function useDeviceState({ deviceState }) {
  return useSyncExternalStore(deviceState.subscribe, deviceState.get);
}

/** Returns the fake clock's time, updated every second and whenever it is set. */
export function useDeviceTime({ clock }) {
  const [time, setTime] = useState(clock.now);
  useEffect(() => {
    const refreshTime = () => setTime(clock.now());
    const timer = setInterval(refreshTime, CLOCK_INTERVAL_MS);
    const unsubscribe = clock.subscribe(refreshTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock]);
  return time;
}
