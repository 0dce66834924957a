//! A subscription as either store reports it, and when to ask the store about it again.

use jiff::{SignedDuration, Timestamp};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

pub const PRODUCT_IDS: [&str; 2] = [
    "app.voicedo.planner.pro.monthly",
    "app.voicedo.planner.pro.yearly",
];

const VERIFICATION_INTERVAL: SignedDuration = SignedDuration::from_hours(24);

/// The delay after a failed verification, and the shortest delay after a successful one.
pub const RETRY_DELAY: SignedDuration = SignedDuration::from_mins(15);

/// How long after expiry a store can still resume a subscription: 60 days of billing retry on
/// either store, or a pause of three months on Google Play.
const RECOVERY_PERIOD: SignedDuration = SignedDuration::from_hours(100 * 24);

#[derive(Clone, Copy, Debug, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum Store {
    AppStore,
    PlayStore,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum SubscriptionStatus {
    /// Paid for, or in the store's grace period.
    Active,
    /// The store is waiting for the first payment.
    Pending,
    /// Expired, refunded, paused or on hold.
    Inactive,
}

pub struct Subscription {
    pub store: Store,
    /// Constant across renewals: the original transaction id, or the Play purchase token.
    pub purchase_id: String,
    pub product_id: String,
    pub status: SubscriptionStatus,
    pub expires_at: Option<Timestamp>,
    pub is_sandbox: bool,
    /// The account that the app named at purchase. Absent for a purchase made in the store itself.
    pub billing_account_id: Option<Uuid>,
    /// What a device must know to claim the purchase for an account that the store does not name.
    pub holder_secret: Option<String>,
    /// The purchase that this one replaced in a change of plan.
    pub replaced_purchase_id: Option<String>,
}

/// Returns `None` once the subscription can no longer become active.
pub fn compute_next_verification(
    status: SubscriptionStatus,
    expires_at: Option<Timestamp>,
    now: Timestamp,
) -> Option<Timestamp> {
    let next_day = now + VERIFICATION_INTERVAL;
    match (status, expires_at) {
        (SubscriptionStatus::Active, Some(expires_at)) => {
            Some(expires_at.clamp(now + RETRY_DELAY, next_day))
        }
        (SubscriptionStatus::Active | SubscriptionStatus::Pending, _) => Some(next_day),
        (SubscriptionStatus::Inactive, _) => {
            (expires_at? > now - RECOVERY_PERIOD).then_some(next_day)
        }
    }
}

#[cfg(test)]
mod tests {
    use super::{
        SubscriptionStatus::{Active, Inactive},
        *,
    };

    const NOW: Timestamp = Timestamp::UNIX_EPOCH;

    fn compute_delay(status: SubscriptionStatus, hours_to_expiry: i64) -> Option<SignedDuration> {
        let expires_at = NOW + SignedDuration::from_hours(hours_to_expiry);
        let next_verification = compute_next_verification(status, Some(expires_at), NOW)?;
        Some(next_verification.duration_since(NOW))
    }

    #[test]
    fn an_active_subscription_is_verified_daily() {
        assert_eq!(compute_delay(Active, 500), Some(VERIFICATION_INTERVAL));
    }

    #[test]
    fn an_active_subscription_is_verified_at_its_expiry() {
        assert_eq!(
            compute_delay(Active, 3),
            Some(SignedDuration::from_hours(3))
        );
    }

    #[test]
    fn an_overdue_renewal_is_verified_after_the_retry_delay() {
        assert_eq!(compute_delay(Active, -1), Some(RETRY_DELAY));
    }

    #[test]
    fn a_lapsed_subscription_is_verified_daily_while_it_can_recover() {
        assert_eq!(
            compute_delay(Inactive, -59 * 24),
            Some(VERIFICATION_INTERVAL)
        );
    }

    #[test]
    fn a_subscription_past_recovery_is_not_verified_again() {
        assert_eq!(compute_delay(Inactive, -101 * 24), None);
    }
}
