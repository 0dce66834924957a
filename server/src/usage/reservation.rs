//! Reservations. A run takes a slot of the quota before it starts, and is then either counted or
//! released, so parallel requests cannot exceed a limit.

use std::time::Duration;

use actix_web::http::StatusCode;
use jiff::{SignedDuration, Timestamp};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::quota::{Action, get_quota_month};
use crate::{
    accounts::LockedUser,
    ai::AiError,
    error::{ApiError, ApiResult},
    rate_limit::RateLimit,
    types::{LocalDate, RecordId, UtcTimestamp},
};

/// How long a research or plan reservation occupies its slot if the server stops before settling
/// it. A capture's never expires, because the queue settles every capture.
pub const RESERVATION_LIFETIME: SignedDuration = SignedDuration::from_mins(5);

const RUN_RATE_LIMIT: RateLimit = RateLimit {
    name: "captures, plans and research runs per user",
    max_count: 120,
    window: Duration::from_secs(60),
};
const MAX_RELEASED_RUNS_PER_DAY: i64 = 50;
const DAY: SignedDuration = SignedDuration::from_hours(24);
const RETENTION_DAYS: i32 = 90;

#[derive(Clone, Copy, Debug, sqlx::Type)]
#[sqlx(transparent)]
pub struct Reservation(i64);

/// Checks consent (403), the rate limits (429) and the quota (402), and takes a slot. Commit before
/// an AI call. Reservations with one `record_id` share a slot, since the caller stores and counts
/// only one of them. A retry is therefore not refused because of its own first attempt.
pub async fn reserve_run(
    transaction: &mut PgConnection,
    user: &LockedUser,
    action: Action,
    record_id: &RecordId,
    now: Timestamp,
) -> ApiResult<Reservation> {
    if user.ai_consent_at.is_none() {
        return Err(AiError::ConsentRequired.into());
    }
    RUN_RATE_LIMIT.consume(&mut *transaction, user.id).await?;
    let month = get_quota_month(&mut *transaction, user.id, &user.timezone, now).await?;
    if let Some(limit) = action.get_monthly_limit(user.tier) {
        check_free_limits(transaction, user.id, action, record_id, month, limit, now).await?;
    }
    let expires_at =
        (action != Action::Capture).then(|| UtcTimestamp::from(now + RESERVATION_LIFETIME));
    let run_id = sqlx::query_scalar!(
        "INSERT INTO usage_runs (user_id, action, month, status, expires_at, created_at, record_id)
         VALUES ($1, $2, $3, 'reserved', $4, $5, $6) RETURNING id",
        user.id,
        action as Action,
        month as LocalDate,
        expires_at as Option<UtcTimestamp>,
        UtcTimestamp::from(now) as UtcTimestamp,
        &**record_id,
    )
    .fetch_one(transaction)
    .await?;
    Ok(Reservation(run_id))
}

async fn check_free_limits(
    transaction: &mut PgConnection,
    user_id: Uuid,
    action: Action,
    record_id: &RecordId,
    month: LocalDate,
    monthly_limit: i64,
    now: Timestamp,
) -> ApiResult<()> {
    let runs = sqlx::query!(
        r#"SELECT
               (SELECT count(*) FROM usage_runs
                WHERE user_id = $1 AND month = $2 AND action = $3
                  AND (status = 'counted'
                       OR (status = 'reserved' AND record_id IS DISTINCT FROM $6
                           AND (expires_at IS NULL OR expires_at > $4)))
               ) AS "occupied_count!",
               count(*) AS "released_count!",
               min(created_at) AS first_released_at
           FROM usage_runs
           WHERE user_id = $1 AND status = 'released' AND created_at > $5"#,
        user_id,
        month as LocalDate,
        action as Action,
        UtcTimestamp::from(now) as UtcTimestamp,
        UtcTimestamp::from(now - DAY) as UtcTimestamp,
        &**record_id,
    )
    .fetch_one(transaction)
    .await?;

    if runs.occupied_count >= monthly_limit {
        let message =
            format!("the free tier's monthly limit ({monthly_limit}) for {action:?} is reached");
        return Err(ApiError::new(
            StatusCode::PAYMENT_REQUIRED,
            "quota_reached",
            message,
        ));
    }
    match runs.first_released_at {
        Some(released_at) if runs.released_count >= MAX_RELEASED_RUNS_PER_DAY => {
            Err(ApiError::rate_limited(
                format!("uncounted runs are limited to {MAX_RELEASED_RUNS_PER_DAY} in 24 hours"),
                now.duration_until(released_at.to_jiff() + DAY).as_secs() + 1,
            ))
        }
        _ => Ok(()),
    }
}

/// Counts the run. Call it in the transaction that stores the run's result.
pub async fn count_run(
    transaction: &mut PgConnection,
    reservation: Reservation,
) -> sqlx::Result<()> {
    settle_reservation(transaction, reservation, "counted").await
}

/// Frees the slot of a run that gave no result.
pub async fn release_run(
    connection: &mut PgConnection,
    reservation: Reservation,
) -> sqlx::Result<()> {
    settle_reservation(connection, reservation, "released").await
}

async fn settle_reservation(
    connection: &mut PgConnection,
    reservation: Reservation,
    status: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE usage_runs SET status = $2 WHERE id = $1 AND status = 'reserved'",
        reservation.0,
        status,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn purge_usage(pool: &PgPool) -> anyhow::Result<()> {
    sqlx::query!(
        "DELETE FROM usage_runs WHERE created_at < now() - make_interval(days => $1)",
        RETENTION_DAYS,
    )
    .execute(pool)
    .await?;
    Ok(())
}
