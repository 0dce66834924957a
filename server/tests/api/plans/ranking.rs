//! Ranking by a configured planning model.

use wiremock::{Mock, MockServer, ResponseTemplate, matchers::path};

use super::*;

/// Starts a server whose planning model answers `order`, and a user with `tasks`.
async fn spawn_with_model(order: Value, tasks: &[Value]) -> (MockServer, TestApp, TestUser) {
    let model_server = MockServer::start().await;
    let content = json!({ "order": order }).to_string();
    let completion =
        json!({ "choices": [{ "finish_reason": "stop", "message": { "content": content } }] });
    Mock::given(path("/chat/completions"))
        .respond_with(ResponseTemplate::new(200).set_body_json(completion))
        .mount(&model_server)
        .await;
    let app = TestApp::spawn_with(&[
        ("AI_BASE_URL", &model_server.uri()),
        ("AI_PROVIDER_NAME", "Test provider"),
        ("AI_PLANNING_MODEL", "planning-model"),
    ])
    .await;
    let user = app.sign_up_with_consent().await;
    put_tasks(&user, tasks).await;
    (model_server, app, user)
}

#[tokio::test]
async fn a_model_orders_the_tasks_that_have_no_due_time() {
    let tasks = [
        json!({ "id": "a" }),
        json!({ "id": "b" }),
        json!({ "id": "c", "dueDate": DATE, "dueTime": "09:30" }),
    ];
    let (_model_server, _app, user) = spawn_with_model(json!([1, 0]), &tasks).await;

    let plan = generate_plan(&user, json!({})).await;

    assert_eq!(
        list_blocks(&plan),
        ["b 09:00-09:30", "c 09:30-10:00", "a 10:00-10:30"]
    );
}

#[tokio::test]
async fn a_ranking_with_an_unknown_repeated_or_missing_index_stores_and_counts_nothing() {
    for order in [json!([0, 7]), json!([1, 1]), json!([1])] {
        let (_model_server, _app, user) =
            spawn_with_model(order, &[json!({ "id": "a" }), json!({ "id": "b" })]).await;

        request_plan(&user, json!({}))
            .await
            .expect_error(502, "ai_invalid_output");

        assert!(pull_plans(&user).await.is_empty());
        assert_eq!(get_used_plan_count(&user).await, 0);
    }
}

#[tokio::test]
async fn a_single_task_is_not_sent_to_the_model() {
    let (model_server, _app, user) = spawn_with_model(json!([0]), &[json!({ "id": "a" })]).await;

    generate_plan(&user, json!({})).await;

    assert!(model_server.received_requests().await.unwrap().is_empty());
}
