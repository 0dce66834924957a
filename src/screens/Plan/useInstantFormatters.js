import { useAdapters } from '../../context/RuntimeContext';
import { toLocalDateTime } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';

/** Returns functions that format instants as local times of day. */
export function useInstantFormatters() {
  const { clock } = useAdapters();
  const { formatTime } = useFormatters();
  const formatInstant = instant => formatTime(toLocalDateTime(instant, clock.getTimezone()).time);
  return {
    formatInstant,
    formatInterval: ({ start, end }) => `${formatInstant(start)} – ${formatInstant(end)}`,
  };
}
