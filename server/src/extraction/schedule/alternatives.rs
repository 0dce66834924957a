//! Parses lists of occurrences: "at 8am and 8pm", "on Monday and Thursday at 7".

use super::mentions::parse_components;
use super::{Clock, Context, Schedule};
use crate::extraction::text::{Cursor, phrase_set};
use crate::extraction::vocabulary::{SUBJECT_PRONOUNS, is_verb};

/// Bounds the lookahead in a long run of dates.
const MAX_ALTERNATIVE_COUNT: usize = 12;

phrase_set!(
    REPETITION_MARKERS = "then? again, one more?, another one?, a|the second|third|other one?"
);
phrase_set!(LIST_ENDS = "to|for|about|and|please|so|that|thanks");

/// Skips the ", one" of "two alarms today, one for 3pm".
pub fn skip_repetition_marker(cursor: &mut Cursor) -> bool {
    let marker = cursor.try_parse(|cursor| {
        cursor.skip_word(&[","]);
        cursor.expect_phrase(&REPETITION_MARKERS)?;
        matches!(cursor.word(), "for" | "at" | "on" | "in").then_some(())
    });
    marker.is_some()
}

/// Parses the occurrences after `first`. All of them, `first` included, share the fields that only
/// one of them gives.
pub fn parse_alternatives(
    cursor: &mut Cursor,
    first: &mut Schedule,
    context: Context,
) -> Vec<Schedule> {
    let context = Context {
        follows_time: first.clock.is_some(),
        ..context
    };
    let mut alternatives = Vec::new();
    let mut confirmed_count = 0;
    let mut next = *cursor;
    while alternatives.len() < MAX_ALTERNATIVE_COUNT {
        let has_comma = next.skip_word(&[","]);
        let has_conjunction = next.skip_word(&["and"]);
        // Speech lists times with no commas: "at 8am 12pm and 4pm".
        let is_time_list = context.follows_request && context.follows_time;
        if !(has_comma || has_conjunction || is_time_list) {
            break;
        }
        let has_marker = skip_repetition_marker(&mut next);
        let Some((schedule, _)) = parse_components(&mut next, context) else {
            break;
        };
        if first.merge(schedule).is_some()
            || !(next.is_at_break() || next.is_at(&LIST_ENDS))
            || starts_clause(next)
        {
            break;
        }
        alternatives.push(schedule);
        if has_conjunction || has_marker {
            (confirmed_count, *cursor) = (alternatives.len(), next);
        }
    }
    alternatives.truncate(confirmed_count);
    share_fields(first, &mut alternatives);
    alternatives
}

/// True for the end of "and on Friday, call Jo", where the date opens a task of its own.
fn starts_clause(mut cursor: Cursor) -> bool {
    cursor.skip_word(&[",", ":"])
        && (is_verb(cursor.word()) || SUBJECT_PRONOUNS.contains(cursor.word()))
}

fn share_fields(first: &mut Schedule, alternatives: &mut [Schedule]) {
    let Some(&last) = alternatives.last() else {
        return;
    };
    let original_first = *first;
    for schedule in alternatives.iter_mut().chain([first]) {
        if matches!(schedule.clock, Some(Clock::TwelveHour(_))) && schedule.day_part.is_none() {
            schedule.clock = schedule
                .clock
                .map(|clock| clock.inherit_meridiem(last.clock));
        }
        let has_time =
            schedule.clock.is_some() && schedule.day.is_some() || schedule.day_part.is_some();
        let shared = original_first.fill_from(last);
        *schedule = schedule.fill_from(if has_time {
            Schedule {
                clock: None,
                day_part: None,
                ..shared
            }
        } else {
            shared
        });
    }
}
