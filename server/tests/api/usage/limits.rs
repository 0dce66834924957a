//! The monthly, daily and per-minute limits.

use futures_util::future::join_all;
use serde_json::json;

use super::{assert_only_one_passes_the_quota, seed_counted_runs, seed_runs};
use crate::{
    captures::{build_note, capture_note},
    support::{TestApp, TestResponse, TestUser},
};

async fn post_parallel_notes(user: &TestUser, note_count: usize) -> Vec<TestResponse> {
    let notes: Vec<_> = (0..note_count)
        .map(|index| build_note(&format!("note{index}"), "buy milk"))
        .collect();
    join_all(notes.iter().map(|note| user.post("/captures", note))).await
}

async fn sign_up_as_pro(app: &TestApp) -> TestUser {
    let user = app.sign_up_with_consent().await;
    sqlx::query("UPDATE users SET tier = 'pro'")
        .execute(&app.pool)
        .await
        .unwrap();
    user
}

#[tokio::test]
async fn usage_lists_each_counter_with_its_limit() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    seed_counted_runs(&app, &user, "plan", 2).await;

    let usage = user.get("/usage").await.expect_status(200);

    assert_eq!(usage["tier"], "free");
    assert_eq!(usage["captures"], json!({ "used": 0, "limit": 20 }));
    assert_eq!(usage["research"], json!({ "used": 0, "limit": 3 }));
    assert_eq!(usage["plans"], json!({ "used": 2, "limit": 5 }));
}

#[tokio::test]
async fn at_19_captures_one_of_ten_parallel_requests_passes() {
    let app = TestApp::spawn().await;
    let user = app.sign_up_with_consent().await;
    seed_counted_runs(&app, &user, "capture", 19).await;

    assert_only_one_passes_the_quota(&post_parallel_notes(&user, 10).await);
}

#[tokio::test]
async fn a_refused_capture_is_not_created() {
    let app = TestApp::spawn().await;
    let user = app.sign_up_with_consent().await;
    seed_counted_runs(&app, &user, "capture", 20).await;

    user.post("/captures", &build_note("note", "buy milk"))
        .await
        .expect_error(402, "quota_reached");

    user.get("/captures/note").await.expect_status(404);
}

#[tokio::test]
async fn repeating_the_last_capture_of_the_quota_is_not_refused() {
    let app = TestApp::spawn().await;
    let user = app.sign_up_with_consent().await;
    seed_counted_runs(&app, &user, "capture", 19).await;
    capture_note(&user, "buy milk").await;

    user.post("/captures", &build_note("note", "buy milk"))
        .await
        .expect_status(202);
}

#[tokio::test]
async fn the_paid_tier_has_no_monthly_limit() {
    let app = TestApp::spawn().await;
    let user = sign_up_as_pro(&app).await;
    seed_counted_runs(&app, &user, "capture", 20).await;

    capture_note(&user, "buy milk").await;

    let usage = user.get("/usage").await.expect_status(200);
    assert_eq!(usage["captures"], json!({ "used": 21, "limit": null }));
}

#[tokio::test]
async fn the_paid_tier_is_limited_to_120_runs_a_minute() {
    let app = TestApp::spawn().await;
    let user = sign_up_as_pro(&app).await;

    let responses = post_parallel_notes(&user, 121).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 429)
            .count(),
        1
    );
}

#[tokio::test]
async fn a_free_user_is_limited_to_50_uncounted_runs_a_day() {
    let app = TestApp::spawn().await;
    let user = app.sign_up_with_consent().await;
    seed_runs(&app, &user, "research", "released", 50).await;

    let response = user
        .post("/captures", &build_note("note", "buy milk"))
        .await;

    assert!(response.headers.contains_key("retry-after"));
    response.expect_error(429, "rate_limited");
}

#[tokio::test]
async fn released_runs_occupy_no_slot() {
    let app = TestApp::spawn().await;
    let user = app.sign_up_with_consent().await;
    seed_runs(&app, &user, "capture", "released", 49).await;

    assert_eq!(capture_note(&user, "buy milk").await["status"], "done");
}
