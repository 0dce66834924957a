//! Splits chunks into clauses wherever a new task may start.

use super::chunks::{Chunk, ChunkKind, Separator};
use super::clause::Clause;
use super::fillers::LeadIn;
use super::imperatives::{is_verb_after_separator, is_verb_after_word};
use super::requests::RequestForm;
use super::schedule::Certainty;
use super::text::phrase_set;
use super::vocabulary::{
    DETERMINERS, INTRANSITIVE_VERBS, LINKING_VERBS, LIST_VERBS, PARTICLES, PREPOSITIONS,
    SUBJECT_PRONOUNS, SUBORDINATORS, is_function_word, is_verb,
};
use crate::tasks::Reminder;

/// The most chunks that a rule looks ahead, which keeps splitting linear.
const MAX_LOOKAHEAD: usize = 16;

phrase_set!(
    /// Second verbs that finish the first one's task: "call Jo and ask about the keys".
    CONTINUATIONS = "ask|see|check|find out? if|whether|about|what|when|how|where|why, ask for, say, make sure, let him|her|them know"
);
phrase_set!(
    ERRANDS = "go|run|head|drive|pop|nip|walk over|down|out? to|into|by, stop|swing|drop by|at, go shopping"
);
phrase_set!(REPORTING_VERBS = "tell|text|message|email|let|inform|warn|ask");

pub fn split_into_clauses(chunks: &[Chunk]) -> Vec<Clause> {
    let mut clauses = Vec::new();
    let mut clause = Clause::new(0, None);
    while let Some(chunk) = chunks.get(clause.range.end) {
        let index = clause.range.end;
        if chunk.get_separator().is_some() {
            let run_length = chunks[index..]
                .iter()
                .take_while(|chunk| {
                    matches!(chunk.kind, ChunkKind::Separator(_) | ChunkKind::Filler)
                })
                .count();
            let next_start = index + run_length;
            let separator = chunks[index..next_start]
                .iter()
                .filter_map(Chunk::get_separator)
                .max();
            if separator >= Some(Separator::Sentence)
                || starts_task_after_separator(chunks, &clause, next_start, separator)
            {
                clauses.push(std::mem::replace(
                    &mut clause,
                    Clause::new(index, separator),
                ));
            }
            clause.extend_to(chunks, next_start);
        } else {
            if starts_task_without_separator(chunks, &clause) {
                let start = find_unmarked_start(chunks, &clause);
                clauses.push(Clause {
                    separator: clause.separator,
                    ..Clause::from_range(chunks, clause.range.start..start)
                });
                clause = Clause::from_range(chunks, start..index);
            }
            clause.push(chunk);
        }
    }
    clauses.push(clause);
    clauses
}

/// Summarizes the chunks from `start` to the next separator.
fn preview_fragment(chunks: &[Chunk], start: usize) -> Clause {
    let length = chunks[start..]
        .iter()
        .take(MAX_LOOKAHEAD)
        .take_while(|chunk| chunk.get_separator().is_none())
        .count();
    Clause::from_range(chunks, start..start + length)
}

