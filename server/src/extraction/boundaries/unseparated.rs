//! Finds where a task starts in speech that has no punctuation or conjunction.

use super::imperatives::{is_verb_after_separator, is_verb_after_word};
use super::separated::CONTINUATIONS;
use super::{MAX_LOOKAHEAD, preview_fragment};
use crate::extraction::chunks::{Chunk, ChunkKind};
use crate::extraction::clause::Clause;
use crate::extraction::lead_ins::LeadIn;
use crate::extraction::requests::RequestForm;
use crate::extraction::schedule::{Certainty, Mention};
use crate::extraction::text::phrase_set;
use crate::extraction::vocabulary::{
    DETERMINERS, INTRANSITIVE_VERBS, LINKING_VERBS, PREPOSITIONS, SUBJECT_PRONOUNS, SUBORDINATORS,
    is_function_word,
};
use crate::tasks::Reminder;

/// The most chunks between the first word of an event and its date.
const MAX_EVENT_NAME_LENGTH: usize = 5;

phrase_set!(REPORTING_VERBS = "tell|text|message|let|inform|warn|ask|remind");
phrase_set!(
    /// Verbs whose object can be a clause with a bare verb: "have the kids clean their rooms".
    CAUSATIVE_VERBS = "have|help|let, make sure"
);

/// Whether a new task starts at the chunk directly after `clause`.
pub fn starts_task(chunks: &[Chunk], clause: &Clause) -> bool {
    let chunk = &chunks[clause.range.end];
    let mut earlier_chunks = chunks[clause.range.clone()]
        .iter()
        .rev()
        .take(MAX_LOOKAHEAD);
    let Some(previous) = earlier_chunks.find(|chunk| !matches!(chunk.kind, ChunkKind::Filler))
    else {
        return false;
    };
    let previous_word = previous.end.previous_word();
    let follows_field = is_trailing_field(previous);
    let follows_title = previous.is_word()
        && !previous.is_retraction()
        && !SUBORDINATORS.contains(previous_word)
        && !LINKING_VERBS.contains(previous_word)
        || previous.is_emoji();
    let is_task = clause.has_words() || clause.reminder.is_some() && clause.schedule.is_some();
    if !is_task || !follows_field && !follows_title {
        return false;
    }
    let competes = || clause.competes_with(preview_fragment(chunks, clause.range.end).schedule);
    let is_alarm = clause.reminder == Some(Reminder::Alarm);
    match &chunk.kind {
        ChunkKind::Request(request) => {
            request.form != RequestForm::Noun || follows_field && competes()
        }
        ChunkKind::LeadIn(_) if !clause.has_words() => is_alarm,
        ChunkKind::LeadIn(lead_in) => {
            follows_field || is_independent_lead_in(chunks, clause, *lead_in)
        }
        ChunkKind::Word if !clause.has_words() => {
            (clause.is_wake_request || is_alarm && competes())
                && is_verb_after_separator(chunk, false)
        }
        ChunkKind::Word if chunk.start.is_at(&CONTINUATIONS) => false,
        ChunkKind::Word if follows_field => {
            is_verb_after_separator(chunk, false) || starts_dated_event(chunks, clause)
        }
        ChunkKind::Word => starts_action_after_word(chunks, clause),
        ChunkKind::Schedule(mention) => opens_next_event(chunks, clause, mention),
        _ => false,
    }
}

/// Whether `chunk` is a date or priority that can end a task, unlike the one in "my 3pm call".
fn is_trailing_field(chunk: &Chunk) -> bool {
    let is_field = match &chunk.kind {
        ChunkKind::Schedule(mention) => mention.certainty > Certainty::Attributive,
        ChunkKind::Correction(_) | ChunkKind::Priority(_) | ChunkKind::LeadTime(_) => true,
        _ => false,
    };
    let follows_article = DETERMINERS.contains(chunk.start.previous_word())
        && !matches!(chunk.start.previous_word(), "her" | "this" | "that");
    is_field && !follows_article
}

