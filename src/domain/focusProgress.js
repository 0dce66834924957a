import { HOUR_MS, MINUTE_MS } from './dates';
import { formatDuration } from './formatters';

function formatCaption({ totalMin, earlierMin, estimateMin }) {
  if (!estimateMin) {
    return earlierMin > 0 ? `${formatDuration(totalMin)} in total` : 'of focus';
  }
  if (totalMin > estimateMin) {
    return `${formatDuration(totalMin - estimateMin)} over the estimate`;
  }
  const estimateText = `of about ${formatDuration(estimateMin)}`;
  return earlierMin > 0 ? `${formatDuration(totalMin)} ${estimateText}` : estimateText;
}

/**
 * Returns the ring's `{ progress, caption }`. earlierMin is the time of the task's other sessions.
 * Without estimateMin, the ring fills once an hour.
 */
export function computeFocusProgress({ elapsedMs, earlierMin, estimateMin }) {
  const exactTotalMin = earlierMin + elapsedMs / MINUTE_MS;
  return {
    progress: estimateMin
      ? Math.min(1, exactTotalMin / estimateMin)
      : (elapsedMs % HOUR_MS) / HOUR_MS,
    caption: formatCaption({ totalMin: Math.floor(exactTotalMin), earlierMin, estimateMin }),
  };
}
