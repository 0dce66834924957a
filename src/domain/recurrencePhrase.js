import {
  LAST_MONTH_DAY,
  WEEKEND_WEEKDAYS,
  WORK_WEEKDAYS,
  normalizeWeekdays,
} from './habitSchedule';
import { normalizeTitle } from './taskText';
import { DAYS_PER_WEEK } from './weeks';

const WEEKDAY_PREFIXES = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const ALL_WEEKDAYS = [...WORK_WEEKDAYS, ...WEEKEND_WEEKDAYS];
const FREQUENCIES_BY_ADVERB = { nightly: 'daily', everyday: 'daily' };

const EVERY = '(?:every|each)(?: single)?';
const WEEKDAY = '(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:days?)?\\b';
const RANGE = `(${WEEKDAY})(?:(?: to | through | ?[-–] ?)(${WEEKDAY}))?`;
const DAY_SET = `(?:(?:week|work|working) ?days?\\b|weekends?\\b|${RANGE})`;
const DAY_LIST = `${DAY_SET}(?:(?:,? and |,? & |, ?|/)${DAY_SET})*`;
const DAY_PART = '(?:morning|afternoon|evening|night)';
const MONTH_DAY = 'the (last|first|(?:3[01]|[12]\\d|[1-9])(?:st|nd|rd|th))(?: day)?';
const PLURAL_DAY_LOOKAHEAD = '(?=\\w+days\\b|weekends\\b)';
const UNSUPPORTED_INTERVAL = /\b(?:every other|every second|alternate|alternating)\b/i;

function parseWeekday(name) {
  return WEEKDAY_PREFIXES.indexOf(name.slice(0, 3)) + 1;
}

function parseDaySet([text, firstName, lastName = firstName]) {
  if (!firstName) {
    return text.startsWith('weekend') ? WEEKEND_WEEKDAYS : WORK_WEEKDAYS;
  }
  const first = parseWeekday(firstName);
  const length = ((parseWeekday(lastName) - first + DAYS_PER_WEEK) % DAYS_PER_WEEK) + 1;
  return Array.from({ length }, (_, index) => ((first - 1 + index) % DAYS_PER_WEEK) + 1);
}

function parseDayList(text) {
  return normalizeWeekdays([...text.matchAll(new RegExp(DAY_SET, 'g'))].flatMap(parseDaySet));
}

function parseMonthly(ordinal) {
  const monthDay = { first: 1, last: LAST_MONTH_DAY }[ordinal] ?? parseInt(ordinal, 10);
  return { frequency: 'monthly', monthDay };
}

function parseExcludedDays(text) {
  const excludedWeekdays = parseDayList(text);
  const weekdays = ALL_WEEKDAYS.filter(weekday => !excludedWeekdays.includes(weekday));
  return { frequency: 'weekly', weekdays };
}

const parseWeekly = text => ({ frequency: 'weekly', weekdays: parseDayList(text) });
const parseAdverb = adverb => ({ frequency: FREQUENCIES_BY_ADVERB[adverb] ?? adverb });

/** The first rule that matches applies. parse receives the first capture group, in lower case. */
const RULES = [
  [`(?:on )?${MONTH_DAY} of (?:${EVERY}|the) month`, parseMonthly],
  [`(?:${EVERY} month|monthly) on ${MONTH_DAY}`, parseMonthly],
  [`(?:${EVERY} day|daily),? (?:except|but) (?:on )?(${DAY_LIST})`, parseExcludedDays],
  [`(?:${EVERY} week on|weekly on|${EVERY}) (${DAY_LIST})(?: ${DAY_PART})?`, parseWeekly],
  [`(?:on )?${PLURAL_DAY_LOOKAHEAD}(${DAY_LIST})`, parseWeekly],
  [`${EVERY} (?:day|${DAY_PART})`, () => ({ frequency: 'daily' })],
  [`${EVERY} week`, () => ({ frequency: 'weekly' })],
  [`${EVERY} month`, () => ({ frequency: 'monthly' })],
  // Elsewhere in a title these are adjectives, as in "Send the weekly report".
  ['(daily|nightly|everyday|weekly|monthly)(?=[.!]?$)', parseAdverb],
].map(([source, parse]) => ({
  pattern: new RegExp(`(?:^|,? )${source}(?![\\w'’-]),?`, 'i'),
  parse,
}));

function removePhrase(title, pattern) {
  const remainder = normalizeTitle(title.replace(pattern, ''));
  if (!remainder) {
    return title;
  }
  return title.search(pattern) === 0 ? remainder[0].toUpperCase() + remainder.slice(1) : remainder;
}

/**
 * Returns `{ title, frequency, weekdays?, monthDay? }` for a title with a phrase such as "every
 * Tuesday", which is removed from it. Returns null if title has no phrase that a habit can express.
 */
export function parseRecurrencePhrase(title) {
  const rule = RULES.find(({ pattern }) => pattern.test(title));
  if (!rule || UNSUPPORTED_INTERVAL.test(title)) {
    return null;
  }
  const [, detail] = title.match(rule.pattern);
  return { title: removePhrase(title, rule.pattern), ...rule.parse(detail?.toLowerCase()) };
}
