//! The requests that the stores receive.

use std::collections::HashMap;

use wiremock::Request;

use super::{
    BillingFixture,
    mock_stores::{BUNDLE_ID, PURCHASE_TOKEN, Store},
};
use crate::support::key_pairs::{EC_KEY, RSA_KEY};

fn get_bearer_token(request: &Request) -> &str {
    let header = request.headers["authorization"].to_str().unwrap();
    header.strip_prefix("Bearer ").unwrap()
}

#[tokio::test]
async fn the_app_store_request_carries_a_signed_token() {
    let fixture = BillingFixture::spawn_subscribed(Store::AppStore).await;

    let request = &fixture.list_store_requests().await[0];

    let claims = EC_KEY.verify_jwt(get_bearer_token(request), "appstoreconnect-v1");
    assert_eq!(claims["iss"], "test-issuer");
    assert_eq!(claims["bid"], BUNDLE_ID);
}

#[tokio::test]
async fn the_environment_selects_the_app_store_host() {
    let fixture = BillingFixture::spawn(Store::AppStore).await;
    for environment in ["production", "sandbox"] {
        let mut purchase = Store::AppStore.build_purchase(PURCHASE_TOKEN);
        purchase["environment"] = environment.into();

        fixture.user.post("/billing/verify", &purchase).await;

        let request = fixture.list_store_requests().await.pop().unwrap();
        let expected_path = format!("/{environment}/inApps/v1/subscriptions/{PURCHASE_TOKEN}");
        assert_eq!(request.url.path(), expected_path);
    }
}

#[tokio::test]
async fn the_play_access_token_is_requested_with_a_signed_assertion() {
    let fixture = BillingFixture::spawn_subscribed(Store::PlayStore).await;

    let request = &fixture.list_store_requests().await[0];

    let form: HashMap<_, _> = url::form_urlencoded::parse(&request.body).collect();
    let token_url = format!("{}/token", fixture.store_server.uri());
    let claims = RSA_KEY.verify_jwt(&form["assertion"], &token_url);
    assert_eq!(
        form["grant_type"],
        "urn:ietf:params:oauth:grant-type:jwt-bearer"
    );
    assert_eq!(claims["iss"], "billing@example.com");
    assert_eq!(
        claims["scope"],
        "https://www.googleapis.com/auth/androidpublisher"
    );
}

#[tokio::test]
async fn a_later_play_request_reuses_the_access_token() {
    let fixture = BillingFixture::spawn_subscribed(Store::PlayStore).await;
    fixture.mount_record(&fixture.record).await;

    fixture.verify_purchase().await.expect_status(200);

    let request = &fixture.list_store_requests().await[0];
    let application_path = format!("/androidpublisher/v3/applications/{BUNDLE_ID}");
    let expected_path =
        format!("{application_path}/purchases/subscriptionsv2/tokens/{PURCHASE_TOKEN}");
    assert_eq!(request.url.path(), expected_path);
    assert_eq!(get_bearer_token(request), "test-access-token");
}

#[tokio::test]
async fn a_token_that_is_not_one_path_segment_never_reaches_the_store() {
    let fixture = BillingFixture::spawn(Store::PlayStore).await;
    for purchase_token in [
        "",
        "..",
        "a/b",
        "a?b",
        "a%2Fb",
        "a\0",
        "é",
        &"a".repeat(2_001),
    ] {
        let purchase = Store::PlayStore.build_purchase(purchase_token);

        fixture
            .user
            .post("/billing/verify", &purchase)
            .await
            .expect_error(400, "invalid_request");
    }

    assert!(fixture.list_store_requests().await.is_empty());
}

#[tokio::test]
async fn verifications_are_limited_to_sixty_an_hour() {
    let fixture = BillingFixture::spawn(Store::AppStore).await;
    for _ in 0..60 {
        fixture.verify_purchase().await.expect_status(200);
    }

    fixture
        .verify_purchase()
        .await
        .expect_error(429, "rate_limited");
}

#[tokio::test]
async fn a_store_outage_does_not_use_up_the_verification_limit() {
    let fixture = BillingFixture::spawn(Store::AppStore).await;
    fixture
        .mount_response(wiremock::ResponseTemplate::new(503))
        .await;
    for _ in 0..60 {
        fixture.verify_purchase().await.expect_status(503);
    }

    fixture.mount_record(&fixture.record).await;

    fixture.verify_purchase().await.expect_status(200);
}
