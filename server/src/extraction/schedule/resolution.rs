//! Resolves a schedule against the capture time, and chooses between am and pm.

use jiff::civil::{Date, Time};
use jiff::{SignedDuration, ZonedDateTime};

use super::day_resolution::{add_days, resolve_day};
use super::{Clock, Day, DayPart, MINUTES_PER_DAY, NOON, Schedule};
use crate::extraction::defaults::{DATE_RANGE, postpone_if_past};

const MORNING_START: i32 = 7 * 60;
/// For an alarm with no subject. Earlier hours belong to the night before.
const EARLY_MORNING_START: i32 = 4 * 60;
const EVENING_END: i32 = 23 * 60;

#[derive(Debug, Clone, Copy, Default)]
pub struct Due {
    pub date: Option<Date>,
    pub time: Option<Time>,
}

/// What the rest of a task says about an hour with no am or pm.
#[derive(Clone, Copy)]
pub struct HourHints {
    /// From "wake me" or a word of the title, such as "movie night".
    pub day_part: Option<DayPart>,
    pub is_bare_alarm: bool,
}

/// Returns `None` if the schedule names a date that is impossible, ambiguous or out of range.
/// A time with no date keeps none here, and gets it from `apply_defaults`.
pub fn resolve_schedule(
    schedule: Schedule,
    hints: HourHints,
    captured_at: &ZonedDateTime,
) -> Option<Due> {
    let due = match schedule.elapsed_seconds {
        Some(seconds) => resolve_elapsed(seconds, captured_at)?,
        None => resolve_wall_clock(schedule, hints, captured_at)?,
    };
    due.date
        .is_none_or(|date| DATE_RANGE.contains(&date))
        .then_some(due)
}

fn resolve_elapsed(seconds: i64, captured_at: &ZonedDateTime) -> Option<Due> {
    // Due times have no seconds, so anything under a minute would already be past.
    let due_at = captured_at
        .checked_add(SignedDuration::from_secs(seconds.max(60)))
        .ok()?;
    Some(Due {
        date: Some(due_at.date()),
        time: build_time(get_minute_of_day(&due_at)),
    })
}

fn resolve_wall_clock(
    schedule: Schedule,
    hints: HourHints,
    captured_at: &ZonedDateTime,
) -> Option<Due> {
    let now = get_minute_of_day(captured_at);
    let minutes = resolve_minutes(schedule, hints, now);
    let time = minutes.and_then(build_time);
    let Some(day) = schedule.day else {
        return Some(Due { date: None, time });
    };
    let today = captured_at.date();
    let date = resolve_day(day, today, minutes.is_some_and(|minutes| minutes > now))?;
    let is_next_day = minutes.is_some_and(|minutes| {
        // Said at 00:30, "tonight at 2" is in the night that is under way.
        minutes >= MINUTES_PER_DAY && !(day == Day::TODAY && minutes - MINUTES_PER_DAY > now)
    });
    let date = add_days(date, schedule.day_offset + i32::from(is_next_day))?;
    if let (None, Some(default_time)) = (schedule.clock, time) {
        let due_at = postpone_if_past(date.to_datetime(default_time), captured_at);
        return Some(Due {
            date: Some(due_at.date()),
            time: Some(due_at.time()),
        });
    }
    Some(Due {
        date: Some(date),
        time,
    })
}

/// Returns minutes after the midnight that starts the day. The night runs past 1440.
fn resolve_minutes(schedule: Schedule, hints: HourHints, now: i32) -> Option<i32> {
    let Some(clock) = schedule.clock else {
        return schedule.day_part.map(get_default_minutes);
    };
    Some(match clock {
        Clock::Current => now,
        Clock::Exact(minutes) if schedule.day_part == Some(DayPart::Night) && minutes < NOON => {
            minutes + MINUTES_PER_DAY
        }
        Clock::Exact(minutes) => minutes,
        Clock::TwelveHour(minutes) => match (schedule.day_part, hints.day_part) {
            (Some(day_part), _) => apply_day_part(minutes, day_part),
            (None, Some(day_part))
                if is_usual_hour(minutes, day_part)
                    && !(schedule.day == Some(Day::TODAY)
                        && apply_day_part(minutes, day_part) <= now) =>
            {
                apply_day_part(minutes, day_part)
            }
            _ => choose_meridiem(minutes, schedule.day, hints, now),
        },
    })
}

/// False for "dinner at 11", where the title is too weak a hint to override the other rules.
fn is_usual_hour(minutes: i32, day_part: DayPart) -> bool {
    let hour = minutes / 60;
    hour >= 1 && (day_part != DayPart::Evening || hour < 10)
}

fn get_default_minutes(day_part: DayPart) -> i32 {
    60 * match day_part {
        DayPart::Morning => 9,
        DayPart::Afternoon => 14,
        DayPart::Evening => 18,
        DayPart::Night => 20,
    }
}

fn apply_day_part(minutes: i32, day_part: DayPart) -> i32 {
    match day_part {
        DayPart::Morning => minutes,
        DayPart::Night if minutes < EARLY_MORNING_START => minutes + MINUTES_PER_DAY,
        DayPart::Afternoon | DayPart::Evening | DayPart::Night => minutes + NOON,
    }
}

fn choose_meridiem(am: i32, day: Option<Day>, hints: HourHints, now: i32) -> i32 {
    let pm = am + NOON;
    let morning_start = if hints.is_bare_alarm {
        EARLY_MORNING_START
    } else {
        MORNING_START
    };
    let usual = if am >= morning_start { am } else { pm };
    let is_only_pm_ahead = usual <= now && now < pm;
    match day {
        None if is_only_pm_ahead && pm < EVENING_END => pm,
        Some(Day::TODAY) if is_only_pm_ahead => pm,
        _ => usual,
    }
}

fn get_minute_of_day(instant: &ZonedDateTime) -> i32 {
    i32::from(instant.hour()) * 60 + i32::from(instant.minute())
}

fn build_time(minutes: i32) -> Option<Time> {
    Time::new(
        (minutes / 60 % 24).try_into().ok()?,
        (minutes % 60).try_into().ok()?,
        0,
        0,
    )
    .ok()
}
