//! The client of the App Store Server API.

use anyhow::{Context, bail};
use jiff::Timestamp;
use jsonwebtoken::dangerous::insecure_decode_claims;
use reqwest::{Client, StatusCode};
use serde::Deserialize;
use serde_json::json;
use url::Url;
use uuid::Uuid;

use super::subscription::{PRODUCT_IDS, Store, Subscription, SubscriptionStatus};
use crate::{
    config::Environment,
    http_client::{build_url, parse_body, parse_success_body, send_request},
    vendor_api::{self, BUNDLE_ID, SigningKey},
};

const PRODUCTION_URL: &str = "https://api.storekit.apple.com";
const SANDBOX_URL: &str = "https://api.storekit-sandbox.apple.com";

/// `errorCode` values for a transaction id that is malformed or does not exist.
const UNKNOWN_TRANSACTION_CODES: [u32; 4] = [4_000_006, 4_000_008, 4_040_005, 4_040_010];

pub struct AppStoreClient {
    http_client: Client,
    production_url: Url,
    sandbox_url: Url,
    issuer_id: String,
    signing_key: SigningKey,
}

#[derive(Deserialize)]
struct StatusResponse {
    data: Vec<SubscriptionGroup>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SubscriptionGroup {
    last_transactions: Vec<LastTransaction>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct LastTransaction {
    status: u8,
    signed_transaction_info: String,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct TransactionInfo {
    bundle_id: String,
    environment: String,
    original_transaction_id: String,
    product_id: String,
    expires_date: i64,
    app_account_token: Option<Uuid>,
    app_transaction_id: Option<String>,
}

impl TransactionInfo {
    /// Returns a value that a transaction id does not reveal: the random account id that the app
    /// gave at purchase or, for a purchase made in the store, the id of the customer's download.
    fn get_holder_secret(&self) -> Option<String> {
        let account_token = self.app_account_token.map(|token| token.to_string());
        account_token.or_else(|| self.app_transaction_id.clone())
    }
}

/// Reads the holder's secret from a device's JWS. Its signature is not checked, because the secret
/// is only compared with the one that Apple reports.
pub fn read_holder_secret(signed_transaction: &str) -> Option<String> {
    let info: TransactionInfo = insecure_decode_claims(signed_transaction).ok()?;
    info.get_holder_secret()
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ErrorResponse {
    error_code: u32,
}

impl AppStoreClient {
    /// Returns `None` when `APP_STORE_PRIVATE_KEY` is unset.
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Option<Self>> {
        let Some(private_key) = environment.get("APP_STORE_PRIVATE_KEY") else {
            return Ok(None);
        };
        let key_id = environment.require("APP_STORE_KEY_ID")?;
        Ok(Some(Self {
            http_client: vendor_api::create_vendor_client()?,
            production_url: vendor_api::read_url(
                environment,
                "APP_STORE_BASE_URL",
                PRODUCTION_URL,
            )?,
            sandbox_url: vendor_api::read_url(
                environment,
                "APP_STORE_SANDBOX_BASE_URL",
                SANDBOX_URL,
            )?,
            issuer_id: environment.require("APP_STORE_ISSUER_ID")?.to_owned(),
            signing_key: SigningKey::from_ec_pem(key_id, private_key)
                .context("APP_STORE_PRIVATE_KEY must be a P-256 key in PKCS#8 PEM")?,
        }))
    }

    /// Returns `None` when the transaction is not a subscription to one of this app's products.
    pub async fn fetch_subscription(
        &self,
        transaction_id: &str,
        is_sandbox: bool,
    ) -> anyhow::Result<Option<Subscription>> {
        let base_url = if is_sandbox {
            &self.sandbox_url
        } else {
            &self.production_url
        };
        let path = format!("inApps/v1/subscriptions/{transaction_id}");
        let claims =
            json!({ "iss": self.issuer_id, "aud": "appstoreconnect-v1", "bid": BUNDLE_ID });
        let request = self.http_client.get(build_url(base_url, &path));
        let request = request.bearer_auth(self.signing_key.sign_jwt(claims)?);
        let response = send_request(request).await?;

        if let StatusCode::BAD_REQUEST | StatusCode::NOT_FOUND = response.status() {
            let ErrorResponse { error_code } = parse_body(response).await?;
            if UNKNOWN_TRANSACTION_CODES.contains(&error_code) {
                return Ok(None);
            }
            bail!("unexpected errorCode {error_code}");
        }
        select_subscription(transaction_id, parse_success_body(response).await?)
    }
}

/// The response lists all of the customer's subscriptions. The one that `transaction_id` began
/// wins, then an active one, then the latest.
fn select_subscription(
    transaction_id: &str,
    response: StatusResponse,
) -> anyhow::Result<Option<Subscription>> {
    let mut subscriptions = Vec::new();
    for group in response.data {
        for transaction in group.last_transactions {
            subscriptions.extend(parse_transaction(&transaction)?);
        }
    }
    Ok(subscriptions.into_iter().max_by_key(|subscription| {
        let is_active = subscription.status == SubscriptionStatus::Active;
        (
            subscription.purchase_id == transaction_id,
            is_active,
            subscription.expires_at,
        )
    }))
}

fn parse_transaction(transaction: &LastTransaction) -> anyhow::Result<Option<Subscription>> {
    // The JWS came straight from Apple over TLS and never through a client, so its certificate
    // chain would prove nothing more.
    let info: TransactionInfo = insecure_decode_claims(&transaction.signed_transaction_info)?;
    if info.bundle_id != BUNDLE_ID || !PRODUCT_IDS.contains(&info.product_id.as_str()) {
        return Ok(None);
    }
    let status = match transaction.status {
        // Active, grace period.
        1 | 4 => SubscriptionStatus::Active,
        // Expired, billing retry, revoked.
        2 | 3 | 5 => SubscriptionStatus::Inactive,
        status => bail!("unexpected subscription status {status}"),
    };
    Ok(Some(Subscription {
        store: Store::AppStore,
        holder_secret: info.get_holder_secret(),
        purchase_id: info.original_transaction_id,
        product_id: info.product_id,
        status,
        expires_at: Some(Timestamp::from_millisecond(info.expires_date)?),
        is_sandbox: info.environment != "Production",
        billing_account_id: info.app_account_token,
        replaced_purchase_id: None,
    }))
}

#[cfg(test)]
mod tests {
    use jsonwebtoken::{EncodingKey, Header};

    use super::*;

    fn build_transaction(original_transaction_id: &str, status: u8) -> LastTransaction {
        let info = json!({
            "bundleId": BUNDLE_ID,
            "environment": "Production",
            "originalTransactionId": original_transaction_id,
            "productId": PRODUCT_IDS[0],
            "expiresDate": 0,
        });
        let key = EncodingKey::from_secret(b"unverified").unwrap();
        let signed_transaction_info =
            jsonwebtoken::encode(&Header::default(), &info, &key).unwrap();
        LastTransaction {
            status,
            signed_transaction_info,
        }
    }

    fn select_purchase_id(transaction_id: &str) -> String {
        let last_transactions = vec![
            build_transaction("active", 1),
            build_transaction("revoked", 5),
        ];
        let response = StatusResponse {
            data: vec![SubscriptionGroup { last_transactions }],
        };
        select_subscription(transaction_id, response)
            .unwrap()
            .unwrap()
            .purchase_id
    }

    #[test]
    fn an_original_transaction_id_selects_its_own_subscription() {
        assert_eq!(select_purchase_id("revoked"), "revoked");
    }

    #[test]
    fn a_renewal_transaction_id_selects_the_active_subscription() {
        assert_eq!(select_purchase_id("renewal"), "active");
    }
}
