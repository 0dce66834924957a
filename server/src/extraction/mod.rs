//! The built-in English extractor: pure rules that turn a note into tasks.
//!
//! | Step | Module | Output |
//! |---|---|---|
//! | 1 | `text` | Tokens with normalized spelling |
//! | 2 | `scanner`, using `schedule`, `requests`, `priority` and the other phrase parsers | Chunks |
//! | 3 | `boundaries` | Clauses |
//! | 4 | `grouping` | One clause for each task |
//! | 5 | `scope`, using `ellipsis` | The dates, requests and verbs that cover several tasks |
//! | 6 | `assembly`, using `schedule` and `title` | Tasks |
//!
//! Every lookahead is bounded, so time is linear in the length of the note. When a rule is unsure,
//! the words stay in the title and set no field.

mod assembly;
mod boundaries;
mod chunks;
mod clause;
mod conjunctions;
mod defaults;
mod ellipsis;
mod fillers;
mod grouping;
mod lead_ins;
mod lists;
mod priority;
mod requests;
mod scanner;
mod schedule;
mod scope;
#[cfg(test)]
mod tests;
mod text;
mod title;
mod vocabulary;

use jiff::ZonedDateTime;
use jiff::civil::{Date, Time};

use crate::tasks::{Priority, Reminder};
pub use defaults::apply_defaults;

pub const MAX_TASK_COUNT: usize = 100;

#[derive(Debug, Clone, PartialEq, Eq)]
pub struct ExtractedTask {
    pub title: String,
    pub notes: Option<String>,
    pub due_date: Option<Date>,
    pub due_time: Option<Time>,
    pub priority: Priority,
    pub reminder: Reminder,
}

/// Returns the tasks of `text` in spoken order, or none if it holds only fillers or noise.
/// Pass each through [`apply_defaults`].
///
/// The text that remains after [`MAX_TASK_COUNT`] tasks becomes the notes of the last one.
pub fn extract_tasks(text: &str, captured_at: &ZonedDateTime) -> Vec<ExtractedTask> {
    let tokens = text::tokenize(text);
    if fillers::is_sound_description(text, &tokens) {
        return Vec::new();
    }
    if text::language::is_foreign_text(&tokens) {
        return vec![build_verbatim_task(text)];
    }
    let chunks = scanner::split_into_chunks(&tokens);
    let clauses = grouping::group_clauses(&chunks, boundaries::split_into_clauses(&chunks));

    let mut scope = scope::Scope::default();
    let mut tasks = Vec::new();
    for clause in &clauses {
        let inherited = scope.enter_task(&chunks, clause);
        tasks.extend(assembly::build_tasks(
            &chunks,
            clause,
            inherited,
            captured_at,
        ));
        if tasks.len() > MAX_TASK_COUNT {
            tasks.truncate(MAX_TASK_COUNT);
            tasks[MAX_TASK_COUNT - 1].notes =
                Some(get_remaining_text(text, &chunks[clause.range.start..]));
            break;
        }
    }
    tasks
}

fn build_verbatim_task(text: &str) -> ExtractedTask {
    let words: Vec<&str> = text
        .split(text::is_space)
        .filter(|word| !word.is_empty())
        .collect();
    ExtractedTask {
        title: title::capitalize_title(&words.join(" ")),
        notes: None,
        due_date: None,
        due_time: None,
        priority: Priority::None,
        reminder: Reminder::None,
    }
}

/// Returns `text` from the first of `chunks` that is not a separator.
fn get_remaining_text(text: &str, chunks: &[chunks::Chunk]) -> String {
    let first_token = chunks
        .iter()
        .find(|chunk| chunk.get_separator().is_none())
        .and_then(|chunk| chunk.start.token());
    let offset = first_token.map_or(0, |token| token.offset);
    text[offset..].replace('\0', " ")
}
