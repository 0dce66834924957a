//! The AI steps of a leased capture: transcription, then extraction.

use super::{lease::Lease, record::CaptureError, request::CaptureText};
use crate::{
    ai::{AiError, Transcription, call_with_consent},
    app::AppState,
    events::Topic,
    extraction::ExtractedTask,
};

/// A capture fails once this many of its leases have expired.
const MAX_EXPIRED_LEASE_COUNT: i32 = 3;

pub enum PipelineError {
    /// The capture ends as `failed`.
    Failed(CaptureError),
    /// The capture was deleted, or another worker has it.
    LeaseLost,
    /// A fault of the server, such as a lost database connection. The next lease tries again.
    Interrupted(anyhow::Error),
}

impl From<CaptureError> for PipelineError {
    fn from(error: CaptureError) -> Self {
        Self::Failed(error)
    }
}

impl From<sqlx::Error> for PipelineError {
    fn from(error: sqlx::Error) -> Self {
        Self::Interrupted(error.into())
    }
}

impl From<AiError> for PipelineError {
    fn from(error: AiError) -> Self {
        Self::Failed(match error {
            AiError::Database(error) => return error.into(),
            AiError::ConsentRequired => CaptureError::ConsentRequired,
            AiError::NotConfigured(_) => CaptureError::ServiceNotConfigured,
            AiError::Unavailable(_) | AiError::SearchUnavailable(_) => CaptureError::AiUnavailable,
            AiError::Refused => CaptureError::AiRefused,
            AiError::InvalidOutput(_) | AiError::NoSources => CaptureError::AiInvalidOutput,
        })
    }
}

pub async fn extract_capture_tasks(
    state: &AppState,
    lease: &Lease,
) -> Result<Vec<ExtractedTask>, PipelineError> {
    if lease.lease_count > MAX_EXPIRED_LEASE_COUNT {
        return Err(CaptureError::ProcessingFailed.into());
    }
    let note = match &lease.text {
        Some(text) => text.clone(),
        None => transcribe_capture(state, lease).await?,
    };
    let captured_at = lease.get_local_capture_time();
    let extract_tasks = || state.ai.extract_tasks(&note, &captured_at);
    Ok(call_with_consent(&state.pool, lease.user_id, extract_tasks).await?)
}

async fn transcribe_capture(state: &AppState, lease: &Lease) -> Result<String, PipelineError> {
    let audio_size = lease.audio_size.unwrap_or(0) as usize;
    let _memory_permit = state
        .audio_budgets
        .transcription
        .acquire_bytes(audio_size)
        .await
        .map_err(PipelineError::Interrupted)?;
    let audio = lease
        .load_audio(&state.pool)
        .await?
        .ok_or(PipelineError::LeaseLost)?;

    let transcribe_audio = || state.ai.transcribe_audio(audio.clone());
    let transcript = match call_with_consent(&state.pool, lease.user_id, transcribe_audio).await? {
        Transcription::Speech(text) => {
            CaptureText::try_from(text).map_err(|_| CaptureError::AiInvalidOutput)?
        }
        Transcription::Silence => return Err(CaptureError::NoSpeech.into()),
        Transcription::UnreadableAudio => return Err(CaptureError::AudioUnreadable.into()),
    };
    if !lease
        .replace_audio_with_transcript(&state.pool, &transcript)
        .await?
    {
        return Err(PipelineError::LeaseLost);
    }
    state.events.publish(lease.user_id, Topic::Captures);
    Ok(transcript.to_string())
}
