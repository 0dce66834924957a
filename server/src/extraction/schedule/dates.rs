//! Parses days that are named relative to today: "tomorrow", "next Friday", "this weekend".

use jiff::civil::Weekday;

use super::calendar_dates::parse_calendar_date;
use super::{Day, DayOfMonth, DayPart, Month, Schedule, WeekdaySet};
use crate::extraction::text::numbers::starts_with_digit;
use crate::extraction::text::{Cursor, phrase_set};
use crate::extraction::vocabulary::{AUXILIARIES, DETERMINERS, is_at_phrase_end};

phrase_set!(TODAY = "later? on? today|today's");
phrase_set!(END_OF_DAY = "the? end of the? day|today, eod|cob, close of business|play");
phrase_set!(END_OF_MONTH = "month end, eom");
phrase_set!(TOMORROW = "tomorrow|tomorrow's, to morrow");
phrase_set!(DAY_AFTER_TOMORROW = "the? day after tomorrow, overmorrow");
phrase_set!(TONIGHT = "later? on? tonight|tonight's, to night, today night");
phrase_set!(THIS_WEEKEND = "this|the coming|upcoming? weekend, this weekend's");
phrase_set!(NEXT_WEEKEND = "next weekend");
phrase_set!(
    NEXT_WEEK =
        "early? the? next week|week's, the? start|beginning of next week, the|this coming week"
);
phrase_set!(WEEK_AFTER_NEXT = "the? week after next");
phrase_set!(END_OF_WEEK = "the? end of the|this? week, eow");
phrase_set!(END_OF_NEXT_WEEK = "the? end of next week");
phrase_set!(NEXT_MONTH = "early? next month|month's");
phrase_set!(NEXT = "the|this? next|following");
phrase_set!(UPCOMING = "this|the? coming|upcoming, this week on?, this");
phrase_set!(OF_THIS_WEEK = "of? this week");
phrase_set!(OF_NEXT_WEEK = "of next week");
phrase_set!(AFTER_NEXT = "after next");
phrase_set!(THIS_DAY_PART = "later? on? this");

/// Parses a day, with its day part if one word gives both ("tonight").
///
/// `is_expected` says that the preceding words announce a date, as "on" does.
pub fn parse_day(cursor: &mut Cursor, is_expected: bool) -> Option<Schedule> {
    if cursor.skip_phrase(&END_OF_DAY) {
        let named_day = cursor.try_parse(|cursor| {
            cursor.skip_word(&["on"]);
            parse_single_day(cursor, true)
        });
        return Some(Schedule::from_day(named_day.unwrap_or(Day::TODAY)));
    }
    if let Some(day_part) = cursor.try_parse(parse_part_of_today) {
        return Some(Schedule {
            day_part: Some(day_part),
            ..Schedule::from_day(Day::TODAY)
        });
    }
    if let Some(schedule) = cursor.try_parse(parse_part_of_day) {
        return Some(schedule);
    }
    parse_single_day(cursor, is_expected).map(Schedule::from_day)
}

fn parse_single_day(cursor: &mut Cursor, is_expected: bool) -> Option<Day> {
    cursor
        .try_parse(|cursor| parse_calendar_date(cursor, is_expected))
        .or_else(|| cursor.try_parse(|cursor| parse_weekday_phrase(cursor, is_expected)))
        .or_else(|| parse_relative_day(cursor, is_expected))
}

fn parse_part_of_today(cursor: &mut Cursor) -> Option<DayPart> {
    if cursor.skip_phrase(&TONIGHT) {
        return Some(DayPart::Night);
    }
    cursor.expect_phrase(&THIS_DAY_PART)?;
    DayPart::from_word(cursor.take_word())
}

/// Parses "the morning of the 14th".
fn parse_part_of_day(cursor: &mut Cursor) -> Option<Schedule> {
    cursor.skip_word(&["the"]);
    let day_part = DayPart::from_word(cursor.take_word())?;
    cursor.expect_word(&["of"])?;
    let day = parse_single_day(cursor, true)?;
    Some(Schedule {
        day_part: Some(day_part),
        ..Schedule::from_day(day)
    })
}

