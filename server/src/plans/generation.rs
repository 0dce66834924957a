//! The transactions around a draft: reserve quota, build the draft, then store and count it.

use jiff::Timestamp;
use uuid::Uuid;

use super::{
    draft::build_draft,
    record::{DraftOutcome, Plan, PlanStatus},
    repository,
    request::PlanRequest,
};
use crate::{
    accounts::lock_user,
    app::AppState,
    error::ApiResult,
    events::Topic,
    sync,
    types::RecordId,
    usage::{self, Action, Reservation},
};

pub async fn generate_draft(
    state: &AppState,
    user_id: Uuid,
    request: PlanRequest,
) -> ApiResult<Plan> {
    request.validate()?;

    let mut transaction = state.pool.begin().await?;
    let user = lock_user(&mut transaction, user_id).await?;
    if let Some(plan) = repository::find_plan(&mut *transaction, user_id, &request.id).await? {
        return Ok(plan);
    }
    let reservation = usage::reserve_run(
        &mut transaction,
        &user,
        Action::Plan,
        &request.id,
        Timestamp::now(),
    )
    .await?;
    transaction.commit().await?;

    let result = async {
        let draft = build_draft(state, user_id, &request).await?;
        store_draft(
            state,
            user_id,
            draft,
            request.replaces_plan_id.as_ref(),
            reservation,
        )
        .await
    }
    .await;
    if result.is_err() {
        usage::release_run(&mut *state.pool.acquire().await?, reservation).await?;
    }
    result
}

/// Stores `draft`, discards the draft that it replaces and settles `reservation`, atomically.
async fn store_draft(
    state: &AppState,
    user_id: Uuid,
    draft: Plan,
    replaced_id: Option<&RecordId>,
    reservation: Reservation,
) -> ApiResult<Plan> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user_id).await?;

    // A concurrent request with the same id may have finished first.
    if let Some(plan) = repository::find_plan(&mut *transaction, user_id, &draft.id).await? {
        usage::release_run(&mut transaction, reservation).await?;
        transaction.commit().await?;
        return Ok(plan);
    }

    if let Some(replaced_id) = replaced_id {
        let mut replaced_plan =
            repository::get_plan(&mut *transaction, user_id, replaced_id).await?;
        if replaced_plan.status == PlanStatus::Draft {
            replaced_plan.discard(draft.created_at);
            sync::store_records(&mut transaction, user_id, &[replaced_plan]).await?;
        }
    }
    sync::store_records(&mut transaction, user_id, std::slice::from_ref(&draft)).await?;
    match draft.outcome {
        DraftOutcome::Counted => usage::count_run(&mut transaction, reservation).await?,
        DraftOutcome::Empty | DraftOutcome::Identical => {
            usage::release_run(&mut transaction, reservation).await?
        }
    }
    transaction.commit().await?;

    state.events.publish(user_id, Topic::Plans);
    state.events.publish(user_id, Topic::Usage);
    Ok(draft)
}
