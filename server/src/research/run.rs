//! One research run, from its reservation to its stored result.

use std::time::Duration;

use jiff::Timestamp;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::repository::{self, ResearchRun, StoredRun};
use crate::{
    accounts::lock_user,
    ai::{AiError, ResearchFindings, ResearchSubject, call_with_consent},
    app::AppState,
    error::{ApiError, ApiResult},
    events::Topic,
    types::RecordId,
    usage::{self, Action, Reservation},
};

/// How often a repeated request checks on the run in progress, which may be on another replica.
const POLL_INTERVAL: Duration = Duration::from_millis(500);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ResearchRequest {
    pub id: RecordId,
    pub task_id: RecordId,
}

pub async fn run_research(
    state: &AppState,
    user_id: Uuid,
    request: &ResearchRequest,
) -> ApiResult<ResearchRun> {
    let (subject, reservation) = loop {
        let mut transaction = state.pool.begin().await?;
        let user = lock_user(&mut transaction, user_id).await?;
        match repository::find_run(&mut *transaction, user_id, &request.id).await? {
            Some(StoredRun::Finished(run)) => return Ok(run),
            Some(StoredRun::InProgress) => {
                transaction.rollback().await?;
                tokio::time::sleep(POLL_INTERVAL).await;
            }
            None => {
                let subject =
                    repository::get_subject(&mut *transaction, user_id, &request.task_id).await?;
                let reservation = usage::reserve_run(
                    &mut transaction,
                    &user,
                    Action::Research,
                    &request.id,
                    Timestamp::now(),
                )
                .await?;
                repository::insert_run(&mut *transaction, user_id, request, reservation).await?;
                transaction.commit().await?;
                break (subject, reservation);
            }
        }
    };
    let outcome = fetch_findings(state, user_id, &subject).await;
    settle_run(state, user_id, &request.id, reservation, outcome).await
}

async fn fetch_findings(
    state: &AppState,
    user_id: Uuid,
    subject: &ResearchSubject,
) -> Result<ResearchFindings, AiError> {
    let search_results = call_with_consent(&state.pool, user_id, || {
        state.search.search_sources(&subject.title)
    })
    .await?;
    call_with_consent(&state.pool, user_id, || {
        state.ai.research_task(subject, &search_results)
    })
    .await
}

/// Stores and counts a successful run. A failed one is removed, so its id can be retried.
async fn settle_run(
    state: &AppState,
    user_id: Uuid,
    id: &RecordId,
    reservation: Reservation,
    outcome: Result<ResearchFindings, AiError>,
) -> ApiResult<ResearchRun> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user_id).await?;
    let result = match outcome {
        Ok(findings) => {
            repository::finish_run(&mut *transaction, user_id, id, reservation, &findings)
                .await?
                .ok_or_else(|| ApiError::not_found(format!("research run {id} no longer exists")))
        }
        Err(error) => Err(error.into()),
    };
    if result.is_ok() {
        usage::count_run(&mut transaction, reservation).await?;
    } else {
        repository::delete_run(&mut *transaction, user_id, id, reservation).await?;
        usage::release_run(&mut transaction, reservation).await?;
    }
    transaction.commit().await?;

    let run = result?;
    state.events.publish(user_id, Topic::Research);
    state.events.publish(user_id, Topic::Usage);
    Ok(run)
}
