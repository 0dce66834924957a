import { useSyncExternalStore } from 'react';
import { useAdapters } from '../context/RuntimeContext';
import { createFormatters } from '../domain/formatters';

// Intl formats are slow to construct, so all components share one set.
const formattersBySettings = new Map();

function getFormatters(device) {
  const locale = device.getLocale();
  const uses24HourClock = device.uses24HourClock();
  const key = `${locale} ${uses24HourClock}`;
  if (!formattersBySettings.has(key)) {
    formattersBySettings.set(key, createFormatters(locale, uses24HourClock));
  }
  return formattersBySettings.get(key);
}

/**
 * Follows the locale and the 12/24-hour setting, whose changes the clock announces.
 * @returns {ReturnType<typeof createFormatters>}
 */
export function useFormatters() {
  const { clock, device } = useAdapters();
  return useSyncExternalStore(clock.subscribe, () => getFormatters(device));
}
