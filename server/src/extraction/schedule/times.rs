//! Decides whether a number is a time of day, and parses time ranges and day parts.

use super::clock_forms::{ClockForm, Evidence, parse_clock_form, parse_hour_then_minutes};
use super::dates::parse_day;
use super::{Clock, DayPart, NOON, RANGE_WORDS};
use crate::extraction::text::{Cursor, phrase_set};
use crate::extraction::vocabulary::{DETERMINERS, EVENT_NOUNS, is_at_event_name, is_at_phrase_end};

/// The most words in "Old Kent Road".
const MAX_STREET_NAME_LENGTH: usize = 3;

phrase_set!(
    STREET_WORDS = "street|st|road|rd|avenue|ave|lane|ln|drive|boulevard|blvd|way|court|place,
    terrace|square|crescent|main"
);
phrase_set!(
    UNITS = "of|each|per|degrees|percent|dollars|pounds|euros|bucks|cents|miles|km|mph|minutes,
    hours|weeks|months|years|different|more"
);
phrase_set!(
    TIMED_NOUNS =
        "train|bus|ferry|flight|coach|appointment|meeting|class|call|show|showing|alarm|reminder"
);
phrase_set!(APPROXIMATIONS = "about|around|approximately|approx|roughly|exactly|like|say|maybe");
phrase_set!(TIME_SUFFIXES = "sharp|ish|exactly, or so, on the dot, at the latest");
phrase_set!(
    DAY_PART_OPENERS = "first thing? in the early|late?,
    early|late|later|sometime? in|during the early|late?, at|by|before, in"
);
phrase_set!(FIRST_THING = "first thing");
phrase_set!(
    /// Words after which digits with a colon or period are a reference or a ratio.
    REFERENCE_WORDS = "chapter|verse|psalm|psalms|genesis|exodus|proverbs|romans|corinthians,
    isaiah|ratio|scale|score|aspect|version|release|section"
);

/// Parses a time or a time range, whose form has at least the `required` evidence.
/// `is_announced` says that a request or a date precedes it, so any word may follow "at 5".
pub fn parse_time(cursor: &mut Cursor, required: Evidence, is_announced: bool) -> Option<Clock> {
    let previous_word = cursor.previous_word();
    if required <= Evidence::HourAndMinute {
        cursor.skip_phrase(&APPROXIMATIONS);
    }
    let form = parse_form_or_range(cursor, previous_word)?;
    let has_suffix = cursor.skip_phrase(&TIME_SUFFIXES);
    let end = *cursor;
    let has_day_part = end.peek(|end| parse_day_part(end, false)).is_some();
    let is_time = match form.evidence {
        Evidence::Conclusive => true,
        Evidence::Colon if required < Evidence::Colon => true,
        Evidence::Colon => is_round(form.clock) && !REFERENCE_WORDS.contains(previous_word),
        _ if DETERMINERS.contains(previous_word) && is_at_day_part_of_event(end) => true,
        // "6 sharp", "6 in the morning"
        _ if has_suffix || has_day_part => required < Evidence::Colon || end.word() == "in",
        Evidence::HourAndMinute if is_dated_or_named(previous_word, form.clock, end) => true,
        evidence if evidence < required => false,
        _ if is_at_phrase_end(end) || is_before_day(end) => true,
        // An unknown word follows, as in "tomorrow at 5 choir".
        evidence => {
            let is_likely = is_announced || evidence > Evidence::Number || end.is_at(&EVENT_NOUNS);
            is_likely && matches!(previous_word, "at" | "um" | "uh") && !is_before_unit(end)
        }
    };
    is_time.then_some(form.clock)
}

