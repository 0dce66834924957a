//! Accepting a draft, which may replace the date's accepted plan.

use actix_web::http::StatusCode;
use uuid::Uuid;

use super::{
    record::{Plan, PlanStatus},
    repository,
};
use crate::{
    accounts::lock_user,
    app::AppState,
    error::{ApiError, ApiResult},
    events::Topic,
    sync,
    types::{RecordId, UtcTimestamp},
};

pub async fn accept_draft(
    state: &AppState,
    user_id: Uuid,
    id: &RecordId,
    should_replace: bool,
) -> ApiResult<Plan> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user_id).await?;
    let mut plan = repository::get_plan(&mut *transaction, user_id, id).await?;
    match plan.status {
        PlanStatus::Draft => {}
        PlanStatus::Accepted => return Ok(plan),
        PlanStatus::Discarded => {
            let message = format!("plan ({id}) is discarded and cannot be accepted");
            return Err(ApiError::new(
                StatusCode::CONFLICT,
                "plan_discarded",
                message,
            ));
        }
    }

    let now = UtcTimestamp::now();
    if let Some(accepted_id) =
        repository::find_accepted_plan_id(&mut *transaction, user_id, plan.date).await?
    {
        if !should_replace {
            let message = format!(
                "date ({}) has accepted plan ({accepted_id}) and replace is not true",
                plan.date
            );
            return Err(ApiError::new(
                StatusCode::CONFLICT,
                "accepted_plan_exists",
                message,
            ));
        }
        let mut accepted_plan =
            repository::get_plan(&mut *transaction, user_id, &accepted_id).await?;
        accepted_plan.discard(now);
        sync::store_records(&mut transaction, user_id, &[accepted_plan]).await?;
    }
    plan.accept(now);
    sync::store_records(&mut transaction, user_id, std::slice::from_ref(&plan)).await?;
    transaction.commit().await?;

    state.events.publish(user_id, Topic::Plans);
    Ok(plan)
}
