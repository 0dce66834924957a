//! One API call for each outside HTTP service. Every value that a user supplies holds `private`.

use serde_json::{Value, json};

use crate::{
    captures::{capture_memo, capture_note},
    plans::{build_plan_request, put_tasks},
    support::{TIMEZONE, TestClient, TestUser, key_pairs::RSA_KEY},
};

#[derive(Clone, Copy, Debug)]
pub enum Service {
    Transcription,
    Extraction,
    Ranking,
    Search,
    AppStore,
    PlayStore,
    AppleSignIn,
    GoogleSignIn,
}

pub const SERVICES: [Service; 8] = [
    Service::Transcription,
    Service::Extraction,
    Service::Ranking,
    Service::Search,
    Service::AppStore,
    Service::PlayStore,
    Service::AppleSignIn,
    Service::GoogleSignIn,
];

impl Service {
    pub fn get_outage_code(self) -> &'static str {
        match self {
            Self::Transcription | Self::Extraction | Self::Ranking => "ai_unavailable",
            Self::Search => "search_unavailable",
            Self::AppStore | Self::PlayStore => "store_unavailable",
            Self::AppleSignIn | Self::GoogleSignIn => "identity_provider_unavailable",
        }
    }

    /// Returns the finished capture or the response body, for a user from `create_user`.
    pub async fn call_api(self, user: &TestUser) -> Value {
        let (path, body) = match self {
            Self::Transcription => return capture_memo(user).await,
            Self::Extraction => return capture_note(user, "private note").await,
            Self::Ranking => ("/plans", build_plan_request(json!({}))),
            Self::Search => ("/research", json!({ "id": "run", "taskId": "private1" })),
            Self::AppStore => ("/billing/verify", build_purchase("appStore")),
            Self::PlayStore => ("/billing/verify", build_purchase("playStore")),
            Self::AppleSignIn => ("/auth/platform", build_credential("apple")),
            Self::GoogleSignIn => ("/auth/platform", build_credential("google")),
        };
        user.post(path, &body).await.body
    }
}

pub async fn create_user(client: &TestClient) -> TestUser {
    let user = client.sign_up_with_consent().await;
    put_tasks(
        &user,
        &[json!({ "id": "private1" }), json!({ "id": "private2" })],
    )
    .await;
    user
}

fn build_purchase(store: &str) -> Value {
    json!({ "store": store, "purchaseToken": "private-token" })
}

fn build_credential(provider: &str) -> Value {
    json!({
        "provider": provider,
        "identityToken": RSA_KEY.sign_jwt(&json!({ "sub": "private-subject" })),
        "nonce": "private-nonce",
        "authorizationCode": "private-code",
        "timezone": TIMEZONE,
    })
}
