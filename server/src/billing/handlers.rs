//! `POST /billing/verify`.

use std::time::Duration;

use actix_web::{http::StatusCode, post, web::Data};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    app_store,
    binding::{self, Binding},
    subscription::{Store, Subscription, SubscriptionStatus},
};
use crate::{
    accounts::{self, Session, Tier},
    app::AppState,
    error::{ApiError, ApiResult},
    rate_limit::RateLimit,
    request::Json,
    types::UtcTimestamp,
};

const MAX_TOKEN_LENGTH: usize = 2_000;

/// Protects the stores' API quotas.
const VERIFICATION_LIMIT: RateLimit = RateLimit {
    name: "purchase verifications per user",
    max_count: 60,
    window: Duration::from_hours(1),
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Purchase {
    store: Store,
    /// The App Store transaction id or the Play purchase token.
    purchase_token: String,
    /// App Store only; production by default.
    environment: Option<StoreEnvironment>,
    /// App Store only: the transaction's JWS. Required for a purchase that names no existing
    /// account, because a transaction id can be guessed.
    signed_transaction: Option<String>,
}

impl Purchase {
    fn get_holder_secret(&self) -> Option<String> {
        match self.store {
            Store::AppStore => app_store::read_holder_secret(self.signed_transaction.as_deref()?),
            Store::PlayStore => Some(self.purchase_token.clone()),
        }
    }
}

#[derive(Deserialize, PartialEq, ToSchema)]
#[serde(rename_all = "camelCase")]
enum StoreEnvironment {
    Production,
    Sandbox,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Entitlement {
    /// The account's tier, which another of its purchases can also determine.
    tier: Tier,
    status: SubscriptionStatus,
    product_id: String,
    expires_at: Option<UtcTimestamp>,
}

/// Verifies a purchase with its store, binds it to the account and updates the tier.
#[utoipa::path(responses((status = 200, body = Entitlement)))]
#[post("/billing/verify")]
pub async fn verify_purchase(
    session: Session,
    state: Data<AppState>,
    Json(purchase): Json<Purchase>,
) -> ApiResult<Json<Entitlement>> {
    validate_token(&purchase.purchase_token)?;
    let subscription = fetch_subscription(&state, session.user_id, &purchase).await?;
    let secret = purchase.get_holder_secret();

    match binding::bind_subscription(&state, session.user_id, &subscription, secret.as_deref())
        .await?
    {
        Binding::Bound => Ok(Json(Entitlement {
            tier: accounts::get_user(&state, &state.pool, session.user_id)
                .await?
                .tier,
            status: subscription.status,
            product_id: subscription.product_id,
            expires_at: subscription.expires_at.map(UtcTimestamp::from),
        })),
        Binding::OwnedByAnotherAccount => Err(ApiError::new(
            StatusCode::CONFLICT,
            "purchase_belongs_to_another_account",
            "purchaseToken belongs to another account",
        )),
        Binding::HolderNotProven => Err(create_purchase_error(
            "signedTransaction is missing or is not a transaction of this purchase",
        )),
        Binding::SandboxNotAllowed => Err(ApiError::new(
            StatusCode::FORBIDDEN,
            "sandbox_purchase_not_allowed",
            "the account is not listed in SANDBOX_BILLING_ACCOUNT_IDS",
        )),
    }
}

/// A lookup that the store did not answer is not counted, so an outage cannot lock a buyer out.
async fn fetch_subscription(
    state: &AppState,
    user_id: Uuid,
    purchase: &Purchase,
) -> ApiResult<Subscription> {
    VERIFICATION_LIMIT.consume(&state.pool, user_id).await?;
    let is_sandbox = purchase.environment == Some(StoreEnvironment::Sandbox);
    let result = state
        .billing
        .fetch_subscription(purchase.store, &purchase.purchase_token, is_sandbox)
        .await;
    if result.is_err() {
        VERIFICATION_LIMIT.refund(&state.pool, user_id).await?;
    }
    result?.ok_or_else(|| create_purchase_error("purchaseToken is not a subscription to this app"))
}

fn create_purchase_error(message: &str) -> ApiError {
    ApiError::new(StatusCode::BAD_REQUEST, "invalid_purchase", message)
}

/// The token becomes one path segment of the store's URL, so it must not be able to leave it.
fn validate_token(token: &str) -> ApiResult<()> {
    let is_url_safe = |byte: u8| byte.is_ascii_alphanumeric() || b"._-".contains(&byte);
    let is_dot_segment = matches!(token, "" | "." | "..");
    if is_dot_segment || token.len() > MAX_TOKEN_LENGTH || !token.bytes().all(is_url_safe) {
        return Err(ApiError::invalid_request(format!(
            "purchaseToken must be 1 to {MAX_TOKEN_LENGTH} letters, digits, '.', '_' or '-'"
        )));
    }
    Ok(())
}
