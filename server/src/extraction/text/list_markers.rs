//! Removes the bullets, checkboxes and numbering of typed lists.

use super::{Token, is_space};

const BULLETS: [char; 16] = [
    '-', '*', '+', '>', '–', '—', '•', '·', '◦', '▪', '‣', '●', '☐', '☑', '✓', '□',
];

/// Returns `line` without a leading bullet, checkbox or item number.
pub fn strip_bullet(line: &str) -> &str {
    let line =
        line.trim_start_matches(|character| is_space(character) || BULLETS.contains(&character));
    let line = ["[ ]", "[]"]
        .iter()
        .find_map(|checkbox| line.strip_prefix(checkbox))
        .unwrap_or(line);
    if let [b'a'..=b'z' | b'A'..=b'Z', b')', b' ', ..] = line.as_bytes() {
        return &line["a) ".len()..];
    }
    let after_digits = line.trim_start_matches(|c: char| c.is_ascii_digit());
    let digit_count = line.len() - after_digits.len();
    match after_digits.strip_prefix(['.', ')']) {
        Some(item)
            if (1..=3).contains(&digit_count)
                && !item.starts_with(|c: char| c.is_ascii_digit()) =>
        {
            item
        }
        _ => line,
    }
}

/// Replaces the "2." and "3)" of a list that was typed on one line with line breaks.
pub fn replace_inline_numbering<'a>(
    tokens: Vec<Token<'a>>,
    starts_with_item: bool,
) -> Vec<Token<'a>> {
    let mut expected_number = if starts_with_item { 2 } else { 1 };
    let mut output: Vec<Token> = Vec::with_capacity(tokens.len());
    for token in tokens {
        if matches!(token.text, "." | ")")
            && let [.., previous, number] = output.as_mut_slice()
            && number.word.parse() == Ok(expected_number)
            && (previous.word == ":"
                || expected_number > 1 && !matches!(&*previous.word, "at" | "by" | "for"))
        {
            *number = Token::LINE_BREAK;
            expected_number += 1;
        } else {
            output.push(token);
        }
    }
    output
}
