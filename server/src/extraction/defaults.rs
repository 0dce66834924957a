//! The defaults and limits that apply to the output of either engine, built-in or model.

use std::ops::RangeInclusive;

use jiff::civil::{Date, DateTime, Time};
use jiff::{SignedDuration, ToSpan, ZonedDateTime};
use unicode_segmentation::UnicodeSegmentation;

use super::ExtractedTask;
use crate::tasks::Reminder;

pub const DATE_RANGE: RangeInclusive<Date> =
    Date::constant(1970, 1, 1)..=Date::constant(2999, 12, 31);
const DEFAULT_REMINDER_TIME: Time = Time::constant(9, 0, 0, 0);
pub const MAX_TITLE_LENGTH: usize = 200;

/// Completes `task`: a time gets a date, a reminder gets a date and a time, and the part of a title
/// past 200 characters moves to the notes.
pub fn apply_defaults(mut task: ExtractedTask, captured_at: &ZonedDateTime) -> ExtractedTask {
    let has_reminder = task.reminder != Reminder::None;
    let due_at = match (task.due_date, task.due_time) {
        (None, Some(time)) => Some(find_next_occurrence(time, captured_at)),
        (None, None) if has_reminder => {
            Some(find_next_occurrence(DEFAULT_REMINDER_TIME, captured_at))
        }
        (Some(date), None) if has_reminder => Some(postpone_if_past(
            date.to_datetime(DEFAULT_REMINDER_TIME),
            captured_at,
        )),
        _ => None,
    };
    if let Some(due_at) = due_at {
        (task.due_date, task.due_time) = (Some(due_at.date()), Some(due_at.time()));
    }
    task.due_date = task
        .due_date
        .map(|date| date.clamp(*DATE_RANGE.start(), *DATE_RANGE.end()));
    move_title_overflow(&mut task);
    task
}

pub fn find_next_occurrence(time: Time, captured_at: &ZonedDateTime) -> DateTime {
    let days = if time > captured_at.time() { 0 } else { 1 };
    captured_at
        .date()
        .saturating_add(days.days())
        .to_datetime(time)
}

/// Replaces a default time that has passed today with the next full hour, since it could never ring.
pub fn postpone_if_past(default: DateTime, captured_at: &ZonedDateTime) -> DateTime {
    if default.date() != captured_at.date() || default.time() > captured_at.time() {
        return default;
    }
    let hour_start = captured_at.date().at(captured_at.hour(), 0, 0, 0);
    hour_start.saturating_add(SignedDuration::from_hours(1))
}

fn move_title_overflow(task: &mut ExtractedTask) {
    let Some((limit, _)) = task.title.char_indices().nth(MAX_TITLE_LENGTH) else {
        return;
    };
    let boundaries = || {
        task.title
            .grapheme_indices(true)
            .skip(1)
            .take_while(|(index, _)| *index <= limit)
    };
    let last_space = boundaries()
        .filter(|(index, grapheme)| *grapheme == " " && *index > limit / 2)
        .last();
    let split_index = last_space
        .or_else(|| boundaries().last())
        .map_or(limit, |(index, _)| index);
    let overflow = task.title.split_off(split_index);
    let overflow = overflow.trim_start();
    task.notes = Some(match task.notes.take() {
        Some(notes) => format!("{overflow}\n{notes}"),
        None => overflow.to_owned(),
    });
}
