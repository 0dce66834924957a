//! Exact bin packing under a node budget. Sizes and capacities are in minutes.
//!
//! The search fills one bin at a time, smallest first. It prunes a branch whose unpacked items
//! exceed the remaining capacity, that another fill of the same bin dominates, or that reaches a
//! state already known to fail.

use std::collections::{BTreeMap, HashSet};

/// Items fit only if their whole units fit in the bins' whole units, for any unit. Most durations are
/// multiples of 5 minutes, so units of 5/4, 5/3, 5/2 and multiples of 5 minutes expose the parts of a
/// gap that no task can use.
const BOUND_UNITS_SEC: [u32; 9] = [60, 75, 100, 120, 150, 300, 600, 900, 1800];

/// A number of whole units for each of `BOUND_UNITS_SEC`.
type UnitCounts = [u32; BOUND_UNITS_SEC.len()];

/// The number of search nodes that remain for one schedule.
pub struct NodeBudget(pub usize);

impl NodeBudget {
    /// Deducts `node_count` and returns whether any budget remains.
    fn try_spend(&mut self, node_count: usize) -> bool {
        self.0 = self.0.saturating_sub(node_count);
        self.0 > 0
    }
}

/// Returns a bin index for each of `sizes` such that no bin exceeds its capacity, or `None` if there
/// is no such packing or `budget` runs out first.
pub fn find_packing(
    sizes: &[u32],
    capacities: &[u32],
    budget: &mut NodeBudget,
) -> Option<Vec<usize>> {
    // Charging for the set-up bounds the time of many short searches too.
    if !budget.try_spend(sizes.len() + capacities.len()) {
        return None;
    }

    let mut items_by_size = BTreeMap::<u32, Vec<usize>>::new();
    for (item_index, &size) in sizes.iter().enumerate() {
        items_by_size.entry(size).or_default().push(item_index);
    }
    let (distinct_sizes, mut item_indices): (Vec<_>, Vec<_>) =
        items_by_size.into_iter().rev().unzip();
    let mut bin_indices: Vec<usize> = (0..capacities.len()).collect();
    bin_indices.sort_by_key(|&index| capacities[index]);
    let sorted_capacities: Vec<u32> = bin_indices.iter().map(|&index| capacities[index]).collect();

    let mut search = Search {
        available_units: count_available_units(&sorted_capacities),
        capacities: sorted_capacities,
        sizes: distinct_sizes,
        unpacked_counts: item_indices
            .iter()
            .map(|indices| indices.len() as u32)
            .collect(),
        packed_items: Vec::new(),
        failed_states: HashSet::new(),
        budget,
    };
    if !search.fill_bins_from(0) {
        return None;
    }

    // Items of one size are interchangeable, so any of them can take a packed item's bin.
    let mut packing = vec![0; sizes.len()];
    for item in search.packed_items {
        packing[item_indices[item.size_index].pop()?] = bin_indices[item.bin_index];
    }
    Some(packing)
}

/// Returns the whole units in the bins from each index on, up to and including `capacities.len()`.
fn count_available_units(capacities: &[u32]) -> Vec<UnitCounts> {
    let mut available_units = vec![UnitCounts::default(); capacities.len() + 1];
    for (index, &capacity) in capacities.iter().enumerate().rev() {
        available_units[index] = available_units[index + 1];
        add_units(&mut available_units[index], capacity, 1);
    }
    available_units
}

/// Adds the whole units in `count` lengths of `minutes` to `unit_counts`.
fn add_units(unit_counts: &mut UnitCounts, minutes: u32, count: u32) {
    for (unit_count, unit_sec) in unit_counts.iter_mut().zip(BOUND_UNITS_SEC) {
        *unit_count += minutes * 60 / unit_sec * count;
    }
}

struct PackedItem {
    size_index: usize,
    bin_index: usize,
}

struct Search<'a> {
    /// Ascending.
    capacities: Vec<u32>,
    available_units: Vec<UnitCounts>,
    /// Distinct and descending.
    sizes: Vec<u32>,
    /// The number of unpacked items of each of `sizes`.
    unpacked_counts: Vec<u32>,
    packed_items: Vec<PackedItem>,
    /// Pairs of a bin index and the `unpacked_counts` that do not fit in the bins from that index on.
    failed_states: HashSet<(usize, Vec<u32>)>,
    budget: &'a mut NodeBudget,
}

impl Search<'_> {
    /// Packs the unpacked items into the bins from `bin_index` on.
    fn fill_bins_from(&mut self, bin_index: usize) -> bool {
        if self.unpacked_counts.iter().all(|&count| count == 0) {
            return true;
        }
        if self.exceeds_capacity(bin_index) {
            return false;
        }
        let state = (bin_index, self.unpacked_counts.clone());
        if self.failed_states.contains(&state) {
            return false;
        }
        let is_packed = self.fill_bin(bin_index, 0, self.capacities[bin_index]);
        if !is_packed {
            self.failed_states.insert(state);
        }
        is_packed
    }

    /// Adds items no larger than `sizes[first_size_index]` to a bin, then fills the later bins.
    fn fill_bin(&mut self, bin_index: usize, first_size_index: usize, free_space: u32) -> bool {
        if !self.budget.try_spend(1) {
            return false;
        }
        for size_index in first_size_index..self.sizes.len() {
            let size = self.sizes[size_index];
            if self.unpacked_counts[size_index] == 0 || size > free_space {
                continue;
            }
            self.unpacked_counts[size_index] -= 1;
            self.packed_items.push(PackedItem {
                size_index,
                bin_index,
            });
            if self.fill_bin(bin_index, size_index, free_space - size) {
                return true;
            }
            self.packed_items.pop();
            self.unpacked_counts[size_index] += 1;
        }
        !self.is_dominated(bin_index, free_space) && self.fill_bins_from(bin_index + 1)
    }

    /// Whether the unpacked items hold more whole units, of any length, than the bins from `bin_index` on.
    fn exceeds_capacity(&self, bin_index: usize) -> bool {
        let mut required_units = UnitCounts::default();
        for (&size, &count) in self.sizes.iter().zip(&self.unpacked_counts) {
            add_units(&mut required_units, size, count);
        }
        let mut unit_counts = required_units.iter().zip(&self.available_units[bin_index]);
        unit_counts.any(|(required, available)| required > available)
    }

    /// Whether an unpacked item could be added to the bin, or replace a smaller item in it. The fuller
    /// bin would leave an easier problem, so the current fill need not be explored.
    fn is_dominated(&self, bin_index: usize, free_space: u32) -> bool {
        let bin_items = self
            .packed_items
            .iter()
            .rev()
            .take_while(|item| item.bin_index == bin_index);
        let mut replaced_sizes = bin_items.map(|item| self.sizes[item.size_index]).chain([0]);
        replaced_sizes.any(|replaced_size| {
            let mut unpacked = self.sizes.iter().zip(&self.unpacked_counts);
            unpacked.any(|(&size, &count)| {
                count > 0 && size > replaced_size && size <= replaced_size + free_space
            })
        })
    }
}
