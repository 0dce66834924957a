//! Seeded properties: any text gives valid tasks, and date rules hold at any capture time.

use jiff::civil::{Date, Time, Weekday, date};
use jiff::{SignedDuration, ToSpan, ZonedDateTime};
use proptest::prelude::*;
use proptest::sample::select;
use proptest::test_runner::RngSeed;

use super::extract_with_defaults;
use crate::extraction::defaults::DATE_RANGE;
use crate::extraction::{ExtractedTask, MAX_TASK_COUNT};
use crate::tasks::Reminder;

const TIME_ZONES: [&str; 7] = [
    "America/New_York",
    "America/Santiago",
    "Europe/London",
    "Asia/Kathmandu",
    "Australia/Lord_Howe",
    "Pacific/Kiritimati",
    "Pacific/Pago_Pago",
];

/// Words that the rules react to, so that random notes reach them.
const RULE_WORDS: &str = "remind me to set an alarm wake up at on in for by from and then no sorry make that \
    i need buy call milk the a it is urgent not priority add my list every next this last before after \
    tomorrow tonight Friday March may 31st 30 2 0 9999 7.30 12:00 3/4 2027-02-30 p.m. half past quarter \
    twenty minutes hours days weeks years month end of morning midnight um , . : - \" ( ) 1. 2. \n é 🎂 İ";

fn build_config() -> ProptestConfig {
    ProptestConfig {
        cases: 500,
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    }
}

/// Capture times on any day, around DST changes, and around month ends.
fn generate_capture_time() -> impl Strategy<Value = ZonedDateTime> {
    (select(&TIME_ZONES), 0..3650_i32, 0..3, -1500..1500_i64).prop_map(
        |(zone, days, anchor_kind, minutes)| {
            let day = (date(2024, 1, 1) + days.days()).in_tz(zone).unwrap();
            let transition =
                day.time_zone()
                    .following(day.timestamp())
                    .next()
                    .filter(|transition| {
                        transition
                            .timestamp()
                            .duration_since(day.timestamp())
                            .as_hours()
                            < 366 * 24
                    });
            let anchor = match (anchor_kind, transition) {
                (0, Some(transition)) => transition.timestamp().in_tz(zone).unwrap(),
                (1, _) => day
                    .date()
                    .last_of_month()
                    .tomorrow()
                    .unwrap()
                    .in_tz(zone)
                    .unwrap(),
                _ => day.clone(),
            };
            &anchor + SignedDuration::from_mins(minutes)
        },
    )
}

fn generate_text() -> impl Strategy<Value = String> {
    let words: Vec<&str> = RULE_WORDS.split(' ').collect();
    let spaced_word = (select(words), select(&[" ", " ", " ", " ", "", "-"]))
        .prop_map(|(word, gap)| format!("{word}{gap}"));
    let rule_text = prop::collection::vec(spaced_word, 0..60).prop_map(|words| words.concat());
    prop_oneof![
        any::<String>(),
        "(?s).{0,400}",
        rule_text.clone(),
        rule_text
    ]
}

fn generate_weekday() -> impl Strategy<Value = Weekday> {
    (0..7_i8).prop_map(|offset| Weekday::from_monday_zero_offset(offset).unwrap())
}

fn extract_single(text: &str, captured_at: &ZonedDateTime) -> ExtractedTask {
    let [task] = extract_with_defaults(text, captured_at)
        .try_into()
        .expect("the note has one task");
    task
}

fn extract_date(phrase: &str, captured_at: &ZonedDateTime) -> Date {
    extract_single(&format!("vote {phrase}"), captured_at)
        .due_date
        .expect("the task has a date")
}

/// Returns the first date from `start` on that satisfies `is_match`.
fn find_date(start: Date, is_match: impl Fn(&Date) -> bool) -> Date {
    start.series(1.day()).find(is_match).unwrap()
}

