//! The SQL of sync. Statements are formatted only with a collection's constant table and
//! column names; all values are bound.

use std::collections::HashMap;

use anyhow::Context;
use serde_json::{Map, Value};
use sqlx::{AssertSqlSafe, FromRow, PgConnection, PgExecutor, Row, postgres::PgRow, types::Json};
use uuid::Uuid;

use super::Collection;
use crate::{accounts::LockedUser, error::ApiResult, types::RecordId};

/// What the server holds for one id.
pub enum Entry<R> {
    Stored(R),
    Purged(RecordId),
}

pub struct Change<R> {
    pub version: i64,
    pub entry: Entry<R>,
}

impl<R: Collection> FromRow<'_, PgRow> for Change<R> {
    fn from_row(row: &PgRow) -> sqlx::Result<Self> {
        let entry = match row.try_get("purged_id")? {
            Some(id) => Entry::Purged(id),
            None => Entry::Stored(R::from_row(row)?),
        };
        Ok(Self {
            version: row.try_get("version")?,
            entry,
        })
    }
}

fn format_columns<R: Collection>(qualifier: &str) -> String {
    let columns: Vec<String> = R::COLUMNS
        .iter()
        .map(|column| format!("{qualifier}.{column}"))
        .collect();
    columns.join(", ")
}

/// Selects `Change` rows from the collection and from its purged ids, each narrowed by `filter`.
/// One statement reads one snapshot, so a record that is being purged appears exactly once.
fn format_change_query<R: Collection>(filter: impl Fn(&str) -> String) -> String {
    let (table, columns) = (R::TABLE, format_columns::<R>("stored"));
    // `ON false` supplies NULLs of the right types for the columns of a purged record.
    format!(
        "(SELECT stored.version, NULL AS purged_id, {columns} FROM {table} stored
          WHERE stored.user_id = $1 AND {})
         UNION ALL
         (SELECT purged.version, purged.id, {columns}
          FROM purged_records purged LEFT JOIN {table} stored ON false
          WHERE purged.user_id = $1 AND purged.table_name = '{table}' AND {})
         ORDER BY version",
        filter("stored"),
        filter("purged"),
    )
}

pub async fn list_changes<R: Collection>(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    cursor: i64,
    limit: usize,
) -> sqlx::Result<Vec<Change<R>>> {
    let query = format_change_query::<R>(|alias| {
        format!("{alias}.version > $2 ORDER BY {alias}.version LIMIT {limit}")
    });
    sqlx::query_as(AssertSqlSafe(format!("{query} LIMIT {limit}")))
        .bind(user_id)
        .bind(cursor)
        .fetch_all(executor)
        .await
}

pub async fn find_entries<R: Collection>(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    ids: &[RecordId],
) -> sqlx::Result<HashMap<RecordId, Entry<R>>> {
    let query = format_change_query::<R>(|alias| format!("{alias}.id = ANY($2)"));
    let changes: Vec<Change<R>> = sqlx::query_as(AssertSqlSafe(query))
        .bind(user_id)
        .bind(ids)
        .fetch_all(executor)
        .await?;
    let entries = changes
        .into_iter()
        .map(|Change { entry, .. }| match &entry {
            Entry::Stored(record) => (record.id().clone(), entry),
            Entry::Purged(id) => (id.clone(), entry),
        });
    Ok(entries.collect())
}

/// Returns the records that exist, deleted ones included, in the order of `ids`.
pub async fn find_records<R: Collection>(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    ids: &[RecordId],
) -> ApiResult<Vec<R>> {
    if ids.is_empty() {
        return Ok(Vec::new());
    }
    let mut entries = find_entries::<R>(executor, user_id, ids).await?;
    let records = ids.iter().filter_map(|id| match entries.remove(id)? {
        Entry::Stored(record) => Some(record),
        Entry::Purged(_) => None,
    });
    Ok(records.collect())
}

/// Returns all of the user's records, deleted ones included, oldest first.
pub async fn list_records<R: Collection>(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> ApiResult<Vec<R>> {
    let query = format!(
        "SELECT {} FROM {} WHERE user_id = $1 ORDER BY created_at, id",
        R::COLUMNS.join(", "),
        R::TABLE
    );
    Ok(sqlx::query_as(AssertSqlSafe(query))
        .bind(user_id)
        .fetch_all(executor)
        .await?)
}

/// Returns how many of `needed_count` new records fit within the collection's limit.
pub async fn count_free_slots<R: Collection>(
    transaction: &mut PgConnection,
    user: &LockedUser,
    needed_count: usize,
) -> ApiResult<usize> {
    let count_remaining = |used_count: i64| R::MAX_RECORD_COUNT.saturating_sub(used_count as usize);
    // Every record has its own version, so most accounts are under the limit without a count.
    if needed_count <= count_remaining(user.sync_version) {
        return Ok(needed_count);
    }
    let query = format!(
        "SELECT count(*) FROM {} WHERE user_id = $1 AND NOT deleted",
        R::TABLE
    );
    let record_count = sqlx::query_scalar(AssertSqlSafe(query))
        .bind(user.id)
        .fetch_one(transaction)
        .await?;
    Ok(needed_count.min(count_remaining(record_count)))
}

/// Inserts or replaces `records` in one statement, with the user's next versions in slice order.
/// The caller holds `lock_user`, and publishes the collection's topic after the commit.
pub async fn store_records<R: Collection>(
    transaction: &mut PgConnection,
    user_id: Uuid,
    records: &[R],
) -> ApiResult<()> {
    if records.is_empty() {
        return Ok(());
    }
    let rows = records
        .iter()
        .map(convert_to_row)
        .collect::<anyhow::Result<Vec<_>>>()?;
    let (table, columns) = (R::TABLE, R::COLUMNS.join(", "));
    let statement = format!(
        "WITH counter AS (
             UPDATE users SET sync_version = sync_version + $3 WHERE id = $1
             RETURNING sync_version - $3 AS previous_version
         )
         INSERT INTO {table} (user_id, version, {columns})
         SELECT $1, previous_version + ordinality, {columns}
         FROM counter, jsonb_populate_recordset(NULL::{table}, $2) WITH ORDINALITY
         ON CONFLICT (user_id, id) DO UPDATE SET (version, {columns}) = (excluded.version, {})",
        format_columns::<R>("excluded"),
    );
    sqlx::query(AssertSqlSafe(statement))
        .bind(user_id)
        .bind(Json(rows))
        .bind(records.len() as i64)
        .execute(transaction)
        .await?;
    Ok(())
}

/// Returns the record as a JSON object keyed by column name.
fn convert_to_row<R: Collection>(record: &R) -> anyhow::Result<Map<String, Value>> {
    let Value::Object(fields) =
        serde_json::to_value(record).context("cannot serialize a record")?
    else {
        anyhow::bail!("a record of {} must serialize to an object", R::TABLE);
    };
    Ok(fields
        .into_iter()
        .map(|(name, value)| (convert_to_snake_case(&name), value))
        .collect())
}

fn convert_to_snake_case(camel_case_name: &str) -> String {
    let mut name = String::new();
    for character in camel_case_name.chars() {
        if character.is_ascii_uppercase() {
            name.push('_');
        }
        name.push(character.to_ascii_lowercase());
    }
    name
}
