import { formatDuration } from './formatters';
import { getPlannedDurationMin } from './plans';

const MESSAGES_BY_REASON = {
  outside_window: 'Due outside your hours',
  due_time_passed: 'Its time has passed',
  overlaps_event: 'Due during an event',
  overlaps_task: 'Due during another task',
  planned_on_another_day: 'Planned on another day',
};

/** Returns the text that the user sees for an entry under "Didn't fit". */
export function describeUnscheduledReason({ reason, task }) {
  return reason === 'no_free_time'
    ? `Needs ${formatDuration(getPlannedDurationMin(task))} free`
    : MESSAGES_BY_REASON[reason];
}
