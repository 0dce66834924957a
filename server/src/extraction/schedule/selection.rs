//! Picks the mentions that give a task's date and time. The others stay in its title.

use jiff::civil::Date;

use super::corrections::apply_correction;
use super::day_resolution::resolve_day;
use super::{Certainty, Clock, Day, Mention, NOON, Schedule};
use crate::extraction::chunks::{Chunk, ChunkKind};

#[derive(Default)]
pub struct Selection {
    pub schedule: Schedule,
    /// Further occurrences of the same task.
    pub alternatives: Vec<Schedule>,
    /// Ascending indices of the chunks that became fields.
    pub chunk_indices: Vec<usize>,
}

/// `is_event` says that the task names an event, which "Monday's" then dates, and not an action.
pub fn select_schedule(chunks: &[Chunk], is_event: bool, today: Date) -> Selection {
    let mut mentions: Vec<(usize, &Mention)> = chunks
        .iter()
        .enumerate()
        .filter_map(|(index, chunk)| Some((index, chunk.get_mention()?)))
        .collect();
    // In "call Jo tomorrow, no, call her today", the restated task has the date.
    let last_retraction = chunks.iter().rposition(Chunk::is_retraction);
    mentions.sort_by_key(|(index, mention)| {
        std::cmp::Reverse((mention.certainty, Some(*index) > last_retraction))
    });

    let mut selection = Selection::default();
    if let Some((&(primary_index, primary), others)) = mentions.split_first()
        && (is_event || primary.certainty > Certainty::Attributive)
    {
        selection.add_mention(primary_index, primary, primary.schedule);
        let is_requested = primary.certainty == Certainty::Requested;
        for &(index, mention) in others {
            let can_complete = match mention.certainty {
                Certainty::Attributive => !is_requested && (is_event || index < primary_index),
                // "remind me at 5 to buy tickets for Friday" rings today.
                Certainty::Incidental => !is_requested || is_event,
                Certainty::Stated | Certainty::Requested => true,
            };
            let is_adjacent = index.abs_diff(primary_index) <= 2
                && !chunks[index.midpoint(primary_index)].is_word();
            let merged = selection
                .schedule
                .merge(mention.schedule)
                .filter(|merged| can_complete && is_consistent(merged));
            let restated = || {
                merge_restated_day(selection.schedule, mention.schedule, today)
                    .filter(|_| is_adjacent)
            };
            if let Some(schedule) = merged.or_else(restated) {
                selection.add_mention(index, mention, schedule);
            } else if is_requested && index < primary_index {
                // "dentist on Friday at 3, remind me at 2" rings on Friday.
                selection.schedule = selection.schedule.fill_from(Schedule {
                    clock: None,
                    day_part: None,
                    ..mention.schedule
                });
            }
        }
    }
    for (index, chunk) in chunks.iter().enumerate() {
        if let ChunkKind::Correction(correction) = chunk.kind {
            selection.schedule = apply_correction(selection.schedule, correction);
            selection.chunk_indices.push(index);
        }
    }
    selection.chunk_indices.sort_unstable();
    selection
}

impl Selection {
    fn add_mention(&mut self, index: usize, mention: &Mention, merged_schedule: Schedule) {
        self.schedule = merged_schedule;
        self.chunk_indices.push(index);
        if self.alternatives.is_empty() {
            self.alternatives.clone_from(&mention.alternatives);
        }
    }
}

/// Merges two names for one day, as in "March 1st, Monday at 6".
fn merge_restated_day(first: Schedule, second: Schedule, today: Date) -> Option<Schedule> {
    let (weekdays, with_weekday, with_date) = match (first.day?, second.day?) {
        (_, Day::Weekdays(weekdays)) => (weekdays, second, first),
        (Day::Weekdays(weekdays), _) => (weekdays, first, second),
        _ => return None,
    };
    let date = resolve_day(with_date.day?, today, true)?;
    with_date
        .merge(Schedule {
            day: None,
            ..with_weekday
        })
        .filter(|_| weekdays.contains(date.weekday()))
}

/// False for the two mentions of "remind me tonight about the flight at 7am".
fn is_consistent(schedule: &Schedule) -> bool {
    match (schedule.day_part, schedule.clock) {
        (Some(day_part), Some(Clock::Exact(minutes))) => day_part.is_morning() == (minutes < NOON),
        _ => true,
    }
}
