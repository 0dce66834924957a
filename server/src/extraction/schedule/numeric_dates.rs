//! Parses dates in digits: "2027-03-15", "3/15", "15.3.2027".

use super::calendar_dates::{build_date, is_at_date_end};
use super::{Day, Year};
use crate::extraction::text::Cursor;
use crate::extraction::text::numbers::parse_digits;

/// `is_expected` says that the preceding words announce a date, as "on" does.
pub fn parse_numeric_date(cursor: &mut Cursor, is_expected: bool) -> Option<Day> {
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
            return Some(build_date(Some(Year::Number(year)), month, day));
        }
        [first, second, year @ 2000..10_000] => (first, second, Some(Year::Number(year))),
        [first, second, year @ 20..100] if separator == '/' => {
            (first, second, Some(Year::Number(2000 + year)))
        }
        // "1/2 cup" and "24/7" are not dates.
        [first, second]
            if separator == '/' && is_at_date_end(*cursor) && (is_expected || word != "24/7") =>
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
