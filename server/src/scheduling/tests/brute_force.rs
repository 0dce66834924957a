//! An exhaustive reference scheduler that shares no code with the real one.

use jiff::SignedDuration;

use crate::scheduling::{Day, Interval};

/// Returns the start minute, counted from the window's start, of each task that fits.
pub fn find_start_minutes(day: &Day, durations: &[u32]) -> Vec<Option<u32>> {
    let gaps = list_gaps(day);
    let mut capacities: Vec<u32> = gaps.iter().map(|&(_, length)| length).collect();

    let mut selected_durations = Vec::new();
    let mut selected_ranks = Vec::new();
    for (rank, &duration) in durations.iter().enumerate() {
        selected_durations.push(duration);
        if find_first_arrangement(&selected_durations, &mut capacities).is_some() {
            selected_ranks.push(rank);
        } else {
            selected_durations.pop();
        }
    }

    let arrangement = find_first_arrangement(&selected_durations, &mut capacities).unwrap();
    let mut next_starts: Vec<u32> = gaps.iter().map(|&(start, _)| start).collect();
    let mut start_minutes = vec![None; durations.len()];
    for (rank, gap_index) in selected_ranks.into_iter().zip(arrangement) {
        start_minutes[rank] = Some(next_starts[gap_index]);
        next_starts[gap_index] += durations[rank];
    }
    start_minutes
}

/// Returns the start minute and length of each run of free minutes.
fn list_gaps(day: &Day) -> Vec<(u32, u32)> {
    let mut gaps: Vec<(u32, u32)> = Vec::new();
    for minute in 0..day.window.count_minutes() {
        let instant = day.window.start + SignedDuration::from_mins(minute.into());
        if day
            .events
            .iter()
            .any(|&Interval { start, end }| start <= instant && instant < end)
        {
            continue;
        }
        match gaps.last_mut() {
            Some((start, length)) if *start + *length == minute => *length += 1,
            _ => gaps.push((minute, 1)),
        }
    }
    gaps
}

/// Tries every gap for every task, and returns the lexicographically first gap indices that fit.
fn find_first_arrangement(durations: &[u32], capacities: &mut [u32]) -> Option<Vec<usize>> {
    let Some((&duration, later_durations)) = durations.split_first() else {
        return Some(Vec::new());
    };
    if durations.iter().sum::<u32>() > capacities.iter().sum()
        || durations.iter().max() > capacities.iter().max()
    {
        return None;
    }
    for gap_index in 0..capacities.len() {
        if capacities[gap_index] < duration {
            continue;
        }
        capacities[gap_index] -= duration;
        let later_gaps = find_first_arrangement(later_durations, capacities);
        capacities[gap_index] += duration;
        if let Some(later_gaps) = later_gaps {
            return Some([vec![gap_index], later_gaps].concat());
        }
    }
    None
}
