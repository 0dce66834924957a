//! Parses priority phrases with the words that frame them: "that's really urgent".

use super::schedule::corrections::skip_correction_markers;
use super::text::{Cursor, phrase_set};
use super::vocabulary::{is_at_phrase_end, is_verb};
use crate::tasks::Priority;

phrase_set!(
    OPENERS = "that's|it's|its|that|this|it|which|they're|these one|one's? is|are?,
    that|this one's, is|are, there's, there is, mark|flag|make|set|put it|that|this? down? as|to?,
    with|as|at"
);
phrase_set!(
    INTENSIFIERS = "a|an|really|very|super|quite|pretty|extremely|so|kinda|fairly|definitely|also,
    just|only|most|the, kind|sort of, a bit"
);
phrase_set!(
    HIGH = "urgent|urgently|asap|important|importantly, as soon as possible, as soon as i|you can,
    high|highest|top priority|importance, priority :? is? high|one|1"
);
phrase_set!(
    MEDIUM = "medium|normal|moderate|mid|med priority|importance, priority :? is? medium|normal"
);
phrase_set!(
    LOW = "low|lowest|lower priority|importance, priority :? is? low, unimportant|non-urgent,
    no real|big|great? rush|hurry, not in a|any rush|hurry,
    not|isn't|nothing really|very|that|so|super|too? a? urgent|important|priority,
    not a? high|top priority"
);
phrase_set!(CLOSERS = "though|tho|too, on|with|for that|this|it one?, at all");

pub fn parse_priority(cursor: &mut Cursor) -> Option<Priority> {
    let has_opener = cursor.skip_phrase(&OPENERS);
    let has_intensifier = cursor.skip_phrase(&INTENSIFIERS);
    cursor.skip_phrase(&INTENSIFIERS);
    let follows_article = matches!(cursor.previous_word(), "a" | "an" | "the");
    let levels = [
        (&LOW, Priority::Low),
        (&HIGH, Priority::High),
        (&MEDIUM, Priority::Medium),
    ];
    let (_, priority) = levels
        .into_iter()
        .find(|(phrases, _)| cursor.skip_phrase(phrases))?;
    let mut after_closer = *cursor;
    if after_closer.skip_phrase(&CLOSERS) && is_at_phrase_end(after_closer) {
        *cursor = after_closer;
    }
    // In "send an urgent email", only the adjective is the priority.
    let modifies_noun = !is_at_phrase_end(*cursor) || follows_article && is_verb(cursor.word());
    if (has_opener || has_intensifier) && modifies_noun {
        return None;
    }
    cursor.try_parse(skip_clause_opener);
    Some(priority)
}

/// Skips the "that I" of "it's important that I vote".
fn skip_clause_opener(cursor: &mut Cursor) -> Option<()> {
    cursor.expect_word(&["that"])?;
    cursor.expect_word(&["i", "we"])?;
    is_verb(cursor.word()).then_some(())
}

/// Parses the end of "high priority, no, low priority".
pub fn parse_priority_correction(cursor: &mut Cursor) -> Option<Priority> {
    skip_correction_markers(cursor, |_| None)?;
    parse_priority(cursor)
}
