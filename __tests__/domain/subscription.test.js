import { computeYearlySavingPercent, getResetDate } from '../../src/domain/subscription';

const buildProducts = (monthlyPrice, yearlyPrice) => [
  { period: 'month', price: monthlyPrice },
  { period: 'year', price: yearlyPrice },
];

test.each([
  [4.99, 39.99, 33],
  [4.99, 29.99, 49],
  [5, 48, 20],
  [700, 4200, 50],
  [5, 60, 0],
  [5, 70, 0],
  [0, 0, 0],
])('%d a month and %d a year is a saving of %d percent', (monthly, yearly, expectedPercent) => {
  expect(computeYearlySavingPercent(buildProducts(monthly, yearly))).toBe(expectedPercent);
});

test('there is no saving without a monthly product', () => {
  expect(computeYearlySavingPercent([{ period: 'year', price: 39.99 }])).toBe(0);
});

test.each([
  ['New York', '2027-02-01T05:00:00Z'],
  ['Honolulu', '2027-02-01T10:00:00Z'],
  ['Kiritimati', '2027-01-31T10:00:00Z'],
])('the quotas of an account in %s reset on the first of the month', (_, resetsAt) => {
  expect(getResetDate({ resetsAt }, Date.parse('2027-01-10T15:00:00Z'))).toBe('2027-02-01');
});

test('usage from an earlier month has no reset date', () => {
  const resetsAt = '2027-02-01T05:00:00Z';

  expect(getResetDate({ resetsAt }, Date.parse(resetsAt))).toBeNull();
});
