//! The habit and habit check records. Occurrences are computed in the app.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    events::Topic,
    sync::{Collection, implement_accessors},
    tasks::{Reminder, Title},
    types::{LocalDate, LocalTime, RecordId, UtcTimestamp, validate_range},
};

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
enum Frequency {
    Daily,
    Weekly,
    Monthly,
}

#[derive(Clone, Serialize, Deserialize, ToSchema, sqlx::FromRow)]
#[serde(rename_all = "camelCase")]
pub struct Habit {
    id: RecordId,
    title: Title,
    frequency: Frequency,
    /// ISO weekdays, from 1 (Monday) to 7. A weekly habit has at least one.
    #[schema(minimum = 1, maximum = 7, max_items = 7)]
    weekdays: Option<Vec<i32>>,
    /// Required for a monthly habit.
    #[schema(minimum = 1, maximum = 31)]
    month_day: Option<i32>,
    time: Option<LocalTime>,
    reminder: Reminder,
    start_date: LocalDate,
    created_at: UtcTimestamp,
    updated_at: UtcTimestamp,
    deleted: bool,
}

impl Collection for Habit {
    const TABLE: &'static str = "habits";
    const COLUMNS: &'static [&'static str] = &[
        "id",
        "title",
        "frequency",
        "weekdays",
        "month_day",
        "time",
        "reminder",
        "start_date",
        "created_at",
        "updated_at",
        "deleted",
    ];
    const TOPIC: Topic = Topic::Habits;

    implement_accessors!();

    fn validate(&self) -> Result<(), String> {
        let weekdays = self.weekdays.as_deref().unwrap_or_default();
        if weekdays.len() > 7 {
            return Err(format!(
                "weekdays: length ({}) must be at most 7",
                weekdays.len()
            ));
        }
        validate_range("weekdays", weekdays.iter().copied(), 1..=7)?;
        validate_range("monthDay", self.month_day, 1..=31)?;
        match self.frequency {
            Frequency::Weekly if weekdays.is_empty() => {
                Err("weekdays must not be empty when frequency is weekly".to_owned())
            }
            Frequency::Monthly if self.month_day.is_none() => {
                Err("monthDay is required when frequency is monthly".to_owned())
            }
            _ => Ok(()),
        }
    }
}

/// One completed occurrence of a habit. Unchecking sets `deleted`. Checks are never purged,
/// because checking the same day again must reuse the id.
#[derive(Clone, Serialize, Deserialize, ToSchema, sqlx::FromRow)]
#[serde(rename_all = "camelCase")]
pub struct HabitCheck {
    /// `<habitId>_<date>`, so that two devices make the same check.
    id: RecordId,
    habit_id: RecordId,
    date: LocalDate,
    created_at: UtcTimestamp,
    updated_at: UtcTimestamp,
    deleted: bool,
}

impl Collection for HabitCheck {
    const TABLE: &'static str = "habit_checks";
    const COLUMNS: &'static [&'static str] = &[
        "id",
        "habit_id",
        "date",
        "created_at",
        "updated_at",
        "deleted",
    ];
    const TOPIC: Topic = Topic::HabitChecks;

    implement_accessors!();

    fn validate(&self) -> Result<(), String> {
        let expected_id = format!("{}_{}", self.habit_id, self.date);
        if *self.id != expected_id {
            return Err(format!("id ({}) must be {expected_id}", self.id));
        }
        Ok(())
    }
}