proptest! {
    #![proptest_config(build_config())]

    #[test]
    fn any_text_gives_valid_tasks(text in generate_text(), now in generate_capture_time()) {
        let tasks = extract_with_defaults(&text, &now);

        prop_assert!(tasks.len() <= MAX_TASK_COUNT);
        for task in tasks {
            prop_assert!((1..=200).contains(&task.title.trim().chars().count()));
            prop_assert!(!task.title.contains(char::is_control));
            prop_assert!(task.due_date.is_none_or(|date| DATE_RANGE.contains(&date)));
            prop_assert!(task.due_time.is_none() || task.due_date.is_some());
            prop_assert!(task.reminder == Reminder::None || task.due_time.is_some());
        }
    }

    #[test]
    fn a_title_word_is_never_lost(text in generate_text(), now in generate_capture_time()) {
        let tasks = extract_with_defaults(&format!("{text} xylophone"), &now);

        let mut texts = tasks.into_iter().map(|task| task.title + &task.notes.unwrap_or_default());
        prop_assert!(texts.any(|text| text.to_lowercase().contains("xylophone")));
    }

    #[test]
    fn days_are_counted_on_the_local_calendar(days in 2..400_i32, now in generate_capture_time()) {
        prop_assert_eq!(extract_date("tomorrow", &now), now.date() + 1.day());
        prop_assert_eq!(extract_date(&format!("in {days} days"), &now), now.date() + days.days());
    }

    #[test]
    fn a_weekday_is_its_next_occurrence(
        weekday in generate_weekday(),
        now in generate_capture_time(),
    ) {
        let expected = find_date(now.date() + 1.day(), |date| date.weekday() == weekday);

        prop_assert_eq!(extract_date(&format!("on {weekday:?}"), &now), expected);
    }

    #[test]
    fn next_weekday_is_in_next_week(weekday in generate_weekday(), now in generate_capture_time()) {
        let monday = find_date(now.date() + 1.day(), |date| date.weekday() == Weekday::Monday);
        let expected = find_date(monday, |date| date.weekday() == weekday);

        prop_assert_eq!(extract_date("next week", &now), monday);
        prop_assert_eq!(extract_date(&format!("next {weekday:?}"), &now), expected);
    }

    #[test]
    fn this_weekend_is_the_coming_saturday(now in generate_capture_time()) {
        let expected = find_date(now.date(), |date| date.weekday() == Weekday::Saturday);

        prop_assert_eq!(extract_date("this weekend", &now), expected);
    }

    #[test]
    fn the_end_of_the_month_is_its_last_day(now in generate_capture_time()) {
        prop_assert_eq!(extract_date("at the end of the month", &now), now.date().last_of_month());
    }

    #[test]
    fn a_day_of_month_is_its_next_occurrence(day in 1..=31_i8, now in generate_capture_time()) {
        let expected = find_date(now.date() + 1.day(), |date| date.day() == day);

        prop_assert_eq!(extract_date(&format!("on the {day}th"), &now), expected);
    }

    #[test]
    fn a_date_with_no_year_is_its_next_occurrence(days in 0..366_i32, now in generate_capture_time()) {
        let named = date(2024, 1, 1) + days.days();
        let is_match = |date: &Date| (date.month(), date.day()) == (named.month(), named.day());
        let expected = find_date(now.date(), is_match);

        prop_assert_eq!(extract_date(&named.strftime("on %B %-d").to_string(), &now), expected);
    }

    #[test]
    fn minutes_are_elapsed_time(minutes in 1..3000_i64, now in generate_capture_time()) {
        let expected = &now + SignedDuration::from_mins(minutes);

        let task = extract_single(&format!("vote in {minutes} minutes"), &now);

        prop_assert_eq!(task.due_date, Some(expected.date()));
        prop_assert_eq!(task.due_time, Some(expected.time()));
    }

    #[test]
    fn a_time_with_no_date_is_its_next_occurrence(
        hour in 0..24_i8,
        minute in 0..60_i8,
        now in generate_capture_time(),
    ) {
        let time = Time::new(hour, minute, 0, 0).unwrap();
        let expected = find_date(now.date(), |date| date.to_datetime(time) > now.datetime());

        let task = extract_single(&time.strftime("vote at %-I:%M %p").to_string(), &now);

        prop_assert_eq!((task.due_date, task.due_time), (Some(expected), Some(time)));
    }

    #[test]
    fn a_default_time_is_never_past(
        phrase in select(&["", "today", "this morning", "this evening", "tonight"]),
        now in generate_capture_time(),
    ) {
        let task = extract_single(&format!("remind me to vote {phrase}"), &now);

        prop_assert!(task.due_date.unwrap().to_datetime(task.due_time.unwrap()) > now.datetime());
    }
}
