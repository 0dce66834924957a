//! Parses dates that have a name: "on Christmas Eve", "end of the year".

use super::Day;
use super::calendar_dates::build_date;
use crate::extraction::text::{Cursor, phrase_set};
use crate::extraction::vocabulary::is_at_phrase_end;

phrase_set!(YEAR_END = "the? end of the|this? year");
phrase_set!(CHRISTMAS_EVE = "christmas|xmas eve");
phrase_set!(CHRISTMAS_DAY = "christmas|xmas day?");
phrase_set!(NEW_YEARS_EVE = "new year's|years eve");
phrase_set!(NEW_YEARS_DAY = "new year's|years day");
phrase_set!(VALENTINES_DAY = "valentine's|valentines day");
phrase_set!(HALLOWEEN = "halloween");

pub fn parse_named_date(cursor: &mut Cursor) -> Option<Day> {
    if cursor.skip_phrase(&YEAR_END) {
        return Some(build_date(None, 12, 31));
    }
    // "for Christmas" says what a task is for, and not when it is due.
    if cursor.previous_word() != "on" {
        return None;
    }
    let holidays = [
        (&CHRISTMAS_EVE, 12, 24),
        (&CHRISTMAS_DAY, 12, 25),
        (&NEW_YEARS_EVE, 12, 31),
        (&NEW_YEARS_DAY, 1, 1),
        (&VALENTINES_DAY, 2, 14),
        (&HALLOWEEN, 10, 31),
    ];
    let (_, month, day) = holidays
        .into_iter()
        .find(|(phrases, ..)| cursor.skip_phrase(phrases))?;
    is_at_phrase_end(*cursor).then(|| build_date(None, month, day))
}
