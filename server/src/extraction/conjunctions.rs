//! Parses the words that can join two tasks: "and", "after that", "second".

use super::text::{Cursor, phrase_set};
use super::vocabulary::{ACTION_VERBS, DETERMINERS, is_at_object, is_at_phrase_end};

phrase_set!(
    CONJUNCTIONS = "and|then|also|plus|but|so|oh|anyway|okay|alright, as well as,
    after|before that, afterwards"
);
phrase_set!(SEQUENCE_WORDS = "first|second|third|next|last, number one|two|three|four");

pub fn skip_conjunction(cursor: &mut Cursor) -> bool {
    if cursor.try_parse(skip_sequence_word).is_some() {
        return true;
    }
    // "after that" joins two tasks, and "after that call" does not.
    let has_object = matches!(cursor.word(), "after" | "before")
        && !is_at_phrase_end(cursor.step_forward().step_forward());
    !has_object && cursor.skip_phrase(&CONJUNCTIONS)
}

/// Skips the "second" of "first call the bank, second pay the rent".
fn skip_sequence_word(cursor: &mut Cursor) -> Option<()> {
    let previous_word = cursor.previous_word();
    let is_clause_start = cursor.step_back().is_none_or(Cursor::is_at_break)
        || matches!(previous_word, "and" | "so" | "then" | "okay");
    cursor.expect_phrase(&SEQUENCE_WORDS)?;
    let is_before_task =
        ACTION_VERBS.contains(cursor.word()) && is_at_object(cursor.step_forward());
    (is_before_task && !DETERMINERS.contains(previous_word)
        || is_clause_start && matches!(cursor.word(), "," | ":" | "i" | "i've"))
    .then_some(())
}
