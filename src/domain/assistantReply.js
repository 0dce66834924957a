import { formatCount } from './formatters';

/** The App Intent speaks the same text when no reply arrives before its timeout. */
export const UNFINISHED_REPLY =
  "Your note is saved, but its reminders aren't set yet. Open Voice Do to finish.";

const MAX_SPOKEN_TASK_COUNT = 3;

function describeTask({ title, dueDate, dueTime }, today, { formatRelativeDate, formatTime }) {
  const due = [dueDate && formatRelativeDate(dueDate, today), dueTime && formatTime(dueTime)]
    .filter(Boolean)
    .join(' at ');
  return due ? `${title}, ${due}.` : `${title}.`;
}

/**
 * Returns the spoken text that names the added tasks.
 *
 * @param {object[]} tasks In spoken order.
 * @param {string} today YYYY-MM-DD.
 * @param {ReturnType<typeof import('./formatters').createFormatters>} formatters
 */
export function describeAddedTasks(tasks, today, formatters) {
  const spokenTasks = tasks.slice(0, MAX_SPOKEN_TASK_COUNT);
  const omittedCount = tasks.length - spokenTasks.length;
  return [
    `Added ${formatCount(tasks.length, 'task')}.`,
    ...spokenTasks.map(task => describeTask(task, today, formatters)),
    ...(omittedCount > 0 ? [`And ${omittedCount} more.`] : []),
  ].join(' ');
}
