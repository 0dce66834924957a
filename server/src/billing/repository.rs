//! SQL for subscriptions and the tier that follows from them.

use jiff::Timestamp;
use serde::Serialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::subscription::{
    RETRY_DELAY, Store, Subscription, SubscriptionStatus, compute_next_verification,
};
use crate::{accounts::Tier, types::UtcTimestamp};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StoredSubscription {
    pub store: Store,
    #[serde(skip)]
    pub purchase_id: String,
    #[serde(skip)]
    pub user_id: Uuid,
    pub product_id: String,
    pub is_sandbox: bool,
    pub is_active: bool,
    pub expires_at: Option<UtcTimestamp>,
}

/// Serializes claims on a purchase, which may have no row yet, and returns the account that it is
/// bound to. Take this lock before any user's row lock.
pub async fn lock_purchase(
    connection: &mut PgConnection,
    subscription: &Subscription,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query!(
        "SELECT pg_advisory_xact_lock(hashtextextended('purchase ' || $1, 0))",
        subscription.purchase_id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query_scalar!(
        "SELECT user_id FROM subscriptions WHERE store = $1 AND purchase_id = $2",
        subscription.store as Store,
        subscription.purchase_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn find_named_user(
    connection: &mut PgConnection,
    subscription: &Subscription,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM users WHERE billing_account_id = $1",
        subscription.billing_account_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn store_subscription(
    connection: &mut PgConnection,
    user_id: Uuid,
    subscription: &Subscription,
) -> sqlx::Result<()> {
    let next_verification_at = compute_next_verification(
        subscription.status,
        subscription.expires_at,
        Timestamp::now(),
    );
    sqlx::query!(
        "INSERT INTO subscriptions (store, purchase_id, user_id, product_id, is_sandbox, is_active,
                                    expires_at, next_verification_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         ON CONFLICT (store, purchase_id) DO UPDATE
         SET (user_id, product_id, is_sandbox, is_active, expires_at, next_verification_at)
           = ($3, $4, $5, $6, $7, $8)",
        subscription.store as Store,
        subscription.purchase_id,
        user_id,
        subscription.product_id,
        subscription.is_sandbox,
        subscription.status == SubscriptionStatus::Active,
        subscription.expires_at.map(UtcTimestamp::from),
        next_verification_at.map(UtcTimestamp::from),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Does nothing if the purchase has moved to another account since `stored` was read.
pub async fn update_status(
    connection: &mut PgConnection,
    stored: &StoredSubscription,
    status: SubscriptionStatus,
) -> sqlx::Result<()> {
    let expires_at = stored.expires_at.map(UtcTimestamp::to_jiff);
    let next_verification_at = compute_next_verification(status, expires_at, Timestamp::now());
    sqlx::query!(
        "UPDATE subscriptions SET is_active = $4, next_verification_at = $5
         WHERE store = $1 AND purchase_id = $2 AND user_id = $3",
        stored.store as Store,
        stored.purchase_id,
        stored.user_id,
        status == SubscriptionStatus::Active,
        next_verification_at.map(UtcTimestamp::from),
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Makes the purchase that `subscription` replaced due, so that the next job run ends it.
pub async fn schedule_replaced_purchase(
    pool: &PgPool,
    subscription: &Subscription,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE subscriptions SET next_verification_at = now()
         WHERE store = $1 AND purchase_id = $2 AND is_active",
        subscription.store as Store,
        subscription.replaced_purchase_id,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// The caller holds the user's row lock.
pub async fn update_tier(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<Tier> {
    let has_active_subscription = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM subscriptions WHERE user_id = $1 AND is_active) AS "exists!""#,
        user_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    let tier = if has_active_subscription {
        Tier::Pro
    } else {
        Tier::Free
    };
    sqlx::query!(
        "UPDATE users SET tier = $2 WHERE id = $1",
        user_id,
        tier as Tier
    )
    .execute(connection)
    .await?;
    Ok(tier)
}

/// Claims subscriptions that were due at `due_at` by postponing them, which keeps other replicas
/// from them and schedules the retry if their verification fails.
pub async fn claim_due_subscriptions(
    pool: &PgPool,
    due_at: Timestamp,
    max_count: i64,
) -> sqlx::Result<Vec<StoredSubscription>> {
    sqlx::query_as!(
        StoredSubscription,
        r#"WITH due AS (
               SELECT store, purchase_id FROM subscriptions WHERE next_verification_at <= $1
               ORDER BY next_verification_at LIMIT $2 FOR UPDATE SKIP LOCKED
           )
           UPDATE subscriptions SET next_verification_at = $3
           WHERE (store, purchase_id) IN (SELECT store, purchase_id FROM due)
           RETURNING store AS "store: Store", purchase_id, user_id, product_id, is_sandbox,
                     is_active, expires_at"#,
        UtcTimestamp::from(due_at),
        max_count,
        UtcTimestamp::from(Timestamp::now() + RETRY_DELAY),
    )
    .fetch_all(pool)
    .await
}

pub async fn list_subscriptions(
    pool: &PgPool,
    user_id: Uuid,
) -> sqlx::Result<Vec<StoredSubscription>> {
    sqlx::query_as!(
        StoredSubscription,
        r#"SELECT store AS "store: Store", purchase_id, user_id, product_id, is_sandbox, is_active,
                  expires_at
           FROM subscriptions WHERE user_id = $1 ORDER BY expires_at"#,
        user_id,
    )
    .fetch_all(pool)
    .await
}
