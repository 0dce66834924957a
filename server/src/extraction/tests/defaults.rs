//! The defaults and limits that follow either engine.

use jiff::civil::{date, time};

use super::{SUNDAY_MORNING, format_due, parse_capture_time};
use crate::extraction::{ExtractedTask, apply_defaults};
use crate::tasks::{Priority, Reminder};

fn build_task(title: &str, reminder: Reminder) -> ExtractedTask {
    ExtractedTask {
        title: title.to_owned(),
        notes: None,
        due_date: None,
        due_time: None,
        priority: Priority::None,
        reminder,
    }
}

fn apply_on_sunday(task: ExtractedTask) -> ExtractedTask {
    apply_defaults(task, &parse_capture_time(SUNDAY_MORNING))
}

#[test]
fn a_time_that_is_ahead_is_today() {
    let task = ExtractedTask {
        due_time: Some(time(10, 1, 0, 0)),
        ..build_task("Vote", Reminder::None)
    };

    assert_eq!(format_due(&apply_on_sunday(task)), "2027-01-10 10:01");
}

#[test]
fn a_time_that_is_not_ahead_is_tomorrow() {
    let task = ExtractedTask {
        due_time: Some(time(10, 0, 0, 0)),
        ..build_task("Vote", Reminder::None)
    };

    assert_eq!(format_due(&apply_on_sunday(task)), "2027-01-11 10:00");
}

#[test]
fn a_reminder_with_no_date_is_at_the_next_nine() {
    let task = build_task("Vote", Reminder::Alarm);

    assert_eq!(format_due(&apply_on_sunday(task)), "2027-01-11 09:00");
}

#[test]
fn a_reminder_with_a_date_is_at_nine() {
    let task = ExtractedTask {
        due_date: Some(date(2027, 1, 15)),
        ..build_task("Vote", Reminder::Notification)
    };

    assert_eq!(format_due(&apply_on_sunday(task)), "2027-01-15 09:00");
}

#[test]
fn a_reminder_for_today_after_nine_is_at_the_next_full_hour() {
    let task = ExtractedTask {
        due_date: Some(date(2027, 1, 10)),
        ..build_task("Vote", Reminder::Notification)
    };

    assert_eq!(format_due(&apply_on_sunday(task)), "2027-01-10 11:00");
}

#[test]
fn a_task_with_no_reminder_gets_no_time() {
    let task = ExtractedTask {
        due_date: Some(date(2027, 1, 15)),
        ..build_task("Vote", Reminder::None)
    };

    assert_eq!(format_due(&apply_on_sunday(task)), "2027-01-15");
}

#[test]
fn the_last_hour_of_the_day_postpones_to_midnight() {
    let task = ExtractedTask {
        due_date: Some(date(2027, 1, 10)),
        ..build_task("Vote", Reminder::Alarm)
    };

    let task = apply_defaults(task, &parse_capture_time("2027-01-10T23:20[UTC]"));

    assert_eq!(format_due(&task), "2027-01-11 00:00");
}

#[test]
fn a_long_title_overflows_into_the_notes_between_words() {
    let kept = "é".repeat(198);
    let task = ExtractedTask {
        notes: Some("Earlier notes".to_owned()),
        ..build_task(&format!("{kept} and more"), Reminder::None)
    };

    let task = apply_on_sunday(task);

    assert_eq!(task.title, kept);
    assert_eq!(task.notes.as_deref(), Some("and more\nEarlier notes"));
}

#[test]
fn a_long_title_is_not_split_inside_an_emoji() {
    let kept = "a".repeat(199);

    let task = apply_on_sunday(build_task(&format!("{kept}👍🏽"), Reminder::None));

    assert_eq!((task.title, task.notes.as_deref()), (kept, Some("👍🏽")));
}
