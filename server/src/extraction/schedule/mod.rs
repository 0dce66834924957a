//! Dates and times. Parsers give a [`Schedule`] as it was said, and `resolution` turns it into a
//! calendar date and a clock time.

mod alternatives;
mod calendar_dates;
mod clock_forms;
mod components;
pub mod corrections;
mod dates;
mod day_resolution;
mod durations;
pub mod lead_times;
mod mentions;
mod recurrence;
pub mod resolution;
pub mod selection;
mod times;

use jiff::civil::Weekday;

pub use durations::Duration;
pub use mentions::{Certainty, Context, Mention, parse_mention};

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
pub enum Day {
    FromToday {
        months: i32,
        days: i32,
    },
    /// The next occurrence of any of these weekdays.
    Weekdays(WeekdaySet),
    Weekend,
    /// A day of the week that is `week_offset` weeks after this one. It defaults to Monday.
    InWeek {
        week_offset: i32,
        weekday: Option<Weekday>,
    },
    InMonth {
        month: Month,
        day: DayOfMonth,
    },
    /// A date that can be read in more than one way, such as "3/4".
    Ambiguous,
}

#[derive(Debug, Clone, Copy, PartialEq)]
pub enum Month {
    Any,
    /// Months after this one.
    Offset(i32),
    Named {
        number: i32,
        year: Option<i32>,
    },
}

#[derive(Debug, Clone, Copy, PartialEq)]
pub enum DayOfMonth {
    /// Resolves to the first.
    Unspecified,
    Number(i32),
    Last,
    /// Counted from the end if negative.
    NthWeekday(i8, Weekday),
}

#[derive(Debug, Clone, Copy, PartialEq)]
pub struct WeekdaySet(u8);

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

impl Day {
    const TODAY: Self = Self::FromToday { months: 0, days: 0 };

    /// Narrows a period by `detail`: "next week" by "on Tuesday".
    fn refine(self, detail: Self) -> Option<Self> {
        match (self, detail) {
            _ if self == detail => Some(self),
            (
                Self::InWeek {
                    week_offset,
                    weekday: None,
                },
                Self::Weekdays(weekdays),
            ) => Some(Self::InWeek {
                week_offset,
                weekday: weekdays.get_first(),
            }),
            (Self::FromToday { months: 0, days }, Self::Weekdays(weekdays))
                if days > 0 && days % 7 == 0 =>
            {
                Some(Self::InWeek {
                    week_offset: days / 7,
                    weekday: weekdays.get_first(),
                })
            }
            (Self::Weekend, Self::Weekdays(weekdays))
                if WeekdaySet::WEEKEND.union(weekdays) == WeekdaySet::WEEKEND =>
            {
                Some(detail)
            }
            (
                Self::InMonth {
                    month,
                    day: DayOfMonth::Unspecified,
                },
                Self::InMonth {
                    month: Month::Any,
                    day,
                },
            ) => Some(Self::InMonth { month, day }),
            _ => None,
        }
    }
}

impl WeekdaySet {
    const WORKWEEK: Self = Self(0b001_1111);
    const WEEKEND: Self = Self(0b110_0000);

    fn from_weekday(weekday: Weekday) -> Self {
        Self(1 << weekday.to_monday_zero_offset())
    }

    fn union(self, other: Self) -> Self {
        Self(self.0 | other.0)
    }

    fn contains(self, weekday: Weekday) -> bool {
        self.union(Self::from_weekday(weekday)) == self
    }

    fn get_first(self) -> Option<Weekday> {
        Weekday::Monday
            .cycle_forward()
            .take(7)
            .find(|weekday| self.contains(*weekday))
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
