//! A mock App Store and Play Store.

use jiff::{SignedDuration, Timestamp};
use serde_json::{Value, json};
use wiremock::{
    Mock, MockServer, ResponseTemplate,
    matchers::{method, path, path_regex},
};

use crate::support::key_pairs::EC_KEY;

pub const BUNDLE_ID: &str = "app.voicedo.planner";
pub const PRODUCT_ID: &str = "app.voicedo.planner.pro.monthly";
pub const PURCHASE_TOKEN: &str = "2000000123";

#[derive(Clone, Copy, Debug)]
pub enum Store {
    AppStore,
    PlayStore,
}

pub const STORES: [Store; 2] = [Store::AppStore, Store::PlayStore];

/// What a store reports about a purchase.
#[derive(Clone)]
pub struct StoreRecord {
    pub billing_account_id: Option<String>,
    pub product_id: &'static str,
    /// App Store only.
    pub bundle_id: &'static str,
    /// App Store only.
    pub app_transaction_id: Option<&'static str>,
    pub app_store_status: u8,
    pub play_state: &'static str,
    pub expires_at: Timestamp,
    pub is_sandbox: bool,
    /// Play only.
    pub linked_purchase_token: Option<&'static str>,
}

impl StoreRecord {
    pub fn build_active(billing_account_id: Option<String>) -> Self {
        Self {
            billing_account_id,
            product_id: PRODUCT_ID,
            bundle_id: BUNDLE_ID,
            app_transaction_id: Some("704000000000000001"),
            app_store_status: 1,
            play_state: "ACTIVE",
            expires_at: Timestamp::now() + SignedDuration::from_hours(30 * 24),
            is_sandbox: false,
            linked_purchase_token: None,
        }
    }

    pub fn mark_refunded(&mut self) {
        self.app_store_status = 5;
        self.play_state = "EXPIRED";
    }

    pub fn sign_transaction(&self) -> String {
        EC_KEY.sign_jwt(&json!({
            "bundleId": self.bundle_id,
            "environment": if self.is_sandbox { "Sandbox" } else { "Production" },
            "originalTransactionId": PURCHASE_TOKEN,
            "productId": self.product_id,
            "expiresDate": self.expires_at.as_millisecond(),
            "appAccountToken": self.billing_account_id,
            "appTransactionId": self.app_transaction_id,
        }))
    }

    fn build_app_store_body(&self) -> Value {
        let transaction_info = self.sign_transaction();
        let transaction =
            json!({ "status": self.app_store_status, "signedTransactionInfo": transaction_info });
        json!({ "data": [{ "lastTransactions": [transaction] }] })
    }

    fn build_play_store_body(&self) -> Value {
        json!({
            "subscriptionState": format!("SUBSCRIPTION_STATE_{}", self.play_state),
            "lineItems": [{ "productId": self.product_id, "expiryTime": self.expires_at }],
            "linkedPurchaseToken": self.linked_purchase_token,
            "testPurchase": self.is_sandbox.then(|| json!({})),
            "externalAccountIdentifiers": { "obfuscatedExternalAccountId": self.billing_account_id },
        })
    }
}

impl Store {
    pub fn build_purchase(self, purchase_token: &str) -> Value {
        let store = match self {
            Self::AppStore => "appStore",
            Self::PlayStore => "playStore",
        };
        json!({ "store": store, "purchaseToken": purchase_token })
    }

    pub fn build_response(self, record: &StoreRecord) -> ResponseTemplate {
        ResponseTemplate::new(200).set_body_json(match self {
            Self::AppStore => record.build_app_store_body(),
            Self::PlayStore => record.build_play_store_body(),
        })
    }

    pub fn build_unknown_purchase_response(self) -> ResponseTemplate {
        match self {
            Self::AppStore => {
                ResponseTemplate::new(404).set_body_json(json!({ "errorCode": 4_040_010 }))
            }
            Self::PlayStore => {
                ResponseTemplate::new(410).set_body_json(json!({ "error": { "code": 410 } }))
            }
        }
    }
}

/// Replaces the mocks and the recorded requests: every purchase lookup gets `response`.
pub async fn mount_response(server: &MockServer, response: ResponseTemplate) {
    server.reset().await;
    let access_token = json!({ "access_token": "test-access-token", "expires_in": 3599 });
    Mock::given(path("/token"))
        .respond_with(ResponseTemplate::new(200).set_body_json(access_token))
        .mount(server)
        .await;
    Mock::given(method("GET"))
        .and(path_regex("/subscriptions"))
        .respond_with(response)
        .mount(server)
        .await;
}
