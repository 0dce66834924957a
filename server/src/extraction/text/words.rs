//! Finds where a word ends among digits and punctuation with no space: "5pm", "2-4", "don't".

use super::numbers::{is_number_word, starts_with_digit};
use super::phrase_set;
use super::spelling::{APOSTROPHES, HYPHENS, normalize_word};
use crate::extraction::vocabulary::TIME_WORDS;

/// Longer runs, in bytes, become several tokens, which keeps tokenizing linear.
const MAX_WORD_LENGTH: usize = 64;

phrase_set!(
    /// Words that are separate tokens even when typed directly after digits, as in "5pm".
    NUMBER_SUFFIXES = "am|pm|a|p|o'clock|ish|noon|h|hr|hrs|hour|hours|m|min|mins|minute|minutes,
    days|weeks"
);
phrase_set!(MONTH_ABBREVIATIONS = "jan|feb|mar|apr|may|jun|jul|aug|sep|sept|oct|nov|dec");
phrase_set!(
    HYPHENATED_PHRASES = "to-do|to-dos|wake-up|set-up|high-priority|medium-priority|low-priority,
    top-priority|half-past|quarter-past|quarter-to|half-hour|half-an-hour|mid-morning,
    mid-afternoon"
);

/// Returns the byte length of the word at the start of `text`.
pub fn measure_word(text: &str, is_field_start: bool) -> usize {
    if is_field_start && (text.contains("://") || text.starts_with("www.")) {
        return text.trim_end_matches(['.', ',', ';', '!', '?', ')']).len();
    }
    let run = &text[..measure_joined_run(text)];
    if run.bytes().all(|byte| byte.is_ascii_alphabetic()) {
        return run.len();
    }
    find_missing_space(run)
        .or_else(|| find_separating_punctuation(run))
        .unwrap_or(run.len())
}

/// Returns the index of the "pm" in "5pm" or of the "5" in "at5".
fn find_missing_space(run: &str) -> Option<usize> {
    if starts_with_digit(run) {
        let index = run.find(|character: char| {
            !character.is_ascii_digit() && !matches!(character, ':' | '.')
        })?;
        let suffix = normalize_word(run[index..].split(HYPHENS).next()?);
        return (NUMBER_SUFFIXES.contains(&suffix) || MONTH_ABBREVIATIONS.contains(&suffix))
            .then_some(index);
    }
    let index = run.find(|character: char| character.is_ascii_digit())?;
    let prefix = normalize_word(&run[..index]);
    (matches!(&*prefix, "at" | "for" | "by") || MONTH_ABBREVIATIONS.contains(&prefix))
        .then_some(index)
}

/// Returns the index of the punctuation in "twenty-five", "2-4pm" or "pay.tomorrow", and `None`
/// for "follow-up" or "2027-01-15".
fn find_separating_punctuation(run: &str) -> Option<usize> {
    let is_punctuation = |character| HYPHENS.contains(&character) || matches!(character, '.' | '/');
    let (head, tail) = run.split_once(is_punctuation)?;
    let index = head.len();
    let (before, after) = (
        normalize_word(head),
        normalize_word(tail.split(is_punctuation).next()?),
    );
    let is_separating = if run[index..].starts_with(HYPHENS) {
        let is_range = (starts_with_digit(&before) || matches!(&*before, "am" | "pm"))
            && starts_with_digit(tail)
            && !tail.contains(HYPHENS);
        let is_date = starts_with_digit(&before) && MONTH_ABBREVIATIONS.contains(&after)
            || MONTH_ABBREVIATIONS.contains(&before) && starts_with_digit(tail);
        is_range
            || is_date
            || TIME_WORDS.contains(&before) && TIME_WORDS.contains(&after)
            || is_number_word(&before) && is_number_word(&after)
            || matches!(&*after, "minute" | "hour" | "ish")
            || HYPHENATED_PHRASES.contains(&normalize_word(run))
    } else {
        TIME_WORDS.contains(&after)
            || after == "please"
            || TIME_WORDS.contains(&before) && starts_with_digit(tail)
    };
    (is_separating && !run.contains('@')).then_some(index)
}

/// Measures letters and digits with the punctuation that joins them: "don't", "7.30", "a@b.com".
fn measure_joined_run(text: &str) -> usize {
    let mut previous = ' ';
    for (index, character) in text.char_indices() {
        if index >= MAX_WORD_LENGTH {
            return index;
        }
        if !character.is_alphanumeric() && !('\u{300}'..='\u{36f}').contains(&character) {
            let rest = &text[index + character.len_utf8()..];
            let is_joining = match character {
                '_' | '/' => rest.starts_with(char::is_alphanumeric),
                _ if APOSTROPHES.contains(&character) || HYPHENS.contains(&character) => {
                    rest.starts_with(char::is_alphanumeric)
                }
                '@' | '&' => previous.is_alphabetic() && rest.starts_with(char::is_alphabetic),
                '.' => {
                    rest.starts_with(char::is_alphanumeric) && !starts_with_capitalized_word(rest)
                }
                ':' | ';' => {
                    previous.is_ascii_digit() && rest.starts_with(|c: char| c.is_ascii_digit())
                }
                ',' => {
                    previous.is_ascii_digit()
                        && rest.bytes().take(4).take_while(u8::is_ascii_digit).count() == 3
                }
                _ => false,
            };
            if !is_joining {
                return index;
            }
        }
        previous = character;
    }
    text.len()
}

pub fn starts_with_capitalized_word(text: &str) -> bool {
    let mut characters = text.chars();
    characters.next().is_some_and(char::is_uppercase)
        && characters.next().is_some_and(char::is_lowercase)
}
