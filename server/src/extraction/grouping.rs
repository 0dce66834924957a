//! Joins clauses that are no task on their own to the task that they are about.

use super::chunks::{Chunk, Separator};
use super::clause::Clause;
use super::fillers::{LeadIn, is_non_task_word};
use super::text::phrase_set;
use super::vocabulary::{PREPOSITIONS, SUBJECT_PRONOUNS, SUBORDINATORS, is_verb};
use crate::tasks::Reminder;

/// The most chunks in a heading such as "Things for the trip:".
const MAX_HEADING_LENGTH: usize = 8;

phrase_set!(pub WAKING_PHRASES = "wake|get|be up, wake|wakeup|awake|waking");
phrase_set!(SLEEPING_PHRASES = "take|have? a? quick? nap, go to? sleep|bed");
phrase_set!(
    /// Words that make a statement a task: "the rent is due", "we're out of milk".
    TASK_SIGNALS = "needs|need|due|overdue|expires, out of, low on"
);

/// Returns one clause for each task.
pub fn group_clauses(chunks: &[Chunk], clauses: Vec<Clause>) -> Vec<Clause> {
    let mut tasks: Vec<Clause> = Vec::new();
    let mut prefix: Option<Clause> = None;
    let mut clauses = clauses
        .into_iter()
        .filter(|clause| !is_empty(chunks, clause))
        .peekable();
    while let Some(clause) = clauses.next() {
        let next = clauses.peek();
        let joins_next =
            next.is_some_and(|next| belongs_to_next(chunks, tasks.last(), &clause, next));
        let clause = match prefix.take() {
            Some(mut prefix) => {
                prefix.extend_to(chunks, clause.range.end);
                prefix
            }
            None => match tasks.last_mut() {
                Some(previous)
                    if !joins_next
                        && belongs_to_previous(chunks, previous, &clause, next.is_none()) =>
                {
                    previous.extend_to(chunks, clause.range.end);
                    continue;
                }
                _ => clause,
            },
        };
        if joins_next {
            prefix = Some(clause);
        } else {
            tasks.push(clause);
        }
    }
    tasks
}

fn is_empty(chunks: &[Chunk], clause: &Clause) -> bool {
    let has_fields =
        clause.reminder.is_some() || clause.schedule.is_some() || clause.priority.is_some();
    let has_content = chunks[clause.range.clone()].iter().any(|chunk| {
        chunk.is_word() && !is_non_task_word(chunk.start.word())
            || chunk.get_mention().is_some()
            || chunk.is_emoji()
    });
    !has_fields && !has_content
}

/// Whether the clause describes a situation and asks for nothing: "The sink is leaking."
fn is_remark(chunks: &[Chunk], clause: &Clause) -> bool {
    let Some(first_word) = clause.get_first_word(chunks) else {
        return false;
    };
    let word = first_word.start.word();
    let is_statement = SUBJECT_PRONOUNS.contains(word)
        || SUBORDINATORS.contains(word)
        || clause.has_auxiliary && !is_verb(word);
    let is_about_previous = matches!(
        word,
        "it" | "it's" | "they" | "they're" | "he" | "she" | "he's" | "she's" | "because"
    );
    is_statement
        && clause.reminder.is_none()
        && clause.lead_in.is_none()
        && clause.separator != Some(Separator::Line)
        && (clause.schedule.is_none() || is_about_previous && !clause.has_event_noun)
        && (is_about_previous
            || !chunks[clause.range.clone()]
                .iter()
                .any(|chunk| chunk.start.is_at(&TASK_SIGNALS)))
}

