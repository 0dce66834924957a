//! Parses the ways to say a clock time. `times` decides whether the words mean one in context.

use super::calendar_dates::parse_calendar_date;
use super::{Clock, MINUTES_PER_DAY, NOON};
use crate::extraction::text::numbers::{parse_cardinal, parse_digits, starts_with_digit};
use crate::extraction::text::{Cursor, phrase_set};

phrase_set!(NOON_PHRASES = "12|twelve|12:00? o'clock|pm? noon time?, high|this noon, noonish");
phrase_set!(MIDNIGHT_PHRASES = "12|twelve|12:00? o'clock|am? midnight, mid night");
phrase_set!(CURRENT_TIME = "the? current|same time, this same? time");
phrase_set!(O_CLOCK = "o'clock, o '? clock");
phrase_set!(AM = "am, a .? m, in the am");
phrase_set!(PM = "pm, p .? m, in the pm");

/// How much a form looks like a time without help from its context.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub enum Evidence {
    /// "7", "730"
    Number,
    /// "7.30", "seven thirty", "ten to eight"
    HourAndMinute,
    /// "7:32"
    Colon,
    /// "7pm", "7 o'clock", "half past seven", "noon"
    Conclusive,
}

#[derive(Clone, Copy)]
pub struct ClockForm {
    pub clock: Clock,
    pub evidence: Evidence,
}

pub fn parse_clock_form(cursor: &mut Cursor) -> Option<ClockForm> {
    parse_named_time(cursor)
        .or_else(|| cursor.try_parse(parse_minutes_then_hour))
        .or_else(|| cursor.try_parse(parse_hour_then_minutes))
}

fn parse_named_time(cursor: &mut Cursor) -> Option<ClockForm> {
    let named_times = [
        (&NOON_PHRASES, Clock::Exact(NOON)),
        (&MIDNIGHT_PHRASES, Clock::Exact(MINUTES_PER_DAY)),
        (&CURRENT_TIME, Clock::Current),
    ];
    let (_, clock) = named_times
        .into_iter()
        .find(|(phrases, _)| cursor.skip_phrase(phrases))?;
    Some(ClockForm {
        clock,
        evidence: Evidence::Conclusive,
    })
}

/// Parses "quarter to three", "twenty past nine" and the British "half six".
fn parse_minutes_then_hour(cursor: &mut Cursor) -> Option<ClockForm> {
    cursor.skip_word(&["a"]);
    let first_word = cursor.word();
    let is_fraction = cursor.skip_word(&["half", "quarter"]);
    let minutes = match first_word {
        "half" => 30,
        "quarter" => 15,
        _ => parse_cardinal(cursor).filter(|minutes| (1..30).contains(minutes))?,
    };
    let has_unit = cursor.skip_word(&["minutes", "minute", "mins"]);
    let is_past = cursor.skip_word(&["past", "after"]);
    let is_before = !is_past
        && (cursor.skip_word(&["to", "before"])
            || (is_fraction || has_unit) && cursor.skip_word(&["until", "of"]));
    if !(is_past || is_before || first_word == "half")
        || !(is_fraction || has_unit || minutes % 5 == 0)
    {
        return None;
    }
    let hour = parse_named_time(cursor).or_else(|| parse_hour_then_minutes(cursor))?;
    let offset = if is_before { -minutes } else { minutes };
    let (hour_minutes, clock) = match hour.clock {
        Clock::Exact(value) => (
            value,
            Clock::Exact((value + offset).rem_euclid(MINUTES_PER_DAY)),
        ),
        Clock::TwelveHour(value) => (value, Clock::TwelveHour((value + offset).rem_euclid(NOON))),
        Clock::Current => return None,
    };
    // In digits, "10 to 12" is more likely two hours than 11:50.
    let hours_apart = (hour_minutes / 60 - minutes).rem_euclid(12);
    let is_range = is_before
        && starts_with_digit(first_word)
        && !has_unit
        && minutes <= 12
        && hours_apart <= 4;
    let evidence = if is_past || is_before && (is_fraction || has_unit) {
        Evidence::Conclusive
    } else {
        Evidence::HourAndMinute.max(hour.evidence)
    };
    (hour_minutes % 60 == 0 && !is_range).then_some(ClockForm { clock, evidence })
}