fn starts_task_after_separator(
    chunks: &[Chunk],
    clause: &Clause,
    start: usize,
    separator: Option<Separator>,
) -> bool {
    let is_conjunction = separator == Some(Separator::Conjunction);
    let next = preview_fragment(chunks, start);
    if !clause.has_words() {
        // Only a request with its time is a task so far, and "remind me at 5, call Jo" goes on.
        let is_complete = clause.reminder.is_some() && clause.schedule.is_some();
        let continues = chunks
            .get(start)
            .is_some_and(|chunk| matches!(chunk.kind, ChunkKind::Connective));
        let is_alarm = clause.reminder == Some(Reminder::Alarm);
        let is_task = next.reminder.is_some()
            || next.lead_in.is_some()
            || is_verb_fragment(chunks, &next, false);
        return is_complete
            && !continues
            && (next.has_words() && clause.competes_with(next.schedule)
                || is_task && (is_conjunction || is_alarm || next.reminder.is_some()));
    }
    if next.reminder.is_some() || next.lead_in.is_some() {
        return true;
    }
    let Some(first_word) = next.get_first_word(chunks) else {
        // "..., and tomorrow, call Jo" opens a task, while "..., tomorrow, ..." ends one.
        return next.schedule.is_some() && (is_conjunction || clause.competes_with(next.schedule))
            || next.priority.is_some() && clause.priority.is_some();
    };
    if is_verb_fragment(chunks, &next, lists_things(chunks, clause)) {
        return clause.competes_with(next.schedule) || !continues_task(chunks, clause, &next);
    }
    let word = first_word.start.word();
    let is_dependent = SUBORDINATORS.contains(word)
        || PREPOSITIONS.contains(word)
        || SUBJECT_PRONOUNS.contains(word) && !(is_conjunction && next.schedule.is_some());
    let is_statement = next.has_auxiliary
        || next.has_event_noun
            && (!clause.has_event_noun || clause.schedule.is_some())
            && next.word_count <= 4
            && lists_things(chunks, clause);
    let is_dated_item = next.schedule.is_some()
        && (clause.has_trailing_schedule() || next.opening_schedule.is_some() || is_statement);
    !is_dependent
        && (is_dated_item
            || next.priority.is_some() && clause.priority.is_some()
            || is_conjunction && has_need(chunks, &next))
}

fn is_verb_fragment(chunks: &[Chunk], fragment: &Clause, is_in_list: bool) -> bool {
    fragment
        .get_first_word(chunks)
        .is_some_and(|word| is_verb_after_separator(word, is_in_list))
}

/// True for "the car needs washing".
fn has_need(chunks: &[Chunk], fragment: &Clause) -> bool {
    chunks[fragment.range.clone()]
        .iter()
        .any(|chunk| chunk.start.word() == "needs")
}

fn lists_things(chunks: &[Chunk], clause: &Clause) -> bool {
    let takes_list = clause
        .get_first_word(chunks)
        .is_some_and(|word| word.start.is_at(&LIST_VERBS));
    (takes_list || clause.lead_in == Some(LeadIn::Need)) && !clause.has_trailing_schedule()
}

/// Whether the verb that opens `next` belongs to the task of `clause`.
fn continues_task(chunks: &[Chunk], clause: &Clause, next: &Clause) -> bool {
    let (Some(first_verb), Some(verb)) =
        (clause.get_first_word(chunks), next.get_first_word(chunks))
    else {
        return false;
    };
    let follows_and = verb.start.previous_word() == "and";
    let first_word = first_verb.start.word();
    let is_bare_verb = is_verb(first_word)
        && (clause.word_count == 1
            || clause.word_count == 2 && PARTICLES.contains(first_verb.end.word()));
    let shares_object =
        is_bare_verb && !INTRANSITIVE_VERBS.contains(first_word) && !clause.has_trailing_schedule();
    let has_pronoun_object = matches!(verb.end.word(), "it" | "them" | "him")
        || verb.end.word() == "her"
            && matches!(
                verb.start.word(),
                "tell" | "ask" | "wish" | "thank" | "remind" | "invite" | "give"
            );
    let is_errand_purpose = first_verb.start.is_at(&ERRANDS)
        && verb.start.is_at(&LIST_VERBS)
        && !clause.has_trailing_schedule();
    shares_object
        || verb.start.is_at(&CONTINUATIONS)
        || follows_and && (has_pronoun_object || is_errand_purpose)
}

