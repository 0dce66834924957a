const SECTIONS = [
  { group: 'today', title: 'Today' },
  { group: 'upcoming', title: 'Upcoming' },
  { group: 'undated', title: 'No date' },
  { group: 'done', title: 'Done' },
];

/** Flattens the result of groupTasks into about itemLimit list items: section headers and tasks. */
export function listTaskItems(groups, { isDoneExpanded, itemLimit }) {
  const items = [];
  for (const { group, title } of SECTIONS) {
    const tasks = groups[group];
    if (tasks.length === 0 || items.length >= itemLimit) {
      continue;
    }
    items.push({ type: 'header', key: `header:${group}`, group, title, count: tasks.length });
    if (group === 'done' && !isDoneExpanded) {
      continue;
    }
    tasks.slice(0, itemLimit - items.length).forEach((task, index) => {
      const isLast = index === tasks.length - 1;
      items.push({ type: 'task', key: task.id, isFirst: index === 0, isLast });
    });
  }
  return items;
}
