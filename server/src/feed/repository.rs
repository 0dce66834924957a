//! The queries behind the feed.

use sqlx::PgPool;
use uuid::Uuid;

use super::icalendar::Event;
use crate::{
    accounts::generate_feed_token,
    error::{ApiError, ApiResult},
    scheduling::Interval,
    types::{Timezone, UtcTimestamp},
};

pub struct FeedOwner {
    pub id: Uuid,
    pub timezone: Timezone,
}

pub async fn get_feed_token(pool: &PgPool, user_id: Uuid) -> ApiResult<String> {
    sqlx::query_scalar!("SELECT feed_token FROM users WHERE id = $1", user_id)
        .fetch_optional(pool)
        .await?
        .ok_or_else(ApiError::unauthorized)
}

pub async fn replace_feed_token(pool: &PgPool, user_id: Uuid) -> ApiResult<String> {
    sqlx::query_scalar!(
        "UPDATE users SET feed_token = $2 WHERE id = $1 RETURNING feed_token",
        user_id,
        generate_feed_token(),
    )
    .fetch_optional(pool)
    .await?
    .ok_or_else(ApiError::unauthorized)
}

pub async fn find_feed_owner(pool: &PgPool, feed_token: &str) -> sqlx::Result<Option<FeedOwner>> {
    // PostgreSQL rejects a text parameter that contains NUL.
    if feed_token.contains('\0') {
        return Ok(None);
    }
    sqlx::query_as!(
        FeedOwner,
        "SELECT id, timezone FROM users WHERE feed_token = $1",
        feed_token
    )
    .fetch_optional(pool)
    .await
}

/// Returns an event for each accepted block that overlaps `period`, by start time.
pub async fn list_events(
    pool: &PgPool,
    user_id: Uuid,
    period: Interval,
) -> sqlx::Result<Vec<Event>> {
    // The lower bound on `date` skips past plans by index, with a margin for time zones.
    sqlx::query!(
        r#"SELECT date AS "date!", id AS "id!", title AS "title!", start_at AS "start!",
                  end_at AS "end!", version AS "version!", updated_at AS "updated_at!"
           FROM visible_blocks
           WHERE user_id = $1 AND plan_status = 'accepted'
             AND end_at > $2 AND start_at < $3 AND date >= $2::date - 2
           ORDER BY start_at, id"#,
        user_id,
        UtcTimestamp::from(period.start),
        UtcTimestamp::from(period.end),
    )
    .map(|block| Event {
        // A block's id is unique within its plan, and a date has one accepted plan.
        uid: format!("{}-{}@app.voicedo.planner", block.date, block.id),
        summary: block.title,
        start: block.start.to_jiff(),
        end: block.end.to_jiff(),
        sequence: block.version,
        revised_at: block.updated_at.to_jiff(),
    })
    .fetch_all(pool)
    .await
}
