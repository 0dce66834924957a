//! The server binary's shutdown.

use serde_json::json;
use tokio::net::TcpStream;
use voice_do_server::accounts::lock_user;

use crate::support::{ServerProcess, TestApp, TestDatabase, TestSocket, wait_until};

#[tokio::test]
async fn sigterm_stops_the_server_cleanly() {
    let database = TestDatabase::create().await;
    let server = ServerProcess::spawn(&database, &[]);
    server.client.sign_up_with_consent().await;

    let (exit_status, log) = server.terminate();

    assert!(exit_status.success(), "{log}");
}

#[tokio::test]
async fn shutdown_finishes_and_announces_a_request_in_progress() {
    let app = TestApp::spawn().await;
    let replica = app.spawn_replica().await;
    let address = replica.client.base_url.replace("http://", "");
    let user = app.sign_up().await;
    let mut socket = TestSocket::authenticate(&user).await;
    let client = user.connect_to(&replica.client);
    let mut transaction = app.pool.begin().await.unwrap();
    lock_user(&mut transaction, user.id).await.unwrap();
    let request = tokio::spawn(async move {
        client
            .patch("/account", &json!({ "aiConsent": true }))
            .await
    });
    wait_until(async || {
        let query = "SELECT pid FROM pg_stat_activity
                     WHERE datname = current_database() AND wait_event_type = 'Lock'";
        sqlx::query(query).fetch_optional(&app.pool).await.unwrap()
    })
    .await;

    let shutdown = tokio::spawn(replica.shut_down());
    wait_until(async || TcpStream::connect(&address).await.err()).await;
    transaction.commit().await.unwrap();

    request.await.unwrap().expect_status(200);
    shutdown.await.unwrap();
    assert_eq!(socket.receive_json().await["topic"], "account");
}
