//! Parses days of a month: "March 3rd", "the 15th", "end of the month", "2027-03-15".

use super::dates::get_weekday;
use super::{Day, DayOfMonth, Month, RANGE_WORDS, Schedule};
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
phrase_set!(CHRISTMAS_EVE = "christmas|xmas eve");
phrase_set!(CHRISTMAS_DAY = "christmas|xmas day");
phrase_set!(NEW_YEARS_EVE = "new year's|years eve");
phrase_set!(NEW_YEARS_DAY = "new year's|years day");
phrase_set!(VALENTINES_DAY = "valentine's|valentines day");

/// `is_expected` says that the preceding words announce a date, as "on" does.
pub fn parse_calendar_date(cursor: &mut Cursor, is_expected: bool) -> Option<Day> {
    cursor
        .try_parse(parse_month_then_day)
        .or_else(|| cursor.try_parse(|cursor| parse_day_then_month(cursor, is_expected)))
        .or_else(|| cursor.try_parse(|cursor| parse_numeric_date(cursor, is_expected)))
        .or_else(|| (cursor.previous_word() == "on").then(|| parse_holiday(cursor))?)
}

/// Parses the month of "remind me in June".
pub fn parse_whole_month(cursor: &mut Cursor) -> Option<Schedule> {
    let month = parse_month(cursor)
        .filter(|month| matches!(month, Month::Named { .. }) && is_at_phrase_end(*cursor))?;
    Some(Schedule::from_day(Day::InMonth {
        month,
        day: DayOfMonth::Unspecified,
    }))
}

fn build_date(year: Option<i32>, number: i32, day: i32) -> Day {
    Day::InMonth {
        month: Month::Named { number, year },
        day: DayOfMonth::Number(day),
    }
}

fn parse_month_then_day(cursor: &mut Cursor) -> Option<Day> {
    let month = get_month_number(cursor.take_word())?;
    cursor.skip_word(&["the"]);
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
    let is_day = is_ordinal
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

fn parse_year(cursor: &mut Cursor) -> Option<i32> {
    cursor.skip_word(&[",", "of"]);
    let year = if cursor.skip_word(&["twenty"]) {
        2000 + parse_cardinal(cursor).filter(|years| (20..100).contains(years))?
    } else {
        parse_digits(cursor.take_word())?
    };
    (2000..2100).contains(&year).then_some(year)
}

fn parse_numeric_date(cursor: &mut Cursor, is_expected: bool) -> Option<Day> {
    let word = cursor.take_word();
    let separator = word
        .chars()
        .find(|character| !character.is_ascii_digit())
        .filter(|character| matches!(character, '/' | '-' | '.'))?;
    let numbers: Vec<i32> = word
        .split(separator)
        .map(parse_digits)
        .collect::<Option<_>>()?;
    let (first, second, year) = match numbers[..] {
        [year @ 1970..10_000, month @ 1..=12, day] => {
            return Some(build_date(Some(year), month, day));
        }
        [first, second, year @ 2000..10_000] => (first, second, Some(year)),
        [first, second, year @ 20..100] if separator == '/' => (first, second, Some(2000 + year)),
        // "1/2 cup" and "24/7" are not dates.
        [first, second]
            if separator == '/' && is_at_phrase_end(*cursor) && (is_expected || word != "24/7") =>
        {
            (first, second, None)
        }
        _ => return None,
    };
    match (first, second) {
        (1..=12, 13..=31) => Some(build_date(year, first, second)),
        (13..=31, 1..=12) => Some(build_date(year, second, first)),
        (1..=12, 1..=12) if first == second => Some(build_date(year, first, second)),
        (1..=12, 1..=12) if is_expected || year.is_some() => Some(Day::Ambiguous),
        _ => None,
    }
}

fn parse_holiday(cursor: &mut Cursor) -> Option<Day> {
    [
        (&CHRISTMAS_EVE, 12, 24),
        (&CHRISTMAS_DAY, 12, 25),
        (&NEW_YEARS_EVE, 12, 31),
        (&NEW_YEARS_DAY, 1, 1),
        (&VALENTINES_DAY, 2, 14),
    ]
    .into_iter()
    .find_map(|(phrases, month, day)| {
        cursor
            .skip_phrase(phrases)
            .then(|| build_date(None, month, day))
    })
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
