//! Decides whether a comma or a conjunction separates two tasks or two parts of one.

use super::imperatives::is_verb_after_separator;
use super::{MAX_LOOKAHEAD, preview_fragment};
use crate::extraction::chunks::{Chunk, ChunkKind};
use crate::extraction::clause::Clause;
use crate::extraction::lead_ins::LeadIn;
use crate::extraction::text::phrase_set;
use crate::extraction::vocabulary::{
    DETERMINERS, EVENT_NOUNS, INTRANSITIVE_VERBS, LIST_VERBS, PEOPLE, PREPOSITIONS,
    SUBJECT_PRONOUNS, SUBORDINATORS, is_at_name,
};
use crate::tasks::Reminder;

phrase_set!(
    /// Second verbs that finish the first one's task: "call Jo and tell her the news".
    pub CONTINUATIONS = "let him|her|them know, say,
    tell|ask|wish|thank|remind|invite him|her|them"
);
phrase_set!(
    CONTACT_VERBS = "call|phone|ring|email|contact|text|message|visit|see|meet|speak|talk|go"
);
phrase_set!(
    CONTACT_PURPOSES = "ask|see|check if|whether|what|when|how|where|why, find out, ask about|for,
    make|schedule|book|get|set|cancel|confirm|change|reschedule up? an|a|the|my?
        appointment|reservation|booking"
);
phrase_set!(
    ERRANDS = "go|run|head|drive|pop|nip|walk over|down|out? to|into|by, stop|swing|drop by|at,
    go shopping"
);
phrase_set!(
    /// Actions that only lead up to the next verb: "log in and pay the bill".
    FIRST_STEPS = "go|get online|outside|upstairs|downstairs, log|sign in|on, sit down,
    get up, go out"
);

/// Whether a new task starts at the chunk at `start`, which follows `clause` and a separator.
pub fn starts_task(chunks: &[Chunk], clause: &Clause, start: usize, is_conjunction: bool) -> bool {
    let next = preview_fragment(chunks, start);
    if !clause.has_words() {
        return ends_bare_request(chunks, clause, &next, is_conjunction);
    }
    if next.reminder.is_some() || next.lead_in.is_some() {
        return !ends_mid_phrase(chunks, clause) && !is_joint_subject(chunks, clause);
    }
    let has_second_priority = next.priority.is_some() && clause.priority.is_some();
    let Some(first_word) = next.get_first_word(chunks) else {
        // "..., and tomorrow, call Jo" opens a task, while "..., tomorrow, ..." ends one.
        let opens_task = is_conjunction
            && (next.schedule.is_some()
                || next.priority.is_some() && is_before_pause(chunks, &next));
        return opens_task || clause.competes_with(next.schedule) || has_second_priority;
    };
    if first_word.is_retraction() || ends_mid_phrase(chunks, clause) {
        return false;
    }
    if is_verb_after_separator(first_word, lists_things(chunks, clause)) {
        return clause.competes_with(next.schedule) || !continues_task(chunks, clause, &next);
    }
    let word = first_word.start.word();
    let is_dependent = SUBORDINATORS.contains(word)
        || PREPOSITIONS.contains(word)
        || SUBJECT_PRONOUNS.contains(word) && !(is_conjunction && next.schedule.is_some());
    let has_need = chunks[next.range.clone()]
        .iter()
        .any(|chunk| chunk.start.word() == "needs");
    let has_own_priority = has_second_priority
        || next.priority.is_some() && (clause.schedule.is_some() || next.has_auxiliary);
    !is_dependent
        && (is_dated_item(chunks, clause, &next, is_conjunction)
            || has_own_priority
            || is_conjunction && has_need)
}

/// A request with its time is a task even with no subject, but "remind me at 5, call Jo" goes on.
fn ends_bare_request(
    chunks: &[Chunk],
    clause: &Clause,
    next: &Clause,
    is_conjunction: bool,
) -> bool {
    let is_afterthought =
        clause.separator.is_some() && chunks[clause.range.end].start.word() == "and";
    let is_complete = clause.schedule.is_some() && (clause.reminder.is_some() || is_afterthought)
        || clause.refers_back && clause.range.start > 0;
    let has_connective = chunks
        .get(next.range.start)
        .is_some_and(|chunk| matches!(chunk.kind, ChunkKind::Connective));
    if !is_complete || has_connective {
        return false;
    }
    let is_action = next.lead_in.is_some()
        || next
            .get_first_word(chunks)
            .is_some_and(|word| is_verb_after_separator(word, false) && word.end.word() != "it");
    next.reminder.is_some()
        || next.has_words() && clause.competes_with(next.schedule)
        || is_action && (is_conjunction || clause.reminder == Some(Reminder::Alarm))
}

