//! Apple's nonce, code exchange and token revocation.

use std::collections::HashMap;

use serde_json::{Value, json};
use wiremock::ResponseTemplate;

use super::{
    APPLE_ISSUER, BUNDLE_ID, IdentityFixture, NONCE, build_claims, build_claims_with,
    build_exchange_body, build_request, expect_refusal,
};
use crate::support::key_pairs::{EC_KEY, RSA_KEY};

async fn get_posted_form(fixture: &IdentityFixture, route: &str) -> HashMap<String, String> {
    let request = &fixture.list_requests(route).await[0];
    url::form_urlencoded::parse(&request.body)
        .into_owned()
        .collect()
}

async fn spawn_with_exchange_response(status: u16, body: Value) -> IdentityFixture {
    let fixture = IdentityFixture::spawn().await;
    let response = ResponseTemplate::new(status).set_body_json(body);
    fixture.override_response("/auth/token", response).await;
    fixture
}

#[tokio::test]
async fn a_token_without_the_hash_of_the_nonce_is_refused() {
    let fixture = IdentityFixture::spawn().await;
    for nonce_claim in [json!("another hash"), json!(NONCE), Value::Null] {
        let claims = build_claims_with("apple", "nonce", nonce_claim);

        expect_refusal(fixture.send_claims("apple", &claims).await);
    }
}

#[tokio::test]
async fn the_nonce_and_the_authorization_code_are_required() {
    let fixture = IdentityFixture::spawn().await;
    for field in ["nonce", "authorizationCode"] {
        let mut request = build_request("apple", &RSA_KEY.sign_jwt(&build_claims("apple")));
        request[field] = Value::Null;

        fixture
            .send_request(&request)
            .await
            .expect_error(400, "invalid_request");
    }
}

#[tokio::test]
async fn the_code_is_exchanged_with_a_signed_client_secret() {
    let fixture = IdentityFixture::spawn().await;

    fixture.sign_in("apple").await;

    let form = get_posted_form(&fixture, "/auth/token").await;
    let claims = EC_KEY.verify_jwt(&form["client_secret"], APPLE_ISSUER);
    assert_eq!(form["grant_type"], "authorization_code");
    assert_eq!(form["code"], "test-code");
    assert_eq!(form["client_id"], BUNDLE_ID);
    assert_eq!(claims["iss"], "test-team");
    assert_eq!(claims["sub"], BUNDLE_ID);
}

#[tokio::test]
async fn a_used_authorization_code_is_refused() {
    let fixture = spawn_with_exchange_response(400, json!({ "error": "invalid_grant" })).await;

    expect_refusal(fixture.send_valid_token("apple").await);
}

#[tokio::test]
async fn the_authorization_code_of_another_user_is_refused() {
    let other_claims = build_claims_with("apple", "sub", "other-subject");
    let fixture = spawn_with_exchange_response(200, build_exchange_body(&other_claims)).await;

    expect_refusal(fixture.send_valid_token("apple").await);
}

#[tokio::test]
async fn a_rejected_client_secret_is_reported_as_an_outage() {
    let fixture = spawn_with_exchange_response(400, json!({ "error": "invalid_client" })).await;

    fixture
        .send_valid_token("apple")
        .await
        .expect_error(503, "identity_provider_unavailable");
}

#[tokio::test]
async fn deleting_the_account_revokes_the_refresh_token() {
    let fixture = IdentityFixture::spawn().await;
    let user = fixture.sign_in("apple").await;

    user.delete("/account").await.expect_status(204);

    let form = get_posted_form(&fixture, "/auth/revoke").await;
    assert_eq!(form["token"], "test-refresh-token");
    assert_eq!(form["token_type_hint"], "refresh_token");
}

#[tokio::test]
async fn the_account_is_deleted_when_revocation_fails() {
    let fixture = IdentityFixture::spawn().await;
    let user = fixture.sign_in("apple").await;
    fixture
        .override_response("/auth/revoke", ResponseTemplate::new(500))
        .await;

    user.delete("/account").await.expect_status(204);

    user.get("/account").await.expect_error(401, "unauthorized");
}
