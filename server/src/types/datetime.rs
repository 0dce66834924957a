//! Dates, times and time zones in their API formats, stored through jiff-sqlx.

use std::{fmt, ops::RangeInclusive};

use jiff::{Timestamp, civil, tz::TimeZone};
use serde::{Deserialize, Serialize, Serializer};
use sqlx::{
    Decode, Encode, Postgres,
    encode::IsNull,
    error::BoxDynError,
    postgres::{PgArgumentBuffer, PgTypeInfo, PgValueRef},
};
use utoipa::ToSchema;

/// Far enough inside the ranges of jiff and PostgreSQL that date arithmetic cannot overflow.
const SUPPORTED_YEARS: RangeInclusive<i16> = 1900..=2999;

/// A calendar date with no time zone, in the years 1900 to 2999.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Hash, PartialOrd, Ord, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(try_from = "String")]
#[schema(value_type = String, format = Date)]
#[sqlx(transparent)]
pub struct LocalDate(jiff_sqlx::Date);

/// A wall-clock time in the format HH:mm.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Hash, PartialOrd, Ord, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(try_from = "String")]
#[schema(value_type = String, pattern = "^([01][0-9]|2[0-3]):[0-5][0-9]$")]
#[sqlx(transparent)]
pub struct LocalTime(jiff_sqlx::Time);

/// An instant with millisecond precision, in the years 1900 to 2999.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Hash, PartialOrd, Ord, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(try_from = "String")]
#[schema(value_type = String, format = DateTime)]
#[sqlx(transparent)]
pub struct UtcTimestamp(jiff_sqlx::Timestamp);

/// An IANA time zone name, such as America/New_York.
#[derive(Clone, Debug, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String)]
pub struct Timezone(TimeZone);

impl LocalDate {
    pub fn to_jiff(self) -> civil::Date {
        self.0.to_jiff()
    }
}

impl From<civil::Date> for LocalDate {
    fn from(date: civil::Date) -> Self {
        Self(date.into())
    }
}

impl TryFrom<String> for LocalDate {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        match text.parse::<civil::Date>() {
            Ok(date)
                if text.len() == "YYYY-MM-DD".len() && SUPPORTED_YEARS.contains(&date.year()) =>
            {
                Ok(date.into())
            }
            _ => Err(format!(
                "{text:?} must be a YYYY-MM-DD date in the years {SUPPORTED_YEARS:?}"
            )),
        }
    }
}

impl fmt::Display for LocalDate {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.to_jiff().fmt(formatter)
    }
}

impl LocalTime {
    pub fn to_jiff(self) -> civil::Time {
        self.0.to_jiff()
    }
}

impl From<civil::Time> for LocalTime {
    fn from(time: civil::Time) -> Self {
        Self(civil::time(time.hour(), time.minute(), 0, 0).into())
    }
}

impl TryFrom<String> for LocalTime {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        match text.parse::<civil::Time>().map(Self::from) {
            Ok(time) if time.to_string() == text => Ok(time),
            _ => Err(format!(
                "{text:?} must be an HH:mm time from 00:00 to 23:59"
            )),
        }
    }
}

impl fmt::Display for LocalTime {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        let time = self.to_jiff();
        write!(formatter, "{:02}:{:02}", time.hour(), time.minute())
    }
}

impl UtcTimestamp {
    pub fn now() -> Self {
        Timestamp::now().into()
    }

    pub fn to_jiff(self) -> Timestamp {
        self.0.to_jiff()
    }

    /// Whether `timestamp` can be parsed again after it is serialized.
    pub fn is_supported(timestamp: Timestamp) -> bool {
        SUPPORTED_YEARS.contains(&TimeZone::UTC.to_datetime(timestamp).year())
    }

    /// Returns the earliest representable instant after this one.
    pub fn add_millisecond(self) -> Self {
        (self.to_jiff() + jiff::SignedDuration::from_millis(1)).into()
    }
}

impl From<Timestamp> for UtcTimestamp {
    fn from(timestamp: Timestamp) -> Self {
        let excess_nanoseconds = i64::from(timestamp.subsec_nanosecond() % 1_000_000);
        Self((timestamp - jiff::SignedDuration::from_nanos(excess_nanoseconds)).into())
    }
}

impl TryFrom<String> for UtcTimestamp {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        match text.parse::<Timestamp>() {
            Ok(timestamp) if Self::is_supported(timestamp) => Ok(timestamp.into()),
            _ => Err(format!(
                "{text:?} must be an RFC 3339 timestamp in the years {SUPPORTED_YEARS:?}"
            )),
        }
    }
}

/// Matches JavaScript's `toISOString`, so the app can compare timestamps as strings.
impl fmt::Display for UtcTimestamp {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{:.3}", self.to_jiff())
    }
}

impl Timezone {
    pub fn to_jiff(&self) -> TimeZone {
        self.0.clone()
    }

    pub fn as_str(&self) -> &str {
        self.0.iana_name().unwrap_or("UTC")
    }
}

impl TryFrom<String> for Timezone {
    type Error = String;

    fn try_from(name: String) -> Result<Self, String> {
        match TimeZone::get(&name) {
            Ok(timezone) if !timezone.is_unknown() => Ok(Self(timezone)),
            _ => Err(format!("{name:?} must be an IANA time zone name")),
        }
    }
}

impl fmt::Display for Timezone {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.as_str().fmt(formatter)
    }
}

impl sqlx::Type<Postgres> for Timezone {
    fn type_info() -> PgTypeInfo {
        <str as sqlx::Type<Postgres>>::type_info()
    }
}

impl Encode<'_, Postgres> for Timezone {
    fn encode_by_ref(&self, buffer: &mut PgArgumentBuffer) -> Result<IsNull, BoxDynError> {
        Encode::<Postgres>::encode(self.as_str(), buffer)
    }
}

impl Decode<'_, Postgres> for Timezone {
    fn decode(value: PgValueRef<'_>) -> Result<Self, BoxDynError> {
        Ok(Self::try_from(value.as_str()?.to_owned())?)
    }
}

macro_rules! serialize_with_display {
    ($($name:ident),*) => {$(
        impl Serialize for $name {
            fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
                serializer.collect_str(self)
            }
        }
    )*};
}

serialize_with_display!(LocalDate, LocalTime, UtcTimestamp, Timezone);
