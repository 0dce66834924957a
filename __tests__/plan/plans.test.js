import { HOUR_MS } from '../../src/domain/dates';
import { getDayInterval } from '../../src/domain/intervals';
import { countCandidates, findDayPlans, snapBlockStart } from '../../src/domain/plans';
import { listStripDates } from '../../src/domain/weeks';
import { buildPlan, buildTask } from '../support/builders';
import { DATE, DAY, TIMEZONE, getInstant, getTimestamp } from './builders';

const buildDraft = time => buildPlan({ createdAt: getTimestamp(time) });
const buildAccepted = time => buildPlan({ status: 'accepted', acceptedAt: getTimestamp(time) });

test('the newest of two drafts is shown', () => {
  const plans = [buildDraft('09:00'), buildDraft('08:00')];

  expect(findDayPlans(plans, DATE, DATE).draft).toBe(plans[0]);
});

test('a draft from before the acceptance is hidden', () => {
  const accepted = buildAccepted('09:00');

  expect(findDayPlans([buildDraft('08:00'), accepted], DATE, DATE)).toEqual({
    accepted,
    draft: null,
  });
});

test('a replaced plan that has not been pulled yet is hidden', () => {
  const plans = [buildAccepted('09:00'), buildAccepted('08:00')];

  expect(findDayPlans(plans, DATE, DATE).accepted).toBe(plans[0]);
});

test('a past day has no draft', () => {
  expect(findDayPlans([buildDraft('08:00')], DATE, '2027-01-11').draft).toBeNull();
});

test.each([
  { name: 'an undated task', fields: {}, date: '2027-01-12', count: 1 },
  { name: 'an overdue task today', fields: { dueDate: '2027-01-02' }, date: DATE, count: 1 },
  {
    name: 'an overdue task tomorrow',
    fields: { dueDate: '2027-01-02' },
    date: '2027-01-11',
    count: 0,
  },
  { name: 'a task due later', fields: { dueDate: '2027-01-11' }, date: DATE, count: 0 },
  { name: 'a done task', fields: { status: 'done' }, date: DATE, count: 0 },
])('the candidate count for $name is $count', ({ fields, date, count }) => {
  expect(countCandidates([buildTask(fields)], date, DATE)).toBe(count);
});

test.each([
  ['11:32', '11:30'],
  ['11:33', '11:35'],
  ['23:40', '23:00'],
])('a one-hour block dropped at %s starts at %s', (time, expectedTime) => {
  expect(snapBlockStart(getInstant(time), HOUR_MS, DAY)).toBe(getInstant(expectedTime));
});

test('a block cannot start before its day', () => {
  expect(snapBlockStart(DAY.start - HOUR_MS, HOUR_MS, DAY)).toBe(DAY.start);
});

test('a block reaches the last hour of a 25-hour day', () => {
  const day = getDayInterval('2027-11-07', TIMEZONE);

  expect(snapBlockStart(day.end, HOUR_MS, day)).toBe(getInstant('23:00', '2027-11-07'));
});

test('the week strip shows tomorrow beside today on a Sunday', () => {
  expect(listStripDates(DATE, DATE).slice(0, 3)).toEqual(['2027-01-09', DATE, '2027-01-11']);
});

test('the week strip pages back to contain an earlier date', () => {
  expect(listStripDates('2027-01-08', DATE).at(-1)).toBe('2027-01-08');
});
