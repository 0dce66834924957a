//! The focus session record. The timer's rules are in the app.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    events::Topic,
    sync::{Collection, implement_accessors},
    types::{RecordId, UtcTimestamp, validate_range},
};

#[derive(Clone, Serialize, Deserialize, ToSchema, sqlx::FromRow)]
#[serde(rename_all = "camelCase")]
pub struct FocusSession {
    id: RecordId,
    task_id: RecordId,
    started_at: UtcTimestamp,
    ended_at: Option<UtcTimestamp>,
    /// The start of the current pause.
    paused_at: Option<UtcTimestamp>,
    /// The total length of the finished pauses.
    #[schema(minimum = 0)]
    paused_sec: i32,
    #[schema(minimum = 0)]
    elapsed_min: Option<i32>,
    created_at: UtcTimestamp,
    updated_at: UtcTimestamp,
    deleted: bool,
}

impl Collection for FocusSession {
    const TABLE: &'static str = "focus_sessions";
    const COLUMNS: &'static [&'static str] = &[
        "id",
        "task_id",
        "started_at",
        "ended_at",
        "paused_at",
        "paused_sec",
        "elapsed_min",
        "created_at",
        "updated_at",
        "deleted",
    ];
    const TOPIC: Topic = Topic::FocusSessions;

    implement_accessors!();

    fn validate(&self) -> Result<(), String> {
        validate_range("pausedSec", [self.paused_sec], 0..=i32::MAX)?;
        validate_range("elapsedMin", self.elapsed_min, 0..=i32::MAX)
    }
}
