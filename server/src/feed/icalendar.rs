//! Writes a calendar in the iCalendar format (RFC 5545).

use jiff::Timestamp;

const MAX_LINE_OCTETS: usize = 75;

/// The UTC time zone is included because a calendar without any component is invalid.
const HEADER_LINES: [&str; 15] = [
    "BEGIN:VCALENDAR",
    "VERSION:2.0",
    "PRODID:-//Voice Do Planner//Plan feed//EN",
    "NAME:Voice Do",
    "X-WR-CALNAME:Voice Do",
    "REFRESH-INTERVAL;VALUE=DURATION:PT15M",
    "X-PUBLISHED-TTL:PT15M",
    "BEGIN:VTIMEZONE",
    "TZID:UTC",
    "BEGIN:STANDARD",
    "DTSTART:19700101T000000",
    "TZOFFSETFROM:+0000",
    "TZOFFSETTO:+0000",
    "END:STANDARD",
    "END:VTIMEZONE",
];

pub struct Event {
    pub uid: String,
    pub summary: String,
    pub start: Timestamp,
    pub end: Timestamp,
    /// Increases with every revision of the event.
    pub sequence: i64,
    pub revised_at: Timestamp,
}

pub fn write_calendar(events: &[Event]) -> String {
    let header_lines = HEADER_LINES.into_iter().map(String::from);
    header_lines
        .chain(events.iter().flat_map(list_event_lines))
        .chain(["END:VCALENDAR".to_owned()])
        .map(|line| fold_line(&line))
        .collect()
}

fn list_event_lines(event: &Event) -> [String; 8] {
    [
        "BEGIN:VEVENT".to_owned(),
        format!("UID:{}", escape_text(&event.uid)),
        format!("DTSTAMP:{}", format_timestamp(event.revised_at)),
        format!("SEQUENCE:{}", event.sequence),
        format!("DTSTART:{}", format_timestamp(event.start)),
        format!("DTEND:{}", format_timestamp(event.end)),
        format!("SUMMARY:{}", escape_text(&event.summary)),
        "END:VEVENT".to_owned(),
    ]
}

fn format_timestamp(timestamp: Timestamp) -> String {
    timestamp.strftime("%Y%m%dT%H%M%SZ").to_string()
}

/// Escapes a TEXT value. The format cannot represent ASCII controls other than tab and line break.
fn escape_text(text: &str) -> String {
    let mut escaped = String::with_capacity(text.len());
    for character in text.replace("\r\n", "\n").chars() {
        match character {
            '\\' | ';' | ',' => escaped.extend(['\\', character]),
            '\n' | '\r' => escaped.push_str("\\n"),
            _ if character.is_ascii_control() && character != '\t' => escaped.push(' '),
            _ => escaped.push(character),
        }
    }
    escaped
}

/// Terminates `line` with CRLF, and folds it between characters so that no physical line exceeds
/// `MAX_LINE_OCTETS`, including the space that starts a continuation.
fn fold_line(line: &str) -> String {
    let mut folded = String::with_capacity(line.len() + 2);
    let mut octet_count = 0;
    for character in line.chars() {
        if octet_count + character.len_utf8() > MAX_LINE_OCTETS {
            folded.push_str("\r\n ");
            octet_count = 1;
        }
        folded.push(character);
        octet_count += character.len_utf8();
    }
    folded + "\r\n"
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    #[test]
    fn separators_and_backslashes_are_escaped_but_colons_are_not() {
        assert_eq!(escape_text(r"a,b;c\d:e"), r"a\,b\;c\\d:e");
    }

    #[test]
    fn every_kind_of_line_break_becomes_one_escape() {
        assert_eq!(escape_text("a\r\nb\rc\nd"), r"a\nb\nc\nd");
    }

    #[test]
    fn control_characters_other_than_tab_become_spaces() {
        assert_eq!(escape_text("a\u{1b}b\tc\u{7f}d"), "a b\tc d");
    }

    proptest! {
        #![proptest_config(ProptestConfig {
            rng_seed: RngSeed::Fixed(1),
            failure_persistence: None,
            ..ProptestConfig::default()
        })]

        #[test]
        fn a_folded_line_stays_within_75_octets(line in r"\PC{0,400}") {
            prop_assert!(fold_line(&line).split("\r\n").all(|part| part.len() <= 75));
        }

        #[test]
        fn unfolding_restores_a_folded_line(line in r"\PC{0,400}") {
            prop_assert_eq!(fold_line(&line).replace("\r\n ", ""), line + "\r\n");
        }
    }
}
