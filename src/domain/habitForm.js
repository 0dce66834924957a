import { getIsoWeekday } from './dates';
import { DEFAULT_HABIT_TIME, normalizeWeekdays } from './habitSchedule';
import { parseRecurrencePhrase } from './recurrencePhrase';
import { normalizeTitle } from './taskText';

/**
 * Returns the editor's values for the given habit fields. The weekday and the day of the month
 * default to those of date, so that every frequency starts out valid.
 */
export function buildFormValues(fields, date) {
  return {
    title: fields.title ?? '',
    frequency: fields.frequency ?? 'daily',
    weekdays: fields.weekdays ?? [getIsoWeekday(date)],
    monthDay: fields.monthDay ?? Number(date.slice(8)),
    time: fields.time ?? null,
    reminder: fields.reminder ?? 'none',
  };
}

export function buildFormValuesFromTask({ title, dueDate, dueTime, reminder }, today) {
  const fields = { title, time: dueTime, reminder, ...parseRecurrencePhrase(title) };
  return buildFormValues(fields, dueDate ?? today);
}

/** Returns changes, extended so that a reminder always has a time. */
export function completeReminderChanges(values, changes) {
  if (changes.time === null) {
    return { ...changes, reminder: 'none' };
  }
  const { time, reminder } = { ...values, ...changes };
  return reminder !== 'none' && time === null ? { ...changes, time: DEFAULT_HABIT_TIME } : changes;
}

/** Returns the fields to store for the editor's values. */
export function toHabitFields({ title, frequency, weekdays, monthDay, time, reminder }) {
  return {
    title: normalizeTitle(title),
    frequency,
    weekdays: frequency === 'weekly' ? normalizeWeekdays(weekdays) : null,
    monthDay: frequency === 'monthly' ? monthDay : null,
    time,
    reminder,
  };
}
