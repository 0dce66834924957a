//! Joins clauses that are no task on their own to the task that they are about.

use super::chunks::{Chunk, Separator};
use super::clause::Clause;
use super::fillers::is_non_task_word;
use super::lead_ins::LeadIn;
use super::text::phrase_set;
use super::vocabulary::{PREPOSITIONS, SUBJECT_PRONOUNS, SUBORDINATORS, is_verb};
use crate::tasks::Reminder;

/// The most chunks in a heading such as "Things for the trip:".
const MAX_HEADING_LENGTH: usize = 8;
/// The most words in a clause such as "later this week".
const MAX_VAGUE_TIME_LENGTH: usize = 3;

phrase_set!(pub WAKING_PHRASES = "wake|get|be up, wake|wakeup|awake|waking");
phrase_set!(BACK_REFERENCES = "it|it's|they|they're|he|he's|she|she's|because");
phrase_set!(
    COMMAND_WORDS = "add|set|save|note|schedule|create|put|it|this|that|an|event|entry|in|down"
);
phrase_set!(
    /// Times that are too vague to set a date.
    VAGUE_TIMES = "this|next week|month|year|spring|summer|autumn|fall|winter, soon|later|someday, some|one day"
);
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
    !has_fields && (!has_content || is_closing_command(chunks, clause))
}

/// True for the end of "Dentist on Friday. Please add this event."
fn is_closing_command(chunks: &[Chunk], clause: &Clause) -> bool {
    let mut words = chunks[clause.range.clone()]
        .iter()
        .filter(|chunk| chunk.is_word());
    clause.range.start > 0
        && clause.separator != Some(Separator::Line)
        && clause.has_words()
        && words.all(|word| COMMAND_WORDS.contains(word.start.word()))
}

fn belongs_to_next(
    chunks: &[Chunk],
    previous: Option<&Clause>,
    clause: &Clause,
    next: &Clause,
) -> bool {
    let is_first = previous.is_none();
    let ends_in_colon = chunks[next.range.start].start.word() == ":";
    if clause.has_words() {
        return ends_in_colon
            || is_remark(chunks, clause) && (is_first || !next.starts_sentence())
            || is_context_for(chunks, clause, next)
            || is_first && is_salutation(chunks, clause, next);
    }
    if clause.reminder.is_some() {
        return (is_first || ends_in_colon) && awaits_subject(clause, next);
    }
    let is_date_heading = clause.separator == Some(Separator::Line) && clause.schedule.is_some();
    ends_in_colon
        || is_date_heading
        || previous.is_none_or(|previous| previous.competes_with(clause.schedule))
}

fn belongs_to_previous(
    chunks: &[Chunk],
    previous: &Clause,
    clause: &Clause,
    is_last: bool,
) -> bool {
    let Some(first_word) = clause.get_first_word(chunks) else {
        return completes_task(chunks, previous, clause);
    };
    first_word.is_retraction()
        || is_remark(chunks, clause)
        || is_list_item(chunks, previous, clause)
        || !previous.has_words() && is_subject_of_request(chunks, clause, is_last)
}

/// Whether the clause describes a situation and asks for nothing: "The sink is leaking."
fn is_remark(chunks: &[Chunk], clause: &Clause) -> bool {
    let Some(first_word) = clause.get_first_word(chunks) else {
        return false;
    };
    if clause.reminder.is_some()
        || clause.lead_in.is_some()
        || clause.separator == Some(Separator::Line)
    {
        return false;
    }
    let word = first_word.start.word();
    if BACK_REFERENCES.contains(word) {
        return clause.schedule.is_none() || !clause.has_event_noun;
    }
    let is_statement = SUBJECT_PRONOUNS.contains(word)
        || SUBORDINATORS.contains(word)
        || clause.has_auxiliary && !is_verb(word);
    let has_task_signal = || {
        chunks[clause.range.clone()]
            .iter()
            .any(|chunk| chunk.start.is_at(&TASK_SIGNALS))
    };
    is_statement && clause.schedule.is_none() && !has_task_signal()
}

