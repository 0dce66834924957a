//! The consent check and the retry policy around every backend call.

use std::time::{Duration, Instant};

use reqwest::StatusCode;
use sqlx::PgPool;
use uuid::Uuid;

use super::AiError;
use crate::http_client::RequestError;

const MAX_RETRY_COUNT: u32 = 2;
const FIRST_RETRY_DELAY: Duration = Duration::from_millis(500);
/// No retry starts later than this after the first attempt.
const RETRY_WINDOW: Duration = Duration::from_secs(30);

/// Runs `call_backend` and retries its transient failures. Consent is read before every attempt,
/// so nothing is sent after a revocation.
pub async fn call_with_consent<T, F>(
    pool: &PgPool,
    user_id: Uuid,
    call_backend: impl Fn() -> F,
) -> Result<T, AiError>
where
    F: Future<Output = Result<T, AiError>>,
{
    let started_at = Instant::now();
    let mut retry_count = 0;
    loop {
        require_consent(pool, user_id).await?;
        let error = match call_backend().await {
            Ok(output) => return Ok(output),
            Err(error) => error,
        };
        tracing::warn!(?error, retry_count, "AI backend call failed");
        let Some(delay) = compute_retry_delay(&error, retry_count, started_at.elapsed()) else {
            return Err(error);
        };
        tokio::time::sleep(delay).await;
        retry_count += 1;
    }
}

async fn require_consent(pool: &PgPool, user_id: Uuid) -> Result<(), AiError> {
    sqlx::query_scalar!(
        "SELECT id FROM users WHERE id = $1 AND ai_consent_at IS NOT NULL",
        user_id
    )
    .fetch_optional(pool)
    .await?
    .ok_or(AiError::ConsentRequired)?;
    Ok(())
}

/// Returns `None` if the call must not be retried.
fn compute_retry_delay(error: &AiError, retry_count: u32, elapsed: Duration) -> Option<Duration> {
    let (AiError::Unavailable(error) | AiError::SearchUnavailable(error)) = error else {
        return None;
    };
    let backoff = FIRST_RETRY_DELAY * 2_u32.pow(retry_count);
    let delay = match error {
        RequestError::Connection(_) => backoff,
        RequestError::Status {
            status,
            retry_after,
        } if is_transient(*status) => retry_after.unwrap_or(backoff),
        _ => return None,
    };
    (retry_count < MAX_RETRY_COUNT && elapsed.saturating_add(delay) <= RETRY_WINDOW)
        .then_some(delay)
}

fn is_transient(status: StatusCode) -> bool {
    status.is_server_error()
        || matches!(
            status,
            StatusCode::REQUEST_TIMEOUT | StatusCode::CONFLICT | StatusCode::TOO_MANY_REQUESTS
        )
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_overload_error(retry_after_seconds: Option<u64>) -> AiError {
        AiError::Unavailable(RequestError::Status {
            status: StatusCode::TOO_MANY_REQUESTS,
            retry_after: retry_after_seconds.map(Duration::from_secs),
        })
    }

    #[test]
    fn the_backoff_doubles() {
        let delay = compute_retry_delay(&build_overload_error(None), 1, Duration::ZERO);

        assert_eq!(delay, Some(Duration::from_secs(1)));
    }

    #[test]
    fn retry_after_replaces_the_backoff() {
        let delay = compute_retry_delay(&build_overload_error(Some(7)), 0, Duration::ZERO);

        assert_eq!(delay, Some(Duration::from_secs(7)));
    }

    #[test]
    fn retry_after_beyond_the_retry_window_ends_the_call() {
        let error = build_overload_error(Some(u64::MAX));

        assert_eq!(compute_retry_delay(&error, 0, Duration::from_secs(1)), None);
    }
}
