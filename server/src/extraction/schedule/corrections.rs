//! Parses spoken corrections of a date or time: "at 3, no, make that 4".

use super::mentions::parse_components;
use super::times::parse_day_part;
use super::{Clock, Context, Day, Month, Schedule};
use crate::extraction::text::numbers::parse_cardinal;
use crate::extraction::text::{Cursor, TokenKind, phrase_set};
use crate::extraction::vocabulary::is_at_phrase_end;

/// Bounds the lookahead in a long run of markers and punctuation.
const MAX_MARKER_COUNT: usize = 10;

phrase_set!(
    MARKERS = "no|nope|sorry|actually|wait|oops|correction, or? rather, i mean|meant,
    scratch|scrap that, hang|hold on, let's|better? make that|it, change|move that|it to,
    let's say|do, on second thought|thoughts, my mistake|bad, that should be, or maybe"
);
phrase_set!(FILLERS = "um|uh|er|erm|oh|hmm|well|ah|it's|that's");

/// Skips the punctuation and markers between a value and its replacement. `skip_rejected_value`
/// skips the "not Tuesday" of "no, not Tuesday, Wednesday".
pub fn skip_correction_markers(
    cursor: &mut Cursor,
    skip_rejected_value: impl Fn(&mut Cursor) -> Option<()>,
) -> Option<()> {
    let mut has_marker = false;
    for _ in 0..MAX_MARKER_COUNT {
        let is_punctuation = cursor
            .token()
            .is_some_and(|token| matches!(token.kind, TokenKind::Pause | TokenKind::SentenceEnd));
        if is_punctuation {
            cursor.take_word();
        } else if !matches!(cursor.step_forward().word(), "rush" | "hurry" | "later")
            && cursor.skip_phrase(&MARKERS)
        {
            has_marker = true;
        } else if !cursor.skip_phrase(&FILLERS) && cursor.try_parse(&skip_rejected_value).is_none()
        {
            break;
        }
    }
    has_marker.then_some(())
}

/// Parses a correction with the punctuation before it. `corrected` is the last schedule so far.
pub fn parse_correction(
    cursor: &mut Cursor,
    corrected: Schedule,
    is_adjacent: bool,
) -> Option<Schedule> {
    let skip_rejected_value = |cursor: &mut Cursor| {
        cursor.skip_word(&[","]);
        cursor.expect_word(&["not"])?;
        parse_replacement(cursor, corrected).map(|_| ())
    };
    skip_correction_markers(cursor, skip_rejected_value)?;
    let schedule = parse_replacement(cursor, corrected)?;
    cursor.skip_word(&["instead"]);
    cursor.try_parse(skip_rejected_value);
    // In "Actually, tomorrow I need to ...", the date opens a new task.
    let ends_clause =
        cursor.is_at_break() || matches!(cursor.word(), "and" | "please" | "then" | "also" | "oh");
    (is_adjacent || ends_clause).then_some(schedule)
}

fn parse_replacement(cursor: &mut Cursor, corrected: Schedule) -> Option<Schedule> {
    if let Some(seconds) = corrected.elapsed_seconds
        && let Some(count) =
            cursor.try_parse(|cursor| parse_cardinal(cursor).filter(|_| is_at_phrase_end(*cursor)))
    {
        let unit_seconds = if seconds % 3600 == 0 && count <= 12 {
            3600
        } else {
            60
        };
        return Some(Schedule {
            elapsed_seconds: Some(i64::from(count) * unit_seconds),
            ..Schedule::default()
        });
    }
    let context = Context {
        follows_request: corrected.elapsed_seconds.is_some(),
        follows_time: true,
        is_clause_start: true,
        has_alarm_request: false,
    };
    let Some((schedule, _)) = cursor.try_parse(|cursor| parse_components(cursor, context)) else {
        return Some(Schedule {
            day_part: Some(parse_day_part(cursor, true)?),
            ..Schedule::default()
        });
    };
    let clock_to_follow = corrected.clock.filter(|_| schedule.day_part.is_none());
    Some(Schedule {
        day: schedule.day.map(|day| inherit_period(day, corrected.day)),
        clock: schedule
            .clock
            .map(|clock| clock.inherit_meridiem(clock_to_follow)),
        ..schedule
    })
}

/// Keeps the month of "March 5th, sorry, the 6th" and the week of "next Tuesday, no, Wednesday".
fn inherit_period(day: Day, corrected: Option<Day>) -> Day {
    match (day, corrected) {
        (
            Day::InMonth {
                month: Month::Any,
                day,
            },
            Some(Day::InMonth { month, .. }),
        ) => Day::InMonth { month, day },
        (Day::Weekdays(weekdays), Some(Day::InWeek { week_offset, .. })) => Day::InWeek {
            week_offset,
            weekday: weekdays.get_first(),
        },
        _ => day,
    }
}

/// Replaces the fields of `schedule` that `correction` gives.
pub fn apply_correction(schedule: Schedule, correction: Schedule) -> Schedule {
    let is_clock_replaced =
        correction.day_part.is_some() && matches!(schedule.clock, Some(Clock::Exact(_)));
    let is_day_part_replaced = matches!(correction.clock, Some(Clock::Exact(_)));
    correction.fill_from(Schedule {
        clock: schedule.clock.filter(|_| !is_clock_replaced),
        day_part: schedule.day_part.filter(|_| !is_day_part_replaced),
        ..schedule
    })
}