/// True for the first half of "after work, call Jo" and "Jo is coming at 4, so tidy up".
fn is_context_for(chunks: &[Chunk], clause: &Clause, next: &Clause) -> bool {
    if next.starts_sentence() || clause.reminder.is_some() || clause.competes_with(next.schedule) {
        return false;
    }
    let is_adverbial = clause
        .get_first_word(chunks)
        .is_some_and(|word| word.start.is_at(&PREPOSITIONS) || word.start.is_at(&SUBORDINATORS));
    let is_vague_time = clause.word_count <= MAX_VAGUE_TIME_LENGTH
        && clause
            .get_first_word(chunks)
            .is_some_and(|word| word.start.is_at(&VAGUE_TIMES));
    // A dated event is a task of its own before "so I need to".
    let are_both_tasks = clause.schedule.is_some() && next.lead_in.is_some() && next.has_words();
    let is_reason = opens_with(chunks, next, &["so"]) && !clause.starts_with_verb(chunks);
    is_adverbial || is_vague_time || is_reason && !are_both_tasks
}

/// True for the unknown words before a request: "Robot, set an alarm".
fn is_salutation(chunks: &[Chunk], clause: &Clause, next: &Clause) -> bool {
    let has_fields =
        clause.reminder.is_some() || clause.schedule.is_some() || clause.lead_in.is_some();
    let is_action = clause.word_count > 1 && clause.starts_with_verb(chunks);
    next.reminder.is_some() && next.separator <= Some(Separator::Pause) && !has_fields && !is_action
}

/// True for the request in "Set a reminder. Dentist on Friday."
fn awaits_subject(request: &Clause, next: &Clause) -> bool {
    request.schedule.is_none()
        || request.reminder == Some(Reminder::Notification)
            && next.reminder.is_none()
            && !request.competes_with(next.schedule)
}

/// True for the end of "alarm at 6, I have a flight" and "Remind me at 6. To call Jo."
fn is_subject_of_request(chunks: &[Chunk], clause: &Clause, is_last: bool) -> bool {
    let is_explanation = match clause.separator {
        Some(Separator::Pause) => clause.lead_in.is_some() || is_last,
        None => clause.lead_in == Some(LeadIn::Statement),
        Some(_) => false,
    };
    clause.reminder.is_none()
        && (is_explanation && clause.schedule.is_none()
            || opens_with(chunks, clause, &["to", "for", "about"]))
}

/// Whether `fields`, a clause with no words, describes `task` and is not an alarm of its own.
fn completes_task(chunks: &[Chunk], task: &Clause, fields: &Clause) -> bool {
    let (Some(reminder), Some(schedule)) = (fields.reminder, fields.schedule) else {
        return true;
    };
    let Some(first_word) = task.get_first_word(chunks) else {
        return !task.competes_with(fields.schedule);
    };
    let is_about_sleep = first_word.start.is_at(&WAKING_PHRASES)
        || first_word.start.is_at(&SLEEPING_PHRASES) && task.schedule.is_none();
    // "I have an exam tomorrow, set an alarm for 6"
    let is_untimed_event = !task.starts_with_verb(chunks)
        && task
            .schedule
            .is_none_or(|schedule| !schedule.has_exact_time());
    let gives_time = is_untimed_event && !schedule.has_day() && !fields.starts_sentence();
    task.reminder.is_none()
        && (fields.refers_back
            || reminder == Reminder::Notification
            || is_about_sleep
            || gives_time)
}

/// True for an undated thing on a line under a heading such as "Shopping:".
fn is_list_item(chunks: &[Chunk], list: &Clause, clause: &Clause) -> bool {
    let Some(first_word) = list.first_word else {
        return false;
    };
    let has_heading = chunks[first_word..list.range.end]
        .iter()
        .take(MAX_HEADING_LENGTH)
        .any(|chunk| chunk.start.word() == ":" && chunk.end.word() == "\n");
    has_heading
        && clause.separator == Some(Separator::Line)
        && clause.schedule.is_none()
        && !clause.starts_with_verb(chunks)
}

/// Whether one of `words` is the clause's separator or directly follows it.
fn opens_with(chunks: &[Chunk], clause: &Clause, words: &[&str]) -> bool {
    chunks[clause.range.clone()]
        .iter()
        .take(2)
        .any(|chunk| words.contains(&chunk.start.word()))
}
