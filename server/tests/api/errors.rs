//! The error envelope for failures outside any feature.

use reqwest::Method;

use crate::support::{TestApp, TestResponse};

async fn post_body(app: &TestApp, body: impl Into<reqwest::Body>) -> TestResponse {
    TestResponse::receive(
        app.client
            .build_request(Method::POST, "/auth/signup")
            .body(body),
    )
    .await
}

#[tokio::test]
async fn malformed_json_is_a_400() {
    let app = TestApp::spawn().await;

    for body in [&b""[..], b"{", b"null", b"{\"email\":\"\xff\"}"] {
        post_body(&app, body)
            .await
            .expect_error(400, "invalid_request");
    }
}

#[tokio::test]
async fn missing_field_is_named() {
    let app = TestApp::spawn().await;

    let message = post_body(&app, "{}")
        .await
        .expect_error(400, "invalid_request");

    assert!(message.contains("missing field `email`"), "{message}");
}

#[tokio::test]
async fn oversized_body_is_a_413_that_names_the_limit() {
    let app = TestApp::spawn().await;

    let response = post_body(&app, " ".repeat(262_145)).await;

    assert_eq!(
        response.expect_error(413, "payload_too_large"),
        "body exceeds 262144 bytes"
    );
}

#[tokio::test]
async fn invalid_path_parameter_is_a_400_that_names_it() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;

    let message = user
        .get("/captures/nul%00")
        .await
        .expect_error(400, "invalid_request");

    assert!(
        message.starts_with(r#"path /captures/{id}: "nul\0""#),
        "{message}"
    );
}

#[tokio::test]
async fn unknown_route_is_a_404() {
    let app = TestApp::spawn().await;

    let response = app.client.get("/unknown").await;

    assert_eq!(
        response.expect_error(404, "not_found"),
        "no route matches GET /unknown"
    );
}

#[tokio::test]
async fn plain_request_to_the_socket_route_is_a_400() {
    let app = TestApp::spawn().await;

    app.client
        .get("/ws")
        .await
        .expect_error(400, "invalid_request");
}

#[tokio::test]
async fn internal_error_hides_its_cause() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;
    sqlx::query("DROP TABLE habits")
        .execute(&app.pool)
        .await
        .unwrap();

    let response = user.get("/habits").await;

    assert_eq!(
        response.expect_error(500, "internal_error"),
        "the server failed to handle the request"
    );
}

#[tokio::test]
async fn health_follows_the_database() {
    let app = TestApp::spawn().await;
    app.client.get("/health").await.expect_status(200);

    app.pool.close().await;

    app.client
        .get("/health")
        .await
        .expect_error(503, "database_unavailable");
}

#[tokio::test]
async fn responses_are_not_cacheable() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;

    assert_eq!(
        user.get("/tasks").await.headers["cache-control"],
        "no-store"
    );
}
