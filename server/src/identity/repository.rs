//! SQL for the link between a provider's subject and an account.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::providers::{IdentityProvider, VerifiedIdentity};
use crate::types::Timezone;

/// Serializes sign-ins of an identity, which may have no row yet, and returns its account.
pub async fn lock_identity(
    connection: &mut PgConnection,
    identity: &VerifiedIdentity,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query!(
        "SELECT pg_advisory_xact_lock(hashtextextended('identity ' || $1, 0))",
        identity.claims.subject,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query_scalar!(
        "SELECT user_id FROM platform_identities WHERE provider = $1 AND subject = $2",
        identity.provider as IdentityProvider,
        identity.claims.subject,
    )
    .fetch_optional(connection)
    .await
}

pub async fn store_identity(
    connection: &mut PgConnection,
    user_id: Uuid,
    identity: &VerifiedIdentity,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO platform_identities (provider, subject, user_id, apple_refresh_token)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (provider, subject) DO UPDATE SET apple_refresh_token = $4",
        identity.provider as IdentityProvider,
        identity.claims.subject,
        user_id,
        identity.apple_refresh_token,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn update_timezone(
    connection: &mut PgConnection,
    user_id: Uuid,
    timezone: &Timezone,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET timezone = $2 WHERE id = $1",
        user_id,
        timezone.as_str()
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn find_apple_refresh_token(
    pool: &PgPool,
    user_id: Uuid,
) -> sqlx::Result<Option<String>> {
    let refresh_token = sqlx::query_scalar!(
        "SELECT apple_refresh_token FROM platform_identities WHERE user_id = $1",
        user_id,
    )
    .fetch_optional(pool)
    .await?;
    Ok(refresh_token.flatten())
}
