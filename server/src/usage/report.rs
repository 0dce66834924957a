//! The counters that the app displays.

use actix_web::{get, web::Data};
use jiff::Timestamp;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::quota::{Action, compute_reset_time, get_quota_month};
use crate::{
    accounts::{Session, Tier, get_user},
    app::AppState,
    error::ApiResult,
    request::Json,
    types::{LocalDate, UtcTimestamp},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Usage {
    tier: Tier,
    resets_at: UtcTimestamp,
    captures: UsageCounter,
    research: UsageCounter,
    plans: UsageCounter,
}

#[derive(Serialize, ToSchema)]
pub struct UsageCounter {
    /// The runs that succeeded this month.
    used: i64,
    /// Null on the paid tier.
    limit: Option<i64>,
}

/// Returns this month's usage and limits.
#[utoipa::path(responses((status = 200, body = Usage)))]
#[get("/usage")]
pub async fn get_usage(session: Session, state: Data<AppState>) -> ApiResult<Json<Usage>> {
    compute_usage(&state, session.user_id).await.map(Json)
}

pub async fn compute_usage(state: &AppState, user_id: Uuid) -> ApiResult<Usage> {
    let user = get_user(state, &state.pool, user_id).await?;
    let month = get_quota_month(&state.pool, user_id, &user.timezone, Timestamp::now()).await?;
    let totals = sqlx::query!(
        r#"SELECT action AS "action: Action", count(*) AS "run_count!" FROM usage_runs
           WHERE user_id = $1 AND month = $2 AND status = 'counted' GROUP BY action"#,
        user_id,
        month as LocalDate,
    )
    .fetch_all(&state.pool)
    .await?;

    let build_counter = |action: Action| UsageCounter {
        used: totals
            .iter()
            .find(|total| total.action == action)
            .map_or(0, |total| total.run_count),
        limit: action.get_monthly_limit(user.tier),
    };
    Ok(Usage {
        tier: user.tier,
        resets_at: compute_reset_time(month.to_jiff(), &user.timezone)?.into(),
        captures: build_counter(Action::Capture),
        research: build_counter(Action::Research),
        plans: build_counter(Action::Plan),
    })
}
