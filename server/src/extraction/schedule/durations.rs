//! Parses durations and the dates built from them: "in half an hour", "a week from Friday".

use super::clock_forms::{Evidence, parse_clock_form};
use super::corrections::skip_correction_markers;
use super::dates::parse_day;
use super::{Day, Schedule};
use crate::extraction::text::numbers::{parse_cardinal, starts_with_digit};
use crate::extraction::text::{Cursor, phrase_set};
use crate::extraction::vocabulary::is_at_phrase_end;

const SECONDS_PER_DAY: f64 = 86_400.0;

phrase_set!(
    APPROXIMATIONS = "about|around|approximately|roughly|exactly|like|another|just|um|uh, the next"
);
phrase_set!(FROM_NOW = "from right? now, later, '? time");
phrase_set!(HALF = "a? half of? a|an?, 1/2 a|an?");
phrase_set!(QUARTER = "a? quarter of? an?");
phrase_set!(THREE_QUARTERS = "three quarters of an");
phrase_set!(COUPLE = "a? couple of?");

#[derive(Debug, Clone, Copy, PartialEq)]
pub enum Duration {
    /// Hours and smaller units, which are elapsed time.
    Seconds(i64),
    /// Days and larger units, which follow the calendar.
    Calendar { months: i32, days: i32 },
}

/// Parses a duration from now. Without `is_expected`, as after "in", it must end in "from now".
pub fn parse_relative_time(cursor: &mut Cursor, is_expected: bool) -> Option<Schedule> {
    let has_article = cursor.word() == "the";
    let is_period = has_article && cursor.previous_word() == "for";
    cursor.skip_phrase(&APPROXIMATIONS);
    let duration = parse_duration(cursor).filter(|_| is_expected || !has_article)?;
    // "for the next 3 days" is recurrence, and does not mean "in 3 days".
    if is_period && matches!(duration, Duration::Calendar { .. }) {
        return None;
    }
    if let Duration::Calendar { months: 0, days } = duration
        && let Some(schedule) = cursor.try_parse(|cursor| parse_offset_day(cursor, days))
    {
        return Some(schedule);
    }
    let is_from_now = matches!(cursor.word(), "from" | "later") && !cursor.is_capitalized();
    let is_timer = matches!(cursor.word(), "alarm" | "timer");
    let has_suffix = cursor.skip_phrase(&FROM_NOW);
    let is_relative_to_event = matches!(
        cursor.word(),
        "before" | "after" | "prior" | "of" | "intervals" | "increments"
    );
    if !(is_expected && !is_relative_to_event || has_suffix && is_from_now || is_timer) {
        return None;
    }
    Some(match duration {
        Duration::Seconds(seconds) => Schedule {
            elapsed_seconds: Some(seconds),
            ..Schedule::default()
        },
        Duration::Calendar { months, days } => Schedule::from_day(Day::FromToday { months, days }),
    })
}

/// Parses the rest of "a week from Friday", "a week today" or "two days before the 15th".
fn parse_offset_day(cursor: &mut Cursor, days: i32) -> Option<Schedule> {
    let is_before = cursor.skip_word(&["before"]);
    let is_one_week = days == 7 && cursor.step_back()?.previous_word() == "a";
    let is_british =
        is_one_week && (matches!(cursor.word(), "today" | "tomorrow") || cursor.skip_word(&["on"]));
    if !is_before && !is_british {
        cursor.expect_word(&["from", "after"])?;
    }
    Some(Schedule {
        day_offset: if is_before { -days } else { days },
        ..parse_day(cursor, true)?
    })
}

