//! Leases. Only the worker that holds a capture's current lease can change it, and a lease that
//! is not renewed expires, so another server can take over.

use std::time::Duration;

use actix_web::web::Bytes;
use jiff::ZonedDateTime;
use sqlx::{Connection, PgConnection, PgPool};
use uuid::Uuid;

use crate::{
    types::{RecordId, Timezone, UtcTimestamp},
    usage::Reservation,
};

const MAX_PROCESSING_PER_USER: i64 = 3;
const LEASE_DURATION: Duration = Duration::from_secs(30);
const RENEWAL_INTERVAL: Duration = Duration::from_secs(5);

/// A capture that is `processing`, as its worker sees it.
pub struct Lease {
    pub id: Uuid,
    pub user_id: Uuid,
    pub capture_id: RecordId,
    /// How many times the capture has been leased, including this time.
    pub lease_count: i32,
    pub reservation: Reservation,
    /// `None` while the audio is untranscribed.
    pub text: Option<String>,
    pub audio_size: Option<i32>,
    captured_at: UtcTimestamp,
    timezone: Timezone,
}

/// Leases the user's oldest queued capture, unless the user is at the concurrency limit.
/// `transaction` must hold the user's row lock.
pub async fn lease_next_capture(
    transaction: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<Option<Lease>> {
    sqlx::query_as!(
        Lease,
        r#"UPDATE captures SET status = 'processing', lease_id = gen_random_uuid(),
               lease_expires_at = clock_timestamp() + make_interval(secs => $2),
               lease_count = lease_count + 1
           WHERE user_id = $1
             AND id = (SELECT id FROM captures WHERE user_id = $1 AND status = 'queued'
                       ORDER BY queued_at LIMIT 1)
             AND (SELECT count(*) FROM captures WHERE user_id = $1 AND status = 'processing') < $3
           RETURNING lease_id AS "id!", user_id, id AS "capture_id: _", lease_count,
               usage_run_id AS "reservation: _", text, length(audio) AS audio_size, captured_at,
               timezone AS "timezone: _""#,
        user_id,
        LEASE_DURATION.as_secs_f64(),
        MAX_PROCESSING_PER_USER,
    )
    .fetch_optional(transaction)
    .await
}

pub async fn list_users_with_expired_leases(pool: &PgPool) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT user_id FROM captures WHERE status = 'processing' AND lease_expires_at < now()"
    )
    .fetch_all(pool)
    .await
}

/// Returns one of the user's captures with an expired lease to the queue, where it keeps its
/// position. `transaction` must hold the user's row lock.
pub async fn requeue_expired_capture(
    transaction: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE captures SET status = 'queued', lease_id = NULL, lease_expires_at = NULL
         WHERE user_id = $1 AND id = (
             SELECT id FROM captures
             WHERE user_id = $1 AND status = 'processing' AND lease_expires_at < now() LIMIT 1)",
        user_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

impl Lease {
    pub fn get_local_capture_time(&self) -> ZonedDateTime {
        self.captured_at
            .to_jiff()
            .to_zoned_datetime(self.timezone.to_jiff())
    }

    /// Renews the lease periodically. Returns when the capture is deleted or leased again.
    pub async fn renew_until_lost(&self, pool: &PgPool) {
        loop {
            tokio::time::sleep(RENEWAL_INTERVAL).await;
            let renewal = sqlx::query!(
                "UPDATE captures SET lease_expires_at = now() + make_interval(secs => $4)
                 WHERE user_id = $1 AND id = $2 AND lease_id = $3",
                self.user_id,
                &*self.capture_id,
                self.id,
                LEASE_DURATION.as_secs_f64(),
            );
            match renewal.execute(pool).await {
                Ok(result) if result.rows_affected() == 0 => return,
                Ok(_) => {}
                Err(error) => tracing::warn!("cannot renew a capture lease: {error}"),
            }
        }
    }

    /// Returns `None` if the lease is lost.
    pub async fn load_audio(&self, pool: &PgPool) -> sqlx::Result<Option<Bytes>> {
        let query = sqlx::query_scalar!(
            "SELECT audio FROM captures WHERE user_id = $1 AND id = $2 AND lease_id = $3",
            self.user_id,
            &*self.capture_id,
            self.id,
        );
        let mut connection = pool.acquire().await?;
        let audio = query.fetch_optional(&mut *connection).await?;
        // A pooled connection would otherwise keep a buffer the size of the audio.
        connection.shrink_buffers();
        Ok(audio.flatten().map(Bytes::from))
    }

    /// Returns `false` if the lease is lost.
    pub async fn replace_audio_with_transcript(
        &self,
        pool: &PgPool,
        transcript: &str,
    ) -> sqlx::Result<bool> {
        let update = sqlx::query!(
            "UPDATE captures SET audio = NULL, text = $4
             WHERE user_id = $1 AND id = $2 AND lease_id = $3",
            self.user_id,
            &*self.capture_id,
            self.id,
            transcript,
        );
        Ok(update.execute(pool).await?.rows_affected() == 1)
    }
}
