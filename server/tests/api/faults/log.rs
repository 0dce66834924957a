//! The log holds no token, address or user text, whether requests succeed or fail.

use futures_util::future::join_all;
use serde_json::json;
use wiremock::ResponseTemplate;

use super::{
    service_calls::{SERVICES, create_user},
    services::start_service,
};
use crate::support::{
    PASSWORD, ServerProcess, TestDatabase, TestSocket, build_credentials, build_task,
    list_service_variables,
};

/// Every JWT starts with `eyJ`.
const SECRETS: [&str; 5] = ["private", "eyJ", "@example.com", "127.0.0.1", PASSWORD];

#[track_caller]
fn assert_logged_without_secrets(server: ServerProcess, expected_text: &str) {
    let (_, log) = server.terminate();
    assert!(log.contains(expected_text), "{log}");
    for secret in SECRETS {
        assert!(!log.contains(secret), "{secret} is in {log}");
    }
}

#[tokio::test]
async fn requests_are_logged_by_route() {
    let database = TestDatabase::create().await;
    let server = ServerProcess::spawn(&database, &[]);
    let user = create_user(&server.client).await;

    user.post("/auth/signup", &build_credentials(&user.email, PASSWORD))
        .await;
    user.post("/auth/login", &build_credentials("private", PASSWORD))
        .await;
    for path in ["/tasks?cursor=private", "/feed/private.ics", "/private"] {
        user.get(path).await;
    }
    TestSocket::authenticate(&user).await;

    assert_logged_without_secrets(server, r#"method=PUT route="/tasks""#);
}

#[tokio::test]
async fn a_service_that_echoes_user_text_is_not_quoted() {
    let service = start_service(ResponseTemplate::new(200).set_body_json("private echo")).await;
    let database = TestDatabase::create().await;
    let server = ServerProcess::spawn(&database, &list_service_variables(&service.uri()));
    let user = create_user(&server.client).await;

    join_all(SERVICES.map(|service| service.call_api(&user))).await;

    assert_logged_without_secrets(server, "does not follow the protocol");
}

#[tokio::test]
async fn a_database_error_is_logged_without_the_failing_row() {
    let database = TestDatabase::create().await;
    let server = ServerProcess::spawn(&database, &[]);
    let user = server.client.sign_up().await;
    sqlx::query("ALTER TABLE tasks ADD CONSTRAINT refuse_all CHECK (false)")
        .execute(&database.connect_pool().await)
        .await
        .unwrap();

    let task = build_task(json!({ "title": "private title" }));
    user.put("/tasks", &json!({ "records": [task] })).await;

    assert_logged_without_secrets(server, "refuse_all");
}
