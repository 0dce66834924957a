//! Tasks that the scheduler picks a time for.

use super::*;

#[test]
fn tasks_fill_the_gaps_around_an_event_in_rank_order() {
    let day = build_day("09:00", "12:00", &[("10:00", "11:00")]);
    let candidates = ["a", "b", "c"].map(|task_id| build_candidate(task_id, 60));

    assert_eq!(list_starts(&day, &candidates), ["a 09:00", "b 11:00"]);
    assert_eq!(
        list_unscheduled(&day, &candidates),
        [("c", UnscheduledReason::NoFreeTime)]
    );
}

#[test]
fn a_task_moves_to_a_later_gap_when_that_lets_another_fit() {
    let day = build_day("09:00", "11:30", &[("10:00", "11:00")]);
    let candidates = [build_candidate("a", 30), build_candidate("b", 60)];

    assert_eq!(list_starts(&day, &candidates), ["b 09:00", "a 11:00"]);
}

#[test]
fn a_task_is_never_dropped_for_several_lower_ranked_tasks() {
    let day = build_day("09:00", "10:00", &[]);
    let candidates = [
        build_candidate("a", 60),
        build_candidate("b", 30),
        build_candidate("c", 30),
    ];

    assert_eq!(list_starts(&day, &candidates), ["a 09:00"]);
}

#[test]
fn a_short_task_is_placed_after_a_longer_one_did_not_fit() {
    let day = build_day("09:00", "10:00", &[]);
    let candidates = [build_candidate("a", 90), build_candidate("b", 30)];

    assert_eq!(list_starts(&day, &candidates), ["b 09:00"]);
}

#[test]
fn a_schedule_for_today_starts_at_the_next_multiple_of_five_minutes() {
    let day = Day {
        now: parse_time("10:00:01"),
        ..build_day("09:00", "12:00", &[])
    };

    assert_eq!(list_starts(&day, &[build_candidate("a", 30)]), ["a 10:05"]);
}

#[test]
fn nothing_is_placed_once_the_window_has_ended() {
    let day = Day {
        now: parse_time("18:00"),
        ..build_day("09:00", "17:00", &[])
    };
    let candidates = [build_candidate("a", 1)];

    assert_eq!(
        list_unscheduled(&day, &candidates),
        [("a", UnscheduledReason::NoFreeTime)]
    );
}

#[test]
fn unsorted_overlapping_and_nested_events_are_merged_and_clipped() {
    let events = [
        ("09:30", "10:30"),
        ("00:00", "09:45"),
        ("09:50", "10:00"),
        ("11:00", "23:00"),
    ];
    let day = build_day("09:00", "12:00", &events);
    let candidates = [build_candidate("a", 30), build_candidate("b", 30)];

    assert_eq!(list_starts(&day, &candidates), ["a 10:30"]);
}

#[test]
fn an_event_without_duration_does_not_split_a_gap() {
    let day = build_day("09:00", "10:00", &[("09:30", "09:30")]);

    assert_eq!(list_starts(&day, &[build_candidate("a", 60)]), ["a 09:00"]);
}

#[test]
fn a_task_after_an_event_that_ends_mid_minute_starts_on_the_next_minute() {
    let day = build_day("09:00", "12:00", &[("09:00", "09:59:59")]);

    assert_eq!(list_starts(&day, &[build_candidate("a", 30)]), ["a 10:00"]);
}

#[test]
fn a_kept_block_occupies_its_time() {
    let kept_blocks = vec![build_interval("09:00", "10:00")];
    let day = Day {
        kept_blocks,
        ..build_day("09:00", "12:00", &[])
    };

    assert_eq!(list_starts(&day, &[build_candidate("a", 30)]), ["a 10:00"]);
}

#[test]
fn a_task_planned_on_another_day_is_listed_and_takes_no_time() {
    let day = build_day("09:00", "12:00", &[]);
    let planned = Candidate {
        is_planned_on_another_day: true,
        ..build_candidate("a", 30)
    };
    let candidates = [planned, build_candidate("b", 30)];

    assert_eq!(list_starts(&day, &candidates), ["b 09:00"]);
    assert_eq!(
        list_unscheduled(&day, &candidates),
        [("a", UnscheduledReason::PlannedOnAnotherDay)]
    );
}
