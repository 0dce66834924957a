//! Binds a subscription that a store confirmed to one account, and keeps `users.tier` true.

use sqlx::PgTransaction;
use uuid::Uuid;

use super::{
    repository,
    subscription::{Subscription, SubscriptionStatus},
};
use crate::{accounts, app::AppState, error::ApiResult, events::Topic};

pub enum Binding {
    Bound,
    OwnedByAnotherAccount,
    HolderNotProven,
    SandboxNotAllowed,
}

/// Stores `subscription` for `user_id` if it is theirs.
///
/// The owner is the account that the store names. If that account was deleted, or the store names
/// none, the owner is the first account that presents the purchase's `holder_secret`.
pub async fn bind_subscription(
    state: &AppState,
    user_id: Uuid,
    subscription: &Subscription,
    presented_secret: Option<&str>,
) -> ApiResult<Binding> {
    let mut transaction = state.pool.begin().await?;
    let bound_user_id = repository::lock_purchase(&mut transaction, subscription).await?;
    let named_user_id = repository::find_named_user(&mut transaction, subscription).await?;
    let is_holder =
        presented_secret.is_some() && presented_secret == subscription.holder_secret.as_deref();
    match named_user_id.or(bound_user_id) {
        Some(owner_id) if owner_id != user_id => return Ok(Binding::OwnedByAnotherAccount),
        None if !is_holder => return Ok(Binding::HolderNotProven),
        _ => {}
    }

    accounts::lock_user(&mut transaction, user_id).await?;
    let user = accounts::get_user(state, &mut *transaction, user_id).await?;
    if subscription.is_sandbox && !state.billing.allows_sandbox(user.billing_account_id) {
        return Ok(Binding::SandboxNotAllowed);
    }
    repository::store_subscription(&mut transaction, user_id, subscription).await?;

    // The App Store keeps its purchase id when another account on the same Apple ID resubscribes.
    let previous_user_id = bound_user_id.filter(|bound_user_id| *bound_user_id != user_id);
    let user_ids = [user_id].into_iter().chain(previous_user_id);
    commit_with_tiers(state, transaction, user_ids).await?;

    if subscription.status == SubscriptionStatus::Active {
        repository::schedule_replaced_purchase(&state.pool, subscription).await?;
    }
    Ok(Binding::Bound)
}

/// Derives each user's tier from their subscriptions, commits, and publishes the changes.
pub async fn commit_with_tiers(
    state: &AppState,
    mut transaction: PgTransaction<'_>,
    user_ids: impl IntoIterator<Item = Uuid>,
) -> ApiResult<()> {
    let mut changed_user_ids = Vec::new();
    for user_id in user_ids {
        let previous_tier = accounts::lock_user(&mut transaction, user_id).await?.tier;
        if repository::update_tier(&mut transaction, user_id).await? != previous_tier {
            changed_user_ids.push(user_id);
        }
    }
    transaction.commit().await?;
    for user_id in changed_user_ids {
        state.events.publish(user_id, Topic::Account);
        state.events.publish(user_id, Topic::Usage);
    }
    Ok(())
}
