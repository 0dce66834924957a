//! Parses recurrence. A recurring request gives one task at its next occurrence.

use super::dates::get_weekday;
use super::{Context, Day, DayPart, RANGE_WORDS, Schedule, WeekdaySet};
use crate::extraction::text::{Cursor, phrase_set};
use crate::extraction::vocabulary::is_at_phrase_end;

phrase_set!(
    /// Recurrence that does not narrow down the next occurrence.
    INTERVALS = "every|each single|other? day|week|month|year|hour, everyday"
);
phrase_set!(WORKWEEK = "weekday|weekdays|workday|workdays, week|work|working day|days");

phrase_set!(MONDAY_TO_FRIDAY = "monday|mon through|to|- friday|fri");

pub fn parse_recurrence(cursor: &mut Cursor, context: Context) -> Option<Schedule> {
    if context.has_alarm_request && cursor.skip_phrase(&MONDAY_TO_FRIDAY) {
        return Some(Schedule::from_day(Day::Weekdays(WeekdaySet::WORKWEEK)));
    }
    let is_adverb = matches!(cursor.word(), "daily" | "weekly" | "monthly" | "nightly")
        && is_at_phrase_end(cursor.step_forward());
    if is_adverb {
        cursor.take_word();
        return Some(Schedule::default());
    }
    cursor
        .try_parse(parse_recurring_days)
        .or_else(|| cursor.skip_phrase(&INTERVALS).then(Schedule::default))
}

fn parse_recurring_days(cursor: &mut Cursor) -> Option<Schedule> {
    let has_quantifier = cursor.skip_word(&["every", "each"]);
    if has_quantifier {
        cursor.skip_word(&["other"]);
        if let Some(day_part) = cursor.try_parse(|cursor| DayPart::from_word(cursor.take_word())) {
            return Some(Schedule {
                day_part: Some(day_part),
                ..Schedule::default()
            });
        }
    } else if !cursor.word().ends_with("days") && cursor.word() != "weekends" {
        return None;
    }
    let mut weekdays = parse_weekdays(cursor)?;
    while let Some(more) = cursor.try_parse(|cursor| {
        cursor.skip_word(&[","]);
        cursor.skip_word(&["and"]);
        parse_weekdays(cursor)
    }) {
        weekdays = weekdays.union(more);
    }
    Some(Schedule::from_day(Day::Weekdays(weekdays)))
}

/// Parses "weekdays", "Mondays" or "Monday to Thursday".
fn parse_weekdays(cursor: &mut Cursor) -> Option<WeekdaySet> {
    if cursor.skip_phrase(&WORKWEEK) {
        return Some(WeekdaySet::WORKWEEK);
    }
    if cursor.skip_word(&["weekend", "weekends"]) {
        return Some(WeekdaySet::WEEKEND);
    }
    let parse_weekday = |cursor: &mut Cursor| {
        let word = cursor.take_word();
        get_weekday(word).or_else(|| get_weekday(word.strip_suffix('s')?))
    };
    let first = parse_weekday(cursor)?;
    let last = cursor
        .try_parse(|cursor| {
            cursor
                .expect_word(&RANGE_WORDS)
                .and_then(|()| parse_weekday(cursor))
        })
        .unwrap_or(first);
    first
        .cycle_forward()
        .take_while(|weekday| *weekday != last)
        .chain([last])
        .map(WeekdaySet::from_weekday)
        .reduce(WeekdaySet::union)
}

/// Whether `word` marks the phrase that it is in as recurring.
pub fn is_recurrence_word(word: &str) -> bool {
    matches!(
        word,
        "every"
            | "each"
            | "through"
            | "everyday"
            | "weekends"
            | "daily"
            | "weekly"
            | "monthly"
            | "nightly"
    ) || word.ends_with("days") && word != "days"
}
