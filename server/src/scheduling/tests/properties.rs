//! Seeded property tests.

use jiff::SignedDuration;
use jiff::civil::{Date, date};
use jiff::tz::TimeZone;
use proptest::collection::vec;
use proptest::prelude::*;
use proptest::sample::select;
use proptest::test_runner::RngSeed;

use super::*;
use crate::scheduling::resolve_local_time;

/// An ordinary day, then days on which the clock moves by an hour, by 30 minutes and at midnight.
const LOCAL_DAYS: &[(&str, Date)] = &[
    ("Asia/Kathmandu", date(2027, 1, 11)),
    ("America/New_York", date(2027, 3, 14)),
    ("America/New_York", date(2027, 11, 7)),
    ("Australia/Lord_Howe", date(2027, 4, 4)),
    ("Australia/Lord_Howe", date(2027, 10, 3)),
    ("America/Santiago", date(2027, 4, 3)),
    ("America/Santiago", date(2027, 9, 5)),
];

fn add_minutes(timestamp: Timestamp, minutes: u32) -> Timestamp {
    timestamp + SignedDuration::from_mins(minutes.into())
}

fn generate_duration() -> impl Strategy<Value = u32> {
    prop_oneof![
        1..=180_u32,
        (1..=12_u32).prop_map(|step_count| step_count * 15)
    ]
}

/// Generates any day, including events that end mid-minute and tasks with a due time.
fn generate_day() -> impl Strategy<Value = (Day, Vec<Candidate>)> {
    let minute = || 0..1440_u32;
    let window = (0..360_u32, 360..1440_u32);
    let events = vec((minute(), 0..7200_i64), 0..30);
    let tasks = vec(
        (generate_duration(), prop::option::weighted(0.2, minute())),
        0..60,
    );

    (
        select(LOCAL_DAYS),
        window,
        prop::option::of(minute()),
        events,
        tasks,
    )
        .prop_map(|((zone_name, date), (start, end), now, events, tasks)| {
            let time_zone = TimeZone::get(zone_name).unwrap();
            let resolve_minute = |minute: u32| {
                let local_time = date.at(0, 0, 0, 0) + SignedDuration::from_mins(minute.into());
                resolve_local_time(local_time, &time_zone).unwrap()
            };
            let events = events.into_iter().map(|(minute, duration_sec)| Interval {
                start: resolve_minute(minute),
                end: resolve_minute(minute) + SignedDuration::from_secs(duration_sec),
            });
            let day = Day {
                window: Interval {
                    start: resolve_minute(start),
                    end: resolve_minute(end),
                },
                now: now.map_or(Timestamp::UNIX_EPOCH, resolve_minute),
                events: events.collect(),
                kept_blocks: Vec::new(),
            };
            let candidates = tasks
                .into_iter()
                .enumerate()
                .map(|(rank, (duration, due_minute))| Candidate {
                    fixed_start: due_minute.map(resolve_minute),
                    ..build_candidate(&rank.to_string(), duration)
                });
            (day, candidates.collect())
        })
}

/// Generates a day of up to 12 hours with up to 10 events.
fn generate_working_day() -> impl Strategy<Value = Day> {
    (60..=720_u32, vec((0..720_u32, 1..=60_u32), 0..=10)).prop_map(|(window_min, events)| {
        let start = parse_time("08:00");
        let events = events.into_iter().map(|(offset, duration)| {
            Interval::from_duration(add_minutes(start, offset), duration)
        });
        Day {
            window: Interval::from_duration(start, window_min),
            now: Timestamp::UNIX_EPOCH,
            events: events.collect(),
            kept_blocks: Vec::new(),
        }
    })
}

proptest! {
    #![proptest_config(ProptestConfig {
        cases: 500,
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn blocks_overlap_neither_events_nor_each_other((day, candidates) in generate_day()) {
        let mut occupied = day.events.clone();
        for (_, block) in build_schedule(&day, &candidates).placements {
            prop_assert!(!occupied.iter().any(|interval| interval.overlaps(block)));
            occupied.push(block);
        }
    }

    #[test]
    fn blocks_lie_inside_the_window_and_after_now((day, candidates) in generate_day()) {
        for (_, block) in build_schedule(&day, &candidates).placements {
            prop_assert!(day.window.start.max(day.now) <= block.start && block.end <= day.window.end);
        }
    }

    #[test]
    fn blocks_have_the_duration_and_due_time_of_their_task((day, candidates) in generate_day()) {
        for (task, block) in build_schedule(&day, &candidates).placements {
            let start = task.fixed_start.unwrap_or(block.start);
            prop_assert_eq!(block, Interval { start, end: add_minutes(start, task.duration_min) });
        }
    }

    #[test]
    fn every_candidate_is_placed_or_listed_exactly_once((day, candidates) in generate_day()) {
        let schedule = build_schedule(&day, &candidates);

        let placed = schedule.placements.iter().map(|&(task, _)| task);
        let listed = schedule.unscheduled.iter().map(|&(task, _)| task);
        let mut ranks: Vec<usize> = placed.chain(listed).map(|task| task.task_id.parse().unwrap()).collect();
        ranks.sort_unstable();
        prop_assert_eq!(ranks, (0..candidates.len()).collect::<Vec<_>>());
    }

    #[test]
    fn the_placed_tasks_and_their_times_agree_with_brute_force(
        day in generate_working_day(),
        durations in vec(generate_duration(), 0..=12),
    ) {
        let candidates: Vec<_> = durations
            .iter()
            .enumerate()
            .map(|(rank, &duration)| build_candidate(&rank.to_string(), duration))
            .collect();

        let mut start_minutes = vec![None; durations.len()];
        for (task, block) in build_schedule(&day, &candidates).placements {
            let offset = Interval { start: day.window.start, end: block.start };
            start_minutes[task.task_id.parse::<usize>().unwrap()] = Some(offset.count_minutes());
        }

        prop_assert_eq!(start_minutes, brute_force::find_start_minutes(&day, &durations));
    }
}
