//! All of a user's data as one JSON document.

use std::time::Duration;

use actix_web::{get, web::Data};
use serde::Serialize;
use serde_json::Value;
use utoipa::ToSchema;

use super::{Session, User, get_user};
use crate::{
    app::AppState,
    billing, captures,
    error::ApiResult,
    extract::Json,
    focus::FocusSession,
    habits::{Habit, HabitCheck},
    plans,
    rate_limit::RateLimit,
    research,
    sync::list_records,
    tasks::Task,
    types::UtcTimestamp,
    usage,
};

/// An export holds the whole account in memory.
const EXPORT_LIMIT: RateLimit = RateLimit {
    name: "exports per user",
    max_count: 10,
    window: Duration::from_mins(1),
};

/// Synced records are included until they are purged, with their `deleted` flag.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AccountExport {
    exported_at: UtcTimestamp,
    user: User,
    tasks: Vec<Task>,
    habits: Vec<Habit>,
    habit_checks: Vec<HabitCheck>,
    focus_sessions: Vec<FocusSession>,
    plans: Value,
    captures: Value,
    research: Value,
    usage: Value,
    subscriptions: Value,
}

/// Returns all of the user's data, without credentials.
#[utoipa::path(responses((status = 200, body = AccountExport)))]
#[get("/account/export")]
pub(super) async fn export_account(
    session: Session,
    state: Data<AppState>,
) -> ApiResult<Json<AccountExport>> {
    let (pool, user_id) = (&state.pool, session.user_id);
    EXPORT_LIMIT.consume(pool, user_id).await?;
    Ok(Json(AccountExport {
        exported_at: UtcTimestamp::now(),
        user: get_user(&state, pool, user_id).await?,
        tasks: list_records(pool, user_id).await?,
        habits: list_records(pool, user_id).await?,
        habit_checks: list_records(pool, user_id).await?,
        focus_sessions: list_records(pool, user_id).await?,
        plans: plans::export_user_data(&state, user_id).await?,
        captures: captures::export_user_data(&state, user_id).await?,
        research: research::export_user_data(&state, user_id).await?,
        usage: usage::export_user_data(&state, user_id).await?,
        subscriptions: billing::export_user_data(&state, user_id).await?,
    }))
}
