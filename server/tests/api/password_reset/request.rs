//! Requesting a code.

use sha2::{Digest, Sha256};
use voice_do_server::password_reset::purge_reset_codes;

use super::{ResetFixture, UNKNOWN_EMAIL, request_reset, smtp_listener, spawn_app};
use crate::support::TestApp;

async fn list_code_hashes(app: &TestApp) -> Vec<Vec<u8>> {
    let query = sqlx::query_scalar("SELECT code_hash FROM password_reset_codes");
    query.fetch_all(&app.pool).await.unwrap()
}

#[tokio::test]
async fn the_code_is_mailed_to_the_address_however_it_was_typed() {
    let mut fixture = ResetFixture::spawn().await;
    let typed_email = format!(" {} ", fixture.user.email.to_uppercase());

    request_reset(&fixture.app, &typed_email)
        .await
        .expect_status(204);

    let mail = fixture.smtp_listener.receive_mail().await;
    assert_eq!(mail.recipients, [fixture.user.email.as_str()]);
    assert!(
        mail.content
            .contains("Subject: Your Voice Do Planner reset code")
    );
}

#[tokio::test]
async fn addresses_without_an_email_account_get_the_same_answer_and_no_code() {
    let mut fixture = ResetFixture::spawn().await;
    fixture
        .execute_sql("UPDATE users SET auth_provider = 'platform'")
        .await;
    let email_user = fixture.app.sign_up().await;

    for email in [UNKNOWN_EMAIL, &fixture.user.email, &email_user.email] {
        request_reset(&fixture.app, email).await.expect_status(204);
    }

    let mail = fixture.smtp_listener.receive_mail().await;
    assert_eq!(mail.recipients, [email_user.email.as_str()]);
    assert_eq!(list_code_hashes(&fixture.app).await.len(), 1);
}

#[tokio::test]
async fn the_answer_does_not_wait_for_the_account_lookup() {
    let fixture = ResetFixture::spawn().await;
    let mut transaction = fixture.app.pool.begin().await.unwrap();
    sqlx::query("LOCK TABLE users")
        .execute(&mut *transaction)
        .await
        .unwrap();

    request_reset(&fixture.app, &fixture.user.email)
        .await
        .expect_status(204);
}

#[tokio::test]
async fn the_api_answers_while_the_mail_server_hangs() {
    let (silent_socket, smtp_url) = smtp_listener::bind_socket().await;
    let app = spawn_app(&smtp_url).await;
    let user = app.sign_up().await;

    request_reset(&app, &user.email).await.expect_status(204);
    let _open_connection = silent_socket.accept().await.unwrap();

    request_reset(&app, &user.email).await.expect_status(204);
}

#[tokio::test]
async fn the_fourth_request_in_an_hour_is_limited_for_any_address() {
    let fixture = ResetFixture::spawn().await;
    for email in [UNKNOWN_EMAIL, &fixture.user.email] {
        for _ in 0..3 {
            request_reset(&fixture.app, email).await.expect_status(204);
        }

        request_reset(&fixture.app, email)
            .await
            .expect_error(429, "rate_limited");
    }
}

#[tokio::test]
async fn an_address_with_a_header_line_is_refused() {
    let fixture = ResetFixture::spawn().await;
    let email = format!("{}\r\nBcc: {UNKNOWN_EMAIL}", fixture.user.email);

    request_reset(&fixture.app, &email)
        .await
        .expect_error(400, "invalid_request");
}

#[tokio::test]
async fn the_code_is_stored_as_a_keyed_hash() {
    let mut fixture = ResetFixture::spawn().await;

    let code = fixture.request_code().await;

    let code_hash = &list_code_hashes(&fixture.app).await[0];
    assert_ne!(*code_hash, code.as_bytes());
    assert_ne!(*code_hash, Sha256::digest(&code).to_vec());
}

#[tokio::test]
async fn the_purge_removes_a_code_only_after_its_expiry() {
    let mut fixture = ResetFixture::spawn().await;
    fixture.request_code().await;

    purge_reset_codes(&fixture.app.pool).await.unwrap();
    assert_eq!(list_code_hashes(&fixture.app).await.len(), 1);

    fixture
        .execute_sql("UPDATE password_reset_codes SET expires_at = now()")
        .await;
    purge_reset_codes(&fixture.app.pool).await.unwrap();
    assert!(list_code_hashes(&fixture.app).await.is_empty());
}

#[tokio::test]
async fn reset_is_off_without_a_mail_server() {
    let app = TestApp::spawn().await;

    request_reset(&app, UNKNOWN_EMAIL)
        .await
        .expect_error(503, "service_not_configured");
}
