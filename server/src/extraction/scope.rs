//! Carries an opening date, a request or a verb over to the later tasks that it covers.

use std::ops::Range;

use super::chunks::{Chunk, ChunkKind, Separator};
use super::clause::Clause;
use super::ellipsis::find_omitted_words;
use super::schedule::Schedule;
use crate::tasks::Reminder;

/// The fields that a task takes from the ones before it.
#[derive(Default)]
pub struct Inherited {
    pub schedule: Schedule,
    pub reminder: Option<Reminder>,
    /// Indices of the chunks of an earlier task that open this one's title.
    pub omitted_words: Option<Range<usize>>,
}

#[derive(Default)]
pub struct Scope {
    /// From a line such as "Tomorrow:", which covers the lines below it.
    heading: Inherited,
    /// From a date that opens the sentence.
    opening_schedule: Option<Schedule>,
    /// The last task that has a request of its own, while later tasks can still share it.
    request: Option<Clause>,
    /// The last task that omits no words.
    complete_task: Clause,
}

impl Scope {
    /// Returns what `task` inherits, and records what it passes on. Call it for each task in order.
    pub fn enter_task(&mut self, chunks: &[Chunk], task: &Clause) -> Inherited {
        if task.starts_sentence() {
            (self.opening_schedule, self.request) = (None, None);
        }
        if let Some(heading) = find_heading(chunks, task) {
            self.heading = Inherited {
                schedule: heading.schedule.unwrap_or_default(),
                reminder: heading.reminder,
                omitted_words: None,
            };
        }
        let mut inherited = Inherited {
            schedule: self.opening_schedule.unwrap_or(self.heading.schedule),
            reminder: self.heading.reminder,
            omitted_words: find_omitted_words(chunks, &self.complete_task, task),
        };
        if inherited.omitted_words.is_none() {
            self.complete_task = task.clone();
        }
        self.request = self
            .request
            .take()
            .filter(|request| shares_request(chunks, request, task));
        if let Some(request) = &self.request {
            inherited.reminder = request.reminder;
            inherited.schedule = request.opening_schedule.unwrap_or(inherited.schedule);
        }
        if task.reminder.is_some() {
            self.request = Some(task.clone());
        }
        if let Some(opening) = find_opening_schedule(chunks, task) {
            let opening = apply_inherited_schedule(opening, inherited.schedule);
            // The time of "tomorrow at 3 I have the dentist" is that event's alone.
            self.opening_schedule = Some(if task.starts_with_verb(chunks) {
                opening
            } else {
                Schedule {
                    clock: None,
                    elapsed_seconds: None,
                    ..opening
                }
            });
        }
        inherited
    }
}

/// Completes the task's `own` schedule. Its own day replaces everything inherited.
pub fn apply_inherited_schedule(own: Schedule, inherited: Schedule) -> Schedule {
    match own {
        _ if own.has_day() => own,
        Schedule {
            day_part: Some(_), ..
        } => own.fill_from(Schedule {
            clock: None,
            ..inherited
        }),
        _ => own.fill_from(inherited),
    }
}

/// Returns the schedule that comes before the task's words and before any request.
fn find_opening_schedule(chunks: &[Chunk], task: &Clause) -> Option<Schedule> {
    let length = chunks[task.range.clone()].iter().position(|chunk| {
        matches!(
            chunk.kind,
            ChunkKind::Word | ChunkKind::Request(_) | ChunkKind::LeadIn(_)
        )
    })?;
    Clause::from_range(chunks, task.range.start..task.range.start + length).schedule
}

/// Returns the lines of `task` that come before the line of its first word.
fn find_heading(chunks: &[Chunk], task: &Clause) -> Option<Clause> {
    let length = chunks[task.range.start..task.first_word?]
        .iter()
        .rposition(|chunk| chunk.get_separator() == Some(Separator::Line))?;
    Some(Clause::from_range(
        chunks,
        task.range.start..task.range.start + length,
    ))
    .filter(|heading| heading.schedule.is_some() || heading.reminder.is_some())
}

/// True for the second task of "remind me to call Jo and (to) buy milk".
fn shares_request(chunks: &[Chunk], request: &Clause, task: &Clause) -> bool {
    let Some(first_word) = task.first_word else {
        return false;
    };
    if task.reminder.is_some() || task.lead_in.is_some() || !request.has_words() {
        return false;
    }
    let opening = &chunks[task.range.start..first_word];
    if opening
        .iter()
        .any(|chunk| matches!(chunk.kind, ChunkKind::Connective))
    {
        return true;
    }
    let is_new_thought = task.separator.is_none()
        || opening.iter().any(|chunk| {
            matches!(chunk.kind, ChunkKind::Filler) || matches!(chunk.start.word(), "oh" | "also")
        });
    let is_parallel = if task.schedule.is_some() {
        request.opening_schedule.is_none()
    } else {
        !request.has_trailing_schedule()
    };
    // "remind me to call Jo at 3 and Tom at 4"
    let omits_verb = request.has_trailing_schedule()
        && task.has_trailing_schedule()
        && !task.starts_with_verb(chunks)
        && !task.has_event_noun
        && !task.has_auxiliary;
    request.reminder == Some(Reminder::Notification)
        && !is_new_thought
        && is_parallel
        && (omits_verb || request.starts_with_verb(chunks) == task.starts_with_verb(chunks))
}
