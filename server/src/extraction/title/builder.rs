//! Joins the tokens of a title, and repairs the gaps that removed tokens leave.

use crate::extraction::chunks::Chunk;
use crate::extraction::defaults::MAX_TITLE_LENGTH;
use crate::extraction::text::{Token, TokenKind, phrase_set};
use crate::extraction::vocabulary::is_verb;

phrase_set!(
    ADVERBIAL_OPENERS = "every|each|everyday|daily|weekly|monthly|nightly|at|in|on|when|once|if,
    after|before|during|this|next|soon|later|someday"
);

phrase_set!(
    /// Words that are left hanging when the date or request after them is removed.
    DANGLING_WORDS = "is|are|it's|its|that's|which|that|for|at|to|of|and|so|with|from|be|will,
    about"
);

#[derive(Default)]
pub struct TitleBuilder<'a> {
    /// Each token, and whether a space goes before it.
    tokens: Vec<(&'a Token<'a>, bool)>,
    has_word: bool,
    /// Tokens were dropped since the last one that was kept.
    has_gap: bool,
    ends_in_separator: bool,
}

impl<'a> TitleBuilder<'a> {
    pub fn has_word(&self) -> bool {
        self.has_word
    }

    pub fn ends_in_separator(&self) -> bool {
        self.ends_in_separator
    }

    /// Appends `kept_tokens`, the part of `chunk` that belongs in the title.
    pub fn push_chunk(&mut self, chunk: &Chunk, kept_tokens: &'a [Token<'a>]) {
        self.push_tokens(kept_tokens);
        self.has_gap = kept_tokens.len() < chunk.get_tokens().len();
        if !kept_tokens.is_empty() {
            self.ends_in_separator = chunk.get_separator().is_some();
        }
    }

    fn push_tokens(&mut self, tokens: &'a [Token<'a>]) {
        for token in tokens {
            let is_word = token.kind == TokenKind::Word;
            if matches!(&*token.word, ")" | "]")
                && self
                    .tokens
                    .pop_if(|(last, _)| matches!(&*last.word, "(" | "["))
                    .is_some()
            {
                continue;
            }
            let follows_line = self
                .tokens
                .last()
                .is_some_and(|(last, _)| last.kind == TokenKind::LineBreak);
            self.tokens.push((
                token,
                token.has_space_before || follows_line || self.has_gap && is_word,
            ));
            self.has_word |= is_word;
            self.has_gap = false;
        }
    }

    /// Whether `separator` would double the one that the title ends in, or interrupt a phrase.
    pub fn is_separator_redundant(&self, separator: &[Token]) -> bool {
        let is_punctuation = separator[0].kind != TokenKind::Word;
        let is_mid_phrase = self.tokens.last().is_some_and(|(token, _)| {
            matches!(
                &*token.word,
                "to" | "the" | "a" | "my" | "from" | "with" | "about"
            )
        });
        is_punctuation && is_mid_phrase
            || self.ends_in_separator && (is_punctuation || self.has_gap)
    }

    /// Removes the "is" of "the party is on Friday".
    pub fn remove_dangling_words(&mut self) {
        let is_dangling =
            |token: &Token| token.kind == TokenKind::Pause || DANGLING_WORDS.contains(&token.word);
        while self
            .tokens
            .pop_if(|(token, _)| is_dangling(token))
            .is_some()
        {}
    }

    pub fn finish(mut self) -> String {
        let is_meaningful = |token: &Token| match token.kind {
            TokenKind::Word => {
                !DANGLING_WORDS.contains(&token.word)
                    && !matches!(&*token.word, "the" | "a" | "in" | "on" | "me" | "it")
            }
            _ => !token.word.is_ascii(),
        };
        if !self.tokens.iter().any(|(token, _)| is_meaningful(token)) {
            return String::new();
        }
        if self.tokens.len() > 1 && matches!(&*self.tokens[0].0.word, "is" | "are") {
            self.tokens.remove(0);
        }
        self.remove_enclosing_quotes();
        self.move_opening_adverbial();
        let mut text = String::new();
        for (token, has_space_before) in self.tokens {
            if has_space_before && !text.is_empty() && !text.ends_with('\n') {
                text.push(' ');
            }
            // The part that overflows into the notes keeps its lines, and so never outgrows the note.
            let is_notes_line_break =
                token.kind == TokenKind::LineBreak && text.chars().nth(MAX_TITLE_LENGTH).is_some();
            text.push_str(if is_notes_line_break {
                "\n"
            } else {
                token.text
            });
        }
        text
    }

    pub fn starts_with_adverbial(&self) -> bool {
        let mut words = self.tokens.iter().map(|(token, _)| &*token.word);
        match words.next() {
            Some("one" | "some") => words.next() == Some("day"),
            first_word => first_word.is_some_and(|word| ADVERBIAL_OPENERS.contains(word)),
        }
    }

    /// Turns "every day to take my pills" into "take my pills every day".
    fn move_opening_adverbial(&mut self) {
        if !self.starts_with_adverbial() {
            return;
        }
        if let Some(index) = self
            .tokens
            .windows(2)
            .position(|pair| pair[0].0.word == "to" && is_verb(&pair[1].0.word))
        {
            self.tokens[0].1 = true;
            self.tokens.rotate_left(index + 1);
            self.tokens.pop();
            self.tokens
                .pop_if(|(token, _)| token.kind == TokenKind::Pause);
        }
    }

    /// Removes the quotes of `add "wash the car" to my list`.
    fn remove_enclosing_quotes(&mut self) {
        let Some((opening, _)) = self
            .tokens
            .first()
            .filter(|(token, _)| matches!(&*token.word, "\"" | "'"))
        else {
            return;
        };
        if let Some(closing_index) = self
            .tokens
            .iter()
            .rposition(|(token, _)| token.word == opening.word)
            .filter(|index| *index > 0)
        {
            self.tokens.remove(closing_index);
        }
        self.tokens.remove(0);
    }
}
