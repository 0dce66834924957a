import { useAdapters } from '../../context/RuntimeContext';
import { useNow } from '../../hooks/useClock';

const TICK_INTERVAL_MS = 1000;

/**
 * Renders every second and returns the current instant. The instant of the last tick could precede
 * a Resume, which would move the timer backward.
 */
export function useFocusNow() {
  const { clock } = useAdapters();
  useNow(TICK_INTERVAL_MS);
  return clock.now();
}
