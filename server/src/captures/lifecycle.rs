//! How a capture enters and leaves the table: acceptance, deletion and the purge.

use actix_web::web::Data;
use anyhow::Context;
use jiff::Timestamp;
use sqlx::{Connection, PgConnection, PgPool};
use uuid::Uuid;

use super::{
    record::{Capture, CaptureStatus, find_capture},
    request::NewCapture,
    worker::commit_and_start_next,
};
use crate::{
    accounts::lock_user,
    app::AppState,
    error::{ApiError, ApiResult},
    events::Topic,
    types::RecordId,
    usage::{self, Action, Reservation},
};

const RETENTION_DAYS: i32 = 30;

pub fn describe_missing_capture(id: &RecordId) -> ApiError {
    ApiError::not_found(format!("id ({id}) matches no capture"))
}

/// Queues `capture`, unless one with its id exists and has not failed.
pub async fn accept_capture(
    state: &Data<AppState>,
    user_id: Uuid,
    capture: NewCapture,
) -> ApiResult<Capture> {
    let audio_size = capture.audio.as_ref().map_or(0, |audio| audio.size);
    let _memory_permit = state.audio_budgets.upload.acquire_bytes(audio_size).await?;
    let audio = match &capture.audio {
        Some(audio) => Some(
            tokio::fs::read(audio.file.path())
                .await
                .context("cannot read spooled audio")?,
        ),
        None => None,
    };

    let mut transaction = state.pool.begin().await?;
    let user = lock_user(&mut transaction, user_id).await?;
    if let Some(stored) = find_capture(&mut transaction, user_id, &capture.id).await?
        && stored.capture.status != CaptureStatus::Failed
    {
        return Ok(stored.capture);
    }
    let reservation = usage::reserve_run(
        &mut transaction,
        &user,
        Action::Capture,
        &capture.id,
        Timestamp::now(),
    )
    .await?;
    store_queued_capture(
        &mut transaction,
        user_id,
        &capture,
        audio.as_deref(),
        reservation,
    )
    .await?;
    let is_started = commit_and_start_next(state, transaction, user_id).await?;

    Ok(Capture {
        id: capture.id,
        status: if is_started {
            CaptureStatus::Processing
        } else {
            CaptureStatus::Queued
        },
        error: None,
        text: capture.text.as_deref().map(str::to_owned),
        tasks: Vec::new(),
    })
}

async fn store_queued_capture(
    transaction: &mut PgConnection,
    user_id: Uuid,
    capture: &NewCapture,
    audio: Option<&[u8]>,
    reservation: Reservation,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO captures
             (user_id, id, status, text, audio, duration_sec, captured_at, timezone, usage_run_id)
         VALUES ($1, $2, 'queued', $3, $4, $5, $6, $7, $8)
         ON CONFLICT (user_id, id) DO UPDATE SET
             status = 'queued', text = $3, audio = $4, duration_sec = $5, captured_at = $6,
             timezone = $7, usage_run_id = $8, error = NULL, lease_count = 0, queued_at = DEFAULT",
        user_id,
        &*capture.id,
        capture.text.as_deref(),
        audio,
        capture.duration_sec,
        capture.captured_at,
        capture.timezone.as_str(),
        reservation as Reservation,
    )
    .execute(&mut *transaction)
    .await?;
    // A pooled connection would otherwise keep a buffer the size of the audio.
    transaction.shrink_buffers();
    Ok(())
}

pub async fn delete_capture(state: &Data<AppState>, user_id: Uuid, id: &RecordId) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user_id).await?;
    let reservation = sqlx::query_scalar!(
        r#"DELETE FROM captures WHERE user_id = $1 AND id = $2 AND status <> 'done'
           RETURNING usage_run_id AS "usage_run_id: Reservation""#,
        user_id,
        &**id,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    match reservation {
        Some(reservation) => usage::release_run(&mut transaction, reservation).await?,
        None => mark_deleted(&mut transaction, user_id, id).await?,
    }
    commit_and_start_next(state, transaction, user_id).await?;
    state.events.publish(user_id, Topic::Captures);
    Ok(())
}

async fn mark_deleted(
    transaction: &mut PgConnection,
    user_id: Uuid,
    id: &RecordId,
) -> ApiResult<()> {
    sqlx::query_scalar!(
        "UPDATE captures SET deleted = true, text = NULL
         WHERE user_id = $1 AND id = $2 AND NOT deleted RETURNING id",
        user_id,
        &**id,
    )
    .fetch_optional(transaction)
    .await?
    .ok_or_else(|| describe_missing_capture(id))?;
    Ok(())
}

/// Deletes the captures that finished more than `RETENTION_DAYS` ago, as `delete_capture` would.
pub async fn purge_captures(pool: &PgPool) -> anyhow::Result<()> {
    sqlx::query!(
        "WITH failed AS (
             DELETE FROM captures
             WHERE status = 'failed' AND queued_at < now() - make_interval(days => $1)
         )
         UPDATE captures SET deleted = true, text = NULL
         WHERE status = 'done' AND NOT deleted AND queued_at < now() - make_interval(days => $1)",
        RETENTION_DAYS,
    )
    .execute(pool)
    .await?;
    Ok(())
}
