//! The sync protocol, exercised through tasks, and the rules of each collection.

mod collections;
mod conflicts;
mod paging;
mod purge;
mod validation;

use serde_json::{Value, json};

use crate::support::TestClient;

const EARLIER: &str = "2025-03-01T10:00:00.000Z";
const LATER: &str = "2025-03-01T10:00:00.001Z";

async fn push_records(client: &TestClient, path: &str, records: &[Value]) -> Value {
    client
        .put(path, &json!({ "records": records }))
        .await
        .expect_status(200)
}

async fn push_tasks(client: &TestClient, tasks: &[Value]) -> Value {
    push_records(client, "/tasks", tasks).await
}

async fn pull_tasks(client: &TestClient, cursor: &Value) -> Value {
    client
        .get(&format!("/tasks?cursor={cursor}"))
        .await
        .expect_status(200)
}

async fn list_tasks(client: &TestClient) -> Value {
    client.get("/tasks").await.expect_status(200)["records"].take()
}

/// Returns one field of each record.
fn list_field(records: &Value, field_name: &str) -> Vec<Value> {
    let records = records.as_array().unwrap().iter();
    records.map(|record| record[field_name].clone()).collect()
}

/// Inserts tasks with the ids `task-1` to `task-<task_count>` into an empty account.
async fn seed_tasks(pool: &sqlx::PgPool, user_id: uuid::Uuid, task_count: i64) {
    sqlx::query(
        "WITH counter AS (UPDATE users SET sync_version = $2 WHERE id = $1)
         INSERT INTO tasks (user_id, id, version, title, priority, reminder, status, created_at, updated_at, deleted)
         SELECT $1, 'task-' || number, number, 'Task', 'none', 'none', 'open', '2025-01-01', '2025-01-01', false
         FROM generate_series(1, $2) number",
    )
    .bind(user_id)
    .bind(task_count)
    .execute(pool)
    .await
    .unwrap();
}
