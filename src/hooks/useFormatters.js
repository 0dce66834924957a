import { useAdapters } from '../context/RuntimeContext';
import { createFormatters } from '../domain/formatters';

// Intl formats are slow to construct, so all components share one set.
const formattersBySettings = new Map();

/** @returns {ReturnType<typeof createFormatters>} */
export function useFormatters() {
  const { device } = useAdapters();
  const locale = device.getLocale();
  const uses24HourClock = device.uses24HourClock();
  const key = `${locale} ${uses24HourClock}`;
  if (!formattersBySettings.has(key)) {
    formattersBySettings.set(key, createFormatters(locale, uses24HourClock));
  }
  return formattersBySettings.get(key);
}
