//! Picks the mentions that give a task's date and time. The others stay in its title.

use super::corrections::apply_correction;
use super::{Certainty, Clock, Mention, NOON, Schedule};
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
pub fn select_schedule(chunks: &[Chunk], is_event: bool) -> Selection {
    let mut mentions: Vec<(usize, &Mention)> = chunks
        .iter()
        .enumerate()
        .filter_map(|(index, chunk)| Some((index, chunk.get_mention()?)))
        .collect();
    mentions.sort_by_key(|(_, mention)| std::cmp::Reverse(mention.certainty));

    let mut selection = Selection::default();
    let mut primary: Option<(usize, Certainty)> = None;
    for (index, mention) in mentions {
        let merged = match primary {
            None => {
                (is_event || mention.certainty > Certainty::Attributive).then_some(mention.schedule)
            }
            Some((primary_index, certainty)) => {
                let is_compatible = match mention.certainty {
                    // "remind me at 5 to buy tickets for Friday" rings today.
                    Certainty::Incidental => is_event || certainty != Certainty::Requested,
                    Certainty::Attributive => {
                        certainty != Certainty::Requested && (is_event || index < primary_index)
                    }
                    Certainty::Stated | Certainty::Requested => true,
                };
                selection
                    .schedule
                    .merge(mention.schedule)
                    .filter(|merged| is_compatible && is_consistent(merged))
            }
        };
        let Some(merged) = merged else { continue };
        primary.get_or_insert((index, mention.certainty));
        selection.schedule = merged;
        selection.chunk_indices.push(index);
        if selection.alternatives.is_empty() {
            selection.alternatives.clone_from(&mention.alternatives);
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

/// False for the two mentions of "remind me tonight about the flight at 7am".
fn is_consistent(schedule: &Schedule) -> bool {
    match (schedule.day_part, schedule.clock) {
        (Some(day_part), Some(Clock::Exact(minutes))) => day_part.is_morning() == (minutes < NOON),
        _ => true,
    }
}
