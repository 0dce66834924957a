//! Runs the model-labelled notes in `cases.jsonl`, which `npm run score:extraction` also uses.

use jiff::Timestamp;
use jiff::civil::{Date, Time};
use serde::Deserialize;

use super::extract_with_defaults;
use crate::extraction::ExtractedTask;
use crate::tasks::{Priority, Reminder};

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Case {
    text: String,
    captured_at: Timestamp,
    timezone: String,
    tasks: Vec<ExpectedTask>,
}

#[derive(Debug, Deserialize)]
#[serde(rename_all = "camelCase")]
struct ExpectedTask {
    title_keywords: Vec<String>,
    due_date: Option<Date>,
    due_time: Option<Time>,
    priority: Priority,
    reminder: Reminder,
}

fn is_match(expected: &ExpectedTask, actual: &ExtractedTask) -> bool {
    let title = actual.title.to_lowercase();
    expected
        .title_keywords
        .iter()
        .all(|keyword| title.contains(keyword))
        && (expected.due_date, expected.due_time) == (actual.due_date, actual.due_time)
        && (expected.priority, expected.reminder) == (actual.priority, actual.reminder)
}

fn describe_mismatch(line: &str) -> Option<String> {
    let case: Case = serde_json::from_str(line).unwrap();
    let captured_at = case.captured_at.in_tz(&case.timezone).unwrap();
    let (expected, actual) = (case.tasks, extract_with_defaults(&case.text, &captured_at));
    let is_passed = expected.len() == actual.len()
        && expected
            .iter()
            .zip(&actual)
            .all(|(expected, actual)| is_match(expected, actual));
    (!is_passed).then(|| {
        format!(
            "{}\n  expected {expected:?}\n  actual {actual:?}",
            case.text
        )
    })
}

#[test]
fn every_labelled_note_gives_its_expected_tasks() {
    let mismatches: Vec<String> = include_str!("cases.jsonl")
        .lines()
        .filter_map(describe_mismatch)
        .collect();

    assert!(mismatches.is_empty(), "{}", mismatches.join("\n"));
}
