//! Joins adjacent date and time words into one mention.

use std::ops::Range;

use super::alternatives::{parse_alternatives, skip_repetition_marker};
use super::certainty::{Certainty, is_possessive, judge_certainty};
use super::components::parse_component;
use super::openers::can_open_schedule;
use super::recurrence::is_recurrence_word;
use super::{Day, Schedule};
use crate::extraction::text::{Cursor, phrase_set};
use crate::extraction::vocabulary::PREPOSITIONS;

/// Bounds the work for a note that repeats one date.
const MAX_COMPONENT_COUNT: usize = 8;

phrase_set!(
    TIME_ZONES = "est|edt|cst|cdt|mst|mdt|pst|pdt|gmt|bst|utc|cet|cest|ist|aest,
    eastern|central|mountain|pacific standard? time"
);
phrase_set!(INSTEAD_OF = "instead of, rather than");

/// What the words before a mention say about it.
#[derive(Clone, Copy, Default)]
pub struct Context {
    /// Directly after "set an alarm" or "remind me".
    pub follows_request: bool,
    /// The sentence asks for an alarm.
    pub has_alarm_request: bool,
    /// No word of a title precedes it in its clause.
    pub is_clause_start: bool,
    /// It replaces or adds to a time, so a bare number is an hour.
    pub follows_time: bool,
}

#[derive(Debug)]
pub struct Mention {
    pub schedule: Schedule,
    /// Further occurrences: the "8pm" of "at 8am and 8pm".
    pub alternatives: Vec<Schedule>,
    pub certainty: Certainty,
    /// Offsets of the tokens that stay in the title, such as "every Tuesday".
    pub kept_tokens: Range<usize>,
}

pub fn parse_mention(cursor: &mut Cursor, context: Context) -> Option<Mention> {
    if !can_open_schedule(cursor.word()) {
        return None;
    }
    let start = *cursor;
    let (mut schedule, mut kept_tokens) = parse_components(cursor, context)?;
    let certainty = judge_certainty(start, *cursor, &schedule, context)?;
    // The title of "snacks for Friday's game" needs the preposition.
    if !context.is_clause_start && is_possessive(*cursor) && start.is_at(&PREPOSITIONS) {
        kept_tokens = 0..kept_tokens.end.max(1);
    }
    // The time is read as local, so the title keeps it with its zone.
    if schedule.clock.is_some() && cursor.skip_phrase(&TIME_ZONES) {
        kept_tokens = 0..start.slice_to(*cursor).len();
    }
    cursor.try_parse(|cursor| skip_replaced_value(cursor, context));
    let alternatives = parse_alternatives(cursor, &mut schedule, context);
    Some(Mention {
        schedule,
        alternatives,
        certainty,
        kept_tokens,
    })
}

/// Skips the end of "at 6 instead of 7".
fn skip_replaced_value(cursor: &mut Cursor, context: Context) -> Option<()> {
    cursor.expect_phrase(&INSTEAD_OF)?;
    let context = Context {
        follows_time: true,
        ..context
    };
    parse_components(cursor, context).map(|_| ())
}

/// Parses adjacent components that fit together. Also returns the token offsets of any recurrence.
pub fn parse_components(cursor: &mut Cursor, context: Context) -> Option<(Schedule, Range<usize>)> {
    let start = *cursor;
    let mut schedule: Option<Schedule> = None;
    let mut kept_tokens = 0..0;
    for _ in 0..MAX_COMPONENT_COUNT {
        let mut next = *cursor;
        if schedule.is_some() {
            next.skip_word(&["um", "uh", "/"]);
            skip_repetition_marker(&mut next);
        }
        let component_start = next;
        let Some(component) = next.try_parse(|next| parse_component(next, schedule, context))
        else {
            break;
        };
        let Some(merged) = schedule.map_or(Some(component), |earlier| {
            merge_adjacent(earlier, component)
        }) else {
            break;
        };
        if component_start
            .slice_to(next)
            .iter()
            .any(|token| is_recurrence_word(&token.word))
        {
            let kept_start = if kept_tokens.is_empty() {
                start.slice_to(component_start).len()
            } else {
                kept_tokens.start
            };
            kept_tokens = kept_start..start.slice_to(next).len();
        }
        (schedule, *cursor) = (Some(merged), next);
    }
    Some((schedule?, kept_tokens))
}

/// Like [`Schedule::merge`], and also reads "tomorrow Friday the 5th" as one day.
fn merge_adjacent(earlier: Schedule, later: Schedule) -> Option<Schedule> {
    let is_restated = matches!(
        (earlier.day, later.day),
        (
            Some(Day::FromToday {
                months: 0,
                days: 0 | 1
            }),
            Some(Day::InMonth { .. })
        )
    );
    earlier.merge(if is_restated {
        Schedule { day: None, ..later }
    } else {
        later
    })
}
