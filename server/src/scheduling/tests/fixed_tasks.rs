//! Tasks with a due time on the planned day.

use jiff::civil::date;
use jiff::tz::TimeZone;

use super::*;
use crate::scheduling::resolve_local_time;

fn build_fixed_candidate(task_id: &str, start: &str, duration_min: u32) -> Candidate {
    Candidate {
        fixed_start: Some(parse_time(start)),
        ..build_candidate(task_id, duration_min)
    }
}

#[test]
fn a_task_with_a_due_time_keeps_it_against_higher_ranked_tasks() {
    let day = build_day("09:00", "12:00", &[]);
    let candidates = [
        build_candidate("a", 60),
        build_fixed_candidate("b", "09:30", 30),
    ];

    assert_eq!(list_starts(&day, &candidates), ["b 09:30", "a 10:00"]);
}

#[test]
fn a_task_that_starts_before_or_ends_after_the_window_is_outside_it() {
    let day = build_day("09:00", "12:00", &[]);
    let candidates = [
        build_fixed_candidate("a", "08:59", 30),
        build_fixed_candidate("b", "11:31", 30),
    ];

    let reason = UnscheduledReason::OutsideWindow;
    assert_eq!(
        list_unscheduled(&day, &candidates),
        [("a", reason), ("b", reason)]
    );
}

#[test]
fn a_task_whose_due_time_has_passed_is_not_placed() {
    let day = Day {
        now: parse_time("10:00"),
        ..build_day("09:00", "12:00", &[])
    };
    let candidates = [build_fixed_candidate("a", "09:45", 30)];

    assert_eq!(
        list_unscheduled(&day, &candidates),
        [("a", UnscheduledReason::DueTimePassed)]
    );
}

#[test]
fn a_task_that_overlaps_an_event_is_not_placed() {
    let day = build_day("09:00", "12:00", &[("10:00", "11:00")]);
    let candidates = [build_fixed_candidate("a", "09:45", 30)];

    assert_eq!(
        list_unscheduled(&day, &candidates),
        [("a", UnscheduledReason::OverlapsEvent)]
    );
}

#[test]
fn a_task_may_end_when_an_event_starts() {
    let day = build_day("09:00", "12:00", &[("10:00", "11:00")]);

    assert_eq!(
        list_starts(&day, &[build_fixed_candidate("a", "09:30", 30)]),
        ["a 09:30"]
    );
}

#[test]
fn the_later_of_two_overlapping_tasks_is_not_placed_whatever_its_rank() {
    let day = build_day("09:00", "12:00", &[]);
    let candidates = [
        build_fixed_candidate("a", "10:15", 30),
        build_fixed_candidate("b", "10:00", 30),
    ];

    assert_eq!(
        list_unscheduled(&day, &candidates),
        [("a", UnscheduledReason::OverlapsTask)]
    );
}

#[test]
fn rank_decides_between_tasks_due_at_the_same_time() {
    let day = build_day("09:00", "12:00", &[]);
    let candidates = [
        build_fixed_candidate("b", "10:00", 60),
        build_fixed_candidate("a", "10:00", 30),
    ];

    assert_eq!(list_starts(&day, &candidates), ["b 10:00"]);
}

#[test]
fn a_time_skipped_by_dst_resolves_to_the_next_valid_minute() {
    let time_zone = TimeZone::get("America/New_York").unwrap();

    let timestamp = resolve_local_time(date(2027, 3, 14).at(2, 30, 0, 0), &time_zone).unwrap();

    assert_eq!(timestamp.to_string(), "2027-03-14T07:00:00Z");
}

#[test]
fn a_time_repeated_by_dst_resolves_to_its_first_occurrence() {
    let time_zone = TimeZone::get("America/New_York").unwrap();

    let timestamp = resolve_local_time(date(2027, 11, 7).at(1, 30, 0, 0), &time_zone).unwrap();

    assert_eq!(timestamp.to_string(), "2027-11-07T05:30:00Z");
}
