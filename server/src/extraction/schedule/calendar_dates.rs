//! Parses days of a month: "March 3rd", "the 15th", "end of the month".

use super::dates::get_weekday;
use super::months::{get_month_number, parse_month, parse_year};
use super::named_dates::parse_named_date;
use super::numeric_dates::parse_numeric_date;
use super::{Day, DayOfMonth, Month, RANGE_WORDS, Schedule, Year};
use crate::extraction::text::numbers::{
    is_number_word, parse_cardinal, parse_ordinal, starts_with_digit,
};
use crate::extraction::text::{Cursor, phrase_set};
use crate::extraction::vocabulary::is_at_phrase_end;

phrase_set!(MONTH_END = "end, last day");
phrase_set!(MONTH_START = "start|beginning");
phrase_set!(
    /// Words that make the number before them a time or a quantity, and not a day.
    UNITS = "am|pm|o'clock|times|minutes|hours|days|weeks|miles|people|percent|dollars|pounds"
);

phrase_set!(TIME_MARKERS = "am|pm|o'clock|past|noon, in the morning|afternoon|evening, at night");

/// The most tokens in the "seven forty five" of a time.
const MAX_TIME_NUMBER_LENGTH: usize = 3;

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
    let follows_on = cursor.previous_word() == "on";
    let has_article = cursor.skip_word(&["the"]);
    let is_ordinal = cursor.peek(parse_ordinal).is_some();
    let has_digits = starts_with_digit(cursor.word());
    let day = parse_day_of_month(cursor)?;
    skip_range_end(cursor);
    if let Some(month) = cursor.try_parse(|cursor| parse_month_after_day(cursor, day, is_ordinal)) {
        return Some(Day::InMonth { month, day });
    }
    let DayOfMonth::Number(number) = day else {
        return None;
    };
    let is_day = match (is_ordinal, has_article) {
        (true, true) => is_expected || has_digits,
        (true, false) => is_expected && has_digits,
        (false, true) => follows_on,
        // "on 6" may be an hour.
        (false, false) => follows_on && has_digits && number > 12,
    };
    (is_day && is_at_date_end(*cursor)).then_some(Day::InMonth {
        month: Month::Any,
        day,
    })
}

fn parse_month_after_day(cursor: &mut Cursor, day: DayOfMonth, is_ordinal: bool) -> Option<Month> {
    let is_cardinal = !is_ordinal && matches!(day, DayOfMonth::Number(_));
    // The "7" of "at 7 March 5th" is an hour.
    if is_cardinal
        && cursor
            .peek(|cursor| parse_month_then_day(cursor).filter(|_| is_at_phrase_end(*cursor)))
            .is_some()
    {
        return None;
    }
    let has_preposition = cursor.skip_word(&["of"]) || is_ordinal && cursor.skip_word(&["in"]);
    parse_month(cursor).filter(|month| match month {
        Month::Named { .. } => true,
        Month::Offset(_) => is_ordinal || has_preposition && !is_cardinal,
        Month::Any => has_preposition && !is_cardinal,
    })
}

fn parse_day_of_month(cursor: &mut Cursor) -> Option<DayOfMonth> {
    if cursor.skip_phrase(&MONTH_END) {
        return Some(DayOfMonth::Last);
    }
    if cursor.skip_phrase(&MONTH_START) {
        return Some(DayOfMonth::Unspecified);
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

/// True after the date of "the 20th at 5" and "the 20th 5pm", and false in "the first two days".
///
/// It does not call the time parsers, which call the date parsers, so the lookahead stays bounded.
pub fn is_at_date_end(cursor: Cursor) -> bool {
    let is_number = |word| {
        starts_with_digit(word) || is_number_word(word) || matches!(word, "half" | "quarter")
    };
    is_at_phrase_end(cursor)
        || cursor
            .iter_sentence(MAX_TIME_NUMBER_LENGTH)
            .take_while(|later| is_number(later.word()))
            .any(|number| number.word().contains(':') || number.step_forward().is_at(&TIME_MARKERS))
}
