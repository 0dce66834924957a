//! Using a code.

use futures_util::future::join_all;

use super::{NEW_PASSWORD, ResetFixture, UNKNOWN_EMAIL, confirm_reset};
use crate::support::{PASSWORD, TestApp, TestResponse, TestSocket};

/// Has seven digits, so that it never equals a random code.
const WRONG_CODE: &str = "0000000";

#[track_caller]
fn expect_refusal(response: TestResponse) -> String {
    response.expect_error(400, "invalid_reset_code")
}

async fn guess_wrong_codes(app: &TestApp, email: &str, guess_count: usize) {
    let guesses = (0..guess_count).map(|_| confirm_reset(app, email, WRONG_CODE, NEW_PASSWORD));
    for response in join_all(guesses).await {
        expect_refusal(response);
    }
}

async fn reset_password(fixture: &mut ResetFixture) {
    let code = fixture.request_code().await;
    fixture.confirm_code(&code).await.expect_status(204);
}

async fn get_feed_token(app: &TestApp) -> String {
    sqlx::query_scalar("SELECT feed_token FROM users")
        .fetch_one(&app.pool)
        .await
        .unwrap()
}

#[tokio::test]
async fn a_reset_replaces_the_password() {
    let mut fixture = ResetFixture::spawn().await;

    reset_password(&mut fixture).await;

    let ResetFixture { app, user, .. } = &fixture;
    app.log_in(&user.email, NEW_PASSWORD)
        .await
        .expect_status(200);
    app.log_in(&user.email, PASSWORD).await.expect_status(401);
}

#[tokio::test]
async fn a_reset_ends_every_session() {
    let mut fixture = ResetFixture::spawn().await;

    reset_password(&mut fixture).await;

    fixture
        .user
        .get("/account")
        .await
        .expect_error(401, "unauthorized");
}

#[tokio::test]
async fn a_reset_closes_open_sockets() {
    let mut fixture = ResetFixture::spawn().await;
    let mut socket = TestSocket::authenticate(&fixture.user).await;

    reset_password(&mut fixture).await;

    assert_eq!(socket.receive_close_code().await, 4401);
}

#[tokio::test]
async fn a_reset_replaces_the_feed_token() {
    let mut fixture = ResetFixture::spawn().await;
    let previous_token = get_feed_token(&fixture.app).await;

    reset_password(&mut fixture).await;

    assert_ne!(get_feed_token(&fixture.app).await, previous_token);
}

#[tokio::test]
async fn a_reset_clears_the_sign_in_limits() {
    let mut fixture = ResetFixture::spawn().await;
    let email = fixture.user.email.clone();
    join_all((0..10).map(|_| fixture.app.log_in(&email, "wrong password"))).await;
    fixture
        .app
        .log_in(&email, PASSWORD)
        .await
        .expect_status(429);

    reset_password(&mut fixture).await;

    fixture
        .app
        .log_in(&email, NEW_PASSWORD)
        .await
        .expect_status(200);
}

#[tokio::test]
async fn spaces_in_the_code_are_ignored() {
    let mut fixture = ResetFixture::spawn().await;
    let code = fixture.request_code().await;

    let typed_code = format!(" {} {}\n", &code[..3], &code[3..]);

    fixture.confirm_code(&typed_code).await.expect_status(204);
}

#[tokio::test]
async fn a_used_code_is_refused() {
    let mut fixture = ResetFixture::spawn().await;
    let code = fixture.request_code().await;
    fixture.confirm_code(&code).await.expect_status(204);

    expect_refusal(fixture.confirm_code(&code).await);
}

#[tokio::test]
async fn a_code_works_for_one_of_parallel_requests() {
    let mut fixture = ResetFixture::spawn().await;
    let code = fixture.request_code().await;

    let responses = join_all((0..4).map(|_| fixture.confirm_code(&code))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 204)
            .count(),
        1
    );
}

#[tokio::test]
async fn a_code_is_refused_after_fifteen_minutes() {
    let mut fixture = ResetFixture::spawn().await;
    let code = fixture.request_code().await;
    let statement = "UPDATE password_reset_codes SET expires_at = expires_at - interval '15 min'";
    fixture.execute_sql(statement).await;

    expect_refusal(fixture.confirm_code(&code).await);
}

#[tokio::test]
async fn the_right_code_works_as_the_fifth_attempt() {
    let mut fixture = ResetFixture::spawn().await;
    let code = fixture.request_code().await;
    guess_wrong_codes(&fixture.app, &fixture.user.email, 4).await;

    fixture.confirm_code(&code).await.expect_status(204);
}

#[tokio::test]
async fn the_right_code_is_refused_as_the_sixth_attempt() {
    let mut fixture = ResetFixture::spawn().await;
    let code = fixture.request_code().await;
    guess_wrong_codes(&fixture.app, &fixture.user.email, 5).await;

    expect_refusal(fixture.confirm_code(&code).await);
}

#[tokio::test]
async fn a_new_code_has_its_own_attempts() {
    let mut fixture = ResetFixture::spawn().await;
    fixture.request_code().await;
    guess_wrong_codes(&fixture.app, &fixture.user.email, 5).await;

    let new_code = fixture.request_code().await;

    fixture.confirm_code(&new_code).await.expect_status(204);
}

#[tokio::test]
async fn the_eleventh_wrong_code_in_a_day_is_limited_for_any_address() {
    let fixture = ResetFixture::spawn().await;
    for email in [UNKNOWN_EMAIL, &fixture.user.email] {
        guess_wrong_codes(&fixture.app, email, 10).await;

        let response = confirm_reset(&fixture.app, email, WRONG_CODE, NEW_PASSWORD).await;

        response.expect_error(429, "rate_limited");
    }
}

#[tokio::test]
async fn a_code_for_another_address_gets_the_answer_of_a_wrong_code() {
    let mut fixture = ResetFixture::spawn().await;
    let code = fixture.request_code().await;
    let other_user = fixture.app.sign_up().await;
    let expected_message = expect_refusal(fixture.confirm_code(WRONG_CODE).await);

    for email in [UNKNOWN_EMAIL, &other_user.email] {
        let response = confirm_reset(&fixture.app, email, &code, NEW_PASSWORD).await;

        assert_eq!(expect_refusal(response), expected_message);
    }
}

#[tokio::test]
async fn a_short_password_leaves_the_code_usable() {
    let mut fixture = ResetFixture::spawn().await;
    let code = fixture.request_code().await;

    let response = confirm_reset(&fixture.app, &fixture.user.email, &code, "short").await;

    response.expect_error(400, "invalid_request");
    fixture.confirm_code(&code).await.expect_status(204);
}
