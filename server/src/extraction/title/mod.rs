//! Builds a title from the chunks that did not become fields.

mod builder;

use super::chunks::{Chunk, ChunkKind};
use super::fillers::LeadIn;
use super::requests::RequestForm;
use super::vocabulary::{DETERMINERS, is_at_phrase_end};
use builder::TitleBuilder;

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
            ChunkKind::Connective => {
                let follows_command = || matches!(chunks[index - 1].kind, ChunkKind::Request(request) if request.form == RequestForm::Command);
                is_inside
                    && !title.ends_in_separator
                    && (title.starts_with_adverbial() || !follows_command())
            }
            ChunkKind::LeadIn(LeadIn::Need)
                if !title.has_word && index < last_content && chunks[index + 1].is_word() =>
            {
                title.push_tokens(&tokens[tokens.len() - 1..]);
                continue;
            }
            ChunkKind::LeadIn(_)
                if title.starts_with_adverbial()
                    && chunk.end.previous_word() == "to"
                    && is_inside =>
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
