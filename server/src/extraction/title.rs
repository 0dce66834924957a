//! Builds a title from the chunks that did not become fields.

use super::chunks::{Chunk, ChunkKind};
use super::fillers::LeadIn;
use super::text::{Token, TokenKind, phrase_set};
use super::vocabulary::{DETERMINERS, is_at_phrase_end, is_verb};

phrase_set!(
    ADVERBIAL_OPENERS = "every|each|everyday|daily|weekly|monthly|nightly|at|in|on|when|once|if|after|before|during|this|next"
);

phrase_set!(
    /// Words that are left hanging when the date or request after them is removed.
    DANGLING_WORDS = "is|are|it's|its|that's|which|that|for|at|to|of|and|so|with|from|be|will|about|it"
);

/// `field_indices` are the ascending indices of the date and time chunks that became fields.
pub fn build_title(chunks: &[Chunk], field_indices: &[usize]) -> String {
    let is_content = |(index, chunk): &(usize, &Chunk)| match &chunk.kind {
        ChunkKind::Word => true,
        ChunkKind::Schedule(mention) => {
            !mention.kept_tokens.is_empty() || field_indices.binary_search(index).is_err()
        }
        ChunkKind::Correction(_) | ChunkKind::LeadTime(_) => {
            field_indices.binary_search(index).is_err()
        }
        _ => chunk.is_emoji(),
    };
    let last_content = chunks
        .iter()
        .enumerate()
        .rfind(is_content)
        .map_or(0, |(index, _)| index);

    let mut title = TitleBuilder::default();
    for (index, chunk) in chunks.iter().enumerate() {
        let is_inside = title.has_word && index < last_content;
        let tokens = chunk.get_tokens();
        let is_kept = match &chunk.kind {
            ChunkKind::Schedule(mention) if field_indices.binary_search(&index).is_ok() => {
                title.remove_dangling_words(index >= last_content);
                title.push_tokens(&tokens[mention.kept_tokens.clone()]);
                false
            }
            ChunkKind::Word | ChunkKind::Schedule(_) | ChunkKind::Symbol => true,
            ChunkKind::Correction(_) | ChunkKind::LeadTime(_) => {
                field_indices.binary_search(&index).is_err()
            }
            ChunkKind::Separator(_) => is_inside && !title.is_separator_redundant(tokens),
            ChunkKind::Connective => is_inside && !title.ends_in_separator,
            ChunkKind::LeadIn(LeadIn::Need)
                if !title.has_word && index < last_content && chunks[index + 1].is_word() =>
            {
                title.push_tokens(&tokens[tokens.len() - 1..]);
                continue;
            }
            ChunkKind::LeadIn(_) => {
                is_inside && !matches!(chunks[index + 1].kind, ChunkKind::Request(_))
            }
            // The adjective of "sign the important papers" is part of the task.
            ChunkKind::Priority(_) => {
                DETERMINERS.contains(chunk.start.previous_word())
                    && title.has_word
                    && !is_at_phrase_end(chunk.end)
            }
            ChunkKind::Filler | ChunkKind::Request(_) => false,
        };
        if is_kept {
            title.push_tokens(tokens);
            title.ends_in_separator = chunk.get_separator().is_some();
        } else {
            title.has_gap = true;
        }
    }
    title.finish()
}

#[derive(Default)]
struct TitleBuilder<'a> {
    /// Each token, and whether a space goes before it.
    tokens: Vec<(&'a Token<'a>, bool)>,
    has_word: bool,
    /// Tokens were dropped since the last one that was kept.
    has_gap: bool,
    ends_in_separator: bool,
}

impl<'a> TitleBuilder<'a> {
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
    fn is_separator_redundant(&self, separator: &[Token]) -> bool {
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
    fn remove_dangling_words(&mut self, is_title_end: bool) {
        let is_dangling = |token: &Token| {
            token.kind == TokenKind::Pause
                || DANGLING_WORDS.contains(&token.word) && token.word != "it"
        };
        while is_title_end
            && self
                .tokens
                .pop_if(|(token, _)| is_dangling(token))
                .is_some()
        {}
    }

    fn finish(mut self) -> String {
        let is_meaningful = |token: &Token| match token.kind {
            TokenKind::Word => {
                !DANGLING_WORDS.contains(&token.word)
                    && !matches!(&*token.word, "the" | "a" | "in" | "on" | "me")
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
            if has_space_before && !text.is_empty() {
                text.push(' ');
            }
            text.push_str(token.text);
        }
        text
    }

    /// Turns "every day to take my pills" into "take my pills every day".
    fn move_opening_adverbial(&mut self) {
        if !self
            .tokens
            .first()
            .is_some_and(|(token, _)| ADVERBIAL_OPENERS.contains(&token.word))
        {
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

/// Capitalizes the first letter, except in a name such as "iPhone" or in an address.
pub fn capitalize_title(title: &str) -> String {
    let first_word = title.split(' ').next().unwrap_or("");
    let is_verbatim = first_word.contains(char::is_uppercase)
        || first_word.contains('@')
        || first_word.contains("://");
    let mut characters = title.chars();
    match characters.next() {
        Some(first) if !is_verbatim => first.to_uppercase().chain(characters).collect(),
        _ => title.to_owned(),
    }
}
