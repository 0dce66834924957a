//! Parses spoken corrections of a date or time: "at 3, no, make that 4".

use super::mentions::parse_components;
use super::{Clock, Context, Schedule};
use crate::extraction::text::{Cursor, TokenKind, phrase_set};

/// Bounds the lookahead in a long run of markers and punctuation.
const MAX_MARKER_COUNT: usize = 10;

phrase_set!(
    MARKERS = "no|nope|sorry|actually|wait|oops|correction, or? rather, i mean|meant, scratch|scrap that,
    hang|hold on, let's|better? make that|it, change|move that|it to, let's say|do, on second thought|thoughts,
    my mistake|bad, that should be, no it's|that's, or maybe"
);
phrase_set!(HESITATIONS = "um|uh|er|erm|oh|hmm|well|ah");

/// Parses a correction with the punctuation before it. `corrected` is the last schedule so far.
pub fn parse_correction(
    cursor: &mut Cursor,
    corrected: Schedule,
    is_adjacent: bool,
) -> Option<Schedule> {
    let mut has_marker = false;
    for _ in 0..MAX_MARKER_COUNT {
        let is_punctuation = cursor
            .token()
            .is_some_and(|token| matches!(token.kind, TokenKind::Pause | TokenKind::SentenceEnd));
        if is_punctuation {
            cursor.take_word();
        } else if cursor.skip_phrase(&MARKERS) {
            has_marker = true;
        } else if !cursor.skip_phrase(&HESITATIONS)
            && cursor
                .try_parse(|cursor| skip_rejected_value(cursor, corrected))
                .is_none()
        {
            break;
        }
    }
    has_marker.then_some(())?;
    let (mut schedule, _) = parse_components(cursor, build_context(corrected))?;
    cursor.skip_word(&["instead"]);
    cursor.try_parse(|cursor| {
        cursor.skip_word(&[","]);
        skip_rejected_value(cursor, corrected)
    });
    schedule.clock = schedule.clock.map(|clock| {
        if schedule.day_part.is_some() {
            clock
        } else {
            clock.inherit_meridiem(corrected.clock)
        }
    });
    // In "Actually, tomorrow I need to ...", the date opens a new task.
    let ends_clause =
        cursor.is_at_break() || matches!(cursor.word(), "and" | "please" | "then" | "also" | "oh");
    (is_adjacent || ends_clause).then_some(schedule)
}

/// Skips the "not Tuesday" of "no, not Tuesday, Wednesday".
fn skip_rejected_value(cursor: &mut Cursor, corrected: Schedule) -> Option<()> {
    cursor.expect_word(&["not"])?;
    parse_components(cursor, build_context(corrected)).map(|_| ())
}

fn build_context(corrected: Schedule) -> Context {
    Context {
        follows_request: corrected.elapsed_seconds.is_some(),
        follows_time: true,
        is_clause_start: true,
        has_alarm_request: false,
    }
}

/// Replaces the fields of `schedule` that `correction` gives.
pub fn apply_correction(schedule: Schedule, correction: Schedule) -> Schedule {
    let clock = schedule.clock.filter(|_| {
        correction.day_part.is_none() || matches!(schedule.clock, Some(Clock::TwelveHour(_)))
    });
    correction.fill_from(Schedule { clock, ..schedule })
}
