//! The queries behind plans. Writes go through `sync`, which assigns versions.

use std::collections::HashSet;

use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

use super::{
    record::{Plan, PlanBlock},
    request::PlanRequest,
};
use crate::{
    error::{ApiError, ApiResult},
    scheduling::Candidate,
    sync,
    tasks::{Priority, Title},
    types::{LocalDate, RecordId},
};

const DEFAULT_DURATION_MIN: u32 = 30;

pub async fn find_plan(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    id: &RecordId,
) -> ApiResult<Option<Plan>> {
    Ok(
        sync::find_records(executor, user_id, std::slice::from_ref(id))
            .await?
            .pop(),
    )
}

pub async fn get_plan(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    id: &RecordId,
) -> ApiResult<Plan> {
    let plan = find_plan(executor, user_id, id).await?;
    plan.ok_or_else(|| ApiError::not_found(format!("plan ({id}) does not exist")))
}

pub async fn find_accepted_plan_id(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    date: LocalDate,
) -> sqlx::Result<Option<RecordId>> {
    sqlx::query_scalar!(
        r#"SELECT id AS "id: RecordId" FROM plans
           WHERE user_id = $1 AND date = $2 AND status = 'accepted'"#,
        user_id,
        date,
    )
    .fetch_optional(executor)
    .await
}

/// Returns the plan's blocks by start time, without those of deleted tasks.
pub async fn list_visible_blocks(
    pool: &PgPool,
    user_id: Uuid,
    plan_id: &RecordId,
) -> sqlx::Result<Vec<PlanBlock>> {
    sqlx::query_as!(
        PlanBlock,
        r#"SELECT id AS "id!: RecordId", task_id AS "task_id: RecordId", title AS "title!: Title",
                  start_at AS "start!", end_at AS "end!"
           FROM visible_blocks WHERE user_id = $1 AND plan_id = $2
           ORDER BY start_at"#,
        user_id,
        &**plan_id,
    )
    .fetch_all(pool)
    .await
}

/// Returns the open tasks that are undated or due on the planned date. An overdue task counts as
/// due today, without its due time.
pub async fn list_candidates(
    pool: &PgPool,
    user_id: Uuid,
    request: &PlanRequest,
) -> anyhow::Result<Vec<Candidate>> {
    let planned_task_ids = list_tasks_planned_on_other_days(pool, user_id, request).await?;
    let tasks = sqlx::query!(
        r#"SELECT id AS "id: RecordId", title AS "title: Title", priority AS "priority: Priority",
                  due_date, due_time, duration_min, created_at
           FROM tasks
           WHERE user_id = $1 AND status = 'open' AND NOT deleted
             AND (due_date IS NULL OR greatest(due_date, $2) = $3)"#,
        user_id,
        request.get_today(),
        request.date,
    )
    .fetch_all(pool)
    .await?;

    let candidates = tasks.into_iter().map(|task| {
        let due_time = task
            .due_time
            .filter(|_| task.due_date == Some(request.date));
        Ok(Candidate {
            is_dated: task.due_date.is_some(),
            is_planned_on_another_day: task.due_date.is_none()
                && planned_task_ids.contains(&task.id),
            fixed_start: due_time
                .map(|time| request.resolve_time(time))
                .transpose()?,
            duration_min: task
                .duration_min
                .map_or(DEFAULT_DURATION_MIN, i32::unsigned_abs),
            created_at: task.created_at.to_jiff(),
            task_id: task.id,
            title: task.title,
            priority: task.priority,
        })
    });
    candidates.collect()
}

async fn list_tasks_planned_on_other_days(
    pool: &PgPool,
    user_id: Uuid,
    request: &PlanRequest,
) -> sqlx::Result<HashSet<RecordId>> {
    // The lower bound on `date` skips past plans by index, with a margin for time zones.
    let task_ids = sqlx::query_scalar!(
        r#"SELECT task_id AS "task_id!: RecordId" FROM visible_blocks
           WHERE user_id = $1 AND plan_status = 'accepted' AND task_id IS NOT NULL
             AND date <> $2 AND date >= $3::date - 2 AND end_at > $4"#,
        user_id,
        request.date,
        request.get_today(),
        request.requested_at,
    )
    .fetch_all(pool)
    .await?;
    Ok(task_ids.into_iter().collect())
}
