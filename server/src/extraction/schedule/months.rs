//! Parses months and years: "March 2028", "next month".

use super::{Month, Year};
use crate::extraction::text::numbers::{parse_cardinal, parse_digits};
use crate::extraction::text::{Cursor, phrase_set};

phrase_set!(THIS_MONTH = "this month");
phrase_set!(NEXT_MONTH = "the? next month");
phrase_set!(ANY_MONTH = "the|every|each? month");
phrase_set!(NEXT_YEAR = "next year");

pub fn parse_month(cursor: &mut Cursor) -> Option<Month> {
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

pub fn parse_year(cursor: &mut Cursor) -> Option<Year> {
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

pub fn get_month_number(word: &str) -> Option<i32> {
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
