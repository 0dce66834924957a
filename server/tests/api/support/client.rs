//! An HTTP client that sends a user's token and reads whole responses.

use std::ops::Deref;

use reqwest::{Method, RequestBuilder, header::HeaderMap};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{PASSWORD, build_credentials};

#[derive(Clone)]
pub struct TestClient {
    pub base_url: String,
    pub token: Option<String>,
    http_client: reqwest::Client,
}

impl TestClient {
    pub fn new(base_url: String) -> Self {
        // The test server speaks plain HTTP, and loading the system's certificates is slow.
        let http_client = reqwest::Client::builder()
            .no_proxy()
            .tls_certs_only([])
            .build()
            .unwrap();
        Self {
            base_url,
            token: None,
            http_client,
        }
    }

    pub fn with_token(&self, token: &str) -> Self {
        Self {
            token: Some(token.to_owned()),
            ..self.clone()
        }
    }

    /// Creates a free account in `TIMEZONE`, without AI consent.
    pub async fn sign_up(&self) -> TestUser {
        let credentials = build_credentials(&format!("{}@example.com", Uuid::new_v4()), PASSWORD);
        let response = self.post("/auth/signup", &credentials).await;
        TestUser::from_sign_in(self, &response.expect_status(200))
    }

    pub async fn sign_up_with_consent(&self) -> TestUser {
        let user = self.sign_up().await;
        user.patch("/account", &json!({ "aiConsent": true }))
            .await
            .expect_status(200);
        user
    }

    /// Starts a request to finish with `TestResponse::receive`.
    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http_client
            .request(method, format!("{}{path}", self.base_url));
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.build_request(Method::GET, path)).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.build_request(Method::DELETE, path)).await
    }

    pub async fn post(&self, path: &str, body: &Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::POST, path).json(body)).await
    }

    pub async fn put(&self, path: &str, body: &Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::PUT, path).json(body)).await
    }

    pub async fn patch(&self, path: &str, body: &Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::PATCH, path).json(body)).await
    }
}

#[derive(Debug)]
pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub text: String,
    /// `Null` unless the response is JSON.
    pub body: Value,
}

impl TestResponse {
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        let status = response.status().as_u16();
        let headers = response.headers().clone();
        let text = response.text().await.unwrap();
        let body = serde_json::from_str(&text).unwrap_or_default();
        Self {
            status,
            headers,
            text,
            body,
        }
    }

    /// Asserts the status and returns the body.
    #[track_caller]
    pub fn expect_status(self, expected_status: u16) -> Value {
        assert_eq!(self.status, expected_status, "body: {}", self.text);
        self.body
    }

    /// Asserts the status and error code, and returns the error message.
    #[track_caller]
    pub fn expect_error(self, expected_status: u16, expected_code: &str) -> String {
        let body = self.expect_status(expected_status);
        assert_eq!(body["code"], expected_code, "body: {body}");
        body["message"].as_str().unwrap().to_owned()
    }
}

/// A signed-in user, usable as a client.
#[derive(Clone)]
pub struct TestUser {
    pub id: Uuid,
    /// Empty for a platform account with no address.
    pub email: String,
    client: TestClient,
}

impl TestUser {
    /// Returns a client that sends this user's token to another server.
    pub fn connect_to(&self, server: &TestClient) -> TestClient {
        TestClient {
            token: self.token.clone(),
            ..server.clone()
        }
    }

    /// Reads a `{ token, user }` response body.
    pub fn from_sign_in(client: &TestClient, body: &Value) -> Self {
        Self {
            id: body["user"]["id"].as_str().unwrap().parse().unwrap(),
            email: body["user"]["email"]
                .as_str()
                .unwrap_or_default()
                .to_owned(),
            client: client.with_token(body["token"].as_str().unwrap()),
        }
    }
}

impl Deref for TestUser {
    type Target = TestClient;

    fn deref(&self) -> &TestClient {
        &self.client
    }
}
