//! Splits chunks into clauses wherever a new task may start.

mod imperatives;
mod separated;
mod unseparated;

use super::chunks::{Chunk, ChunkKind, Separator};
use super::clause::Clause;

/// The most chunks that a rule looks ahead or back, which keeps splitting linear.
const MAX_LOOKAHEAD: usize = 16;

pub fn split_into_clauses(chunks: &[Chunk]) -> Vec<Clause> {
    let mut clauses = Vec::new();
    let mut clause = Clause::new(0, None);
    // An earlier clause of the sentence opened with a day, which covers `clause` too.
    let mut has_inherited_day = false;
    while let Some(chunk) = chunks.get(clause.range.end) {
        let index = clause.range.end;
        if chunk.get_separator().is_some() {
            let run_length = chunks[index..]
                .iter()
                .take_while(|chunk| {
                    matches!(chunk.kind, ChunkKind::Separator(_) | ChunkKind::Filler)
                })
                .count();
            let next_start = index + run_length;
            let separator = chunks[index..next_start]
                .iter()
                .filter_map(Chunk::get_separator)
                .max();
            if separator >= Some(Separator::Sentence)
                || separated::starts_task(
                    chunks,
                    &clause,
                    next_start,
                    separator == Some(Separator::Conjunction),
                )
            {
                has_inherited_day = separator < Some(Separator::Sentence)
                    && (has_inherited_day || clause.opens_with_day());
                clauses.push(std::mem::replace(
                    &mut clause,
                    Clause::new(index, separator),
                ));
            }
            clause.extend_to(chunks, next_start);
        } else {
            if unseparated::starts_task(chunks, &clause) {
                let start = unseparated::find_task_start(chunks, &clause, has_inherited_day);
                has_inherited_day |= clause.opens_with_day();
                clauses.push(Clause {
                    separator: clause.separator,
                    ..Clause::from_range(chunks, clause.range.start..start)
                });
                clause = Clause::from_range(chunks, start..index);
            }
            clause.push(chunk);
        }
    }
    clauses.push(clause);
    clauses
}

/// Summarizes the chunks from `start` to the next separator.
fn preview_fragment(chunks: &[Chunk], start: usize) -> Clause {
    let length = chunks[start..]
        .iter()
        .take(MAX_LOOKAHEAD)
        .take_while(|chunk| chunk.get_separator().is_none())
        .count();
    Clause::from_range(chunks, start..start + length)
}
