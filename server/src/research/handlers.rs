//! The research endpoints.

use actix_web::{get, post, web::Data};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::{
    repository::{self, ResearchRun},
    run::{ResearchRequest, run_research},
};
use crate::{
    accounts::Session,
    app::AppState,
    error::ApiResult,
    request::{Json, Query},
    types::RecordId,
};

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ResearchQuery {
    task_id: RecordId,
}

#[derive(Serialize, ToSchema)]
pub struct ResearchRunList {
    /// Newest first.
    runs: Vec<ResearchRun>,
}

/// Researches a task. The same id again returns that run, waiting for it if it is in progress.
#[utoipa::path(request_body = ResearchRequest, responses((status = 200, body = ResearchRun)))]
#[post("/research")]
pub async fn create_research(
    session: Session,
    state: Data<AppState>,
    Json(request): Json<ResearchRequest>,
) -> ApiResult<Json<ResearchRun>> {
    run_research(&state, session.user_id, &request)
        .await
        .map(Json)
}

/// Lists a task's finished runs, which costs no quota.
#[utoipa::path(params(ResearchQuery), responses((status = 200, body = ResearchRunList)))]
#[get("/research")]
pub async fn list_research(
    session: Session,
    state: Data<AppState>,
    query: Query<ResearchQuery>,
) -> ApiResult<Json<ResearchRunList>> {
    let task_id = &query.0.task_id;
    repository::get_subject(&state.pool, session.user_id, task_id).await?;
    let runs = repository::list_runs(&state.pool, session.user_id, Some(task_id)).await?;
    Ok(Json(ResearchRunList { runs }))
}
