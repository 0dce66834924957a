//! Rules out the words that no date or time starts with, which spares most words every parser.
//!
//! A parser that accepts a new first word needs it here too.

use super::DayPart;
use super::dates::get_weekday;
use super::months::get_month_number;
use crate::extraction::text::numbers::{is_number_word, starts_with_digit};
use crate::extraction::text::phrase_set;

phrase_set!(
    OPENING_WORDS =
        "on|at|by|for|before|from|around|about|in|within|after|over|until|between|to|of,
    during|no|when|once|starting|sometime|early|late|later|mid,
    the|a|an|this|next|following|coming|upcoming|current|same|every|each|last|another|just,
    approximately|approx|say|maybe|roughly|exactly|like|um|uh|half|quarter|couple|thirtieth,
    start|beginning|end|close|eod|cob|eow|eom|hour|day|week|month|weekend|weekends,
    weekdays|workdays,
    today|today's|tomorrow|tomorrow's|overmorrow|tonight|tonight's|noon|noonish|high|midnight,
    everyday|daily|weekly|monthly|nightly"
);

pub fn can_open_schedule(word: &str) -> bool {
    // "Friday's", "Fridays"
    let weekday_stem = word
        .strip_suffix('s')
        .map(|stem| stem.trim_end_matches('\''));
    starts_with_digit(word)
        || OPENING_WORDS.contains(word)
        || is_number_word(word)
        || get_weekday(word)
            .or(weekday_stem.and_then(get_weekday))
            .is_some()
        || get_month_number(word).is_some()
        || DayPart::from_word(word).is_some()
}
