//! Parses days of a month: "March 3rd", "the 15th", "end of the month".

use super::dates::get_weekday;
use super::named_dates::parse_named_date;
use super::numeric_dates::parse_numeric_date;
use super::{Day, DayOfMonth, Month, RANGE_WORDS, Schedule, Year};
use crate::extraction::text::numbers::{
    parse_cardinal, parse_digits, parse_ordinal, starts_with_digit,
};
use crate::extraction::text::{Cursor, phrase_set};
use crate::extraction::vocabulary::is_at_phrase_end;

phrase_set!(MONTH_END = "end, last day");
phrase_set!(MONTH_START = "start|beginning");
phrase_set!(THIS_MONTH = "this month");
phrase_set!(NEXT_MONTH = "the? next month");
phrase_set!(ANY_MONTH = "the|every|each? month");
phrase_set!(
    /// Words that make the number before them a time or a quantity, and not a day.
    UNITS = "am|pm|o'clock|times|minutes|hours|days|weeks|miles|people|percent|dollars|pounds"
);
phrase_set!(NEXT_YEAR = "next year");

/// `is_expected` says that the preceding words announce a date, as "on" does.
pub fn parse_calendar_date(cursor: &mut Cursor, is_expected: bool) -> Option<Day> {
    cursor
        .try_parse(parse_month_then_day)
        .or_else(|| cursor.try_parse(|cursor| parse_day_then_month(cursor, is_expected)))
        .or_else(|| cursor.try_parse(|cursor| parse_numeric_date(cursor, is_expected)))
        .or_else(|| cursor.try_parse(parse_named_date))
}

/// Parses the month of "remind me in June" or "in June on the 5th".
pub fn parse_whole_month(cursor: &mut Cursor, follows_request: bool) -> Option<Schedule> {
    let month = parse_month(cursor)
        .filter(|month| matches!(month, Month::Named { .. }) && is_at_phrase_end(*cursor))?;
    let has_day = cursor.word() == "on"
        && cursor
            .step_forward()
            .peek(|cursor| parse_day_then_month(cursor, true))
            .is_some();
    (follows_request || has_day).then_some(Schedule::from_day(Day::InMonth {
        month,
        day: DayOfMonth::Unspecified,
    }))
}

pub fn build_date(year: Option<Year>, number: i32, day: i32) -> Day {
    Day::InMonth {
        month: Month::Named { number, year },
        day: DayOfMonth::Number(day),
    }
}

fn parse_month_then_day(cursor: &mut Cursor) -> Option<Day> {
    cursor.skip_word(&["this", "next"]);
    let month = get_month_number(cursor.take_word())?;
    cursor.try_parse(|cursor| {
        cursor
            .expect_word(&[","])
            .and_then(|()| cursor.peek(parse_ordinal))
    });
    cursor.skip_word(&["the", "-"]);
    let day = parse_day_number(cursor)?;
    skip_range_end(cursor);
    Some(build_date(cursor.try_parse(parse_year), month, day))
}

fn parse_day_then_month(cursor: &mut Cursor, is_expected: bool) -> Option<Day> {
    let has_article = cursor.skip_word(&["the"]);
    let start = *cursor;
    let day = parse_day_of_month(cursor)?;
    skip_range_end(cursor);
    let is_ordinal = start.peek(parse_ordinal).is_some();
    let month = cursor.try_parse(|cursor| {
        let has_preposition = cursor.skip_word(&["of"]) || is_ordinal && cursor.skip_word(&["in"]);
        let month = parse_month(cursor)?;
        let is_named = matches!(month, Month::Named { .. });
        (has_preposition && (is_ordinal || !matches!(day, DayOfMonth::Number(_)))
            || is_ordinal && month != Month::Any
            || is_named)
            .then_some(month)
    });
    if let Some(month) = month {
        return Some(Day::InMonth { month, day });
    }
    let is_announced = is_expected || has_article && starts_with_digit(start.word());
    // "on the 18" is a day, as is "on 18", which cannot be an hour.
    let is_cardinal_day = start.step_back().is_some_and(|previous| {
        previous.word() == "on" && matches!(day, DayOfMonth::Number(13..))
            || has_article && previous.previous_word() == "on"
    });
    let is_day = (is_ordinal || is_cardinal_day)
        && is_announced
        && (has_article || starts_with_digit(start.word()))
        && matches!(day, DayOfMonth::Number(_));
    (is_day && is_at_phrase_end(*cursor)).then_some(Day::InMonth {
        month: Month::Any,
        day,
    })
}

