//! Chooses which ranked tasks fit and the gap that each one goes in.

use std::collections::HashSet;

use super::bin_packing::{NodeBudget, find_packing};

/// Once this many search nodes are spent, the remaining decisions are made by first fit.
const MAX_SEARCH_NODES: usize = 100_000;

/// Returns a gap index for each of `durations`, which are in rank order. It is `None` only if no
/// arrangement holds that task together with the assigned tasks ranked above it.
pub fn assign_gaps(durations: &[u32], capacities: &[u32]) -> Vec<Option<usize>> {
    let mut assignment = Assignment {
        capacities: capacities.to_vec(),
        free_minutes: capacities.to_vec(),
        durations: Vec::new(),
        gap_indices: Vec::new(),
        failed_reservations: HashSet::new(),
        budget: NodeBudget(MAX_SEARCH_NODES),
    };

    // Tasks are only ever added, so a duration that failed once rules out every longer one.
    let mut shortest_rejected = u32::MAX;
    let mut assigned_ranks = Vec::new();
    for (rank, &duration) in durations.iter().enumerate() {
        if duration < shortest_rejected && assignment.try_add_task(duration) {
            assigned_ranks.push(rank);
        } else {
            shortest_rejected = shortest_rejected.min(duration);
        }
    }

    let mut gap_indices = vec![None; durations.len()];
    for (rank, gap_index) in assigned_ranks
        .into_iter()
        .zip(assignment.into_earliest_gaps())
    {
        gap_indices[rank] = Some(gap_index);
    }
    gap_indices
}

/// A valid arrangement of the tasks that are not yet fixed in a gap.
struct Assignment {
    /// The minutes in each gap that these tasks may use.
    capacities: Vec<u32>,
    /// `capacities` less the durations assigned to each gap.
    free_minutes: Vec<u32>,
    durations: Vec<u32>,
    gap_indices: Vec<usize>,
    /// Pairs of a gap index and a duration for which a search has failed, and would fail again.
    failed_reservations: HashSet<(usize, u32)>,
    budget: NodeBudget,
}

impl Assignment {
    fn try_add_task(&mut self, duration: u32) -> bool {
        self.durations.push(duration);
        if let Some(gap_index) = self.free_minutes.iter().position(|&free| free >= duration) {
            self.free_minutes[gap_index] -= duration;
            self.gap_indices.push(gap_index);
            return true;
        }
        let is_added = self.try_repack();
        if !is_added {
            self.durations.pop();
        }
        is_added
    }

    /// Fixes each task, in rank order, in the earliest gap that leaves room for the tasks after it.
    fn into_earliest_gaps(mut self) -> Vec<usize> {
        let mut earliest_gaps = Vec::new();
        while !self.durations.is_empty() {
            let duration = self.durations.remove(0);
            let current_gap = self.gap_indices.remove(0);
            self.free_minutes[current_gap] += duration;
            // `current_gap` now has room for `duration`, so the loop always reaches the `break`.
            for gap_index in 0..=current_gap {
                if self.try_reserve(gap_index, duration) {
                    earliest_gaps.push(gap_index);
                    break;
                }
            }
        }
        earliest_gaps
    }

    /// Takes `duration` out of a gap's capacity, if the tasks can be arranged in what remains.
    fn try_reserve(&mut self, gap_index: usize, duration: u32) -> bool {
        if self.capacities[gap_index] < duration {
            return false;
        }
        self.capacities[gap_index] -= duration;
        if self.free_minutes[gap_index] >= duration {
            self.free_minutes[gap_index] -= duration;
            return true;
        }
        let reservation = (gap_index, duration);
        let is_reserved = !self.failed_reservations.contains(&reservation) && self.try_repack();
        if !is_reserved {
            self.failed_reservations.insert(reservation);
            self.capacities[gap_index] += duration;
        }
        is_reserved
    }

    /// Searches for an arrangement of `durations` in `capacities`, and adopts it if there is one.
    fn try_repack(&mut self) -> bool {
        let Some(gap_indices) = find_packing(&self.durations, &self.capacities, &mut self.budget)
        else {
            return false;
        };
        self.free_minutes.clone_from(&self.capacities);
        for (&duration, &gap_index) in self.durations.iter().zip(&gap_indices) {
            self.free_minutes[gap_index] -= duration;
        }
        self.gap_indices = gap_indices;
        true
    }
}
