import { createFormatters, formatDuration, formatTimer } from '../../src/domain/formatters';

const { formatRelativeDate, formatTime } = createFormatters('en-US', false);

test.each([
  ['2027-01-09', 'Yesterday'],
  ['2027-01-10', 'Today'],
  ['2027-01-11', 'Tomorrow'],
  ['2027-01-15', 'Fri, Jan 15'],
  ['2028-01-15', 'Jan 15, 2028'],
])('on 2027-01-10, %s reads "%s"', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-10')).toBe(expected);
});

test('a 12-hour clock shows the day period', () => {
  expect(formatTime('19:00')).toMatch(/^7:00\sPM$/);
});

test('the 24-hour setting overrides the locale', () => {
  expect(createFormatters('en-US', true).formatTime('19:00')).toBe('19:00');
});

test.each([
  [45, '45 min'],
  [60, '1 h'],
  [90, '1 h 30 min'],
])('%i minutes read "%s"', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  [14.9, '0:14'],
  [3723, '1:02:03'],
])('a timer at %d seconds reads "%s"', (seconds, expected) => {
  expect(formatTimer(seconds)).toBe(expected);
});
