//! Tests of the extractor, one module for each group of rules.

mod boundaries;
mod cases;
mod dates;
mod defaults;
mod properties;
mod requests;
mod times;
mod titles;
mod typed_text;

use jiff::ZonedDateTime;

use super::{ExtractedTask, apply_defaults, extract_tasks};

const SUNDAY_MORNING: &str = "2027-01-10T10:00[America/New_York]";

fn parse_capture_time(captured_at: &str) -> ZonedDateTime {
    captured_at
        .parse()
        .expect("captured_at is a zoned date and time")
}

fn extract_with_defaults(text: &str, captured_at: &ZonedDateTime) -> Vec<ExtractedTask> {
    extract_tasks(text, captured_at)
        .into_iter()
        .map(|task| apply_defaults(task, captured_at))
        .collect()
}

/// Extracts `text` at 10:00 on Sunday 2027-01-10 in New York.
fn extract_on_sunday(text: &str) -> Vec<ExtractedTask> {
    extract_with_defaults(text, &parse_capture_time(SUNDAY_MORNING))
}

/// Formats the date and time of `task` as "2027-01-15 09:00", "2027-01-15" or "".
fn format_due(task: &ExtractedTask) -> String {
    let date = task.due_date.map(|date| date.to_string());
    let time = task
        .due_time
        .map(|time| time.strftime(" %H:%M").to_string());
    date.into_iter().chain(time).collect()
}

/// Asserts that each note gives one task with the expected date and time.
#[track_caller]
fn assert_due_at(captured_at: &str, cases: &[(&str, &str)]) {
    for (text, expected) in cases {
        let tasks = extract_with_defaults(text, &parse_capture_time(captured_at));
        assert_eq!(
            tasks.iter().map(format_due).collect::<Vec<_>>(),
            [*expected],
            "{text}"
        );
    }
}

#[track_caller]
fn assert_due(cases: &[(&str, &str)]) {
    assert_due_at(SUNDAY_MORNING, cases);
}

#[track_caller]
fn assert_dues(text: &str, expected: &[&str]) {
    assert_eq!(
        extract_on_sunday(text)
            .iter()
            .map(format_due)
            .collect::<Vec<_>>(),
        expected,
        "{text}"
    );
}

#[track_caller]
fn assert_titles(text: &str, expected: &[&str]) {
    let tasks = extract_on_sunday(text);
    assert_eq!(
        tasks.iter().map(|task| &task.title).collect::<Vec<_>>(),
        expected,
        "{text}"
    );
}

/// Asserts that each note gives one undated task with the note as its title.
#[track_caller]
fn assert_unchanged(texts: &[&str]) {
    for text in texts {
        assert_titles(text, &[text]);
        assert_dues(text, &[""]);
    }
}
