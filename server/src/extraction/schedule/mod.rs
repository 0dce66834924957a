//! Dates and times. Parsers give a [`Schedule`] as it was said, and `resolution` turns it into a
//! calendar date and a clock time.

mod alternatives;
mod calendar_dates;
mod certainty;
mod clock_forms;
mod components;
pub mod corrections;
mod dates;
mod day;
mod day_resolution;
mod durations;
pub mod lead_times;
mod mentions;
mod months;
mod named_dates;
mod numeric_dates;
mod openers;
mod recurrence;
pub mod resolution;
pub mod selection;
mod times;

pub use certainty::Certainty;
use day::{Day, DayOfMonth, Month, WeekdaySet, Year};
pub use durations::Duration;
pub use mentions::{Context, Mention, parse_mention};

/// A date and time as spoken, before it is resolved against the capture time.
#[derive(Debug, Clone, Copy, Default, PartialEq)]
pub struct Schedule {
    pub day: Option<Day>,
    /// Added to `day`: 7 in "a week from Friday".
    pub day_offset: i32,
    pub clock: Option<Clock>,
    pub day_part: Option<DayPart>,
    /// 1200 in "in 20 minutes".
    pub elapsed_seconds: Option<i64>,
}

#[derive(Debug, Clone, Copy, PartialEq)]
pub enum Clock {
    /// Minutes after midnight. 1440 is the midnight that ends the day.
    Exact(i32),
    /// Minutes after 12 o'clock, with no am or pm.
    TwelveHour(i32),
    /// The time of the capture.
    Current,
}

#[derive(Debug, Clone, Copy, PartialEq)]
pub enum DayPart {
    Morning,
    Afternoon,
    Evening,
    Night,
}

const RANGE_WORDS: [&str; 4] = ["to", "-", "through", "until"];
const NOON: i32 = 12 * 60;
const MINUTES_PER_DAY: i32 = 24 * 60;

impl Schedule {
    fn from_day(day: Day) -> Self {
        Self {
            day: Some(day),
            ..Self::default()
        }
    }

    pub fn has_day(&self) -> bool {
        self.day.is_some() || self.elapsed_seconds.is_some()
    }

    pub fn has_exact_time(&self) -> bool {
        self.clock.is_some() || self.elapsed_seconds.is_some()
    }

    /// Joins two parts of one date and time. Returns `None` if they compete for a field.
    pub fn merge(self, other: Self) -> Option<Self> {
        let is_elapsed = self.elapsed_seconds.is_some() || other.elapsed_seconds.is_some();
        let has_two_day_parts = self
            .day_part
            .zip(other.day_part)
            .is_some_and(|(first, second)| first.is_morning() != second.is_morning());
        if is_elapsed || has_two_day_parts || self.clock.is_some() && other.clock.is_some() {
            return None;
        }
        let day = match (self.day, other.day) {
            (Some(first), Some(second)) => Some(first.refine(second).or(second.refine(first))?),
            (first, second) => first.or(second),
        };
        Some(Self {
            day,
            day_offset: self.day_offset + other.day_offset,
            ..self.fill_from(other)
        })
    }

    /// Takes the fields that this schedule lacks from `fallback`.
    pub fn fill_from(self, fallback: Self) -> Self {
        if self.elapsed_seconds.is_some() {
            return self;
        }
        if self == Self::default() {
            return fallback;
        }
        let day_source = if self.day.is_some() { self } else { fallback };
        Self {
            day: day_source.day,
            day_offset: day_source.day_offset,
            clock: self.clock.or(fallback.clock),
            day_part: self.day_part.or(fallback.day_part),
            elapsed_seconds: None,
        }
    }
}

impl Clock {
    /// Gives a twelve-hour time the am or pm of `other`: the "4" of "3pm, no, 4".
    fn inherit_meridiem(self, other: Option<Self>) -> Self {
        match (self, other) {
            (Self::TwelveHour(minutes), Some(Self::Exact(other_minutes))) => {
                let distance = |candidate: &i32| (candidate - other_minutes).abs();
                Self::Exact(std::cmp::min_by_key(minutes, minutes + NOON, distance))
            }
            _ => self,
        }
    }
}

impl DayPart {
    pub fn from_word(word: &str) -> Option<Self> {
        match word {
            "morning" | "mornings" => Some(Self::Morning),
            "afternoon" | "afternoons" => Some(Self::Afternoon),
            "evening" | "evenings" | "eve" => Some(Self::Evening),
            "night" | "nights" => Some(Self::Night),
            _ => None,
        }
    }

    fn is_morning(self) -> bool {
        self == Self::Morning
    }
}
