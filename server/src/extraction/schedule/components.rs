//! Parses one date, time or duration with its preposition, which says what to expect after it.

use super::calendar_dates::parse_whole_month;
use super::clock_forms::Evidence;
use super::dates::parse_day;
use super::durations::parse_relative_time;
use super::recurrence::parse_recurrence;
use super::times::{is_day_part_end, parse_day_part, parse_time};
use super::{Context, DayPart, RANGE_WORDS, Schedule};
use crate::extraction::text::{Cursor, phrase_set};

phrase_set!(
    pub SCHEDULE_PREPOSITIONS = "sometime|early|later|starting|beginning?
        on|at|by|for|before|from|around, at|for|by|from around|about, for at|on|in, on|by for,
    sometime|later? in|within|after|over, no later than, starting|sometime|early|later|until,
    between|to|about|of"
);
phrase_set!(FOR_THE = "for the?");

/// `earlier` holds the components directly before this one.
pub fn parse_component(
    cursor: &mut Cursor,
    earlier: Option<Schedule>,
    context: Context,
) -> Option<Schedule> {
    if let Some(day_part) = parse_day_part(cursor, earlier.is_some())
        .or_else(|| cursor.try_parse(|cursor| parse_requested_day_part(cursor, context)))
    {
        return Some(Schedule {
            day_part: Some(day_part),
            ..Schedule::default()
        });
    }
    let first_word = cursor.word();
    let with_preposition = cursor.try_parse(|cursor| {
        cursor.expect_phrase(&SCHEDULE_PREPOSITIONS)?;
        let last_word = cursor.previous_word();
        cursor.try_parse(skip_hesitation);
        let preposition = if matches!(last_word, "around" | "about") && last_word != first_word {
            "at"
        } else {
            last_word
        };
        parse_value(cursor, preposition, earlier, context)
    });
    with_preposition.or_else(|| parse_value(cursor, "", earlier, context))
}

/// Parses the end of "set an alarm for the morning".
fn parse_requested_day_part(cursor: &mut Cursor, context: Context) -> Option<DayPart> {
    (context.follows_request && cursor.skip_phrase(&FOR_THE)).then_some(())?;
    parse_day_part(cursor, true).filter(|_| is_day_part_end(*cursor))
}

fn parse_value(
    cursor: &mut Cursor,
    preposition: &str,
    earlier: Option<Schedule>,
    context: Context,
) -> Option<Schedule> {
    let is_announced = context.follows_request || context.is_clause_start || earlier.is_some();
    if matches!(preposition, "about" | "of") && !is_announced {
        return None;
    }
    let expects_duration = matches!(preposition, "in" | "within" | "after")
        || matches!(preposition, "for" | "to" | "") && context.follows_request && earlier.is_none()
        || preposition == "for" && context.has_alarm_request && earlier.is_none();
    cursor
        .try_parse(|cursor| parse_recurrence(cursor, context))
        .or_else(|| {
            cursor.try_parse(|cursor| {
                (preposition == "in").then(|| parse_whole_month(cursor, context.follows_request))?
            })
        })
        .or_else(|| {
            cursor
                .try_parse(|cursor| parse_day_or_range(cursor, preposition, is_announced, context))
        })
        .or_else(|| cursor.try_parse(|cursor| parse_relative_time(cursor, expects_duration)))
        .or_else(|| {
            let required = get_required_evidence(preposition, earlier, context);
            let clock = cursor.try_parse(|cursor| parse_time(cursor, required, is_announced))?;
            Some(Schedule {
                clock: Some(clock),
                ..Schedule::default()
            })
        })
}

fn parse_day_or_range(
    cursor: &mut Cursor,
    preposition: &str,
    is_announced: bool,
    context: Context,
) -> Option<Schedule> {
    let is_expected = matches!(
        preposition,
        "on" | "by" | "before" | "for" | "until" | "from" | "between" | "over" | "at"
    ) || context.follows_request
        || context.follows_time
        || cursor.previous_word() == "due";
    let start = *cursor;
    let schedule = parse_day(cursor, is_expected)?;
    cursor.try_parse(|cursor| {
        if !(preposition == "between" && cursor.skip_word(&["and"])) {
            cursor.expect_word(&RANGE_WORDS)?;
        }
        parse_day(cursor, true)
    });
    // "the notes from Monday" and "after Friday" name no due date.
    let is_due_date = match preposition {
        "from" => {
            is_announced
                || start
                    .slice_to(*cursor)
                    .iter()
                    .any(|token| RANGE_WORDS.contains(&&*token.word))
        }
        "after" => false,
        _ => true,
    };
    is_due_date.then_some(schedule)
}

/// "at 7" is a time, but "for 7" is one only in "set an alarm for 7".
fn get_required_evidence(
    preposition: &str,
    earlier: Option<Schedule>,
    context: Context,
) -> Evidence {
    match preposition {
        "at" | "by" | "around" | "before" | "after" | "until" | "than" => Evidence::Number,
        "for" if context.has_alarm_request => Evidence::Number,
        "for" | "to" | "on" | "about" | "" if context.follows_request || context.follows_time => {
            Evidence::Number
        }
        "" | "about" | "from" if earlier.is_some() => Evidence::Number,
        "for" | "from" | "between" => Evidence::HourAndMinute,
        _ => Evidence::Colon,
    }
}

/// Skips the ", uh," of "on, uh, Friday".
fn skip_hesitation(cursor: &mut Cursor) -> Option<()> {
    cursor.skip_word(&[",", "..."]);
    cursor.expect_word(&["um", "uh", "er", "erm", "like"])?;
    cursor.skip_word(&[",", "..."]);
    Some(())
}
