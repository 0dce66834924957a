//! Password reset while the mail server refuses or returns garbage.

use serde_json::json;
use tokio::{
    io::{AsyncReadExt, AsyncWriteExt},
    net::TcpListener,
};

use crate::support::{ServerProcess, TestDatabase, wait_until};

/// Requests a reset from a server whose mail server answers every command with `reply`, after a
/// valid greeting. Returns the log once it reports the failure.
async fn request_reset_with_reply(reply: impl Fn(&str) -> String) -> String {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let database = TestDatabase::create().await;
    let variables = [
        (
            "SMTP_URL",
            format!("smtp://{}", listener.local_addr().unwrap()),
        ),
        ("MAIL_FROM", "no-reply@sender.example".into()),
    ];
    let server = ServerProcess::spawn(&database, &variables);
    let email = server.client.sign_up().await.email;

    let body = json!({ "email": email });
    server
        .client
        .post("/auth/reset/request", &body)
        .await
        .expect_status(204);
    let (mut stream, _) = listener.accept().await.unwrap();
    stream.write_all(b"220 ready\r\n").await.unwrap();
    stream.read_u8().await.unwrap();
    stream
        .write_all(reply(&email).repeat(2).as_bytes())
        .await
        .unwrap();

    wait_until(async || Some(server.read_log()).filter(|log| log.contains("reset code failed")))
        .await
}

#[tokio::test]
async fn a_refusal_is_logged_without_the_address() {
    let log = request_reset_with_reply(|email| format!("550 <{email}> is unknown\r\n")).await;

    assert!(!log.contains("@example.com"), "{log}");
}

#[tokio::test]
async fn a_malformed_reply_is_logged_without_the_address() {
    let log = request_reset_with_reply(|email| format!("<{email}> \0 garbage\r\n")).await;

    assert!(!log.contains("@example.com"), "{log}");
}
