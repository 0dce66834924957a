//! Half-open time intervals and the free time between them.

use jiff::{SignedDuration, Timestamp};

/// The instants from `start`, inclusive, to `end`, exclusive.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub struct Interval {
    pub start: Timestamp,
    pub end: Timestamp,
}

impl Interval {
    pub fn from_duration(start: Timestamp, duration_min: u32) -> Self {
        let end = start + SignedDuration::from_mins(duration_min.into());
        Self { start, end }
    }

    /// An empty interval overlaps nothing.
    pub fn overlaps(self, other: Self) -> bool {
        self.start.max(other.start) < self.end.min(other.end)
    }

    pub fn contains(self, other: Self) -> bool {
        self.start <= other.start && other.end <= self.end
    }

    /// Returns the number of whole minutes, or 0 if `end` precedes `start`.
    pub fn count_minutes(self) -> u32 {
        u32::try_from(self.start.duration_until(self.end).as_mins()).unwrap_or(0)
    }
}

/// Rounds `timestamp` up to a multiple of `step_min` minutes.
pub fn round_up(timestamp: Timestamp, step_min: i64) -> Timestamp {
    let step_nanos = SignedDuration::from_mins(step_min).as_nanos();
    let remaining_nanos = (-timestamp.as_nanosecond()).rem_euclid(step_nanos);
    timestamp + SignedDuration::from_nanos_i128(remaining_nanos)
}

/// Returns the parts of `window` that no busy interval covers, in order, each starting on a whole
/// minute. `busy_intervals` may be unsorted, overlap each other and extend past `window`.
pub fn find_gaps(window: Interval, mut busy_intervals: Vec<Interval>) -> Vec<Interval> {
    busy_intervals.retain(|busy| busy.overlaps(window));
    busy_intervals.sort_unstable();

    let mut gaps = Vec::new();
    let mut start = window.start;
    for busy in busy_intervals {
        gaps.push(Interval {
            start,
            end: busy.start,
        });
        start = start.max(round_up(busy.end, 1));
    }
    gaps.push(Interval {
        start,
        end: window.end,
    });
    gaps.retain(|gap| gap.count_minutes() > 0);
    gaps
}
