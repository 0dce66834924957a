//! Plan requests that the client abandons while the model works.

use std::time::Duration;

use tokio::{io::AsyncWriteExt, net::TcpStream};

use super::*;
use crate::{
    ai::{MockAiService, build_completion},
    support::wait_until,
    usage::seed_counted_runs,
};

/// Starts a server whose planning model answers its first request after `delay`.
async fn spawn_with_slow_model(delay: Duration) -> (MockAiService, TestApp, TestUser) {
    let (service, app) =
        MockAiService::spawn_with_variables(&[("AI_PLANNING_MODEL", "planning-model")]).await;
    let ranking = build_completion(&json!({ "order": [0, 1] }));
    service
        .mock_next_chats(1, ranking.clone().set_delay(delay))
        .await;
    service.mock_chat(ranking).await;
    let user = app.sign_up_with_consent().await;
    put_tasks(&user, &[json!({ "id": "a" }), json!({ "id": "b" })]).await;
    (service, app, user)
}

/// Requests the plan `plan`, and resets the TCP connection once the model has been called.
async fn abandon_request(service: &MockAiService, user: &TestUser) {
    let body = build_plan_request(json!({ "id": "plan" })).to_string();
    let request = format!(
        "POST /plans HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {}\r\n\
         Content-Length: {}\r\n\r\n{body}",
        user.token.as_ref().unwrap(),
        body.len(),
    );
    let mut stream = TcpStream::connect(user.base_url.replace("http://", ""))
        .await
        .unwrap();
    stream.write_all(request.as_bytes()).await.unwrap();
    service.wait_for_requests(1).await;
    stream.set_zero_linger().unwrap();
}

#[tokio::test]
async fn a_draft_is_stored_after_the_connection_is_reset() {
    let (service, _app, user) = spawn_with_slow_model(Duration::from_millis(500)).await;

    abandon_request(&service, &user).await;

    let plan = wait_until(async || pull_plans(&user).await.pop()).await;
    assert_eq!(plan["id"], "plan");
}

#[tokio::test]
async fn a_retry_of_the_last_allowed_plan_is_not_blocked_by_its_first_attempt() {
    let (service, app, user) = spawn_with_slow_model(Duration::from_hours(1)).await;
    seed_counted_runs(&app, &user, "plan", 4).await;
    abandon_request(&service, &user).await;

    generate_plan(&user, json!({ "id": "plan" })).await;

    assert_eq!(get_used_plan_count(&user).await, 5);
}
