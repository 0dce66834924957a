const PRIORITY_RANKS = { high: 0, medium: 1, low: 2, none: 3 };

/** Sorts after every date and time. */
const UNSET_VALUE = '~';

function compareText(left, right) {
  return left < right ? -1 : Number(left > right);
}

function compareOpenTasks(left, right) {
  return (
    compareText(left.dueDate ?? UNSET_VALUE, right.dueDate ?? UNSET_VALUE) ||
    compareText(left.dueTime ?? UNSET_VALUE, right.dueTime ?? UNSET_VALUE) ||
    PRIORITY_RANKS[left.priority] - PRIORITY_RANKS[right.priority] ||
    compareText(left.createdAt, right.createdAt)
  );
}

function compareDoneTasks(left, right) {
  return compareText(right.completedAt ?? '', left.completedAt ?? '');
}

/** Open tasks by date, time, priority and age, then done tasks, newest first. No two tasks tie. */
export function compareTasks(left, right) {
  if (left.status !== right.status) {
    return left.status === 'open' ? -1 : 1;
  }
  const order =
    left.status === 'open' ? compareOpenTasks(left, right) : compareDoneTasks(left, right);
  return order || compareText(left.id, right.id);
}

/** Returns the length of the prefix of sortedTasks that satisfies predicate, by binary search. */
export function findPrefixLength(sortedTasks, predicate) {
  let low = 0;
  let high = sortedTasks.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(sortedTasks[middle])) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function findSortedIndex(sortedTasks, task) {
  return findPrefixLength(sortedTasks, other => compareTasks(other, task) < 0);
}

/** Returns sortedTasks, which must contain task, with replacement at its own sorted index instead. */
export function replaceSortedTask(sortedTasks, task, replacement) {
  const tasks = sortedTasks.slice();
  tasks.splice(findSortedIndex(tasks, task), 1);
  tasks.splice(findSortedIndex(tasks, replacement), 0, replacement);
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
