//! Normalization of text that comes from a model or a search engine.

/// Splits at whitespace and at control characters, including the NUL that PostgreSQL rejects.
pub fn split_words(text: &str) -> impl Iterator<Item = &str> {
    text.split(|character: char| character.is_whitespace() || character.is_control())
        .filter(|word| !word.is_empty())
}

pub fn normalize_line(text: &str) -> String {
    split_words(text).collect::<Vec<_>>().join(" ")
}

pub fn truncate_line(text: &str, max_length: usize) -> String {
    normalize_line(text).chars().take(max_length).collect()
}
