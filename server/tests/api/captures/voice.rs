//! Voice memos: upload, transcription and the deletion of audio.

use serde_json::json;
use wiremock::ResponseTemplate;

use super::support::*;
use crate::{
    ai::{MockAiService, build_extraction},
    support::TestApp,
};

async fn spawn_with_transcription(response: ResponseTemplate) -> (MockAiService, TestApp) {
    let (service, app) = MockAiService::spawn_with_app().await;
    service.mock_transcription(response).await;
    (service, app)
}

async fn assert_memo_fails(response: ResponseTemplate, expected_error: &str) {
    let (_service, app) = spawn_with_transcription(response).await;
    let user = app.sign_up_with_consent().await;

    let capture = capture_memo(&user).await;

    assert_failed_uncounted(&user, &capture, expected_error).await;
    assert_eq!(count_stored_audio(&app).await, 0);
}

fn contains_bytes(body: &[u8], expected_bytes: &[u8]) -> bool {
    body.windows(expected_bytes.len())
        .any(|window| window == expected_bytes)
}

#[tokio::test]
async fn m4a_bytes_reach_the_transcription_endpoint_and_are_then_deleted() {
    let (service, app) = spawn_with_transcription(build_transcript("Buy milk.")).await;
    service.mock_chat(build_hung_response()).await;
    let user = app.sign_up_with_consent().await;

    post_memo(&user, build_memo("memo", M4A_BYTES, "1"))
        .await
        .expect_status(202);
    service.wait_for_requests(2).await;

    let body = &service.list_requests().await[0].body;
    assert!(contains_bytes(body, M4A_BYTES));
    assert!(contains_bytes(body, b"filename=\"capture.m4a\""));
    assert_eq!(count_stored_audio(&app).await, 0);
}

#[tokio::test]
async fn a_memo_gives_its_transcript_and_tasks() {
    let (service, app) = spawn_with_transcription(build_transcript(" Buy milk.")).await;
    service.mock_chat(build_extraction(&[json!({})])).await;

    let capture = capture_memo(&app.sign_up_with_consent().await).await;

    assert_eq!(capture["text"], "Buy milk.");
    assert_eq!(
        pick_task_fields(&capture, &["title"]),
        json!([["Buy milk"]])
    );
}

#[tokio::test]
async fn the_transcript_survives_a_failed_extraction() {
    let (service, app) = spawn_with_transcription(build_transcript("Buy milk.")).await;
    service.mock_chat(ResponseTemplate::new(401)).await;

    let capture = capture_memo(&app.sign_up_with_consent().await).await;

    assert_eq!(capture["status"], "failed");
    assert_eq!(capture["text"], "Buy milk.");
}

#[tokio::test]
async fn room_noise_transcribed_as_thank_you_gives_no_task() {
    assert_memo_fails(build_transcript("Thank you."), "no_speech").await;
}

#[tokio::test]
async fn audio_that_the_service_cannot_decode_fails() {
    assert_memo_fails(ResponseTemplate::new(415), "audio_unreadable").await;
}

#[tokio::test]
async fn a_model_that_the_service_lacks_is_reported_as_not_configured() {
    assert_memo_fails(ResponseTemplate::new(404), "service_not_configured").await;
}

#[tokio::test]
async fn a_transcription_service_error_fails() {
    assert_memo_fails(ResponseTemplate::new(500), "ai_unavailable").await;
}

#[tokio::test]
async fn a_transcript_longer_than_a_note_fails() {
    assert_memo_fails(
        build_transcript(&"milk ".repeat(2_001)),
        "ai_invalid_output",
    )
    .await;
}

#[tokio::test]
async fn a_memo_fails_when_no_transcription_model_is_set() {
    let app = TestApp::spawn().await;
    let user = app.sign_up_with_consent().await;

    let capture = capture_memo(&user).await;

    assert_failed_uncounted(&user, &capture, "service_not_configured").await;
}

#[tokio::test]
async fn audio_of_exactly_10_megabytes_is_accepted() {
    let app = TestApp::spawn().await;
    let user = app.sign_up_with_consent().await;

    let response = post_memo(&user, build_memo("memo", &vec![1; 10 * 1024 * 1024], "120")).await;

    response.expect_status(202);
}

#[tokio::test]
async fn audio_over_10_megabytes_is_refused() {
    let app = TestApp::spawn().await;
    let user = app.sign_up_with_consent().await;

    let response = post_memo(
        &user,
        build_memo("memo", &vec![1; 10 * 1024 * 1024 + 1], "1"),
    )
    .await;

    assert!(
        response
            .expect_error(413, "payload_too_large")
            .contains("audio")
    );
}

#[tokio::test]
async fn an_invalid_or_missing_form_field_is_named_in_the_error() {
    let app = TestApp::spawn().await;
    let user = app.sign_up_with_consent().await;

    for (name, form) in [
        ("id", build_memo("not an id", M4A_BYTES, "1")),
        ("audio", build_memo("memo", &[], "1")),
        ("durationSec", build_memo("memo", M4A_BYTES, "121")),
        ("durationSec", build_memo("memo", M4A_BYTES, "NaN")),
        ("durationSec", build_memo("memo", M4A_BYTES, "long")),
        ("audio", reqwest::multipart::Form::new().text("id", "memo")),
    ] {
        let message = post_memo(&user, form)
            .await
            .expect_error(400, "invalid_request");

        assert!(message.contains(name), "{message}");
    }
}
