//! Builds a title from the chunks that did not become fields.

mod builder;

use super::chunks::{Chunk, ChunkKind};
use super::lead_ins::LeadIn;
use super::requests::RequestForm;
use super::schedule::{Certainty, Mention};
use super::text::Token;
use super::vocabulary::{DETERMINERS, is_at_object, is_at_phrase_end, is_verb};
use builder::TitleBuilder;

/// `field_indices` are the ascending indices of the date and time chunks that became fields.
pub fn build_title(chunks: &[Chunk], field_indices: &[usize]) -> String {
    let is_field = |index: usize| field_indices.binary_search(&index).is_ok();
    let last_content = (0..chunks.len())
        .rfind(|index| is_content(&chunks[*index], is_field(*index)))
        .unwrap_or(0);

    let first_word = chunks.iter().find(|chunk| chunk.is_word());

    let mut title = TitleBuilder::default();
    for (index, chunk) in chunks.iter().enumerate() {
        let kept_tokens = match chunk.get_mention() {
            Some(mention) if is_verb_complement(chunk, mention, first_word) => chunk.get_tokens(),
            Some(mention) if is_field(index) => {
                if index >= last_content {
                    title.remove_dangling_words();
                }
                &chunk.get_tokens()[mention.kept_tokens.clone()]
            }
            _ if is_field(index) => &[],
            _ => select_kept_tokens(chunks, index, index < last_content, &title),
        };
        title.push_chunk(chunk, kept_tokens);
    }
    title.finish()
}

/// Whether the title needs this date: "move the call to Friday", "tell Jo it is at 5".
fn is_verb_complement(chunk: &Chunk, mention: &Mention, first_word: Option<&Chunk>) -> bool {
    let verb = first_word.filter(|word| word.get_tokens().len() == 1 && is_verb(word.start.word()));
    let previous_word = chunk.start.previous_word();
    if matches!(chunk.start.word(), "to" | "until") && mention.certainty == Certainty::Incidental {
        return verb.is_some() || previous_word.ends_with("ed");
    }
    matches!(previous_word, "is" | "are") && verb.is_some_and(|verb| is_at_object(verb.end))
}

fn is_content(chunk: &Chunk, is_field: bool) -> bool {
    match &chunk.kind {
        ChunkKind::Word => true,
        ChunkKind::Schedule(mention) => !is_field || !mention.kept_tokens.is_empty(),
        ChunkKind::Correction(_) | ChunkKind::LeadTime(_) => !is_field,
        _ => chunk.is_emoji(),
    }
}

/// Returns the tokens that the chunk at `index`, which is no field, adds to `title`.
fn select_kept_tokens<'a>(
    chunks: &[Chunk<'a>],
    index: usize,
    is_before_content: bool,
    title: &TitleBuilder,
) -> &'a [Token<'a>] {
    let chunk = &chunks[index];
    let tokens = chunk.get_tokens();
    let last_token = &tokens[tokens.len() - 1..];
    let is_inside = title.has_word() && is_before_content;
    let is_kept = match &chunk.kind {
        ChunkKind::Filler | ChunkKind::Request(_) => false,
        ChunkKind::Separator(_) => is_inside && !title.is_separator_redundant(tokens),
        ChunkKind::Connective if !is_inside || title.ends_in_separator() => false,
        ChunkKind::Connective => title.starts_with_adverbial() || !is_command(&chunks[index - 1]),
        // "I need milk" keeps its verb.
        ChunkKind::LeadIn(LeadIn::Need)
            if !title.has_word() && is_before_content && chunks[index + 1].is_word() =>
        {
            return last_token;
        }
        ChunkKind::LeadIn(_) if !title.has_word() && is_journey(chunk) => {
            return &tokens[tokens.len() - 2..];
        }
        ChunkKind::LeadIn(_) if !is_inside => false,
        ChunkKind::LeadIn(_) if title.starts_with_adverbial() && last_token[0].word == "to" => {
            return last_token;
        }
        ChunkKind::LeadIn(_) => !matches!(chunks[index + 1].kind, ChunkKind::Request(_)),
        // The adjective of "sign the important papers" is part of the task.
        ChunkKind::Priority(_) => {
            title.has_word()
                && DETERMINERS.contains(chunk.start.previous_word())
                && (!is_at_phrase_end(chunk.end) || is_verb(chunk.end.word()))
        }
        _ => true,
    };
    if is_kept { tokens } else { &[] }
}

/// True for the "I'm going to" of "I'm going to Delhi", and not of "I'm going to sand the door".
fn is_journey(lead_in: &Chunk) -> bool {
    let next = lead_in.end;
    matches!(lead_in.get_tokens(), [.., going, _] if going.word == "going")
        && !next.is_at_break()
        && !is_verb(next.word())
        && !DETERMINERS.contains(next.step_forward().word())
}

fn is_command(chunk: &Chunk) -> bool {
    matches!(chunk.kind, ChunkKind::Request(request) if request.form == RequestForm::Command)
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
