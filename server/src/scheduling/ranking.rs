//! The order in which tasks claim free time.

use std::cmp::Reverse;

use jiff::Timestamp;
use rand::Rng;
use rand::seq::SliceRandom;

use crate::{
    tasks::{Priority, Title},
    types::RecordId,
};

/// An open task that is due on the planned day or undated.
#[derive(Clone, Debug)]
pub struct Candidate {
    pub task_id: RecordId,
    pub title: Title,
    pub duration_min: u32,
    pub priority: Priority,
    pub is_dated: bool,
    /// The task's due time, if it has one on the planned day.
    pub fixed_start: Option<Timestamp>,
    /// Whether the task is undated and has a block still ahead on another day.
    pub is_planned_on_another_day: bool,
    pub created_at: Timestamp,
}

impl Candidate {
    /// Whether the candidate's rank decides its start time.
    pub fn is_flexible(&self) -> bool {
        self.fixed_start.is_none() && !self.is_planned_on_another_day
    }
}

/// Sorts dated before undated, then by priority, then oldest first.
pub fn rank_candidates(candidates: &mut [Candidate]) {
    candidates.sort_unstable_by(|a, b| (a.created_at, &a.task_id).cmp(&(b.created_at, &b.task_id)));
    sort_by_importance(candidates);
}

/// Sorts dated before undated, then by priority, then at random.
pub fn shuffle_candidates(candidates: &mut [Candidate], rng: &mut impl Rng) {
    candidates.shuffle(rng);
    sort_by_importance(candidates);
}

/// Moves the candidates at `ranked_indices` to the front, in that order. Unknown and repeated indices
/// are ignored and the other candidates keep their order, so the result is always a permutation.
pub fn apply_ranking(candidates: Vec<Candidate>, ranked_indices: &[usize]) -> Vec<Candidate> {
    let mut unranked: Vec<_> = candidates.into_iter().map(Some).collect();
    let mut ranked: Vec<_> = ranked_indices
        .iter()
        .filter_map(|&index| unranked.get_mut(index)?.take())
        .collect();
    ranked.extend(unranked.into_iter().flatten());
    ranked
}

fn sort_by_importance(candidates: &mut [Candidate]) {
    candidates.sort_by_key(|candidate| Reverse((candidate.is_dated, candidate.priority)));
}
