//! A capture as the API presents it.

use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{error::ApiResult, sync, tasks::Task, types::RecordId};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum CaptureStatus {
    Queued,
    Processing,
    Done,
    Failed,
}

/// Why a capture failed. A failed capture has no tasks and is not counted.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum CaptureError {
    NoSpeech,
    NoTasks,
    TooManyTasks,
    TaskLimitReached,
    ConsentRequired,
    AudioUnreadable,
    ServiceNotConfigured,
    AiUnavailable,
    AiRefused,
    AiInvalidOutput,
    ProcessingFailed,
}

#[derive(Serialize, ToSchema)]
pub struct Capture {
    pub id: RecordId,
    pub status: CaptureStatus,
    pub error: Option<CaptureError>,
    /// The typed note, or the transcript once it exists.
    pub text: Option<String>,
    /// In spoken order.
    pub tasks: Vec<Task>,
}

pub struct StoredCapture {
    pub capture: Capture,
    pub deleted: bool,
}

pub async fn find_capture(
    connection: &mut PgConnection,
    user_id: Uuid,
    id: &RecordId,
) -> ApiResult<Option<StoredCapture>> {
    let row = sqlx::query!(
        r#"SELECT status AS "status: CaptureStatus", error AS "error: CaptureError", text,
                  task_ids AS "task_ids: Vec<RecordId>", deleted
           FROM captures WHERE user_id = $1 AND id = $2"#,
        user_id,
        &**id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(row) = row else {
        return Ok(None);
    };
    let capture = Capture {
        id: id.clone(),
        status: row.status,
        error: row.error,
        text: row.text,
        tasks: sync::find_records(connection, user_id, &row.task_ids).await?,
    };
    Ok(Some(StoredCapture {
        capture,
        deleted: row.deleted,
    }))
}
