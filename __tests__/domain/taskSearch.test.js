import { searchTasks } from '../../src/domain/taskSearch';
import { buildTask } from '../support/builders';

test.each([
  ['case', 'Call the Plumber', 'PLUMBER'],
  ['accents in the title', 'Pay Harbor Café', 'cafe'],
  ['accents in the query', 'Send resume', 'résumé'],
  ['letters without a decomposition', 'Find Łódź Straße', 'lodz strasse'],
  ['curly apostrophes', 'Mom’s birthday', "mom's"],
  ['word order and extra spaces', 'Buy oat milk', '  milk   buy '],
  ['nothing in an emoji', 'Order 🎂', '🎂'],
  ['pattern syntax', 'Learn C++ (basics)', 'c++ ('],
])('search ignores %s', (_name, title, query) => {
  const task = buildTask({ title });

  expect(searchTasks([task, buildTask({ title: 'Other' })], query)).toEqual([task]);
});

test('search covers notes', () => {
  const task = buildTask({ title: 'Fix bike', notes: 'The rear brake squeals' });

  expect(searchTasks([task], 'squeal')).toEqual([task]);
});

test('search requires every word', () => {
  expect(searchTasks([buildTask({ title: 'Buy milk' })], 'buy bread')).toEqual([]);
});
