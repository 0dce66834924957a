//! The `research_runs` table. A run in progress is identified by its reservation, so one that
//! was abandoned and retried cannot overwrite its successor.

use serde::Serialize;
use sqlx::{PgExecutor, PgPool, types::Json};
use utoipa::ToSchema;
use uuid::Uuid;

use super::run::ResearchRequest;
use crate::{
    ai::{ResearchFindings, ResearchSource, ResearchSubject},
    error::{ApiError, ApiResult},
    types::{RecordId, UtcTimestamp},
    usage::{RESERVATION_LIFETIME, Reservation},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ResearchRun {
    id: RecordId,
    task_id: RecordId,
    get_items: Vec<String>,
    cautions: Vec<String>,
    steps: Vec<String>,
    sources: Vec<ResearchSource>,
    created_at: UtcTimestamp,
}

pub enum StoredRun {
    InProgress,
    Finished(ResearchRun),
}

struct RunRow {
    id: RecordId,
    task_id: RecordId,
    findings: Option<Json<ResearchFindings>>,
    created_at: UtcTimestamp,
}

impl RunRow {
    fn into_finished_run(self) -> Option<ResearchRun> {
        let Json(findings) = self.findings?;
        Some(ResearchRun {
            id: self.id,
            task_id: self.task_id,
            get_items: findings.get_items,
            cautions: findings.cautions,
            steps: findings.steps,
            sources: findings.sources,
            created_at: self.created_at,
        })
    }
}

pub async fn get_subject(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    task_id: &RecordId,
) -> ApiResult<ResearchSubject> {
    sqlx::query_as!(
        ResearchSubject,
        r#"SELECT title AS "title: String", notes AS "notes: String" FROM tasks
           WHERE user_id = $1 AND id = $2 AND NOT deleted"#,
        user_id,
        &**task_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found(format!("taskId ({task_id}) matches no task")))
}

/// Ignores a run that is still unfinished after its reservation expired.
pub async fn find_run(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    id: &RecordId,
) -> sqlx::Result<Option<StoredRun>> {
    let row = sqlx::query_as!(
        RunRow,
        r#"SELECT id AS "id: _", task_id AS "task_id: _", findings AS "findings: _", created_at
           FROM research_runs WHERE user_id = $1 AND id = $2
             AND (findings IS NOT NULL OR created_at > now() - make_interval(secs => $3))"#,
        user_id,
        &**id,
        RESERVATION_LIFETIME.as_secs_f64(),
    )
    .fetch_optional(executor)
    .await?;
    Ok(row.map(|row| {
        row.into_finished_run()
            .map_or(StoredRun::InProgress, StoredRun::Finished)
    }))
}

/// Lists finished runs, newest first: those of `task_id`, or all of the user's.
pub async fn list_runs(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    task_id: Option<&RecordId>,
) -> sqlx::Result<Vec<ResearchRun>> {
    let rows = sqlx::query_as!(
        RunRow,
        r#"SELECT id AS "id: _", task_id AS "task_id: _", findings AS "findings: _", created_at
           FROM research_runs WHERE user_id = $1 AND ($2::text IS NULL OR task_id = $2)
           ORDER BY created_at DESC"#,
        user_id,
        task_id as Option<&RecordId>,
    )
    .fetch_all(executor)
    .await?;
    Ok(rows
        .into_iter()
        .filter_map(RunRow::into_finished_run)
        .collect())
}

/// Stores a run as in progress, replacing an abandoned one with the same id.
pub async fn insert_run(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    request: &ResearchRequest,
    reservation: Reservation,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO research_runs (user_id, id, task_id, usage_run_id) VALUES ($1, $2, $3, $4)
         ON CONFLICT (user_id, id) DO UPDATE SET task_id = $3, usage_run_id = $4, created_at = now()",
        user_id,
        &*request.id,
        &*request.task_id,
        reservation as Reservation,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Returns `None` if the run was replaced, or purged with its task.
pub async fn finish_run(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    id: &RecordId,
    reservation: Reservation,
    findings: &ResearchFindings,
) -> sqlx::Result<Option<ResearchRun>> {
    let row = sqlx::query_as!(
        RunRow,
        r#"UPDATE research_runs SET findings = $4 WHERE user_id = $1 AND id = $2 AND usage_run_id = $3
           RETURNING id AS "id: _", task_id AS "task_id: _", findings AS "findings: _", created_at"#,
        user_id,
        &**id,
        reservation as Reservation,
        Json(findings) as _,
    )
    .fetch_optional(executor)
    .await?;
    Ok(row.and_then(RunRow::into_finished_run))
}

pub async fn delete_run(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    id: &RecordId,
    reservation: Reservation,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM research_runs WHERE user_id = $1 AND id = $2 AND usage_run_id = $3",
        user_id,
        &**id,
        reservation as Reservation,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Removes abandoned runs. Finished ones are removed with their task.
pub async fn purge_research(pool: &PgPool) -> anyhow::Result<()> {
    sqlx::query!(
        "DELETE FROM research_runs
         WHERE findings IS NULL AND created_at < now() - make_interval(secs => $1)",
        RESERVATION_LIFETIME.as_secs_f64(),
    )
    .execute(pool)
    .await?;
    Ok(())
}
