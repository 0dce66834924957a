//! Nothing reaches the AI service without consent.

use std::time::Duration;

use serde_json::json;
use wiremock::ResponseTemplate;

use super::support::*;
use crate::{
    ai::{MockAiService, build_extraction},
    support::TestUser,
};

/// Leaves time to revoke consent while a request is in progress.
const RESPONSE_DELAY: Duration = Duration::from_secs(2);

async fn revoke_consent_during_first_request(service: &MockAiService, user: &TestUser) {
    service.wait_for_requests(1).await;
    user.patch("/account", &json!({ "aiConsent": false }))
        .await
        .expect_status(200);
}

#[tokio::test]
async fn a_capture_without_consent_is_refused() {
    let (service, app) = MockAiService::spawn_with_app().await;
    let user = app.sign_up().await;

    post_note(&user, "note", "buy milk")
        .await
        .expect_error(403, "consent_required");
    post_memo(&user, build_memo("memo", M4A_BYTES, "1"))
        .await
        .expect_error(403, "consent_required");

    assert_eq!(service.count_requests().await, 0);
}

#[tokio::test]
async fn revoking_during_transcription_prevents_the_extraction_call() {
    let (service, app) = MockAiService::spawn_with_app().await;
    service
        .mock_transcription(build_transcript("Buy milk.").set_delay(RESPONSE_DELAY))
        .await;
    let user = app.sign_up_with_consent().await;

    let (capture, ()) = tokio::join!(
        capture_memo(&user),
        revoke_consent_during_first_request(&service, &user)
    );

    assert_failed_uncounted(&user, &capture, "consent_required").await;
    assert_eq!(service.count_requests().await, 1);
}

#[tokio::test]
async fn revoking_prevents_a_retry() {
    let (service, app) = MockAiService::spawn_with_app().await;
    service
        .mock_chat(ResponseTemplate::new(503).set_delay(RESPONSE_DELAY))
        .await;
    let user = app.sign_up_with_consent().await;

    tokio::join!(
        capture_note(&user, "buy milk"),
        revoke_consent_during_first_request(&service, &user)
    );

    assert_eq!(service.count_requests().await, 1);
}

#[tokio::test]
async fn revoking_during_extraction_discards_its_tasks() {
    let (service, app) = MockAiService::spawn_with_app().await;
    service
        .mock_chat(build_extraction(&[json!({})]).set_delay(RESPONSE_DELAY))
        .await;
    let user = app.sign_up_with_consent().await;

    let (capture, ()) = tokio::join!(
        capture_note(&user, "buy milk"),
        revoke_consent_during_first_request(&service, &user)
    );

    assert_failed_uncounted(&user, &capture, "consent_required").await;
}
