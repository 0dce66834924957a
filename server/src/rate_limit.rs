//! Fixed-window rate limits, counted in PostgreSQL so that all replicas share them.

use std::{fmt::Display, time::Duration};

use sha2::{Digest, Sha256};
use sqlx::PgExecutor;

use crate::error::{ApiError, ApiResult};

/// At most `max_count` attempts per subject, in a window that opens with the first attempt.
pub struct RateLimit {
    /// What is counted, such as "sign-ups per IP address". Identifies the limit in storage.
    pub name: &'static str,
    pub max_count: i32,
    pub window: Duration,
}

impl RateLimit {
    /// Counts one attempt, and returns a 429 error if it exceeds the limit.
    pub async fn consume(
        &self,
        executor: impl PgExecutor<'_>,
        subject: impl Display,
    ) -> ApiResult<()> {
        self.consume_in_scope(executor, subject, "").await
    }

    /// Like `consume`, with a separate count for each `scope` of the subject.
    pub async fn consume_in_scope(
        &self,
        executor: impl PgExecutor<'_>,
        subject: impl Display,
        scope: impl Display,
    ) -> ApiResult<()> {
        let counter = sqlx::query!(
            r#"INSERT INTO rate_limits AS stored (subject_hash, name, scope_hash, attempt_count, expires_at)
               VALUES ($1, $2, $3, 1, now() + make_interval(secs => $4))
               ON CONFLICT (subject_hash, name, scope_hash) DO UPDATE SET
                   attempt_count = CASE WHEN stored.expires_at <= now() THEN 1
                                        ELSE least(stored.attempt_count, $5) + 1 END,
                   expires_at = CASE WHEN stored.expires_at <= now() THEN excluded.expires_at
                                     ELSE stored.expires_at END
               RETURNING attempt_count,
                   ceil(extract(epoch FROM expires_at - now()))::bigint AS "remaining_seconds!""#,
            hash_key(subject),
            self.name,
            hash_key(scope),
            self.window.as_secs_f64(),
            self.max_count,
        )
        .fetch_one(executor)
        .await?;
        if counter.attempt_count <= self.max_count {
            return Ok(());
        }
        let message = format!(
            "{} are limited to {} in {} seconds",
            self.name,
            self.max_count,
            self.window.as_secs()
        );
        Err(ApiError::rate_limited(message, counter.remaining_seconds))
    }

    /// Takes back one attempt. A limit on failures consumes first and refunds on success,
    /// so that parallel attempts cannot exceed it.
    pub async fn refund(
        &self,
        executor: impl PgExecutor<'_>,
        subject: impl Display,
    ) -> sqlx::Result<()> {
        self.refund_in_scope(executor, subject, "").await
    }

    pub async fn refund_in_scope(
        &self,
        executor: impl PgExecutor<'_>,
        subject: impl Display,
        scope: impl Display,
    ) -> sqlx::Result<()> {
        sqlx::query!(
            "UPDATE rate_limits SET attempt_count = least(attempt_count, $4) - 1
             WHERE subject_hash = $1 AND name = $2 AND scope_hash = $3 AND attempt_count > 0",
            hash_key(subject),
            self.name,
            hash_key(scope),
            self.max_count,
        )
        .execute(executor)
        .await?;
        Ok(())
    }

    /// Resets the subject's count in every scope.
    pub async fn clear(
        &self,
        executor: impl PgExecutor<'_>,
        subject: impl Display,
    ) -> sqlx::Result<()> {
        sqlx::query!(
            "DELETE FROM rate_limits WHERE subject_hash = $1 AND name = $2",
            hash_key(subject),
            self.name
        )
        .execute(executor)
        .await?;
        Ok(())
    }
}

/// Resets all of the subject's limits.
pub async fn clear_subject(
    executor: impl PgExecutor<'_>,
    subject: impl Display,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM rate_limits WHERE subject_hash = $1",
        hash_key(subject)
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn purge_expired_counters(executor: impl PgExecutor<'_>) -> anyhow::Result<()> {
    // A sign-in locks two counters, so waiting for one of them here could deadlock.
    sqlx::query!(
        "DELETE FROM rate_limits WHERE (subject_hash, name, scope_hash) IN (
             SELECT subject_hash, name, scope_hash FROM rate_limits
             WHERE expires_at <= now() FOR UPDATE SKIP LOCKED
         )"
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Keys include e-mail and IP addresses, which are not stored as text.
fn hash_key(key: impl Display) -> Vec<u8> {
    Sha256::digest(key.to_string()).to_vec()
}
