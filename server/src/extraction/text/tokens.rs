//! Splits text into tokens that keep their source text beside a normalized word.

use std::borrow::Cow;

use super::list_markers::{replace_inline_numbering, strip_bullet};
use super::phrase_set;
use super::shorthand::expand_shorthand;
use super::spelling::{HYPHENS, normalize_word};
use super::words::{measure_word, starts_with_capitalized_word};
use crate::extraction::vocabulary::can_open_sentence;

phrase_set!(
    /// Abbreviations whose period never ends a sentence.
    TITLE_ABBREVIATIONS = "dr|mr|mrs|ms|prof|rev|mt|vs|approx|e.g|i.e"
);
phrase_set!(
    /// Abbreviations whose period ends a sentence only before a capital letter.
    ABBREVIATIONS = "am|pm|st|ave|rd|appt|apt|dept|etc|inc|jr|sr|min|mins|hr|hrs|oz|lb|lbs,
    mon|tue|tues|wed|thu|thur|thurs|fri|sat|sun, jan|feb|mar|apr|jun|jul|aug|sep|sept|oct|nov|dec"
);

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum TokenKind {
    /// A word, a number or an address.
    Word,
    /// A comma, colon, ellipsis or spaced dash.
    Pause,
    SentenceEnd,
    LineBreak,
    /// Anything else, such as a quote, bracket or emoji.
    Symbol,
}

#[derive(Debug)]
pub struct Token<'a> {
    /// The source text.
    pub text: &'a str,
    /// `text` in lowercase and standard spelling.
    pub word: Cow<'a, str>,
    pub kind: TokenKind,
    pub has_space_before: bool,
    /// Byte offset in the note of the run of non-space characters that holds this token.
    pub offset: usize,
}

impl Token<'_> {
    /// Reads as a comma where two lines end up in one title.
    pub const LINE_BREAK: Self = Token {
        text: ",",
        word: Cow::Borrowed("\n"),
        kind: TokenKind::LineBreak,
        has_space_before: false,
        offset: 0,
    };

    /// True for "Friday", false for "friday", "FRIDAY" and "I".
    pub fn is_capitalized(&self) -> bool {
        starts_with_capitalized_word(self.text)
    }

    pub fn ends_sentence(&self) -> bool {
        matches!(self.kind, TokenKind::SentenceEnd | TokenKind::LineBreak)
    }
}

pub fn tokenize(text: &str) -> Vec<Token<'_>> {
    let mut tokens = Vec::with_capacity(text.len() / 4 + 1);
    for line in text.split(['\n', '\r', '\u{2028}', '\u{2029}']) {
        if !tokens.is_empty() {
            tokens.push(Token::LINE_BREAK);
        }
        let fields = strip_bullet(line)
            .split(is_space)
            .filter(|field| !field.is_empty());
        let mut fields = fields.peekable();
        while let Some(field) = fields.next() {
            let offset = field.as_ptr().addr() - text.as_ptr().addr();
            push_field(
                &mut tokens,
                field,
                offset,
                fields.peek().copied().unwrap_or(""),
            );
        }
    }
    expand_shorthand(&mut tokens);
    let content = text.trim_start_matches(is_space);
    let starts_with_item = content.starts_with("1. ") || content.starts_with("1)");
    replace_inline_numbering(tokens, starts_with_item)
}

pub fn is_space(character: char) -> bool {
    character.is_whitespace()
        || character.is_control()
        || matches!(
            character,
            '\u{200b}' | '\u{200e}' | '\u{200f}' | '\u{2060}' | '\u{feff}'
        )
}

/// Appends the tokens of `field`, a run of characters with no space.
fn push_field<'a>(tokens: &mut Vec<Token<'a>>, field: &'a str, offset: usize, next_field: &str) {
    let mut rest = field;
    while let Some(first) = rest.chars().next() {
        let has_space_before = rest.len() == field.len();
        let (mut length, kind) = if first.is_alphanumeric() {
            (measure_word(rest, has_space_before), TokenKind::Word)
        } else {
            measure_punctuation(rest, first, has_space_before)
        };
        let is_number = first.is_ascii_digit();
        let word = normalize_word(
            rest[..length]
                .trim_end_matches(|character| is_number && matches!(character, '.' | ':')),
        );
        if &rest[length..] == "." && is_abbreviation(&rest[..length], &word, next_field) {
            length += 1;
        }
        tokens.push(Token {
            text: &rest[..length],
            word,
            kind,
            has_space_before,
            offset,
        });
        rest = &rest[length..];
        if kind == TokenKind::Word
            && let Some(after_hyphen) = rest.strip_prefix(HYPHENS)
            && after_hyphen.starts_with(char::is_alphabetic)
        {
            // The hyphen of "twenty-five" stays in the source text and is no token.
            let token = tokens.last_mut().expect("a token was pushed above");
            let start = field.len() - rest.len() - length;
            token.text = &field[start..field.len() - after_hyphen.len()];
            rest = after_hyphen;
        }
    }
}

fn is_abbreviation(text: &str, word: &str, next_field: &str) -> bool {
    let is_initial = text.len() == 1 && text.starts_with(char::is_uppercase) && word != "i";
    if TITLE_ABBREVIATIONS.contains(word) {
        return true;
    }
    // "U.S"
    let is_initialism = word.contains('.')
        && word
            .split('.')
            .all(|part| part.len() == 1 && part.starts_with(char::is_alphabetic));
    if !is_initial && !is_initialism && !ABBREVIATIONS.contains(word) {
        return false;
    }
    let next_word = normalize_word(next_field.trim_end_matches(|c: char| !c.is_alphanumeric()));
    if is_initial || word == "st" {
        return !next_field.is_empty() && !can_open_sentence(&next_word);
    }
    next_field.starts_with(|c: char| c.is_lowercase() || c.is_ascii_digit())
        || next_word.ends_with("day") && next_word != "today"
}

fn measure_punctuation(text: &str, first: char, has_space_before: bool) -> (usize, TokenKind) {
    let measure_run = |characters: &[char]| text.len() - text.trim_start_matches(characters).len();
    match first {
        '.' if text.starts_with("..") => (measure_run(&['.']), TokenKind::Pause),
        '.' if has_space_before && text[1..].starts_with(char::is_alphanumeric) => {
            (1, TokenKind::Symbol)
        }
        '.' | '!' | '?' | ';' => (measure_run(&['.', '!', '?', ';']), TokenKind::SentenceEnd),
        ',' | ':' | '…' | '—' => (first.len_utf8(), TokenKind::Pause),
        '-' | '–' | '/' | '|'
            if has_space_before && measure_run(&['-', '–', first]) == text.len() =>
        {
            (text.len(), TokenKind::Pause)
        }
        _ => (first.len_utf8(), TokenKind::Symbol),
    }
}
