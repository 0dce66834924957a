use reqwest::Method;
use serde_json::json;

use super::{LATER, list_field, list_tasks, push_tasks, seed_tasks};
use crate::support::{TestApp, TestResponse, build_task};

#[tokio::test]
async fn invalid_field_rejects_its_record_by_name() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    let invalid_fields = [
        ("id", json!("has spaces")),
        ("title", json!("")),
        ("title", json!("  \n")),
        ("title", json!("a".repeat(201))),
        ("title", json!("nul\0inside")),
        ("title", json!(7)),
        ("notes", json!("a".repeat(10_001))),
        ("dueDate", json!("2027-02-30")),
        ("dueDate", json!("-009999-01-01")),
        ("dueDate", json!("9999-12-31")),
        ("dueDate", json!("2027-01-15T10:00")),
        ("dueTime", json!("24:00")),
        ("dueTime", json!("9:00")),
        ("dueTime", json!("09:00:30")),
        ("priority", json!("urgent")),
        ("durationMin", json!(0)),
        ("durationMin", json!(1441)),
        ("durationMin", json!(1e30)),
        ("updatedAt", json!("2027-01-15")),
        ("createdAt", json!("0001-01-01T00:00:00Z")),
    ];

    for (field_name, value) in invalid_fields {
        let result = push_tasks(&user, &[build_task(json!({ field_name: value }))]).await;

        let rejection = &result["rejected"][0];
        assert_eq!(rejection["code"], "invalid_record", "{field_name}: {value}");
        assert!(
            rejection["message"]
                .as_str()
                .unwrap()
                .starts_with(field_name),
            "{rejection}"
        );
    }
}

#[tokio::test]
async fn malformed_records_do_not_block_the_rest_of_the_batch() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    let valid_task = build_task(json!({ "id": "valid" }));
    let body =
        format!(r#"{{"records":[null,{{"id":"lone-surrogate","title":"\ud83d"}},{valid_task}]}}"#);

    let response =
        TestResponse::receive(user.build_request(Method::PUT, "/tasks").body(body)).await;

    assert_eq!(
        list_field(&response.expect_status(200)["rejected"], "id"),
        ["", "lone-surrogate"]
    );
    assert_eq!(list_field(&list_tasks(&user).await, "id"), ["valid"]);
}

#[tokio::test]
async fn text_is_stored_as_typed() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    let titles = [
        "🥛".repeat(200),
        "'); DROP TABLE tasks; --".to_owned(),
        " Café \\u0000 \"quoted\"\r\n".to_owned(),
    ];

    push_tasks(
        &user,
        &titles
            .each_ref()
            .map(|title| build_task(json!({ "title": title }))),
    )
    .await;

    assert_eq!(list_field(&list_tasks(&user).await, "title"), titles);
}

#[tokio::test]
async fn full_batch_with_the_longest_notes_is_accepted() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    let tasks: Vec<_> = (0..500)
        .map(|_| build_task(json!({ "notes": "é".repeat(10_000) })))
        .collect();

    let result = push_tasks(&user, &tasks).await;

    assert_eq!(list_field(&result["records"], "id").len(), 500);
}

#[tokio::test]
async fn batch_over_500_records_is_refused() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;

    let response = user
        .put(
            "/tasks",
            &json!({ "records": vec![build_task(json!({})); 501] }),
        )
        .await;

    let message = response.expect_error(400, "invalid_request");
    assert!(
        message.starts_with("records: length (501) must be at most 500"),
        "{message}"
    );
}

#[tokio::test]
async fn task_limit_rejects_only_the_additions_past_it() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    seed_tasks(&app.pool, user.id, 99_999).await;
    let tasks =
        ["fits", "exceeds", "task-1"].map(|id| build_task(json!({ "id": id, "updatedAt": LATER })));

    let result = push_tasks(&user, &tasks).await;

    assert_eq!(list_field(&result["records"], "id"), ["task-1", "fits"]);
    assert_eq!(list_field(&result["rejected"], "code"), ["limit_reached"]);
}
