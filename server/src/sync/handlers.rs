//! The routes of the collections that the app creates and edits freely.

use actix_web::{
    get, put,
    web::{Data, Payload},
};
use utoipa_actix_web::service_config::ServiceConfig;

use crate::{
    accounts::Session,
    app::AppState,
    error::ApiResult,
    focus::FocusSession,
    habits::{Habit, HabitCheck},
    request::{Json, Query},
    sync::{self, Page, PullQuery, PushRequest, PushResult},
    tasks::Task,
};

pub fn register_routes(config: &mut ServiceConfig) {
    config
        .service(pull_tasks)
        .service(push_tasks)
        .service(pull_habits)
        .service(push_habits)
        .service(pull_habit_checks)
        .service(push_habit_checks)
        .service(pull_focus_sessions)
        .service(push_focus_sessions);
}

/// Lists the tasks that changed after a cursor.
#[utoipa::path(params(PullQuery), responses((status = 200, body = Page<Task>)))]
#[get("/tasks")]
async fn pull_tasks(
    session: Session,
    state: Data<AppState>,
    query: Query<PullQuery>,
) -> ApiResult<Json<Page<Task>>> {
    sync::pull_changes(&state, session.user_id, query.0)
        .await
        .map(Json)
}

/// Stores each of the tasks that is newer than its stored version.
#[utoipa::path(request_body = PushRequest<Task>, responses((status = 200, body = PushResult<Task>)))]
#[put("/tasks")]
async fn push_tasks(
    session: Session,
    state: Data<AppState>,
    payload: Payload,
) -> ApiResult<Json<PushResult<Task>>> {
    sync::push_records(&state, session.user_id, payload)
        .await
        .map(Json)
}

/// Lists the habits that changed after a cursor.
#[utoipa::path(params(PullQuery), responses((status = 200, body = Page<Habit>)))]
#[get("/habits")]
async fn pull_habits(
    session: Session,
    state: Data<AppState>,
    query: Query<PullQuery>,
) -> ApiResult<Json<Page<Habit>>> {
    sync::pull_changes(&state, session.user_id, query.0)
        .await
        .map(Json)
}

/// Stores each of the habits that is newer than its stored version.
#[utoipa::path(request_body = PushRequest<Habit>, responses((status = 200, body = PushResult<Habit>)))]
#[put("/habits")]
async fn push_habits(
    session: Session,
    state: Data<AppState>,
    payload: Payload,
) -> ApiResult<Json<PushResult<Habit>>> {
    sync::push_records(&state, session.user_id, payload)
        .await
        .map(Json)
}

/// Lists the habit checks that changed after a cursor.
#[utoipa::path(params(PullQuery), responses((status = 200, body = Page<HabitCheck>)))]
#[get("/habit-checks")]
async fn pull_habit_checks(
    session: Session,
    state: Data<AppState>,
    query: Query<PullQuery>,
) -> ApiResult<Json<Page<HabitCheck>>> {
    sync::pull_changes(&state, session.user_id, query.0)
        .await
        .map(Json)
}

/// Stores each of the habit checks that is newer than its stored version.
#[utoipa::path(request_body = PushRequest<HabitCheck>, responses((status = 200, body = PushResult<HabitCheck>)))]
#[put("/habit-checks")]
async fn push_habit_checks(
    session: Session,
    state: Data<AppState>,
    payload: Payload,
) -> ApiResult<Json<PushResult<HabitCheck>>> {
    sync::push_records(&state, session.user_id, payload)
        .await
        .map(Json)
}

/// Lists the focus sessions that changed after a cursor.
#[utoipa::path(params(PullQuery), responses((status = 200, body = Page<FocusSession>)))]
#[get("/focus-sessions")]
async fn pull_focus_sessions(
    session: Session,
    state: Data<AppState>,
    query: Query<PullQuery>,
) -> ApiResult<Json<Page<FocusSession>>> {
    sync::pull_changes(&state, session.user_id, query.0)
        .await
        .map(Json)
}

/// Stores each of the focus sessions that is newer than its stored version.
#[utoipa::path(request_body = PushRequest<FocusSession>, responses((status = 200, body = PushResult<FocusSession>)))]
#[put("/focus-sessions")]
async fn push_focus_sessions(
    session: Session,
    state: Data<AppState>,
    payload: Payload,
) -> ApiResult<Json<PushResult<FocusSession>>> {
    sync::push_records(&state, session.user_id, payload)
        .await
        .map(Json)
}
