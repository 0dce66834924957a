//! Places a day's tasks in its free time. Pure rules with no I/O.

mod bin_packing;
mod gap_assignment;
mod interval;
mod local_time;
mod ranking;
mod schedule;
#[cfg(test)]
mod tests;

pub use interval::Interval;
pub use local_time::resolve_local_time;
pub use ranking::{Candidate, apply_ranking, rank_candidates, shuffle_candidates};
pub use schedule::{Day, Schedule, UnscheduledReason, build_schedule};
