//! Judges from the words around a date whether it says when the task is due.

use super::components::SCHEDULE_PREPOSITIONS;
use super::recurrence::is_recurrence_word;
use super::{Context, Day, Schedule};
use crate::extraction::text::{Cursor, phrase_set};
use crate::extraction::vocabulary::{
    ACTION_VERBS, DETERMINERS, INTRANSITIVE_VERBS, NAMES, PREPOSITIONS, is_at_event_name,
    is_at_name, is_at_phrase_end, is_verb,
};

/// The most tokens from "bring" to the "for" of "bring the folding chairs for Friday's game".
const MAX_ATTENDANCE_DISTANCE: usize = 6;

phrase_set!(
    /// Words after which a date is in the past or part of another phrase.
    BLOCKING_WORDS = "last|past|since|not|except|of|about|from|after|than|if|whether|$|£|€|#"
);

phrase_set!(
    /// Verbs whose action happens at the event that their clause names.
    ATTENDANCE_VERBS = "attend|join|bring|wear, go to"
);
phrase_set!(MEDIA_VERBS = "read|reread|watch|rewatch|borrow|stream");

/// How surely a mention gives the time of the task, as opposed to something that the task is about.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub enum Certainty {
    /// "prepare Monday's agenda"
    Attributive,
    /// "book a table for Friday"
    Incidental,
    /// "book a table on Friday"
    Stated,
    /// "remind me on Friday"
    Requested,
}

/// Returns `None` if the words from `start` to `end` are no due date at all.
pub fn judge_certainty(
    start: Cursor,
    end: Cursor,
    schedule: &Schedule,
    context: Context,
) -> Option<Certainty> {
    if context.follows_request {
        return Some(Certainty::Requested);
    }
    if is_possessive(end) && is_attended_event(start, end) {
        return Some(Certainty::Incidental);
    }
    if start.is_at(&SCHEDULE_PREPOSITIONS) && !context.is_clause_start {
        return judge_prepositional_mention(start, end, schedule);
    }
    let previous_word = start.previous_word();
    let modifies_noun = !is_at_phrase_end(end);
    if context.is_clause_start {
        let is_attributive = modifies_noun && DETERMINERS.contains(previous_word);
        return Some(if is_attributive {
            get_modifier_certainty(schedule)
        } else {
            Certainty::Stated
        });
    }
    let is_object = is_verb(previous_word)
        || DETERMINERS.contains(previous_word)
        || PREPOSITIONS.contains(previous_word);
    if BLOCKING_WORDS.contains(previous_word)
        || is_object && is_part_of_name(start, end)
        || is_name_of_work(start, end)
    {
        return None;
    }
    // "cancel Tuesday club", but not "buy tomorrow milk", which is only an odd word order.
    let follows_transitive_verb = ACTION_VERBS.contains(previous_word)
        && !INTRANSITIVE_VERBS.contains(previous_word)
        && !matches!(schedule.day, Some(Day::FromToday { .. }));
    let is_attributive = is_possessive(end)
        || modifies_noun && (follows_transitive_verb || DETERMINERS.contains(previous_word));
    Some(if is_attributive {
        get_modifier_certainty(schedule)
    } else {
        Certainty::Stated
    })
}

fn judge_prepositional_mention(
    start: Cursor,
    end: Cursor,
    schedule: &Schedule,
) -> Option<Certainty> {
    match start.word() {
        "for" if is_part_of_name(start, end) || start.step_forward().is_at(&NAMES) => None,
        _ if is_possessive(end) => Some(get_modifier_certainty(schedule)),
        "for" | "to" | "until" => Some(Certainty::Incidental),
        _ => Some(Certainty::Stated),
    }
}

/// "the 3pm call" says when its task is due more often than "the Monday call" does.
fn get_modifier_certainty(schedule: &Schedule) -> Certainty {
    if schedule.has_exact_time() {
        Certainty::Incidental
    } else {
        Certainty::Attributive
    }
}

/// True in "bring snacks to Friday's game", and false in "plan Friday's game".
fn is_attended_event(start: Cursor, end: Cursor) -> bool {
    let has_attendance_verb = start
        .iter_backward(MAX_ATTENDANCE_DISTANCE)
        .take_while(|earlier| !earlier.is_at_break() && earlier.word() != "and")
        .any(|earlier| earlier.is_at(&ATTENDANCE_VERBS));
    has_attendance_verb && !BLOCKING_WORDS.contains(start.previous_word()) && is_at_event_name(end)
}

pub fn is_possessive(end: Cursor) -> bool {
    end.previous_word().ends_with("'s") && !end.is_at_break()
}

/// True for the weekday of "read Tuesdays with Morrie".
fn is_name_of_work(start: Cursor, end: Cursor) -> bool {
    MEDIA_VERBS.contains(start.previous_word())
        && start.is_capitalized()
        && is_recurrence_word(start.word())
        && end.is_at(&PREPOSITIONS)
        && is_at_name(end.step_forward())
}

/// True for the date words of "Sunday Telegraph" and "The Day After Tomorrow".
fn is_part_of_name(start: Cursor, end: Cursor) -> bool {
    let is_title = start.is_capitalized() && matches!(start.word(), "the" | "high" | "midnight");
    let is_capitalized = end.step_back().is_some_and(Cursor::is_capitalized)
        && !matches!(end.previous_word(), "am" | "pm");
    is_title || is_capitalized && is_at_name(end)
}
