//! Word classes that several rules share. A list with one user stays beside its rule.

mod compounds;
mod grammar;
mod verbs;

pub use compounds::{NAMES, skip_compound};
pub use grammar::*;
pub use verbs::*;

use super::text::Cursor;

pub fn is_verb(word: &str) -> bool {
    ACTION_VERBS.contains(word) || NOUN_LIKE_VERBS.contains(word)
}

pub fn is_function_word(word: &str) -> bool {
    [
        &DETERMINERS,
        &PREPOSITIONS,
        &SUBJECT_PRONOUNS,
        &OBJECT_PRONOUNS,
        &AUXILIARIES,
        &SUBORDINATORS,
        &DISCOURSE_WORDS,
    ]
    .iter()
    .any(|words| words.contains(word))
}

pub fn is_common_english_word(word: &str) -> bool {
    is_function_word(word)
        || is_verb(word)
        || TIME_WORDS.contains(word)
        || EVENT_NOUNS.contains(word)
}

pub fn can_open_sentence(word: &str) -> bool {
    is_function_word(word) || ACTION_VERBS.contains(word) || TIME_WORDS.contains(word)
}

/// Whether `cursor` is at a capitalized word that the vocabulary does not explain.
pub fn is_at_name(cursor: Cursor) -> bool {
    cursor.is_capitalized() && !can_open_sentence(cursor.word())
}

/// True at "meeting" and "staff meeting".
pub fn is_at_event_name(cursor: Cursor) -> bool {
    cursor.is_at(&EVENT_NOUNS) || cursor.step_forward().is_at(&EVENT_NOUNS)
}

/// Whether the words before `cursor` stand alone, as "at 5" does in "at 5 to call Jo", or modify a
/// noun, as in "at 5 Elm Street".
pub fn is_at_phrase_end(cursor: Cursor) -> bool {
    if cursor.is_at_break() {
        return !matches!(cursor.word(), "%" | "°" | "$" | "€" | "£");
    }
    let word = cursor.word();
    word != "of"
        && (can_open_sentence(word)
            || is_at_object(cursor.step_forward()) && NOUN_LIKE_VERBS.contains(word))
}

/// Whether the word at `cursor` marks the word before it as a verb: "water the", "ring Leo".
pub fn is_at_object(cursor: Cursor) -> bool {
    let word = cursor.word();
    DETERMINERS.contains(word)
        || OBJECT_PRONOUNS.contains(word)
        || PEOPLE.contains(word)
        || PARTICLES.contains(word)
        || is_at_name(cursor)
}
