//! Reminders and priorities.

use super::{assert_dues, assert_titles, extract_on_sunday};
use crate::tasks::{Priority, Reminder};

fn list_reminders(text: &str) -> Vec<Reminder> {
    extract_on_sunday(text)
        .iter()
        .map(|task| task.reminder)
        .collect()
}

#[track_caller]
fn assert_reminder(texts: &[&str], expected: Reminder) {
    for text in texts {
        assert_eq!(list_reminders(text), [expected], "{text}");
    }
}

#[track_caller]
fn assert_priority(texts: &[&str], expected: Priority) {
    for text in texts {
        let priorities: Vec<_> = extract_on_sunday(text)
            .iter()
            .map(|task| task.priority)
            .collect();
        assert_eq!(priorities, [expected], "{text}");
    }
}

#[test]
fn an_alarm_request_gives_its_subject_an_alarm_at_its_time() {
    let text = "set an alarm at 3pm to stretch";

    assert_titles(text, &["Stretch"]);
    assert_dues(text, &["2027-01-10 15:00"]);
    assert_reminder(&[text], Reminder::Alarm);
}

#[test]
fn reminder_phrases_give_a_notification() {
    assert_reminder(
        &[
            "remind me to vote",
            "voting reminder at 5",
            "notify me about the vote",
            "alert me at 5 to vote",
            "I want to be reminded to vote",
        ],
        Reminder::Notification,
    );
}

#[test]
fn alarm_phrases_give_an_alarm() {
    assert_reminder(
        &[
            "alarm at 5",
            "wake me at 5",
            "set an alarm to remind me to vote",
        ],
        Reminder::Alarm,
    );
}

#[test]
fn a_time_alone_sets_no_reminder() {
    assert_reminder(&["vote at 5"], Reminder::None);
}

#[test]
fn an_alarm_that_is_a_thing_sets_no_reminder() {
    assert_reminder(
        &[
            "get an alarm clock",
            "test the smoke alarm",
            "turn the alarm off",
        ],
        Reminder::None,
    );
}

#[test]
fn an_alarm_in_the_subject_of_a_reminder_is_no_request() {
    assert_reminder(
        &["remind me to set the alarm before I leave"],
        Reminder::Notification,
    );
}

#[test]
fn reminding_someone_else_is_a_plain_task() {
    assert_reminder(&["remind Ida about the keys"], Reminder::None);
}

#[test]
fn a_request_after_its_subject_applies_to_it() {
    assert_reminder(
        &["The recital is on Friday. Remind me about it."],
        Reminder::Notification,
    );
}

#[test]
fn a_request_covers_each_of_its_infinitives() {
    assert_eq!(
        list_reminders("remind me to vote and to buy rice"),
        [Reminder::Notification; 2]
    );
}

#[test]
fn a_request_does_not_cover_a_new_obligation() {
    assert_eq!(
        list_reminders("remind me to vote and I need to buy rice"),
        [Reminder::Notification, Reminder::None]
    );
}

#[test]
fn urgent_phrases_are_high_priority() {
    assert_priority(
        &[
            "urgent: vote",
            "vote ASAP",
            "Vote. That's very important.",
            "high-priority vote",
        ],
        Priority::High,
    );
}

#[test]
fn medium_priority_is_medium() {
    assert_priority(&["vote, medium priority"], Priority::Medium);
}

#[test]
fn relaxed_and_negated_phrases_are_low_priority() {
    assert_priority(
        &[
            "vote, low priority",
            "vote, no rush",
            "vote, it's not urgent",
        ],
        Priority::Low,
    );
}

#[test]
fn a_corrected_priority_keeps_the_last_value() {
    assert_priority(&["high priority, no, low priority, vote"], Priority::Low);
}

#[test]
fn a_priority_word_in_a_name_sets_no_priority() {
    assert_priority(&["go to urgent care"], Priority::None);
}

#[test]
fn a_request_that_refers_back_does_not_cover_the_next_task() {
    assert_eq!(
        list_reminders("vote at 5 set an alarm for that and buy rice"),
        [Reminder::Alarm, Reminder::None]
    );
}

#[test]
fn a_request_covers_a_second_task_that_omits_the_verb() {
    assert_eq!(
        list_reminders("remind me to call Jo at 3 and Ida at 4"),
        [Reminder::Notification; 2]
    );
}
