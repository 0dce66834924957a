//! Requests and assertions that capture tests share.

use std::time::Duration;

use reqwest::{
    Method,
    multipart::{Form, Part},
};
use serde_json::{Value, json};
use sqlx::PgPool;
use wiremock::ResponseTemplate;

use crate::{
    ai::build_extraction,
    support::{TIMEZONE, TestApp, TestResponse, TestUser, wait_until},
    usage::get_used_count,
};

/// Sunday 10:00 in `TIMEZONE`.
const CAPTURED_AT: &str = "2027-01-10T10:00:00-05:00";
/// One second of a 440 Hz tone, as AAC in an MP4 container.
pub const M4A_BYTES: &[u8] = include_bytes!("../../fixtures/tone.m4a");

pub fn build_note(id: &str, text: &str) -> Value {
    json!({ "id": id, "text": text, "capturedAt": CAPTURED_AT, "timezone": TIMEZONE })
}

pub fn build_memo(id: &str, audio: &[u8], duration_sec: &str) -> Form {
    Form::new()
        .text("id", id.to_owned())
        .text("capturedAt", CAPTURED_AT)
        .text("timezone", TIMEZONE)
        .text("durationSec", duration_sec.to_owned())
        .part("audio", Part::bytes(audio.to_vec()).file_name("memo.m4a"))
}

pub fn build_transcript(text: &str) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_json(json!({ "text": text }))
}

/// A response that does not arrive during the test.
pub fn build_hung_response() -> ResponseTemplate {
    build_extraction(&[json!({})]).set_delay(Duration::from_hours(1))
}

pub async fn post_note(user: &TestUser, id: &str, text: &str) -> TestResponse {
    user.post("/captures", &build_note(id, text)).await
}

pub async fn post_memo(user: &TestUser, form: Form) -> TestResponse {
    TestResponse::receive(
        user.build_request(Method::POST, "/captures")
            .multipart(form),
    )
    .await
}

pub async fn get_capture(user: &TestUser, id: &str) -> Value {
    user.get(&format!("/captures/{id}"))
        .await
        .expect_status(200)
}

/// Returns the capture once it is `done` or `failed`.
pub async fn wait_for_capture(user: &TestUser, id: &str) -> Value {
    wait_until(async || {
        let capture = get_capture(user, id).await;
        (capture["status"] == "done" || capture["status"] == "failed").then_some(capture)
    })
    .await
}

pub async fn capture_note(user: &TestUser, text: &str) -> Value {
    post_note(user, "note", text).await.expect_status(202);
    wait_for_capture(user, "note").await
}

pub async fn capture_memo(user: &TestUser) -> Value {
    post_memo(user, build_memo("memo", M4A_BYTES, "1"))
        .await
        .expect_status(202);
    wait_for_capture(user, "memo").await
}

/// Returns one array of the named fields for each of the capture's tasks.
pub fn pick_task_fields(capture: &Value, field_names: &[&str]) -> Value {
    let tasks = capture["tasks"].as_array().unwrap().iter();
    tasks
        .map(|task| {
            field_names
                .iter()
                .map(|name| task[name].clone())
                .collect::<Value>()
        })
        .collect()
}

pub async fn count_tasks(user: &TestUser) -> usize {
    user.get("/tasks").await.expect_status(200)["records"]
        .as_array()
        .unwrap()
        .len()
}

pub async fn count_stored_audio(app: &TestApp) -> i64 {
    sqlx::query_scalar("SELECT count(audio) FROM captures")
        .fetch_one(&app.pool)
        .await
        .unwrap()
}

pub async fn assert_failed_uncounted(user: &TestUser, capture: &Value, expected_error: &str) {
    assert_eq!(capture["status"], "failed");
    assert_eq!(capture["error"], expected_error);
    assert_eq!(count_tasks(user).await, 0);
    assert_eq!(get_used_count(user, "captures").await, 0);
}

/// Skips locked rows, since waiting for one without its user's lock could deadlock.
pub async fn expire_leases(pool: &PgPool) {
    sqlx::query(
        "UPDATE captures SET lease_expires_at = now() WHERE (user_id, id) IN (
             SELECT user_id, id FROM captures WHERE status = 'processing' FOR UPDATE SKIP LOCKED)",
    )
    .execute(pool)
    .await
    .unwrap();
}
