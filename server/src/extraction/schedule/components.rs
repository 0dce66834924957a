//! Parses one date, time or duration with its preposition, which says what to expect after it.

use super::calendar_dates::parse_whole_month;
use super::clock_forms::Evidence;
use super::dates::parse_day;
use super::durations::{Duration, parse_duration, parse_relative_time};
use super::recurrence::parse_recurrence;
use super::times::{is_day_part_end, parse_day_part, parse_time};
use super::{Context, DayPart, RANGE_WORDS, Schedule};
use crate::extraction::text::{Cursor, phrase_set};

phrase_set!(
    pub SCHEDULE_PREPOSITIONS = "sometime|early|later|starting|beginning?
        on|at|by|for|before|from|around, at|for|by|from around|about, for at|on|in, on|by for,
    sometime|later? in|within|after|over, no later than, starting|sometime|early|later|until,
    between|to|about|of, when|once it's, when|once it is|hits|turns"
);
phrase_set!(FOR_THE = "for the?");
phrase_set!(AT_END_OF_DAY = "at the? end of the? day");
phrase_set!(APPOINTMENT_NOUNS = "appointment|appt|meeting|call|interview|haircut|taxi|cab|event");

/// The most tokens from "meeting" to the number of "meeting with Dr Lee for 11".
const MAX_APPOINTMENT_DISTANCE: usize = 6;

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
        let is_approximate = matches!(last_word, "around" | "about") && last_word != first_word;
        let preposition = if is_approximate || matches!(first_word, "when" | "once") {
            "at"
        } else {
            last_word
        };
        parse_value(cursor, preposition, earlier, context)
    });
    with_preposition.or_else(|| parse_value(cursor, "", earlier, context))
}

/// Parses the end of "set an alarm for the morning" or "remind me late afternoon".
fn parse_requested_day_part(cursor: &mut Cursor, context: Context) -> Option<DayPart> {
    if !context.follows_request {
        return None;
    }
    if cursor.skip_phrase(&AT_END_OF_DAY) {
        return Some(DayPart::Evening);
    }
    cursor.skip_phrase(&FOR_THE);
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
        || preposition == "for"
            && context.has_alarm_request
            && earlier.is_none()
            && is_at_timer_duration(*cursor);
    cursor
        .try_parse(|cursor| parse_recurrence(cursor, context))
        .or_else(|| {
            if preposition != "in" {
                return None;
            }
            cursor.try_parse(|cursor| parse_whole_month(cursor, context.follows_request))
        })
        .or_else(|| {
            cursor
                .try_parse(|cursor| parse_day_or_range(cursor, preposition, is_announced, context))
        })
        .or_else(|| cursor.try_parse(|cursor| parse_relative_time(cursor, expects_duration)))
        .or_else(|| {
            let required = if preposition == "for" && follows_appointment(*cursor) {
                Evidence::Number
            } else {
                get_required_evidence(preposition, earlier, context)
            };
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

/// True at "20 minutes". The "5 days" of "alarm at 6 for 5 days" is recurrence.
fn is_at_timer_duration(cursor: Cursor) -> bool {
    !matches!(cursor.peek(parse_duration), Some(Duration::Calendar { .. }))
}

/// True after "book a call with Jo for", where a number is an hour, unlike after "a table for".
fn follows_appointment(cursor: Cursor) -> bool {
    cursor
        .iter_backward(MAX_APPOINTMENT_DISTANCE)
        .take_while(|earlier| !earlier.is_at_break())
        .any(|earlier| {
            let next_word = earlier.step_forward().word();
            APPOINTMENT_NOUNS.contains(earlier.word()) && matches!(next_word, "for" | "with")
        })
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
