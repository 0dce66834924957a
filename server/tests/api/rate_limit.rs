//! The rate limiter's windows.

use std::time::Duration;

use voice_do_server::{jobs::purge_expired_data, rate_limit::RateLimit};

use crate::support::TestApp;

const LIMIT: RateLimit = RateLimit {
    name: "attempts",
    max_count: 1,
    window: Duration::from_hours(1),
};

async fn expire_windows(app: &TestApp) {
    sqlx::query("UPDATE rate_limits SET expires_at = now()")
        .execute(&app.pool)
        .await
        .unwrap();
}

#[tokio::test]
async fn new_window_allows_the_full_count_again() {
    let app = TestApp::spawn().await;
    LIMIT.consume(&app.pool, "subject").await.unwrap();

    expire_windows(&app).await;

    assert!(LIMIT.consume(&app.pool, "subject").await.is_ok());
    assert!(LIMIT.consume(&app.pool, "subject").await.is_err());
}

#[tokio::test]
async fn refund_frees_a_slot_after_refused_attempts() {
    let app = TestApp::spawn().await;
    LIMIT.consume(&app.pool, "subject").await.unwrap();
    LIMIT.consume(&app.pool, "subject").await.unwrap_err();

    LIMIT.refund(&app.pool, "subject").await.unwrap();

    assert!(LIMIT.consume(&app.pool, "subject").await.is_ok());
}

#[tokio::test]
async fn purge_removes_only_expired_counters() {
    let app = TestApp::spawn().await;
    LIMIT.consume(&app.pool, "expired").await.unwrap();
    expire_windows(&app).await;
    LIMIT.consume(&app.pool, "active").await.unwrap();

    purge_expired_data(&app.state).await.unwrap();

    let is_active: Vec<bool> = sqlx::query_scalar("SELECT expires_at > now() FROM rate_limits")
        .fetch_all(&app.pool)
        .await
        .unwrap();
    assert_eq!(is_active, [true]);
}
