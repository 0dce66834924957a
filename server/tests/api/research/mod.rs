//! Research runs, against mock search and chat services.

mod failures;
mod runs;

use serde_json::{Value, json};
use wiremock::ResponseTemplate;

use crate::{
    ai::{MockAiService, build_completion},
    support::{TestApp, TestResponse, TestUser, build_task},
};

struct ResearchFixture {
    service: MockAiService,
    app: TestApp,
    user: TestUser,
}

impl ResearchFixture {
    /// Starts a server with a user who has consented and has one task, with the id `task`.
    async fn spawn(search_response: ResponseTemplate, chat_response: ResponseTemplate) -> Self {
        let (service, app) = MockAiService::spawn_with_app().await;
        service.mock_search(search_response).await;
        service.mock_chat(chat_response).await;
        let user = app.sign_up_with_consent().await;
        store_task(&user, "Fix bike brakes").await;
        Self { service, app, user }
    }

    async fn spawn_succeeding() -> Self {
        Self::spawn(build_default_results(), build_findings(&[0])).await
    }
}

async fn store_task(user: &TestUser, title: &str) {
    let updated_at = jiff::Timestamp::now();
    let task = build_task(json!({ "id": "task", "title": title, "updatedAt": updated_at }));
    user.put("/tasks", &json!({ "records": [task] }))
        .await
        .expect_status(200);
}

async fn post_research(user: &TestUser, id: &str) -> TestResponse {
    user.post("/research", &json!({ "id": id, "taskId": "task" }))
        .await
}

async fn list_runs(user: &TestUser) -> Vec<Value> {
    let body = user.get("/research?taskId=task").await.expect_status(200);
    body["runs"].as_array().unwrap().clone()
}

fn build_results(urls: &[&str]) -> ResponseTemplate {
    let build_result =
        |url| json!({ "url": url, "title": "Rim brakes", "content": "Swap the pads" });
    let results: Vec<Value> = urls.iter().map(build_result).collect();
    ResponseTemplate::new(200).set_body_json(json!({ "results": results }))
}

fn build_default_results() -> ResponseTemplate {
    build_results(&[
        "https://bikes.example/brakes",
        "https://repair.example/pads",
    ])
}

fn build_findings(source_indexes: &[i32]) -> ResponseTemplate {
    build_completion(&json!({
        "getItems": ["Brake pads"],
        "cautions": ["Pads must not touch the tire"],
        "steps": ["Swap the pads", "Test at walking speed"],
        "sourceIndexes": source_indexes,
    }))
}
