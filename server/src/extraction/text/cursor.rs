//! A position in a token list. Parsers advance it; copying it is how they look ahead.

use super::{PhraseSet, Token, TokenKind};

#[derive(Clone, Copy)]
pub struct Cursor<'a> {
    tokens: &'a [Token<'a>],
    index: usize,
}

impl<'a> Cursor<'a> {
    pub fn new(tokens: &'a [Token<'a>]) -> Self {
        Self { tokens, index: 0 }
    }

    pub fn token(self) -> Option<&'a Token<'a>> {
        self.tokens.get(self.index)
    }

    /// The current normalized word, or "" at the end.
    #[inline]
    pub fn word(self) -> &'a str {
        self.token().map_or("", |token| &token.word)
    }

    /// The normalized word before the current one, or "" at the start.
    pub fn previous_word(self) -> &'a str {
        self.step_back().map_or("", Self::word)
    }

    pub fn step_back(self) -> Option<Self> {
        let index = self.index.checked_sub(1)?;
        Some(Self { index, ..self })
    }

    pub fn step_forward(self) -> Self {
        let index = self.tokens.len().min(self.index + 1);
        Self { index, ..self }
    }

    /// The tokens from this cursor up to `end`.
    pub fn slice_to(self, end: Self) -> &'a [Token<'a>] {
        &self.tokens[self.index..end.index]
    }

    /// This position and the following ones, up to `limit` tokens or the end of the sentence.
    pub fn iter_sentence(self, limit: usize) -> impl Iterator<Item = Self> {
        std::iter::successors(Some(self), |cursor| Some(cursor.step_forward()))
            .take(limit)
            .take_while(|cursor| cursor.token().is_some_and(|token| !token.ends_sentence()))
    }

    /// The positions before this one, nearest first, up to `limit` tokens.
    pub fn iter_backward(self, limit: usize) -> impl Iterator<Item = Self> {
        std::iter::successors(self.step_back(), |cursor| cursor.step_back()).take(limit)
    }

    /// Whether the current token is punctuation, a symbol or the end of the text.
    pub fn is_at_break(self) -> bool {
        self.token()
            .is_none_or(|token| token.kind != TokenKind::Word)
    }

    pub fn is_capitalized(self) -> bool {
        self.token().is_some_and(Token::is_capitalized)
    }

    #[inline]
    pub fn is_at(self, phrases: &PhraseSet) -> bool {
        phrases.match_prefix(&self.tokens[self.index..]).is_some()
    }

    /// Advances one token and returns its word.
    #[inline]
    pub fn take_word(&mut self) -> &'a str {
        let word = self.word();
        *self = self.step_forward();
        word
    }

    /// Advances one token if it is one of `words`.
    #[inline]
    pub fn skip_word(&mut self, words: &[&str]) -> bool {
        let is_match = words.contains(&self.word());
        self.index += usize::from(is_match);
        is_match
    }

    /// Advances past the longest phrase of `phrases`, if one starts here.
    #[inline]
    pub fn skip_phrase(&mut self, phrases: &PhraseSet) -> bool {
        let length = phrases.match_prefix(&self.tokens[self.index..]);
        self.index += length.unwrap_or(0);
        length.is_some()
    }

    /// [`Self::skip_word`] for use with `?`.
    pub fn expect_word(&mut self, words: &[&str]) -> Option<()> {
        self.skip_word(words).then_some(())
    }

    /// [`Self::skip_phrase`] for use with `?`.
    #[inline]
    pub fn expect_phrase(&mut self, phrases: &PhraseSet) -> Option<()> {
        self.skip_phrase(phrases).then_some(())
    }

    /// Runs `parse`, and keeps its advance only if it succeeds.
    pub fn try_parse<T>(&mut self, parse: impl FnOnce(&mut Self) -> Option<T>) -> Option<T> {
        let mut lookahead = *self;
        let value = parse(&mut lookahead)?;
        *self = lookahead;
        Some(value)
    }

    /// Runs `parse` without advancing.
    pub fn peek<T>(mut self, parse: impl FnOnce(&mut Self) -> Option<T>) -> Option<T> {
        parse(&mut self)
    }
}
