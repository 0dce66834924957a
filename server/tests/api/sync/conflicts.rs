use serde_json::json;
use voice_do_server::types::UtcTimestamp;

use super::{EARLIER, LATER, list_field, list_tasks, pull_tasks, push_tasks};
use crate::support::{TestApp, build_task};

fn build_edit(title: &str, updated_at: &str) -> serde_json::Value {
    build_task(json!({ "id": "shared", "title": title, "updatedAt": updated_at }))
}

#[tokio::test]
async fn later_write_replaces_the_stored_record() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    push_tasks(&user, &[build_edit("First", EARLIER)]).await;

    push_tasks(&user, &[build_edit("Second", LATER)]).await;

    assert_eq!(list_field(&list_tasks(&user).await, "title"), ["Second"]);
}

#[tokio::test]
async fn earlier_or_tied_write_gets_the_stored_winner() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    push_tasks(&user, &[build_edit("Stored", LATER)]).await;

    for updated_at in [EARLIER, LATER] {
        let result = push_tasks(&user, &[build_edit("Incoming", updated_at)]).await;

        assert_eq!(list_field(&result["records"], "title"), ["Stored"]);
    }
}

#[tokio::test]
async fn repeated_write_is_not_a_change() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    push_tasks(&user, &[build_edit("Stored", LATER)]).await;
    let first_page = pull_tasks(&user, &json!(0)).await;

    push_tasks(&user, &[build_edit("Stored", LATER)]).await;

    assert_eq!(
        pull_tasks(&user, &first_page["cursor"]).await["records"],
        json!([])
    );
}

#[tokio::test]
async fn newest_of_duplicate_ids_in_a_batch_wins() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    let edits = [
        build_edit("First", EARLIER),
        build_edit("Newest", LATER),
        build_edit("Last", EARLIER),
    ];

    let result = push_tasks(&user, &edits).await;

    assert_eq!(list_field(&result["records"], "title"), ["Newest"]);
}

#[tokio::test]
async fn future_stamp_is_clamped_to_the_server_time() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;

    let result = push_tasks(&user, &[build_edit("Fast clock", "2900-01-01T00:00:00Z")]).await;

    let stored_stamp = result["records"][0]["updatedAt"].as_str().unwrap();
    assert!(
        stored_stamp <= result["serverTime"].as_str().unwrap(),
        "{result}"
    );
}

#[tokio::test]
async fn clamped_stamp_stays_later_than_one_from_a_replica_with_a_fast_clock() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    push_tasks(&user, &[build_edit("Stored", EARLIER)]).await;
    let stored_stamp: UtcTimestamp = sqlx::query_scalar(
        "UPDATE tasks SET updated_at = now() + interval '1 hour' RETURNING updated_at",
    )
    .fetch_one(&app.pool)
    .await
    .unwrap();

    let result = push_tasks(&user, &[build_edit("Incoming", "2900-01-01T00:00:00Z")]).await;

    assert_eq!(
        result["records"][0]["updatedAt"],
        json!(stored_stamp.add_millisecond())
    );
}

#[tokio::test]
async fn absence_from_a_batch_deletes_nothing() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    let tasks: Vec<_> = (0..80).map(|_| build_task(json!({}))).collect();
    push_tasks(&user, &tasks).await;

    push_tasks(&user, &[]).await;

    assert_eq!(list_field(&list_tasks(&user).await, "deleted"), [false; 80]);
}

#[tokio::test]
async fn users_with_the_same_record_id_stay_separate() {
    let app = TestApp::spawn().await;
    let (owner, other_user) = (app.sign_up().await, app.sign_up().await);
    push_tasks(&owner, &[build_edit("Private", LATER)]).await;

    let result = push_tasks(&other_user, &[build_edit("Other", EARLIER)]).await;

    assert_eq!(list_field(&result["records"], "title"), ["Other"]);
    assert_eq!(list_field(&list_tasks(&owner).await, "title"), ["Private"]);
}
