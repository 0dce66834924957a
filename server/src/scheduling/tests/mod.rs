//! Tests of the scheduling rules, and their builders.

mod brute_force;
mod fixed_tasks;
mod flexible_tasks;
mod properties;
mod ranking;

use jiff::Timestamp;

use super::{Candidate, Day, Interval, UnscheduledReason, build_schedule};
use crate::tasks::Priority;

/// Parses `HH:mm` or `HH:mm:ss` on 2027-01-11 in UTC.
fn parse_time(time: &str) -> Timestamp {
    format!("2027-01-11T{time}Z").parse().unwrap()
}

fn build_interval(start: &str, end: &str) -> Interval {
    Interval {
        start: parse_time(start),
        end: parse_time(end),
    }
}

/// Builds a future day with the given window and events.
fn build_day(window_start: &str, window_end: &str, events: &[(&str, &str)]) -> Day {
    Day {
        window: build_interval(window_start, window_end),
        now: Timestamp::UNIX_EPOCH,
        events: events
            .iter()
            .map(|(start, end)| build_interval(start, end))
            .collect(),
        kept_blocks: Vec::new(),
    }
}

fn build_candidate(task_id: &str, duration_min: u32) -> Candidate {
    Candidate {
        task_id: task_id.to_owned().try_into().unwrap(),
        title: task_id.to_owned().try_into().unwrap(),
        duration_min,
        priority: Priority::None,
        is_dated: false,
        fixed_start: None,
        is_planned_on_another_day: false,
        created_at: Timestamp::UNIX_EPOCH,
    }
}

/// Returns each placement as `task_id HH:mm`.
fn list_starts(day: &Day, candidates: &[Candidate]) -> Vec<String> {
    let placements = build_schedule(day, candidates).placements.into_iter();
    placements
        .map(|(task, block)| format!("{} {}", task.task_id, block.start.strftime("%H:%M")))
        .collect()
}

fn list_unscheduled<'a>(
    day: &Day,
    candidates: &'a [Candidate],
) -> Vec<(&'a str, UnscheduledReason)> {
    let unscheduled = build_schedule(day, candidates).unscheduled.into_iter();
    unscheduled
        .map(|(task, reason)| (&*task.task_id, reason))
        .collect()
}