/// True for "I need to, uh," and for "buy milk, no,", where the speaker is not done.
fn ends_mid_phrase(chunks: &[Chunk], clause: &Clause) -> bool {
    let last = &chunks[clause.range.end - 1];
    last.is_retraction()
        || last.is_word() && matches!(last.start.word(), "to" | "the" | "a" | "my" | "because")
}

/// True for the "Al" of "Al and I have to leave".
fn is_joint_subject(chunks: &[Chunk], clause: &Clause) -> bool {
    let (last, separator) = (&chunks[clause.range.end - 1], &chunks[clause.range.end]);
    let is_person = PEOPLE.contains(last.start.word())
        || is_at_name(last.start)
        || last.start.previous_word() == "my";
    is_person
        && last.is_word()
        && clause.word_count <= 2
        && !clause.starts_with_verb(chunks)
        && separator.start.word() == "and"
        && separator.end.word() == "i"
}

fn is_before_pause(chunks: &[Chunk], fragment: &Clause) -> bool {
    chunks
        .get(fragment.range.end)
        .is_some_and(|chunk| matches!(chunk.start.word(), "," | ":"))
}

/// True for the second half of "lunch on Thursday and dentist on Friday".
fn is_dated_item(chunks: &[Chunk], clause: &Clause, next: &Clause, is_conjunction: bool) -> bool {
    let Some(first_word) = next.first_word.filter(|_| next.schedule.is_some()) else {
        return false;
    };
    let competes = clause.competes_with(next.schedule);
    let mut head_words = chunks[first_word..next.range.end]
        .iter()
        .take_while(|chunk| chunk.is_word() && !PREPOSITIONS.contains(chunk.start.word()));
    let is_event = head_words.any(|chunk| EVENT_NOUNS.contains(chunk.end.previous_word()));
    let is_statement =
        next.has_auxiliary && (DETERMINERS.contains(chunks[first_word].start.word()) || is_event);
    if ends_in_schedule(chunks, clause) || next.opening_schedule.is_some() {
        return is_conjunction || competes || is_event || is_statement;
    }
    // With no date between them, "and" more likely joins two nouns: "lunch with Tom and Ann at 1".
    let is_after_action = clause.reminder.is_none() && clause.starts_with_verb(chunks);
    let is_timed = next
        .schedule
        .is_some_and(|schedule| schedule.has_exact_time());
    let is_unrelated_event =
        is_event && !clause.has_event_noun && (is_timed || lists_things(chunks, clause));
    (is_event || is_statement) && competes
        || is_after_action && (is_statement || is_unrelated_event)
}

fn ends_in_schedule(chunks: &[Chunk], clause: &Clause) -> bool {
    let mut last_chunks = chunks[clause.range.clone()]
        .iter()
        .rev()
        .take(MAX_LOOKAHEAD)
        .take_while(|chunk| !chunk.is_word());
    last_chunks.any(|chunk| chunk.get_mention().is_some())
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
    let is_open = !clause.has_trailing_schedule();
    // "wash, dry and fold the towels"
    let shares_object = !clause.has_noun && is_open && !first_verb.start.is_at(&INTRANSITIVE_VERBS);
    // "print the form and sign it"
    let has_pronoun_object = matches!(verb.end.word(), "it" | "them")
        && (next.schedule.is_none() && next.word_count <= 3 || clause.reminder.is_some());
    // "go to the shop and get milk", "call the vet and make an appointment"
    let is_purpose = is_open
        && (first_verb.start.is_at(&FIRST_STEPS) && clause.word_count == 2
            || first_verb.start.is_at(&ERRANDS) && verb.start.is_at(&LIST_VERBS)
            || first_verb.start.is_at(&CONTACT_VERBS) && verb.start.is_at(&CONTACT_PURPOSES));
    // "remind me to shower and shave at 6"
    let is_bare_second_verb = clause.reminder.is_some() && is_open && next.word_count == 1;
    shares_object
        || is_bare_second_verb
        || verb.start.is_at(&CONTINUATIONS)
        || verb.start.previous_word() == "and" && (has_pronoun_object || is_purpose)
}
