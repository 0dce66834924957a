//! Reminders that come some time before their subject: "remind me an hour before".

use jiff::civil::Time;
use jiff::{SignedDuration, Span, ZonedDateTime};

use super::dates::parse_day;
use super::durations::{Duration, parse_duration};
use super::resolution::Due;
use crate::extraction::defaults::find_next_occurrence;
use crate::extraction::text::{Cursor, phrase_set};

phrase_set!(
    BEFORE = "before|beforehand|earlier|early|ahead, prior to?, ahead of time?, in advance of?"
);
phrase_set!(EVENT_PRONOUNS = "it|that|then, it starts|begins, hand");

/// Without `follows_request`, the phrase must end its clause.
pub fn parse_lead_time(cursor: &mut Cursor, follows_request: bool) -> Option<Duration> {
    cursor.skip_word(&["for"]);
    let is_day_before = cursor.try_parse(|cursor| {
        cursor
            .expect_word(&["the"])
            .and_then(|()| cursor.expect_word(&["day"]))
    });
    let duration = match is_day_before {
        Some(()) => Duration::Calendar { months: 0, days: 1 },
        None => parse_duration(cursor)?,
    };
    cursor.expect_phrase(&BEFORE)?;
    cursor.skip_phrase(&EVENT_PRONOUNS);
    // "two days before March 15th" is a date of its own.
    let is_date = cursor.peek(|cursor| parse_day(cursor, true)).is_some()
        && matches!(duration, Duration::Calendar { .. });
    (!is_date && (follows_request || cursor.is_at_break())).then_some(duration)
}

/// Returns `None` if `event` lacks the time or date to count from, or if the result has passed.
pub fn subtract_lead_time(
    event: Due,
    lead_time: Duration,
    captured_at: &ZonedDateTime,
) -> Option<Due> {
    match lead_time {
        Duration::Seconds(seconds) => {
            let time = event.time?;
            let starts_at = event.date.map_or_else(
                || find_next_occurrence(time, captured_at),
                |date| date.to_datetime(time),
            );
            let starts_at = starts_at
                .to_zoned_datetime(captured_at.time_zone().clone())
                .ok()?;
            let due_at = starts_at
                .checked_sub(SignedDuration::from_secs(seconds))
                .ok()?;
            let time = Time::new(due_at.hour(), due_at.minute(), 0, 0).ok();
            (due_at > *captured_at).then_some(Due {
                date: Some(due_at.date()),
                time,
            })
        }
        Duration::Calendar { months, days } => {
            let date = event
                .date?
                .checked_sub(Span::new().try_months(months).ok()?.try_days(days).ok()?)
                .ok()?;
            let is_ahead =
                date.to_datetime(event.time.unwrap_or(Time::MAX)) > captured_at.datetime();
            is_ahead.then_some(Due {
                date: Some(date),
                ..event
            })
        }
    }
}
