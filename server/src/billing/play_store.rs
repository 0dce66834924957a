//! The client of the Google Play Developer API.

use anyhow::{Context, bail};
use jiff::Timestamp;
use reqwest::{Client, StatusCode};
use serde::{Deserialize, de::IgnoredAny};
use url::Url;

use super::{
    service_account::ServiceAccount,
    subscription::{PRODUCT_IDS, Store, Subscription, SubscriptionStatus},
};
use crate::{
    config::Environment,
    http_client::{build_url, parse_body, parse_success_body, send_request},
    vendor_api::{self, BUNDLE_ID},
};

const DEFAULT_URL: &str = "https://androidpublisher.googleapis.com";

pub struct PlayStoreClient {
    http_client: Client,
    base_url: Url,
    service_account: ServiceAccount,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SubscriptionPurchase {
    subscription_state: String,
    line_items: Vec<LineItem>,
    linked_purchase_token: Option<String>,
    test_purchase: Option<IgnoredAny>,
    external_account_identifiers: Option<AccountIdentifiers>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct LineItem {
    product_id: String,
    expiry_time: Option<Timestamp>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct AccountIdentifiers {
    obfuscated_external_account_id: Option<uuid::Uuid>,
}

#[derive(Deserialize)]
struct ErrorResponse {
    error: ErrorDetails,
}

#[derive(Deserialize)]
struct ErrorDetails {
    code: u16,
}

impl PlayStoreClient {
    /// Returns `None` when `PLAY_SERVICE_ACCOUNT_KEY` is unset.
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Option<Self>> {
        let Some(key_file) = environment.get("PLAY_SERVICE_ACCOUNT_KEY") else {
            return Ok(None);
        };
        Ok(Some(Self {
            http_client: vendor_api::create_vendor_client()?,
            base_url: vendor_api::read_url(environment, "PLAY_BASE_URL", DEFAULT_URL)?,
            service_account: ServiceAccount::from_key_file(key_file)
                .context("PLAY_SERVICE_ACCOUNT_KEY must be a service account's JSON key")?,
        }))
    }

    /// Returns `None` when the token is not a subscription to one of this app's products.
    pub async fn fetch_subscription(
        &self,
        purchase_token: &str,
    ) -> anyhow::Result<Option<Subscription>> {
        let access_token = self
            .service_account
            .get_access_token(&self.http_client)
            .await?;
        let application_path = format!("androidpublisher/v3/applications/{BUNDLE_ID}");
        let path = format!("{application_path}/purchases/subscriptionsv2/tokens/{purchase_token}");
        let request = self.http_client.get(build_url(&self.base_url, &path));
        let response = send_request(request.bearer_auth(access_token)).await?;

        if let StatusCode::BAD_REQUEST | StatusCode::NOT_FOUND | StatusCode::GONE =
            response.status()
        {
            // Requiring Google's error body tells its refusal from a proxy's error page.
            let ErrorResponse { error } = parse_body(response).await?;
            tracing::info!(code = error.code, "Google Play rejected a purchase token");
            return Ok(None);
        }
        parse_purchase(purchase_token, parse_success_body(response).await?)
    }
}

fn parse_purchase(
    purchase_token: &str,
    purchase: SubscriptionPurchase,
) -> anyhow::Result<Option<Subscription>> {
    let line_items = purchase.line_items.into_iter();
    let Some(line_item) = line_items
        .filter(|item| PRODUCT_IDS.contains(&item.product_id.as_str()))
        .max_by_key(|item| item.expiry_time)
    else {
        return Ok(None);
    };
    let is_paid_up = line_item.expiry_time > Some(Timestamp::now());
    Ok(Some(Subscription {
        store: Store::PlayStore,
        holder_secret: Some(purchase_token.to_owned()),
        purchase_id: purchase_token.to_owned(),
        product_id: line_item.product_id,
        status: parse_state(&purchase.subscription_state, is_paid_up)?,
        expires_at: line_item.expiry_time,
        is_sandbox: purchase.test_purchase.is_some(),
        billing_account_id: purchase
            .external_account_identifiers
            .and_then(|identifiers| identifiers.obfuscated_external_account_id),
        replaced_purchase_id: purchase.linked_purchase_token,
    }))
}

fn parse_state(state: &str, is_paid_up: bool) -> anyhow::Result<SubscriptionStatus> {
    Ok(match state.trim_start_matches("SUBSCRIPTION_STATE_") {
        "ACTIVE" | "IN_GRACE_PERIOD" => SubscriptionStatus::Active,
        "CANCELED" if is_paid_up => SubscriptionStatus::Active,
        "PENDING" => SubscriptionStatus::Pending,
        "CANCELED" | "EXPIRED" | "ON_HOLD" | "PAUSED" | "PENDING_PURCHASE_CANCELED" => {
            SubscriptionStatus::Inactive
        }
        _ => bail!("unexpected subscriptionState {state}"),
    })
}
