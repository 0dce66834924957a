//! Builds a day's schedule: tasks with a due time first, then the ranked tasks in the gaps.

use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::gap_assignment::assign_gaps;
use super::interval::{Interval, find_gaps, round_up};
use super::ranking::Candidate;

const START_STEP_MIN: i64 = 5;

/// Why a task is listed under "Didn't fit".
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum UnscheduledReason {
    /// No arrangement holds the task together with the tasks ranked above it.
    NoFreeTime,
    /// At its due time, the task would start before the window or end after it.
    OutsideWindow,
    /// The task's due time precedes the earliest start of a plan for today.
    DueTimePassed,
    /// At its due time, the task would overlap a busy interval.
    OverlapsEvent,
    /// At its due time, the task would overlap an earlier task's block.
    OverlapsTask,
    /// The task is undated and has a block still ahead on another day.
    PlannedOnAnotherDay,
}

/// The constraints on a schedule.
#[derive(Clone, Debug)]
pub struct Day {
    pub window: Interval,
    pub now: Timestamp,
    pub events: Vec<Interval>,
    /// The blocks that a replanned day keeps.
    pub kept_blocks: Vec<Interval>,
}

/// Holds every candidate exactly once.
#[derive(Debug, Default)]
pub struct Schedule<'a> {
    /// Sorted by start.
    pub placements: Vec<(&'a Candidate, Interval)>,
    /// Tasks with a due time, then tasks without free time by rank, then tasks planned elsewhere.
    pub unscheduled: Vec<(&'a Candidate, UnscheduledReason)>,
}

/// Schedules `candidates`, which are in rank order.
pub fn build_schedule<'a>(day: &Day, candidates: &'a [Candidate]) -> Schedule<'a> {
    let mut schedule = Schedule::default();
    schedule.place_fixed_tasks(day, candidates);
    schedule.place_flexible_tasks(day, candidates);
    for candidate in candidates
        .iter()
        .filter(|candidate| candidate.is_planned_on_another_day)
    {
        schedule
            .unscheduled
            .push((candidate, UnscheduledReason::PlannedOnAnotherDay));
    }
    schedule.placements.sort_by_key(|&(_, interval)| interval);
    schedule
}

impl Day {
    fn get_earliest_start(&self) -> Timestamp {
        self.window.start.max(round_up(self.now, START_STEP_MIN))
    }

    fn find_conflict(
        &self,
        interval: Interval,
        previous_block: Option<&Interval>,
    ) -> Option<UnscheduledReason> {
        let overlaps_interval = |other: &Interval| other.overlaps(interval);
        if !self.window.contains(interval) {
            Some(UnscheduledReason::OutsideWindow)
        } else if interval.start < self.get_earliest_start() {
            Some(UnscheduledReason::DueTimePassed)
        } else if self.events.iter().any(overlaps_interval) {
            Some(UnscheduledReason::OverlapsEvent)
        } else if self
            .kept_blocks
            .iter()
            .chain(previous_block)
            .any(overlaps_interval)
        {
            Some(UnscheduledReason::OverlapsTask)
        } else {
            None
        }
    }
}

impl<'a> Schedule<'a> {
    fn place_fixed_tasks(&mut self, day: &Day, candidates: &'a [Candidate]) {
        let mut fixed_tasks: Vec<_> = candidates
            .iter()
            .filter_map(|candidate| Some((candidate, candidate.fixed_start?)))
            .collect();
        // The sort is stable, so rank decides between equal start times.
        fixed_tasks.sort_by_key(|&(_, start)| start);

        for (candidate, start) in fixed_tasks {
            let interval = Interval::from_duration(start, candidate.duration_min);
            let previous_block = self.placements.last().map(|(_, block)| block);
            match day.find_conflict(interval, previous_block) {
                Some(reason) => self.unscheduled.push((candidate, reason)),
                None => self.placements.push((candidate, interval)),
            }
        }
    }

    fn place_flexible_tasks(&mut self, day: &Day, candidates: &'a [Candidate]) {
        let mut busy_intervals = [day.events.as_slice(), day.kept_blocks.as_slice()].concat();
        busy_intervals.extend(self.placements.iter().map(|&(_, interval)| interval));
        let remaining_window = Interval {
            start: day.get_earliest_start(),
            end: day.window.end,
        };
        let mut gaps = find_gaps(remaining_window, busy_intervals);

        let flexible_tasks: Vec<_> = candidates
            .iter()
            .filter(|candidate| candidate.is_flexible())
            .collect();
        let durations: Vec<_> = flexible_tasks
            .iter()
            .map(|task| task.duration_min)
            .collect();
        let capacities: Vec<_> = gaps.iter().map(|gap| gap.count_minutes()).collect();

        for (candidate, gap_index) in flexible_tasks
            .into_iter()
            .zip(assign_gaps(&durations, &capacities))
        {
            if let Some(gap_index) = gap_index {
                let interval =
                    Interval::from_duration(gaps[gap_index].start, candidate.duration_min);
                gaps[gap_index].start = interval.end;
                self.placements.push((candidate, interval));
            } else {
                self.unscheduled
                    .push((candidate, UnscheduledReason::NoFreeTime));
            }
        }
    }
}
