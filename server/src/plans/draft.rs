//! Builds a draft from the user's tasks: load, rank, schedule.

use std::collections::HashSet;

use actix_web::web;
use sqlx::PgPool;
use uuid::Uuid;

use super::{
    record::{DraftOutcome, Plan, PlanBlock, PlanStatus, UnscheduledTask},
    repository,
    request::PlanRequest,
};
use crate::{
    ai::{self, RankingCandidate},
    app::AppState,
    error::{ApiError, ApiResult},
    scheduling::{self, Candidate, Day, Interval},
    types::{RecordId, UtcTimestamp},
};

/// Bounds what every plan stores and syncs. The rest appear only in `unscheduled_count`.
const MAX_UNSCHEDULED_TASKS: usize = 200;

/// What a draft takes from the plan that it replaces.
#[derive(Default)]
struct Baseline {
    should_shuffle: bool,
    replaced_blocks: Vec<PlanBlock>,
    kept_blocks: Vec<PlanBlock>,
}

/// The scheduler's result, in the form that a plan stores.
struct ScheduledTasks {
    blocks: Vec<PlanBlock>,
    unscheduled_tasks: Vec<UnscheduledTask>,
    unscheduled_count: usize,
}

pub async fn build_draft(
    state: &AppState,
    user_id: Uuid,
    request: &PlanRequest,
) -> ApiResult<Plan> {
    let baseline = load_baseline(&state.pool, user_id, request).await?;
    let mut candidates = repository::list_candidates(&state.pool, user_id, request).await?;
    let kept_task_ids: HashSet<_> = baseline
        .kept_blocks
        .iter()
        .flat_map(|block| &block.task_id)
        .collect();
    candidates.retain(|candidate| !kept_task_ids.contains(&candidate.task_id));
    if baseline.should_shuffle {
        scheduling::shuffle_candidates(&mut candidates, &mut rand::rng());
    } else {
        scheduling::rank_candidates(&mut candidates);
    }
    let candidates = rank_with_backend(state, user_id, candidates).await?;

    let day = build_day(request, &baseline.kept_blocks)?;
    let scheduled = web::block(move || schedule_tasks(&day, &candidates))
        .await
        .map_err(anyhow::Error::from)?;

    let is_empty = scheduled.blocks.is_empty();
    // Kept blocks have started and new blocks have not, so the concatenation stays sorted.
    let blocks = [baseline.kept_blocks, scheduled.blocks].concat();
    let outcome = if is_empty {
        DraftOutcome::Empty
    } else if are_blocks_identical(&blocks, &baseline.replaced_blocks) {
        DraftOutcome::Identical
    } else {
        DraftOutcome::Counted
    };

    let now = UtcTimestamp::now();
    Ok(Plan {
        id: request.id.clone(),
        date: request.date,
        status: PlanStatus::Draft,
        window_start: request.window_start,
        window_end: request.window_end,
        blocks,
        unscheduled_tasks: scheduled.unscheduled_tasks,
        unscheduled_count: scheduled
            .unscheduled_count
            .try_into()
            .map_err(anyhow::Error::from)?,
        outcome,
        accepted_at: None,
        created_at: now,
        updated_at: now,
        deleted: false,
    })
}

async fn load_baseline(pool: &PgPool, user_id: Uuid, request: &PlanRequest) -> ApiResult<Baseline> {
    let Some(replaced_id) = &request.replaces_plan_id else {
        return Ok(Baseline::default());
    };
    let replaced_plan = repository::get_plan(pool, user_id, replaced_id).await?;
    if replaced_plan.date != request.date {
        return Err(ApiError::invalid_request(format!(
            "replacesPlanId ({replaced_id}) is a plan for {}, not for date ({})",
            replaced_plan.date, request.date
        )));
    }

    let mut kept_blocks = match repository::find_accepted_plan_id(pool, user_id, request.date)
        .await?
    {
        Some(accepted_id) => repository::list_visible_blocks(pool, user_id, &accepted_id).await?,
        None => Vec::new(),
    };
    // Only the accepted plan and the drafts that replan it hold its block ids.
    let is_replan = kept_blocks
        .iter()
        .any(|kept| replaced_plan.blocks.iter().any(|block| block.id == kept.id));
    kept_blocks.retain(|block| is_replan && block.start <= request.requested_at);

    Ok(Baseline {
        should_shuffle: replaced_plan.status != PlanStatus::Accepted,
        replaced_blocks: repository::list_visible_blocks(pool, user_id, replaced_id).await?,
        kept_blocks,
    })
}

/// Lets the AI backend reorder the candidates whose rank decides their time.
async fn rank_with_backend(
    state: &AppState,
    user_id: Uuid,
    candidates: Vec<Candidate>,
) -> ApiResult<Vec<Candidate>> {
    let (mut flexible, others): (Vec<_>, Vec<_>) =
        candidates.into_iter().partition(Candidate::is_flexible);
    if flexible.len() > 1 {
        let summaries: Vec<_> = flexible.iter().map(summarize_candidate).collect();
        let ranking =
            ai::call_with_consent(&state.pool, user_id, || state.ai.rank_tasks(&summaries)).await?;
        flexible = scheduling::apply_ranking(flexible, &ranking);
    }
    flexible.extend(others);
    Ok(flexible)
}

fn summarize_candidate(candidate: &Candidate) -> RankingCandidate {
    RankingCandidate {
        title: candidate.title.to_string(),
        priority: candidate.priority,
        is_dated: candidate.is_dated,
        duration_min: candidate.duration_min.cast_signed(),
    }
}

fn build_day(request: &PlanRequest, kept_blocks: &[PlanBlock]) -> anyhow::Result<Day> {
    let build_interval = |start: UtcTimestamp, end: UtcTimestamp| Interval {
        start: start.to_jiff(),
        end: end.to_jiff(),
    };
    Ok(Day {
        window: request.resolve_window()?,
        now: request.requested_at.to_jiff(),
        events: request
            .busy_intervals
            .iter()
            .map(|busy| build_interval(busy.start, busy.end))
            .collect(),
        kept_blocks: kept_blocks
            .iter()
            .map(|block| build_interval(block.start, block.end))
            .collect(),
    })
}

fn schedule_tasks(day: &Day, candidates: &[Candidate]) -> ScheduledTasks {
    let schedule = scheduling::build_schedule(day, candidates);
    let blocks = schedule
        .placements
        .iter()
        .map(|(task, interval)| PlanBlock {
            id: RecordId::generate(),
            task_id: Some(task.task_id.clone()),
            title: task.title.clone(),
            start: interval.start.into(),
            end: interval.end.into(),
        });
    let unscheduled_tasks = schedule
        .unscheduled
        .iter()
        .map(|&(task, reason)| UnscheduledTask {
            task_id: task.task_id.clone(),
            reason,
        });
    ScheduledTasks {
        blocks: blocks.collect(),
        unscheduled_tasks: unscheduled_tasks.take(MAX_UNSCHEDULED_TASKS).collect(),
        unscheduled_count: schedule.unscheduled.len(),
    }
}

/// Compares tasks and times. Both slices are sorted by start.
fn are_blocks_identical(blocks: &[PlanBlock], other_blocks: &[PlanBlock]) -> bool {
    let get_key = |block: &PlanBlock| (block.task_id.clone(), block.start, block.end);
    blocks
        .iter()
        .map(get_key)
        .eq(other_blocks.iter().map(get_key))
}