fn belongs_to_next(
    chunks: &[Chunk],
    previous: Option<&Clause>,
    clause: &Clause,
    next: &Clause,
) -> bool {
    let ends_in_colon = chunks[next.range.start].start.word() == ":";
    if clause.has_words() {
        let is_reason = !next.starts_sentence()
            && chunks[next.range.clone()]
                .iter()
                .take(2)
                .any(|chunk| chunk.start.word() == "so");
        let is_situation =
            is_remark(chunks, clause) && (previous.is_none() || !next.starts_sentence());
        // "After work, call Jo"
        let is_adverbial = !next.starts_sentence()
            && clause.reminder.is_none()
            && !clause.competes_with(next.schedule)
            && clause.get_first_word(chunks).is_some_and(|word| {
                word.start.is_at(&PREPOSITIONS) || word.start.is_at(&SUBORDINATORS)
            });
        // "Jarvis, set an alarm"
        let is_address = previous.is_none()
            && next.reminder.is_some()
            && next.separator <= Some(Separator::Pause)
            && clause.reminder.is_none()
            && clause.schedule.is_none()
            && clause.lead_in.is_none()
            && (clause.word_count == 1 || !starts_with_verb(chunks, clause));
        return is_adverbial
            || is_address
            || is_situation
            || ends_in_colon
            || is_reason
                && clause.reminder.is_none()
                && !starts_with_verb(chunks, clause)
                && !clause.competes_with(next.schedule);
    }

    match clause.reminder {
        // "Set a reminder. Dentist on Friday."
        Some(reminder) => {
            let lacks_subject = clause.schedule.is_none() || reminder == Reminder::Notification;
            (previous.is_none() || ends_in_colon)
                && lacks_subject
                && !clause.competes_with(next.schedule)
                && (next.reminder.is_none() || clause.schedule.is_none())
        }
        None => {
            previous.is_none()
                || ends_in_colon
                || clause.separator == Some(Separator::Line) && clause.schedule.is_some()
                || previous.is_some_and(|previous| previous.competes_with(clause.schedule))
        }
    }
}

fn belongs_to_previous(
    chunks: &[Chunk],
    previous: &Clause,
    clause: &Clause,
    is_last: bool,
) -> bool {
    if clause.has_words() {
        let explains_alarm = !previous.has_words()
            && (clause.lead_in.is_some() || is_last)
            && clause.reminder.is_none()
            && clause.schedule.is_none()
            && (clause.separator == Some(Separator::Pause)
                || clause.separator.is_none() && clause.lead_in == Some(LeadIn::Statement));
        let is_infinitive = !previous.has_words()
            && chunks[clause.range.clone()]
                .iter()
                .take(2)
                .any(|chunk| matches!(chunk.start.word(), "to" | "for" | "about"));
        let is_list_item = has_list_heading(chunks, previous)
            && clause.separator == Some(Separator::Line)
            && clause.schedule.is_none()
            && !starts_with_verb(chunks, clause);
        let is_restatement = clause
            .get_first_word(chunks)
            .is_some_and(Chunk::is_retraction);
        return explains_alarm
            || is_restatement
            || is_list_item
            || is_infinitive && clause.reminder.is_none()
            || is_remark(chunks, clause);
    }
    let Some(reminder) = clause.reminder else {
        return true;
    };
    let Some(schedule) = clause.schedule else {
        return true;
    };
    if !previous.has_words() {
        return !previous.competes_with(clause.schedule);
    }
    let is_waking = previous.get_first_word(chunks).is_some_and(|word| {
        word.start.is_at(&WAKING_PHRASES)
            || word.start.is_at(&SLEEPING_PHRASES) && previous.schedule.is_none()
    });
    let is_untimed_event = !starts_with_verb(chunks, previous)
        && previous
            .schedule
            .is_none_or(|schedule| !schedule.has_exact_time());
    let completes_previous =
        is_waking || is_untimed_event && !schedule.has_day() && !clause.starts_sentence();
    previous.reminder.is_none()
        && (clause.refers_back || reminder == Reminder::Notification || completes_previous)
}

pub fn starts_with_verb(chunks: &[Chunk], clause: &Clause) -> bool {
    match clause.lead_in {
        Some(LeadIn::Obligation) => true,
        Some(LeadIn::Statement) => false,
        _ => clause
            .get_first_word(chunks)
            .is_some_and(|word| is_verb(word.start.word())),
    }
}

/// True for "Shopping:", under which each line is an item and not a task.
fn has_list_heading(chunks: &[Chunk], clause: &Clause) -> bool {
    let Some(first_word) = clause.first_word else {
        return false;
    };
    chunks[first_word..clause.range.end]
        .iter()
        .take(MAX_HEADING_LENGTH)
        .any(|chunk| chunk.start.word() == ":" && chunk.end.word() == "\n")
}
