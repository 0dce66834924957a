import { compareStrings, findPrefixLength, findSortedIndex } from '../utils/sorting';

const PRIORITY_RANKS = { high: 0, medium: 1, low: 2, none: 3 };

/** Sorts after every date and time. */
const UNSET_VALUE = '~';

function compareOpenTasks(left, right) {
  return (
    compareStrings(left.dueDate ?? UNSET_VALUE, right.dueDate ?? UNSET_VALUE) ||
    compareStrings(left.dueTime ?? UNSET_VALUE, right.dueTime ?? UNSET_VALUE) ||
    PRIORITY_RANKS[left.priority] - PRIORITY_RANKS[right.priority] ||
    compareStrings(left.createdAt, right.createdAt)
  );
}

function compareDoneTasks(left, right) {
  return compareStrings(right.completedAt ?? '', left.completedAt ?? '');
}

/** Open tasks by date, time, priority and age, then done tasks, newest first. No two tasks tie. */
export function compareTasks(left, right) {
  if (left.status !== right.status) {
    return left.status === 'open' ? -1 : 1;
  }
  const order =
    left.status === 'open' ? compareOpenTasks(left, right) : compareDoneTasks(left, right);
  return order || compareStrings(left.id, right.id);
}

/** Returns sortedTasks, which must contain task, with replacement at its own sorted index instead. */
export function replaceSortedTask(sortedTasks, task, replacement) {
  const tasks = sortedTasks.slice();
  tasks.splice(findSortedIndex(tasks, task, compareTasks), 1);
  tasks.splice(findSortedIndex(tasks, replacement, compareTasks), 0, replacement);
  return tasks;
}

/** Splits sortedTasks into the list's groups. Overdue tasks belong to today. */
export function groupTasks(sortedTasks, today) {
  const isOpen = task => task.status === 'open';
  const isDated = task => isOpen(task) && task.dueDate !== null;
  const todayEnd = findPrefixLength(sortedTasks, task => isDated(task) && task.dueDate <= today);
  const upcomingEnd = findPrefixLength(sortedTasks, isDated);
  const undatedEnd = findPrefixLength(sortedTasks, isOpen);

  return {
    today: sortedTasks.slice(0, todayEnd),
    upcoming: sortedTasks.slice(todayEnd, upcomingEnd),
    undated: sortedTasks.slice(upcomingEnd, undatedEnd),
    done: sortedTasks.slice(undatedEnd),
  };
}
