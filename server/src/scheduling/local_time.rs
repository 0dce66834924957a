//! Conversion of wall-clock times to instants, across DST transitions.

use jiff::Timestamp;
use jiff::civil::DateTime;
use jiff::tz::TimeZone;

/// Returns the first instant at which the clock in `time_zone` shows `local_time` or later: the
/// first occurrence of a repeated time, and the next valid minute for a skipped time.
///
/// Unlike jiff's default, which shifts a skipped 02:30 to 03:30, this preserves the order of times.
pub fn resolve_local_time(
    local_time: DateTime,
    time_zone: &TimeZone,
) -> Result<Timestamp, jiff::Error> {
    let earlier = time_zone.to_ambiguous_timestamp(local_time).earlier()?;
    let is_skipped = time_zone.to_datetime(earlier) != local_time;
    Ok(match time_zone.following(earlier).next() {
        Some(transition) if is_skipped => transition.timestamp(),
        _ => earlier,
    })
}
