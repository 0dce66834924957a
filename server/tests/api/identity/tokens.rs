//! Which identity tokens are refused, and how the providers' keys are cached.

use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use futures_util::future::join_all;
use jsonwebtoken::{Algorithm, EncodingKey, get_current_timestamp};
use serde_json::Value;
use wiremock::ResponseTemplate;

use super::{
    IdentityFixture, PROVIDERS, build_claims, build_claims_with, build_request, expect_refusal,
};
use crate::{
    support::TestApp,
    support::key_pairs::{KEY_ID, KeyPair, RSA_KEY, build_header},
};

/// Asserts that both providers refuse the token that `build_token` makes of their valid claims.
async fn assert_token_is_refused(build_token: impl Fn(Value) -> String) {
    let fixture = IdentityFixture::spawn().await;
    for provider in PROVIDERS {
        let request = build_request(provider, &build_token(build_claims(provider)));
        expect_refusal(fixture.send_request(&request).await);
    }
}

async fn assert_claim_is_refused(name: &str, value: Value) {
    assert_token_is_refused(|mut claims| {
        claims[name] = value.clone();
        RSA_KEY.sign_jwt(&claims)
    })
    .await;
}

#[tokio::test]
async fn a_token_from_another_issuer_is_refused() {
    assert_claim_is_refused("iss", "https://issuer.example".into()).await;
}

#[tokio::test]
async fn a_token_for_another_audience_is_refused() {
    assert_claim_is_refused("aud", "com.example.other".into()).await;
}

#[tokio::test]
async fn an_expired_token_is_refused() {
    assert_claim_is_refused("exp", (get_current_timestamp() - 120).into()).await;
}

#[tokio::test]
async fn a_token_without_a_required_claim_is_refused() {
    for name in ["iss", "aud", "exp", "sub"] {
        assert_token_is_refused(|mut claims| {
            claims.as_object_mut().unwrap().remove(name);
            RSA_KEY.sign_jwt(&claims)
        })
        .await;
    }
}

#[tokio::test]
async fn a_token_signed_with_another_key_is_refused() {
    let other_key = KeyPair::generate_rsa();
    assert_token_is_refused(|claims| other_key.sign_jwt(&claims)).await;
}

#[tokio::test]
async fn a_token_with_another_rsa_algorithm_is_refused() {
    let header = build_header(Algorithm::RS512, KEY_ID);
    assert_token_is_refused(|claims| RSA_KEY.sign_jwt_with_header(&header, &claims)).await;
}

#[tokio::test]
async fn a_token_with_the_public_key_as_its_hmac_secret_is_refused() {
    let header = build_header(Algorithm::HS256, KEY_ID);
    let key = EncodingKey::from_secret(&serde_json::to_vec(&RSA_KEY.build_jwk()).unwrap()).unwrap();
    assert_token_is_refused(|claims| jsonwebtoken::encode(&header, &claims, &key).unwrap()).await;
}

#[tokio::test]
async fn an_unsigned_token_is_refused() {
    let header = BASE64_URL_SAFE_NO_PAD.encode(format!(r#"{{"alg":"none","kid":"{KEY_ID}"}}"#));
    assert_token_is_refused(|claims| {
        format!(
            "{header}.{}.",
            BASE64_URL_SAFE_NO_PAD.encode(claims.to_string())
        )
    })
    .await;
}

#[tokio::test]
async fn text_that_is_no_token_is_refused() {
    assert_token_is_refused(|_| "not a token\0".to_owned()).await;
}

#[tokio::test]
async fn the_google_issuer_is_accepted_without_its_scheme() {
    let fixture = IdentityFixture::spawn().await;
    let claims = build_claims_with("google", "iss", "accounts.google.com");

    fixture
        .send_claims("google", &claims)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn parallel_sign_ins_share_one_key_request() {
    let fixture = IdentityFixture::spawn().await;

    join_all((0..4).map(|_| fixture.sign_in("google"))).await;

    assert_eq!(fixture.list_requests("/auth/keys").await.len(), 1);
}

#[tokio::test]
async fn unknown_key_ids_are_refused_without_a_key_request_each() {
    let fixture = IdentityFixture::spawn().await;
    for key_id in ["first", "second", "third"] {
        let header = build_header(Algorithm::RS256, key_id);
        let token = RSA_KEY.sign_jwt_with_header(&header, &build_claims("google"));

        expect_refusal(fixture.send_request(&build_request("google", &token)).await);
    }

    assert_eq!(fixture.list_requests("/auth/keys").await.len(), 1);
}

#[tokio::test]
async fn unavailable_keys_are_reported_as_an_outage() {
    let fixture = IdentityFixture::spawn().await;
    fixture
        .override_response("/auth/keys", ResponseTemplate::new(500))
        .await;

    for provider in ["apple", "google", "google"] {
        fixture
            .send_valid_token(provider)
            .await
            .expect_error(503, "identity_provider_unavailable");
    }
}

#[tokio::test]
async fn a_provider_that_is_not_configured_is_off() {
    let app = TestApp::spawn().await;
    for provider in PROVIDERS {
        let request = build_request(provider, &RSA_KEY.sign_jwt(&build_claims(provider)));

        app.client
            .post("/auth/platform", &request)
            .await
            .expect_error(503, "service_not_configured");
    }
}
