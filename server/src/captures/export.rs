//! A capture as the account export presents it.

use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::record::{CaptureError, CaptureStatus};
use crate::types::UtcTimestamp;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ExportedCapture {
    id: String,
    /// `text` or `voice`.
    kind: String,
    status: CaptureStatus,
    error: Option<CaptureError>,
    text: Option<String>,
    duration_sec: Option<i32>,
    captured_at: UtcTimestamp,
    timezone: String,
}

pub async fn list_captures(pool: &PgPool, user_id: Uuid) -> sqlx::Result<Vec<ExportedCapture>> {
    sqlx::query_as!(
        ExportedCapture,
        r#"SELECT id, CASE WHEN duration_sec IS NULL THEN 'text' ELSE 'voice' END AS "kind!",
                  status AS "status: _", error AS "error: _", text, duration_sec, captured_at,
                  timezone
           FROM captures WHERE user_id = $1 AND NOT deleted ORDER BY queued_at"#,
        user_id,
    )
    .fetch_all(pool)
    .await
}