fn parse_day_of_month(cursor: &mut Cursor) -> Option<DayOfMonth> {
    if cursor.skip_phrase(&MONTH_END) {
        return Some(DayOfMonth::Last);
    }
    if cursor.step_forward().word() == "of" && cursor.skip_phrase(&MONTH_START) {
        return Some(DayOfMonth::Number(1));
    }
    cursor.try_parse(parse_nth_weekday).or_else(|| {
        let number = parse_day_number(cursor)?;
        cursor.try_parse(|cursor| {
            cursor
                .expect_word(&["day"])
                .filter(|()| cursor.word() == "of")
        });
        Some(DayOfMonth::Number(number))
    })
}

fn parse_nth_weekday(cursor: &mut Cursor) -> Option<DayOfMonth> {
    let nth = if cursor.skip_word(&["last"]) {
        -1
    } else {
        parse_ordinal(cursor).filter(|nth| *nth <= 5)?
    };
    let weekday = get_weekday(cursor.take_word())?;
    matches!(cursor.word(), "of" | "in")
        .then_some(DayOfMonth::NthWeekday(i8::try_from(nth).ok()?, weekday))
}

fn parse_day_number(cursor: &mut Cursor) -> Option<i32> {
    cursor.try_parse(|cursor| {
        let number = parse_ordinal(cursor)
            .or_else(|| parse_cardinal(cursor).filter(|_| !cursor.is_at(&UNITS)))?;
        (1..=31).contains(&number).then_some(number)
    })
}

/// Skips the "to 5th" of "3rd to 5th of June", since a range is due at its start.
fn skip_range_end(cursor: &mut Cursor) {
    cursor.try_parse(|cursor| {
        cursor.expect_word(&RANGE_WORDS)?;
        cursor.skip_word(&["the"]);
        parse_day_number(cursor)
    });
}

fn parse_month(cursor: &mut Cursor) -> Option<Month> {
    if cursor.skip_phrase(&THIS_MONTH) {
        return Some(Month::Offset(0));
    }
    if cursor.skip_phrase(&NEXT_MONTH) {
        return Some(Month::Offset(1));
    }
    if cursor.skip_phrase(&ANY_MONTH) {
        return Some(Month::Any);
    }
    let number = get_month_number(cursor.take_word())?;
    Some(Month::Named {
        number,
        year: cursor.try_parse(parse_year),
    })
}

fn parse_year(cursor: &mut Cursor) -> Option<Year> {
    cursor.skip_word(&[",", "of", "-"]);
    if cursor.skip_phrase(&NEXT_YEAR) {
        return Some(Year::Next);
    }
    let year = if cursor.skip_word(&["twenty"]) {
        2000 + parse_cardinal(cursor).filter(|years| (20..100).contains(years))?
    } else {
        parse_digits(cursor.take_word())?
    };
    (2000..2100).contains(&year).then_some(Year::Number(year))
}

fn get_month_number(word: &str) -> Option<i32> {
    Some(match word {
        "january" | "jan" => 1,
        "february" | "feb" => 2,
        "march" | "mar" => 3,
        "april" | "apr" => 4,
        "may" => 5,
        "june" | "jun" => 6,
        "july" | "jul" => 7,
        "august" | "aug" => 8,
        "september" | "sep" | "sept" => 9,
        "october" | "oct" => 10,
        "november" | "nov" => 11,
        "december" | "dec" => 12,
        _ => return None,
    })
}
