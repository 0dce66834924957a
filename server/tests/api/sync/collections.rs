use serde_json::{Value, json};

use super::{EARLIER, LATER, push_records};
use crate::support::{TestApp, build_focus_session, build_habit, build_habit_check, build_task};

async fn push_and_pull(path: &str, record: &Value) -> Value {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    push_records(&user, path, std::slice::from_ref(record)).await;
    user.get(path).await.expect_status(200)["records"].take()
}

#[tokio::test]
async fn task_keeps_every_field() {
    let task = build_task(json!({
        "captureId": "capture", "notes": "Oat", "dueDate": "2027-01-15", "dueTime": "07:05",
        "priority": "high", "reminder": "alarm", "durationMin": 1440,
        "status": "done", "completedAt": LATER,
    }));

    assert_eq!(push_and_pull("/tasks", &task).await, json!([task]));
}

#[tokio::test]
async fn habit_keeps_every_field() {
    let habit = build_habit(json!({
        "frequency": "weekly", "weekdays": [1, 7], "monthDay": 31,
        "time": "23:59", "reminder": "notification",
    }));

    assert_eq!(push_and_pull("/habits", &habit).await, json!([habit]));
}

#[tokio::test]
async fn habit_check_is_stored_before_its_habit_arrives() {
    let check = build_habit_check(json!({}));

    assert_eq!(push_and_pull("/habit-checks", &check).await, json!([check]));
}

#[tokio::test]
async fn focus_session_keeps_every_field() {
    let session = build_focus_session(json!({
        "endedAt": LATER, "pausedAt": EARLIER, "pausedSec": 120, "elapsedMin": 8,
    }));

    assert_eq!(
        push_and_pull("/focus-sessions", &session).await,
        json!([session])
    );
}

#[tokio::test]
async fn record_that_breaks_its_collection_rule_is_rejected() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    let cases = [
        (
            "/habits",
            build_habit(json!({ "frequency": "weekly", "weekdays": [] })),
            "weekdays must not be empty when frequency is weekly",
        ),
        (
            "/habits",
            build_habit(json!({ "weekdays": [0] })),
            "weekdays (0) must be 1 to 7",
        ),
        (
            "/habits",
            build_habit(json!({ "frequency": "monthly" })),
            "monthDay is required when frequency is monthly",
        ),
        (
            "/habits",
            build_habit(json!({ "monthDay": 32 })),
            "monthDay (32) must be 1 to 31",
        ),
        (
            "/habit-checks",
            build_habit_check(json!({ "id": "random" })),
            "id (random) must be habit_2025-01-01",
        ),
        (
            "/focus-sessions",
            build_focus_session(json!({ "pausedSec": -1 })),
            "pausedSec (-1) must be 0 to 2147483647",
        ),
    ];

    for (path, record, expected_message) in cases {
        let result = push_records(&user, path, &[record]).await;

        assert_eq!(result["rejected"][0]["message"], expected_message);
    }
}