/// Parses a time, or the start of a range with the evidence of the whole range.
fn parse_form_or_range(cursor: &mut Cursor, previous_word: &str) -> Option<ClockForm> {
    // "from 10 to 8" is a range, and "at 10 to 8" is 7:50.
    let is_range_announced = matches!(previous_word, "from" | "between");
    let start = cursor
        .try_parse(|cursor| parse_hour_then_minutes(cursor).filter(|_| is_range_announced))
        .or_else(|| parse_clock_form(cursor))?;
    let Some(end) = cursor.try_parse(|cursor| parse_range_end(cursor, previous_word == "between"))
    else {
        return Some(start);
    };
    let range_evidence = if is_range_announced {
        Evidence::HourAndMinute
    } else {
        Evidence::Number
    };
    Some(ClockForm {
        clock: infer_range_start(start.clock, end.clock),
        evidence: start.evidence.max(end.evidence).max(range_evidence),
    })
}

/// True for "the 7.40 ferry" and "7.30 tomorrow", and false for "$7.30 tomorrow".
fn is_dated_or_named(previous_word: &str, clock: Clock, end: Cursor) -> bool {
    match previous_word {
        "$" | "£" | "€" => false,
        _ if REFERENCE_WORDS.contains(previous_word) => false,
        "the" | "my" | "a" if end.is_at(&TIMED_NOUNS) => true,
        _ => is_round(clock) && is_before_day(end),
    }
}

/// True after the number of "my 8 in the morning meeting".
fn is_at_day_part_of_event(mut cursor: Cursor) -> bool {
    matches!(cursor.word(), "in" | "at")
        && parse_day_part(&mut cursor, true).is_some()
        && (is_at_event_name(cursor) || cursor.is_at(&TIMED_NOUNS))
}

fn is_before_unit(cursor: Cursor) -> bool {
    cursor.is_at_break()
        || cursor.is_at(&UNITS)
        || cursor
            .iter_sentence(MAX_STREET_NAME_LENGTH)
            .any(|word| STREET_WORDS.contains(word.word()))
}

fn is_before_day(cursor: Cursor) -> bool {
    cursor.peek(|cursor| parse_day(cursor, false)).is_some()
}

/// "10:15" is a time on its own; "3:16" needs a preposition.
fn is_round(clock: Clock) -> bool {
    !matches!(clock, Clock::TwelveHour(minutes) if minutes % 5 != 0)
}

fn parse_range_end(cursor: &mut Cursor, is_after_between: bool) -> Option<ClockForm> {
    if !(is_after_between && cursor.skip_word(&["and"])) {
        cursor.expect_word(&RANGE_WORDS)?;
    }
    parse_clock_form(cursor)
        .filter(|end| end.evidence >= Evidence::Colon || is_at_phrase_end(*cursor))
}

/// Reads the "11" of "11 to 1pm" as the last 11 o'clock before the end.
fn infer_range_start(start: Clock, end: Clock) -> Clock {
    match (start, end) {
        (Clock::TwelveHour(start), Clock::Exact(end)) if start + NOON <= end || start > end => {
            Clock::Exact(start + NOON)
        }
        (Clock::TwelveHour(start), Clock::Exact(_)) => Clock::Exact(start),
        _ => start,
    }
}

/// Parses "in the morning", and a bare "morning" if `is_expected`, as it is after "tomorrow".
pub fn parse_day_part(cursor: &mut Cursor, is_expected: bool) -> Option<DayPart> {
    let day_part = cursor.try_parse(|cursor| {
        let is_announced = cursor.skip_phrase(&DAY_PART_OPENERS);
        cursor.skip_word(&["early", "late", "mid"]);
        let day_part = match cursor.take_word() {
            "am" => DayPart::Morning,
            "pm" => DayPart::Afternoon,
            word => DayPart::from_word(word).filter(|_| cursor.word() != "of")?,
        };
        (is_expected || is_announced && is_day_part_end(*cursor)).then_some(day_part)
    });
    day_part.or_else(|| {
        cursor.try_parse(|cursor| {
            cursor.expect_phrase(&FIRST_THING)?;
            let is_timing = is_expected || cursor.word() == "on" || is_before_day(*cursor);
            is_timing.then_some(DayPart::Morning)
        })
    })
}

/// True after the day part of "at night" and "at night 10", and false in "at night school".
pub fn is_day_part_end(cursor: Cursor) -> bool {
    is_at_phrase_end(cursor) || cursor.peek(parse_clock_form).is_some()
}
