//! Day plans, and the helpers that their tests share.

mod acceptance;
mod candidates;
mod editing;
mod generation;
mod purge;
mod quota;
mod ranking;
mod replacement;
mod retries;

use serde_json::{Value, json};

use crate::support::{TestApp, TestResponse, TestUser, build_task};

/// The planned date. It follows `REQUESTED_AT`, so the whole window is free.
const DATE: &str = "2027-01-11";
const REQUESTED_AT: &str = "2027-01-10T15:00:00Z";

/// Starts a server with a consenting user who has the tasks described by `tasks`.
pub async fn spawn_with_tasks(tasks: &[Value]) -> (TestApp, TestUser) {
    let app = TestApp::spawn().await;
    let user = app.sign_up_with_consent().await;
    put_tasks(&user, tasks).await;
    (app, user)
}

/// Stores tasks. A task's title defaults to its id, which also decides the rank of equal tasks.
pub async fn put_tasks(user: &TestUser, tasks: &[Value]) {
    let records: Vec<_> = tasks
        .iter()
        .map(|fields| build_task(merge_fields(json!({ "title": fields["id"] }), fields)))
        .collect();
    let body = user
        .put("/tasks", &json!({ "records": records }))
        .await
        .expect_status(200);
    assert_eq!(body["rejected"], json!([]));
}

/// Replaces a stored task with a newer one.
pub async fn update_task(user: &TestUser, fields: Value) {
    put_tasks(
        user,
        &[merge_fields(
            fields,
            &json!({ "updatedAt": jiff::Timestamp::now() }),
        )],
    )
    .await;
}

/// Returns a request for 09:00 to 12:00 UTC on `DATE`, with the fields of `overrides`.
pub fn build_plan_request(overrides: Value) -> Value {
    let defaults = json!({
        "id": nanoid::nanoid!(),
        "date": DATE,
        "windowStart": "09:00",
        "windowEnd": "12:00",
        "timezone": "UTC",
        "requestedAt": REQUESTED_AT,
        "busyIntervals": [],
    });
    merge_fields(defaults, &overrides)
}

async fn request_plan(user: &TestUser, overrides: Value) -> TestResponse {
    user.post("/plans", &build_plan_request(overrides)).await
}

pub async fn generate_plan(user: &TestUser, overrides: Value) -> Value {
    request_plan(user, overrides).await.expect_status(200)
}

pub async fn accept_plan(user: &TestUser, plan: &Value, should_replace: bool) -> TestResponse {
    let path = format!("/plans/{}/accept", plan["id"].as_str().unwrap());
    user.post(&path, &json!({ "replace": should_replace }))
        .await
}

pub async fn create_accepted_plan(user: &TestUser, overrides: Value) -> Value {
    let draft = generate_plan(user, overrides).await;
    accept_plan(user, &draft, false).await.expect_status(200)
}

/// Sends `plan` with the fields of `overrides` as the newest write, and returns the response body.
pub async fn put_plan(user: &TestUser, plan: &Value, overrides: Value) -> Value {
    let mut record = merge_fields(plan.clone(), &overrides);
    // The server clamps a future timestamp to its own clock.
    record["updatedAt"] = json!("2999-01-01T00:00:00Z");
    user.put("/plans", &json!({ "records": [record] }))
        .await
        .expect_status(200)
}

async fn pull_plans(user: &TestUser) -> Vec<Value> {
    let page = user.get("/plans").await.expect_status(200);
    page["records"].as_array().unwrap().clone()
}

async fn get_plan_status(user: &TestUser, plan: &Value) -> Value {
    let plans = pull_plans(user).await;
    plans
        .iter()
        .find(|stored| stored["id"] == plan["id"])
        .unwrap()["status"]
        .clone()
}

async fn get_used_plan_count(user: &TestUser) -> Value {
    user.get("/usage").await.expect_status(200)["plans"]["used"].clone()
}

/// Returns each block as `taskId HH:mm-HH:mm` in UTC.
fn list_blocks(plan: &Value) -> Vec<String> {
    let format_block = |block: &Value| {
        let [task_id, start, end] =
            ["taskId", "start", "end"].map(|name| block[name].as_str().unwrap());
        format!("{task_id} {}-{}", &start[11..16], &end[11..16])
    };
    plan["blocks"]
        .as_array()
        .unwrap()
        .iter()
        .map(format_block)
        .collect()
}

/// Returns the timestamp of `time` on `DATE` in UTC.
fn build_timestamp(time: &str) -> String {
    format!("{DATE}T{time}:00.000Z")
}

pub fn merge_fields(mut object: Value, fields: &Value) -> Value {
    object
        .as_object_mut()
        .unwrap()
        .extend(fields.as_object().unwrap().clone());
    object
}