pub fn parse_duration(cursor: &mut Cursor) -> Option<Duration> {
    let start = *cursor;
    // The amount of "in 10, no, 20 minutes" is corrected before its unit.
    cursor.try_parse(|cursor| {
        parse_cardinal(cursor).and_then(|_| skip_correction_markers(cursor, |_| None))
    });
    let first = parse_term(cursor)?;
    // "ten minutes to seven" is a clock time.
    if start
        .peek(parse_clock_form)
        .is_some_and(|form| form.evidence == Evidence::Conclusive)
    {
        return None;
    }
    let sum = cursor.try_parse(|cursor| {
        cursor.skip_word(&["and"]);
        match (first, parse_term(cursor)?) {
            (Duration::Seconds(first), Duration::Seconds(second)) if second < first => {
                Some(Duration::Seconds(first + second))
            }
            (
                Duration::Calendar { months, days },
                Duration::Calendar {
                    months: 0,
                    days: more_days,
                },
            ) => Some(Duration::Calendar {
                months,
                days: days + more_days,
            }),
            _ => None,
        }
    });
    sum.or_else(|| cursor.try_parse(|cursor| add_bare_minutes(cursor, first)))
        .or(Some(first))
}

/// Parses the end of "an hour and twenty".
fn add_bare_minutes(cursor: &mut Cursor, hours: Duration) -> Option<Duration> {
    let Duration::Seconds(seconds) = hours else {
        return None;
    };
    let follows_hours = matches!(cursor.previous_word(), "hour" | "hours");
    cursor.expect_word(&["and"])?;
    let minutes = parse_cardinal(cursor).filter(|minutes| (5..60).contains(minutes))?;
    (follows_hours && is_at_phrase_end(*cursor))
        .then_some(Duration::Seconds(seconds + 60 * i64::from(minutes)))
}

/// Parses one amount and its unit.
fn parse_term(cursor: &mut Cursor) -> Option<Duration> {
    let is_implicit = cursor.previous_word() == "next" && cursor.word() == "hour";
    let mut amount = if is_implicit {
        1.0
    } else {
        parse_amount(cursor)?
    };
    amount += cursor.try_parse(parse_added_fraction).unwrap_or(0.0);
    cursor.skip_word(&["more"]);
    let unit = cursor.take_word();
    amount += cursor.try_parse(parse_added_fraction).unwrap_or(0.0);
    let to_seconds = |unit_seconds: f64| Some(Duration::Seconds((amount * unit_seconds) as i64));
    let to_calendar = |months: f64, days: f64| {
        (amount.fract() == 0.0).then_some(Duration::Calendar {
            months: (amount * months) as i32,
            days: (amount * days) as i32,
        })
    };
    match unit
        .strip_suffix('s')
        .unwrap_or(unit)
        .trim_end_matches('\'')
    {
        "second" | "sec" if unit.ends_with('s') => to_seconds(1.0),
        "minute" | "min" | "m" => to_seconds(60.0),
        "hour" | "hr" => to_seconds(3600.0),
        // "18h" may be a clock time.
        "h" if amount <= 12.0 => to_seconds(3600.0),
        "day" => to_calendar(0.0, 1.0).or_else(|| to_seconds(SECONDS_PER_DAY)),
        "week" => to_calendar(0.0, 7.0),
        "fortnight" => to_calendar(0.0, 14.0),
        "month" => to_calendar(1.0, 0.0),
        "year" => to_calendar(12.0, 0.0),
        _ => None,
    }
}

/// Parses "and a half".
fn parse_added_fraction(cursor: &mut Cursor) -> Option<f64> {
    if cursor.skip_word(&["1/2"]) {
        return Some(0.5);
    }
    cursor.expect_word(&["and"])?;
    cursor.skip_word(&["a"]);
    match cursor.take_word() {
        "half" => Some(0.5),
        "quarter" => Some(0.25),
        _ => None,
    }
}

fn parse_amount(cursor: &mut Cursor) -> Option<f64> {
    let named_amounts = [
        (&THREE_QUARTERS, 0.75),
        (&HALF, 0.5),
        (&QUARTER, 0.25),
        (&COUPLE, 2.0),
    ];
    if let Some((_, amount)) = named_amounts
        .into_iter()
        .find(|(phrases, _)| cursor.skip_phrase(phrases))
    {
        return Some(amount);
    }
    if cursor.skip_word(&["a", "an"]) {
        return Some(1.0);
    }
    if let Some(number) = parse_cardinal(cursor) {
        return Some(number.into());
    }
    let word = cursor.take_word();
    if !starts_with_digit(word) || word.len() > 5 || !word.contains('.') {
        return None;
    }
    word.parse().ok().filter(|amount| *amount < 100.0)
}
