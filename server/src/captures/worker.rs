//! The tasks that process leased captures. None holds a transaction across an AI call.

use std::time::Duration;

use actix_web::web::Data;
use sqlx::PgTransaction;
use uuid::Uuid;

use super::{
    completion::store_outcome,
    lease::{self, Lease},
    pipeline::{PipelineError, extract_capture_tasks},
    record::{CaptureError, CaptureStatus},
};
use crate::{
    accounts::lock_user, app::AppState, error::ApiResult, events::Topic, extraction::ExtractedTask,
};

const RECOVERY_INTERVAL: Duration = Duration::from_secs(2);

/// Takes over the captures of servers that stopped. All other work starts from
/// `commit_and_start_next`.
pub async fn run_lease_recovery(state: Data<AppState>) {
    loop {
        if let Err(error) = recover_expired_leases(&state).await {
            tracing::error!(?error, "cannot recover expired capture leases");
        }
        tokio::time::sleep(RECOVERY_INTERVAL).await;
    }
}

async fn recover_expired_leases(state: &Data<AppState>) -> ApiResult<()> {
    for user_id in lease::list_users_with_expired_leases(&state.pool).await? {
        let mut transaction = state.pool.begin().await?;
        lock_user(&mut transaction, user_id).await?;
        lease::requeue_expired_capture(&mut transaction, user_id).await?;
        commit_and_start_next(state, transaction, user_id).await?;
    }
    Ok(())
}

/// Commits `transaction`, which must hold the user's row lock, together with a lease on the user's
/// next queued capture. Returns whether a capture was started.
pub async fn commit_and_start_next(
    state: &Data<AppState>,
    mut transaction: PgTransaction<'_>,
    user_id: Uuid,
) -> sqlx::Result<bool> {
    let next_lease = lease::lease_next_capture(&mut transaction, user_id).await?;
    transaction.commit().await?;
    let is_started = next_lease.is_some();
    if let Some(lease) = next_lease {
        spawn_processing(state.clone(), lease);
    }
    Ok(is_started)
}

fn spawn_processing(state: Data<AppState>, lease: Lease) {
    let guard = state.work.track_work();
    tokio::spawn(async move {
        let _guard = guard;
        if let Err(error) = process_capture(&state, &lease).await {
            tracing::warn!("a capture is retried when its lease expires: {error:#}");
        }
    });
}

async fn process_capture(state: &Data<AppState>, lease: &Lease) -> anyhow::Result<()> {
    let result = tokio::select! {
        result = extract_capture_tasks(state, lease) => result,
        () = lease.renew_until_lost(&state.pool) => return Ok(()),
    };
    let outcome = match result {
        Ok(tasks) => Ok(tasks),
        Err(PipelineError::Failed(error)) => Err(error),
        Err(PipelineError::LeaseLost) => return Ok(()),
        Err(PipelineError::Interrupted(error)) => return Err(error),
    };
    Ok(finish_capture(state, lease, outcome).await?)
}

/// Commits the tasks, the final status and the usage count together, or none of them.
async fn finish_capture(
    state: &Data<AppState>,
    lease: &Lease,
    outcome: Result<Vec<ExtractedTask>, CaptureError>,
) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    let Some(status) = store_outcome(&mut transaction, lease, outcome).await? else {
        return Ok(());
    };
    commit_and_start_next(state, transaction, lease.user_id).await?;
    state.events.publish(lease.user_id, Topic::Captures);
    if status == CaptureStatus::Done {
        state.events.publish(lease.user_id, Topic::Tasks);
        state.events.publish(lease.user_id, Topic::Usage);
    }
    Ok(())
}
