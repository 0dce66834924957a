//! A day as it was spoken, before it is resolved to a date.

use jiff::civil::Weekday;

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
        year: Option<Year>,
    },
}

#[derive(Debug, Clone, Copy, PartialEq)]
pub enum Year {
    Next,
    Number(i32),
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

impl Day {
    pub const TODAY: Self = Self::FromToday { months: 0, days: 0 };

    /// Narrows a period by `detail`: "next week" by "on Tuesday".
    pub fn refine(self, detail: Self) -> Option<Self> {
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
    pub const WORKWEEK: Self = Self(0b001_1111);
    pub const WEEKEND: Self = Self(0b110_0000);

    pub fn from_weekday(weekday: Weekday) -> Self {
        Self(1 << weekday.to_monday_zero_offset())
    }

    pub fn union(self, other: Self) -> Self {
        Self(self.0 | other.0)
    }

    pub fn contains(self, weekday: Weekday) -> bool {
        self.union(Self::from_weekday(weekday)) == self
    }

    pub fn get_first(self) -> Option<Weekday> {
        Weekday::Monday
            .cycle_forward()
            .take(7)
            .find(|weekday| self.contains(*weekday))
    }
}
