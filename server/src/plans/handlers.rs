//! The plan endpoints.

use actix_web::{
    get, post, put,
    web::{self, Data},
};
use serde::Deserialize;
use utoipa::ToSchema;

use super::{acceptance, generation, record::Plan, request::PlanRequest};
use crate::{
    accounts::Session,
    app::AppState,
    error::ApiResult,
    request::{Json, Query},
    sync::{self, Page, PullQuery, PushRequest, PushResult},
    types::RecordId,
};

/// Generates a draft. The same `id` again returns the stored plan and is not counted.
#[utoipa::path(responses((status = 200, body = Plan)))]
#[post("/plans")]
pub async fn generate_plan(
    session: Session,
    state: Data<AppState>,
    request: Json<PlanRequest>,
) -> ApiResult<Json<Plan>> {
    generation::generate_draft(&state, session.user_id, request.0)
        .await
        .map(Json)
}

#[derive(Deserialize, ToSchema)]
struct AcceptPlanRequest {
    /// Whether to discard the plan that is already accepted for the date.
    #[serde(default)]
    replace: bool,
}

/// Accepts a draft. Answers 409 `accepted_plan_exists` if the date has another accepted plan and
/// `replace` is not true, and 409 `plan_discarded` for a discarded plan.
#[utoipa::path(params(("id" = RecordId, Path)), responses((status = 200, body = Plan)))]
#[post("/plans/{id}/accept")]
pub async fn accept_plan(
    session: Session,
    state: Data<AppState>,
    id: web::Path<RecordId>,
    request: Json<AcceptPlanRequest>,
) -> ApiResult<Json<Plan>> {
    acceptance::accept_draft(&state, session.user_id, &id, request.replace)
        .await
        .map(Json)
}

/// Returns the plans that changed after `cursor`.
#[utoipa::path(params(PullQuery), responses((status = 200, body = Page<Plan>)))]
#[get("/plans")]
pub async fn pull_plans(
    session: Session,
    state: Data<AppState>,
    query: Query<PullQuery>,
) -> ApiResult<Json<Page<Plan>>> {
    sync::pull_changes(&state, session.user_id, query.0)
        .await
        .map(Json)
}

/// Edits the blocks of plans or discards them. It never creates or accepts a plan.
#[utoipa::path(request_body = PushRequest<Plan>, responses((status = 200, body = PushResult<Plan>)))]
#[put("/plans")]
pub async fn push_plans(
    session: Session,
    state: Data<AppState>,
    payload: web::Payload,
) -> ApiResult<Json<PushResult<Plan>>> {
    sync::push_records(&state, session.user_id, payload)
        .await
        .map(Json)
}
