//! The server binary's memory and shutdown.

use std::time::Duration;

use serde_json::json;
use voice_do_server::accounts::lock_user;

use crate::{
    ai::{MockAiService, build_extraction},
    captures::build_note,
    support::{ServerProcess, TestApp, TestDatabase, TestSocket, wait_until},
};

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
    let replica_client = replica.client.clone();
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
    wait_until(async || (replica_client.get("/health").await.status == 503).then_some(())).await;
    transaction.commit().await.unwrap();

    request.await.unwrap().expect_status(200);
    shutdown.await.unwrap();
    assert_eq!(socket.receive_json().await["topic"], "account");
}

#[tokio::test]
async fn shutdown_finishes_a_capture_in_progress() {
    let (service, app) = MockAiService::spawn_with_app().await;
    let response = build_extraction(&[json!({})]).set_delay(Duration::from_millis(500));
    service.mock_chat(response).await;
    let replica = app.spawn_replica().await;
    let user = app.sign_up_with_consent().await;
    let note = build_note("note", "buy milk");
    user.connect_to(&replica.client)
        .post("/captures", &note)
        .await;

    replica.shut_down().await;

    assert_eq!(user.get("/captures/note").await.body["status"], "done");
}

#[cfg(target_os = "linux")]
#[tokio::test]
async fn the_memory_for_password_hashing_is_returned() {
    const HASH_MEBIBYTES: u64 = 19;
    let database = TestDatabase::create().await;
    let server = ServerProcess::spawn(&database, &[]);
    server.client.sign_up().await;
    let initial_mebibytes = server.read_resident_mebibytes();

    futures_util::future::join_all((0..16).map(|_| server.client.sign_up())).await;

    assert!(server.read_resident_mebibytes() < initial_mebibytes + 2 * HASH_MEBIBYTES);
}
