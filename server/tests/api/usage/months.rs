//! The quota month. These tests call `reserve_run` directly to choose the time.

use serde_json::json;
use voice_do_server::{
    accounts::lock_user,
    types::RecordId,
    usage::{self, Action},
};

use crate::support::{TestApp, TestUser};

/// 23:59 on January 31 in New York, and already February in Tokyo.
const LAST_MINUTE_OF_JANUARY: &str = "2091-02-01T04:59:00Z";

/// Reserves research runs at `now` until the quota refuses one, and returns the reservations.
async fn reserve_all_runs(app: &TestApp, user: &TestUser, now: &str) -> Vec<usage::Reservation> {
    let mut transaction = app.pool.begin().await.unwrap();
    let user = lock_user(&mut transaction, user.id).await.unwrap();
    let mut reservations = Vec::new();
    let error = loop {
        match usage::reserve_run(
            &mut transaction,
            &user,
            Action::Research,
            &RecordId::generate(),
            now.parse().unwrap(),
        )
        .await
        {
            Ok(reservation) => reservations.push(reservation),
            Err(error) => break error,
        }
    };
    assert_eq!(error.body.code, "quota_reached");
    transaction.commit().await.unwrap();
    reservations
}

/// Uses up the research quota at `now`, and returns the number of runs that it allowed.
async fn exhaust_quota(app: &TestApp, user: &TestUser, now: &str) -> usize {
    let reservations = reserve_all_runs(app, user, now).await;
    let mut connection = app.pool.acquire().await.unwrap();
    for &reservation in &reservations {
        usage::count_run(&mut connection, reservation)
            .await
            .unwrap();
    }
    reservations.len()
}

async fn set_timezone(user: &TestUser, timezone: &str) {
    user.patch("/account", &json!({ "timezone": timezone }))
        .await
        .expect_status(200);
}

#[tokio::test]
async fn counters_reset_at_the_local_month_change() {
    let app = TestApp::spawn().await;
    let user = app.sign_up_with_consent().await;
    exhaust_quota(&app, &user, "2091-01-15T12:00:00Z").await;

    assert_eq!(exhaust_quota(&app, &user, LAST_MINUTE_OF_JANUARY).await, 0);
    assert_eq!(exhaust_quota(&app, &user, "2091-02-01T05:00:00Z").await, 3);
}

#[tokio::test]
async fn switching_the_time_zone_back_and_forth_gains_no_runs() {
    let app = TestApp::spawn().await;
    let user = app.sign_up_with_consent().await;

    let mut run_count = 0;
    for timezone in ["America/New_York", "Asia/Tokyo"].repeat(3) {
        set_timezone(&user, timezone).await;
        run_count += exhaust_quota(&app, &user, LAST_MINUTE_OF_JANUARY).await;
    }
    run_count += exhaust_quota(&app, &user, "2091-02-15T12:00:00Z").await;

    assert_eq!(
        run_count, 6,
        "three runs for January and three for February"
    );
}

#[tokio::test]
async fn an_earlier_time_zone_does_not_reopen_the_previous_month() {
    let app = TestApp::spawn().await;
    let user = app.sign_up_with_consent().await;
    set_timezone(&user, "Asia/Tokyo").await;
    exhaust_quota(&app, &user, LAST_MINUTE_OF_JANUARY).await;

    set_timezone(&user, "America/New_York").await;

    assert_eq!(exhaust_quota(&app, &user, LAST_MINUTE_OF_JANUARY).await, 0);
}

#[tokio::test]
async fn usage_reports_the_end_of_the_quota_month() {
    let app = TestApp::spawn().await;
    let user = app.sign_up_with_consent().await;
    exhaust_quota(&app, &user, LAST_MINUTE_OF_JANUARY).await;

    let usage = user.get("/usage").await.expect_status(200);

    assert_eq!(usage["resetsAt"], "2091-02-01T05:00:00.000Z");
}

#[tokio::test]
async fn an_abandoned_reservation_frees_its_slot_when_it_expires() {
    let app = TestApp::spawn().await;
    let user = app.sign_up_with_consent().await;
    reserve_all_runs(&app, &user, "2091-01-15T12:00:00Z").await;

    assert_eq!(exhaust_quota(&app, &user, "2091-01-15T12:04:00Z").await, 0);
    assert_eq!(exhaust_quota(&app, &user, "2091-01-15T12:06:00Z").await, 3);
}
