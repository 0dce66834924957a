//! SQL for reset codes and the new credentials.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::code::LIFETIME_MINUTES;
use crate::accounts::{self, EmailAddress};

const MAX_ATTEMPT_COUNT: i32 = 5;

/// Replaces the account's code. Returns false when no e-mail account has the address.
pub async fn store_code(
    pool: &PgPool,
    email: &EmailAddress,
    code_hash: &[u8],
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "INSERT INTO password_reset_codes (user_id, code_hash, expires_at)
         SELECT id, $2, now() + make_interval(mins => $3)
         FROM users WHERE auth_provider = 'email' AND email = $1
         ON CONFLICT (user_id) DO UPDATE
         SET code_hash = $2, expires_at = excluded.expires_at, attempt_count = 0",
        &**email,
        code_hash,
        LIFETIME_MINUTES,
    )
    .execute(pool)
    .await?;
    Ok(result.rows_affected() > 0)
}

/// Spends one of the code's attempts, and returns the account if `code_hash` matches.
pub async fn attempt_code(
    connection: &mut PgConnection,
    email: &EmailAddress,
    code_hash: &[u8],
) -> sqlx::Result<Option<Uuid>> {
    let attempt = sqlx::query!(
        r#"UPDATE password_reset_codes SET attempt_count = attempt_count + 1
           WHERE user_id = (SELECT id FROM users WHERE auth_provider = 'email' AND email = $1)
             AND expires_at > now() AND attempt_count < $3
           RETURNING user_id, code_hash = $2 AS "is_match!""#,
        &**email,
        code_hash,
        MAX_ATTEMPT_COUNT,
    )
    .fetch_optional(connection)
    .await?;
    Ok(attempt.and_then(|attempt| attempt.is_match.then_some(attempt.user_id)))
}

/// Returns false when a concurrent request has used or replaced the code.
pub async fn delete_code(
    connection: &mut PgConnection,
    user_id: Uuid,
    code_hash: &[u8],
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "DELETE FROM password_reset_codes WHERE user_id = $1 AND code_hash = $2",
        user_id,
        code_hash,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() > 0)
}

/// Also replaces the feed token, which whoever knew the old password could have copied.
pub async fn replace_credentials(
    connection: &mut PgConnection,
    user_id: Uuid,
    password_hash: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET password_hash = $2, feed_token = $3 WHERE id = $1",
        user_id,
        password_hash,
        accounts::generate_feed_token(),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn purge_reset_codes(pool: &PgPool) -> anyhow::Result<()> {
    sqlx::query!("DELETE FROM password_reset_codes WHERE expires_at <= now()")
        .execute(pool)
        .await?;
    Ok(())
}
