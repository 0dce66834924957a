//! Reduces records that were deleted 30 days ago to their id and version.

use sqlx::{AssertSqlSafe, PgPool};
use uuid::Uuid;

use super::Collection;

const IS_EXPIRED: &str = "deleted AND updated_at < now() - interval '30 days'";
const USERS_PER_TRANSACTION: usize = 50;

/// Holds each user's row lock, as every write does, so a record cannot be restored and purged
/// at once. Users that are locked, by a request or by another replica, wait for the next run.
pub async fn purge_records<R: Collection>(pool: &PgPool) -> anyhow::Result<()> {
    let table = R::TABLE;
    let lock_query = format!(
        "SELECT id FROM users WHERE id IN (SELECT user_id FROM {table} WHERE {IS_EXPIRED})
         LIMIT {USERS_PER_TRANSACTION} FOR NO KEY UPDATE SKIP LOCKED"
    );
    let purge_statement = format!(
        "WITH purged AS (
             DELETE FROM {table} WHERE user_id = ANY($1) AND {IS_EXPIRED}
             RETURNING user_id, id, version
         )
         INSERT INTO purged_records (user_id, table_name, id, version)
         SELECT user_id, '{table}', id, version FROM purged
         ON CONFLICT (user_id, table_name, id) DO UPDATE SET version = excluded.version"
    );
    loop {
        let mut transaction = pool.begin().await?;
        let user_ids: Vec<Uuid> = sqlx::query_scalar(AssertSqlSafe(lock_query.as_str()))
            .fetch_all(&mut *transaction)
            .await?;
        sqlx::query(AssertSqlSafe(purge_statement.as_str()))
            .bind(&user_ids)
            .execute(&mut *transaction)
            .await?;
        transaction.commit().await?;
        if user_ids.len() < USERS_PER_TRANSACTION {
            return Ok(());
        }
    }
}
