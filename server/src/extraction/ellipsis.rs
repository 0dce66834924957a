//! Finds the words that a task omits because the task before it has them: the "call" of "call Jo
//! at 3 and Tom at 4".

use std::ops::Range;

use super::chunks::{Chunk, Separator};
use super::clause::Clause;
use super::text::phrase_set;
use super::vocabulary::{DETERMINERS, PARTICLES, PEOPLE, is_at_name};

/// The most chunks before the object, as in "catch up with Jo".
const MAX_SHARED_LENGTH: usize = 3;

phrase_set!(MESSAGING_VERBS = "call|phone|ring|email|text|message|pay");
phrase_set!(
    /// Event nouns that name a person after one of [`MESSAGING_VERBS`].
    PRACTITIONERS = "dentist|doctor|doctors|gp|vet|physio|optician"
);

/// Returns the indices of the chunks of `source` that also open the title of `task`.
pub fn find_omitted_words(
    chunks: &[Chunk],
    source: &Clause,
    task: &Clause,
) -> Option<Range<usize>> {
    if !is_elliptical(chunks, task) || !source.has_trailing_schedule() || source.has_auxiliary {
        return None;
    }
    let start = source.first_word?;
    let object_offset = chunks[start..source.range.end]
        .iter()
        .take(MAX_SHARED_LENGTH + 1)
        .take_while(|chunk| chunk.is_word())
        .skip(1)
        .position(|chunk| is_person(chunk) || has_determiner(chunk))?;
    let object_index = start + 1 + object_offset;
    let (object, last_shared) = (&chunks[object_index], &chunks[object_index - 1]);
    let is_verb_only = source.starts_with_verb(chunks)
        && (object_offset == 0 || last_shared.start.is_at(&PARTICLES));
    let is_messaging = is_verb_only && chunks[start].start.is_at(&MESSAGING_VERBS);

    let first_word = task.get_first_word(chunks)?;
    let is_parallel = if task.has_event_noun {
        is_messaging && has_determiner(first_word) && first_word.end.is_at(&PRACTITIONERS)
    } else if has_determiner(first_word) {
        is_messaging || is_verb_only && has_determiner(object)
    } else {
        let takes_person = is_verb_only || matches!(last_shared.start.word(), "with" | "to");
        get_words(chunks, task).all(is_person)
            && (is_messaging || takes_person && is_person(object))
    };
    is_parallel.then_some(start..object_index)
}

/// Whether `task` is only a noun phrase and a date, after "and" or a comma.
fn is_elliptical(chunks: &[Chunk], task: &Clause) -> bool {
    matches!(
        task.separator,
        Some(Separator::Pause | Separator::Conjunction)
    ) && task.has_trailing_schedule()
        && task.lead_in.is_none()
        && task.reminder.is_none()
        && !task.has_auxiliary
        && !task.starts_with_verb(chunks)
        && get_words(chunks, task).all(|word| !word.start.word().ends_with("'s"))
}

fn get_words<'c, 'a>(
    chunks: &'c [Chunk<'a>],
    task: &Clause,
) -> impl Iterator<Item = &'c Chunk<'a>> {
    chunks[task.range.clone()]
        .iter()
        .filter(|chunk| chunk.is_word())
}

fn is_person(chunk: &Chunk) -> bool {
    PEOPLE.contains(chunk.start.word()) || is_at_name(chunk.start)
}

fn has_determiner(chunk: &Chunk) -> bool {
    DETERMINERS.contains(chunk.start.word())
}
