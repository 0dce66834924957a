//! Reads the digit of "remind me 2 buy milk" as the word that it stands for.

use std::borrow::Cow;

use super::{Cursor, Token, phrase_set};
use crate::extraction::vocabulary::ACTION_VERBS;

phrase_set!(
    /// Two words after which "2" before a verb is neither a count nor an hour.
    INFINITIVE_OPENERS = "remind|notify|alert me, a|set reminder, don't|not forget"
);

/// Normalizes each "2" between one of [`INFINITIVE_OPENERS`] and a verb to "to".
pub fn expand_shorthand(tokens: &mut [Token]) {
    for index in 2..tokens.len().saturating_sub(1) {
        if tokens[index].word == "2"
            && Cursor::new(&tokens[index - 2..]).is_at(&INFINITIVE_OPENERS)
            && ACTION_VERBS.contains(&tokens[index + 1].word)
        {
            tokens[index].word = Cow::Borrowed("to");
        }
    }
}
