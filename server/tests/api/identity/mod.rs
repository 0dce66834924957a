//! Sign-in with Apple and Google, against a mock of both providers.

mod accounts;
mod apple;
mod tokens;

use jsonwebtoken::get_current_timestamp;
use serde_json::{Value, json};
use sha2::{Digest, Sha256};
use wiremock::{Mock, MockServer, Request, ResponseTemplate, matchers::path};

use crate::{
    support::key_pairs::RSA_KEY,
    support::{
        GOOGLE_CLIENT_ID, TIMEZONE, TestApp, TestResponse, TestUser, list_service_variables,
    },
};

const PROVIDERS: [&str; 2] = ["apple", "google"];
const APPLE_ISSUER: &str = "https://appleid.apple.com";
const BUNDLE_ID: &str = "app.voicedo.planner";
const NONCE: &str = "test-nonce";
const EMAIL: &str = "user@example.com";

struct IdentityFixture {
    app: TestApp,
    provider_server: MockServer,
}

impl IdentityFixture {
    async fn spawn() -> Self {
        let provider_server = MockServer::start().await;
        let url = provider_server.uri();
        for (route, body) in [
            ("/auth/keys", json!({ "keys": [RSA_KEY.build_jwk()] })),
            ("/auth/token", build_exchange_body(&build_claims("apple"))),
            ("/auth/revoke", json!({})),
        ] {
            let response = ResponseTemplate::new(200).set_body_json(body);
            Mock::given(path(route))
                .respond_with(response)
                .mount(&provider_server)
                .await;
        }
        let app = TestApp::spawn_with_owned(list_service_variables(&url)).await;
        Self {
            app,
            provider_server,
        }
    }

    async fn override_response(&self, route: &str, response: ResponseTemplate) {
        let mock = Mock::given(path(route))
            .respond_with(response)
            .with_priority(1);
        mock.mount(&self.provider_server).await;
    }

    async fn list_requests(&self, route: &str) -> Vec<Request> {
        let mut requests = self.provider_server.received_requests().await.unwrap();
        requests.retain(|request| request.url.path() == route);
        requests
    }

    async fn send_request(&self, request: &Value) -> TestResponse {
        self.app.client.post("/auth/platform", request).await
    }

    async fn send_claims(&self, provider: &str, claims: &Value) -> TestResponse {
        self.send_request(&build_request(provider, &RSA_KEY.sign_jwt(claims)))
            .await
    }

    async fn send_valid_token(&self, provider: &str) -> TestResponse {
        self.send_claims(provider, &build_claims(provider)).await
    }

    async fn sign_in(&self, provider: &str) -> TestUser {
        let body = self.send_valid_token(provider).await.expect_status(200);
        TestUser::from_sign_in(&self.app.client, &body)
    }
}

/// Returns the claims of a valid token. Both providers use the same subject and address.
fn build_claims(provider: &str) -> Value {
    let mut claims = match provider {
        "apple" => json!({
            "iss": APPLE_ISSUER,
            "aud": BUNDLE_ID,
            "nonce": hex::encode(Sha256::digest(NONCE)),
            "email_verified": "true",
        }),
        _ => json!({
            "iss": "https://accounts.google.com",
            "aud": GOOGLE_CLIENT_ID,
            "email_verified": true,
        }),
    };
    claims["sub"] = "test-subject".into();
    claims["email"] = EMAIL.into();
    claims["exp"] = (get_current_timestamp() + 600).into();
    claims
}

fn build_claims_with(provider: &str, name: &str, value: impl Into<Value>) -> Value {
    let mut claims = build_claims(provider);
    claims[name] = value.into();
    claims
}

fn build_request(provider: &str, identity_token: &str) -> Value {
    let is_apple = provider == "apple";
    json!({
        "provider": provider,
        "identityToken": identity_token,
        "nonce": is_apple.then_some(NONCE),
        "authorizationCode": is_apple.then_some("test-code"),
        "timezone": TIMEZONE,
    })
}

fn build_exchange_body(claims: &Value) -> Value {
    json!({ "id_token": RSA_KEY.sign_jwt(claims), "refresh_token": "test-refresh-token" })
}

#[track_caller]
fn expect_refusal(response: TestResponse) {
    response.expect_error(401, "invalid_identity_token");
}
