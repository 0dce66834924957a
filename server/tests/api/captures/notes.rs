//! Typed notes with the built-in extractor: creation, repetition, deletion and the purge.

use futures_util::future::join_all;
use serde_json::json;
use voice_do_server::captures::purge_captures;

use super::support::*;
use crate::{support::TestApp, usage::get_used_count};

#[tokio::test]
async fn a_note_becomes_tasks_in_spoken_order() {
    let app = TestApp::spawn().await;
    let user = app.sign_up_with_consent().await;

    let capture = capture_note(&user, "buy milk tomorrow and call the plumber at 7pm").await;

    assert_eq!(
        pick_task_fields(&capture, &["title", "dueDate", "dueTime", "captureId"]),
        json!([
            ["Buy milk", "2027-01-11", null, "note"],
            ["Call the plumber", "2027-01-10", "19:00", "note"],
        ])
    );
}

#[tokio::test]
async fn an_alarm_request_gives_a_task_with_an_alarm() {
    let app = TestApp::spawn().await;
    let user = app.sign_up_with_consent().await;

    let capture = capture_note(&user, "set an alarm at 3pm to stretch").await;

    assert_eq!(
        pick_task_fields(&capture, &["title", "dueTime", "reminder"]),
        json!([["Stretch", "15:00", "alarm"]])
    );
}

#[tokio::test]
async fn tasks_that_exceed_the_account_limit_fail_the_capture() {
    let app = TestApp::spawn().await;
    let user = app.sign_up_with_consent().await;
    sqlx::raw_sql(
        "UPDATE users SET sync_version = 99999;
         INSERT INTO tasks
             (user_id, id, version, title, priority, reminder, status, created_at, updated_at, deleted)
         SELECT id, version, version, 'Task', 'none', 'none', 'open', now(), now(), false
         FROM users, generate_series(1, 99999) AS version",
    )
    .execute(&app.pool)
    .await
    .unwrap();

    let capture = capture_note(&user, "buy milk and call the plumber").await;

    assert_eq!(capture["error"], "task_limit_reached");
}

#[tokio::test]
async fn the_tasks_of_a_capture_have_ascending_creation_times() {
    let app = TestApp::spawn().await;
    let user = app.sign_up_with_consent().await;

    let tasks = &capture_note(&user, "buy milk and call the plumber").await["tasks"];

    assert!(tasks[0]["createdAt"].as_str() < tasks[1]["createdAt"].as_str());
}

#[tokio::test]
async fn relative_dates_resolve_in_the_time_zone_of_the_capture() {
    let app = TestApp::spawn().await;
    let user = app.sign_up_with_consent().await;
    let mut note = build_note("late", "post the form tomorrow");
    note["capturedAt"] = json!("2027-01-11T06:30:00Z");
    note["timezone"] = json!("America/Los_Angeles");

    user.post("/captures", &note).await.expect_status(202);

    assert_eq!(
        wait_for_capture(&user, "late").await["tasks"][0]["dueDate"],
        "2027-01-11"
    );
}

#[tokio::test]
async fn a_repeated_id_gives_one_capture_counted_once() {
    let app = TestApp::spawn().await;
    let user = app.sign_up_with_consent().await;

    for response in join_all((0..5).map(|_| post_note(&user, "note", "buy milk"))).await {
        response.expect_status(202);
    }
    capture_note(&user, "buy milk").await;

    assert_eq!(count_tasks(&user).await, 1);
    assert_eq!(get_used_count(&user, "captures").await, 1);
}

#[tokio::test]
async fn an_invalid_field_is_named_in_the_error() {
    let app = TestApp::spawn().await;
    let user = app.sign_up_with_consent().await;

    for (name, value) in [
        ("id", json!("not an id")),
        ("text", json!(" \n")),
        ("text", json!("x".repeat(10_001))),
        ("text", json!("buy\u{0}milk")),
        ("capturedAt", json!("yesterday")),
        ("timezone", json!("Mars/Olympus")),
    ] {
        let mut note = build_note("note", "buy milk");
        note[name] = value;

        let message = user
            .post("/captures", &note)
            .await
            .expect_error(400, "invalid_request");

        assert!(message.starts_with(name), "{message}");
    }
}

#[tokio::test]
async fn another_users_capture_is_not_found() {
    let app = TestApp::spawn().await;
    capture_note(&app.sign_up_with_consent().await, "buy milk").await;
    let other_user = app.sign_up_with_consent().await;

    other_user
        .get("/captures/note")
        .await
        .expect_error(404, "not_found");
    other_user
        .delete("/captures/note")
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn deleting_a_capture_keeps_its_tasks_and_its_count() {
    let app = TestApp::spawn().await;
    let user = app.sign_up_with_consent().await;
    capture_note(&user, "buy milk").await;

    user.delete("/captures/note").await.expect_status(204);

    user.get("/captures/note")
        .await
        .expect_error(404, "not_found");
    assert_eq!(count_tasks(&user).await, 1);
    assert_eq!(get_used_count(&user, "captures").await, 1);
}

#[tokio::test]
async fn an_upload_after_the_purge_does_not_repeat_the_tasks() {
    let app = TestApp::spawn().await;
    let user = app.sign_up_with_consent().await;
    let tasks = capture_note(&user, "buy milk").await["tasks"].take();
    purge_after_days(&app, 31).await;

    let capture = post_note(&user, "note", "buy milk")
        .await
        .expect_status(202);

    assert_eq!(
        capture,
        json!({ "id": "note", "status": "done", "error": null, "text": null, "tasks": tasks })
    );
}

#[tokio::test]
async fn the_purge_deletes_an_old_failed_capture() {
    let app = TestApp::spawn().await;
    let user = app.sign_up_with_consent().await;
    capture_memo(&user).await;

    purge_after_days(&app, 31).await;

    user.get("/captures/memo")
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn the_purge_keeps_a_recent_capture() {
    let app = TestApp::spawn().await;
    let user = app.sign_up_with_consent().await;
    capture_note(&user, "buy milk").await;

    purge_after_days(&app, 29).await;

    assert_eq!(get_capture(&user, "note").await["text"], "buy milk");
}

async fn purge_after_days(app: &TestApp, day_count: i32) {
    sqlx::query("UPDATE captures SET queued_at = now() - make_interval(days => $1)")
        .bind(day_count)
        .execute(&app.pool)
        .await
        .unwrap();
    purge_captures(&app.pool).await.unwrap();
}
