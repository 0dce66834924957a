//! The task record and its field types.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::types::{LocalDate, LocalTime, RecordId, UtcTimestamp, define_text};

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
