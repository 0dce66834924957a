//! Requests generated from the OpenAPI document, so that a new route or field is covered at once.

mod authorization;
mod extreme_input;
mod operation;
mod schema;

use serde_json::json;

use crate::{
    captures::build_note,
    plans::{generate_plan, put_tasks},
    support::{TestApp, TestUser, build_focus_session, build_habit, wait_until},
};

/// The id of each record that `create_populated_user` stores.
const STORED_ID: &str = "stored";
const STORED_TEXT: &str = "Confidential";

/// Creates a paying user with a task, a habit, a focus session, a draft and a finished capture.
async fn create_populated_user(app: &TestApp) -> TestUser {
    let user = app.sign_up_with_consent().await;
    sqlx::query("UPDATE users SET tier = 'pro' WHERE id = $1")
        .bind(user.id)
        .execute(&app.pool)
        .await
        .unwrap();
    let fields = json!({ "id": STORED_ID, "title": STORED_TEXT });
    put_tasks(&user, std::slice::from_ref(&fields)).await;
    for (path, record) in [
        ("/habits", build_habit(fields.clone())),
        (
            "/focus-sessions",
            build_focus_session(json!({ "id": STORED_ID, "taskId": STORED_TEXT })),
        ),
    ] {
        user.put(path, &json!({ "records": [record] }))
            .await
            .expect_status(200);
    }
    generate_plan(&user, json!({ "id": STORED_ID })).await;
    user.post("/captures", &build_note(STORED_ID, STORED_TEXT))
        .await
        .expect_status(202);
    wait_for_empty_queue(app).await;
    user
}

async fn wait_for_empty_queue(app: &TestApp) {
    wait_until(async || {
        let query = sqlx::query("SELECT FROM captures WHERE status IN ('queued', 'processing')");
        query
            .fetch_all(&app.pool)
            .await
            .unwrap()
            .is_empty()
            .then_some(())
    })
    .await;
}
