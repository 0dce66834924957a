//! Which account a platform sign-in opens.

use futures_util::future::join_all;

use super::{EMAIL, IdentityFixture, PROVIDERS, build_claims, build_claims_with, build_request};
use crate::{
    support::key_pairs::RSA_KEY,
    support::{PASSWORD, build_credentials},
};

#[tokio::test]
async fn the_first_sign_in_creates_a_platform_account() {
    let fixture = IdentityFixture::spawn().await;
    for provider in PROVIDERS {
        let user = fixture.sign_in(provider).await;

        let account = user.get("/account").await.expect_status(200);

        assert_eq!(account["authProvider"], "platform");
        assert_eq!(account["email"], EMAIL);
    }
}

#[tokio::test]
async fn the_same_subject_opens_the_same_account_after_an_address_change() {
    let fixture = IdentityFixture::spawn().await;
    let user = fixture.sign_in("google").await;
    let claims = build_claims_with("google", "email", "changed@example.com");

    let body = fixture
        .send_claims("google", &claims)
        .await
        .expect_status(200);

    assert_eq!(body["user"]["id"], user.id.to_string());
}

#[tokio::test]
async fn parallel_first_sign_ins_create_one_account() {
    let fixture = IdentityFixture::spawn().await;

    let users = join_all((0..4).map(|_| fixture.sign_in("google"))).await;

    assert!(users.iter().all(|user| user.id == users[0].id));
}

#[tokio::test]
async fn the_same_subject_at_two_providers_is_two_accounts() {
    let fixture = IdentityFixture::spawn().await;

    assert_ne!(
        fixture.sign_in("apple").await.id,
        fixture.sign_in("google").await.id
    );
}

#[tokio::test]
async fn an_email_account_with_the_same_address_is_not_merged() {
    let fixture = IdentityFixture::spawn().await;
    let credentials = build_credentials(EMAIL, PASSWORD);
    let body = fixture
        .app
        .client
        .post("/auth/signup", &credentials)
        .await
        .expect_status(200);

    let platform_user = fixture.sign_in("google").await;

    assert_ne!(body["user"]["id"], platform_user.id.to_string());
}

#[tokio::test]
async fn an_unverified_address_is_not_stored() {
    let fixture = IdentityFixture::spawn().await;
    let claims = build_claims_with("apple", "email_verified", "false");

    let body = fixture
        .send_claims("apple", &claims)
        .await
        .expect_status(200);

    assert!(body["user"]["email"].is_null());
}

#[tokio::test]
async fn a_later_sign_in_stores_the_device_timezone() {
    let fixture = IdentityFixture::spawn().await;
    fixture.sign_in("google").await;
    let mut request = build_request("google", &RSA_KEY.sign_jwt(&build_claims("google")));
    request["timezone"] = "Europe/Lisbon".into();

    let body = fixture.send_request(&request).await.expect_status(200);

    assert_eq!(body["user"]["timezone"], "Europe/Lisbon");
}

#[tokio::test]
async fn a_sign_in_after_deletion_creates_a_new_account() {
    let fixture = IdentityFixture::spawn().await;
    let user = fixture.sign_in("google").await;
    user.delete("/account").await.expect_status(204);

    assert_ne!(fixture.sign_in("google").await.id, user.id);
}
