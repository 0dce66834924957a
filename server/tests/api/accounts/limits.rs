use futures_util::future::join_all;
use reqwest::Method;
use voice_do_server::accounts::SIGN_UP_LIMIT;

use crate::support::{PASSWORD, TestApp, TestResponse, build_credentials};

const WRONG_PASSWORD: &str = "wrong password";
const TRUST_LOOPBACK: [(&str, &str); 1] = [("TRUSTED_PROXIES", "127.0.0.1, 10.0.0.0/8")];

async fn post_forwarded(
    app: &TestApp,
    path: &str,
    forwarded_for: &str,
    email: &str,
    password: &str,
) -> TestResponse {
    let request = app
        .client
        .build_request(Method::POST, path)
        .header("x-forwarded-for", forwarded_for);
    TestResponse::receive(request.json(&build_credentials(email, password))).await
}

async fn sign_up_from(app: &TestApp, forwarded_for: &str) -> TestResponse {
    post_forwarded(
        app,
        "/auth/signup",
        forwarded_for,
        "new@example.com",
        PASSWORD,
    )
    .await
}

async fn log_in_from(app: &TestApp, address: &str, email: &str, password: &str) -> TestResponse {
    post_forwarded(app, "/auth/login", address, email, password).await
}

async fn exhaust_sign_up_limit(app: &TestApp, address: &str) {
    for _ in 0..100 {
        SIGN_UP_LIMIT.consume(&app.pool, address).await.unwrap();
    }
}

#[tokio::test]
async fn parallel_failures_stop_at_10_per_address_and_client() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;

    let responses = join_all((0..15).map(|_| app.log_in(&user.email, WRONG_PASSWORD))).await;

    let mut statuses: Vec<u16> = responses.iter().map(|response| response.status).collect();
    statuses.sort_unstable();
    assert_eq!(statuses, [[401; 10].as_slice(), &[429; 5]].concat());
}

#[tokio::test]
async fn successful_sign_ins_are_not_counted() {
    let app = TestApp::spawn().await;
    let user = app.sign_up().await;

    for _ in 0..11 {
        app.log_in(&user.email, PASSWORD).await.expect_status(200);
    }
}

#[tokio::test]
async fn one_blocked_client_does_not_block_the_owner() {
    let app = TestApp::spawn_with(&TRUST_LOOPBACK).await;
    let user = app.sign_up().await;
    for _ in 0..101 {
        log_in_from(&app, "192.0.2.1", &user.email, WRONG_PASSWORD).await;
    }

    let response = log_in_from(&app, "192.0.2.2", &user.email, PASSWORD).await;

    response.expect_status(200);
}

#[tokio::test]
async fn failures_stop_at_100_per_address_across_clients() {
    let app = TestApp::spawn_with(&TRUST_LOOPBACK).await;
    let user = app.sign_up().await;
    for client_number in 1..=100 {
        let address = format!("192.0.2.{client_number}");
        log_in_from(&app, &address, &user.email, WRONG_PASSWORD)
            .await
            .expect_status(401);
    }

    let response = log_in_from(&app, "192.0.2.200", &user.email, PASSWORD).await;

    response.expect_error(429, "rate_limited");
}

#[tokio::test]
async fn sign_up_limit_answers_with_retry_after() {
    let app = TestApp::spawn().await;
    exhaust_sign_up_limit(&app, "127.0.0.1").await;

    let response = app
        .client
        .post(
            "/auth/signup",
            &build_credentials("new@example.com", PASSWORD),
        )
        .await;

    let retry_after_seconds: u32 = response.headers["retry-after"]
        .to_str()
        .unwrap()
        .parse()
        .unwrap();
    assert!((1..=3600).contains(&retry_after_seconds));
    assert_eq!(
        response.expect_error(429, "rate_limited"),
        "sign-ups per IP address are limited to 100 in 3600 seconds"
    );
}

#[tokio::test]
async fn forwarded_address_is_ignored_by_default() {
    let app = TestApp::spawn().await;
    exhaust_sign_up_limit(&app, "127.0.0.1").await;

    sign_up_from(&app, "192.0.2.1").await.expect_status(429);
}

#[tokio::test]
async fn client_is_the_last_forwarded_address_that_is_not_a_trusted_proxy() {
    let app = TestApp::spawn_with(&TRUST_LOOPBACK).await;
    exhaust_sign_up_limit(&app, "192.0.2.1").await;

    sign_up_from(&app, "198.51.100.7, 192.0.2.1, 10.1.2.3")
        .await
        .expect_status(429);
}

#[tokio::test]
async fn ipv6_clients_share_the_limit_of_their_network() {
    let app = TestApp::spawn_with(&TRUST_LOOPBACK).await;
    exhaust_sign_up_limit(&app, "2001:db8:0:1::").await;

    sign_up_from(&app, "2001:db8:0:1::beef")
        .await
        .expect_status(429);
}
