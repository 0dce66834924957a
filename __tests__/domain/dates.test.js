import { addDays, getWeekStart, toInstant, toLocalDateTime } from '../../src/domain/dates';

const NEW_YORK = 'America/New_York';

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('a Sunday belongs to the week of the preceding Monday', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
});

test('local midnight is 00:00 of the new date', () => {
  expect(toLocalDateTime(Date.parse('2027-01-11T05:00Z'), NEW_YORK)).toEqual({
    date: '2027-01-11',
    time: '00:00',
  });
});

test.each([
  ['an ordinary time', '2027-01-10', '08:00', NEW_YORK, '2027-01-10T13:00Z'],
  ['a time after the DST start', '2027-03-14', '07:15', NEW_YORK, '2027-03-14T11:15Z'],
  [
    'a skipped time, at the next valid minute',
    '2027-03-14',
    '02:30',
    NEW_YORK,
    '2027-03-14T07:00Z',
  ],
  [
    'a repeated time, at its first occurrence',
    '2027-11-07',
    '01:30',
    NEW_YORK,
    '2027-11-07T05:30Z',
  ],
  ['a skipped midnight', '2027-09-05', '00:00', 'America/Santiago', '2027-09-05T04:00Z'],
  ['a 45-minute offset', '2027-01-10', '00:00', 'Asia/Kathmandu', '2027-01-09T18:15Z'],
])('toInstant resolves %s', (_name, date, time, timezone, expected) => {
  expect(toInstant(date, time, timezone)).toBe(Date.parse(expected));
});
