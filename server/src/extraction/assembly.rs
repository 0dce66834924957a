//! Builds the tasks of one clause from its words, its own fields and the ones that it inherits.

use jiff::ZonedDateTime;

use super::ExtractedTask;
use super::chunks::{Chunk, ChunkKind};
use super::clause::Clause;
use super::grouping::WAKING_PHRASES;
use super::schedule::DayPart;
use super::schedule::lead_times::subtract_lead_time;
use super::schedule::resolution::{Due, HourHints, resolve_schedule};
use super::schedule::selection::select_schedule;
use super::scope::{Inherited, apply_inherited_schedule};
use super::text::phrase_set;
use super::title::{build_title, capitalize_title};
use crate::tasks::{Priority, Reminder};

phrase_set!(
    /// Words that describe an alarm or reminder without giving it a subject.
    REQUEST_MODIFIERS = "early|backup|usual|regular|normal|recurring|repeating|daily|weekly|loud,
    quiet|silent|extra|morning|evening"
);

/// Returns one task for each occurrence that the clause lists, which is usually one.
pub fn build_tasks(
    all_chunks: &[Chunk],
    clause: &Clause,
    inherited: Inherited,
    captured_at: &ZonedDateTime,
) -> Vec<ExtractedTask> {
    let chunks = &all_chunks[clause.range.clone()];
    let reminder = clause
        .reminder
        .or(inherited.reminder)
        .unwrap_or(Reminder::None);
    let hints = HourHints {
        day_part: find_day_part_hint(chunks, clause),
        is_bare_alarm: reminder == Reminder::Alarm && !has_subject(chunks),
    };
    let selection = select_schedule(
        chunks,
        !clause.starts_with_verb(all_chunks),
        captured_at.date(),
    );
    let alternatives = selection
        .alternatives
        .iter()
        .map(|alternative| alternative.fill_from(selection.schedule));
    let dues: Option<Vec<Due>> = std::iter::once(selection.schedule)
        .chain(alternatives)
        .map(|schedule| {
            resolve_schedule(
                apply_inherited_schedule(schedule, inherited.schedule),
                hints,
                captured_at,
            )
        })
        .collect();

    // The title keeps a date that cannot be resolved, and the date that a lead time counts from.
    let (dues, field_indices) = match dues {
        None => (vec![Due::default()], Vec::new()),
        Some(dues) => {
            apply_lead_time(chunks, &dues, captured_at).unwrap_or((dues, selection.chunk_indices))
        }
    };
    let mut title = build_title(chunks, &field_indices);
    if let Some(range) = inherited.omitted_words {
        title = format!("{} {title}", build_title(&all_chunks[range], &[]));
    }
    let Some(title) = complete_title(&title, chunks, reminder) else {
        return Vec::new();
    };
    dues.into_iter()
        .map(|due| ExtractedTask {
            title: title.clone(),
            notes: None,
            due_date: due.date,
            due_time: due.time,
            priority: clause.priority.unwrap_or(Priority::None),
            reminder,
        })
        .collect()
}

/// Returns `dues` moved ahead by the lead time in `chunks`, and the index of its chunk.
fn apply_lead_time(
    chunks: &[Chunk],
    dues: &[Due],
    captured_at: &ZonedDateTime,
) -> Option<(Vec<Due>, Vec<usize>)> {
    let (index, lead_time) =
        chunks
            .iter()
            .enumerate()
            .find_map(|(index, chunk)| match chunk.kind {
                ChunkKind::LeadTime(lead_time) => Some((index, lead_time)),
                _ => None,
            })?;
    let earlier_dues = dues
        .iter()
        .map(|due| subtract_lead_time(*due, lead_time, captured_at));
    Some((earlier_dues.collect::<Option<_>>()?, vec![index]))
}

/// Names a request that has no subject. Returns `None` if there is neither a subject nor a request.
fn complete_title(title: &str, chunks: &[Chunk], reminder: Reminder) -> Option<String> {
    let request_name = match reminder {
        Reminder::Alarm => "alarm",
        Reminder::Notification => "reminder",
        Reminder::None => return (!title.is_empty()).then(|| capitalize_title(title)),
    };
    if has_subject(chunks) && !title.is_empty() {
        return Some(capitalize_title(title));
    }
    // "early" and "every day" become "Early alarm every day".
    let modifier_count = title
        .split(' ')
        .take_while(|word| REQUEST_MODIFIERS.contains(&word.to_lowercase()))
        .count();
    let mut words: Vec<&str> = title.split_whitespace().collect();
    words.insert(modifier_count, request_name);
    Some(capitalize_title(&words.join(" ")))
}

fn has_subject(chunks: &[Chunk]) -> bool {
    chunks.iter().any(|chunk| {
        chunk.is_emoji() || chunk.is_word() && !REQUEST_MODIFIERS.contains(chunk.start.word())
    })
}

fn find_day_part_hint(chunks: &[Chunk], clause: &Clause) -> Option<DayPart> {
    let title_hint = chunks
        .iter()
        .filter(|chunk| chunk.is_word())
        .find_map(|chunk| match chunk.start.word() {
            "dinner" | "supper" | "bedtime" => Some(DayPart::Evening),
            "bed" if chunk.start.previous_word() == "to" => Some(DayPart::Night),
            "breakfast" => Some(DayPart::Morning),
            _ if chunk.start.is_at(&WAKING_PHRASES) && chunk.start.previous_word() != "the" => {
                Some(DayPart::Morning)
            }
            word => DayPart::from_word(word).filter(|_| word != "eve"),
        });
    title_hint.or(clause.is_wake_request.then_some(DayPart::Morning))
}