fn starts_action_after_word(chunks: &[Chunk], clause: &Clause) -> bool {
    let chunk = &chunks[clause.range.end];
    let previous = &chunks[clause.range.end - 1];
    // "pick up" still lacks its object, and "wake up" does not.
    let is_complete = clause.has_noun
        || clause
            .get_first_word(chunks)
            .is_some_and(|word| word.start.is_at(&INTRANSITIVE_VERBS));
    if clause.word_count < 2 || !is_complete {
        return false;
    }
    if matches!(previous.kind, ChunkKind::Filler)
        && !is_function_word(previous.start.previous_word())
    {
        return is_verb_after_separator(chunk, true);
    }
    // The subject of a request is one task unless its second half has a date of its own.
    if !is_verb_after_word(chunk)
        || clause.reminder.is_some()
            && !clause.competes_with(preview_fragment(chunks, clause.range.end).schedule)
    {
        return false;
    }
    let takes_clause = clause
        .get_first_word(chunks)
        .is_some_and(|word| word.start.is_at(&CAUSATIVE_VERBS));
    !takes_clause && !clause.has_auxiliary
}

/// True at "gym" in "dentist Monday at 3 gym Tuesday at 6".
fn starts_dated_event(chunks: &[Chunk], clause: &Clause) -> bool {
    let next = preview_fragment(chunks, clause.range.end);
    let first_mention = chunks[next.range]
        .iter()
        .take(MAX_EVENT_NAME_LENGTH)
        .find_map(Chunk::get_mention);
    let is_stated = first_mention.filter(|mention| mention.certainty == Certainty::Stated);
    !is_function_word(chunks[clause.range.end].start.word())
        && clause.competes_with(is_stated.map(|mention| mention.schedule))
}

/// True at "Tuesday" in "Monday dentist Tuesday gym".
fn opens_next_event(chunks: &[Chunk], clause: &Clause, mention: &Mention) -> bool {
    let is_before_word = chunks
        .get(clause.range.end + 1)
        .is_some_and(|next| next.is_word() && !is_function_word(next.start.word()));
    clause.opens_with_day()
        && is_before_word
        && mention.certainty == Certainty::Stated
        && mention.schedule.has_day()
}

/// False in "tell Jo I need to leave" and "buy the things I need".
fn is_independent_lead_in(chunks: &[Chunk], clause: &Clause, lead_in: LeadIn) -> bool {
    let chunk = &chunks[clause.range.end];
    let (word, previous_word) = (chunk.start.word(), chunk.start.previous_word());
    let is_reported = clause.word_count <= 3
        && clause
            .get_first_word(chunks)
            .is_some_and(|word| word.start.is_at(&REPORTING_VERBS));
    let has_subject = SUBJECT_PRONOUNS.contains(word)
        || matches!(word, "don't" | "remember" | "gotta" | "make" | "need");
    let object_index = clause.range.end + if lead_in == LeadIn::Obligation { 2 } else { 1 };
    let has_object = chunks
        .get(object_index)
        .is_some_and(|object| matches!(object.kind, ChunkKind::Word | ChunkKind::Filler));
    let is_relative = !has_object
        && !chunk.end.is_at(&INTRANSITIVE_VERBS)
        && chunks
            .get(object_index - 1)
            .is_none_or(|verb| !matches!(verb.kind, ChunkKind::Request(_)));
    let is_object = SUBJECT_PRONOUNS.contains(previous_word) && previous_word != "it"
        || PREPOSITIONS.contains(previous_word) && !matches!(previous_word, "in" | "on" | "over");
    has_subject && !is_reported && !is_relative && !is_object
}

/// A date or priority between two tasks goes to the second if the first already has one.
pub fn find_task_start(chunks: &[Chunk], clause: &Clause, has_inherited_day: bool) -> usize {
    let filler_count = chunks[clause.range.clone()]
        .iter()
        .rev()
        .take_while(|chunk| matches!(chunk.kind, ChunkKind::Filler))
        .count();
    let last_index = clause.range.end - filler_count - 1;
    let earlier = Clause::from_range(chunks, clause.range.start..last_index);
    let follows_hesitation = earlier.has_words()
        && matches!(chunks[last_index - 1].kind, ChunkKind::Filler)
        && filler_count == 0;
    // "tomorrow I need to pack and mop the floor on Sunday I need to rest"
    let replaces_inherited_day = has_inherited_day
        && earlier.has_words()
        && matches!(chunks[clause.range.end].kind, ChunkKind::LeadIn(_));
    let belongs_to_next = match &chunks[last_index].kind {
        ChunkKind::Schedule(mention) => {
            let competes = earlier.competes_with(Some(mention.schedule));
            let opens_task = if mention.schedule.has_day() {
                competes || follows_hesitation || replaces_inherited_day
            } else {
                // "at 5 call Jo at 6 call Sam"
                competes && earlier.reminder.is_none() && !earlier.has_trailing_schedule()
            };
            mention.certainty == Certainty::Stated && opens_task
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
