use jiff::{SignedDuration, Timestamp};
use serde_json::{Value, json};
use voice_do_server::{accounts::lock_user, jobs::purge_expired_data};

use super::{list_field, list_tasks, pull_tasks, push_records, push_tasks};
use crate::support::{TestApp, build_focus_session, build_habit, build_habit_check, build_task};

fn format_days_ago(day_count: i64) -> String {
    (Timestamp::now() - SignedDuration::from_hours(24 * day_count)).to_string()
}

fn build_deleted_task(id: &str, age_in_days: i64) -> Value {
    build_task(json!({ "id": id, "deleted": true, "updatedAt": format_days_ago(age_in_days) }))
}

#[tokio::test]
async fn purge_removes_only_records_deleted_over_30_days_ago() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    let old_open_task = build_task(json!({ "id": "open", "updatedAt": format_days_ago(90) }));
    push_tasks(
        &user,
        &[
            build_deleted_task("old", 31),
            build_deleted_task("recent", 29),
            old_open_task,
        ],
    )
    .await;

    purge_expired_data(&app.state).await.unwrap();

    let page = pull_tasks(&user, &json!(0)).await;
    assert_eq!(list_field(&page["records"], "id"), ["recent", "open"]);
    assert_eq!(page["purgedIds"], json!(["old"]));
}

#[tokio::test]
async fn purge_covers_habits_and_focus_sessions() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    let deletion = json!({ "id": "old", "deleted": true });
    push_records(&user, "/habits", &[build_habit(deletion.clone())]).await;
    push_records(&user, "/focus-sessions", &[build_focus_session(deletion)]).await;

    purge_expired_data(&app.state).await.unwrap();

    for path in ["/habits", "/focus-sessions"] {
        assert_eq!(
            user.get(path).await.body["purgedIds"],
            json!(["old"]),
            "{path}"
        );
    }
}

#[tokio::test]
async fn cursor_from_before_the_deletion_sees_the_purged_id_once() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    push_tasks(&user, &[build_task(json!({ "id": "old" }))]).await;
    let old_page = pull_tasks(&user, &json!(0)).await;
    push_tasks(&user, &[build_deleted_task("old", 35)]).await;
    purge_expired_data(&app.state).await.unwrap();

    let page = pull_tasks(&user, &old_page["cursor"]).await;
    let next_page = pull_tasks(&user, &page["cursor"]).await;

    assert_eq!(page["purgedIds"], json!(["old"]));
    assert_eq!(next_page["purgedIds"], json!([]));
}

#[tokio::test]
async fn device_returning_after_the_purge_keeps_its_new_task_and_revives_nothing() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    push_tasks(&user, &[build_deleted_task("old", 35)]).await;
    purge_expired_data(&app.state).await.unwrap();
    let edits =
        ["old", "new"].map(|id| build_task(json!({ "id": id, "updatedAt": format_days_ago(1) })));

    let result = push_tasks(&user, &edits).await;

    assert_eq!(list_field(&result["rejected"], "code"), ["purged"]);
    assert_eq!(list_field(&list_tasks(&user).await, "id"), ["new"]);
}

#[tokio::test]
async fn day_unchecked_long_ago_can_be_checked_again() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    push_records(
        &user,
        "/habit-checks",
        &[build_habit_check(json!({ "deleted": true }))],
    )
    .await;
    purge_expired_data(&app.state).await.unwrap();
    let check = build_habit_check(json!({ "updatedAt": format_days_ago(0) }));

    let result = push_records(&user, "/habit-checks", &[check]).await;

    assert_eq!(list_field(&result["records"], "deleted"), [false]);
}

#[tokio::test]
async fn purge_skips_a_user_whose_write_is_in_progress() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    push_tasks(&user, &[build_deleted_task("old", 35)]).await;
    let mut transaction = app.pool.begin().await.unwrap();
    lock_user(&mut transaction, user.id).await.unwrap();

    purge_expired_data(&app.state).await.unwrap();

    assert_eq!(list_field(&list_tasks(&user).await, "id"), ["old"]);
}

#[tokio::test]
async fn purge_on_two_replicas_at_once_reports_each_id_once() {
    let app = TestApp::spawn().await;
    let replica = app.spawn_replica().await;
    let user = app.sign_up().await;
    push_tasks(&user, &[build_deleted_task("old", 35)]).await;

    tokio::try_join!(
        purge_expired_data(&app.state),
        purge_expired_data(&replica.state)
    )
    .unwrap();

    assert_eq!(
        pull_tasks(&user, &json!(0)).await["purgedIds"],
        json!(["old"])
    );
}
