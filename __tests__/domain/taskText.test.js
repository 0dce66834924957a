import { splitTaskText } from '../../src/domain/taskText';

test('a short text becomes a one-line title', () => {
  expect(splitTaskText('  buy\nmilk ', 20)).toEqual({ title: 'buy milk', notes: null });
});

test('a long text is kept whole in the notes', () => {
  expect(splitTaskText('buy oat milk', 8)).toEqual({ title: 'buy oat…', notes: 'buy oat milk' });
});

test('a shortened title splits no surrogate pair', () => {
  expect(splitTaskText('🎂🎂🎂🎂', 3).title).toBe('🎂🎂…');
});
