//! Day plans: generating drafts, accepting them and syncing edits.

mod acceptance;
mod collection;
mod draft;
mod generation;
mod purge;
mod record;
mod repository;
mod request;

use actix_web::{
    get, post, put,
    web::{self, Data},
};
use serde::Deserialize;
use serde_json::Value;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

pub use self::purge::purge_plans;
use self::{record::Plan, request::PlanRequest};
use crate::{
    accounts::Session,
    app::AppState,
    error::ApiResult,
    extract::{Json, Query},
    sync::{self, Page, PullQuery, PushRequest, PushResult},
    types::RecordId,
};

pub fn register_routes(config: &mut ServiceConfig) {
    config
        .service(generate_plan)
        .service(accept_plan)
        .service(pull_plans)
        .service(push_plans);
}

/// Generates a draft. The same `id` again returns the stored plan and is not counted.
#[utoipa::path(responses((status = 200, body = Plan)))]
#[post("/plans")]
async fn generate_plan(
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
async fn accept_plan(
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
async fn pull_plans(
    session: Session,
    state: Data<AppState>,
    query: Query<PullQuery>,
) -> ApiResult<Json<Page<Plan>>> {
    sync::pull(&state, session.user_id, query.0).await.map(Json)
}

/// Edits the blocks of plans or discards them. It never creates or accepts a plan.
#[utoipa::path(request_body = PushRequest<Plan>, responses((status = 200, body = PushResult<Plan>)))]
#[put("/plans")]
async fn push_plans(
    session: Session,
    state: Data<AppState>,
    payload: web::Payload,
) -> ApiResult<Json<PushResult<Plan>>> {
    sync::push(&state, session.user_id, payload).await.map(Json)
}

pub async fn export_user_data(state: &AppState, user_id: Uuid) -> ApiResult<Value> {
    let plans = sync::list_records::<Plan>(&state.pool, user_id).await?;
    Ok(serde_json::json!(plans))
}
