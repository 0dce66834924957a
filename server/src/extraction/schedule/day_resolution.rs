//! Resolves a spoken day to a calendar date.

use jiff::Span;
use jiff::civil::{Date, Weekday};

use super::{Day, DayOfMonth, Month, Year};

/// February 29th can be eight years away.
const MAX_YEARS_AHEAD: i32 = 8;

/// Returns `None` for a date that does not exist or is ambiguous.
///
/// A weekday or day of month that matches `today` means today only if `is_time_ahead`.
pub fn resolve_day(day: Day, today: Date, is_time_ahead: bool) -> Option<Date> {
    let earliest = if is_time_ahead {
        today
    } else {
        add_days(today, 1).unwrap_or(today)
    };
    match day {
        Day::FromToday { months, days } => add_days(add_months(today, months)?, days),
        Day::Weekdays(weekdays) => find_date(earliest, |weekday| weekdays.contains(weekday)),
        Day::Weekend => find_date(today, |weekday| weekday == Weekday::Saturday),
        Day::InWeek {
            week_offset,
            weekday,
        } => {
            let target = weekday.unwrap_or(Weekday::Monday).to_monday_zero_offset();
            let days =
                week_offset * 7 + i32::from(target - today.weekday().to_monday_zero_offset());
            add_days(today, if days < 0 { days + 7 } else { days })
        }
        Day::InMonth {
            month: Month::Any,
            day,
        } => {
            let earliest = if day == DayOfMonth::Last {
                today
            } else {
                earliest
            };
            (0..=12)
                .filter_map(|months| resolve_day_of_month(add_months(today, months)?, day))
                .find(|date| *date >= earliest)
        }
        Day::InMonth {
            month: Month::Offset(months),
            day,
        } => resolve_day_of_month(add_months(today, months)?, day),
        Day::InMonth {
            month: Month::Named { number, year },
            day,
        } => {
            let resolve_in_year = |year: i32| {
                resolve_day_of_month(
                    Date::new(year.try_into().ok()?, number.try_into().ok()?, 1).ok()?,
                    day,
                )
            };
            match year {
                Some(Year::Number(year)) => resolve_in_year(year),
                Some(Year::Next) => resolve_in_year(i32::from(today.year()) + 1),
                None => (0..=MAX_YEARS_AHEAD)
                    .filter_map(|years| resolve_in_year(i32::from(today.year()) + years))
                    .find(|date| *date >= today),
            }
        }
        Day::Ambiguous => None,
    }
}

fn resolve_day_of_month(month: Date, day: DayOfMonth) -> Option<Date> {
    match day {
        DayOfMonth::Unspecified => Some(month.first_of_month()),
        DayOfMonth::Number(number) => {
            Date::new(month.year(), month.month(), number.try_into().ok()?).ok()
        }
        DayOfMonth::Last => Some(month.last_of_month()),
        DayOfMonth::NthWeekday(nth, weekday) => month.nth_weekday_of_month(nth, weekday).ok(),
    }
}

fn find_date(earliest: Date, is_match: impl Fn(Weekday) -> bool) -> Option<Date> {
    let days = earliest
        .weekday()
        .cycle_forward()
        .take(7)
        .position(is_match)?;
    add_days(earliest, days.try_into().ok()?)
}

pub fn add_days(date: Date, days: i32) -> Option<Date> {
    date.checked_add(Span::new().try_days(days).ok()?).ok()
}

fn add_months(date: Date, months: i32) -> Option<Date> {
    date.checked_add(Span::new().try_months(months).ok()?).ok()
}
