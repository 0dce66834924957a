//! Every authenticated operation, without a valid token and with another user's ids.

use reqwest::Method;
use serde_json::Value;

use super::{
    STORED_TEXT, create_populated_user,
    operation::{Operation, list_operations},
    wait_for_empty_queue,
};
use crate::support::{TestApp, TestClient, TestResponse, TestUser};

async fn send_example(operation: &Operation, client: &TestClient) -> TestResponse {
    operation
        .send_request(client, &operation.build_input())
        .await
}

fn list_authenticated_operations() -> impl Iterator<Item = Operation> {
    list_operations()
        .into_iter()
        .filter(Operation::is_authenticated)
}

/// Sends each operation from a new account, in which none of the example's ids exists.
async fn send_examples_as_other_users(app: &TestApp) -> Vec<(Operation, TestResponse)> {
    let mut results = Vec::new();
    for operation in list_authenticated_operations() {
        let response = send_example(&operation, &*app.sign_up_with_consent().await).await;
        results.push((operation, response));
    }
    results
}

async fn export_account(user: &TestUser) -> Value {
    let mut export = user.get("/account/export").await.expect_status(200);
    export["exportedAt"].take();
    export["feed"] = user.get("/feed").await.expect_status(200);
    export
}

#[tokio::test]
async fn a_missing_malformed_or_ended_token_is_refused() {
    let app = TestApp::spawn().await;
    let signed_out_user = app.sign_up().await;
    signed_out_user.post("/auth/logout", &Value::Null).await;

    for client in [
        &app.client,
        &app.client.with_token("malformed"),
        &signed_out_user,
    ] {
        for operation in list_authenticated_operations() {
            assert_eq!(
                send_example(&operation, client).await.status,
                401,
                "{operation}"
            );
        }
    }
}

#[tokio::test]
async fn another_users_records_are_not_found() {
    let app = TestApp::spawn().await;
    create_populated_user(&app).await;

    for (operation, response) in send_examples_as_other_users(&app).await {
        let names_a_record = operation.path.contains("{id}")
            || operation.path == "/research"
            || (operation.path == "/plans" && operation.method == Method::POST);
        assert_eq!(
            response.status == 404,
            names_a_record,
            "{operation}: {}",
            response.text
        );
        assert!(!response.text.contains(STORED_TEXT), "{operation}");
    }
}

#[tokio::test]
async fn another_users_records_cannot_be_changed() {
    let app = TestApp::spawn().await;
    let owner = create_populated_user(&app).await;
    let expected_export = export_account(&owner).await;

    send_examples_as_other_users(&app).await;
    wait_for_empty_queue(&app).await;

    assert_eq!(export_account(&owner).await, expected_export);
}
