//! All of a user's data as one JSON document.

use std::time::Duration;

use actix_web::{get, web::Data};
use serde::Serialize;
use utoipa::ToSchema;

use super::{Session, User, get_user};
use crate::{
    app::AppState,
    billing::{StoredSubscription, list_subscriptions},
    captures::{ExportedCapture, list_captures},
    error::ApiResult,
    focus::FocusSession,
    habits::{Habit, HabitCheck},
    plans::Plan,
    rate_limit::RateLimit,
    request::Json,
    research::{ResearchRun, list_runs},
    sync::list_records,
    tasks::Task,
    types::UtcTimestamp,
    usage::{Usage, compute_usage},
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
    plans: Vec<Plan>,
    captures: Vec<ExportedCapture>,
    research: Vec<ResearchRun>,
    usage: Usage,
    subscriptions: Vec<StoredSubscription>,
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
        plans: list_records(pool, user_id).await?,
        captures: list_captures(pool, user_id).await?,
        research: list_runs(pool, user_id, None).await?,
        usage: compute_usage(&state, user_id).await?,
        subscriptions: list_subscriptions(pool, user_id).await?,
    }))
}
