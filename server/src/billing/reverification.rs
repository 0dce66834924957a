//! The job that asks the stores about subscriptions again, so that renewals and refunds take effect.

use futures_util::future::join_all;
use jiff::Timestamp;

use super::{
    binding::{self, Binding},
    repository::{self, StoredSubscription},
    subscription::SubscriptionStatus,
};
use crate::{accounts, app::AppState};

/// The number of subscriptions that are verified concurrently.
const BATCH_SIZE: i64 = 8;

/// Verifies every due subscription. One that fails keeps its state and is retried later.
pub async fn reverify_subscriptions(state: &AppState) -> anyhow::Result<()> {
    let started_at = Timestamp::now();
    loop {
        let batch =
            repository::claim_due_subscriptions(&state.pool, started_at, BATCH_SIZE).await?;
        if batch.is_empty() {
            return Ok(());
        }
        let results = join_all(
            batch
                .iter()
                .map(|stored| reverify_subscription(state, stored)),
        );
        for error in results.await.into_iter().filter_map(Result::err) {
            tracing::warn!("subscription verification failed and will be retried: {error:#}");
        }
    }
}

async fn reverify_subscription(
    state: &AppState,
    stored: &StoredSubscription,
) -> anyhow::Result<()> {
    let subscription = state
        .billing
        .fetch_subscription(stored.store, &stored.purchase_id, stored.is_sandbox)
        .await?
        .filter(|subscription| subscription.purchase_id == stored.purchase_id);

    let status = match subscription {
        Some(subscription) => {
            match binding::bind_subscription(state, stored.user_id, &subscription, None).await? {
                Binding::Bound => return Ok(()),
                Binding::OwnedByAnotherAccount
                | Binding::HolderNotProven
                | Binding::SandboxNotAllowed => SubscriptionStatus::Inactive,
            }
        }
        // The store no longer knows the purchase, which is no refund: the paid period stands.
        None if has_paid_time_left(stored) => SubscriptionStatus::Active,
        None => SubscriptionStatus::Inactive,
    };

    let mut transaction = state.pool.begin().await?;
    accounts::lock_user(&mut transaction, stored.user_id).await?;
    repository::update_status(&mut transaction, stored, status).await?;
    Ok(binding::commit_with_tiers(state, transaction, [stored.user_id]).await?)
}

fn has_paid_time_left(stored: &StoredSubscription) -> bool {
    stored.is_active
        && stored
            .expires_at
            .is_some_and(|expires_at| expires_at.to_jiff() > Timestamp::now())
}
