//! The task record and its field types.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    events::Topic,
    sync::{Collection, implement_accessors},
    types::{LocalDate, LocalTime, RecordId, UtcTimestamp, define_text, validate_range},
};

define_text!(Title, 1..=200);
define_text!(Notes, 0..=10_000);

/// Ordered from lowest to highest.
#[derive(
    Clone,
    Copy,
    Debug,
    Default,
    PartialEq,
    Eq,
    Hash,
    PartialOrd,
    Ord,
    Serialize,
    Deserialize,
    ToSchema,
    sqlx::Type,
)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum Priority {
    #[default]
    None,
    Low,
    Medium,
    High,
}

/// Ordered from least to most intrusive.
#[derive(
    Clone,
    Copy,
    Debug,
    Default,
    PartialEq,
    Eq,
    Hash,
    PartialOrd,
    Ord,
    Serialize,
    Deserialize,
    ToSchema,
    sqlx::Type,
)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum Reminder {
    #[default]
    None,
    Notification,
    Alarm,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum TaskStatus {
    Open,
    Done,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::FromRow)]
#[serde(rename_all = "camelCase")]
pub struct Task {
    pub id: RecordId,
    pub capture_id: Option<RecordId>,
    pub title: Title,
    pub notes: Option<Notes>,
    pub due_date: Option<LocalDate>,
    pub due_time: Option<LocalTime>,
    pub priority: Priority,
    pub reminder: Reminder,
    #[schema(minimum = 1, maximum = 1440)]
    pub duration_min: Option<i32>,
    pub status: TaskStatus,
    pub completed_at: Option<UtcTimestamp>,
    pub created_at: UtcTimestamp,
    pub updated_at: UtcTimestamp,
    pub deleted: bool,
}

impl Collection for Task {
    const TABLE: &'static str = "tasks";
    const COLUMNS: &'static [&'static str] = &[
        "id",
        "capture_id",
        "title",
        "notes",
        "due_date",
        "due_time",
        "priority",
        "reminder",
        "duration_min",
        "status",
        "completed_at",
        "created_at",
        "updated_at",
        "deleted",
    ];
    const TOPIC: Topic = Topic::Tasks;
    const MAX_RECORD_COUNT: usize = 100_000;

    implement_accessors!();

    fn validate(&self) -> Result<(), String> {
        validate_range("durationMin", self.duration_min, 1..=1440)
    }
}