fn parse_relative_day(cursor: &mut Cursor, is_expected: bool) -> Option<Day> {
    let in_days = |days| Day::FromToday { months: 0, days };
    let in_week = |week_offset, weekday| Day::InWeek {
        week_offset,
        weekday,
    };
    let days = [
        (&TODAY, Day::TODAY),
        (
            &END_OF_MONTH,
            Day::InMonth {
                month: Month::Any,
                day: DayOfMonth::Last,
            },
        ),
        (&TOMORROW, in_days(1)),
        (&DAY_AFTER_TOMORROW, in_days(2)),
        (&THIS_WEEKEND, Day::Weekend),
        (&NEXT_WEEKEND, in_week(1, Some(Weekday::Saturday))),
        (&NEXT_WEEK, in_week(1, None)),
        (&WEEK_AFTER_NEXT, in_week(2, None)),
        (&END_OF_WEEK, in_week(0, Some(Weekday::Friday))),
        (&END_OF_NEXT_WEEK, in_week(1, Some(Weekday::Friday))),
        (
            &NEXT_MONTH,
            Day::InMonth {
                month: Month::Offset(1),
                day: DayOfMonth::Unspecified,
            },
        ),
    ];
    if !is_expected && cursor.word() == "the" && cursor.is_at(&THIS_WEEKEND) {
        return None;
    }
    days.into_iter()
        .find_map(|(phrases, day)| cursor.skip_phrase(phrases).then_some(day))
}

fn parse_weekday_phrase(cursor: &mut Cursor, is_expected: bool) -> Option<Day> {
    let previous_word = cursor.previous_word();
    if cursor.word() == "coming"
        && (previous_word.ends_with("'s") || AUXILIARIES.contains(previous_word))
    {
        // The verb of "the plumber is coming Monday" belongs to the title.
        return None;
    }
    let is_next = cursor.skip_phrase(&NEXT);
    let is_expected = is_next || cursor.skip_phrase(&UPCOMING) || is_expected;
    let start = *cursor;
    let weekday = get_weekday(cursor.take_word().trim_end_matches("'s"))?;
    if !is_expected
        && matches!(start.word(), "sat" | "sun" | "wed")
        && !is_abbreviated_weekday(start)
    {
        return None;
    }
    let dated = cursor.try_parse(|cursor| {
        cursor.skip_word(&[","]);
        parse_calendar_date(cursor, true)
    });
    if dated.is_some() {
        return dated;
    }
    let week_offset = if cursor.skip_phrase(&AFTER_NEXT) {
        2
    } else if cursor.skip_phrase(&OF_NEXT_WEEK) || is_next {
        1
    } else {
        cursor.skip_phrase(&OF_THIS_WEEK);
        return Some(Day::Weekdays(WeekdaySet::from_weekday(weekday)));
    };
    Some(Day::InWeek {
        week_offset,
        weekday: Some(weekday),
    })
}

/// Tells "swim Sat 10am" from "sun cream" and "the sun".
fn is_abbreviated_weekday(cursor: Cursor) -> bool {
    let next = cursor.step_forward();
    !DETERMINERS.contains(cursor.previous_word())
        && (starts_with_digit(next.word())
            || DayPart::from_word(next.word()).is_some()
            || next.word() == "at"
            || next.is_at_break()
            || cursor.is_capitalized() && is_at_phrase_end(next))
}

pub fn get_weekday(word: &str) -> Option<Weekday> {
    Some(match word {
        "monday" | "mon" => Weekday::Monday,
        "tuesday" | "tue" | "tues" => Weekday::Tuesday,
        "wednesday" | "wed" => Weekday::Wednesday,
        "thursday" | "thu" | "thur" | "thurs" => Weekday::Thursday,
        "friday" | "fri" => Weekday::Friday,
        "saturday" | "sat" => Weekday::Saturday,
        "sunday" | "sun" => Weekday::Sunday,
        _ => return None,
    })
}
