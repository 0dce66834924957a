use std::collections::HashSet;

use serde_json::{Value, json};
use tokio::task::JoinSet;

use super::{LATER, list_field, pull_tasks, push_tasks, seed_tasks};
use crate::support::{TestApp, build_task};

#[tokio::test]
async fn pull_returns_only_changes_after_the_cursor() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    seed_tasks(&app.pool, user.id, 3).await;
    let first_page = pull_tasks(&user, &json!(0)).await;
    let deletion = build_task(json!({ "id": "task-2", "deleted": true, "updatedAt": LATER }));
    push_tasks(&user, &[deletion]).await;

    let page = pull_tasks(&user, &first_page["cursor"]).await;

    assert_eq!(list_field(&page["records"], "id"), ["task-2"]);
    assert_eq!(page["records"][0]["deleted"], true);
}

#[tokio::test]
async fn empty_page_keeps_the_cursor() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    seed_tasks(&app.pool, user.id, 3).await;

    let page = pull_tasks(&user, &json!(3)).await;

    assert_eq!(
        (&page["cursor"], &page["hasMore"]),
        (&json!(3), &json!(false))
    );
}

#[tokio::test]
async fn page_ends_after_2000_changes() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    seed_tasks(&app.pool, user.id, 2_001).await;

    let first_page = pull_tasks(&user, &json!(0)).await;
    let second_page = pull_tasks(&user, &first_page["cursor"]).await;

    assert_eq!(first_page["hasMore"], true);
    assert_eq!(list_field(&first_page["records"], "id").len(), 2_000);
    assert_eq!(second_page["hasMore"], false);
    assert_eq!(list_field(&second_page["records"], "id"), ["task-2001"]);
}

#[tokio::test]
async fn invalid_cursor_is_refused_by_name() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;

    for cursor in ["abc", "-1", "99999999999999999999"] {
        let response = user.get(&format!("/tasks?cursor={cursor}")).await;

        let message = response.expect_error(400, "invalid_request");
        assert!(
            message.contains("cursor") && message.contains(cursor),
            "{message}"
        );
    }
}

#[tokio::test(flavor = "multi_thread", worker_threads = 2)]
async fn cursor_skips_no_record_of_concurrent_writers_on_two_replicas() {
    const WRITER_COUNT: usize = 8;
    const BATCH_COUNT: usize = 15;
    let app = TestApp::spawn().await;
    let replica = app.spawn_replica().await;
    let user = app.sign_up().await;
    let clients = [(*user).clone(), user.connect_to(&replica.client)];
    let mut writers = JoinSet::new();
    let mut expected_ids = HashSet::new();
    for writer_index in 0..WRITER_COUNT {
        let client = clients[writer_index % 2].clone();
        // Batches of different sizes take different times to commit.
        let batch_size = 1 + writer_index * 3;
        let tasks: Vec<Value> = (0..BATCH_COUNT * batch_size)
            .map(|_| build_task(json!({})))
            .collect();
        expected_ids.extend(tasks.iter().map(|task| task["id"].clone()));
        writers.spawn(async move {
            for batch in tasks.chunks(batch_size) {
                push_tasks(&client, batch).await;
            }
        });
    }
    let writing = tokio::spawn(writers.join_all());

    let mut pulled_ids = HashSet::new();
    let mut cursor = json!(0);
    loop {
        let is_last_pull = writing.is_finished();
        let page = pull_tasks(&user, &cursor).await;
        pulled_ids.extend(list_field(&page["records"], "id"));
        cursor = page["cursor"].clone();
        if is_last_pull {
            break;
        }
    }

    assert_eq!(pulled_ids, expected_ids);
}
