//! The tasks that process leased captures. None holds a transaction across an AI call.

use std::time::Duration;

use actix_web::web::Data;
use sqlx::PgTransaction;
use uuid::Uuid;

use super::{
    completion::store_outcome,
    lease::{self, Lease},
    record::{CaptureError, CaptureStatus},
    request::CaptureText,
};
use crate::{
    accounts::lock_user,
    ai::{Transcription, call_with_consent},
    app::AppState,
    error::ApiResult,
    events::Topic,
    extraction::ExtractedTask,
};

const RECOVERY_INTERVAL: Duration = Duration::from_secs(2);
/// A capture fails once this many of its leases have expired.
const MAX_EXPIRED_LEASE_COUNT: i32 = 3;

/// Takes over the captures of servers that stopped. All other work starts from
/// `commit_and_start_next`.
pub async fn run_lease_recovery(state: Data<AppState>) {
    loop {
        if let Err(error) = recover_expired_leases(&state).await {
            tracing::error!(?error, "cannot recover expired capture leases");
        }
        tokio::time::sleep(RECOVERY_INTERVAL).await;
    }
}

async fn recover_expired_leases(state: &Data<AppState>) -> ApiResult<()> {
    for user_id in lease::list_users_with_expired_leases(&state.pool).await? {
        let mut transaction = state.pool.begin().await?;
        lock_user(&mut transaction, user_id).await?;
        lease::requeue_expired_capture(&mut transaction, user_id).await?;
        commit_and_start_next(state, transaction, user_id).await?;
    }
    Ok(())
}

/// Commits `transaction`, which must hold the user's row lock, together with a lease on the user's
/// next queued capture. Returns whether a capture was started.
pub async fn commit_and_start_next(
    state: &Data<AppState>,
    mut transaction: PgTransaction<'_>,
    user_id: Uuid,
) -> sqlx::Result<bool> {
    let next_lease = lease::lease_next_capture(&mut transaction, user_id).await?;
    transaction.commit().await?;
    let is_started = next_lease.is_some();
    if let Some(lease) = next_lease {
        spawn_processing(state.clone(), lease);
    }
    Ok(is_started)
}

fn spawn_processing(state: Data<AppState>, lease: Lease) {
    tokio::spawn(async move {
        let outcome = tokio::select! {
            outcome = extract_capture_tasks(&state, &lease) => outcome,
            () = lease.renew_until_lost(&state.pool) => return,
        };
        if let Err(error) = finish_capture(&state, &lease, outcome).await {
            tracing::error!(
                ?error,
                "cannot finish a capture; it is retried when its lease expires"
            );
        }
    });
}

async fn extract_capture_tasks(
    state: &AppState,
    lease: &Lease,
) -> Result<Vec<ExtractedTask>, CaptureError> {
    if lease.lease_count > MAX_EXPIRED_LEASE_COUNT {
        return Err(CaptureError::ProcessingFailed);
    }
    let note = match &lease.text {
        Some(text) => text.clone(),
        None => transcribe_capture(state, lease).await?,
    };
    let captured_at = lease.get_local_capture_time();
    let extract_tasks = || state.ai.extract_tasks(&note, &captured_at);
    Ok(call_with_consent(&state.pool, lease.user_id, extract_tasks).await?)
}

/// A lost lease gives `ProcessingFailed`, which `finish_capture` then discards.
async fn transcribe_capture(state: &AppState, lease: &Lease) -> Result<String, CaptureError> {
    let audio_size = lease.audio_size.unwrap_or(0) as usize;
    let _memory_permit = state
        .audio_budgets
        .transcription
        .acquire_bytes(audio_size)
        .await?;
    let audio = lease
        .load_audio(&state.pool)
        .await?
        .ok_or(CaptureError::ProcessingFailed)?;

    let transcribe_audio = || state.ai.transcribe_audio(audio.clone());
    let transcript = match call_with_consent(&state.pool, lease.user_id, transcribe_audio).await? {
        Transcription::Speech(text) => {
            CaptureText::try_from(text).map_err(|_| CaptureError::AiInvalidOutput)?
        }
        Transcription::Silence => return Err(CaptureError::NoSpeech),
        Transcription::UnreadableAudio => return Err(CaptureError::AudioUnreadable),
    };
    if !lease
        .replace_audio_with_transcript(&state.pool, &transcript)
        .await?
    {
        return Err(CaptureError::ProcessingFailed);
    }
    state.events.publish(lease.user_id, Topic::Captures);
    Ok(transcript.to_string())
}

/// Commits the tasks, the final status and the usage count together, or none of them.
async fn finish_capture(
    state: &Data<AppState>,
    lease: &Lease,
    outcome: Result<Vec<ExtractedTask>, CaptureError>,
) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    let Some(status) = store_outcome(&mut transaction, lease, outcome).await? else {
        return Ok(());
    };
    commit_and_start_next(state, transaction, lease.user_id).await?;
    state.events.publish(lease.user_id, Topic::Captures);
    if status == CaptureStatus::Done {
        state.events.publish(lease.user_id, Topic::Tasks);
        state.events.publish(lease.user_id, Topic::Usage);
    }
    Ok(())
}
