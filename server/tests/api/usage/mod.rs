//! Quotas and rate limits.

mod limits;
mod months;

use crate::support::{TestApp, TestResponse, TestUser};

/// Stores `run_count` counted runs of `action` (capture, research or plan) in the current month.
pub async fn seed_counted_runs(app: &TestApp, user: &TestUser, action: &str, run_count: i32) {
    seed_runs(app, user, action, "counted", run_count).await;
}

async fn seed_runs(app: &TestApp, user: &TestUser, action: &str, status: &str, run_count: i32) {
    sqlx::query(
        "INSERT INTO usage_runs (user_id, action, month, status)
         SELECT id, $2, date_trunc('month', now() AT TIME ZONE timezone), $3
         FROM users, generate_series(1, $4) WHERE id = $1",
    )
    .bind(user.id)
    .bind(action)
    .bind(status)
    .bind(run_count)
    .execute(&app.pool)
    .await
    .unwrap();
}

/// `counter_name` is captures, research or plans.
pub async fn get_used_count(user: &TestUser, counter_name: &str) -> i64 {
    user.get("/usage").await.expect_status(200)[counter_name]["used"]
        .as_i64()
        .unwrap()
}

#[track_caller]
pub fn assert_only_one_passes_the_quota(responses: &[TestResponse]) {
    let refused_count = responses
        .iter()
        .filter(|response| response.status == 402)
        .count();
    let accepted_count = responses
        .iter()
        .filter(|response| response.status < 300)
        .count();
    assert_eq!((accepted_count, refused_count), (1, responses.len() - 1));
}