/// Parses "7", "7:30", "7.30 pm", "730", "seven oh five" and "eighteen hundred hours".
pub fn parse_hour_then_minutes(cursor: &mut Cursor) -> Option<ClockForm> {
    let has_leading_zero = cursor.word().starts_with('0');
    let (hour, minute, mut evidence) = cursor
        .try_parse(parse_joined_digits)
        .or_else(|| parse_separate_numbers(cursor))?;
    if hour > 23 || minute > 59 {
        return None;
    }
    if cursor.skip_phrase(&O_CLOCK)
        || evidence > Evidence::Number
            && (has_leading_zero || hour > 12)
            && cursor.skip_word(&["hours", "hrs"])
    {
        evidence = Evidence::Conclusive;
    }
    let minutes = hour * 60 + minute;
    let clock = match parse_meridiem(cursor) {
        Some((offset, meridiem_evidence)) => {
            evidence = evidence.max(meridiem_evidence);
            cursor.skip_phrase(&O_CLOCK);
            Clock::Exact(if hour > 12 {
                minutes
            } else {
                minutes % NOON + offset
            })
        }
        None if has_leading_zero || hour == 0 || hour > 12 => Clock::Exact(minutes),
        None => Clock::TwelveHour(minutes % NOON),
    };
    Some(ClockForm { clock, evidence })
}

fn parse_joined_digits(cursor: &mut Cursor) -> Option<(i32, i32, Evidence)> {
    let word = cursor.take_word();
    if !starts_with_digit(word) {
        return None;
    }
    let Some((hour, minute)) = word.split_once([':', ';', '.', 'h']) else {
        let number = parse_digits(word).filter(|_| word.len() >= 3)?;
        let is_military =
            word.starts_with('0') || number > 1259 && matches!(cursor.word(), "hours" | "hrs");
        // "at 350" is an oven setting or a house number more often than a time.
        let is_plausible =
            is_military || number % 100 % 15 == 0 || cursor.is_at(&AM) || cursor.is_at(&PM);
        return is_plausible.then_some((
            number / 100,
            number % 100,
            if is_military {
                Evidence::HourAndMinute
            } else {
                Evidence::Number
            },
        ));
    };
    let evidence = if word.contains(':') {
        Evidence::Colon
    } else {
        Evidence::HourAndMinute
    };
    let minute = minute.strip_suffix(":00").unwrap_or(minute);
    (minute.len() == 2).then_some((parse_digits(hour)?, parse_digits(minute)?, evidence))
}

fn parse_separate_numbers(cursor: &mut Cursor) -> Option<(i32, i32, Evidence)> {
    let hour = parse_cardinal(cursor)?;
    let minute = cursor.try_parse(|cursor| {
        if cursor.skip_word(&["hundred"]) {
            return (hour > 12 || cursor.word() == "hours").then_some(0);
        }
        if cursor.skip_word(&["oh", "o", "zero"]) {
            return parse_cardinal(cursor).filter(|minute| *minute < 10);
        }
        if cursor.skip_word(&["-", ","]) {
            // "7-30 am" is a time, and "7-11 am" is a range.
            return parse_digits(cursor.take_word()).filter(|minute| {
                (15..60).contains(minute) && cursor.peek(parse_meridiem).is_some()
            });
        }
        cursor.skip_word(&[":"]);
        let is_padded = cursor.word().len() == 2;
        // The "15" of "at 7 15 March" and the "twenty" of "at 7 twenty first" are days.
        cursor
            .peek(|cursor| parse_calendar_date(cursor, false))
            .is_none()
            .then_some(())?;
        parse_cardinal(cursor)
            .filter(|minute| (10..60).contains(minute) || is_padded && *minute < 10)
    });
    Some(minute.map_or((hour, 0, Evidence::Number), |minute| {
        (hour, minute, Evidence::HourAndMinute)
    }))
}

/// Returns the minutes that am or pm adds. A single letter is weak evidence, given "flat 6a".
fn parse_meridiem(cursor: &mut Cursor) -> Option<(i32, Evidence)> {
    if cursor.skip_phrase(&AM) {
        return Some((0, Evidence::Conclusive));
    }
    if cursor.skip_phrase(&PM) {
        return Some((NOON, Evidence::Conclusive));
    }
    cursor.try_parse(|cursor| {
        cursor.token().filter(|token| !token.has_space_before)?;
        match cursor.take_word() {
            "a" => Some((0, Evidence::HourAndMinute)),
            "p" => Some((NOON, Evidence::HourAndMinute)),
            _ => None,
        }
    })
}
