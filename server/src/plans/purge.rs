//! Keeps drafts and discarded plans from accumulating.

use uuid::Uuid;

use super::record::{Plan, PlanStatus};
use crate::{
    accounts::lock_user,
    app::AppState,
    error::ApiResult,
    events::Topic,
    sync,
    types::{RecordId, UtcTimestamp},
};

/// Discards the drafts whose date has passed in every time zone, and removes the plans that were
/// discarded 30 days ago.
pub async fn purge_plans(state: &AppState) -> anyhow::Result<()> {
    sync::purge_records::<Plan>(&state.pool).await?;
    let expired_drafts = sqlx::query!(
        r#"SELECT user_id, array_agg(id) AS "ids!: Vec<RecordId>" FROM plans
           WHERE status = 'draft' AND date < current_date - 2
           GROUP BY user_id"#
    )
    .fetch_all(&state.pool)
    .await?;
    for drafts in expired_drafts {
        discard_drafts(state, drafts.user_id, &drafts.ids).await?;
    }
    Ok(())
}

async fn discard_drafts(state: &AppState, user_id: Uuid, ids: &[RecordId]) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user_id).await?;
    let mut drafts = sync::find_records::<Plan>(&mut *transaction, user_id, ids).await?;
    drafts.retain(|plan| plan.status == PlanStatus::Draft);
    for draft in &mut drafts {
        draft.discard(UtcTimestamp::now());
    }
    sync::store_records(&mut transaction, user_id, &drafts).await?;
    transaction.commit().await?;

    state.events.publish(user_id, Topic::Plans);
    Ok(())
}
