//! Every failure of the model or its service ends in `failed`, with no task and no count.

use std::time::Duration;

use serde_json::{Value, json};
use wiremock::ResponseTemplate;

use super::{MockAiService, build_completion, build_extraction};
use crate::captures::{assert_failed_uncounted, capture_note};

/// Returns the number of requests that the service received.
async fn assert_capture_fails(response: ResponseTemplate, expected_error: &str) -> usize {
    let (service, app) = MockAiService::spawn_with_app().await;
    service.mock_chat(response).await;
    let user = app.sign_up_with_consent().await;

    let capture = capture_note(&user, "buy milk tomorrow").await;

    assert_failed_uncounted(&user, &capture, expected_error).await;
    service.count_requests().await
}

fn build_choice(finish_reason: &str, message: Value) -> ResponseTemplate {
    let choice = json!({ "finish_reason": finish_reason, "message": message });
    ResponseTemplate::new(200).set_body_json(json!({ "choices": [choice] }))
}

async fn assert_task_is_invalid(invalid_task: Value) {
    assert_capture_fails(
        build_extraction(&[json!({}), invalid_task]),
        "ai_invalid_output",
    )
    .await;
}

#[tokio::test]
async fn content_that_is_not_json_fails() {
    let response = build_choice("stop", json!({ "content": "Sure! Here are your tasks" }));

    assert_capture_fails(response, "ai_invalid_output").await;
}

#[tokio::test]
async fn content_that_does_not_match_the_schema_fails() {
    assert_capture_fails(
        build_completion(&json!({ "items": [] })),
        "ai_invalid_output",
    )
    .await;
}

#[tokio::test]
async fn an_impossible_date_fails() {
    assert_task_is_invalid(json!({ "dueDate": "2027-02-30" })).await;
}

#[tokio::test]
async fn an_impossible_time_fails() {
    assert_task_is_invalid(json!({ "dueTime": "25:00" })).await;
}

#[tokio::test]
async fn an_unknown_priority_fails() {
    assert_task_is_invalid(json!({ "priority": "critical" })).await;
}

#[tokio::test]
async fn a_blank_title_fails() {
    assert_task_is_invalid(json!({ "title": " " })).await;
}

#[tokio::test]
async fn a_misspelled_field_fails() {
    assert_task_is_invalid(json!({ "due_date": "2027-01-11" })).await;
}

#[tokio::test]
async fn a_refusal_fails() {
    let response = build_choice(
        "stop",
        json!({ "content": null, "refusal": "I cannot help" }),
    );

    assert_capture_fails(response, "ai_refused").await;
}

#[tokio::test]
async fn filtered_content_fails() {
    let response = build_choice("content_filter", json!({ "content": "" }));

    assert_capture_fails(response, "ai_refused").await;
}

#[tokio::test]
async fn truncated_content_fails_even_if_it_parses() {
    let content = r#"{"tasks":[{"title":"Buy milk","priority":"none","reminder":"none"}]}"#;

    assert_capture_fails(
        build_choice("length", json!({ "content": content })),
        "ai_invalid_output",
    )
    .await;
}

#[tokio::test]
async fn an_empty_task_list_fails() {
    assert_capture_fails(build_extraction(&[]), "no_tasks").await;
}

#[tokio::test]
async fn more_than_100_tasks_fail() {
    assert_capture_fails(build_extraction(&vec![json!({}); 101]), "too_many_tasks").await;
}

#[tokio::test]
async fn an_oversized_response_fails() {
    let response = build_completion(&json!({ "tasks": [], "padding": "x".repeat(2_000_000) }));

    assert_capture_fails(response, "ai_unavailable").await;
}

#[tokio::test]
async fn a_body_that_is_not_a_completion_fails() {
    let response = ResponseTemplate::new(200).set_body_string("<html>Sign in</html>");

    assert_capture_fails(response, "ai_unavailable").await;
}

#[tokio::test]
async fn a_persistent_server_error_fails_after_three_attempts() {
    let request_count = assert_capture_fails(ResponseTemplate::new(503), "ai_unavailable").await;

    assert_eq!(request_count, 3);
}

#[tokio::test]
async fn a_rejected_api_key_is_not_retried() {
    let request_count = assert_capture_fails(ResponseTemplate::new(401), "ai_unavailable").await;

    assert_eq!(request_count, 1);
}

#[tokio::test]
async fn a_long_retry_after_is_not_retried_early() {
    let response = ResponseTemplate::new(429).insert_header("Retry-After", "3600");

    assert_eq!(assert_capture_fails(response, "ai_unavailable").await, 1);
}

#[tokio::test]
async fn a_hung_connection_fails_at_the_timeout() {
    let (service, app) = MockAiService::spawn_with_variables(&[("AI_TIMEOUT_SECONDS", "1")]).await;
    service
        .mock_chat(build_extraction(&[json!({})]).set_delay(Duration::from_hours(1)))
        .await;
    let user = app.sign_up_with_consent().await;

    let capture = capture_note(&user, "buy milk").await;

    assert_failed_uncounted(&user, &capture, "ai_unavailable").await;
}