fn starts_task_without_separator(chunks: &[Chunk], clause: &Clause) -> bool {
    let index = clause.range.end;
    let chunk = &chunks[index];
    let Some(previous) = chunks[clause.range.clone()]
        .iter()
        .rev()
        .take(MAX_LOOKAHEAD)
        .find(|chunk| !matches!(chunk.kind, ChunkKind::Filler))
    else {
        return false;
    };
    let previous_word = previous.end.previous_word();
    let follows_field = matches!(
        previous.kind,
        ChunkKind::Schedule(_) | ChunkKind::Correction(_) | ChunkKind::Priority(_)
    );
    let follows_title = previous.is_word()
        && !SUBORDINATORS.contains(previous_word)
        && !LINKING_VERBS.contains(previous_word)
        || matches!(previous.kind, ChunkKind::Symbol) && clause.has_words();
    let is_timed_request = clause.reminder.is_some() && clause.schedule.is_some();
    if !follows_field && !follows_title || !clause.has_words() && !is_timed_request {
        return false;
    }
    let competes = || clause.competes_with(preview_fragment(chunks, index).schedule);
    match &chunk.kind {
        ChunkKind::Request(request) => {
            request.form != RequestForm::Noun || follows_field && competes()
        }
        ChunkKind::LeadIn(_) if !clause.has_words() => clause.reminder == Some(Reminder::Alarm),
        ChunkKind::LeadIn(lead_in) => {
            follows_field || is_independent_lead_in(chunks, clause, *lead_in)
        }
        ChunkKind::Word if !clause.has_words() => {
            (clause.is_wake_request || clause.reminder == Some(Reminder::Alarm) && competes())
                && is_verb_after_separator(chunk, false)
        }
        ChunkKind::Word if follows_field => {
            let is_trailing_field = previous
                .get_mention()
                .is_none_or(|mention| mention.certainty > Certainty::Attributive)
                && !DETERMINERS.contains(previous.start.previous_word());
            is_trailing_field
                && (is_verb_after_separator(chunk, false)
                    || !is_function_word(chunk.start.word()) && starts_dated_event(chunks, clause))
        }
        ChunkKind::Word => {
            let follows_hesitation = matches!(chunks[index - 1].kind, ChunkKind::Filler)
                && !is_function_word(previous_word);
            clause.word_count >= 2
                && !clause.has_auxiliary
                && (is_verb_after_word(chunk)
                    || follows_hesitation && is_verb_after_separator(chunk, true))
        }
        _ => false,
    }
}

/// True at "gym" in "dentist Monday at 3 gym Tuesday at 6".
fn starts_dated_event(chunks: &[Chunk], clause: &Clause) -> bool {
    let next = preview_fragment(chunks, clause.range.end);
    let first_mention = chunks[next.range]
        .iter()
        .take(5)
        .find_map(Chunk::get_mention);
    clause.competes_with(first_mention.map(|mention| mention.schedule))
}

/// False in "tell Jo I need to leave" and "buy the things I need".
fn is_independent_lead_in(chunks: &[Chunk], clause: &Clause, lead_in: LeadIn) -> bool {
    let chunk = &chunks[clause.range.end];
    let is_reported = clause.word_count <= 3
        && clause
            .get_first_word(chunks)
            .is_some_and(|word| word.start.is_at(&REPORTING_VERBS) && word.start.word() != "email");
    let has_subject = SUBJECT_PRONOUNS.contains(chunk.start.word())
        || matches!(
            chunk.start.word(),
            "don't" | "remember" | "gotta" | "make" | "need"
        );
    let is_relative = lead_in != LeadIn::Obligation
        && (chunk.end.is_at_break() || PREPOSITIONS.contains(chunk.end.word()));
    let has_own_subject = SUBJECT_PRONOUNS.contains(chunk.start.previous_word())
        || PREPOSITIONS.contains(chunk.start.previous_word())
            && !matches!(chunk.start.previous_word(), "in" | "on" | "over");
    has_subject && !is_reported && !is_relative && !has_own_subject
}

/// A date or priority between two unseparated tasks goes to the second if the first has its own.
fn find_unmarked_start(chunks: &[Chunk], clause: &Clause) -> usize {
    let last_index = clause.range.end - 1;
    let earlier = Clause::from_range(chunks, clause.range.start..last_index);
    let belongs_to_next = match &chunks[last_index].kind {
        ChunkKind::Schedule(mention) => {
            mention.schedule.has_day()
                && mention.certainty == Certainty::Stated
                && earlier.competes_with(Some(mention.schedule))
        }
        ChunkKind::Priority(_) => earlier.priority.is_some(),
        _ => false,
    };
    if belongs_to_next {
        last_index
    } else {
        clause.range.end
    }
}
