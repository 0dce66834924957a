//! The `users` table.

use serde::Serialize;
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use super::EmailAddress;
use crate::{
    app::AppState,
    error::{ApiError, ApiResult},
    types::{LocalTime, Timezone, UtcTimestamp},
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum AuthProvider {
    Email,
    Platform,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum Tier {
    Free,
    Pro,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub email: Option<String>,
    pub auth_provider: AuthProvider,
    pub tier: Tier,
    pub ai_consent_at: Option<UtcTimestamp>,
    /// The outside AI service that the consent covers, if one is configured.
    pub ai_provider_name: Option<String>,
    pub work_start: LocalTime,
    pub work_end: LocalTime,
    pub timezone: Timezone,
    /// The value that ties a store purchase to this account.
    pub billing_account_id: Uuid,
    pub created_at: UtcTimestamp,
}

pub async fn get_user(
    state: &AppState,
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> ApiResult<User> {
    sqlx::query_as!(
        User,
        "SELECT id, email, auth_provider, tier, ai_consent_at, $2::text AS ai_provider_name,
                work_start, work_end, timezone, billing_account_id, created_at
         FROM users WHERE id = $1",
        user_id,
        state.ai.get_provider_name(),
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(ApiError::unauthorized)
}

/// The fields of a user that cannot change until the locking transaction ends.
pub struct LockedUser {
    pub id: Uuid,
    pub tier: Tier,
    pub ai_consent_at: Option<UtcTimestamp>,
    pub timezone: Timezone,
    pub sync_version: i64,
}

/// Locks the user's row, which serializes that user's writes. Take it before any other lock.
/// Returns a 401 error if the account has been deleted.
pub async fn lock_user(transaction: &mut PgConnection, user_id: Uuid) -> ApiResult<LockedUser> {
    sqlx::query_as!(
        LockedUser,
        "SELECT id, tier, ai_consent_at, timezone, sync_version
         FROM users WHERE id = $1 FOR NO KEY UPDATE",
        user_id,
    )
    .fetch_optional(transaction)
    .await?
    .ok_or_else(ApiError::unauthorized)
}

/// Returns `None` if an e-mail account with this address exists.
pub(super) async fn create_email_user(
    executor: impl PgExecutor<'_>,
    email: &EmailAddress,
    password_hash: &str,
    timezone: &Timezone,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "INSERT INTO users (auth_provider, email, password_hash, timezone, feed_token)
         VALUES ('email', $1, $2, $3, $4)
         ON CONFLICT (email) WHERE auth_provider = 'email' DO NOTHING
         RETURNING id",
        &**email,
        password_hash,
        timezone.as_str(),
        generate_feed_token(),
    )
    .fetch_optional(executor)
    .await
}

pub async fn create_platform_user(
    executor: impl PgExecutor<'_>,
    email: Option<&str>,
    timezone: &Timezone,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO users (auth_provider, email, timezone, feed_token)
         VALUES ('platform', $1, $2, $3) RETURNING id",
        email,
        timezone.as_str(),
        generate_feed_token(),
    )
    .fetch_one(executor)
    .await
}

pub fn generate_feed_token() -> String {
    hex::encode(rand::random::<[u8; 32]>())
}
